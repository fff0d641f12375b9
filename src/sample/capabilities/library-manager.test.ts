import {
  createSampleStack,
  findDownload,
  findQueueItem,
  getItemIds,
  getQueueItem,
  getReference,
} from '@test/sample-stack';

const NEW_SERIES = {
  ...getReference('captain-pickles-deep-sea-club'),
  rootFolderPath: '/media/family-series',
  qualityProfileId: 3,
  shouldSearch: false,
};

test.each([
  ['Ringfall', 'complete'],
  ['Wild Meridian', 'partial'],
  ['The Unmoored Isles', 'unreleased'],
])('lists %s as %s', async (name, fileStatus) => {
  expect(await createSampleStack().sonarr.listTitles()).toContainEqual(expect.objectContaining({ name, fileStatus }));
});

test('searches only its own media type', async () => {
  expect(await createSampleStack().radarr.searchTitles({ query: 'nine' })).toMatchObject([
    { name: 'Nine Miles to Mercy', isAdded: true },
  ]);
});

test('looks up a series that it does not hold', async () => {
  expect(await createSampleStack().sonarr.lookUpTitle(NEW_SERIES)).toMatchObject({
    isAdded: false,
    seasonNumbers: [1, 2],
  });
});

describe('addTitle', () => {
  test('uses the chosen root folder and profile', async () => {
    expect(await createSampleStack().sonarr.addTitle(NEW_SERIES)).toMatchObject({
      path: "/media/family-series/Captain Pickle's Deep Sea Club (2020)",
      qualityProfileId: 3,
    });
  });

  test.each([
    { shouldSearch: true, fileCount: 6 },
    { shouldSearch: false, fileCount: 0 },
  ])(
    'imports $fileCount files of the chosen season when shouldSearch is $shouldSearch',
    async ({ shouldSearch, fileCount }) => {
      const { sonarr, advanceClock } = createSampleStack();

      await sonarr.addTitle({ ...NEW_SERIES, seasons: [2], shouldSearch });
      advanceClock({ seconds: 45 });

      expect(await sonarr.findTitle(NEW_SERIES)).toMatchObject({ seasons: [{ fileCount: 0 }, { fileCount }] });
    },
  );

  test('rejects a title that it already holds', async () => {
    const { sonarr } = createSampleStack();
    await sonarr.addTitle(NEW_SERIES);

    await expect(sonarr.addTitle(NEW_SERIES)).rejects.toMatchObject({ details: { reason: 'alreadyAdded' } });
  });
});

describe('setMonitored', () => {
  test('monitors one season', async () => {
    const { sonarr } = createSampleStack();

    await sonarr.setMonitored({ part: { kind: 'season', itemId: 'the-gilt', seasonNumber: 2 }, isMonitored: true });

    expect(await sonarr.findTitle(getReference('the-gilt'))).toMatchObject({
      seasons: [{ isMonitored: true }, { isMonitored: true }],
    });
  });

  test('stops monitoring one episode', async () => {
    const { sonarr } = createSampleStack();

    await sonarr.setMonitored({
      part: { kind: 'episode', itemId: 'whorl', episodeId: 'whorl-s1e2' },
      isMonitored: false,
    });

    const episodes = await sonarr.listEpisodes({ itemId: 'whorl' });
    expect(episodes.filter((episode) => !episode.isMonitored)).toMatchObject([{ episodeId: 'whorl-s1e2' }]);
  });
});

describe('removeQueueItem', () => {
  test('leaves the download in its client and never imports it', async () => {
    const { radarr, qbittorrent, advanceClock } = createSampleStack();
    const { id } = await getQueueItem(radarr, 'the-long-burn');

    await radarr.removeQueueItem({ queueItemId: id });
    advanceClock({ minutes: 60 });

    expect(await findDownload(qbittorrent, 'The.Long.Burn')).toMatchObject({ state: 'seeding' });
    expect(await radarr.listHistory({ itemId: 'the-long-burn' })).toMatchObject([
      { kind: 'ignored' },
      { kind: 'grabbed' },
    ]);
  });

  test('removes the download from its client with shouldDeleteFiles', async () => {
    const { radarr, qbittorrent } = createSampleStack();
    const { id } = await getQueueItem(radarr, 'the-long-burn');

    await radarr.removeQueueItem({ queueItemId: id, shouldDeleteFiles: true });

    expect(await findDownload(qbittorrent, 'The.Long.Burn')).toBeUndefined();
  });
});

describe('deleteTitle', () => {
  test('keeps the files by default', async () => {
    const { radarr, jellyfin } = createSampleStack();

    await radarr.deleteTitle({ itemId: 'schwarzes-eis' });

    expect(getItemIds(await radarr.listTitles())).not.toContain('schwarzes-eis');
    expect(getItemIds(await jellyfin.listTitles())).toContain('schwarzes-eis');
  });

  test("deletes only this manager's files with shouldDeleteFiles", async () => {
    const { radarr4k, jellyfin } = createSampleStack();

    await radarr4k.deleteTitle({ itemId: 'fathom-song', shouldDeleteFiles: true });

    expect(await jellyfin.getTitle({ itemId: 'fathom-song' })).toMatchObject({ files: [{ quality: '1080p' }] });
  });

  test("removes the title's download from the queue", async () => {
    const { radarr } = createSampleStack();

    await radarr.deleteTitle({ itemId: 'the-long-burn' });

    expect(await findQueueItem(radarr, 'the-long-burn')).toBeUndefined();
  });

  test.each(['the-long-burn', 'deux-parapluies'])('lets %s be requested again', async (itemId) => {
    const { radarr, seerr } = createSampleStack();

    await radarr.deleteTitle({ itemId, shouldDeleteFiles: true });

    expect(await seerr.createRequest(getReference(itemId))).toMatchObject({ status: 'approved' });
  });
});
