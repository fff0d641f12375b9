import {
  createClientSnapshot,
  createFailedDownload,
  createFinishedTorrent,
  createManagerSnapshot,
  createMatchedQueueItem,
  createStackSnapshot,
  createStalledTorrent,
  getPastTimeMs,
} from '@test/factories/doctor';

import type { DownloadItem } from '../../model/download-client';
import type { QueueItem } from '../../model/library-manager';
import { diagnoseStack } from './diagnose-stack';

const REPLACEMENT = ['removeFromQueue', 'searchAgain'];

function diagnoseDownload(download: DownloadItem, ...queueItems: QueueItem[]) {
  return diagnoseStack(createStackSnapshot([download], queueItems)).map((diagnosis) => ({
    ...diagnosis,
    actions: diagnosis.steps.map(({ action }) => action),
  }));
}

function diagnoseRejections(...problemMessages: string[]) {
  return diagnoseDownload(createFinishedTorrent(), createMatchedQueueItem({ state: 'importBlocked', problemMessages }));
}

describe('transfers', () => {
  test.each([
    ['noSeeds', REPLACEMENT, createStalledTorrent()],
    ['stalled', ['reannounce'], createStalledTorrent({}, { seedCount: 2 })],
    ['noMetadata', ['reannounce'], createStalledTorrent({ phase: 'fetchingMetadata', progress: 0 })],
    ['missingFiles', ['recheck', 'retry'], createFailedDownload('missingFiles', { progress: 1 })],
    ['missingArticles', REPLACEMENT, createFailedDownload('missingArticles', { protocol: 'usenet' })],
    ['passwordRequired', REPLACEMENT, createFailedDownload('passwordRequired', { protocol: 'usenet' })],
    ['clientError', ['retry'], createFailedDownload('unknown')],
  ])('reports %s with the fix %j', (cause, actions, download) => {
    expect(diagnoseDownload(download, createMatchedQueueItem())).toMatchObject([{ cause, actions }]);
  });

  test('does not blame the seeds when the peers hold every piece between them', () => {
    expect(diagnoseDownload(createStalledTorrent({}, { availability: 1 }))).toMatchObject([{ cause: 'stalled' }]);
  });

  test('replaces a release with seeds after six hours without progress', () => {
    const download = createStalledTorrent({ lastProgressAtMs: getPastTimeMs(360) }, { seedCount: 2 });

    expect(diagnoseDownload(download, createMatchedQueueItem())).toMatchObject([{ actions: REPLACEMENT }]);
  });

  test('only reannounces a torrent that no manager tracks', () => {
    expect(diagnoseDownload(createStalledTorrent())).toMatchObject([{ cause: 'noSeeds', actions: ['reannounce'] }]);
  });

  test('gives only advice when the client lacks the feature', () => {
    const clients = [createClientSnapshot([createStalledTorrent()], { features: [] })];

    expect(diagnoseStack({ clients, managers: [] })).toMatchObject([{ steps: [] }]);
  });

  test.each([
    [false, true],
    [true, false],
    [undefined, false],
  ])('with isPrivate %s, shouldDeleteFiles is %s', (isPrivate, shouldDeleteFiles) => {
    const [diagnosis] = diagnoseDownload(createStalledTorrent({}, { isPrivate }), createMatchedQueueItem());

    expect(diagnosis?.steps[0]).toMatchObject({ shouldBlocklist: true, shouldDeleteFiles });
  });

  test('keeps the files of a completed download', () => {
    const download = createFailedDownload('passwordRequired', { protocol: 'usenet', progress: 1 });

    const [diagnosis] = diagnoseDownload(download, createMatchedQueueItem());

    expect(diagnosis?.steps[0]).toMatchObject({ action: 'removeFromQueue', shouldDeleteFiles: false });
  });

  test('uses the manager that matched the title when two list the download', () => {
    const unmatchedManager = createManagerSnapshot([createMatchedQueueItem({ title: undefined })], {
      serviceId: 'other',
    });
    const { clients, managers } = createStackSnapshot([createStalledTorrent()], [createMatchedQueueItem()]);

    expect(diagnoseStack({ clients, managers: [...managers, unmatchedManager] })).toMatchObject([
      { managerId: 'manager-1' },
    ]);
  });
});

