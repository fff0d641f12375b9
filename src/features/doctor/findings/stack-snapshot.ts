import { getServiceDefinition } from '@media-control/services/registry';
import type {
  ClientSnapshot,
  IndexerManagerSnapshot,
  ManagerSnapshot,
  StackSnapshot,
} from '@media-control/services/rules/doctor/snapshot';
import type { QueryKey } from '@tanstack/react-query';

import { clientStatusQuery, downloadsQuery } from '@/connections/queries/download-client-queries';
import { indexersQuery } from '@/connections/queries/indexer-manager-queries';
import { queueItemsQuery } from '@/connections/queries/library-manager-queries';
import type { ServiceQuery } from '@/connections/queries/service-query';
import type { Runtime } from '@/connections/runtime';
import type { Service } from '@/database/schema/services';

import { configuredClientsQuery, diskSpacesQuery, healthIssuesQuery } from '../queries';

/** Older data, as after a long time in the background, counts as not read. */
const MAX_DATA_AGE_MS = 10 * 60_000;

type InputQuery = Pick<ServiceQuery<object, unknown>, 'capability'> & {
  getOptions(...parameters: Parameters<ServiceQuery<object, unknown>['getOptions']>): { queryKey: QueryKey };
};

const REQUIRED_QUERIES: InputQuery[] = [downloadsQuery, queueItemsQuery];
const OPTIONAL_QUERIES: InputQuery[] = [
  clientStatusQuery,
  healthIssuesQuery,
  diskSpacesQuery,
  configuredClientsQuery,
  indexersQuery,
];

function listQueryOptions(runtime: Runtime, service: Service, queries: InputQuery[]): { queryKey: QueryKey }[] {
  return queries
    .filter(({ capability }) => getServiceDefinition(service.type).capabilities.includes(capability))
    .map((query) => query.getOptions(runtime, { service, parameters: {} }));
}

export function listSnapshotQueryKeys(runtime: Runtime, service: Service): QueryKey[] {
  return listQueryOptions(runtime, service, [...REQUIRED_QUERIES, ...OPTIONAL_QUERIES]).map(({ queryKey }) => queryKey);
}

/** Reads the service's part of the snapshot where it is older than `staleTimeMs`. Rejects if a required read fails. */
export async function fetchSnapshotData(runtime: Runtime, service: Service, staleTimeMs: number): Promise<void> {
  const fetchQueries = (queries: InputQuery[]): Promise<unknown>[] =>
    listQueryOptions(runtime, service, queries).map((options) =>
      runtime.queryClient.query({ ...options, staleTime: staleTimeMs, gcTime: MAX_DATA_AGE_MS }),
    );
  await Promise.all([...fetchQueries(REQUIRED_QUERIES), Promise.allSettled(fetchQueries(OPTIONAL_QUERIES))]);
}

function getCachedResult<Data>(
  runtime: Runtime,
  service: Service,
  query: ServiceQuery<object, Data>,
): { data: Data; readAtMs: number } | undefined {
  const { queryKey } = query.getOptions(runtime, { service, parameters: {} });
  const { status, data, dataUpdatedAt = 0 } = runtime.queryClient.getQueryState<Data>(queryKey) ?? {};
  const isCurrent = status === 'success' && Date.now() - dataUpdatedAt <= MAX_DATA_AGE_MS;
  return isCurrent && data !== undefined ? { data, readAtMs: dataUpdatedAt } : undefined;
}

function getClientSnapshot(runtime: Runtime, service: Service): ClientSnapshot | undefined {
  const result = getCachedResult(runtime, service, downloadsQuery);
  return (
    result && {
      serviceId: service.id,
      serviceType: service.type,
      features: getServiceDefinition(service.type).downloadFeatures ?? [],
      downloads: result.data,
      readAtMs: result.readAtMs,
      status: getCachedResult(runtime, service, clientStatusQuery)?.data,
    }
  );
}

function getManagerSnapshot(runtime: Runtime, service: Service): ManagerSnapshot | undefined {
  const result = getCachedResult(runtime, service, queueItemsQuery);
  return (
    result && {
      serviceId: service.id,
      mediaType: getServiceDefinition(service.type).mediaType,
      queueItems: result.data,
      readAtMs: result.readAtMs,
      healthIssues: getCachedResult(runtime, service, healthIssuesQuery)?.data,
      diskSpaces: getCachedResult(runtime, service, diskSpacesQuery)?.data,
      configuredClients: getCachedResult(runtime, service, configuredClientsQuery)?.data,
    }
  );
}

function getIndexerManagerSnapshot(runtime: Runtime, service: Service): IndexerManagerSnapshot | undefined {
  const result = getCachedResult(runtime, service, indexersQuery);
  return result && { serviceId: service.id, indexers: result.data };
}

/** Assembles the snapshot from the query cache, without a request. */
export function getStackSnapshot(runtime: Runtime): StackSnapshot {
  const { services } = runtime.store.getState();
  return {
    clients: services.flatMap((service) => getClientSnapshot(runtime, service) ?? []),
    managers: services.flatMap((service) => getManagerSnapshot(runtime, service) ?? []),
    indexerManagers: services.flatMap((service) => getIndexerManagerSnapshot(runtime, service) ?? []),
  };
}
