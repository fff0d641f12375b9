import { hasErrorKind } from '@media-control/services/http/service-error';
import { QueryClient } from '@tanstack/react-query';

import {
  findCachedQuery,
  listCachedQueries,
  LISTED_ROWS_PER_QUERY,
} from '@/database/repositories/cached-query-repository';
import type { CachedQuery, CachedQueryKey } from '@/database/schema/cached-queries';
import type { Service } from '@/database/schema/services';

import type { Runtime } from '../runtime';

const RETRY_DELAY_MS = 500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Each connection knows whether its service is offline; a LAN without internet is online.
        networkMode: 'always',
        // The second attempt runs on whichever route the probes have chosen after the failure.
        retry: (failureCount, error) => failureCount < 1 && hasErrorKind(error, 'unreachable', 'timeout'),
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** The prefix of the keys of one service's queries. */
export function getServiceQueryKey(serviceId: string): readonly ['service', string] {
  return ['service', serviceId];
}

function restoreResult(
  queryClient: QueryClient,
  { serviceId, name, parameters, data, fetchedAtMs }: CachedQuery,
): void {
  const queryKey = [...getServiceQueryKey(serviceId), name, parameters];
  // `setQueryDefaults` matches a key prefix, so it would also retain the query's searches and later pages.
  const query = queryClient.getQueryCache().build(queryClient, { queryKey, gcTime: Infinity });
  // A result that arrived while the database was being read is newer.
  if (query.state.data === undefined) {
    queryClient.setQueryData(queryKey, data, { updatedAt: fetchedAtMs });
  }
}

/** Puts each query's newest results in memory before the first render, so that screens paint without a request. */
export async function restoreCachedQueries({ database, queryClient }: Runtime, services: Service[]): Promise<void> {
  const serviceIds = services.map(({ id }) => id);
  for (const cachedQuery of await listCachedQueries(database, serviceIds)) {
    restoreResult(queryClient, cachedQuery);
  }
}

/** Puts a result in memory that `restoreCachedQueries` has left in SQLite, such as a title opened long ago. */
export async function restoreOlderQuery({ database, queryClient }: Runtime, key: CachedQueryKey): Promise<void> {
  const queryKey = [...getServiceQueryKey(key.serviceId), key.name];
  const isInMemory = queryClient.getQueryData([...queryKey, key.parameters]) !== undefined;
  // A query with so few parameter sets was restored completely, so its request need not wait for the database.
  if (isInMemory || queryClient.getQueriesData({ queryKey }).length < LISTED_ROWS_PER_QUERY) {
    return;
  }
  const cachedQuery = await findCachedQuery(database, key);
  if (cachedQuery) {
    restoreResult(queryClient, cachedQuery);
  }
}

/** Drops from memory the results of every service but `services`. */
export function removeOtherQueries({ queryClient }: Runtime, services: Service[]): void {
  queryClient.removeQueries({
    queryKey: ['service'],
    predicate: ({ queryKey: [, serviceId] }) => !services.some(({ id }) => id === serviceId),
  });
}

export function refetchFailedQueries({ queryClient }: Runtime, serviceId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getServiceQueryKey(serviceId),
    fetchStatus: 'idle',
    predicate: ({ state }) => state.status === 'error',
  });
}

export function invalidateQueriesAfterWrite({ queryClient }: Runtime, serviceId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getServiceQueryKey(serviceId),
    predicate: ({ meta }) => meta?.isKeptAfterWrite !== true,
  });
}
