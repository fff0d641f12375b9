import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';

import { createSelfSignedCertificate } from './certificate';
import { createServerGroup } from './server-group';
import { startNginx } from './start-nginx';
import { TORRENT_CLIENTS } from './torrent-clients';
import { TORRENT_SERVER_CREDENTIALS as credentials, type TorrentServer } from './torrent-server';

const certificate = createSelfSignedCertificate();
const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

describe.each(TORRENT_CLIENTS)('$definition.displayName behind nginx', ({ definition, startServer }) => {
  let server: TorrentServer;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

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
