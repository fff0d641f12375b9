import { defineServiceQuery } from '@/connections/queries/service-query';

/** Uptime Kuma checks at most every 20 s by default, and refuses a key that makes over 60 requests a minute. */
export const MONITOR_POLL_INTERVAL_MS = 20_000;

export const monitorsQuery = defineServiceQuery({
  name: 'monitors',
  capability: 'uptimeMonitor',
  staleTimeMs: MONITOR_POLL_INTERVAL_MS,
  isPersisted: true,
  read: (uptimeMonitor) => uptimeMonitor.listMonitors(),
});
