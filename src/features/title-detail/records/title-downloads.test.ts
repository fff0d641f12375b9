import { createDownloadEntry } from '@test/factories/download-entries';
import { createDownload, createQueueItem } from '@test/factories/downloads';
import { createManagerRecord } from '@test/factories/title-records';

import { selectTitleDownloads } from './title-downloads';

const { title } = createManagerRecord();

test('takes the figures and the name of the client', () => {
  const queueItem = createQueueItem({ serviceId: title.serviceId, title, progress: 0.1 });
  const entry = createDownloadEntry({ queueItem, progress: 0.6, download: createDownload({ speedBps: 500 }) });

  expect(selectTitleDownloads([entry], title)).toMatchObject([
    { progress: 0.6, speedBps: 500, downloadClientName: 'qbittorrent' },
  ]);
});

test('ignores a download with the same item id on another manager', () => {
  const entry = createDownloadEntry({ queueItem: createQueueItem({ serviceId: 'radarr-4k', title }) });

  expect(selectTitleDownloads([entry], title)).toEqual([]);
});
