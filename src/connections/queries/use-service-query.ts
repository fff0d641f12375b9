import type { ServiceError } from '@media-control/services/http/service-error';
import { useQueries, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { zip } from 'es-toolkit/array/zip';
import { invariant } from 'es-toolkit/util/invariant';
import { useIsFocused } from 'expo-router';

import type { Service } from '@/database/schema/services';

import { useRuntime, useRuntimeState } from '../runtime-context';
import { useServices } from '../use-services';
import type { QueryTarget, ServiceQuery } from './service-query';

const CACHE_DURATION_MS = 24 * 60 * 60_000;

/** One service's answer. It can have both `data`, from an earlier read, and an `error`. */
export interface ServiceResult<Data> {
  service: Service;
  data?: Data;
  /** When `data` was read from the service. */
  updatedAtMs?: number;
  error?: ServiceError;
  /** There is neither data nor an error yet. */
  isLoading: boolean;
}

export interface QueryOptions<Data = unknown> {
  /** Applies only while the screen has focus and the app is in the foreground. */
  pollIntervalMs?: number | ((data: Data | undefined, service: Service) => number);
  /** Replaces the query's own stale time. */
  staleTimeMs?: number;
}

function createServiceResult<Data>(
  service: Service,
  query: UseQueryResult<Data, ServiceError>,
  { connectionError, openedAtMs }: { connectionError?: ServiceError; openedAtMs: number },
): ServiceResult<Data> {
  const error = connectionError ?? query.error ?? undefined;
  // An expired result is shown only once it is clear that the service cannot supply a new one.
  const isWithheld = !error && openedAtMs - query.dataUpdatedAt > CACHE_DURATION_MS;
  return query.data === undefined || isWithheld
    ? { service, error, isLoading: !error }
    : { service, error, data: query.data, updatedAtMs: query.dataUpdatedAt, isLoading: false };
}

/** Runs `query` once for each target. Each loads and fails independently. */
export function useTargetQueries<Parameters, Data>(
  query: Pick<ServiceQuery<Parameters, Data>, 'getOptions'>,
  targets: QueryTarget<NoInfer<Parameters>>[],
  { pollIntervalMs, staleTimeMs }: QueryOptions<NoInfer<Data>> = {},
): ServiceResult<Data>[] {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isInForeground = useRuntimeState((state) => state.isInForeground);
  const openedAtMs = useRuntimeState((state) => state.openedAtMs);
  const connectionErrors = useRuntimeState(({ connectionSnapshots }) =>
    targets.map(({ service }) => connectionSnapshots[service.id]?.summary.error),
  );

  return useQueries({
    queries: targets.map((target): UseQueryOptions<Data, ServiceError> => ({
      ...query.getOptions(runtime, target),
      enabled: isFocused && isInForeground,
      refetchInterval:
        typeof pollIntervalMs === 'function'
          ? ({ state }) => pollIntervalMs(state.data, target.service)
          : pollIntervalMs,
      ...(staleTimeMs !== undefined && { staleTime: staleTimeMs }),
    })),
    combine: (queryResults) =>
      zip(targets, queryResults, connectionErrors).map(([{ service }, queryResult, connectionError]) =>
        createServiceResult(service, queryResult as UseQueryResult<Data, ServiceError>, {
          connectionError,
          openedAtMs,
        }),
      ),
  });
}

/** Runs `query` on every service that has its capability. */
export function useServiceQueries<Parameters, Data>(
  query: ServiceQuery<Parameters, Data>,
  parameters: NoInfer<Parameters>,
  options?: QueryOptions<NoInfer<Data>>,
): ServiceResult<Data>[] {
  const targets = useServices(query.capability).map((service) => ({ service, parameters }));
  return useTargetQueries(query, targets, options);
}

export function useServiceQuery<Parameters, Data>(
  query: ServiceQuery<Parameters, Data>,
  target: QueryTarget<NoInfer<Parameters>>,
  options?: QueryOptions<NoInfer<Data>>,
): ServiceResult<Data> {
  const [result] = useTargetQueries(query, [target], options);
  invariant(result, 'Expected one result for one target');
  return result;
}
