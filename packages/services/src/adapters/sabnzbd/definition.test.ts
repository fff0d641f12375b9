import { connectDownloadClient } from '@test/adapters/connect-download-client';
import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { createFakeSabnzbd, type FakeSabnzbdOptions } from '@test/fakes/fake-sabnzbd';

import type { DownloadClient } from '../../model/download-client';
import { sabnzbdDefinition } from './definition';

function connectSabnzbd(options: FakeSabnzbdOptions & ConnectionOptions = {}) {
  return connectDownloadClient(sabnzbdDefinition, createFakeSabnzbd(options), options);
}

function createSlots(length: number, status: string) {
  return Array.from({ length }, () => ({ status }));
}

function listDownloads(options: FakeSabnzbdOptions) {
  return connectSabnzbd(options).client.listDownloads();
}

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await sabnzbdDefinition.probeIdentity(connectSabnzbd().http)).toEqual({});
  });

  test('does not recognise another product', async () => {
    const { http } = connectSabnzbd({ overrides: overrideResponse('*', { name: 'other' }) });

    await expect(sabnzbdDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('reports its version', async () => {
    expect(await connectSabnzbd().adapter.testConnection()).toEqual({ version: '5.2.1' });
  });

  test('refuses a wrong key', async () => {
    const { adapter } = connectSabnzbd({ credentials: { apiKey: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test.each([
    ['API Key Incorrect', 'unauthorised'],
    ['item does not exist', 'rejected'],
  ])('reports "%s" with status 200 as %s', async (error, kind) => {
    const { client } = connectSabnzbd({ overrides: overrideResponse('/api', { status: false, error }) });

    await expect(client.pauseAllDownloads()).rejects.toMatchObject({ kind });
  });

  test.each(['External internet access denied', 'Access denied - Hostname verification failed'])(
    'reports "%s" as a host rule',
    async (text) => {
      const { adapter } = connectSabnzbd({ overrides: overrideAllResponses(text, { status: 403 }) });

      await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'hostNotAllowed' } });
    },
  );

  test('reports a probe that is refused without a text as a host rule', async () => {
    const { http } = connectSabnzbd({ overrides: overrideAllResponses('', { status: 403 }) });

    await expect(sabnzbdDefinition.probeIdentity(http)).rejects.toMatchObject({
      details: { reason: 'hostNotAllowed' },
    });
  });
});

describe('queue', () => {
  test('converts the units of the active job', async () => {
    const queueSlots = [{ nzo_id: 'SABnzbd_nzo_Ab1', mb: '1000.00', mbleft: '600.00', cat: 'movies' }];

    expect(await listDownloads({ queue: { kbpersec: '2048.00' }, queueSlots })).toMatchObject([
      {
        id: 'SABnzbd_nzo_Ab1',
        sizeBytes: 1_048_576_000,
        progress: 0.4,
        speedBps: 2_097_152,
        etaSec: 300,
        category: 'movies',
      },
    ]);
  });

  test('lists the jobs behind the first running one as queued', async () => {
    const queueSlots = [{ status: 'Paused' }, { status: 'Downloading' }, { status: 'Downloading' }];

    expect(await listDownloads({ queueSlots })).toMatchObject([
      { state: 'paused' },
      { state: 'downloading' },
      { state: 'queued', speedBps: 0, etaSec: undefined },
    ]);
  });

  test('has no ETA while no data moves', async () => {
    expect(await listDownloads({ queue: { kbpersec: '0.00' }, queueSlots: [{}] })).toMatchObject([
      { etaSec: undefined },
    ]);
  });

  test.each([
    ['Checking', 'checking'],
    ['Fetching', 'checking'],
    ['Grabbing', 'queued'],
    ['Propagating', 'queued'],
  ])('maps the status %s to %s', async (status, state) => {
    expect(await listDownloads({ queueSlots: [{ status }] })).toMatchObject([{ state }]);
  });

  test('lists every job but a forced one as paused while the queue is paused', async () => {
    const queueSlots = [{ status: 'Downloading' }, { status: 'Queued' }, { priority: 'Force' }];

    expect(await listDownloads({ queue: { paused: true }, queueSlots })).toMatchObject([
      { state: 'paused' },
      { state: 'paused' },
      { state: 'downloading' },
    ]);
  });

  test('lists a job that was paused for its encryption as failed', async () => {
    expect(await listDownloads({ queueSlots: [{ status: 'Paused', labels: ['ENCRYPTED'] }] })).toMatchObject([
      { state: 'failed', failure: { cause: 'passwordRequired' } },
    ]);
  });

  test('reports the pause, the limit and the free space of the fuller disk', async () => {
    const { client } = connectSabnzbd({
      queue: { paused: true, speedlimit_abs: '500000', diskspace1: '9.00', diskspace2: '0.50' },
    });

    expect(await client.getStatus()).toEqual({ isPaused: true, speedLimitBps: 500_000, freeBytes: 2 ** 29 });
  });
});

describe('history', () => {
  test.each([
    ['Queued', 'checking', undefined],
    ['Verifying', 'checking', undefined],
    ['Repairing', 'checking', 'repairing'],
    ['Extracting', 'checking', 'unpacking'],
    ['Completed', 'completed', undefined],
  ])('maps the status %s to %s', async (status, state, phase) => {
    expect(await listDownloads({ historySlots: [{ status }] })).toMatchObject([
      { state, phase, filesOnRemoval: 'kept', isArchived: true },
    ]);
  });

  test.each([
    ['Abgebrochen, kann nicht fertiggestellt werden - https://sabnzbd.org/not-complete', 'missingArticles'],
    ['Repair failed, not enough repair blocks (12 short)', 'missingArticles'],
    ['Unpacking failed, archive requires a password', 'passwordRequired'],
    ['Unpacking failed, disk full', 'diskFull'],
    ['Aborted, unwanted extension detected', 'unknown'],
  ])('reads "%s" as the cause %s', async (message, cause) => {
    expect(await listDownloads({ historySlots: [{ status: 'Failed', fail_message: message }] })).toMatchObject([
      { state: 'failed', failure: { cause, message } },
    ]);
  });

  test.each([
    ['Failed', 5000],
    ['Extracting', undefined],
  ])('gives a job with the status %s the completedAtMs %s', async (status, completedAtMs) => {
    expect(await listDownloads({ historySlots: [{ status, completed: 5 }] })).toMatchObject([{ completedAtMs }]);
  });

  test('lists a failed job that is older than the newest 60', async () => {
    const downloads = await listDownloads({ historySlots: [...createSlots(100, 'Completed'), { status: 'Failed' }] });

    expect(downloads.slice(60)).toMatchObject([{ id: 'history-101', state: 'failed' }]);
  });

  test('lists each failed job of several pages once', async () => {
    expect(await listDownloads({ historySlots: createSlots(450, 'Failed') })).toHaveLength(450);
  });

  test('does not read the failed jobs again while the history is unchanged', async () => {
    const { client, requests } = connectSabnzbd({ historySlots: createSlots(61, 'Failed') });
    await client.listDownloads();

    await client.listDownloads();

    expect(requests.filter(({ url }) => url.includes('failed_only'))).toHaveLength(1);
  });

  test('keeps its items when the server reports no change', async () => {
    const { client, requests } = connectSabnzbd({ historySlots: [{}] });
    const [firstDownload] = await client.listDownloads();

    const [secondDownload] = await client.listDownloads();

    expect(requests.at(-1)?.url).toContain('last_history_update=');
    expect(secondDownload).toBe(firstDownload);
  });
});

describe('actions', () => {
  const downloadId = 'queue-1';

  test.each<[string, (client: DownloadClient) => Promise<void> | undefined, object]>([
    [
      'pauses a job',
      (client) => client.pauseDownload({ downloadId }),
      { mode: 'queue', name: 'pause', value: downloadId },
    ],
    [
      'resumes a job',
      (client) => client.resumeDownload({ downloadId }),
      { mode: 'queue', name: 'resume', value: downloadId },
    ],
    ['pauses the queue', (client) => client.pauseAllDownloads(), { mode: 'pause' }],
    [
      'removes a job and keeps its files',
      (client) => client.removeDownload({ downloadId }),
      { mode: 'queue', name: 'delete', value: downloadId, del_files: '0' },
    ],
    [
      'removes a history entry with its files',
      (client) => client.removeDownload({ downloadId: 'history-1', shouldDeleteFiles: true }),
      { mode: 'history', name: 'delete', value: 'history-1', del_files: '1' },
    ],
    [
      'adds a URL',
      (client) => client.addDownload({ link: 'https://indexer.test/get?id=1&r=2', category: 'tv' }),
      { mode: 'addurl', name: 'https://indexer.test/get?id=1&r=2', cat: 'tv' },
    ],
    [
      'sets a speed limit',
      (client) => client.setSpeedLimit({ speedLimitBps: 2e6 }),
      { mode: 'config', name: 'speedlimit', value: '2000000' },
    ],
    [
      'removes the speed limit',
      (client) => client.setSpeedLimit({}),
      { mode: 'config', name: 'speedlimit', value: '0' },
    ],
    [
      'clears a category',
      (client) => client.setCategory?.({ downloadId }),
      { mode: 'change_cat', value: downloadId, value2: '*' },
    ],
    [
      'retries a history entry',
      (client) => client.retryDownload?.({ downloadId: 'history-1' }),
      { mode: 'retry', value: 'history-1' },
    ],
  ])('%s', async (_, runAction, expectedAction) => {
    const { client, server } = connectSabnzbd({ queueSlots: [{}], historySlots: [{ status: 'Failed' }] });

    await runAction(client);

    expect(server.actions).toEqual([expectedAction]);
  });

  test('resumes one job of a paused queue and keeps the others paused', async () => {
    const { client, server } = connectSabnzbd({ queue: { paused: true }, queueSlots: [{}, { status: 'Queued' }] });

    await client.resumeDownload({ downloadId });

    expect(server.actions).toMatchObject([
      { name: 'resume', value: downloadId },
      { name: 'pause', value: 'queue-2' },
      { mode: 'resume' },
    ]);
  });

  test('resumes the queue and the jobs that were paused by themselves', async () => {
    const { client, server } = connectSabnzbd({ queue: { paused: true }, queueSlots: [{}, { status: 'Paused' }] });

    await client.resumeAllDownloads();

    expect(server.actions).toMatchObject([{ name: 'resume', value: 'queue-2' }, { mode: 'resume' }]);
  });

  test.each(['', 'all', 'Failed', 'completed', 'queue-1,queue-2'])(
    'sends no removal for the downloadId "%s"',
    async (groupId) => {
      const { client, requests } = connectSabnzbd();

      await expect(client.removeDownload({ downloadId: groupId })).rejects.toMatchObject({ kind: 'rejected' });
      expect(requests).toEqual([]);
    },
  );

  test('lists the categories without the default one', async () => {
    expect(await connectSabnzbd().client.listCategories?.()).toEqual(['movies', 'tv']);
  });
});
