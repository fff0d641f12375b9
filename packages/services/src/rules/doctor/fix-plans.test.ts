import { createMatchedQueueItem } from '@test/factories/doctor';
import { createAlbum } from '@test/factories/music';

import { planManualImport, planReplacement } from './fix-plans';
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
