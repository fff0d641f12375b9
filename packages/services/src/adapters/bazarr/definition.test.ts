import { invariant } from 'es-toolkit/util/invariant';

import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeBazarr } from '@test/fakes/media-tools/fake-bazarr';

import { bazarrDefinition } from './definition';

function connectBazarr(options?: ConnectionOptions) {
  return connectFakeServer(bazarrDefinition, createFakeBazarr(), options);
}

function connectManager(bazarr = createFakeBazarr()) {
  const { subtitleManager } = connectFakeServer(bazarrDefinition, bazarr).adapter;
  invariant(subtitleManager, 'The adapter has no subtitleManager');
  return subtitleManager;
}

async function listAfterFetch(subtitleIndex: number) {
  const manager = connectManager();
  const subtitle = (await manager.listMissingSubtitles()).subtitles[subtitleIndex];
  invariant(subtitle, `No subtitle has index ${subtitleIndex}`);
  await manager.fetchSubtitle(subtitle);
  return manager.listMissingSubtitles();
}

test('is recognised without a key', async () => {
  expect(await bazarrDefinition.probeIdentity(connectBazarr().http)).toEqual({});
});

test('reports the version', async () => {
  expect(await connectBazarr().adapter.testConnection()).toEqual({ version: '1.6.3' });
});

test('reports a wrong key', async () => {
  const { adapter } = connectBazarr({ credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists each missing language of each video', async () => {
  expect(await connectManager().listMissingSubtitles()).toMatchObject({
    movieCount: 1,
    episodeCount: 1,
    subtitles: [
      { titleName: 'Rootcellar', languageCode: 'fr', isForced: false },
      { titleName: 'Rootcellar', languageCode: 'fr', isForced: true },
      { titleName: 'Whorl', episode: { seasonNumber: 2, episodeNumber: 10 } },
    ],
  });
});

test.each([
  [undefined, '250'],
  ['250', undefined],
])('with 251 episodes, follows the cursor %s with %s', async (cursor, nextCursor) => {
  const { adapter } = connectBazarr({ overrides: overrideResponse('/api/episodes/wanted', { data: [], total: 251 }) });

  expect(await adapter.subtitleManager?.listMissingSubtitles({ cursor })).toMatchObject({ nextCursor });
});

test.each([
  ['a film', { mediaType: 'movie', imdbId: 'tt500' }, 2],
  ['a series', { mediaType: 'tv', tvdbId: 800 }, 1],
  ["a film with another instance's id", { mediaType: 'movie', imdbId: 'tt999' }, 0],
  ["a series with another instance's id", { mediaType: 'tv', tvdbId: 999 }, 0],
] as const)('lists the missing subtitles of %s', async (_, identity, expectedCount) => {
  const query = { identity, name: 'Rootcellar', managerItemIds: ['5', '8'] };

  expect(await connectManager().listMissingSubtitlesOfTitle(query)).toHaveLength(expectedCount);
});

test.each([
  ['Rootcellar', 2],
  ['Iron Vesper', 0],
])('compares the name %s for a film without an IMDb id', async (name, expectedCount) => {
  const manager = connectManager(createFakeBazarr({ movieImdbId: null }));
  const query = { identity: { mediaType: 'movie', tmdbId: 50 } as const, name, managerItemIds: ['5'] };

  expect(await manager.listMissingSubtitlesOfTitle(query)).toHaveLength(expectedCount);
});

test("fetches only the chosen variant of a film's subtitle", async () => {
  const { subtitles } = await listAfterFetch(1);

  expect(subtitles).toMatchObject([{ titleName: 'Rootcellar', isForced: false }, { titleName: 'Whorl' }]);
});

test("fetches an episode's subtitle", async () => {
  expect(await listAfterFetch(2)).toMatchObject({ movieCount: 1, episodeCount: 0 });
});
