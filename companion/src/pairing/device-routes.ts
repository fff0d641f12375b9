import { API_PATHS } from '@media-control/companion-protocol/paths';
import { Hono } from 'hono';

import type { Database } from '../database/database';
import type { DeviceEnv } from '../http/app-env';
import type { StreamRegistry } from '../http/stream-registry';
import { revokeDevice } from './devices';

export function createDeviceRoutes({
  database,
  streams,
}: {
  database: Database;
  streams: StreamRegistry;
}): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();

  routes.get(API_PATHS.device, (context) => context.json(context.var.device));

  routes.delete(API_PATHS.device, async (context) => {
    await revokeDevice(database, context.var.device.id);
    await streams.closeRevokedStreams();
    return context.body(null, 204);
  });

  return routes;
}
