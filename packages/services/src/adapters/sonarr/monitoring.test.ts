import { connectManager, connectStubManager } from '@test/adapters/servarr';

import type { LibraryManager } from '../../model/library-manager';

/** Whorl has three monitored seasons of six episodes. */
const SERIES = { mediaType: 'tv', tvdbId: 400_028, itemId: '3' } as const;
const SECOND_SEASON = { kind: 'season', itemId: SERIES.itemId, seasonNumber: 2 } as const;

async function listUnmonitoredEpisodes(manager: LibraryManager) {
  const episodes = await manager.listEpisodes(SERIES);
  return episodes.filter(({ isMonitored }) => !isMonitored);
}

test('unmonitoring a series changes no other field', async () => {
  const { manager } = connectManager('sonarr');
  const originalTitle = await manager.findTitle(SERIES);

  await manager.setMonitored({ part: { kind: 'title', itemId: SERIES.itemId }, isMonitored: false });

  expect(await manager.findTitle(SERIES)).toEqual({ ...originalTitle, isMonitored: false });
});

test('unmonitoring a season leaves the series and its other seasons monitored', async () => {
  const { manager } = connectManager('sonarr');

  await manager.setMonitored({ part: SECOND_SEASON, isMonitored: false });

  expect(await manager.findTitle(SERIES)).toMatchObject({
    isMonitored: true,
    seasons: [{ isMonitored: true }, { isMonitored: false }, { isMonitored: true }],
  });
});

test("unmonitoring a season sends only that season's flag to /seasonpass", async () => {
  const { manager, requests } = connectManager('sonarr');

  await manager.setMonitored({ part: SECOND_SEASON, isMonitored: false });

  const expectedBody = { series: [{ id: 3, seasons: [{ seasonNumber: 2, monitored: false }] }] };
  expect(requests.find(({ url }) => url.endsWith('/seasonpass'))?.body).toBe(JSON.stringify(expectedBody));
});

test('unmonitoring a season unmonitors its episodes, which /seasonpass does not', async () => {
  const { manager } = connectStubManager('sonarr', '/seasonpass', {}, 202);

  await manager.setMonitored({ part: SECOND_SEASON, isMonitored: false });

  const episodes = await listUnmonitoredEpisodes(manager);
  expect(episodes.map(({ seasonNumber }) => seasonNumber)).toEqual([2, 2, 2, 2, 2, 2]);
});

test('unmonitoring an episode changes only that episode', async () => {
  const { manager, getTitle } = connectManager('sonarr');
  const episodeId = String(getTitle('whorl').videos[0]?.id);

  await manager.setMonitored({ part: { kind: 'episode', itemId: SERIES.itemId, episodeId }, isMonitored: false });

  expect(await listUnmonitoredEpisodes(manager)).toMatchObject([{ episodeId }]);
});
