import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

const additionQuery = { capability: 'musicManager', isKeptAfterWrite: true } as const;

export const artistLookupQuery = defineServiceQuery({
  ...additionQuery,
  name: 'artistLookup',
  staleTimeMs: STALE_TIME_MS.long,
  read: (manager, options: { query: string }) => manager.lookUpArtists(options),
});

export const artistAddChoicesQuery = defineServiceQuery({
  ...additionQuery,
  name: 'artistAddChoices',
  staleTimeMs: STALE_TIME_MS.short,
  read: (manager) => manager.getAddChoices(),
});
