import type { DateRange } from '@media-control/services/model/library-manager';
import type { TitleIdentity } from '@media-control/services/model/title';

import { defineServiceQuery, STALE_TIME_MS } from './service-query';
import { trackDownloadProgress } from './track-download-progress';

const capability = 'libraryManager';
const liveQuery = { capability, staleTimeMs: STALE_TIME_MS.live } as const;
const configurationQuery = { capability, staleTimeMs: STALE_TIME_MS.long, isKeptAfterWrite: true } as const;

export const queueItemsQuery = defineServiceQuery({
  name: 'queueItems',
  capability: 'downloadTracker',
  staleTimeMs: STALE_TIME_MS.live,
  read: async (manager, _parameters, { database, serviceId }) =>
    trackDownloadProgress(database, serviceId, await manager.listQueueItems()),
});

export const managedTitleQuery = defineServiceQuery({
  ...liveQuery,
  name: 'managedTitle',
  isPersisted: true,
  read: (manager, identity: TitleIdentity) => manager.findTitle(identity),
});

export const lookupTitleQuery = defineServiceQuery({
  name: 'lookupTitle',
  capability,
  staleTimeMs: STALE_TIME_MS.long,
  read: (manager, identity: TitleIdentity) => manager.lookUpTitle(identity),
});

export const managedEpisodesQuery = defineServiceQuery({
  ...liveQuery,
  name: 'managedEpisodes',
  read: (manager, options: { itemId: string }) => manager.listEpisodes(options),
});

export const historyQuery = defineServiceQuery({
  ...liveQuery,
  name: 'history',
  read: (manager, options: { itemId: string }) => manager.listHistory(options),
});

export const calendarEntriesQuery = defineServiceQuery({
  name: 'calendarEntries',
  capability,
  staleTimeMs: STALE_TIME_MS.short,
  isPersisted: true,
  read: (manager, range: DateRange) => manager.listCalendarEntries(range),
});

export const qualityProfilesQuery = defineServiceQuery({
  ...configurationQuery,
  name: 'qualityProfiles',
  read: (manager) => manager.listQualityProfiles(),
});

export const rootFoldersQuery = defineServiceQuery({
  ...configurationQuery,
  name: 'rootFolders',
  read: (manager) => manager.listRootFolders(),
});
