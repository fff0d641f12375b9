import { Hono } from 'hono';

import { matchesFilter } from '../http/query-reader';
import type { StackState, Torrent } from '../state/stack-state';
import { removeTorrent } from '../state/torrents';
import { createAuthRoutes, getSessionId, readForm } from './auth-routes';
import { createSyncCursor, serialiseDelta, serialiseFullUpdate } from './main-data';
import { serialiseTorrent } from './torrent-resource';

export function createQbittorrentApp(state: StackState): Hono {
  const app = new Hono();
  app.route('/api/v2', createAuthRoutes(state));
  app.route('/api/v2', createAuthenticatedRoutes(state));
  return app;
}

function createAuthenticatedRoutes(state: StackState): Hono {
  const routes = new Hono();
  const selectTorrents = (hashes: string): Torrent[] =>
    state.torrents.filter(({ hash }) => hashes === 'all' || hashes.toLowerCase().split('|').includes(hash));

  routes.get('/app/version', (context) => context.text('v5.1.0'));
  routes.get('/app/webapiVersion', (context) => context.text('2.11.4'));

  routes.get('/sync/maindata', (context) => {
    const sessionId = getSessionId(context);
    const rid = Number(context.req.query('rid') ?? 0);
    const previous = state.qbittorrentSessions.get(sessionId);
    const current = createSyncCursor((previous?.rid ?? 0) + 1, state.torrents);
    state.qbittorrentSessions.set(sessionId, current);
    return context.json(
      rid > 0 && previous?.rid === rid ? serialiseDelta(previous, current) : serialiseFullUpdate(current),
    );
  });

  routes.get('/torrents/info', (context) => {
    const { hashes = 'all', category, offset = 0, limit = Infinity } = context.req.query();
    const torrents = selectTorrents(hashes)
      .filter((torrent) => matchesFilter(category, torrent.category))
      .slice(Number(offset), Number(offset) + Number(limit));
    return context.json(torrents.map((torrent) => ({ hash: torrent.hash, ...serialiseTorrent(torrent) })));
  });

  routes.on(['GET', 'POST'], ['/torrents/stop', '/torrents/start', '/torrents/delete'], async (context) => {
    if (context.req.method !== 'POST') {
      return context.text('Method Not Allowed', 405);
    }

    const action = context.req.path.split('/').at(-1);
    const form = await readForm(context);
    const hashes = form.get('hashes');
    if (hashes === null || (action === 'delete' && !form.has('deleteFiles'))) {
      return context.text('Bad Request', 400);
    }

    for (const torrent of selectTorrents(hashes)) {
      if (action === 'delete') {
        removeTorrent(state, torrent);
      } else {
        torrent.isStopped = action === 'stop';
      }
    }
    return context.text('');
  });

  return routes;
}
