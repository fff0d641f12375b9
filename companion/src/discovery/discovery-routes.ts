import { API_PATHS } from '@media-control/companion-protocol/paths';
import { omit } from 'es-toolkit/object/omit';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { Hono } from 'hono';

import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { discoverServices, type DiscoveryDependencies } from './discover-services';

export function createDiscoveryRoutes(dependencies: DiscoveryDependencies): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();
  // One discovery at a time bounds the memory and the number of connections to the Engine.
  const listServices = limitAsync(() => discoverServices(dependencies), 1);

  routes.get(API_PATHS.services, requirePermission('discovery'), async (context) => {
    const services = await listServices();
    const canReadKeys = context.var.device.permissions.includes('apiKeys');
    return context.json({ services: canReadKeys ? services : services.map((service) => omit(service, ['apiKey'])) });
  });

  return routes;
}
