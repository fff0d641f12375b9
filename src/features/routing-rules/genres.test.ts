import { createCatalogTitle } from '@test/factories/requests';

import { convertGenreId, hasGenre } from './genres';

const ANIMATION_GENRE_ID = 16;
const HORROR_GENRE_ID = 27;
const SCIENCE_FICTION_GENRE_ID = 878;
const SCIENCE_FICTION_AND_FANTASY_GENRE_ID = 10_765;

test.each([
  ['Japanese animation', { genreIds: [ANIMATION_GENRE_ID], originalLanguage: 'ja' }, true],
  ['any title with the anime keyword', { keywordIds: [210_024], originalLanguage: 'en' }, true],
  ['English animation', { genreIds: [ANIMATION_GENRE_ID], originalLanguage: 'en' }, false],
  ['Japanese live action', { genreIds: [HORROR_GENRE_ID], originalLanguage: 'ja' }, false],
])('decides whether %s is anime', (_, title, expected) => {
  expect(hasGenre(createCatalogTitle(title), 'anime')).toBe(expected);
});

test('a combined series genre matches a series that has one of its film genres', () => {
  const title = createCatalogTitle({ mediaType: 'tv', genreIds: [SCIENCE_FICTION_GENRE_ID] });

  expect(hasGenre(title, SCIENCE_FICTION_AND_FANTASY_GENRE_ID)).toBe(true);
});

test('matches by id when the genre name is translated', () => {
  expect(hasGenre(createCatalogTitle({ genres: ['Terror'], genreIds: [HORROR_GENRE_ID] }), HORROR_GENRE_ID)).toBe(true);
});

test.each([
  [SCIENCE_FICTION_GENRE_ID, 'tv', SCIENCE_FICTION_AND_FANTASY_GENRE_ID],
  [SCIENCE_FICTION_AND_FANTASY_GENRE_ID, 'movie', SCIENCE_FICTION_GENRE_ID],
  ['anime', 'tv', 'anime'],
  [HORROR_GENRE_ID, 'tv', null],
] as const)('converts genre %s for %s to %s', (genreId, mediaType, expected) => {
  expect(convertGenreId(genreId, mediaType)).toBe(expected);
});
