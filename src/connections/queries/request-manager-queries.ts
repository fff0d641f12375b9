import type { TmdbReference } from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';

import { defineServiceQuery, STALE_TIME_MS } from './service-query';

const capability = 'requestManager';
const persistedQuery = { capability, staleTimeMs: STALE_TIME_MS.short, isPersisted: true } as const;
const configurationQuery = { ...persistedQuery, staleTimeMs: STALE_TIME_MS.long, isKeptAfterWrite: true };

export const catalogTitleQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'catalogTitle',
  read: (manager, reference: TmdbReference & { language: string }) => manager.getTitle(reference),
});

export const requestsQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'requests',
  read: (manager, options: { limit?: number }) => manager.listRequests(options),
});

export const pendingRequestCountQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'pendingRequestCount',
  read: (manager) => manager.countPendingRequests(),
});

export const requestPermissionsQuery = defineServiceQuery({
  ...configurationQuery,
  name: 'requestPermissions',
  read: (manager) => manager.getPermissions(),
});

export const requestTargetsQuery = defineServiceQuery({
  ...configurationQuery,
  name: 'requestTargets',
  read: (manager, options: { mediaType: MediaType }) => manager.listRequestTargets(options),
});
