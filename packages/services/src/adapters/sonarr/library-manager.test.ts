import { connectManager, connectStubManager } from '@test/adapters/servarr';

const STORED_SERIES = { mediaType: 'tv', tvdbId: 400_031 } as const;
const NEW_SERIES = { mediaType: 'tv', tvdbId: 400_030 } as const;
const ADD_OPTIONS = { rootFolderPath: '/data/media/tv-4k', qualityProfileId: 5, shouldSearch: false };

describe('listTitles', () => {
  test('maps a series without its overview', async () => {
    const { manager, getTitle } = connectManager('sonarr');
    const { genres, rating, certification } = getTitle('wild-meridian');

    expect(await manager.listTitles()).toContainEqual({
      serviceId: 'service-1',
      itemId: '5',
      mediaType: 'tv',
      tmdbId: 900_029,
      tvdbId: 400_029,
      imdbId: 'tt90900029',
      name: 'Wild Meridian',
      year: 2020,
      genres,
      runtimeMinutes: 50,
      rating,
      certification,
      poster: { kind: 'service', serviceId: 'service-1', path: '/api/v3/mediacover/5/poster-500.jpg' },
      backdrop: { kind: 'service', serviceId: 'service-1', path: '/api/v3/mediacover/5/fanart.jpg' },
      addedAtMs: Date.parse('2027-01-04T12:00:00Z'),
      isMonitored: true,
      fileStatus: 'complete',
      sizeBytes: 21_700_000_000,
    });
  });

  test.each([
    ['complete', { status: 'continuing', statistics: { episodeCount: 4, episodeFileCount: 4, totalEpisodeCount: 8 } }],
    ['partial', { status: 'continuing', statistics: { episodeCount: 4, episodeFileCount: 3 } }],
    ['missing', { status: 'continuing', statistics: { episodeCount: 4, episodeFileCount: 0 } }],
    ['missing', { status: 'ended', statistics: { episodeCount: 0, episodeFileCount: 0 } }],
    ['unreleased', { status: 'upcoming', statistics: { episodeCount: 0, episodeFileCount: 0 } }],
  ])('reports %s for %j', async (expectedStatus, fields) => {
    const { manager } = connectStubManager('sonarr', '/series', [{ id: 1, title: 'Whorl', ...fields }]);

    expect(await manager.listTitles()).toMatchObject([{ fileStatus: expectedStatus }]);
  });
});

describe('findTitle', () => {
  test('returns the seasons of a series', async () => {
    const title = await connectManager('sonarr').manager.findTitle(STORED_SERIES);

    expect(title?.seasons).toEqual([
      { seasonNumber: 1, isMonitored: true, episodeCount: 7, fileCount: 7, sizeBytes: 24_304_000_000 },
      { seasonNumber: 2, isMonitored: false, episodeCount: 6, fileCount: 0, sizeBytes: 0 },
    ]);
  });

  test.each([
    ['a series outside the library', NEW_SERIES],
    ['a series without a TVDB id', { mediaType: 'tv', tmdbId: 900_031 }],
    ['a film with the TVDB id of a series', { ...STORED_SERIES, mediaType: 'movie' }],
  ] as const)('returns null for %s', async (_, identity) => {
    expect(await connectManager('sonarr').manager.findTitle(identity)).toBeNull();
  });
});

describe('listEpisodes', () => {
  test('maps an episode with its file', async () => {
    const { manager, getItemId, getTitle } = connectManager('sonarr');
    const [video] = getTitle('the-gilt').videos;

    const [episode] = await manager.listEpisodes({ itemId: getItemId('the-gilt') });

    expect(episode).toMatchObject({
      episodeId: String(video?.id),
      seasonNumber: 1,
      episodeNumber: 1,
      name: video?.episode?.name,
      airsAtMs: video?.releasedAtMs,
      isMonitored: true,
      file: { quality: 'WEBDL-1080p', sizeBytes: 3_472_000_000 },
    });
  });

  test('orders episodes by season and number', async () => {
    const { manager } = connectStubManager('sonarr', '/episode', [
      { id: 1, seasonNumber: 2, episodeNumber: 1 },
      { id: 2, seasonNumber: 1, episodeNumber: 10 },
      { id: 3, seasonNumber: 1, episodeNumber: 9 },
    ]);

    const episodes = await manager.listEpisodes({ itemId: '1' });

    expect(episodes.map(({ episodeId }) => episodeId)).toEqual(['3', '2', '1']);
  });
});

