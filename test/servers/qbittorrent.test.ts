import { qbittorrentDefinition as definition } from '@media-control/services/adapters/qbittorrent/definition';
import { transmissionDefinition } from '@media-control/services/adapters/transmission/definition';
import { range } from 'es-toolkit/math/range';

import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';

import { createServerGroup } from './server-group';
import { startNginx } from './start-nginx';
import { startQbittorrent } from './start-qbittorrent';
import { TORRENT_SERVER_CREDENTIALS as credentials } from './torrent-server';

const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

test('reports the ban that follows five wrong passwords', async () => {
  const { url } = await addServer(startQbittorrent());
  const wrongConnection = { url, credentials: { ...credentials, password: 'wrong' } };
  await Promise.allSettled(range(5).map(() => createNodeAdapter(definition, wrongConnection).testConnection()));

  await expect(createNodeAdapter(definition, { url, credentials }).testConnection()).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'addressBanned' },
  });
});

test('reports a remapped port as a host rule, not as a wrong password', async () => {
  const server = await addServer(startQbittorrent());
  const { url } = await addServer(startNginx(server.url, { upstreamHost: '$http_host' }));

  await expect(createNodeAdapter(definition, { url, credentials }).testConnection()).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'hostNotAllowed' },
  });
});

test('signs in behind a proxy that has other Basic credentials', async () => {
  const proxyCredentials = { username: 'proxy', password: 'secret' };
  const server = await addServer(startQbittorrent());
  const { url } = await addServer(startNginx(server.url, { basicCredentials: proxyCredentials }));
  const adapter = createNodeAdapter(definition, { url, credentials, proxyCredentials });

  expect(await adapter.testConnection()).toHaveProperty('version');
});

test('is not taken for Transmission', async () => {
  const http = createNodeHttpClient(await addServer(startQbittorrent()));

  await expect(transmissionDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'rejected' });
});
