import type { CatalogOptions, DiscoverFeed } from '@media-control/services/model/request-manager';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

export const feedPageQuery = defineServiceQuery({
  name: 'feedPage',
  capability: 'requestManager',
  staleTimeMs: STALE_TIME_MS.short,
  read: (manager, options: CatalogOptions & { feed: DiscoverFeed }) => manager.listFeedTitles(options),
  isPersisted: ({ pageNumber }) => pageNumber === 1,
});

export const catalogSearchQuery = defineServiceQuery({
  name: 'catalogSearch',
  capability: 'requestManager',
  staleTimeMs: STALE_TIME_MS.short,
  read: (manager, options: CatalogOptions & { query: string }) => manager.searchTitles(options),
});

export const managerSearchQuery = defineServiceQuery({
  name: 'managerSearch',
  capability: 'libraryManager',
  staleTimeMs: STALE_TIME_MS.short,
  read: (manager, options: { query: string }) => manager.searchTitles(options),
});
