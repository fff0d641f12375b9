import { connectManager, connectStubManager } from '@test/adapters/servarr';

const STORED_FILM = { mediaType: 'movie', tmdbId: 900_001 } as const;
const NEW_FILM = { mediaType: 'movie', tmdbId: 900_021 } as const;
const ADD_OPTIONS = { rootFolderPath: '/data/media/movies-4k', qualityProfileId: 5, shouldSearch: false };

describe('listTitles', () => {
  test('maps a film without its overview', async () => {
    const [title] = await connectManager('radarr').manager.listTitles();

    expect(title).toEqual({
      ...STORED_FILM,
      serviceId: 'service-1',
      itemId: '1',
      imdbId: 'tt90900001',
      name: 'The Aphelion Hour',
      year: 2024,
      genres: ['Science Fiction', 'Drama'],
      runtimeMinutes: 148,
      rating: 8.4,
      certification: 'PG-13',
      poster: { kind: 'service', serviceId: 'service-1', path: '/api/v3/mediacover/1/poster-500.jpg' },
      backdrop: { kind: 'service', serviceId: 'service-1', path: '/api/v3/mediacover/1/fanart.jpg' },
      addedAtMs: Date.parse('2027-01-08T12:00:00Z'),
      isMonitored: true,
      fileStatus: 'complete',
      sizeBytes: 9_176_000_000,
    });
  });

  test.each([
    ['complete', { hasFile: true, isAvailable: false }],
    ['complete', { movieFileId: 12 }],
    ['missing', { hasFile: false, isAvailable: true }],
    ['unreleased', { hasFile: false, isAvailable: false }],
  ])('reports %s for %j', async (expectedStatus, fields) => {
    const { manager } = connectStubManager('radarr', '/movie', [{ id: 1, title: 'Rootcellar', ...fields }]);

    expect(await manager.listTitles()).toMatchObject([{ fileStatus: expectedStatus }]);
  });
});

describe('findTitle', () => {
  test("returns a film's settings and overview", async () => {
    const { manager, getTitle } = connectManager('radarr');

    expect(await manager.findTitle(STORED_FILM)).toMatchObject({
      overview: getTitle('the-aphelion-hour').overview,
      qualityProfileId: 4,
      path: '/data/media/movies/The Aphelion Hour (2024)',
    });
  });

  test("returns a film's file", async () => {
    const title = await connectManager('radarr').manager.findTitle(STORED_FILM);

    expect(title?.file).toEqual({
      sizeBytes: 9_176_000_000,
      quality: 'WEBDL-1080p',
      videoCodec: 'h264',
      audioCodec: 'EAC3',
      audioLanguages: ['eng'],
      subtitleLanguages: ['eng', 'fre'],
    });
  });

  test.each([
    ['a film outside the library', NEW_FILM],
    ['a film without a TMDB id', { mediaType: 'movie', imdbId: 'tt90900001' }],
    ['a series with the TMDB id of a film', { ...STORED_FILM, mediaType: 'tv' }],
  ] as const)('returns null for %s', async (_, identity) => {
    expect(await connectManager('radarr').manager.findTitle(identity)).toBeNull();
  });
});

test('listEpisodes is empty', async () => {
  expect(await connectManager('radarr').manager.listEpisodes({ itemId: '1' })).toEqual([]);
});

describe('searchTitles', () => {
  test.each([
    ['The Aphelion Hour', true],
    ['The Long Burn', false],
  ])('finds %s with isAdded %p', async (name, isAdded) => {
    expect(await connectManager('radarr').manager.searchTitles({ query: name })).toMatchObject([{ name, isAdded }]);
  });

  test('returns public images at a reduced TMDB size', async () => {
    const [title] = await connectManager('radarr').manager.searchTitles({ query: 'The Long Burn' });

    expect(title).toMatchObject({
      poster: { kind: 'public', url: 'https://image.tmdb.org/t/p/w500/sample-poster-the-long-burn.webp' },
      backdrop: { kind: 'public', url: 'https://image.tmdb.org/t/p/w1280/sample-backdrop-the-long-burn.webp' },
    });
  });
});

describe('lookUpTitle', () => {
  test.each([{ tmdbId: 900_021 }, { imdbId: 'tt90900021' }])('finds a film by %j', async (ids) => {
    const title = await connectManager('radarr').manager.lookUpTitle({ mediaType: 'movie', ...ids });

    expect(title?.name).toBe('The Long Burn');
  });

  test.each([
    ['an unknown id', { mediaType: 'movie', tmdbId: 1 }],
    ['no id', { mediaType: 'movie' }],
    ['a series with the TMDB id of a film', { ...NEW_FILM, mediaType: 'tv' }],
  ] as const)('returns null for %s', async (_, identity) => {
    expect(await connectManager('radarr').manager.lookUpTitle(identity)).toBeNull();
  });
});

describe('addTitle', () => {
  test('adds a monitored film with the chosen root folder and profile', async () => {
    expect(await connectManager('radarr').manager.addTitle({ ...NEW_FILM, ...ADD_OPTIONS })).toMatchObject({
      isMonitored: true,
      qualityProfileId: 5,
      path: '/data/media/movies-4k/The Long Burn (1995)',
    });
  });

  test.each([
    { shouldSearch: true, expectedCount: 1 },
    { shouldSearch: false, expectedCount: 0 },
  ])('starts $expectedCount searches when shouldSearch is $shouldSearch', async ({ shouldSearch, expectedCount }) => {
    const { manager, state } = connectManager('radarr');

    await manager.addTitle({ ...NEW_FILM, ...ADD_OPTIONS, shouldSearch });

    expect(state.searches).toHaveLength(expectedCount);
  });

  test.each([
    ['alreadyAdded', STORED_FILM],
    ['notFound', { mediaType: 'movie', tmdbId: 1 }],
  ] as const)('fails with %s for %j', async (reason, identity) => {
    const addition = connectManager('radarr').manager.addTitle({ ...identity, ...ADD_OPTIONS });

    await expect(addition).rejects.toMatchObject({ kind: 'rejected', details: { reason } });
  });
});

test('setMonitored changes no other field', async () => {
  const { manager } = connectManager('radarr');
  const originalTitle = await manager.findTitle(STORED_FILM);

  await manager.setMonitored({ part: { kind: 'title', itemId: '1' }, isMonitored: false });

  expect(await manager.findTitle(STORED_FILM)).toEqual({ ...originalTitle, isMonitored: false });
});

test('setQualityProfile changes no other field', async () => {
  const { manager } = connectManager('radarr');
  const originalTitle = await manager.findTitle(STORED_FILM);

  await manager.setQualityProfile({ itemId: '1', qualityProfileId: 5 });

  expect(await manager.findTitle(STORED_FILM)).toEqual({ ...originalTitle, qualityProfileId: 5 });
});

describe('deleteTitle', () => {
  test('removes the film from the library', async () => {
    const { manager } = connectManager('radarr');

    await manager.deleteTitle({ itemId: '1' });

    expect(await manager.findTitle(STORED_FILM)).toBeNull();
  });

  test('keeps the file by default', async () => {
    const { manager, getTitle } = connectManager('radarr');

    await manager.deleteTitle({ itemId: '1' });

    expect(getTitle('the-aphelion-hour').videos[0]?.file).toBeDefined();
  });

  test('deletes the file on request', async () => {
    const { manager, getTitle } = connectManager('radarr');

    await manager.deleteTitle({ itemId: '1', shouldDeleteFiles: true });

    expect(getTitle('the-aphelion-hour').videos[0]?.file).toBeUndefined();
  });
});
