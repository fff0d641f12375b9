import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import type { Duplex } from 'node:stream';
import { promisify } from 'node:util';

import { createNodePinnedTls } from '@dev/node/node-pinned-tls';

import { createSelfSignedCertificate } from './certificate';
import { closeServers, startHttpsServer } from './pinned-tls/start-https-server';

const certificate = createSelfSignedCertificate();
const pinnedTls = createNodePinnedTls();

afterEach(closeServers);

function startProxy(port: number, fingerprint = certificate.fingerprint): Promise<number> {
  return pinnedTls.startProxy('127.0.0.1', port, fingerprint);
}

function upgradeConnection(port: number): Promise<Duplex> {
  return new Promise((resolve, reject) => {
    request({ host: '127.0.0.1', port, headers: { Connection: 'Upgrade', Upgrade: 'websocket' } })
      .on('upgrade', (_response, socket) => resolve(socket))
      .on('error', reject)
      .end();
  });
}

test('probes an untrusted certificate', async () => {
  const { port } = await startHttpsServer({ certificate });

  expect(await pinnedTls.probeCertificate('127.0.0.1', port)).toEqual({
    fingerprint: certificate.fingerprint,
    isTrustedBySystem: false,
  });
});

test("forwards a request with the server's Host", async () => {
  const { port, requests } = await startHttpsServer({ certificate });

  await fetch(`http://127.0.0.1:${await startProxy(port)}`, { method: 'POST', body: 'Amélie' });

  expect(requests).toMatchObject([{ host: `127.0.0.1:${port}`, body: 'Amélie' }]);
});

test('relays both directions after a WebSocket upgrade', async () => {
  const { server, port } = await startHttpsServer({ certificate });
  server.on('upgrade', (_request, serverSocket: Duplex) => {
    serverSocket.write('HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
    serverSocket.pipe(serverSocket);
  });

  const socket = await upgradeConnection(await startProxy(port));
  socket.write('frame');

  expect(await once(socket.setEncoding('utf8'), 'data')).toEqual(['frame']);
});

test('forwards no upgrade to another certificate', async () => {
  const { port, requests } = await startHttpsServer({ certificate });

  await expect(upgradeConnection(await startProxy(port, '0'.repeat(64)))).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(requests).toEqual([]);
});

test('starts one proxy for two parallel calls', async () => {
  const { port } = await startHttpsServer({ certificate });

  const [firstPort, secondPort] = await Promise.all([startProxy(port), startProxy(port)]);

  expect(secondPort).toBe(firstPort);
});

test('refuses connections after stopProxy', async () => {
  const localPort = await startProxy((await startHttpsServer({ certificate })).port);

  await pinnedTls.stopProxy(localPort);

  await expect(fetch(`http://127.0.0.1:${localPort}`)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

test('lets a process exit while its proxy is listening', async () => {
  const { port } = await startHttpsServer({ certificate, handleRequest: (_, response) => response.end('v5.1.0') });
  const commandArguments = [
    require.resolve('@dev/query-service/main'),
    'qbittorrent',
    `https://127.0.0.1:${port}`,
    'testConnection',
  ];

  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', ...commandArguments], {
    env: { ...process.env, SERVICE_CREDENTIALS: JSON.stringify({ certificateFingerprint: certificate.fingerprint }) },
  });

  expect(JSON.parse(stdout)).toEqual({ version: '5.1.0' });
});
