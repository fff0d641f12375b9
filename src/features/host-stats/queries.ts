import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

import { appendSamples, CHART_DURATION_MS, type SampledHost } from './host-samples';

export const HOST_POLL_INTERVAL_MS = 3_000;

export const hostsQuery = defineServiceQuery({
  name: 'hosts',
  capability: 'hostMonitor',
  staleTimeMs: STALE_TIME_MS.live,
  read: async (monitor): Promise<SampledHost[]> =>
    (await monitor.listHosts()).map((host) => ({ ...host, samples: [host.sample] })),
  mergeData: appendSamples,
});

export const hostHistoryQuery = defineServiceQuery({
  name: 'hostHistory',
  capability: 'hostMonitor',
  staleTimeMs: STALE_TIME_MS.short,
  isKeptAfterWrite: true,
  read: async (monitor, { hostId }: { hostId: string }) =>
    (await monitor.listHistory?.({ hostId, durationSec: CHART_DURATION_MS / 1000 })) ?? [],
});
