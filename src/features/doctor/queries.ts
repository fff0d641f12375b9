import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

const diagnosticQuery = {
  capability: 'downloadTracker',
  staleTimeMs: STALE_TIME_MS.short,
  isKeptAfterWrite: true,
} as const;

export const healthIssuesQuery = defineServiceQuery({
  ...diagnosticQuery,
  name: 'healthIssues',
  read: (manager) => manager.listHealthIssues(),
});

export const diskSpacesQuery = defineServiceQuery({
  ...diagnosticQuery,
  name: 'diskSpaces',
  read: (manager) => manager.listDiskSpaces(),
});

export const configuredClientsQuery = defineServiceQuery({
  ...diagnosticQuery,
  name: 'configuredClients',
  read: (manager) => manager.listConfiguredClients(),
});

export const importCandidatesQuery = defineServiceQuery({
  name: 'importCandidates',
  capability: 'libraryManager',
  staleTimeMs: STALE_TIME_MS.live,
  isKeptAfterWrite: true,
  read: (manager, options: { downloadId: string }) => manager.listImportCandidates(options),
});
