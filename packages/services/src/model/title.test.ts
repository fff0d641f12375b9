import { isSameTitle } from './title';

test.each([
  ['equal TMDB ids', { tmdbId: 1 }, { tmdbId: 1 }, true],
  ['equal TVDB ids when one record has no TMDB id', { tmdbId: 1, tvdbId: 5 }, { tvdbId: 5 }, true],
  ['different TMDB ids despite an equal IMDb id', { tmdbId: 1, imdbId: 'tt1' }, { tmdbId: 2, imdbId: 'tt1' }, false],
  ['no ids', {}, {}, false],
])('isSameTitle with %s', (_, firstIds, secondIds, expected) => {
  expect(isSameTitle({ mediaType: 'tv', ...firstIds }, { mediaType: 'tv', ...secondIds })).toBe(expected);
});

test('a film and a series with the same TMDB id are different titles', () => {
  expect(isSameTitle({ mediaType: 'movie', tmdbId: 1 }, { mediaType: 'tv', tmdbId: 1 })).toBe(false);
});
