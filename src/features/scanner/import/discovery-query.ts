import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

import { listCandidates } from './candidate';

/** Never persisted, because the result contains API keys. */
export const discoveryQuery = defineServiceQuery({
  name: 'discoveredServices',
  capability: 'companion',
  staleTimeMs: STALE_TIME_MS.live,
  read: async (companion) => listCandidates(await companion.discoverServices()),
});
