import { listAlbumEntries } from '@media-control/services/model/calendar';
import type { DateRange } from '@media-control/services/model/library-manager';

import { defineServiceQuery, STALE_TIME_MS } from './service-query';

const persistedQuery = { capability: 'musicManager', staleTimeMs: STALE_TIME_MS.short, isPersisted: true } as const;

export const artistsQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'artists',
  read: (manager) => manager.listArtists(),
});

export const artistAlbumsQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'artistAlbums',
  read: (manager, options: { artistId: string }) => manager.listAlbums(options),
});

export const albumCalendarQuery = defineServiceQuery({
  ...persistedQuery,
  name: 'albumCalendar',
  read: async (manager, range: DateRange) => listAlbumEntries(await manager.listScheduledAlbums(range)),
});
