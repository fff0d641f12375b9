import { transmissionDefinition as definition } from '@media-control/services/adapters/transmission/definition';
import { range } from 'es-toolkit/math/range';

import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';
import { runQuery } from '@dev/query-service/run-query';

import { createServerGroup } from './server-group';
import { startNginx } from './start-nginx';
import { startTransmission } from './start-transmission';
import { TORRENT_SERVER_CREDENTIALS as credentials } from './torrent-server';

const NO_PASSWORD_SETTINGS = { 'rpc-authentication-required': false };
const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

test.each(['', '/transmission', '/transmission/web/', '/transmission/rpc'])(
  'connects from a pasted address that ends in "%s"',
  async (path) => {
    const { url } = await addServer(startTransmission());

    const { output } = await runQuery(['transmission', url + path, 'testConnection'], JSON.stringify(credentials));

    expect(JSON.parse(output)).toHaveProperty('version');
  },
);

test('connects to a daemon that has no password', async () => {
  const { url } = await addServer(startTransmission(NO_PASSWORD_SETTINGS));

  expect(await createNodeAdapter(definition, { url }).testConnection()).toHaveProperty('version');
});

test('connects when rpc-url replaces /transmission', async () => {
  const { url } = await addServer(startTransmission({ 'rpc-url': '/torrents/' }));
  const adapter = createNodeAdapter(definition, { url: `${url}/torrents`, credentials });

  expect(await adapter.testConnection()).toHaveProperty('version');
});

test("connects when a proxy's base path replaces /transmission", async () => {
  const server = await addServer(startTransmission());
  const { url } = await addServer(startNginx(`${server.url}/transmission`, { basePath: '/torrents' }));

  expect(await createNodeAdapter(definition, { url, credentials }).testConnection()).toHaveProperty('version');
});

test("names the conflict when a proxy's Basic credentials displace the daemon's", async () => {
  const proxyCredentials = { username: 'proxy', password: 'secret' };
  const server = await addServer(startTransmission());
  const { url } = await addServer(startNginx(server.url, { basicCredentials: proxyCredentials }));
  const adapter = createNodeAdapter(definition, { url, credentials, proxyCredentials });

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'authorizationHeaderInUse' } });
});

test('reports an address outside rpc-whitelist as a host rule', async () => {
  const server = await addServer(startTransmission({ 'rpc-whitelist': '127.0.0.2' }));

  await expect(createNodeAdapter(definition, server).testConnection()).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'hostNotAllowed' },
  });
});

test('reports a name outside rpc-host-whitelist as a host rule', async () => {
  const server = await addServer(startTransmission(NO_PASSWORD_SETTINGS));
  const { url } = await addServer(startNginx(server.url, { upstreamHost: 'torrents.test' }));

  await expect(createNodeAdapter(definition, { url }).testConnection()).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'hostNotAllowed', status: 421 },
  });
});

test('reports the lock-out that follows 100 requests without a credential', async () => {
  const server = await addServer(startTransmission({ 'anti-brute-force-enabled': true }));
  const http = createNodeHttpClient(server);
  await Promise.all(range(100).map(() => definition.probeIdentity(http)));

  await expect(createNodeAdapter(definition, server).testConnection()).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'addressBanned' },
  });
});
