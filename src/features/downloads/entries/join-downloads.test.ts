import type { DownloadItem, DownloadState } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import type { StoredTitle } from '@media-control/services/model/title';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import * as fc from 'fast-check';

import { createResult } from '@test/factories/download-entries';
import { createDownload, createQueueItem } from '@test/factories/downloads';

import { getDownloadId } from './download-entry';
import { joinDownloads } from './join-downloads';

const TITLE: StoredTitle = { mediaType: 'movie', name: 'Ringfall', genres: [], serviceId: 'radarr', itemId: '1' };

function joinLists(downloads: DownloadItem[], radarrItems: QueueItem[], sonarrItems: QueueItem[] = []) {
  return joinDownloads({
    clientResults: [createResult('qbittorrent', { data: downloads })],
    queueResults: [createResult('radarr', { data: radarrItems }), createResult('sonarr', { data: sonarrItems })],
  });
}

describe('for any downloads and queues', () => {
  const idsArbitrary = fc.shuffledSubarray(['0', '1', '2', '3', '4', '5']);
  const downloadsArbitrary = idsArbitrary.map((ids) => ids.map((id) => createDownload({ id })));
  const queueArbitrary = fc
    .tuple(idsArbitrary, fc.array(fc.constant(undefined), { maxLength: 2 }))
    .map((downloadIds) =>
      downloadIds.flat().map((downloadId, index) => createQueueItem({ id: `${index}`, downloadId })),
    );
  const joinArbitrary = fc.tuple(downloadsArbitrary, queueArbitrary, queueArbitrary).map(([downloads, ...queues]) => ({
    downloads,
    queueItems: queues.flat(),
    entries: joinLists(downloads, ...queues),
  }));

  test('each download id has exactly one entry', async () => {
    await fc.assert(
      fc.property(joinArbitrary, ({ downloads, queueItems, entries }) => {
        const expectedIds = uniq([...downloads.map(({ id }) => id), ...queueItems.map(({ downloadId }) => downloadId)]);
        const entryIds = entries.map(getDownloadId);

        expect(compact(entryIds).sort()).toEqual(compact(expectedIds).sort());
      }),
    );
  });

  test('each release that is held back has an entry', async () => {
    await fc.assert(
      fc.property(joinArbitrary, ({ queueItems, entries }) => {
        const isPendingRelease = ({ downloadId }: QueueItem) => downloadId === undefined;

        expect(compact(entries.map(({ queueItem }) => queueItem)).filter(isPendingRelease)).toEqual(
          queueItems.filter(isPendingRelease),
        );
      }),
    );
  });

  test('a download is joined to a queue item with its id whenever there is one', async () => {
    await fc.assert(
      fc.property(joinArbitrary, ({ downloads, queueItems, entries }) => {
        const joinedIds = entries.filter(({ download }) => download).map(({ queueItem }) => queueItem?.downloadId);

        expect(joinedIds).toEqual(
          downloads.map(({ id }) => queueItems.find(({ downloadId }) => downloadId === id)?.downloadId),
        );
      }),
    );
  });

  test('keys are unique', async () => {
    await fc.assert(
      fc.property(joinArbitrary, ({ entries }) => {
        expect(uniq(entries.map(({ key }) => key))).toHaveLength(entries.length);
      }),
    );
  });
});

test.each<[DownloadState, DownloadState, DownloadState]>([
  ['paused', 'downloading', 'paused'],
  ['failed', 'importing', 'failed'],
  ['checking', 'importing', 'checking'],
  ['seeding', 'downloading', 'importing'],
  ['seeding', 'importBlocked', 'importBlocked'],
  ['completed', 'failed', 'failed'],
  ['seeding', 'completed', 'seeding'],
])('%s in the client and %s in the manager is %s', (clientState, managerState, expectedState) => {
  const entries = joinLists([createDownload({ state: clientState })], [createQueueItem({ state: managerState })]);

  expect(entries).toMatchObject([{ state: expectedState }]);
});

test.each([
  [14, 'downloading'],
  [15, 'stalled'],
])('a download that was read %i minutes after its last progress is %s', (minutes, expectedState) => {
  const result = createResult('qbittorrent', {
    data: [createDownload({ lastProgressAtMs: 0 })],
    updatedAtMs: minutes * 60_000,
  });

  expect(joinDownloads({ clientResults: [result], queueResults: [] })).toMatchObject([{ state: expectedState }]);
});

test('prefers the manager that knows the title', () => {
  const entries = joinLists([createDownload()], [createQueueItem({ title: TITLE })], [createQueueItem()]);

  expect(entries).toMatchObject([{ queueItem: { title: TITLE } }]);
});

test('lists no queue item under its manager while a client is loading', () => {
  const entries = joinDownloads({
    clientResults: [createResult('qbittorrent', { isLoading: true })],
    queueResults: [createResult('radarr', { data: [createQueueItem()] })],
  });

  expect(entries).toEqual([]);
});

test('a queue item without a client is stalled after 15 minutes without progress', () => {
  const data = [createQueueItem({ state: 'downloading', progress: 0.4, lastProgressAtMs: 0 })];

  const entries = joinDownloads({
    clientResults: [],
    queueResults: [createResult('radarr', { data, updatedAtMs: 900_000 })],
  });

  expect(entries).toMatchObject([{ state: 'stalled' }]);
});