describe('imports', () => {
  test.each([
    ['[D:\\done] is not a valid local path', 'wrongPath', []],
    ['No files found are eligible for import in /done', 'wrongPath', []],
    ['Sample', 'sampleFile', REPLACEMENT],
    ['Found archive file', 'archive', REPLACEMENT],
    ['Failed to import episode', 'permissionDenied', []],
    ['Failed to import movie, permission issues', 'permissionDenied', []],
    ['Series title mismatch', 'unmatchedTitle', ['importManually']],
    ['Unknown Movie', 'unmatchedTitle', ['importManually']],
    ['Not an upgrade for existing file', 'notAnUpgrade', ['removeFromQueue']],
    ['Not a Custom Format upgrade', 'notAnUpgrade', ['removeFromQueue']],
    ['Caution: Found executable file', 'unsafeFile', REPLACEMENT],
    ['Download is not in a category', 'missingCategory', ['setCategory']],
    ['Unable to determine if file is a sample', 'importRejected', ['importManually']],
    ['Failed to import movie, Destination already exists', 'importRejected', ['importManually']],
  ])('reads "%s" as %s with the fix %j', (message, cause, actions) => {
    expect(diagnoseRejections(message)).toMatchObject([{ cause, actions }]);
  });

  test('offers no import when an unmatched download also has a dangerous file', () => {
    expect(diagnoseRejections('Unknown Movie', 'Found potentially dangerous file')).toMatchObject([
      { cause: 'unsafeFile', actions: REPLACEMENT },
    ]);
  });

  test('reports an executable release before it has finished', () => {
    const download = createStalledTorrent({ title: 'Ringfall.2021.mkv.lnk', lastProgressAtMs: getPastTimeMs(0) });

    expect(diagnoseDownload(download, createMatchedQueueItem())).toMatchObject([{ cause: 'unsafeFile' }]);
  });

  test.each(['Sample', 'Not an upgrade'])(
    'deletes nothing for "%s" when another file has another rejection',
    (message) => {
      expect(diagnoseRejections(message, 'Episode has a TBA title')).toMatchObject([{ actions: ['importManually'] }]);
    },
  );

  test('reports a blocked import without a connected client', () => {
    const queueItem = createMatchedQueueItem({ state: 'importBlocked', problemMessages: ['Unknown Movie'] });

    expect(diagnoseStack({ clients: [], managers: [createManagerSnapshot([queueItem])] })).toMatchObject([
      { cause: 'unmatchedTitle', serviceId: 'manager-1' },
    ]);
  });

  test('proposes the category of the manager for a finished film that has none', () => {
    expect(diagnoseDownload(createFinishedTorrent({ category: undefined }))).toMatchObject([
      { cause: 'missingCategory', managerId: 'manager-1', steps: [{ action: 'setCategory', category: 'radarr' }] },
    ]);
  });
});

describe('false alarms', () => {
  test.each<[string, Partial<DownloadItem>]>([
    ['an idle seed', { state: 'seeding', progress: 1 }],
    ['a waiting Usenet job', { protocol: 'usenet', torrent: undefined, state: 'queued' }],
    ['a paused download', { state: 'paused' }],
    ['a download that is being checked', { state: 'checking' }],
    ['a job that is being unpacked', { protocol: 'usenet', state: 'checking', phase: 'unpacking' }],
    ['a slow but moving download', { speedBps: 200, lastProgressAtMs: getPastTimeMs(1) }],
    ['14 minutes without progress', { lastProgressAtMs: getPastTimeMs(14) }],
    ['a new magnet link', { phase: 'fetchingMetadata', lastProgressAtMs: getPastTimeMs(2) }],
  ])('%s gives no diagnosis', (_, overrides) => {
    expect(diagnoseDownload(createStalledTorrent(overrides), createMatchedQueueItem())).toEqual([]);
  });

  test.each<[string, Partial<DownloadItem>]>([
    ['a disk image', { title: 'debian-13.1.0-amd64.iso' }],
    ['a program that the user added', { title: 'installer.exe' }],
    ['an old seed', { completedAtMs: getPastTimeMs(7 * 24 * 60) }],
    ['an episode, without a series manager', { title: 'Whorl.S01E02.1080p' }],
    ['an unfinished download', { state: 'paused', progress: 0.4 }],
  ])('%s needs no category', (_, overrides) => {
    expect(diagnoseDownload(createFinishedTorrent({ category: undefined, ...overrides }))).toEqual([]);
  });

  test.each(['File is still being unpacked', 'Locked file'])('the temporary rejection "%s" is ignored', (message) => {
    expect(diagnoseRejections(message)).toEqual([]);
  });

  test('a rejection is ignored while the client is moving the files', () => {
    const queueItem = createMatchedQueueItem({
      state: 'importBlocked',
      problemMessages: ['No files found are eligible'],
    });

    expect(diagnoseDownload(createFinishedTorrent({ state: 'checking', phase: 'moving' }), queueItem)).toEqual([]);
  });

  test('an old failure in a Usenet history is ignored', () => {
    const job = createFailedDownload('missingArticles', { protocol: 'usenet', completedAtMs: getPastTimeMs(25 * 60) });

    expect(diagnoseDownload(job)).toEqual([]);
  });
});