describe('searchTitles', () => {
  test.each([
    ['The Gilt', true],
    ['Nine Tenths Below', false],
  ])('finds %s with isAdded %p', async (name, isAdded) => {
    expect(await connectManager('sonarr').manager.searchTitles({ query: name })).toMatchObject([{ name, isAdded }]);
  });

  test('lists season numbers without specials', async () => {
    const seasons = [{ seasonNumber: 0 }, { seasonNumber: 1 }, { seasonNumber: 2 }];
    const { manager } = connectStubManager('sonarr', '/series/lookup', [{ title: 'Whorl', seasons }]);

    expect(await manager.searchTitles({ query: 'whorl' })).toMatchObject([{ seasonNumbers: [1, 2] }]);
  });

  test('keeps the URL of a TVDB poster unchanged', async () => {
    const url = 'https://artworks.thetvdb.com/banners/posters/1-1.jpg';
    const images = [{ coverType: 'poster', url: '/MediaCoverProxy/1/1-1.jpg', remoteUrl: url }];
    const { manager } = connectStubManager('sonarr', '/series/lookup', [{ title: 'Whorl', images }]);

    expect(await manager.searchTitles({ query: 'whorl' })).toMatchObject([{ poster: { kind: 'public', url } }]);
  });
});

describe('lookUpTitle', () => {
  test.each([{ tvdbId: 400_030 }, { tmdbId: 900_030 }, { imdbId: 'tt90900030' }])(
    'finds a series by %j',
    async (ids) => {
      const title = await connectManager('sonarr').manager.lookUpTitle({ mediaType: 'tv', ...ids });

      expect(title?.name).toBe('Nine Tenths Below');
    },
  );

  test.each([
    ['an unknown id', { mediaType: 'tv', tvdbId: 1 }],
    ['a film with the TMDB id of a series', { mediaType: 'movie', tmdbId: 900_030 }],
  ] as const)('returns null for %s', async (_, identity) => {
    expect(await connectManager('sonarr').manager.lookUpTitle(identity)).toBeNull();
  });
});

describe('addTitle', () => {
  test('adds a monitored series with the chosen root folder and profile', async () => {
    expect(await connectManager('sonarr').manager.addTitle({ ...NEW_SERIES, ...ADD_OPTIONS })).toMatchObject({
      isMonitored: true,
      qualityProfileId: 5,
      path: '/data/media/tv-4k/Nine Tenths Below (2024)',
    });
  });

  test('adds a series that is known only by its TMDB id', async () => {
    const { manager } = connectManager('sonarr');

    expect(await manager.addTitle({ mediaType: 'tv', tmdbId: 900_030, ...ADD_OPTIONS })).toMatchObject(NEW_SERIES);
  });

  test.each([
    ['only the chosen seasons', [2], [false, true]],
    ['every season by default', undefined, [true, true]],
  ])('monitors %s', async (_, seasons, expectedFlags) => {
    const { manager, getItemId } = connectManager('sonarr');
    await manager.deleteTitle({ itemId: getItemId('the-gilt') });

    const title = await manager.addTitle({ ...STORED_SERIES, ...ADD_OPTIONS, seasons });

    expect(title.seasons.map(({ isMonitored }) => isMonitored)).toEqual(expectedFlags);
  });

  test.each([
    { shouldSearch: true, expectedCount: 1 },
    { shouldSearch: false, expectedCount: 0 },
  ])('starts $expectedCount searches when shouldSearch is $shouldSearch', async ({ shouldSearch, expectedCount }) => {
    const { manager, state } = connectManager('sonarr');

    await manager.addTitle({ ...NEW_SERIES, ...ADD_OPTIONS, shouldSearch });

    expect(state.searches).toHaveLength(expectedCount);
  });

  test('reports a series that is already in the library', async () => {
    const addition = connectManager('sonarr').manager.addTitle({ ...STORED_SERIES, ...ADD_OPTIONS });

    await expect(addition).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'alreadyAdded' } });
  });
});

test('setQualityProfile changes no other field', async () => {
  const { manager, getItemId } = connectManager('sonarr');
  const originalTitle = await manager.findTitle(STORED_SERIES);

  await manager.setQualityProfile({ itemId: getItemId('the-gilt'), qualityProfileId: 5 });

  expect(await manager.findTitle(STORED_SERIES)).toEqual({ ...originalTitle, qualityProfileId: 5 });
});

describe('deleteTitle', () => {
  test('removes the series from the library', async () => {
    const { manager, getItemId } = connectManager('sonarr');

    await manager.deleteTitle({ itemId: getItemId('the-gilt') });

    expect(await manager.findTitle(STORED_SERIES)).toBeNull();
  });

  test.each([
    ['keeps the files by default', undefined, 7],
    ['deletes the files on request', true, 0],
  ])('%s', async (_, shouldDeleteFiles, expectedFileCount) => {
    const { manager, getItemId, getTitle } = connectManager('sonarr');

    await manager.deleteTitle({ itemId: getItemId('the-gilt'), shouldDeleteFiles });

    expect(getTitle('the-gilt').videos.filter(({ file }) => file)).toHaveLength(expectedFileCount);
  });
});
