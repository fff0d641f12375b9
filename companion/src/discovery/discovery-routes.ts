import { API_PATHS } from '@media-control/companion-protocol/paths';
import { omit } from 'es-toolkit';
import { Hono } from 'hono';

import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { discoverServices, type DiscoveryDependencies } from './discover-services';

export function createDiscoveryRoutes(dependencies: DiscoveryDependencies): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();

  routes.get(API_PATHS.services, requirePermission('discovery'), async (context) => {
    const services = await discoverServices(dependencies);
    const canReadKeys = context.var.device.permissions.includes('apiKeys');
    return context.json({ services: canReadKeys ? services : services.map((service) => omit(service, ['apiKey'])) });
  });

  return routes;
}
