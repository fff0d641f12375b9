import { invariant } from 'es-toolkit/util/invariant';
import type { Hono } from 'hono';

import { completeTorrent } from '@dev/fake-services/state/torrents';
import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectManager, connectStubManager, NOW_MS } from '@test/adapters/servarr';

async function connectWithBlockedImport(type: 'radarr' | 'sonarr', slug: string, overrides?: Hono) {
  const { manager, state, getItemId, getTitle } = connectManager(type, { getNowMs: Date.now, overrides });
  const download = state.queue.find(({ release }) => release.title.slug === slug);
  invariant(download, `The queue has no download of ${slug}`);
  completeTorrent(download.torrent, NOW_MS);
  download.importError = 'Unable to parse file';

  const downloadId = download.torrent.hash;
  const [candidate] = await manager.listImportCandidates({ downloadId });
  invariant(candidate, `The download of ${slug} has no file`);

  const importFile = async (targetSlug: string, episodeIds: string[] = []) => {
    const files = [{ path: candidate.path, itemId: getItemId(targetSlug), episodeIds }];
    await Promise.all([manager.importFiles({ downloadId, files }), jest.advanceTimersByTimeAsync(16 * 60_000)]);
  };
  return { candidate, importFile, getTitle, videos: download.release.videos };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

test('listImportCandidates returns the series and the episode that the server matched', async () => {
  const { candidate, videos } = await connectWithBlockedImport('sonarr', 'whorl');

  expect(candidate).toMatchObject({ title: { name: 'Whorl' }, episodeIds: [String(videos[0]?.id)], isSample: false });
});

test('listImportCandidates leaves out an executable', async () => {
  const { manager } = connectStubManager('radarr', '/manualimport', [
    { path: 'D:\\a\\film.mkv' },
    { path: 'film.mkv.EXE' },
  ]);

  expect(await manager.listImportCandidates({ downloadId: '1' })).toMatchObject([{ fileName: 'film.mkv' }]);
});

test('importFiles refuses an executable', async () => {
  const { manager, requests } = connectStubManager('radarr', '/manualimport', [{ path: '/film.scr' }]);
  const files = [{ path: '/film.scr', itemId: '1', episodeIds: [] }];

  await expect(manager.importFiles({ downloadId: '1', files })).rejects.toMatchObject({ kind: 'rejected' });
  expect(requests.map(({ method }) => method)).toEqual(['GET']);
});

test('importFiles imports a file as the chosen film', async () => {
  const { importFile, getTitle } = await connectWithBlockedImport('radarr', 'the-skerry-light');

  await importFile('schwarzes-eis');

  expect(getTitle('schwarzes-eis').videos[0]?.file).toBeDefined();
});

test('importFiles imports a file as the chosen episode only', async () => {
  const { importFile, videos } = await connectWithBlockedImport('sonarr', 'whorl');

  await importFile('whorl', [String(videos[2]?.id)]);

  expect(videos.filter(({ file }) => file).map(({ episode }) => episode?.episodeNumber)).toEqual([3]);
});

test.each([
  [{ status: 'failed' }, 'rejected'],
  [{ status: 'completed', result: 'unsuccessful' }, 'rejected'],
  [{ status: 'started' }, 'timeout'],
])('importFiles fails when the command stays at %j', async (command, kind) => {
  const overrides = overrideResponse('/api/v3/command/1', { id: 1, ...command });
  const { importFile } = await connectWithBlockedImport('radarr', 'the-skerry-light', overrides);

  await expect(importFile('the-skerry-light')).rejects.toMatchObject({ kind });
});
