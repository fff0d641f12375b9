import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { DnsBlocker } from '../../model/dns-blocker';
import type { AdguardApi } from './api';
import { mapQueryBreakdown, mapQueryStats } from './mapping';
import { type Stats, statsSchema, statusSchema } from './schemas';

export function createDnsBlocker(api: AdguardApi): DnsBlocker {
  function fetchStats(): Promise<Stats> {
    return api.requestJson(statsSchema, { path: '/control/stats' });
  }

  async function writeProtection(json: { enabled: boolean; duration?: number }): Promise<void> {
    await api.sendRequest({ method: 'POST', path: '/control/protection', json });
  }

  return {
    async getBlockingState() {
      const status = await api.requestJson(statusSchema, { path: '/control/status' });
      if (status.protection_enabled) {
        return { status: 'enabled' };
      }
      const remainingMs = status.protection_disabled_duration;
      return remainingMs === undefined
        ? { status: 'disabled' }
        : { status: 'paused', resumesAtMs: Date.now() + remainingMs };
    },
    getQueryStats: async () => mapQueryStats(await fetchStats()),
    getQueryBreakdown: async () => mapQueryBreakdown(await fetchStats(), Date.now()),
    setBlocking: ({ isEnabled }) => writeProtection({ enabled: isEnabled }),
    pauseBlocking: ({ durationMinutes }) =>
      writeProtection({ enabled: false, duration: minutesToMilliseconds(durationMinutes) }),
  };
}
