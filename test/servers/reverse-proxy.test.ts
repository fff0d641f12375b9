import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { createSelfSignedCertificate } from './certificate';
import { createServerGroup } from './server-group';
import { type NginxOptions, startNginx } from './start-nginx';
import { REFERENCE_TORRENT_CLIENTS } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import { TORRENT_SERVER_CREDENTIALS as credentials, type TorrentServer } from './torrent-server';
import { waitForState } from './wait-for-download';

const certificate = createSelfSignedCertificate();
const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

describe.each(REFERENCE_TORRENT_CLIENTS)('$definition.displayName behind nginx', ({ definition, startServer }) => {
  let server: TorrentServer;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  describe.each<{ feature: string; proxy: NginxOptions }>([
    { feature: 'a base path', proxy: { basePath: '/apps/torrents' } },
    { feature: 'Basic auth', proxy: { basicCredentials: credentials } },
    { feature: 'a required header', proxy: { requiredHeaders: { 'X-Access': 'key' } } },
    { feature: 'a self-signed certificate', proxy: { certificate } },
  ])('with $feature', ({ proxy }) => {
    async function startProxiedConnection() {
      const { url } = await addServer(startNginx(server.url, proxy));
      return {
        url,
        credentials,
        fingerprint: proxy.certificate?.fingerprint,
        customHeaders: proxy.requiredHeaders,
        proxyCredentials: proxy.basicCredentials,
      };
    }

    test('is recognised without its credential', async () => {
      const http = createNodeHttpClient(await startProxiedConnection());

      expect(await definition.probeIdentity(http)).toEqual({});
    });

    test('pauses a torrent and lists it as paused', async () => {
      const client = getDownloadClient(createNodeAdapter(definition, await startProxiedConnection()));
      const torrent = createTorrentFixture();
      await server.addTorrent(torrent);

      await client.pauseDownload({ downloadId: torrent.infoHash });

      await waitForState(client, torrent.infoHash, 'paused');
      expect(await server.findTorrent(torrent.infoHash)).toMatchObject({ isPaused: true });
    });
  });

  describe.each([
    { secret: 'Basic credentials', proxy: { basicCredentials: { username: 'proxy', password: 'secret' } } },
    { secret: 'required header', proxy: { requiredHeaders: { 'X-Access': 'key' } } },
  ])("without the proxy's $secret", ({ proxy }) => {
    test('fails the probe with proxyLogin', async () => {
      const { url } = await addServer(startNginx(server.url, proxy));

      await expect(definition.probeIdentity(createNodeHttpClient({ url }))).rejects.toMatchObject({
        kind: 'proxyLogin',
      });
    });

    test('fails an authenticated call with proxyLogin', async () => {
      const { url } = await addServer(startNginx(server.url, proxy));
      const adapter = createNodeAdapter(definition, { url, credentials });

      await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'proxyLogin' });
    });
  });

  test('reports a missing base path as not found', async () => {
    const nginx = await addServer(startNginx(server.url, { basePath: '/torrents' }));
    const http = createNodeHttpClient({ url: new URL(nginx.url).origin });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject({ details: { reason: 'notFound' } });
  });

  test('sends no request to a self-signed certificate that is not pinned', async () => {
    const nginx = await addServer(startNginx(server.url, { certificate }));
    const adapter = createNodeAdapter(definition, { url: nginx.url, credentials });

    await expect(adapter.testConnection()).rejects.toMatchObject({
      kind: 'certificate',
      details: { presentedFingerprint: certificate.fingerprint },
    });
    expect(await nginx.readAccessLog()).toEqual([]);
  });

  test('sends no request after the pinned certificate is replaced', async () => {
    const nginx = await addServer(startNginx(server.url, { certificate }));
    const adapter = createNodeAdapter(definition, {
      url: nginx.url,
      credentials,
      fingerprint: certificate.fingerprint,
    });
    await adapter.testConnection();
    const replacement = createSelfSignedCertificate();
    await nginx.replaceCertificate(replacement);
    const earlierRequests = await nginx.readAccessLog();

    await expect(adapter.testConnection()).rejects.toMatchObject({
      kind: 'certificate',
      details: { reason: 'certificateChanged', presentedFingerprint: replacement.fingerprint },
    });
    expect(earlierRequests).not.toEqual([]);
    expect(await nginx.readAccessLog()).toEqual(earlierRequests);
  });
});
