import { range } from 'es-toolkit/math/range';

import { connectManager } from '@test/adapters/servarr';

function createEpisodes(seasonNumber: number, episodeCount: number) {
  return range(1, episodeCount + 1).map((episodeNumber) => ({ seasonNumber, episodeNumber }));
}

test('listQueueItems lists a season pack once, with its series and episodes', async () => {
  const items = await connectManager('sonarr').manager.listQueueItems();

  expect(items.filter(({ title }) => title?.name === 'Whorl')).toMatchObject([
    { title: { mediaType: 'tv', tvdbId: 400_028 }, episodes: createEpisodes(3, 6), sizeBytes: 21_576_000_000 },
  ]);
});

test('listHistory merges the events of a season pack, newest first', async () => {
  const { manager, getItemId } = connectManager('sonarr');

  expect(await manager.listHistory({ itemId: getItemId('wild-meridian') })).toMatchObject([
    { kind: 'imported', episodes: createEpisodes(1, 7) },
    { kind: 'grabbed', episodes: createEpisodes(1, 7) },
  ]);
});
