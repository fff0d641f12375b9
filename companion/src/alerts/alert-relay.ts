import { CHECK_INTERVAL_MS } from '@media-control/services/alerts/check-service';
import type { Hono } from 'hono';
import type { Logger } from 'pino';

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

  /** Runs `work` once at a time, with at most one run waiting. The result settles when the last run has ended. */
  function createJob(work: () => Promise<void>): () => Promise<void> {
    let lastRun = Promise.resolve();
    let isRunWaiting = false;

    async function runWork(): Promise<void> {
      isRunWaiting = false;
      if (!signal.aborted) {
        await work().catch((error: unknown) => logger.error({ err: error }, 'Alert job failed'));
      }
    }

    return () => {
      if (!isRunWaiting) {
        isRunWaiting = true;
        lastRun = lastRun.then(runWork);
      }
      return lastRun;
    };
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
