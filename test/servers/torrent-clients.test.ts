import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { DownloadItem } from '@media-control/services/model/download-client';
import { memoize } from 'es-toolkit/function/memoize';

import { createNodeAdapter } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { createServerGroup } from './server-group';
import { startFileServer } from './start-file-server';
import { startWebSeed } from './start-web-seed';
import { TORRENT_CLIENTS, type TorrentClient } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import { waitForDownload, waitForState } from './wait-for-download';
import { waitUntil } from './wait-until';

// aria2 has no categories, recheck or reannounce, never deletes files, and reports no availability or free space.
const FULL_FEATURED_CLIENTS = TORRENT_CLIENTS.filter(({ definition }) => definition.type !== 'aria2');

const { addServer, stopServers } = createServerGroup();

/** Starts each client once for the whole file. */
const connectClient = memoize(async ({ definition, startServer }: TorrentClient) => {
  const server = await addServer(startServer());

  async function addTorrent(torrent = createTorrentFixture()) {
    await server.addTorrent(torrent);
    return { ...torrent, filePath: join(server.downloadDirectory, torrent.name) };
  }

  return { server, client: getDownloadClient(createNodeAdapter(definition, server)), addTorrent };
});

function createMagnetLink() {
  const infoHash = randomBytes(20).toString('hex');
  return { infoHash, link: `magnet:?xt=urn:btih:${infoHash}&dn=Ringfall` };
}

function isTransferring(download: DownloadItem | undefined, minimumProgress: number) {
  return download !== undefined && download.progress > minimumProgress && download.speedBps > 0;
}

afterAll(stopServers);

describe.each(TORRENT_CLIENTS)('$definition.displayName', (torrentClient) => {
  test('lists a partly present torrent that has no peers', async () => {
    const { server, client, addTorrent } = await connectClient(torrentClient);

    const { infoHash, content } = await addTorrent(createTorrentFixture({ progress: 0.4 }));
    await waitForDownload(client, infoHash, (download) => Number(download?.progress) > 0.395);

    expect(await waitForState(client, infoHash, 'downloading')).toMatchObject({
      sizeBytes: content.length,
      progress: expect.closeTo(0.4),
      speedBps: 0,
      etaSec: undefined,
      phase: undefined,
      path: server.downloadDirectory,
      torrent: { seedCount: 0, peerCount: 0 },
    });
  });

  test('follows the progress of a running download', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    const webSeed = await addServer(startWebSeed({ progress: 0.4 }));
    const { infoHash } = await addTorrent(webSeed.torrent);

    const download = await waitForDownload(client, infoHash, (item) => isTransferring(item, 0.405));

    expect(download?.state).toBe('downloading');
  });

  test('adds a magnet link, which waits for its metadata', async () => {
    const { client } = await connectClient(torrentClient);
    const { infoHash, link } = createMagnetLink();

    await client.addDownload({ link });

    expect(await waitForState(client, infoHash, 'downloading')).toMatchObject({
      title: 'Ringfall',
      phase: 'fetchingMetadata',
    });
  });

  test('adds a torrent from a URL', async () => {
    const { client } = await connectClient(torrentClient);
    const { infoHash, name, metainfo } = createTorrentFixture();
    const { url } = await addServer(startFileServer('release.torrent', metainfo));

    await client.addDownload({ link: url });

    expect(await waitForState(client, infoHash, 'downloading')).toMatchObject({ title: name });
  });

  test('reports a duplicate link', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    const { infoHash } = await addTorrent();

    await expect(client.addDownload({ link: `magnet:?xt=urn:btih:${infoHash}` })).rejects.toMatchObject({
      details: { reason: 'alreadyAdded' },
    });
  });

  test('keeps seeding when all downloads are paused', async () => {
    const { server, client, addTorrent } = await connectClient(torrentClient);
    const [download, seed] = await Promise.all([addTorrent(), addTorrent(createTorrentFixture({ progress: 1 }))]);
    await waitForState(client, seed.infoHash, 'seeding');

    await client.pauseAllDownloads();

    await waitForState(client, download.infoHash, 'paused');
    expect(await server.findTorrent(seed.infoHash)).toMatchObject({ isPaused: false });
  });

  test('keeps the file of a removed torrent', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    const { infoHash, filePath, content } = await addTorrent(createTorrentFixture({ progress: 1 }));
    await waitForState(client, infoHash, 'seeding');

    await client.removeDownload({ downloadId: infoHash });

    await waitForDownload(client, infoHash, (download) => download === undefined);
    expect(content.equals(await readFile(filePath))).toBe(true);
  });
});

describe.each(FULL_FEATURED_CLIENTS)('optional features of $definition.displayName', (torrentClient) => {
  test('deletes the file of a removed torrent on request', async () => {
    const { server, client, addTorrent } = await connectClient(torrentClient);
    const { infoHash, filePath } = await addTorrent();

    await client.removeDownload({ downloadId: infoHash, shouldDeleteFiles: true });

    await waitUntil(() => !existsSync(filePath));
    expect(await server.findTorrent(infoHash)).toBeUndefined();
  });

  test('reports the availability of a torrent that has no peers', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    const { infoHash } = await addTorrent(createTorrentFixture({ progress: 0.4 }));

    const download = await waitForDownload(client, infoHash, (item) => Boolean(item?.torrent?.availability));

    expect(download?.torrent?.availability).toBeCloseTo(0.4);
  });

  test('reports its free space', async () => {
    const { client } = await connectClient(torrentClient);

    const freeBytes = await waitUntil(async () => (await client.getStatus()).freeBytes);

    expect(freeBytes).toBeGreaterThan(1e6);
  });

  test('lists the category of an added link', async () => {
    const { client } = await connectClient(torrentClient);
    const { infoHash, link } = createMagnetLink();

    await client.addDownload({ link, category: 'films' });

    await waitForDownload(client, infoHash, (download) => download?.category === 'films');
    expect(await client.listCategories?.()).toContain('films');
  });

  test('moves a download to another category', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    await client.addDownload({ link: createMagnetLink().link, category: 'series' });
    const { infoHash } = await addTorrent();

    await client.setCategory?.({ downloadId: infoHash, category: 'series' });

    const download = await waitForDownload(client, infoHash, (item) => item?.category !== undefined);
    expect(download?.category).toBe('series');
  });

  test('finds new data on disk in a recheck', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    const { infoHash, filePath, content } = await addTorrent(createTorrentFixture({ progress: 0.4 }));
    await writeFile(filePath, content);

    await client.recheckDownload?.({ downloadId: infoHash });

    // Deluge updates the state before the progress.
    await waitForDownload(client, infoHash, (download) => download?.progress === 1);
    expect(await waitForState(client, infoHash, 'seeding')).toMatchObject({ progress: 1 });
  });

  test('accepts a reannounce', async () => {
    const { client, addTorrent } = await connectClient(torrentClient);
    const { infoHash } = await addTorrent();

    await expect(client.reannounceDownload?.({ downloadId: infoHash })).resolves.toBeUndefined();
  });
});
