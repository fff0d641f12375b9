import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

export const accountsWithAccessQuery = defineServiceQuery({
  name: 'accountsWithAccess',
  capability: 'accessControl',
  staleTimeMs: STALE_TIME_MS.live,
  read: (accessControl) => accessControl.listAccounts(),
});
