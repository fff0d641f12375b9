import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr, PARTLY_AVAILABLE_SERIES, UNREQUESTED_MOVIE } from '@test/adapters/seerr';

function readSearchPage(page: Record<string, unknown>, pageNumber?: number) {
  const overrides = overrideResponse('/api/v1/search', { totalPages: 1, results: [], ...page });
  return connectSeerr({ overrides }).requestManager.searchTitles({ query: 'a', pageNumber });
}

describe('listFeedTitles', () => {
  test.each([
    ['trending', ['movie', 'tv']],
    ['popularMovies', ['movie']],
    ['popularSeries', ['tv']],
    ['upcomingMovies', ['movie']],
  ] as const)('%s has the media types %j', async (feed, expectedMediaTypes) => {
    const { requestManager } = connectSeerr();

    const { items } = await requestManager.listFeedTitles({ feed });

    expect(new Set(items.map((title) => title.mediaType))).toEqual(new Set(expectedMediaTypes));
  });

  test.each([
    ['trending', '/discover/trending?page=2&language=fr'],
    ['upcomingMovies', '/discover/movies/upcoming?page=2&language=fr'],
    ['popularMovies', '/discover/movies?page=2'],
    ['popularSeries', '/discover/tv?page=2'],
  ] as const)('%s sends the language only where it is not a filter', async (feed, expectedPath) => {
    const { requestManager, requests } = connectSeerr();

    await requestManager.listFeedTitles({ feed, pageNumber: 2, language: 'fr' });

    expect(requests).toMatchObject([{ url: `http://service.test/api/v1${expectedPath}` }]);
  });
});

describe('searchTitles', () => {
  test.each(["Ocean's 8 (2018)!", 'M*A*S*H', 'Romeo + Juliet & 100% Amélie'])('finds %s', async (name) => {
    const { requestManager, state } = connectSeerr();
    getTitleBySlug(state, 'the-long-burn').name = name;

    expect(await requestManager.searchTitles({ query: name })).toMatchObject({ items: [{ name }] });
  });

  test('returns an empty page for a blank query, without a request', async () => {
    const { requestManager, requests } = connectSeerr();

    expect(await requestManager.searchTitles({ query: ' \n' })).toEqual({ items: [] });
    expect(requests).toHaveLength(0);
  });

  test.each([
    { id: 1, mediaType: 'person', name: 'An Actor' },
    { id: 1, mediaType: 'collection', title: 'A Trilogy' },
    { id: 1, mediaType: 'movie', title: null },
  ])('leaves out the row %j', async (row) => {
    const { items } = await readSearchPage({ results: [row, { id: 2, mediaType: 'tv', name: 'A Series' }] });

    expect(items).toMatchObject([{ tmdbId: 2 }]);
  });

  test('keeps a row with empty, null and unknown values', async () => {
    const row = {
      id: 1,
      mediaType: 'movie',
      title: 'A Film',
      releaseDate: '',
      posterPath: null,
      mediaInfo: { status: 99 },
    };

    const { items } = await readSearchPage({ results: [row] });

    expect(items).toEqual([
      { mediaType: 'movie', tmdbId: 1, name: 'A Film', genres: [], availability: 'notRequested' },
    ]);
  });

  test('refers to posters by their public TMDB URL', async () => {
    const { items } = await readSearchPage({ results: [{ id: 1, mediaType: 'tv', name: 'A', posterPath: '/a.jpg' }] });

    expect(items[0]?.poster).toEqual({ kind: 'public', url: 'https://image.tmdb.org/t/p/w342/a.jpg' });
  });

  test.each([
    { pageNumber: 1, totalPages: 2, nextPageNumber: 2 },
    { pageNumber: 2, totalPages: 2, nextPageNumber: undefined },
    { pageNumber: 500, totalPages: 40_000, nextPageNumber: undefined },
  ])(
    'page $pageNumber of $totalPages is followed by $nextPageNumber',
    async ({ pageNumber, totalPages, nextPageNumber }) => {
      expect(await readSearchPage({ totalPages }, pageNumber)).toEqual({ items: [], nextPageNumber });
    },
  );
});

describe('getTitle', () => {
  test.each(['the-long-burn', 'iron-vesper'])('returns the metadata of %s', async (slug) => {
    const { requestManager, state } = connectSeerr();
    const { mediaType, tmdbId, tvdbId, imdbId, name, year, runtimeMinutes, certification } = getTitleBySlug(
      state,
      slug,
    );

    const title = await requestManager.getTitle({ mediaType, tmdbId, language: 'en' });

    expect(title).toMatchObject({ mediaType, tmdbId, tvdbId, imdbId, name, year, runtimeMinutes, certification });
  });

  test('returns what routing rules match on', async () => {
    const { requestManager, state } = connectSeerr();

    expect(await requestManager.getTitle(getTitleBySlug(state, 'iron-vesper'))).toMatchObject({
      genreIds: expect.arrayContaining([16]),
      keywordIds: expect.arrayContaining([210_024]),
      originalLanguage: 'ja',
    });
  });

  test('lists the director before the cast', async () => {
    const { requestManager, state } = connectSeerr();
    const { director, cast } = getTitleBySlug(state, 'the-long-burn');

    const { credits } = await requestManager.getTitle(UNREQUESTED_MOVIE);

    expect(credits).toMatchObject([{ name: director, role: 'director' }, ...cast]);
  });

  test('leaves out specials and seasons without episodes', async () => {
    const seasons = [
      { seasonNumber: 0, episodeCount: 3 },
      { seasonNumber: 1, episodeCount: 8 },
      { seasonNumber: 2, episodeCount: 0 },
    ];
    const { requestManager } = connectSeerr({
      overrides: overrideResponse('/api/v1/tv/:id', { id: 1, name: 'A', seasons }),
    });

    expect(await requestManager.getTitle(PARTLY_AVAILABLE_SERIES)).toMatchObject({ seasons: [{ seasonNumber: 1 }] });
  });

  test('a 4K request leaves the regular copy requestable', async () => {
    const { requestManager } = connectSeerr();

    await requestManager.createRequest({ ...UNREQUESTED_MOVIE, is4k: true });

    expect(await requestManager.getTitle(UNREQUESTED_MOVIE)).toMatchObject({
      availability: 'notRequested',
      availability4k: 'processing',
    });
  });

  test("lists the title's requests, newest first", async () => {
    const { requestManager } = connectSeerr();
    const firstRequest = await requestManager.createRequest(UNREQUESTED_MOVIE);
    const secondRequest = await requestManager.createRequest({ ...UNREQUESTED_MOVIE, is4k: true });

    const { requests } = await requestManager.getTitle(UNREQUESTED_MOVIE);

    expect(requests).toEqual([secondRequest, firstRequest]);
  });
});
