import { noop } from 'es-toolkit/function/noop';
import { Hono } from 'hono';

import { matchesFilter } from '../http/query-reader';
import type { StackState, Torrent } from '../state/stack-state';
import { addTorrent, removeTorrent, TORRENT_CATEGORIES } from '../state/torrents';
import { readForm } from './auth-routes';
import { serialiseCategories } from './main-data';
import { serialiseTorrent } from './torrent-resource';

/** No link is fetched, so every added torrent has this size and speed. */
const LINKED_TORRENT = { sizeBytes: 2_400_000_000, speedBps: 3_200_000 };

/** Returns false for a malformed link and for a duplicate. */
function addLinkedTorrent(state: StackState, link: string, category: string): boolean {
  const url = URL.parse(link);
  const hash = url?.searchParams.get('xt')?.replace('urn:btih:', '').toLowerCase();
  if (!url || state.torrents.some((torrent) => torrent.hash === hash)) {
    return false;
  }
  const name = url.searchParams.get('dn') ?? hash ?? url.pathname.replace(/^.*\/|\.torrent$/g, '');
  const torrent = addTorrent(state, { ...LINKED_TORRENT, name, category, addedAtMs: state.nowMs });
  torrent.hash = hash ?? torrent.hash;
  return true;
}

export function createTorrentRoutes(state: StackState): Hono {
  const routes = new Hono();
  const selectTorrents = (hashes: string): Torrent[] =>
    state.torrents.filter(({ hash }) => hashes === 'all' || hashes.toLowerCase().split('|').includes(hash));

  function addActionRoute(
    action: string,
    applyAction: (torrent: Torrent) => void,
    requiredFields: string[] = [],
  ): void {
    routes.get(`/torrents/${action}`, (context) => context.text('Method Not Allowed', 405));
    routes.post(`/torrents/${action}`, async (context) => {
      const form = await readForm(context);
      const hashes = form.get('hashes');
      if (hashes === null || !requiredFields.every((field) => form.has(field))) {
        return context.text('Bad Request', 400);
      }
      selectTorrents(hashes).forEach(applyAction);
      return context.text('');
    });
  }

  addActionRoute('stop', (torrent) => {
    torrent.isStopped = true;
  });
  addActionRoute('start', (torrent) => {
    torrent.isStopped = false;
  });
  addActionRoute('delete', (torrent) => removeTorrent(state, torrent), ['deleteFiles']);
  // The data is always intact and the swarm never changes.
  addActionRoute('recheck', noop);
  addActionRoute('reannounce', noop);

  routes.get('/torrents/info', (context) => {
    const { hashes = 'all', category, offset = 0, limit = Infinity } = context.req.query();
    const torrents = selectTorrents(hashes)
      .filter((torrent) => matchesFilter(category, torrent.category))
      .slice(Number(offset), Number(offset) + Number(limit));
    return context.json(torrents.map((torrent) => ({ hash: torrent.hash, ...serialiseTorrent(torrent) })));
  });

  routes.get('/torrents/categories', (context) => context.json(serialiseCategories()));

  routes.post('/torrents/setCategory', async (context) => {
    const { hashes = '', category = '' } = Object.fromEntries(await readForm(context));
    if (category !== '' && !Object.values(TORRENT_CATEGORIES).includes(category)) {
      return context.text('Incorrect category name', 409);
    }
    for (const torrent of selectTorrents(hashes)) {
      torrent.category = category;
    }
    return context.text('');
  });

  routes.post('/torrents/add', async (context) => {
    const { urls = '', category = '' } = Object.fromEntries(await readForm(context));
    return context.text(addLinkedTorrent(state, urls, category) ? 'Ok.' : 'Fails.');
  });

  return routes;
}
