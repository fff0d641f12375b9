import { defineServiceQuery, STALE_TIME_MS } from './service-query';

const capability = 'indexerManager';

export const indexersQuery = defineServiceQuery({
  name: 'indexers',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  isPersisted: true,
  read: (manager) => manager.listIndexers(),
});

/** Must not be persisted, because a release's link can contain an API key. */
export const indexerReleasesQuery = defineServiceQuery({
  name: 'indexerReleases',
  capability,
  staleTimeMs: STALE_TIME_MS.long,
  isKeptAfterWrite: true,
  read: (manager, options: { query: string }) => manager.searchReleases(options),
});
