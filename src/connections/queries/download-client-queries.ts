import { defineServiceQuery, STALE_TIME_MS } from './service-query';
import { trackDownloadProgress } from './track-download-progress';

const capability = 'downloadClient';

export const downloadsQuery = defineServiceQuery({
  name: 'downloads',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  read: async (client, _parameters, { database, serviceId }) =>
    trackDownloadProgress(database, serviceId, await client.listDownloads()),
});

export const clientStatusQuery = defineServiceQuery({
  name: 'clientStatus',
  capability,
  staleTimeMs: STALE_TIME_MS.short,
  read: (client) => client.getStatus(),
});

export const downloadCategoriesQuery = defineServiceQuery({
  name: 'downloadCategories',
  capability,
  staleTimeMs: STALE_TIME_MS.short,
  isKeptAfterWrite: true,
  read: async (client) => (await client.listCategories?.()) ?? [],
});
