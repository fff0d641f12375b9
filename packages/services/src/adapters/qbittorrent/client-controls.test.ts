import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { connectQbittorrent } from '@test/adapters/qbittorrent';
import { getDownloadClient } from '@test/get-download-client';

import { qbittorrentDefinition } from './definition';

const INFO_HASH = 'ab'.repeat(20);
const MAGNET_LINK = `magnet:?xt=urn:btih:${INFO_HASH}&dn=Ringfall`;

function connectFakeStack() {
  const { adapter, requests } = connectFakeServer(qbittorrentDefinition, createFakeStack().services.qbittorrent);
  return { client: getDownloadClient(adapter), requests };
}

function connectWithTorrents(torrents: object, otherRoutes = new Hono()) {
  const overrides = overrideResponse('/api/v2/sync/maindata', { rid: 1, full_update: true, torrents });
  overrides.route('/', otherRoutes);
  return connectQbittorrent({ overrides });
}

describe('details', () => {
  test('reports the swarm of a torrent without seeds', async () => {
    const { client } = connectWithTorrents({ a1: { num_seeds: 0, num_leechs: 2, availability: 0.4, private: true } });

    expect(await client.listDownloads()).toMatchObject([
      { torrent: { seedCount: 0, peerCount: 2, availability: 0.4, isPrivate: true } },
    ]);
  });

  test('reports a magnet link that waits for metadata', async () => {
    const { client } = connectWithTorrents({ a1: { state: 'metaDL' } });

    expect(await client.listDownloads()).toMatchObject([{ state: 'downloading', phase: 'fetchingMetadata' }]);
  });

  test("finds the cause of an error in the torrent's log entry", async () => {
    const log = overrideResponse('/api/v2/log/main', [
      { id: 1, message: 'File error alert. Torrent: "Ringfall". Reason: "No space left on device"' },
      { id: 2, message: 'File error alert. Torrent: "Whorl". Reason: "Permission denied"' },
    ]);
    const { client } = connectWithTorrents({ a1: { name: 'Ringfall', state: 'error' } }, log);

    expect(await client.listDownloads()).toMatchObject([{ failure: { cause: 'diskFull' } }]);
  });

  test('lists a failed torrent when the log cannot be read', async () => {
    const { client } = connectWithTorrents({ a1: { state: 'error' } }, overrideResponse('/api/v2/log/main', {}, 500));

    expect(await client.listDownloads()).toMatchObject([{ failure: { cause: 'unknown' } }]);
  });
});

describe('client-wide controls', () => {
  const torrents = {
    a1: { state: 'stalledDL' },
    b2: { state: 'queuedDL' },
    c3: { state: 'stoppedDL' },
    d4: { state: 'stalledUP' },
    e5: { state: 'stoppedUP' },
  };

  test.each([
    ['pauseAllDownloads', 'hashes=a1%7Cb2'],
    ['resumeAllDownloads', 'hashes=c3'],
  ] as const)('%s leaves finished torrents alone', async (methodName, expectedBody) => {
    const { client, requests } = connectWithTorrents(torrents);

    await client[methodName]();

    expect(requests.at(-1)?.body).toBe(expectedBody);
  });

  test.each([2e6, undefined])('reports the speed limit after a change to %s', async (speedLimitBps) => {
    const { client } = connectFakeStack();
    await client.setSpeedLimit({ speedLimitBps: 1e6 });
    await client.getStatus();

    await client.setSpeedLimit({ speedLimitBps });

    expect(await client.getStatus()).toEqual({ isPaused: false, speedLimitBps, freeBytes: expect.any(Number) });
  });
});

describe('addDownload', () => {
  test('adds a magnet link to a category', async () => {
    const { client } = connectFakeStack();

    await client.addDownload({ link: MAGNET_LINK, category: 'radarr' });

    expect((await client.listDownloads()).at(-1)).toMatchObject({ id: INFO_HASH, category: 'radarr' });
  });

  test('reports a duplicate', async () => {
    const { client } = connectFakeStack();
    await client.addDownload({ link: MAGNET_LINK });

    await expect(client.addDownload({ link: MAGNET_LINK })).rejects.toMatchObject({
      details: { reason: 'alreadyAdded' },
    });
  });

  test('reports the refusal of version 5.2', async () => {
    const { client } = connectQbittorrent({ overrides: overrideResponse('/api/v2/torrents/add', {}, 409) });

    await expect(client.addDownload({ link: MAGNET_LINK })).rejects.toMatchObject({ kind: 'rejected' });
  });
});

test('lists the categories', async () => {
  expect(await connectFakeStack().client.listCategories?.()).toEqual(['radarr', 'tv-sonarr']);
});

test.each([
  ['setCategory', 'setCategory', 'hashes=a1&category='],
  ['reannounceDownload', 'reannounce', 'hashes=a1'],
  ['recheckDownload', 'recheck', 'hashes=a1'],
  ['retryDownload', 'start', 'hashes=a1'],
] as const)('%s posts to torrents/%s', async (methodName, action, body) => {
  const { client, requests } = connectFakeStack();

  await client[methodName]?.({ downloadId: 'a1' });

  expect(requests.at(-1)).toMatchObject({ url: `http://service.test/api/v2/torrents/${action}`, body });
});
