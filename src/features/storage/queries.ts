import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

export const POOL_POLL_INTERVAL_MS = 30_000;
export const DRIVE_POLL_INTERVAL_MS = 60_000;

export const poolsQuery = defineServiceQuery({
  name: 'storagePools',
  capability: 'storageHost',
  staleTimeMs: STALE_TIME_MS.short,
  isPersisted: true,
  read: (storageHost) => storageHost.listPools(),
});

export const drivesQuery = defineServiceQuery({
  name: 'storageDrives',
  capability: 'storageHost',
  staleTimeMs: STALE_TIME_MS.short,
  isPersisted: true,
  read: (storageHost) => storageHost.listDrives(),
});
