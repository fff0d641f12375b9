import { Hono } from 'hono';

import { createImageResponse } from '../http/responses';
import type { StackState } from '../state/stack-state';
import { canAccessUser, createAuthRoutes, type JellyfinEnv } from './auth-routes';
import { SERVER_ID } from './ids';
import { createItemRoutes } from './item-routes';
import { getItem } from './items';
import { createPlaybackRoutes } from './playback-routes';
import { createQuickConnectApprovalRoutes, createQuickConnectRoutes } from './quick-connect-routes';
import { serialiseSession } from './session-resources';
import { createStreamRoutes } from './stream-routes';
import { createUserRoutes } from './user-routes';

const PUBLIC_SYSTEM_INFO = {
  Id: SERVER_ID,
  ServerName: 'Jellyfin',
  ProductName: 'Jellyfin Server',
  Version: '12.4.0',
  StartupWizardCompleted: true,
};

export function createJellyfinApp(state: StackState): Hono {
  const app = new Hono();

  app.get('/System/Info/Public', (context) => context.json(PUBLIC_SYSTEM_INFO));

  app.get('/Items/:id/Images/:imageType/:imageIndex?', (context) => {
    const { type, title } = getItem(state, context.req.param('id'));
    const imageType = context.req.param('imageType');
    if (imageType !== 'Primary' && imageType !== 'Backdrop') {
      return context.notFound();
    }
    // The primary image of an episode is a landscape still.
    return createImageResponse(title, imageType === 'Primary' && type !== 'Episode' ? 'posters' : 'backdrops');
  });

  app.route('/', createQuickConnectRoutes(state));
  app.route('/', createAuthRoutes(state));
  app.route('/', createQuickConnectApprovalRoutes(state));
  app.route('/', createPlaybackRoutes(state));
  app.route('/', createStreamRoutes(state));
  app.route('/', createServerRoutes(state));
  app.route('/', createUserRoutes(state));
  app.route('/', createItemRoutes(state));

  return app;
}

function createServerRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();

  routes.get('/System/Info', (context) => context.json({ ...PUBLIC_SYSTEM_INFO, HasPendingRestart: false }));

  routes.get('/Sessions', (context) => {
    const sessions = state.playbackSessions.filter(({ user }) => canAccessUser(context.var.caller, user));
    return context.json(sessions.map((session) => serialiseSession(state, session)));
  });

  return routes;
}
