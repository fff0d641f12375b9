import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

/** A snapshot holds every entity, so it is read rarely. The screen follows changes on a stream instead. */
export const HOME_POLL_INTERVAL_MS = 60_000;

export const homeSnapshotQuery = defineServiceQuery({
  name: 'homeSnapshot',
  capability: 'smartHome',
  staleTimeMs: STALE_TIME_MS.short,
  isPersisted: true,
  isKeptAfterWrite: true,
  read: (smartHome) => smartHome.getSnapshot(),
});
