import type { ContainerInventory } from '@media-control/services/model/container-host';
import { useState } from 'react';

import { storePushedData } from '@/connections/queries/service-query';
import { type ServiceResult, useServiceQuery } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';
import { useServiceStream } from '@/connections/use-service-stream';
import type { Service } from '@/database/schema/services';

import { type ContainerEntry, createContainerEntries } from './container-entry';
import { containersQuery, containerUpdatesQuery } from './queries';

const POLL_INTERVAL_MS = 5_000;
// A service that pushes changes sends nothing when only an uptime grows.
const POLL_INTERVAL_WITH_PUSH_MS = 60_000;

export interface ContainerEntries {
  result: ServiceResult<ContainerInventory>;
  entries: ContainerEntry[];
}

/** Writes pushed inventories into the query cache. Returns whether the service is pushing them. */
function useInventoryStream(service: Service): boolean {
  const runtime = useRuntime();
  const [hasReceivedInventory, setHasReceivedInventory] = useState(false);

  function storeInventory(inventory: ContainerInventory): void {
    storePushedData(runtime, service, containersQuery, inventory);
    setHasReceivedInventory(true);
  }

  const error = useServiceStream({
    serviceId: service.id,
    capability: 'containerHost',
    runStream: async (host, control) =>
      host.streamInventory?.({
        ...control,
        onInventory: storeInventory,
        onUpdates: (updates) => storePushedData(runtime, service, containerUpdatesQuery, updates),
      }),
  });
  return hasReceivedInventory && !error;
}

/** Opens no stream. Without `pollIntervalMs`, the caller must keep the cached lists current. */
export function useQueriedEntries(service: Service, pollIntervalMs?: number): ContainerEntries {
  const target = { service, parameters: {} };
  const result = useServiceQuery(containersQuery, target, { pollIntervalMs });
  const updates = useServiceQuery(containerUpdatesQuery, target).data;
  const inventory = result.data;
  return { result, entries: inventory ? createContainerEntries(inventory, updates) : [] };
}

/** Follows the service's stream where it has one, and polls. */
export function useContainerEntries(service: Service): ContainerEntries {
  const isPushing = useInventoryStream(service);
  return useQueriedEntries(service, isPushing ? POLL_INTERVAL_WITH_PUSH_MS : POLL_INTERVAL_MS);
}
