import type { LookupTitle } from '@media-control/services/model/library-manager';

import { createCatalogTitle } from '@test/factories/requests';
import { createMediaRequest } from '@test/factories/title-records';

import { applyOpenRequests, mergeLookupResults, mergePages } from './discover-title';

function createLookupTitle(overrides: Partial<LookupTitle>): LookupTitle {
  return { mediaType: 'movie', name: 'Fathom Song', genres: [], isAdded: false, seasonNumbers: [], ...overrides };
}

test('lists a title that is on two pages once', () => {
  const pages = [
    [1, 2],
    [2, 3],
  ].map((tmdbIds) => ({ items: tmdbIds.map((tmdbId) => createCatalogTitle({ tmdbId })) }));

  expect(mergePages(pages).map(({ tmdbId }) => tmdbId)).toEqual([1, 2, 3]);
});

test('keeps a film and a series that have the same TMDB id', () => {
  const items = [
    createCatalogTitle({ mediaType: 'movie', tmdbId: 1 }),
    createCatalogTitle({ mediaType: 'tv', tmdbId: 1 }),
  ];

  expect(mergePages([{ items }])).toHaveLength(2);
});

test.each([
  [{ status: 'pending' }, 'pending'],
  [{ status: 'approved' }, 'processing'],
  [{ status: 'declined' }, 'notRequested'],
  [{ is4k: true }, 'notRequested'],
  [{ mediaType: 'tv' }, 'notRequested'],
] as const)('with the request %j on another manager, a film is %s', (overrides, availability) => {
  const film = createCatalogTitle({ mediaType: 'movie', tmdbId: 1, availability: 'notRequested' });

  expect(applyOpenRequests([film], [createMediaRequest({ tmdbId: 1, ...overrides })])).toMatchObject([
    { availability },
  ]);
});

test('keeps a title available when another manager has a request for it', () => {
  const film = createCatalogTitle({ tmdbId: 1, availability: 'available' });

  expect(applyOpenRequests([film], [createMediaRequest({ tmdbId: 1 })])).toEqual([film]);
});

test('interleaves the results of several managers', () => {
  const movies = [createLookupTitle({ tmdbId: 1 }), createLookupTitle({ tmdbId: 2 })];
  const series = [createLookupTitle({ mediaType: 'tv', tvdbId: 1 })];

  expect(mergeLookupResults([movies, series]).map(({ mediaType }) => mediaType)).toEqual(['movie', 'tv', 'movie']);
});

test('merges two managers’ results for one title, which is added if either holds it', () => {
  const titleLists = [
    [createLookupTitle({ tmdbId: 1, isAdded: false })],
    [createLookupTitle({ tmdbId: 1, isAdded: true })],
  ];

  expect(mergeLookupResults(titleLists)).toMatchObject([{ tmdbId: 1, availability: 'added' }]);
});
