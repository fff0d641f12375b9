import { createMatchedQueueItem, createStackSnapshot, getPastTimeMs } from '@test/factories/doctor';
import { createDownload } from '@test/factories/downloads';

import type { QueueItem } from '../../model/library-manager';
import { diagnoseStack } from './diagnose-stack';

function createIdleQueueItem(idleMinutes: number, overrides: Partial<QueueItem> = {}) {
  return createMatchedQueueItem({
    state: 'downloading',
    progress: 0.4,
    lastProgressAtMs: getPastTimeMs(idleMinutes),
    ...overrides,
  });
}

test('gives advice for a stall that only a manager reports', () => {
  expect(diagnoseStack(createStackSnapshot([], [createIdleQueueItem(15)]))).toMatchObject([
    { cause: 'stalled', serviceId: 'manager-1', steps: [] },
  ]);
});

test('reports no stall of a queue item before 15 minutes', () => {
  expect(diagnoseStack(createStackSnapshot([], [createIdleQueueItem(14)]))).toEqual([]);
});

test('reports no stall of a queue item that is waiting in its client', () => {
  const download = createDownload({ state: 'queued' });

  expect(diagnoseStack(createStackSnapshot([download], [createIdleQueueItem(60)]))).toEqual([]);
});

test("reports no stall of SABnzbd's waiting jobs, which a manager lists as downloading", () => {
  expect(diagnoseStack(createStackSnapshot([], [createIdleQueueItem(60, { progress: 0 })]))).toEqual([]);
});

test('gives one diagnosis when a manager reports that no torrent has a peer', () => {
  const problemMessages = ['The download is stalled with no connections'];
  const queueItems = ['a', 'b', 'c'].map((downloadId) => createIdleQueueItem(20, { downloadId, problemMessages }));

  expect(diagnoseStack(createStackSnapshot([], queueItems))).toMatchObject([
    { cause: 'allTorrentsStalled', steps: [] },
  ]);
});
