import { CHECK_INTERVAL_MS } from '@media-control/services/alerts/check-service';
import type { Hono } from 'hono';
import type { Logger } from 'pino';

import { coalesceCalls } from '../coalesce-calls';
import type { Database } from '../database/database';
import type { DeviceEnv, PublicEnv } from '../http/app-env';
import type { StreamRegistry } from '../http/stream-registry';
import { createAlertLog } from './alert-log';
import { createAlertRoutes } from './alert-routes';
import { forwardPendingAlerts } from './ntfy-forwarding';
import type { CreateTransports } from './service-transports';
import { createWatcher } from './watcher';
import { createWebhookRoutes } from './webhook-routes';

export interface AlertRelayOptions {
  database: Database;
  logger: Logger;
  createTransports: CreateTransports;
  /** Where services reach the webhook routes. */
  webhookBaseUrl: string;
}

interface AlertRelay {
  webhookRoutes: Hono<PublicEnv>;
  deviceRoutes: Hono<DeviceEnv>;
  /** Waits for the check and the forwarding in progress. */
  stop: () => Promise<void>;
}

export function startAlertRelay(options: AlertRelayOptions & { streams: StreamRegistry }): AlertRelay {
  const { database, logger, createTransports } = options;
  const abortController = new AbortController();
  const { signal } = abortController;

  function createJob(runTask: () => Promise<void>): () => Promise<void> {
    return coalesceCalls(async () => {
      if (!signal.aborted) {
        await runTask().catch((error: unknown) => logger.error({ err: error }, 'Alert job failed'));
      }
    });
  }

  const runForwarding = createJob(() => forwardPendingAlerts({ database, logger, ...createTransports() }, signal));
  const alertLog = createAlertLog(database, () => void runForwarding());
  const watcher = createWatcher({ ...options, alertLog });
  const runChecks = createJob(async () => {
    await alertLog.deleteExpiredAlerts();
    await watcher.checkSubscriptions();
  });
  const runJobs = (): Promise<unknown> => Promise.all([runChecks(), runForwarding()]);
  const timer = setInterval(() => void runJobs(), CHECK_INTERVAL_MS);
  void runJobs();

  return {
    webhookRoutes: createWebhookRoutes({ ...options, alertLog }),
    deviceRoutes: createAlertRoutes({ ...options, alertLog, watcher, onSubscriptionChange: () => void runChecks() }),
    async stop() {
      clearInterval(timer);
      abortController.abort();
      await runJobs();
    },
  };
}
