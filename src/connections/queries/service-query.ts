import type { ServiceError } from '@media-control/services/http/service-error';
import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import type { ViewerScope } from '@media-control/services/model/media-server';
import type { UseQueryOptions } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';

import { upsertCachedQuery } from '@/database/repositories/cached-query-repository';
import type { Service } from '@/database/schema/services';

import { readFromService } from '../call-service';
import type { Runtime } from '../runtime';
import { getServiceQueryKey, restoreOlderQuery } from './query-cache';

/** How long a result is used without asking the service again. */
export const STALE_TIME_MS = { live: 1_000, short: 30_000, long: 10 * 60_000 };

interface ReadContext extends Pick<Runtime, 'database'> {
  serviceId: string;
}

export interface ServiceQueryDefinition<Name extends CapabilityName, Parameters, Data> {
  /** Unique among all queries. */
  name: string;
  capability: Name;
  staleTimeMs: number;
  /** Keeps the result in SQLite, for the first paint and for offline use. */
  isPersisted?: boolean | ((parameters: NoInfer<Parameters>) => boolean);
  /** For a result that is slow to read or that no write changes. Any other is read again after a write. */
  isKeptAfterWrite?: boolean;
  read: (capability: Capabilities[Name], parameters: Parameters & ViewerScope, context: ReadContext) => Promise<Data>;
  /** Combines a new result with the one in memory, for data that accumulates over polls. */
  mergeData?: (previousData: Data, newData: Data) => Data;
}

export interface QueryTarget<Parameters> {
  service: Service;
  parameters: Parameters;
}

/** A read that can run on any service that has `capability`. */
export interface ServiceQuery<Parameters, Data> {
  capability: CapabilityName;
  getOptions(runtime: Runtime, target: QueryTarget<Parameters>): UseQueryOptions<Data, ServiceError>;
}

/** Stores `data`, which `service` pushed, as the result of a query that has no parameters. */
export function storePushedData<Data>(
  runtime: Runtime,
  service: Service,
  query: ServiceQuery<object, Data>,
  data: NoInfer<Data>,
): void {
  runtime.queryClient.setQueryData(query.getOptions(runtime, { service, parameters: {} }).queryKey, data);
}

export function defineServiceQuery<Name extends CapabilityName, Data, Parameters extends object = object>(
  definition: ServiceQueryDefinition<Name, Parameters, Data>,
): ServiceQuery<Parameters, Data> {
  const { name, capability, staleTimeMs, isPersisted, isKeptAfterWrite, read, mergeData } = definition;

  function getOptions(runtime: Runtime, target: QueryTarget<Parameters>): UseQueryOptions<Data, ServiceError> {
    const { id: serviceId, viewerId } = target.service;
    const parameters = { ...target.parameters, viewerId: viewerId ?? undefined };
    const shouldPersist = typeof isPersisted === 'function' ? isPersisted(target.parameters) : isPersisted;
    const queryKey = [...getServiceQueryKey(serviceId), name, parameters];
    return {
      queryKey,
      queryFn: async () => {
        if (shouldPersist) {
          await restoreOlderQuery(runtime, { serviceId, name, parameters }).catch(noop);
        }
        const newData = await readFromService(runtime, { serviceId, capability }, (implementation) =>
          read(implementation, parameters, { database: runtime.database, serviceId }),
        );
        const previousData = runtime.queryClient.getQueryData<Data>(queryKey);
        const data = mergeData && previousData !== undefined ? mergeData(previousData, newData) : newData;
        if (shouldPersist) {
          // A failed write, as for a service that was just removed, only costs the offline copy.
          upsertCachedQuery(runtime.database, { serviceId, name, parameters, data, fetchedAtMs: Date.now() }).catch(
            noop,
          );
        }
        return data;
      },
      staleTime: staleTimeMs,
      meta: { isKeptAfterWrite },
      ...(shouldPersist && { gcTime: Infinity }),
    };
  }

  return { capability, getOptions };
}
