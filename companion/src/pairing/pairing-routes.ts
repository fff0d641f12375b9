import { pairingPreviewRequestSchema, pairingRequestSchema } from '@media-control/companion-protocol/pairing';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import { intersection } from 'es-toolkit/array/intersection';
import { Hono, type MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import type { PublicEnv } from '../http/app-env';
import { createFailureLimiter } from '../http/failure-limiter';
import { readJsonBody } from '../http/request-input';
import { addDevice } from './devices';
import { consumePairingToken, previewPairingToken } from './pairing-tokens';

export function createPairingRoutes({ database, logger }: { database: Database; logger: Logger }): Hono<PublicEnv> {
  const routes = new Hono<PublicEnv>();
  const failureLimiter = createFailureLimiter();

  const limitFailures: MiddlewareHandler<PublicEnv> = async (context, next) => {
    failureLimiter.assertBelowLimit(context.env.clientAddress, Date.now());
    await next();
    if (context.error) {
      failureLimiter.recordFailure(context.env.clientAddress, Date.now());
    }
  };

  routes.post(API_PATHS.pairingPreview, limitFailures, async (context) => {
    const { token } = await readJsonBody(context, pairingPreviewRequestSchema);
    return context.json(await previewPairingToken(database, token, Date.now()));
  });

  routes.post(API_PATHS.pairing, limitFailures, async (context) => {
    const request = await readJsonBody(context, pairingRequestSchema);
    const offeredPermissions = await consumePairingToken(database, request.token, Date.now());
    const result = await addDevice(database, {
      // The name is printed in the owner's terminal, which would interpret control characters.
      name: request.deviceName.replace(/\p{Cc}/gu, ' '),
      permissions: intersection(offeredPermissions, request.permissions),
      pairedAtMs: Date.now(),
    });
    logger.info({ device: result.device }, 'Device paired');
    return context.json(result, 201);
  });

  return routes;
}
