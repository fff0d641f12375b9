import type { WatchedTitle } from '@media-control/services/model/media-server';

import { createLibraryTitle } from './media-server';

/** One server's titles, each with an `itemId` of its own. */
export function createWatchedTitles(titleOverrides: Partial<WatchedTitle>[], serviceId = 'jellyfin'): WatchedTitle[] {
  return titleOverrides.map((overrides, index) => ({
    ...createLibraryTitle({ serviceId, itemId: String(index) }),
    watchedMinutes: 100,
    credits: [],
    ...overrides,
  }));
}
