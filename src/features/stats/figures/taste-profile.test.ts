import type { WatchedTitle } from '@media-control/services/model/media-server';
import { range } from 'es-toolkit/math/range';

import { createTestI18n } from '@test/create-test-i18n';
import { createWatchedTitles } from '@test/factories/watched-titles';

import { describeTaste } from './describe-taste';
import { calculateTasteProfile } from './taste-profile';
import { createWatchHistory } from './watch-history';

const ADA = { name: 'Ada', role: 'actor' } as const;
const BEN = { name: 'Ben', role: 'director' } as const;

function createProfile(...servers: Partial<WatchedTitle>[][]) {
  return calculateTasteProfile(
    servers.map((titles, index) => createWatchHistory(createWatchedTitles(titles, `server-${index}`))),
  );
}

test('weighs a genre by its share of all watched minutes', () => {
  const { topGenres } = createProfile([
    { watchedMinutes: 60, genres: ['Comedy', 'Drama'] },
    { watchedMinutes: 90, genres: ['Drama'] },
    { watchedMinutes: 50, genres: [] },
  ]);

  expect(topGenres).toEqual([
    { name: 'Drama', weight: 0.75 },
    { name: 'Comedy', weight: 0.3 },
  ]);
});

test('counts a title on two servers once, with its longest time', () => {
  const profile = createProfile([{ tmdbId: 1, watchedMinutes: 30 }], [{ tmdbId: 1, watchedMinutes: 120 }]);

  expect(profile.totalMinutes).toBe(120);
});

test('counts two copies on one server once', () => {
  expect(createProfile([{ tmdbId: 1 }, { tmdbId: 1 }]).titleCount).toBe(1);
});

test.each([
  [{ tmdbId: 1, imdbId: 'tt1' }, { imdbId: 'tt1' }],
  [{ imdbId: 'tt1' }, { tmdbId: 1, imdbId: 'tt1' }],
])('counts copies with the ids %j and %j once', (firstIds, secondIds) => {
  expect(createProfile([firstIds], [secondIds]).titleCount).toBe(1);
});

test('counts two copies of a series once when they share only their IMDb id', () => {
  const series = { mediaType: 'tv', imdbId: 'tt1' } as const;

  expect(createProfile([{ ...series, tvdbId: 1 }], [{ ...series, tmdbId: 2 }]).titleCount).toBe(1);
});

test('counts a film and a series with the same TMDB id separately', () => {
  expect(createProfile([{ tmdbId: 1 }, { tmdbId: 1, mediaType: 'tv' }]).titleCount).toBe(2);
});

test('counts titles without external ids separately on each server', () => {
  expect(createProfile([{ itemId: '1' }], [{ itemId: '1' }]).titleCount).toBe(2);
});

test('ranks people by their watched minutes across servers', () => {
  const sharedTitle = { tmdbId: 1, watchedMinutes: 100, credits: [BEN, ADA] };

  const { topPeople } = createProfile([sharedTitle], [sharedTitle, { watchedMinutes: 50, credits: [ADA] }]);

  expect(topPeople).toEqual([
    { ...ADA, titleCount: 2, minutes: 150 },
    { ...BEN, titleCount: 1, minutes: 100 },
  ]);
});

test('counts a film once for a director who also acts in it', () => {
  const { topPeople } = createProfile([{ watchedMinutes: 100, credits: [BEN, { ...BEN, role: 'actor' }] }]);

  expect(topPeople).toEqual([{ ...BEN, titleCount: 1, minutes: 100 }]);
});

test('has no weights when no minute was watched', () => {
  const profile = createProfile([{ watchedMinutes: 0, genres: ['Drama'], year: 2020 }]);

  expect(profile).toMatchObject({ titleCount: 0, topGenres: [], topDecade: undefined });
});

test('a watch history keeps at most 20 people and 3 posters', () => {
  const titles = createWatchedTitles(range(100).map((index) => ({ credits: [{ ...ADA, name: `Actor ${index}` }] })));

  const { people, posters } = createWatchHistory(titles);

  expect([people.length, posters.length]).toEqual([20, 3]);
});

test.each([
  ['en', 'Drama and science fiction, mostly from the 2020s', [{ genres: ['Drama', 'Science Fiction'], year: 2024 }]],
  ['de', 'Drama und Komödie, meist aus den 1990ern', [{ genres: ['Drama', 'Komödie'], year: 1999 }]],
  ['en', 'Drama, sci-fi & fantasy', [{ genres: ['Drama', 'Sci-Fi & Fantasy'] }]],
  ['en', 'TV movie', [{ genres: ['TV Movie'] }]],
  ['en', 'A bit of everything, often from the 1970s', [{ year: 1971 }, { year: 1985 }, { year: 2001 }]],
] satisfies ['en' | 'de', string, Partial<WatchedTitle>[]][])(
  'describes a taste in %s as "%s"',
  (locale, expectedSentence, titles) => {
    expect(describeTaste(createProfile(titles), createTestI18n({ locale, languageTag: locale }))).toBe(
      expectedSentence,
    );
  },
);
