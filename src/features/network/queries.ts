import type { NetworkDevice } from '@media-control/services/model/network-controller';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';
import { type ServiceResult, useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

/** Longer than for other tiles: no service offers a delta, and a controller's full list is large. */
const POLL_INTERVAL_MS = 30_000;

export const devicesQuery = defineServiceQuery({
  name: 'networkDevices',
  capability: 'networkController',
  staleTimeMs: STALE_TIME_MS.short,
  isPersisted: true,
  read: (controller) => controller.listDevices(),
});

export function useDevices(service: Service): ServiceResult<NetworkDevice[]> {
  return useServiceQuery(devicesQuery, { service, parameters: {} }, { pollIntervalMs: POLL_INTERVAL_MS });
}
