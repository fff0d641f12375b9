import { connectDownloadClient } from '@test/adapters/connect-download-client';
import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { ADD_ONLY_USER, createFakeNzbget, type FakeNzbgetOptions } from '@test/fakes/fake-nzbget';

import { nzbgetDefinition } from './definition';

function connectNzbget(options: FakeNzbgetOptions & ConnectionOptions = {}) {
  return connectDownloadClient(nzbgetDefinition, createFakeNzbget(options), options);
}

function listDownloads(options: FakeNzbgetOptions) {
  return connectNzbget(options).client.listDownloads();
}

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await nzbgetDefinition.probeIdentity(connectNzbget().http)).toEqual({});
  });

  test('does not recognise another product', async () => {
    const { http } = connectNzbget({ overrides: overrideResponse('*', { name: 'other' }) });

    await expect(nzbgetDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('reports its version', async () => {
    expect(await connectNzbget().adapter.testConnection()).toEqual({ version: '26.3' });
  });

  test.each([
    ['a wrong password', { username: 'nzbget', password: 'wrong' }, 'unauthorised'],
    ['the add-only user', ADD_ONLY_USER, 'forbidden'],
  ])('refuses %s', async (_, credentials, kind) => {
    await expect(connectNzbget({ credentials }).adapter.testConnection()).rejects.toMatchObject({ kind });
  });

  test("reports a challenge in another realm as a proxy's login", async () => {
    const overrides = overrideAllResponses('', { status: 401, headers: { 'www-authenticate': 'Basic realm="Proxy"' } });

    await expect(connectNzbget({ overrides }).adapter.testConnection()).rejects.toMatchObject({ kind: 'proxyLogin' });
  });
});

describe('queue', () => {
  test('identifies a job by its drone parameter, or else by its NZBID', async () => {
    const groups = [{ Parameters: [{ Name: 'drone', Value: '9f2c' }] }, { NZBID: 42 }];

    expect(await listDownloads({ groups })).toMatchObject([{ id: '9f2c' }, { id: '42' }]);
  });

  test('leaves the paused repair blocks out of the ETA', async () => {
    const groups = [{ RemainingSizeLo: 600, PausedSizeLo: 100 }];

    expect(await listDownloads({ status: { DownloadRate: 100 }, groups })).toMatchObject([
      { speedBps: 100, etaSec: 5 },
    ]);
  });

  test.each([
    ['QUEUED', 'queued', undefined],
    ['FETCHING', 'queued', undefined],
    ['PAUSED', 'paused', undefined],
    ['PP_QUEUED', 'checking', undefined],
    ['REPAIRING', 'checking', 'repairing'],
    ['UNPACKING', 'checking', 'unpacking'],
  ])('maps the status %s to %s', async (Status, state, phase) => {
    expect(await listDownloads({ groups: [{ Status }] })).toMatchObject([
      { state, phase, speedBps: 0, etaSec: undefined },
    ]);
  });

  test('lists every job but a forced one as paused while the queue is paused', async () => {
    const groups = [{ Status: 'QUEUED' }, { MaxPriority: 900 }];

    expect(await listDownloads({ status: { DownloadPaused: true }, groups })).toMatchObject([
      { state: 'paused' },
      { state: 'downloading' },
    ]);
  });

  test.each([-1, 2 ** 32 - 1])('has no free space when both of its halves are %d', async (half) => {
    const { client } = connectNzbget({ status: { FreeDiskSpaceHi: half, FreeDiskSpaceLo: half } });

    expect(await client.getStatus()).toEqual({ isPaused: false });
  });
});

describe('history', () => {
  test.each([
    ['FAILURE/HEALTH', 'missingArticles'],
    ['FAILURE/PAR', 'missingArticles'],
    ['WARNING/PASSWORD', 'passwordRequired'],
    ['WARNING/SPACE', 'diskFull'],
    ['FAILURE/MOVE', 'unknown'],
  ])('lists a fully downloaded job with the status %s as failed with %s', async (Status, cause) => {
    expect(await listDownloads({ history: [{ Status }] })).toMatchObject([{ state: 'failed', failure: { cause } }]);
  });

  test.each(['SUCCESS/ALL', 'WARNING/SCRIPT'])('lists a job with the status %s as completed', async (Status) => {
    expect(await listDownloads({ history: [{ Status }] })).toMatchObject([
      { state: 'completed', filesOnRemoval: 'kept' },
    ]);
  });

  test.each([{ DeleteStatus: 'HEALTH' }, { ParStatus: 'FAILURE' }, { UnpackStatus: 'PASSWORD' }])(
    'says that a removal deletes the files of a job with %j',
    async (fields) => {
      expect(await listDownloads({ history: [{ Status: 'FAILURE/HEALTH', ...fields }] })).toMatchObject([
        { filesOnRemoval: 'deleted' },
      ]);
    },
  );

  test('leaves out a removed job', async () => {
    expect(await listDownloads({ history: [{ Status: 'DELETED/MANUAL' }] })).toEqual([]);
  });

  test('is not read again while the queue has the same jobs', async () => {
    const { client, requests } = connectNzbget({ groups: [{}] });
    await client.listDownloads();

    await client.listDownloads();

    expect(requests.filter(({ url }) => url.endsWith('/history'))).toHaveLength(1);
  });

  test('is read again when a job leaves the queue', async () => {
    const groups = [{ NZBID: 7 }];
    const history: object[] = [];
    const { client } = connectNzbget({ groups, history });
    await client.listDownloads();

    history.push(...groups.splice(0));

    expect(await client.listDownloads()).toMatchObject([{ id: '7', state: 'completed' }]);
  });
});

describe('actions', () => {
  test.each([
    ['QUEUED', false, 'GroupParkDelete'],
    ['QUEUED', true, 'GroupDelete'],
    ['UNPACKING', false, 'PostDelete'],
  ])('removes a %s job with shouldDeleteFiles=%s through %s', async (Status, shouldDeleteFiles, command) => {
    const { client, server } = connectNzbget({
      groups: [{ NZBID: 7, Status, Parameters: [{ Name: 'drone', Value: '9f2c' }] }],
    });

    await client.removeDownload({ downloadId: '9f2c', shouldDeleteFiles });

    expect(server.calls.at(-1)).toEqual({ method: 'editqueue', params: [command, '', [7]] });
  });

  test.each([
    ['FAILURE/HEALTH', 'HistoryRedownload'],
    ['WARNING/SPACE', 'HistoryProcess'],
  ])('retries a job with the status %s through %s', async (Status, command) => {
    const { client, server } = connectNzbget({ history: [{ NZBID: 7, Status }] });

    await client.retryDownload?.({ downloadId: '7' });

    expect(server.calls.at(-1)).toEqual({ method: 'editqueue', params: [command, '', [7]] });
  });

  test('resumes one job of a paused queue and keeps the others paused', async () => {
    const { client, server } = connectNzbget({ status: { DownloadPaused: true }, groups: [{}, {}] });

    await client.resumeDownload({ downloadId: '2' });

    expect(server.calls.slice(-3)).toMatchObject([
      { params: ['GroupResume', '', [2]] },
      { params: ['GroupPause', '', [1]] },
      { method: 'resumedownload' },
    ]);
  });

  test('sends a speed limit in KiB/s', async () => {
    const { client, server } = connectNzbget();

    await client.setSpeedLimit({ speedLimitBps: 51_200 });

    expect(server.calls).toEqual([{ method: 'rate', params: [50] }]);
  });

  test('reports an unknown job as not found', async () => {
    await expect(connectNzbget().client.removeDownload({ downloadId: '7' })).rejects.toMatchObject({
      details: { reason: 'notFound' },
    });
  });

  test('reports an action that returns false as rejected', async () => {
    const { client } = connectNzbget({ overrides: overrideResponse('/jsonrpc', { result: false }) });

    await expect(client.pauseAllDownloads()).rejects.toMatchObject({ kind: 'rejected' });
  });
});
