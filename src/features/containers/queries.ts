import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

const capability = 'containerHost';

export const containersQuery = defineServiceQuery({
  name: 'containers',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  isPersisted: true,
  read: (host) => host.listContainers(),
});

export const containerUpdatesQuery = defineServiceQuery({
  name: 'containerUpdates',
  capability,
  staleTimeMs: STALE_TIME_MS.long,
  isPersisted: true,
  isKeptAfterWrite: true,
  read: (host) => host.listContainerUpdates(),
});
