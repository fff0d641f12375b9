import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { createContainerEntries } from '@/features/containers/container-entry';
import { containersQuery, containerUpdatesQuery } from '@/features/containers/queries';
import type { ContainerEntries } from '@/features/containers/use-container-entries';

/** Neither polls nor opens a stream: `LiveViewScreen` keeps the cached lists current. */
export function useLiveEntries(service: Service): ContainerEntries {
  const target = { service, parameters: {} };
  const result = useServiceQuery(containersQuery, target);
  const updates = useServiceQuery(containerUpdatesQuery, target).data;
  return { result, entries: result.data ? createContainerEntries(result.data, updates) : [] };
}
