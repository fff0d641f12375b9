import { randomBytes, randomUUID } from 'node:crypto';
import { Agent, createServer, get, type IncomingMessage, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';

import { type PinnedTls, STREAM_TOKEN_HEADER, type StreamProxyOptions } from '@/platform/pinned-tls/pinned-tls';
import { createNodePinnedTls } from '@dev/node/node-pinned-tls';

import { createSelfSignedCertificate } from './certificate';
import { closeServers, listenOnLoopback, startHttpsServer } from './pinned-tls/start-https-server';
import { type JvmPinnedTls, startJvmPinnedTls } from './pinned-tls/start-jvm-pinned-tls';

const SECRET = 'proxy-secret';
const SECRET_HEADERS = { 'x-access': SECRET, authorization: `Basic ${SECRET}` };

const selfSignedCertificate = createSelfSignedCertificate();
const trustedCertificate = createSelfSignedCertificate(['DNS:localhost']);
const nodePinnedTls = createNodePinnedTls();
let jvmPinnedTls: JvmPinnedTls;

beforeAll(() => {
  jvmPinnedTls = startJvmPinnedTls(trustedCertificate.certificatePem);
});
afterEach(closeServers);
afterAll(() => jvmPinnedTls.stop());

/** Redirects a request with a `location` parameter there, and answers any other with "ok". */
const handleRedirect: RequestListener = ({ url = '' }, response) => {
  const location = new URL(url, 'http://localhost').searchParams.get('location');
  response.writeHead(location ? 302 : 200, location ? { location } : {}).end('ok');
};

function getRedirectPath(location: string): string {
  return `/segment.ts?location=${encodeURIComponent(location)}`;
}

async function startHttpServer(handleRequest = handleRedirect) {
  const requests: IncomingMessage[] = [];
  const port = await listenOnLoopback(createServer(handleRequest).on('request', (request) => requests.push(request)));
  return { port, origin: `http://127.0.0.1:${port}`, requests };
}

async function startStreamProxy(pinnedTls: PinnedTls, overrides: Partial<StreamProxyOptions> & { port: number }) {
  const options = { host: '127.0.0.1', isTls: false, token: randomUUID(), headers: SECRET_HEADERS, ...overrides };
  const localPort = await pinnedTls.startStreamProxy(options);
  const url = `http://127.0.0.1:${localPort}`;
  const tokenHeaders = { [STREAM_TOKEN_HEADER]: options.token };
  // Like a system player, fetch repeats a custom header after a redirect to any origin.
  const fetchAsPlayer = (path = '/', headers = {}) => fetch(url + path, { headers: { ...tokenHeaders, ...headers } });
  return { options, localPort, url, tokenHeaders, fetchAsPlayer };
}

describe.each([
  ['on Android', () => jvmPinnedTls],
  ['in the preview', () => nodePinnedTls],
])('%s', (_platform, getPinnedTls) => {
  async function startProxiedServer(handleRequest?: RequestListener) {
    const server = await startHttpServer(handleRequest);
    return { ...server, ...(await startStreamProxy(getPinnedTls(), { port: server.port })) };
  }

  test('sends the secrets to the origin, and not to the target of a redirected segment', async () => {
    const { requests, fetchAsPlayer } = await startProxiedServer();
    const otherServer = await startHttpServer();

    await fetchAsPlayer('/main.m3u8');
    await fetchAsPlayer(getRedirectPath(`${otherServer.origin}/segment.ts`));

    expect(requests.map(({ headers }) => headers)).toMatchObject([SECRET_HEADERS, SECRET_HEADERS]);
    expect(otherServer.requests.map(({ rawHeaders }) => rawHeaders.join())).toEqual([
      expect.not.stringContaining(SECRET),
    ]);
  });

  test.each(['/moved.ts?id=1', '//moved.ts'])(
    'sends the secrets after an absolute redirect to its own %s',
    async (path) => {
      const { origin, requests, fetchAsPlayer } = await startProxiedServer();

      await fetchAsPlayer(getRedirectPath(origin + path));

      expect([requests[1]?.url, requests[1]?.headers]).toMatchObject([path, SECRET_HEADERS]);
    },
  );

  test('does not forward the token', async () => {
    const { requests, fetchAsPlayer } = await startProxiedServer();

    await fetchAsPlayer();

    expect(requests[0]?.headers).not.toHaveProperty(STREAM_TOKEN_HEADER);
  });

  test.each([
    ['no token', {}],
    ['another token', { [STREAM_TOKEN_HEADER]: randomUUID() }],
  ])('forwards no request with %s', async (_token, headers) => {
    const { url, requests } = await startProxiedServer();

    await expect(fetch(url, { headers })).rejects.toThrow('fetch failed');
    expect(requests).toHaveLength(0);
  });

  test('relays a range of 4 MB unchanged', async () => {
    const expectedBody = randomBytes(4_000_000);
    const { requests, fetchAsPlayer } = await startProxiedServer((_request, response) =>
      response.writeHead(206).end(expectedBody),
    );

    const response = await fetchAsPlayer('/film.mp4', { range: 'bytes=100-' });

    expect(requests[0]?.headers.range).toBe('bytes=100-');
    expect(Buffer.from(await response.arrayBuffer()).equals(expectedBody)).toBe(true);
  });

  test('relays a request to a server with the pinned certificate', async () => {
    const { port } = await startHttpsServer({ certificate: selfSignedCertificate });
    const { fingerprint } = selfSignedCertificate;
    const { fetchAsPlayer } = await startStreamProxy(getPinnedTls(), { port, isTls: true, fingerprint });

    expect(await fetchAsPlayer()).toHaveProperty('status', 200);
  });

  test.each([
    ['is not trusted', selfSignedCertificate, {}],
    ['is trusted for another host name', trustedCertificate, { host: '127.0.0.1' }],
    ['is not the pinned one', trustedCertificate, { fingerprint: selfSignedCertificate.fingerprint }],
  ])('sends no request to a certificate that %s', async (_condition, certificate, overrides) => {
    const { port, requests } = await startHttpsServer({ certificate });
    const proxy = await startStreamProxy(getPinnedTls(), { host: 'localhost', port, isTls: true, ...overrides });

    await expect(proxy.fetchAsPlayer()).rejects.toThrow('fetch failed');
    expect(requests).toEqual([]);
  });

  test.each([
    ['CR LF in its value', { 'x-access': 'a\r\nx-other: b' }],
    ['a trailing LF in its value', { 'x-access': 'a\n' }],
    ['a colon in its name', { 'x-access: a': 'b' }],
  ])('rejects a header with %s', async (_defect, headers) => {
    await expect(startStreamProxy(getPinnedTls(), { port: 1, headers })).rejects.toThrow(/header/i);
  });

  test('keeps its port when it is started again', async () => {
    const { options, localPort } = await startProxiedServer();

    expect(await getPinnedTls().startStreamProxy(options)).toBe(localPort);
  });

  test('stops without stopping the proxy of another token for the same origin', async () => {
    const stoppedProxy = await startProxiedServer();
    const otherProxy = await startStreamProxy(getPinnedTls(), { port: stoppedProxy.port });

    await getPinnedTls().stopProxy(stoppedProxy.localPort);

    await expect(stoppedProxy.fetchAsPlayer()).rejects.toThrow('fetch failed');
    expect(await otherProxy.fetchAsPlayer()).toHaveProperty('status', 200);
  });
});

describe('on Android only', () => {
  async function openKeptAliveConnection() {
    const server = await startHttpServer();
    const { url, tokenHeaders } = await startStreamProxy(jvmPinnedTls, { port: server.port });
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const sendRequest = (path: string, headers: Record<string, string> = tokenHeaders) =>
      new Promise<IncomingMessage>((resolve, reject) =>
        get(url + path, { agent, headers }, resolve).on('error', reject),
      );
    await text(await sendRequest('/main.m3u8'));
    return { ...server, url, sendRequest };
  }

  test('relays a request to a certificate that the system trusts', async () => {
    const { port } = await startHttpsServer({ certificate: trustedCertificate });
    const { fetchAsPlayer } = await startStreamProxy(jvmPinnedTls, { host: 'localhost', port, isTls: true });

    expect(await fetchAsPlayer()).toHaveProperty('status', 200);
  });

  test('adds the secrets to a later request on the same server connection', async () => {
    const { requests, sendRequest } = await openKeptAliveConnection();

    await sendRequest('/segment.ts');

    expect(requests[1]?.socket.remotePort).toBe(requests[0]?.socket.remotePort);
    expect(requests[1]?.headers).toMatchObject(SECRET_HEADERS);
  });

  test('requires the token in a later request of a connection', async () => {
    const { sendRequest } = await openKeptAliveConnection();

    await expect(sendRequest('/segment.ts', {})).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('rewrites a redirect in a later response of a connection', async () => {
    const { origin, url, sendRequest } = await openKeptAliveConnection();

    const response = await sendRequest(getRedirectPath(`${origin}/moved.ts`));

    expect(response.headers.location).toBe(`${url}/moved.ts`);
  });
});
