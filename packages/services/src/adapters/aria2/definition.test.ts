import { connectDownloadClient } from '@test/adapters/connect-download-client';
import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeAria2, type FakeAria2Options } from '@test/fakes/fake-aria2';

import { aria2Definition } from './definition';

function connectAria2(options: FakeAria2Options & ConnectionOptions = {}) {
  return connectDownloadClient(aria2Definition, createFakeAria2(options), options);
}

function listDownloads(options: FakeAria2Options) {
  return connectAria2(options).client.listDownloads();
}

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await aria2Definition.probeIdentity(connectAria2().http)).toEqual({});
  });

  test('does not recognise another product', async () => {
    const { http } = connectAria2({ overrides: overrideResponse('*', { name: 'other' }) });

    await expect(aria2Definition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('reports its version', async () => {
    expect(await connectAria2().adapter.testConnection()).toEqual({ version: '1.37.0' });
  });

  test('refuses a wrong secret', async () => {
    const { adapter } = connectAria2({ credentials: { token: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('refuses a wrong secret inside a multicall', async () => {
    const { client } = connectAria2({ credentials: { token: 'wrong' } });

    await expect(client.listDownloads()).rejects.toMatchObject({ kind: 'unauthorised' });
  });
});

describe('reads', () => {
  test('lists an HTTP download under its GID', async () => {
    const tasks = [{ totalLength: '1000', completedLength: '400', downloadSpeed: '100' }];

    expect(await listDownloads({ tasks })).toMatchObject([
      { id: 'gid-1', title: 'Ringfall.mkv', protocol: 'direct', progress: 0.4, etaSec: 6, torrent: undefined },
    ]);
  });

  test('names a waiting download after its URL, without the query', async () => {
    const files = [{ path: '', uris: [{ uri: 'https://files.test/a/Ringfall.mkv?key=a/b' }] }];

    expect(await listDownloads({ tasks: [{ status: 'waiting', files }] })).toMatchObject([{ title: 'Ringfall.mkv' }]);
  });

  test.each([
    [{ status: 'active', downloadSpeed: '0' }, 'downloading'],
    [{ status: 'active', verifiedLength: '0' }, 'checking'],
    [{ status: 'active', seeder: 'true' }, 'seeding'],
    [{ status: 'waiting' }, 'queued'],
    [{ status: 'paused' }, 'paused'],
    [{ status: 'paused', completedLength: '1000' }, 'completed'],
    [{ status: 'complete' }, 'completed'],
  ])('maps %j to %s, without an ETA', async (task, state) => {
    expect(await listDownloads({ tasks: [task] })).toMatchObject([{ state, etaSec: undefined }]);
  });

  test.each([
    ['complete', true],
    ['paused', false],
  ])('a finished task with the status %s has isArchived %s', async (status, isArchived) => {
    expect(await listDownloads({ tasks: [{ status, completedLength: '1000' }] })).toMatchObject([{ isArchived }]);
  });

  test('reads errorCode 9 as a full disk, also at 100%', async () => {
    const tasks = [{ status: 'error', errorCode: '9', completedLength: '1000' }];

    expect(await listDownloads({ tasks })).toMatchObject([{ state: 'failed', failure: { cause: 'diskFull' } }]);
  });

  test.each([
    { status: 'removed' },
    { status: 'complete', followedBy: ['gid-2'] },
    { status: 'error', errorCode: '12' },
  ])('leaves out the record %j', async (task) => {
    expect(await listDownloads({ tasks: [task] })).toEqual([]);
  });
});

describe('actions', () => {
  test("finds a torrent's task by its info hash", async () => {
    const { client, server } = connectAria2({ tasks: [{ infoHash: 'a1' }, { infoHash: 'a2' }] });

    await client.pauseDownload({ downloadId: 'a2' });

    expect(server.calls.at(-1)).toEqual({ method: 'aria2.pause', params: ['token:aria2-secret', 'gid-2'] });
  });

  test.each([
    ['active', 'aria2.remove'],
    ['error', 'aria2.removeDownloadResult'],
  ])('removes a task with the status %s through %s', async (status, method) => {
    const { client, server } = connectAria2({ tasks: [{ status }] });

    await client.removeDownload({ downloadId: 'gid-1' });

    expect(server.calls.at(-1)).toMatchObject({ method });
  });

  test('pauses all downloads but no seed', async () => {
    const { client, server } = connectAria2({ tasks: [{ seeder: 'true' }, {}, { status: 'waiting' }] });

    await client.pauseAllDownloads();

    const pauseCalls = server.calls.filter(({ method }) => method === 'aria2.pause');
    expect(pauseCalls.map(({ params }) => params[1])).toEqual(['gid-2', 'gid-3']);
  });
});
