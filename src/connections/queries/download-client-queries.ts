import { defineServiceQuery, STALE_TIME_MS } from './service-query';

export const downloadsQuery = defineServiceQuery({
  name: 'downloads',
  capability: 'downloadClient',
  staleTimeMs: STALE_TIME_MS.live,
  read: (client) => client.listDownloads(),
});
