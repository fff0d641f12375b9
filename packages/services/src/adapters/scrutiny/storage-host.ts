import { maxBy } from 'es-toolkit/array/maxBy';

import type { HttpClient } from '../../http/http-client';
import type { Drive, StorageHost } from '../../model/storage-host';
import { cacheResults } from '../server/cache-results';
import { readIfAvailable } from '../server/read-if-available';
import { mapDevice } from './mapping';
import { type DeviceSummary, smartResultListSchema, summarySchema } from './schemas';

/** The details are large, and change only when the collector runs, by default once a day. */
const DETAILS_MAX_AGE_MS = 15 * 60_000;

export function fetchSummaries(http: HttpClient): Promise<Record<string, DeviceSummary | undefined>> {
  return http.requestJson(summarySchema, { path: '/api/summary' });
}

/** Scrutiny answers from its database, so no read reaches a drive. It reports no pools. */
export function createStorageHost(http: HttpClient): StorageHost {
  const getLatestAttributes = cacheResults(async (deviceId: string) => {
    const request = { path: `/api/device/${encodeURIComponent(deviceId)}/details`, query: { duration_key: 'month' } };
    const results = await readIfAvailable(http.requestJson(smartResultListSchema, request));
    return maxBy(results ?? [], ({ date }) => date)?.attrs;
  }, DETAILS_MAX_AGE_MS);

  async function readDrive(deviceId: string, summary: DeviceSummary): Promise<Drive> {
    return mapDevice(deviceId, summary, summary.smart && (await getLatestAttributes(deviceId)));
  }

  return {
    listPools: async () => [],
    async listDrives() {
      const summaries = Object.entries(await fetchSummaries(http));
      return Promise.all(
        summaries.flatMap(([id, summary]) => (summary && !summary.device.archived ? [readDrive(id, summary)] : [])),
      );
    },
  };
}
