import type { ItemScope, RowOptions } from '@media-control/services/model/media-server';

import { defineServiceQuery, STALE_TIME_MS } from './service-query';

const capability = 'mediaServer';
const persistedQuery = { capability, staleTimeMs: STALE_TIME_MS.short, isPersisted: true } as const;

export const viewersQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'viewers',
  staleTimeMs: STALE_TIME_MS.long,
  read: (server) => server.listViewers(),
});

export const sessionsQuery = defineServiceQuery({
  name: 'sessions',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  read: (server) => server.listSessions(),
});

export const resumeItemsQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'resumeItems',
  read: (server, options: RowOptions) => server.listResumeItems(options),
});

export const nextUpQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'nextUp',
  read: (server, options: RowOptions) => server.listNextUp(options),
});

export const recentlyAddedQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'recentlyAdded',
  staleTimeMs: STALE_TIME_MS.live,
  read: (server, options: RowOptions) => server.listRecentlyAdded(options),
});

export const unwatchedQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'unwatched',
  read: (server, options: RowOptions) => server.listUnwatched(options),
});

export const libraryTitleQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'libraryTitle',
  read: (server, scope: ItemScope) => server.getTitle(scope),
});

export const libraryEpisodesQuery = defineServiceQuery({
  name: 'libraryEpisodes',
  capability,
  staleTimeMs: STALE_TIME_MS.short,
  read: (server, scope: ItemScope) => server.listEpisodes(scope),
});
