import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ZodError } from 'zod';

import { requireFound } from '../http/responses';
import { listRootFolders, QUALITY_PROFILES } from '../state/library';
import type { StackState } from '../state/stack-state';
import type { MediaType } from '../state/title';
import { createAuthRoutes } from './auth-routes';
import { createNotificationRoutes } from './notification-routes';
import { createRequestRoutes } from './request-routes';
import { listServers } from './servers';
import { createTitleRoutes } from './title-routes';
import { createUserRoutes } from './user-routes';

const STATUS = {
  version: '3.5.2',
  commitTag: 'local',
  updateAvailable: false,
  commitsBehind: 0,
  restartRequired: false,
};

const JELLYFIN_SERVER_TYPE = 2;

const PUBLIC_SETTINGS = {
  initialized: true,
  applicationTitle: 'Seerr',
  plexClientIdentifier: '6f1d3c52-8a47-4b09-9e15-2c7b5d40a983',
  vapidPublic: 'fake-vapid-public-key',
  mediaServerType: JELLYFIN_SERVER_TYPE,
  localLogin: true,
  movie4kEnabled: true,
  series4kEnabled: true,
  partialRequestsEnabled: true,
  enableSpecialEpisodes: false,
  hideAvailable: false,
  cacheImages: false,
  locale: 'en',
};

export function createSeerrApp(state: StackState): Hono {
  const app = new Hono();

  app.onError(createErrorResponse);
  app.get('/api/v1/status', (context) => context.json(STATUS));
  app.get('/api/v1/settings/public', (context) => context.json(PUBLIC_SETTINGS));
  app.route('/api/v1', createAuthRoutes(state));
  app.route('/api/v1', createTitleRoutes(state));
  app.route('/api/v1/request', createRequestRoutes(state));
  app.route('/api/v1/settings/notifications', createNotificationRoutes());
  app.route('/api/v1/user', createUserRoutes(state));
  app.route('/api/v1/service/radarr', createServerRoutes('movie'));
  app.route('/api/v1/service/sonarr', createServerRoutes('tv'));

  return app;
}

function createServerRoutes(mediaType: MediaType): Hono {
  const routes = new Hono();
  const servers = listServers(mediaType);

  routes.get('/', (context) => context.json(servers));

  routes.get('/:id', (context) => {
    const server = requireFound(servers.find(({ id }) => id === Number(context.req.param('id'))));
    return context.json({
      server,
      profiles: QUALITY_PROFILES.map(({ id, name }) => ({ id, name })),
      rootFolders: listRootFolders(mediaType),
      tags: [],
    });
  });

  return routes;
}

function createErrorResponse(error: Error, context: Context): Response {
  if (error instanceof HTTPException) {
    return error.getResponse();
  }
  if (!(error instanceof ZodError)) {
    return context.json({ message: error.message }, 500);
  }

  const errors = error.issues.map(({ path, message }) => ({ path: ['request', ...path].join('.'), message }));
  return context.json({ message: errors.map(({ path, message }) => `${path}: ${message}`).join(', '), errors }, 400);
}
