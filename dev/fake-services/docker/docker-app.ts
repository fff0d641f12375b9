import { Hono } from 'hono';

import { createContainerRoutes } from './container-routes';
import type { EngineState } from './engine-state';
import { createEventRoutes } from './event-routes';
import { createImageRoutes } from './image-routes';
import { createManagementRoutes } from './management-routes';
import { createNetworkRoutes } from './network-routes';
import { createStorageRoutes } from './storage-routes';

const VERSION_PREFIX_PATTERN = /^\/v1\.(\d+)(?=\/)/;

export interface EngineRelease {
  version: string;
  /** The range of `x` in the API versions `1.x` that it accepts. */
  minMinorVersion: number;
  maxMinorVersion: number;
}

const CURRENT_RELEASE: EngineRelease = { version: '29.10.0', minMinorVersion: 40, maxMinorVersion: 57 };

export function createDockerApp(
  state: EngineState,
  { version, minMinorVersion, maxMinorVersion } = CURRENT_RELEASE,
): Hono {
  const routes = new Hono();
  routes.get('/_ping', (context) => context.text('OK', 200, { 'api-version': `1.${maxMinorVersion}` }));
  routes.get('/version', (context) =>
    context.json({
      Components: [{ Name: 'Engine', Version: version }],
      Version: version,
      ApiVersion: `1.${maxMinorVersion}`,
      MinAPIVersion: `1.${minMinorVersion}`,
      Os: 'linux',
      Arch: 'amd64',
    }),
  );
  routes.route('/containers', createContainerRoutes(state));
  routes.route('/containers', createManagementRoutes(state));
  routes.route('/networks', createNetworkRoutes(state));
  routes.route('/', createEventRoutes(state));
  routes.route('/', createImageRoutes(state));
  routes.route('/', createStorageRoutes(state));

  const app = new Hono();
  app.use(async (context, next) => {
    const minorVersion = Number(VERSION_PREFIX_PATTERN.exec(context.req.path)?.[1] ?? maxMinorVersion);
    if (minorVersion < minMinorVersion || minorVersion > maxMinorVersion) {
      const problem = minorVersion < minMinorVersion ? 'too old' : 'too new';
      return context.json({ message: `client version 1.${minorVersion} is ${problem}` }, 400);
    }
    return next();
  });
  app.route('/', routes);
  app.route('/:version{v1\\.[0-9]+}', routes);
  return app;
}
