import { jellyfinDefinition } from '@media-control/services/adapters/jellyfin/definition';
import { invariant } from 'es-toolkit/util/invariant';

import { createFakeStack } from '@dev/fake-services/fake-stack';

import { connectFakeServer, type ConnectionOptions, overrideResponse } from './connect-fake-server';

export function connectJellyfin(options: ConnectionOptions = {}, stack = createFakeStack()) {
  const connection = connectFakeServer(jellyfinDefinition, stack.services.jellyfin, options);
  const { mediaServer } = connection.adapter;
  invariant(mediaServer, 'The Jellyfin adapter has no mediaServer capability');
  return { ...connection, mediaServer, state: stack.state };
}

/** Returns overrides that answer `path` with one page of `items`. */
export function overrideItems(path: string, items: unknown[]) {
  return overrideResponse(path, { Items: items, TotalRecordCount: items.length });
}

export function createMovieItem(fields: Record<string, unknown> = {}) {
  return { Id: 'movie', Type: 'Movie', Name: 'A Film', ...fields };
}

export function createEpisodeItem(fields: Record<string, unknown> = {}) {
  return { Id: 'episode', Type: 'Episode', Name: 'Pilot', SeriesId: 'series', SeriesName: 'A Series', ...fields };
}
