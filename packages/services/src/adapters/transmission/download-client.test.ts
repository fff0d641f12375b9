import { range } from 'es-toolkit/math/range';
import { Hono } from 'hono';

import { overrideResponse } from '@test/adapters/connect-fake-server';
import { measurePollingBytes } from '@test/adapters/polling-traffic';
import { connectTransmission } from '@test/adapters/transmission';
import { createFakeTransmission } from '@test/fakes/fake-transmission';

import { transmissionDefinition } from './definition';

function connectWithResponse(body: unknown) {
  return connectTransmission({ overrides: overrideResponse('/transmission/rpc', body) });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('listDownloads', () => {
  test.each([
    { elapsedMs: 2_000, expectedIds: 'recently-active' },
    { elapsedMs: 60_000, expectedIds: undefined },
    { elapsedMs: -2_000, expectedIds: undefined },
  ])('asks for ids=$expectedIds when the clock has moved by $elapsedMs ms', async ({ elapsedMs, expectedIds }) => {
    const { client, daemon } = connectTransmission();
    await client.listDownloads();

    jest.setSystemTime(Date.now() + elapsedMs);
    await client.listDownloads();

    expect(daemon.calls.map((call) => call.arguments.ids)).toEqual([undefined, expectedIds]);
  });

  test('follows a delta with a full read when the window passed during the request', async () => {
    const overrides = new Hono();
    overrides.use((_context, next) => {
      jest.setSystemTime(Date.now() + 20_000);
      return next();
    });
    const { client, daemon } = connectTransmission({ overrides });
    await client.listDownloads();

    await client.listDownloads();

    expect(daemon.calls.map((call) => call.arguments.ids)).toEqual([undefined, 'recently-active', undefined]);
  });

  test('runs an overlapping call as a delta after the first', async () => {
    const { client, daemon } = connectTransmission();

    await Promise.all([client.listDownloads(), client.listDownloads()]);

    expect(daemon.calls.map((call) => call.arguments.ids)).toEqual([undefined, 'recently-active']);
  });

  test('detects a restart even when another call renewed the session id', async () => {
    const { adapter, client, daemon } = connectTransmission();
    daemon.putTorrent('Ringfall');
    await client.listDownloads();
    daemon.removeTorrent('Ringfall');
    daemon.restart();

    await adapter.testConnection();

    expect(await client.listDownloads()).toEqual([]);
  });

  test('keeps a row with missing, null or unknown fields and drops an unusable one', async () => {
    const { client, daemon } = connectTransmission();
    daemon.putTorrent('Ringfall', { percentDone: undefined, sizeWhenDone: null, status: 99 });
    daemon.putTorrent('Whorl', { hashString: null });

    expect(await client.listDownloads()).toMatchObject([{ title: 'Ringfall', progress: 0, sizeBytes: 0 }]);
  });

  test.each([-1, -2])('omits the ETA %i', async (eta) => {
    const { client, daemon } = connectTransmission();
    daemon.putTorrent('Ringfall', { eta });

    expect(await client.listDownloads()).toMatchObject([{ etaSec: undefined }]);
  });

  test('reads objects from a server that ignores the table format', async () => {
    const { client } = connectWithResponse({
      result: 'success',
      arguments: { torrents: [{ id: 1, hashString: 'a1' }] },
    });

    expect(await client.listDownloads()).toMatchObject([{ id: 'a1' }]);
  });

  test('transfers under 60 kB a minute with 2,000 torrents, 5 of them active', async () => {
    const { app, putTorrent } = createFakeTransmission();
    const names = range(2000).map((index) => `A.Slight.Delay.at.Altitude.2026.1080p.WEB-DL.DDP5.1-GROUP${index}`);
    names.slice(5).forEach((name) => putTorrent(name, { status: 6 }));
    jest.advanceTimersByTime(61_000);
    names.slice(0, 5).forEach((name) => putTorrent(name, { status: 4 }));

    expect(await measurePollingBytes(transmissionDefinition, { app, credentials: {} })).toBeLessThan(60_000);
  });
});

describe('actions', () => {
  test.each([
    ['pauseDownload', 'torrent-stop'],
    ['resumeDownload', 'torrent-start'],
  ] as const)('%s calls %s with the info hash', async (methodName, method) => {
    const { client, daemon } = connectTransmission();

    await client[methodName]({ downloadId: 'A1' });

    expect(daemon.calls).toEqual([{ method, arguments: { ids: ['a1'] } }]);
  });

  test.each([
    [undefined, false],
    [true, true],
  ])(
    'removeDownload with shouldDeleteFiles=%s sends delete-local-data=%s',
    async (shouldDeleteFiles, expectedValue) => {
      const { client, daemon } = connectTransmission();

      await client.removeDownload({ downloadId: 'a1', shouldDeleteFiles });

      expect(daemon.calls).toEqual([
        { method: 'torrent-remove', arguments: { ids: ['a1'], 'delete-local-data': expectedValue } },
      ]);
    },
  );

  test('reports an error that arrives with status 200', async () => {
    const { client } = connectWithResponse({ result: 'method name not recognized', arguments: 0 });

    await expect(client.pauseDownload({ downloadId: 'a1' })).rejects.toMatchObject({ kind: 'rejected' });
  });

  describe.each(['pauseDownload', 'resumeDownload', 'removeDownload'] as const)('%s', (methodName) => {
    test.each(['', 'all', 'recently-active'])('sends nothing for the id "%s"', async (downloadId) => {
      const { client, requests } = connectTransmission();

      await expect(client[methodName]({ downloadId })).rejects.toMatchObject({ kind: 'rejected' });
      expect(requests).toEqual([]);
    });
  });
});
