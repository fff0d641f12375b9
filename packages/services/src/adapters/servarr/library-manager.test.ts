import { delay } from 'es-toolkit/promise/delay';
import { invariant } from 'es-toolkit/util/invariant';
import { Hono } from 'hono';

import { connectManager, connectStubManager } from '@test/adapters/servarr';

import type { LibraryManager } from '../../model/library-manager';

async function getFirstQueueItem(manager: LibraryManager) {
  const [item] = await manager.listQueueItems();
  invariant(item, 'The queue is empty');
  return item;
}

async function getFirstPosterPath(manager: LibraryManager) {
  const [title] = await manager.listTitles();
  invariant(title?.poster?.kind === 'service', 'The first title has no poster on the service');
  return title.poster.path;
}

afterEach(() => {
  jest.useRealTimers();
});

test('listTitles waits for a library of 5,000 films that takes 26 s to answer', async () => {
  jest.useFakeTimers();
  const overrides = new Hono();
  overrides.use((_, next) => delay(26_000).then(next));
  const { manager } = connectManager('radarr', { extraMovieCount: 5000, overrides });

  const pendingTitles = manager.listTitles();
  await jest.advanceTimersByTimeAsync(26_000);

  expect((await pendingTitles).length).toBeGreaterThan(5000);
}, 30_000);

describe.each([
  { type: 'radarr', titlePath: '/movie', rootFolderPath: '/data/media/movies' },
  { type: 'sonarr', titlePath: '/series', rootFolderPath: '/data/media/tv' },
] as const)('$type', ({ type, titlePath, rootFolderPath }) => {
  test.each([
    ['missing fields', {}],
    ['null fields', { year: null, images: null, genres: null, ratings: null, statistics: null, monitored: null }],
    ['unknown enum values', { status: 'shelved', images: [{ coverType: 'hologram' }] }],
  ])('listTitles keeps a row with %s', async (_, fields) => {
    const { manager } = connectStubManager(type, titlePath, [{ id: 1, title: 'Whorl', ...fields }]);

    expect(await manager.listTitles()).toMatchObject([{ itemId: '1', name: 'Whorl', genres: [], poster: undefined }]);
  });

  test('listTitles leaves out unusable rows', async () => {
    const { manager } = connectStubManager(type, titlePath, [null, { title: 'No id' }, { id: 3, title: 'Whorl' }]);

    expect(await manager.listTitles()).toMatchObject([{ itemId: '3' }]);
  });

  test('listTitles treats 0 as an unknown year, runtime or TMDB id', async () => {
    const { manager } = connectStubManager(type, titlePath, [
      { id: 1, title: 'Whorl', year: 0, runtime: 0, tmdbId: 0 },
    ]);

    expect(await manager.listTitles()).toMatchObject([
      { year: undefined, runtimeMinutes: undefined, tmdbId: undefined },
    ]);
  });

  test('listTitles rejects a reply that is not a list', async () => {
    const { manager } = connectStubManager(type, titlePath, { records: [] });

    await expect(manager.listTitles()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('a poster loads with imageHeaders', async () => {
    const { adapter, http, manager } = connectManager(type);

    const response = await http.sendRequest({ path: await getFirstPosterPath(manager), headers: adapter.imageHeaders });

    expect(response.headers.get('content-type')).toMatch(/^image\//);
  });

  test('a base path appears once in API URLs', async () => {
    const { manager, requests } = connectManager(type, { basePath: '/base' });

    await manager.listRootFolders();

    expect(requests).toMatchObject([{ url: 'http://service.test/base/api/v3/rootfolder' }]);
  });

  test('an image path does not repeat the base path that the server puts in its own URLs', async () => {
    const images = [{ coverType: 'poster', url: '/base/MediaCover/7/poster.jpg?lastWrite=1' }];
    const { manager } = connectStubManager(type, titlePath, [{ id: 7, title: 'Whorl', images }]);

    expect(await getFirstPosterPath(manager)).toBe('/api/v3/mediacover/7/poster-500.jpg');
  });

  test('listQualityProfiles returns ids and names', async () => {
    expect(await connectManager(type).manager.listQualityProfiles()).toContainEqual({ id: 4, name: 'HD-1080p' });
  });

  test('listRootFolders returns paths and free space', async () => {
    const rootFolders = await connectManager(type).manager.listRootFolders();

    expect(rootFolders).toContainEqual({ path: rootFolderPath, freeBytes: 3_420_000_000_000 });
  });

  test('searchTitles does not report the server as unreachable when its metadata source is', async () => {
    const { manager } = connectStubManager(type, `${titlePath}/lookup`, { message: "Search for 'whorl' failed." }, 503);

    await expect(manager.searchTitles({ query: 'whorl' })).rejects.toMatchObject({ kind: 'rejected' });
  });

  test('removeQueueItem stops tracking the download', async () => {
    const { manager } = connectManager(type);
    const item = await getFirstQueueItem(manager);

    await manager.removeQueueItem({ queueItemId: item.id });

    expect(await manager.listQueueItems()).not.toContainEqual(expect.objectContaining({ downloadId: item.downloadId }));
  });

  test('removeQueueItem keeps the download in its client by default', async () => {
    const { manager, state } = connectManager(type);
    const item = await getFirstQueueItem(manager);

    await manager.removeQueueItem({ queueItemId: item.id });

    expect(state.torrents.map(({ hash }) => hash)).toContain(item.downloadId);
  });

  test('removeQueueItem removes the download from its client when files are to be deleted', async () => {
    const { manager, state } = connectManager(type);
    const item = await getFirstQueueItem(manager);

    await manager.removeQueueItem({ queueItemId: item.id, shouldDeleteFiles: true });

    expect(state.torrents.map(({ hash }) => hash)).not.toContain(item.downloadId);
  });

  test('grabRelease reports a release that the server no longer caches', async () => {
    const grab = connectManager(type).manager.grabRelease({ guid: 'expired', indexerId: 1 });

    await expect(grab).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'releaseExpired' } });
  });

  test('grabRelease reports an indexer failure', async () => {
    const { manager } = connectStubManager(type, '/release', { message: 'Indexer failed' }, 409);

    const grab = manager.grabRelease({ guid: 'release', indexerId: 1 });

    await expect(grab).rejects.toMatchObject({ kind: 'rejected', details: { reason: 'indexerFailed' } });
  });
});
