import { createDownload, createQueueItem } from '@test/factories/downloads';

import { getActivitySignature, getClientPollIntervalMs, getQueuePollIntervalMs, POLL_INTERVAL_MS } from './polling';

test.each([
  ['qbittorrent', 2_000, 3_000],
  ['deluge', 20, 3_000],
  ['aria2', 600, 9_000],
  ['deluge', 2_000, 15_000],
] as const)('polls %s with %i downloads every %i ms', (type, downloadCount, expectedIntervalMs) => {
  const downloads = Array.from({ length: downloadCount }, () => createDownload());

  expect(getClientPollIntervalMs(downloads, { type })).toBe(expectedIntervalMs);
});

describe('getQueuePollIntervalMs', () => {
  const seed = createDownload({ state: 'seeding' });

  test.each([
    ['stableQueue', 'a client reports the progress', createQueueItem(), [createDownload()]],
    ['stableQueue', 'the import is blocked', createQueueItem({ state: 'importBlocked' }), [seed]],
    ['stableQueue', 'the release is held back', createQueueItem({ downloadId: undefined }), []],
    ['changingQueue', 'an import is due', createQueueItem(), [seed]],
    ['changingQueue', 'no connected client has the download', createQueueItem(), []],
  ] as const)('is that of a %s when %s', (intervalName, _condition, queueItem, downloads) => {
    expect(getQueuePollIntervalMs([queueItem], [...downloads])).toBe(POLL_INTERVAL_MS[intervalName]);
  });
});

describe('getActivitySignature', () => {
  const signature = getActivitySignature([createDownload()]);

  test('ignores progress and seeds', () => {
    expect(
      getActivitySignature([createDownload({ progress: 0.9 }), createDownload({ id: 'b2', state: 'seeding' })]),
    ).toBe(signature);
  });

  test.each([{ state: 'paused' }, { state: 'seeding' }, { id: 'b2' }] as const)('changes with %j', (change) => {
    expect(getActivitySignature([createDownload(change)])).not.toBe(signature);
  });
});
