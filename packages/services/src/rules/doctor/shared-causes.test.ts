import { range } from 'es-toolkit/math/range';

import {
  createClientSnapshot,
  createFailedDownload,
  createManagerSnapshot,
  createMatchedQueueItem,
  createStalledTorrent,
  getPastTimeMs,
} from '@test/factories/doctor';
import { createDownload } from '@test/factories/downloads';

import type { DownloadClientStatus, DownloadItem } from '../../model/download-client';
import { diagnoseStack } from './diagnose-stack';
import type { ManagerSnapshot } from './snapshot';

const FULL_DISK = { isPaused: false, freeBytes: 4096 };

function diagnoseClient(downloads: DownloadItem[], status?: DownloadClientStatus) {
  return diagnoseStack({ clients: [createClientSnapshot(downloads, { status })], managers: [] });
}

function diagnoseManager(overrides: Partial<ManagerSnapshot>) {
  return diagnoseStack({ clients: [], managers: [createManagerSnapshot([], overrides)] });
}

function createIdleTorrents(idleDurationsMinutes: number[]) {
  return idleDurationsMinutes.map((minutes, index) =>
    createStalledTorrent({ id: `a${index}`, lastProgressAtMs: getPastTimeMs(minutes) }),
  );
}

describe('every torrent stalled', () => {
  test.each([
    ['two that stopped together', [20, 21]],
    ['three that stopped at different times', [20, 200, 900]],
    ['three of which only one has reached the threshold', [15, 14, 14]],
  ])('%s give one diagnosis without a removal', (_, idleDurationsMinutes) => {
    expect(diagnoseClient(createIdleTorrents(idleDurationsMinutes))).toMatchObject([
      { cause: 'allTorrentsStalled', steps: [{ action: 'reannounce' }] },
    ]);
  });

  test('two that stopped hours apart are reported separately', () => {
    expect(diagnoseClient(createIdleTorrents([20, 300]))).toMatchObject([{ cause: 'noSeeds' }, { cause: 'noSeeds' }]);
  });

  test.each([
    ['receives data', createStalledTorrent({ id: 'b', speedBps: 900, lastProgressAtMs: getPastTimeMs(0) })],
    ['uploads', createStalledTorrent({ id: 'b', state: 'seeding', progress: 1 }, { uploadSpeedBps: 900 })],
  ])('the connection is not blamed while another torrent %s', (_, connectedTorrent) => {
    expect(diagnoseClient([...createIdleTorrents([20, 20]), connectedTorrent])).toMatchObject([
      { cause: 'noSeeds' },
      { cause: 'noSeeds' },
    ]);
  });
});

describe('full disk', () => {
  test('is reported once, as advice, for every download that it stopped', () => {
    const downloads = [createFailedDownload('diskFull', { id: 'a' }), createFailedDownload('unknown', { id: 'b' })];

    expect(diagnoseClient(downloads, FULL_DISK)).toMatchObject([
      { cause: 'diskFull', downloadIds: ['a', 'b'], steps: [] },
    ]);
  });

  test('offers a retry once there is space again', () => {
    expect(diagnoseClient([createFailedDownload('diskFull')], { isPaused: false, freeBytes: 1e12 })).toMatchObject([
      { cause: 'diskFull', steps: [{ action: 'retry' }] },
    ]);
  });

  test('is the only cause when it has stalled every torrent', () => {
    expect(diagnoseClient(createIdleTorrents([20, 20, 20]), FULL_DISK)).toMatchObject([{ cause: 'diskFull' }]);
  });

  test('explains a torrent that stalled without an error', () => {
    expect(diagnoseClient([createStalledTorrent()], FULL_DISK)).toMatchObject([{ cause: 'diskFull', steps: [] }]);
  });

  test('explains a queue that the client paused itself', () => {
    const job = createDownload({ protocol: 'usenet', state: 'paused' });

    expect(diagnoseClient([job], { ...FULL_DISK, isPaused: true })).toMatchObject([{ cause: 'diskFull' }]);
  });

  test.each([
    ['a paused download on a full disk', FULL_DISK],
    ['a paused queue with free space', { isPaused: true, freeBytes: 1e12 }],
    ['a paused queue with unknown free space', { isPaused: true }],
  ])('is not reported for %s', (_, status) => {
    expect(diagnoseClient([createDownload({ state: 'paused' })], status)).toEqual([]);
  });

  test('in the library is reported once, with the space needed', () => {
    const problemMessages = ['Not enough free space'];
    const queueItems = ['a', 'b'].map((downloadId) =>
      createMatchedQueueItem({ downloadId, state: 'importBlocked', sizeBytes: 700, problemMessages }),
    );

    expect(diagnoseManager({ queueItems, diskSpaces: [{ path: '/media', freeBytes: 12 }] })).toMatchObject([
      { cause: 'libraryDiskFull', evidence: { freeBytes: 12, requiredBytes: 1400 }, steps: [] },
    ]);
  });
});

test('five torrents with missing files are one disconnected drive, with no recheck', () => {
  const downloads = range(5).map((index) => createFailedDownload('missingFiles', { id: `a${index}` }));

  expect(diagnoseClient(downloads)).toMatchObject([{ cause: 'storageOffline', steps: [] }]);
});

test.each(['clientUnreachable', 'indexersFailing'] as const)(
  'two health issues of kind %s are one diagnosis',
  (kind) => {
    const healthIssues = ['First', 'Second'].map((message) => ({ kind, message }));

    expect(diagnoseManager({ healthIssues })).toMatchObject([
      { cause: kind, evidence: { messages: ['First', 'Second'] } },
    ]);
  },
);

test('an unrelated health issue gives no diagnosis', () => {
  expect(diagnoseManager({ healthIssues: [{ kind: 'other', message: 'New update is available' }] })).toEqual([]);
});
