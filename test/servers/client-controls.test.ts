import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { DownloadClient, DownloadItem } from '@media-control/services/model/download-client';

import { createNodeAdapter } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { TORRENT_CLIENTS } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import type { TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

function createMagnetLink() {
  const infoHash = randomBytes(20).toString('hex');
  return { infoHash, link: `magnet:?xt=urn:btih:${infoHash}&dn=Ringfall` };
}

describe.each(TORRENT_CLIENTS)('$definition.displayName', ({ definition, startServer }) => {
  let server: TorrentServer;
  let client: DownloadClient;

  async function addTorrent(progress = 0.4) {
    const torrent = createTorrentFixture({ progress });
    await server.addTorrent(torrent);
    return torrent;
  }

  function waitForDownload(infoHash: string, isExpected: (download: DownloadItem) => boolean) {
    return waitUntil(
      async () => (await client.listDownloads()).find(({ id }) => id === infoHash),
      (download) => download !== undefined && isExpected(download),
    );
  }

  beforeAll(async () => {
    server = await startServer();
    client = getDownloadClient(createNodeAdapter(definition, server));
  });
  afterAll(() => server.stop());

  test('describes a torrent that has no peers', async () => {
    const { infoHash } = await addTorrent(0.4);

    expect(await waitForDownload(infoHash, ({ torrent }) => Boolean(torrent?.availability))).toMatchObject({
      path: server.downloadDirectory,
      torrent: { seedCount: 0, peerCount: 0, availability: expect.closeTo(0.4) },
    });
  });

  test('adds a magnet link, which waits for its metadata', async () => {
    const { infoHash, link } = createMagnetLink();

    await client.addDownload({ link });

    expect(await waitForDownload(infoHash, ({ state }) => state === 'downloading')).toMatchObject({
      phase: 'fetchingMetadata',
    });
  });

  test('reports a duplicate link', async () => {
    const { infoHash } = await addTorrent();

    await expect(client.addDownload({ link: `magnet:?xt=urn:btih:${infoHash}` })).rejects.toMatchObject({
      details: { reason: 'alreadyAdded' },
    });
  });

  test('pauses all downloads and keeps seeding', async () => {
    const [download, seed] = await Promise.all([addTorrent(0.4), addTorrent(1)]);
    await waitForDownload(seed.infoHash, ({ state }) => state === 'seeding');

    await client.pauseAllDownloads();

    await waitForDownload(download.infoHash, ({ state }) => state === 'paused');
    expect(await server.findTorrent(seed.infoHash)).toMatchObject({ isPaused: false });
  });

  test('resumes all downloads', async () => {
    const { infoHash } = await addTorrent();
    await client.pauseAllDownloads();
    await waitForDownload(infoHash, ({ state }) => state === 'paused');

    await client.resumeAllDownloads();

    await waitForDownload(infoHash, ({ state }) => state !== 'paused');
    expect(await server.findTorrent(infoHash)).toMatchObject({ isPaused: false });
  });

  test('sets a speed limit', async () => {
    await client.setSpeedLimit({ speedLimitBps: 2e6 });

    // qBittorrent stores whole KiB.
    expect((await client.getStatus()).speedLimitBps).toBeCloseTo(2e6, -4);
  });

  test('removes a speed limit', async () => {
    await client.setSpeedLimit({ speedLimitBps: 2e6 });

    await client.setSpeedLimit({});

    expect((await client.getStatus()).speedLimitBps).toBeUndefined();
  });

  test('reports its free space', async () => {
    const { freeBytes } = await waitUntil(
      () => client.getStatus(),
      (status) => Boolean(status.freeBytes),
    );

    expect(freeBytes).toBeGreaterThan(1e6);
  });

  test('lists the category of an added link', async () => {
    const { infoHash, link } = createMagnetLink();

    await client.addDownload({ link, category: 'films' });

    await waitForDownload(infoHash, ({ category }) => category === 'films');
    expect(await client.listCategories?.()).toContain('films');
  });

  test('moves a download to another category', async () => {
    await client.addDownload({ link: createMagnetLink().link, category: 'series' });
    const { infoHash } = await addTorrent();

    await client.setCategory?.({ downloadId: infoHash, category: 'series' });

    expect(await waitForDownload(infoHash, ({ category }) => category !== undefined)).toMatchObject({
      category: 'series',
    });
  });

  test('finds new data on disk in a recheck', async () => {
    const { infoHash, name, content } = await addTorrent(0.4);
    await writeFile(join(server.downloadDirectory, name), content);

    await client.recheckDownload?.({ downloadId: infoHash });

    expect(await waitForDownload(infoHash, ({ state }) => state === 'seeding')).toMatchObject({ progress: 1 });
  });

  test('accepts a reannounce', async () => {
    const { infoHash } = await addTorrent();

    await expect(client.reannounceDownload?.({ downloadId: infoHash })).resolves.toBeUndefined();
  });
});
