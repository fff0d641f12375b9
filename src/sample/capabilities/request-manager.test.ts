import { createSampleStack, getItemIds, getLatestRequest, getReference } from '@test/sample-stack';

import { CATALOG } from '../catalog/catalog';

const ANIME_SERIES = getReference('fox-of-the-thousand-gates');

describe('catalogue', () => {
  test.each([
    { query: 'DÉUX para', names: ['Deux Parapluies'] },
    { query: 'pickle’s club', names: ["Captain Pickle's Deep Sea Club"] },
    { query: ' ', names: [] },
  ])('finds $names for "$query"', async ({ query, names }) => {
    const { items } = await createSampleStack().seerr.searchTitles({ query });

    expect(items.map((item) => item.name)).toEqual(names);
  });

  test.each([
    { pageNumber: 1, itemCount: 20, nextPageNumber: 2 },
    { pageNumber: 2, itemCount: 4, nextPageNumber: undefined },
  ])('has $itemCount popular films on page $pageNumber', async ({ pageNumber, itemCount, nextPageNumber }) => {
    const page = await createSampleStack().seerr.listFeedTitles({ feed: 'popularMovies', pageNumber });

    expect(page.items).toHaveLength(itemCount);
    expect(page.nextPageNumber).toBe(nextPageNumber);
  });

  test.each([
    ['mumblemoss', 'notRequested'],
    ['letters-from-the-low-field', 'notRequested'],
    ['moth-parish', 'pending'],
    ['the-long-burn', 'processing'],
    ['fox-of-the-thousand-gates', 'partlyAvailable'],
    ['fathom-song', 'available'],
  ])('reports %s as %s', async (slug, availability) => {
    expect(await createSampleStack().seerr.getTitle(getReference(slug))).toMatchObject({ availability });
  });

  test.each([
    { slug: 'iron-vesper', keywordIds: [210024] },
    { slug: 'mumblemoss', keywordIds: [] },
  ])('gives the animation $slug the keywords $keywordIds', async ({ slug, keywordIds }) => {
    const title = await createSampleStack().seerr.getTitle(getReference(slug));

    expect(title).toMatchObject({ genreIds: expect.arrayContaining([16]), keywordIds });
  });

  test('has a TMDB id for every genre', () => {
    expect(CATALOG.filter((title) => title.genreIds.length !== title.metadata.genres.length)).toEqual([]);
  });
});

test.each([
  { mediaType: 'movie', names: ['Radarr', 'Radarr 4K'] },
  { mediaType: 'tv', names: ['Sonarr', 'Sonarr Anime'] },
] as const)('offers the request targets $names', async ({ mediaType, names }) => {
  const targets = await createSampleStack().seerr.listRequestTargets({ mediaType });

  expect(targets.map((target) => target.name)).toEqual(names);
});

describe('createRequest', () => {
  test('lists the new request first', async () => {
    const { seerr } = createSampleStack();

    const request = await seerr.createRequest(ANIME_SERIES);

    expect(await seerr.listRequests({ limit: 1 })).toEqual([request]);
  });

  test('drops a season that is already in the library', async () => {
    expect(await createSampleStack().seerr.createRequest({ ...ANIME_SERIES, seasons: [1, 2] })).toMatchObject({
      seasons: [2],
    });
  });

  test('uses the chosen server and profile', async () => {
    const { seerr, sonarrAnime, advanceClock } = createSampleStack();

    await seerr.createRequest({ ...ANIME_SERIES, serverId: 1, profileId: 3 });
    advanceClock({ seconds: 10 });

    expect(await sonarrAnime.listQueueItems()).toMatchObject([
      { releaseName: 'Fox.of.the.Thousand.Gates.S02.720p.HDTV.AAC2.0.x264-AERIAL' },
    ]);
  });

  test('downloads only the 4K version for a 4K request', async () => {
    const { seerr, advanceClock } = createSampleStack();

    await seerr.createRequest({ ...getReference('mumblemoss'), is4k: true });
    advanceClock({ seconds: 45 });

    expect(await seerr.getTitle(getReference('mumblemoss'))).toMatchObject({
      availability: 'notRequested',
      availability4k: 'available',
    });
  });

  test.each([
    { slug: 'the-long-burn', status: 409, reason: 'duplicateRequest' },
    { slug: 'the-gilt', status: 202, reason: 'nothingToRequest' },
  ])('rejects $slug with $reason', async ({ slug, status, reason }) => {
    const request = createSampleStack().seerr.createRequest(getReference(slug));

    await expect(request).rejects.toMatchObject({ kind: 'rejected', details: { status, reason } });
  });

  test('forbids a series in 4K', async () => {
    await expect(createSampleStack().seerr.createRequest({ ...ANIME_SERIES, is4k: true })).rejects.toMatchObject({
      kind: 'forbidden',
    });
  });
});

test('downloads a pending request once it is approved', async () => {
  const { seerr, jellyfin, advanceClock } = createSampleStack();
  const { id } = await getLatestRequest(seerr, 'moth-parish');

  await seerr.approveRequest({ requestId: id });
  advanceClock({ seconds: 45 });

  expect(getItemIds(await jellyfin.listTitles())).toContain('moth-parish');
});

test('declines a pending request', async () => {
  const { seerr } = createSampleStack();
  const { id } = await getLatestRequest(seerr, 'moth-parish');

  await seerr.declineRequest({ requestId: id });

  expect(await getLatestRequest(seerr, 'moth-parish')).toMatchObject({ status: 'declined' });
  expect(await seerr.countPendingRequests()).toBe(2);
});

test('makes a title requestable again when its pending request is cancelled', async () => {
  const { seerr } = createSampleStack();
  const { id } = await getLatestRequest(seerr, 'moth-parish');

  await seerr.cancelRequest({ requestId: id });

  expect(await seerr.getTitle(getReference('moth-parish'))).toMatchObject({
    availability: 'notRequested',
    requests: [],
  });
});

test.each(['approveRequest', 'declineRequest'] as const)('%s rejects a request that is not pending', async (method) => {
  const { seerr } = createSampleStack();
  const { id } = await getLatestRequest(seerr, 'the-long-burn');

  await expect(seerr[method]({ requestId: id })).rejects.toMatchObject({ details: { reason: 'requestNotPending' } });
});
