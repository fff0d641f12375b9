import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

import { createWatchHistory } from './figures/watch-history';

export const watchHistoryQuery = defineServiceQuery({
  name: 'watchHistory',
  capability: 'mediaServer',
  staleTimeMs: STALE_TIME_MS.long,
  isPersisted: true,
  read: async (server, scope) => createWatchHistory(await server.listWatchedTitles(scope)),
});
