import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BasicCredentials } from '@media-control/services/http/basic-auth';
import type { DownloadClient, DownloadState } from '@media-control/services/model/download-client';

import { createNodeAdapter, createNodeHttpClient, type NodeConnection } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { createSelfSignedCertificate } from './certificate';
import { createServerGroup } from './server-group';
import { type NginxOptions, startNginx } from './start-nginx';
import { startWebSeed } from './start-web-seed';
import { TORRENT_CLIENTS } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import { TORRENT_SERVER_CREDENTIALS, type TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

const ROUTES: { route: string; proxy?: NginxOptions; refusalKind: string }[] = [
  { route: 'directly', refusalKind: 'unauthorised' },
  { route: 'behind a base path', proxy: { basePath: '/apps/torrents' }, refusalKind: 'unauthorised' },
  { route: 'behind Basic auth', proxy: { basicCredentials: TORRENT_SERVER_CREDENTIALS }, refusalKind: 'proxyLogin' },
  { route: 'behind a required header', proxy: { requiredHeaders: { 'X-Access': 'key' } }, refusalKind: 'unauthorised' },
  {
    route: 'behind a self-signed certificate',
    proxy: { certificate: createSelfSignedCertificate() },
    refusalKind: 'unauthorised',
  },
];

describe.each(TORRENT_CLIENTS)('$definition.displayName', ({ definition, startServer }) => {
  describe.each(ROUTES)('$route', ({ proxy, refusalKind }) => {
    const { addServer, stopServers } = createServerGroup();
    let server: TorrentServer;
    let url: string;
    let client: DownloadClient;

    function createConnection(credentials: BasicCredentials): NodeConnection {
      return {
        url,
        credentials,
        fingerprint: proxy?.certificate?.fingerprint,
        customHeaders: proxy?.requiredHeaders,
        proxyCredentials: proxy?.basicCredentials && credentials,
      };
    }

    async function addTorrent(torrent = createTorrentFixture()) {
      await server.addTorrent(torrent);
      return { ...torrent, filePath: join(server.downloadDirectory, torrent.name) };
    }

    async function findDownload(infoHash: string) {
      return (await client.listDownloads()).find(({ id }) => id === infoHash);
    }

    function waitForState(infoHash: string, expectedState: DownloadState) {
      return waitUntil(
        () => findDownload(infoHash),
        (download) => download?.state === expectedState,
      );
    }

    function waitForTransfer(infoHash: string, minimumProgress: number) {
      return waitUntil(
        () => findDownload(infoHash),
        (download) => download !== undefined && download.progress > minimumProgress && download.speedBps > 0,
      );
    }

    function waitForRemoval(infoHash: string) {
      return waitUntil(
        () => server.findTorrent(infoHash),
        (torrent) => torrent === undefined,
      );
    }

    beforeAll(async () => {
      server = await addServer(startServer());
      ({ url } = proxy ? await addServer(startNginx(server.url, proxy)) : server);
      client = getDownloadClient(createNodeAdapter(definition, createConnection(server.credentials)));
    });
    afterAll(stopServers);

    test('is recognised without its credential', async () => {
      const http = createNodeHttpClient(createConnection(server.credentials));

      expect(await definition.probeIdentity(http)).toEqual({});
    });

    test('reports its version', async () => {
      const adapter = createNodeAdapter(definition, createConnection(server.credentials));

      expect(await adapter.testConnection()).toEqual({ version: expect.stringMatching(/^\d+\.\d+\S*$/) });
    });

    test('refuses a wrong password', async () => {
      const adapter = createNodeAdapter(definition, createConnection({ ...server.credentials, password: 'wrong' }));

      await expect(adapter.testConnection()).rejects.toMatchObject({ kind: refusalKind });
    });

    test('lists a partly present torrent that has no peers', async () => {
      const { infoHash, name, content } = await addTorrent(createTorrentFixture({ progress: 0.4 }));

      expect(await waitForState(infoHash, 'downloading')).toMatchObject({
        title: name,
        sizeBytes: content.length,
        progress: expect.closeTo(0.4),
        speedBps: 0,
        etaSec: undefined,
        completedAtMs: undefined,
        lastProgressAtMs: expect.any(Number),
      });
    });

    test('follows the progress of a running download', async () => {
      const webSeed = await addServer(startWebSeed({ progress: 0.4 }));
      const { infoHash } = await addTorrent(webSeed.torrent);

      const download = await waitForTransfer(infoHash, 0.405);

      expect(download?.state).toBe('downloading');
      expect((await server.findTorrent(infoHash))?.progress).toBeGreaterThan(0.405);
    });

    test('pauses only the chosen torrent', async () => {
      const [{ infoHash }, otherTorrent] = await Promise.all([addTorrent(), addTorrent()]);

      await client.pauseDownload({ downloadId: infoHash });

      await waitForState(infoHash, 'paused');
      expect(await server.findTorrent(infoHash)).toMatchObject({ isPaused: true });
      expect(await server.findTorrent(otherTorrent.infoHash)).toMatchObject({ isPaused: false });
    });

    test('resumes a paused torrent', async () => {
      const { infoHash } = await addTorrent();
      await client.pauseDownload({ downloadId: infoHash });
      await waitForState(infoHash, 'paused');

      await client.resumeDownload({ downloadId: infoHash });

      await waitForState(infoHash, 'downloading');
      expect(await server.findTorrent(infoHash)).toMatchObject({ isPaused: false });
    });

    test('removes a torrent and keeps its file', async () => {
      const { infoHash, filePath, content } = await addTorrent(createTorrentFixture({ progress: 1 }));
      await waitForState(infoHash, 'seeding');

      await client.removeDownload({ downloadId: infoHash });

      await waitForRemoval(infoHash);
      expect(await findDownload(infoHash)).toBeUndefined();
      expect(content.equals(await readFile(filePath))).toBe(true);
    });

    test('removes a torrent and deletes its file on request', async () => {
      const { infoHash, filePath } = await addTorrent();

      await client.removeDownload({ downloadId: infoHash, shouldDeleteFiles: true });

      await waitUntil(() => !existsSync(filePath));
      expect(await waitForRemoval(infoHash)).toBeUndefined();
    });
  });
});
