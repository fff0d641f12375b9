import type { CalendarEntry } from '@media-control/services/model/library-manager';

import { createLibraryTitle } from './media-server';

type EpisodeEntry = Extract<CalendarEntry, { kind: 'episode' }>;
type MovieEntry = Exclude<CalendarEntry, EpisodeEntry>;

export function createMovieEntry(overrides: Partial<MovieEntry> = {}): CalendarEntry {
  const title = createLibraryTitle({ tmdbId: 1 });
  return { id: 'movie', kind: 'digital', date: '2027-01-09', title, hasFile: false, ...overrides };
}

export function createEpisodeEntry(overrides: Partial<EpisodeEntry> = {}): CalendarEntry {
  return {
    id: 'episode',
    kind: 'episode',
    episode: { seasonNumber: 2, episodeNumber: 6, name: 'Nightside' },
    airsAtMs: new Date(2027, 0, 9, 20).getTime(),
    title: createLibraryTitle({ mediaType: 'tv', tvdbId: 1, name: 'Ringfall' }),
    hasFile: false,
    ...overrides,
  };
}
