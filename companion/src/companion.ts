import { type Health, PRODUCT_NAME } from '@media-control/companion-protocol/health';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import { Hono } from 'hono';
import { except } from 'hono/combine';
import type { Logger } from 'pino';

import packageManifest from '../package.json';
import { type AlertRelayOptions, startAlertRelay } from './alerts/alert-relay';
import { createContainerRoutes } from './containers/container-routes';
import { createVolumeRoutes } from './containers/volume-routes';
import type { Database } from './database/database';
import { createDiscoveryRoutes } from './discovery/discovery-routes';
import type { Engine } from './docker/engine';
import { ApiError, createErrorResponse, toApiError } from './http/api-error';
import type { Connection, PublicEnv } from './http/app-env';
import { authenticateDevice } from './http/authorisation';
import { limitBodySize } from './http/request-input';
import { logRequests } from './http/request-log';
import { createStreamRegistry } from './http/stream-registry';
import { createLiveFeed } from './live/live-feed';
import { createLiveRoutes } from './live/live-routes';
import { createDeviceRoutes } from './pairing/device-routes';
import { createPairingRoutes } from './pairing/pairing-routes';
import { createSyncRoutes } from './sync/sync-routes';
import { type ConnectionHostnames, createUpdateChecker } from './updates/update-checker';
import { createUpdateRoutes } from './updates/update-routes';
import { createUpdateRunner } from './updates/update-runner';

export const MAX_BODY_BYTES = 16 * 1024;

export interface CompanionOptions extends ConnectionHostnames, AlertRelayOptions {
  database: Database;
  engine: Engine;
  logger: Logger;
  serviceHost: string;
  verificationDurationMs: number;
}

export interface Companion {
  handleRequest: (request: Request, connection: Connection) => Promise<Response>;
  /** Ends the streams and waits for the updates in progress. */
  stop: () => Promise<void>;
}

/** Assembles the API without a listening socket. */
export async function createCompanion(options: CompanionOptions): Promise<Companion> {
  const { database, engine, logger } = options;
  const streams = createStreamRegistry(options);
  const updateChecker = createUpdateChecker(engine, options);
  const liveFeed = createLiveFeed({ ...options, updateChecker });
  const updateRunner = createUpdateRunner({ ...options, onJobChange: () => liveFeed.refreshTopic('updateJobs') });
  const dependencies = { ...options, streams, updateChecker, liveFeed, updateRunner };
  await updateRunner.recoverJobs();
  const alertRelay = startAlertRelay(dependencies);

  const app = new Hono<PublicEnv>();
  app.onError((error, context) => createErrorResponse(context, toApiError(error)));
  app.notFound((context) => createErrorResponse(context, new ApiError('notFound', 'No route matches the request')));
  // Webhooks have their own credentials and body limit.
  app.route('/', alertRelay.webhookRoutes);
  app.use(logRequests(logger), except(API_PATHS.syncBlob, limitBodySize(MAX_BODY_BYTES)), async (context, next) => {
    await next();
    context.res.headers.set('cache-control', 'no-store');
  });

  app.get(API_PATHS.health, async (context) => {
    const isEngineReachable = await engine.isReachable();
    return context.json({
      product: PRODUCT_NAME,
      version: packageManifest.version,
      isEngineReachable,
    } satisfies Health);
  });
  app.route('/', createPairingRoutes(dependencies));

  // Every route after this line requires a device token.
  app.use(authenticateDevice(database));
  app.route('/', createDeviceRoutes(dependencies));
  app.route('/', createDiscoveryRoutes(dependencies));
  app.route('/', createContainerRoutes(dependencies));
  app.route('/', createVolumeRoutes(dependencies));
  app.route('/', createUpdateRoutes(dependencies));
  app.route('/', createLiveRoutes(dependencies));
  app.route('/', createSyncRoutes(dependencies));
  app.route('/', alertRelay.deviceRoutes);

  return {
    handleRequest: async (request, connection) => app.fetch(request, connection),
    async stop() {
      streams.closeAllStreams();
      await Promise.all([updateRunner.stop(), alertRelay.stop()]);
    },
  };
}
