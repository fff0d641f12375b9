import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

const capability = 'companion';

export const permissionsQuery = defineServiceQuery({
  name: 'devicePermissions',
  capability,
  staleTimeMs: STALE_TIME_MS.short,
  isKeptAfterWrite: true,
  read: (companion) => companion.listPermissions(),
});

export const volumesQuery = defineServiceQuery({
  name: 'containerVolumes',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  isPersisted: true,
  read: (companion) => companion.listVolumes(),
});

export const volumeSizesQuery = defineServiceQuery({
  name: 'containerVolumeSizes',
  capability,
  staleTimeMs: STALE_TIME_MS.long,
  isPersisted: true,
  isKeptAfterWrite: true,
  read: (companion) => companion.listVolumeSizes(),
});

export const updateJobsQuery = defineServiceQuery({
  name: 'updateJobs',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  read: (companion) => companion.listUpdateJobs(),
});
