import type { IndexEntry } from '@/database/schema/index-entries';
import { createIndexedTitle } from '@test/factories/title-index';

import { filterTitles, hasActiveFilter, type LibraryFilters, listGenres } from './filter-titles';

test.each<[LibraryFilters, Partial<IndexEntry>, Partial<IndexEntry>]>([
  [{ mediaType: 'tv' }, { mediaType: 'tv' }, { mediaType: 'movie' }],
  [{ isUnwatched: true }, { isPlayed: false }, { isPlayed: true }],
  [{ isUnwatched: true }, { isPlayed: false }, { fileStatus: 'missing' }],
  [{ isMissing: true }, { fileStatus: 'missing' }, { fileStatus: 'unreleased' }],
  [{ isMissing: true }, { fileStatus: 'partial' }, { fileStatus: 'complete' }],
  [{ isMonitored: true }, { isMonitored: true }, { isMonitored: false }],
  [{ genre: 'Drama' }, { genres: ['Crime', 'Drama'] }, { genres: ['Crime'] }],
  [{ serviceId: 'radarr' }, { serviceId: 'radarr' }, { serviceId: 'sonarr' }],
  [{ mediaType: 'tv', isMonitored: true }, { mediaType: 'tv', isMonitored: true }, { mediaType: 'tv' }],
])('%j keeps %j and drops %j', (filters, keptEntry, droppedEntry) => {
  const keptTitle = createIndexedTitle(keptEntry);

  expect(filterTitles([keptTitle, createIndexedTitle(droppedEntry)], filters)).toEqual([keptTitle]);
});

test('a filter that was switched off is not active', () => {
  expect(hasActiveFilter({ isMissing: false, genre: undefined })).toBe(false);
});

test('lists each genre once', () => {
  const titles = [
    createIndexedTitle({ genres: ['Western', 'Drame'] }),
    createIndexedTitle({ genres: ['Épopée', 'Drame'] }),
  ];

  expect(listGenres(titles).sort()).toEqual(['Drame', 'Western', 'Épopée']);
});
