import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request, type IncomingMessage, type RequestListener, type RequestOptions } from 'node:http';
import { createServer } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { createSelfSignedCertificate } from './certificate';
import {
  closeServers,
  listenOnLoopback,
  startHttpsServer,
  type StartedHttpsServer,
} from './pinned-tls/start-https-server';
import { startJvmPinnedTls, type JvmPinnedTls } from './pinned-tls/start-jvm-pinned-tls';

const certificate = createSelfSignedCertificate();
const trustedCertificate = createSelfSignedCertificate(['DNS:localhost']);
let pinnedTls: JvmPinnedTls;

beforeAll(() => {
  pinnedTls = startJvmPinnedTls(trustedCertificate.certificatePem);
});
afterEach(closeServers);
afterAll(() => pinnedTls.stop());

async function startProxiedServer(
  handleRequest?: RequestListener,
): Promise<StartedHttpsServer & { localPort: number }> {
  const startedServer = await startHttpsServer({ certificate, handleRequest });
  const localPort = await pinnedTls.startProxy('localhost', startedServer.port, certificate.fingerprint);
  return { ...startedServer, localPort };
}

function sendRequest(port: number, options: RequestOptions = {}, body?: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    request({ host: '127.0.0.1', port, agent: false, ...options }, resolve)
      .on('error', reject)
      .end(body);
  });
}

async function fetchText(port: number, options?: RequestOptions, body?: string): Promise<string> {
  return text(await sendRequest(port, options, body));
}

function upgradeConnection(port: number): Promise<Duplex> {
  return new Promise((resolve) => {
    request({ host: '127.0.0.1', port, headers: { Connection: 'Upgrade', Upgrade: 'websocket' } })
      .on('upgrade', (_response, socket) => {
        resolve(socket);
      })
      .end();
  });
}

