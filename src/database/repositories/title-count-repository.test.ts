import { zip } from 'es-toolkit/array/zip';

import type { IndexableTitle } from '@/connections/title-index/index-entry';
import { createConnectedPlatform } from '@test/connected-platform';
import { createEntry } from '@test/factories/title-index';
import { startTestRuntime } from '@test/start-test-runtime';

import { upsertEntries } from './index-entry-repository';
import { countStoredTitles } from './title-count-repository';

type Titles = Partial<IndexableTitle>[];

async function indexTitles(serverTitles: Titles, managerTitles: Titles = []) {
  const { platform } = await createConnectedPlatform(['jellyfin', 'radarr']);
  const { database, store } = await startTestRuntime(platform);
  const { services } = store.getState();
  for (const [service, titles] of zip(services, [serverTitles, managerTitles])) {
    const entries = titles.map((title, index) => createEntry({ ...title, itemId: String(index) }));
    await upsertEntries(database, service, entries);
  }
  return { database, services };
}

async function countTitles(serverTitles: Titles, managerTitles?: Titles) {
  const { database, services } = await indexTitles(serverTitles, managerTitles);
  return countStoredTitles(database, services);
}

test('counts titles by media type, genre and year', async () => {
  const counts = await countTitles([
    { genres: ['Drama', 'Crime'], year: 1999 },
    { mediaType: 'tv', genres: ['Drama'], year: 1999 },
    {},
  ]);

  expect(counts).toEqual({
    movieCount: 2,
    seriesCount: 1,
    countsByGenre: new Map(Object.entries({ Crime: 1, Drama: 2 })),
    countsByYear: new Map([[1999, 2]]),
  });
});

test('counts a film on two services once', async () => {
  expect(await countTitles([{ tmdbId: 1, tvdbId: 2 }], [{ tmdbId: 1 }])).toMatchObject({ movieCount: 1 });
});

test('counts a series on two services once', async () => {
  const series = { mediaType: 'tv', tvdbId: 2 } as const;

  expect(await countTitles([{ ...series, tmdbId: 1 }], [series])).toMatchObject({ seriesCount: 1 });
});

test('counts two copies that share only an IMDb id once', async () => {
  expect(await countTitles([{ imdbId: 'tt1' }], [{ tmdbId: 1, imdbId: 'tt1' }])).toMatchObject({ movieCount: 1 });
});

test('prefers the media server’s genres', async () => {
  const { countsByGenre } = await countTitles(
    [{ tmdbId: 1, genres: ['Komödie'] }],
    [{ tmdbId: 1, genres: ['Comedy'], fileStatus: 'complete' }],
  );

  expect([...countsByGenre.keys()]).toEqual(['Komödie']);
});

test('leaves out titles without a file', async () => {
  expect(await countTitles([], [{ fileStatus: 'missing' }, { fileStatus: 'unreleased' }])).toMatchObject({
    movieCount: 0,
  });
});

test('counts nothing for a profile without indexed services', async () => {
  const { database } = await indexTitles([{ tmdbId: 1 }]);

  expect(await countStoredTitles(database, [])).toMatchObject({ movieCount: 0 });
});
