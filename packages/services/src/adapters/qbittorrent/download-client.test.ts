import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { measurePollingBytes } from '@test/adapters/polling-traffic';
import { connectQbittorrent } from '@test/adapters/qbittorrent';
import { getDownloadClient } from '@test/get-download-client';

import { qbittorrentDefinition } from './definition';

const MAIN_DATA_PATH = '/api/v2/sync/maindata';

afterEach(() => jest.useRealTimers());

describe('listDownloads', () => {
  test('follows the server through deltas', async () => {
    jest.useFakeTimers();
    const { qbittorrent } = createFakeStack().services;
    const connectClient = () => getDownloadClient(connectFakeServer(qbittorrentDefinition, qbittorrent).adapter);
    const client = connectClient();
    const firstDownloads = await client.listDownloads();

    jest.advanceTimersByTime(10_000);
    const downloads = await client.listDownloads();

    expect(downloads).not.toEqual(firstDownloads);
    expect(downloads).toEqual(await connectClient().listDownloads());
  });

  test('gives each of three overlapping calls its own cursor', async () => {
    const { client, requests } = connectQbittorrent({ isLoginWaived: true, credentials: {} });

    await Promise.all([client.listDownloads(), client.listDownloads(), client.listDownloads()]);

    expect(requests.map(({ url }) => new URL(url).search)).toEqual(['?rid=0', '?rid=1', '?rid=2']);
  });

  test('repeats the cursor after a failed call', async () => {
    const respond = jest
      .fn(() => Response.json({ rid: 8 }))
      .mockReturnValueOnce(Response.json({ rid: 7, full_update: true }))
      .mockReturnValueOnce(new Response(null, { status: 502 }));
    const overrides = new Hono();
    overrides.get(MAIN_DATA_PATH, respond);
    const { client, requests } = connectQbittorrent({ overrides });

    await Promise.allSettled([client.listDownloads(), client.listDownloads(), client.listDownloads()]);

    expect(requests.slice(-2).map(({ url }) => new URL(url).search)).toEqual(['?rid=7', '?rid=7']);
  });

  test('keeps a row with missing, null or unknown fields and drops an unusable one', async () => {
    const torrents = { a1: { name: null, size: '12', state: 'futureState', futureField: 1 }, b2: null };
    const { client } = connectQbittorrent({
      overrides: overrideResponse(MAIN_DATA_PATH, { rid: 1, full_update: true, torrents }),
    });

    expect(await client.listDownloads()).toMatchObject([{ id: 'a1', title: 'a1', sizeBytes: 0, progress: 0 }]);
  });

  test('transfers under 60 kB a minute with 2,000 torrents, 5 of them active', async () => {
    jest.useFakeTimers();
    const { qbittorrent } = createFakeStack({ extraTorrentCount: 2000 }).services;

    expect(await measurePollingBytes(qbittorrentDefinition, qbittorrent)).toBeLessThan(60_000);
  });
});

describe('actions', () => {
  test.each([
    ['4.6.7', 'pauseDownload', 'pause'],
    ['4.6.7', 'resumeDownload', 'resume'],
    ['5.1.0', 'pauseDownload', 'stop'],
    ['5.1.0', 'resumeDownload', 'start'],
    ['5.3.2', 'pauseDownload', 'stop'],
    ['5.3.2', 'resumeDownload', 'start'],
  ] as const)('on %s, %s posts to torrents/%s', async (version, methodName, action) => {
    const { client, requests } = connectQbittorrent({ version });

    await client[methodName]({ downloadId: 'A1' });

    expect(requests.at(-1)).toMatchObject({ url: `http://service.test/api/v2/torrents/${action}`, body: 'hashes=a1' });
  });

  test.each([
    [undefined, 'hashes=a1&deleteFiles=false'],
    [true, 'hashes=a1&deleteFiles=true'],
  ])('removeDownload with shouldDeleteFiles=%s sends %s', async (shouldDeleteFiles, expectedBody) => {
    const { client, requests } = connectQbittorrent();

    await client.removeDownload({ downloadId: 'a1', shouldDeleteFiles });

    expect(requests.at(-1)?.body).toBe(expectedBody);
  });

  describe.each(['pauseDownload', 'resumeDownload', 'removeDownload'] as const)('%s', (methodName) => {
    test.each(['', 'all', 'a1|b2'])('sends nothing for the id "%s"', async (downloadId) => {
      const { client, requests } = connectQbittorrent();

      await expect(client[methodName]({ downloadId })).rejects.toMatchObject({ kind: 'rejected' });
      expect(requests).toEqual([]);
    });
  });
});