describe('probeCertificate', () => {
  test('returns the fingerprint of an untrusted certificate', async () => {
    const { port } = await startHttpsServer({ certificate });

    expect(await pinnedTls.probeCertificate('localhost', port)).toEqual({
      fingerprint: certificate.fingerprint,
      isTrustedBySystem: false,
    });
  });

  test.each([
    { host: 'localhost', isTrustedBySystem: true },
    { host: '127.0.0.1', isTrustedBySystem: false },
  ])(
    'reports trust as $isTrustedBySystem for $host when the system trusts a certificate for localhost',
    async ({ host, isTrustedBySystem }) => {
      const { port } = await startHttpsServer({ certificate: trustedCertificate });

      expect(await pinnedTls.probeCertificate(host, port)).toMatchObject({ isTrustedBySystem });
    },
  );

  test('rejects when the server answers in plain HTTP', async () => {
    const port = await listenOnLoopback(createServer((socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')));

    await expect(pinnedTls.probeCertificate('localhost', port)).rejects.toThrow('SSLException');
  });

  test('times out when the server never answers the handshake', async () => {
    const port = await listenOnLoopback(createServer());

    await expect(pinnedTls.probeCertificate('localhost', port)).rejects.toThrow('timed out');
  });
});

describe('pinning', () => {
  test('relays a request to a server with the pinned certificate', async () => {
    const { localPort } = await startProxiedServer();

    expect(await fetchText(localPort)).toBe('ok');
  });

  test('sends no request after the certificate is replaced', async () => {
    const { server, requests, localPort } = await startProxiedServer();
    await fetchText(localPort, { method: 'POST' }, 'before');
    const replacement = createSelfSignedCertificate();
    server.setSecureContext({ cert: replacement.certificatePem, key: replacement.privateKeyPem });

    await expect(fetchText(localPort, { method: 'POST' }, 'after')).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(requests).toMatchObject([{ body: 'before' }]);
  });

  test('sends no request to a certificate that the system trusts but is not pinned', async () => {
    const { port, requests } = await startHttpsServer({ certificate: trustedCertificate });
    const localPort = await pinnedTls.startProxy('localhost', port, certificate.fingerprint);

    await expect(fetchText(localPort)).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(requests).toEqual([]);
  });

  test('accepts a pinned certificate that names another host', async () => {
    const otherHostCertificate = createSelfSignedCertificate(['DNS:nas.example']);
    const { port } = await startHttpsServer({ certificate: otherHostCertificate });
    const localPort = await pinnedTls.startProxy('localhost', port, otherHostCertificate.fingerprint);

    expect(await fetchText(localPort)).toBe('ok');
  });

  test('closes the connection when the handshake times out', async () => {
    const port = await listenOnLoopback(createServer());
    const localPort = await pinnedTls.startProxy('localhost', port, certificate.fingerprint);

    await expect(fetchText(localPort)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});

describe('relaying', () => {
  test.each([
    { host: 'localhost', address: '127.0.0.1', headerHost: 'localhost', serverName: 'localhost' },
    { host: '127.0.0.1', address: '127.0.0.1', headerHost: '127.0.0.1', serverName: false },
    { host: '::1', address: '::1', headerHost: '[::1]', serverName: false },
    { host: '[::1]', address: '::1', headerHost: '[::1]', serverName: false },
  ])('sets Host and SNI for $host', async ({ host, address, headerHost, serverName }) => {
    const { port, requests } = await startHttpsServer({ certificate, address });

    await fetchText(await pinnedTls.startProxy(host, port, certificate.fingerprint));

    expect(requests).toMatchObject([{ host: `${headerHost}:${port}`, serverName }]);
  });

  test('reuses one server connection for a kept-alive client', async () => {
    const { requests, localPort } = await startProxiedServer();
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });

    await fetchText(localPort, { agent });
    await fetchText(localPort, { agent });

    expect(new Set(requests.map(({ clientPort }) => clientPort)).size).toBe(1);
  });

  test.each([
    { bodyType: 'empty', headers: {}, body: '' },
    { bodyType: 'fixed-length', headers: {}, body: 'Amélie' },
    { bodyType: 'chunked', headers: { 'Transfer-Encoding': 'chunked' }, body: 'Amélie' },
  ])('rewrites Host in a request that follows one whose body is $bodyType', async ({ headers, body }) => {
    const { port, requests, localPort } = await startProxiedServer();
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });

    await fetchText(localPort, { agent, method: 'POST', headers }, body);
    await fetchText(localPort, { agent });

    expect(requests).toMatchObject([{ body }, { host: `localhost:${port}` }]);
  });

  test('does not rewrite a body that looks like a request', async () => {
    const { requests, localPort } = await startProxiedServer();
    const body = 'GET / HTTP/1.1\r\nHost: unchanged\r\n\r\n'.repeat(5000);

    await fetchText(localPort, { method: 'POST' }, body);

    expect(requests).toMatchObject([{ body }]);
  });

  test('relays a range request and its partial response', async () => {
    const { localPort } = await startProxiedServer(({ headers }, response) =>
      response.writeHead(206).end(headers.range),
    );

    const response = await sendRequest(localPort, { headers: { Range: 'bytes=100-199' } });

    expect(response.statusCode).toBe(206);
    expect(await text(response)).toBe('bytes=100-199');
  });

  test('relays an 8 MB binary response unchanged', async () => {
    const expectedBody = randomBytes(8_000_000);
    const { localPort } = await startProxiedServer((_request, response) => response.end(expectedBody));

    const body = await buffer(await sendRequest(localPort));

    expect(body.equals(expectedBody)).toBe(true);
  });

  test('delivers a chunk before the response ends', async () => {
    const { localPort } = await startProxiedServer((_request, response) => response.write('first event'));

    const response = await sendRequest(localPort);

    expect(await once(response.setEncoding('utf8'), 'data')).toEqual(['first event']);
  });

  test('relays both directions after a WebSocket upgrade', async () => {
    const { server, localPort } = await startProxiedServer();
    server.on('upgrade', (_request, socket: Duplex) => {
      socket.write('HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
      socket.pipe(socket);
    });

    const socket = await upgradeConnection(localPort);
    socket.write('frame');

    expect(await once(socket.setEncoding('utf8'), 'data')).toEqual(['frame']);
  });

  test('closes the server connection when the client disconnects', async () => {
    const { server, localPort } = await startProxiedServer((_request, response) => response.write('first event'));
    const serverSocket = new Promise<Duplex>((resolve) => server.once('secureConnection', resolve));
    const response = await sendRequest(localPort);

    response.destroy();

    await expect(once(await serverSocket, 'close')).resolves.toHaveLength(1);
  });
});

describe('lifecycle', () => {
  test('returns the same port for the same target', async () => {
    const { port, localPort } = await startProxiedServer();

    expect(await pinnedTls.startProxy('localhost', port, certificate.fingerprint)).toBe(localPort);
  });

  test('starts a separate proxy for another fingerprint', async () => {
    const { port, localPort } = await startProxiedServer();

    expect(await pinnedTls.startProxy('localhost', port, trustedCertificate.fingerprint)).not.toBe(localPort);
  });

  test('closes open connections when the proxy stops', async () => {
    const { localPort } = await startProxiedServer((_request, response) => response.write('first event'));
    const response = await sendRequest(localPort);

    await expect(Promise.all([text(response), pinnedTls.stopProxy(localPort)])).rejects.toThrow('aborted');
  });

  test('starts a stopped proxy again', async () => {
    const { port, localPort } = await startProxiedServer();
    await pinnedTls.stopProxy(localPort);

    const restartedPort = await pinnedTls.startProxy('localhost', port, certificate.fingerprint);

    expect(await fetchText(restartedPort)).toBe('ok');
  });
});
