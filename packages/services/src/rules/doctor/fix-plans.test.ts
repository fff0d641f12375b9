import { createMatchedQueueItem, createStalledTorrent } from '@test/factories/doctor';
import { createAlbum } from '@test/factories/music';

import { planManualImport, planRemoval, planReplacement } from './fix-plans';
import type { DownloadContext } from './snapshot';

const ALBUM_DOWNLOAD: DownloadContext = {
  downloadId: 'hash',
  manager: { serviceId: 'lidarr', queueItems: [] },
  queueItem: createMatchedQueueItem({ title: undefined, album: createAlbum({ id: '7' }) }),
};

test('replaces the release of an album', () => {
  expect(planReplacement(ALBUM_DOWNLOAD)).toMatchObject([
    { action: 'removeFromQueue', shouldBlocklist: true },
    { action: 'searchAgain', itemId: '7', isAlbum: true },
  ]);
});

test('offers no manual import for music', () => {
  expect(planManualImport(ALBUM_DOWNLOAD)).toEqual([]);
});

test.each([
  [{ state: 'downloading' }, true],
  [{ state: 'checking' }, false],
  [{ state: 'failed', failure: { cause: 'missingFiles' } }, false],
] as const)('for a public torrent at 40%% with %j, shouldDeleteFiles is %s', (overrides, shouldDeleteFiles) => {
  const download = createStalledTorrent({ progress: 0.4, ...overrides }, { isPrivate: false });

  expect(planRemoval({ ...ALBUM_DOWNLOAD, download }, { shouldBlocklist: false })).toMatchObject([
    { shouldDeleteFiles },
  ]);
});
