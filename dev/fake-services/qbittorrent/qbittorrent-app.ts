import { Hono } from 'hono';

import type { StackState } from '../state/stack-state';
import { createAuthRoutes, getSessionId, readForm } from './auth-routes';
import { createSyncCursor, serialiseDelta, serialiseFullUpdate } from './main-data';
import { createTorrentRoutes } from './torrent-routes';

export function createQbittorrentApp(state: StackState): Hono {
  const app = new Hono();
  app.route('/api/v2', createAuthRoutes(state));
  app.route('/api/v2', createAuthenticatedRoutes(state));
  app.route('/api/v2', createTorrentRoutes(state));
  return app;
}

function createAuthenticatedRoutes(state: StackState): Hono {
  const routes = new Hono();

  routes.get('/app/version', (context) => context.text('v5.1.0'));
  routes.get('/app/webapiVersion', (context) => context.text('2.11.4'));

  routes.get('/sync/maindata', (context) => {
    const sessionId = getSessionId(context);
    const rid = Number(context.req.query('rid') ?? 0);
    const previous = state.qbittorrentSessions.get(sessionId);
    const current = createSyncCursor((previous?.rid ?? 0) + 1, state);
    state.qbittorrentSessions.set(sessionId, current);
    return context.json(
      rid > 0 && previous?.rid === rid ? serialiseDelta(previous, current) : serialiseFullUpdate(current),
    );
  });

  routes.post('/transfer/setDownloadLimit', async (context) => {
    const limitBps = Number((await readForm(context)).get('limit'));
    state.speedLimitBps = limitBps > 0 ? limitBps : undefined;
    return context.text('');
  });

  return routes;
}
