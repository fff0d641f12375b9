import { createServer, type RequestListener } from 'node:http';

import { closeServers, listenOnLoopback } from '@test/servers/pinned-tls/start-https-server';

import { nodeHttpTransport } from './node-http-transport';

afterEach(closeServers);

async function postToServer(handleRequest: RequestListener, signal = new AbortController().signal) {
  const port = await listenOnLoopback(createServer(handleRequest));
  return nodeHttpTransport({ url: `http://127.0.0.1:${port}`, method: 'POST', headers: {}, body: 'body', signal });
}

test.each(['origin', 'referer'])('sends no %s header', async (headerName) => {
  const echo = await postToServer((request, response) => response.end(JSON.stringify(request.headers)));

  expect(await echo.json()).not.toHaveProperty(headerName);
});

test('returns a redirect instead of following it', async () => {
  const redirect = await postToServer((_, response) => response.writeHead(302, { location: '/login' }).end());

  expect([redirect.status, redirect.headers.get('location')]).toEqual([302, '/login']);
});

test('rejects when the signal aborts', async () => {
  const abortController = new AbortController();

  await expect(postToServer(() => abortController.abort(), abortController.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
