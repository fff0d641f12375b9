import type { HttpResponse } from '../../http/response-failure';
import type { DnsBlocker } from '../../model/dns-blocker';
import { parseJson } from '../../parsing/parse-json';
import { timestampMsSchema } from '../../parsing/tolerant-schemas';
import type { CallApi } from './api';
import { mapQueryBreakdown, mapQueryStats } from './mapping';
import { type Dashboard, dashboardSchema, settingsSchema } from './schemas';

function readServerTimeMs({ headers }: HttpResponse): number {
  return timestampMsSchema.safeParse(headers.get('date')).data ?? Date.now();
}

export function createDnsBlocker(callApi: CallApi): DnsBlocker {
  async function fetchDashboard(): Promise<Dashboard> {
    const response = await callApi('/api/dashboard/stats/get', { type: 'LastDay', utc: true });
    return parseJson(dashboardSchema, response).response;
  }

  return {
    async getBlockingState() {
      const response = await callApi('/api/settings/get');
      const { enableBlocking, temporaryDisableBlockingTill = 0 } = parseJson(settingsSchema, response).response;
      const remainingMs = temporaryDisableBlockingTill - readServerTimeMs(response);
      if (remainingMs > 0) {
        return { status: 'paused', resumesAtMs: Date.now() + remainingMs };
      }
      return { status: enableBlocking ? 'enabled' : 'disabled' };
    },
    getQueryStats: async () => mapQueryStats(await fetchDashboard()),
    getQueryBreakdown: async () => mapQueryBreakdown(await fetchDashboard()),
    async setBlocking({ isEnabled }) {
      await callApi('/api/settings/set', { enableBlocking: isEnabled });
    },
    async pauseBlocking({ durationMinutes }) {
      await callApi('/api/settings/temporaryDisableBlocking', { minutes: durationMinutes });
    },
  };
}
