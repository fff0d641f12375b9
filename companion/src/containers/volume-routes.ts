import { API_PATHS } from '@media-control/companion-protocol/paths';
import type { VolumeSize } from '@media-control/companion-protocol/volumes';
import { createExpiringCache } from '@media-control/services/adapters/container-host/expiring-cache';
import { Hono } from 'hono';

import type { Engine } from '../docker/engine';
import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { listVolumes, measureVolumes } from './volumes';

const SIZE_LIFETIME_MS = 5 * 60_000;

export function createVolumeRoutes({ engine }: { engine: Engine }): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();
  const getCachedSizes = createExpiringCache<VolumeSize[]>(SIZE_LIFETIME_MS);

  routes.get(API_PATHS.volumes, requirePermission('view'), async (context) =>
    context.json({ volumes: await listVolumes(engine.api) }),
  );

  routes.get(API_PATHS.volumeSizes, requirePermission('view'), async (context) =>
    context.json({ sizes: await getCachedSizes('all', () => measureVolumes(engine.api)) }),
  );

  return routes;
}
