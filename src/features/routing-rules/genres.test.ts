import { createCatalogTitle } from '@test/factories/requests';

import { convertGenreId, hasGenre } from './genres';

const ANIMATION = 16;
const HORROR = 27;
const SCIENCE_FICTION = 878;
const SCIENCE_FICTION_AND_FANTASY = 10_765;

test.each([
  ['Japanese animation', { genreIds: [ANIMATION], originalLanguage: 'ja' }, true],
  ['any title with the anime keyword', { keywordIds: [210_024], originalLanguage: 'en' }, true],
  ['English animation', { genreIds: [ANIMATION], originalLanguage: 'en' }, false],
  ['Japanese live action', { genreIds: [HORROR], originalLanguage: 'ja' }, false],
])('decides whether %s is anime', (_, title, expected) => {
  expect(hasGenre(createCatalogTitle(title), 'anime')).toBe(expected);
});

test('a combined series genre matches a series that has one of its film genres', () => {
  const title = createCatalogTitle({ mediaType: 'tv', genreIds: [SCIENCE_FICTION] });

  expect(hasGenre(title, SCIENCE_FICTION_AND_FANTASY)).toBe(true);
});

test('matches by id when the genre name is translated', () => {
  expect(hasGenre(createCatalogTitle({ genres: ['Terror'], genreIds: [HORROR] }), HORROR)).toBe(true);
});

test.each([
  [SCIENCE_FICTION, 'tv', SCIENCE_FICTION_AND_FANTASY],
  [SCIENCE_FICTION_AND_FANTASY, 'movie', SCIENCE_FICTION],
  ['anime', 'tv', 'anime'],
  [HORROR, 'tv', null],
] as const)('converts genre %s for %s to %s', (genreId, mediaType, expected) => {
  expect(convertGenreId(genreId, mediaType)).toBe(expected);
});
