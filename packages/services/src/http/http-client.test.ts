import { z } from '@media-control/tree-shaken/zod';

import { createHttpClient, type HttpClientOptions } from './http-client';
import type { HttpTransport, TransportRequest } from './http-transport';
import { MAX_RESPONSE_BYTES } from './response-body';

const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };
const request = { path: '/ping' };

function createClient(transport: HttpTransport, options: Partial<HttpClientOptions> = {}) {
  return createHttpClient({ transport, baseUrl: 'http://nas/radarr', ...options });
}

function createTransport(body: BodyInit | null = '{}', responseInit?: ResponseInit) {
  return jest.fn<Promise<Response>, [TransportRequest]>().mockResolvedValue(new Response(body, responseInit));
}

test('keeps the base path exactly once', async () => {
  const transport = createTransport();

  await createClient(transport).sendRequest({ path: '/api/v3/movie', query: { tmdbId: 1 } });

  expect(transport.mock.lastCall?.[0].url).toBe('http://nas/radarr/api/v3/movie?tmdbId=1');
});

test("a proxy's header replaces the service's header of the same name", async () => {
  const transport = createTransport();
  const client = createClient(transport, { proxyHeaders: { AUTHORIZATION: 'proxy' } });

  await client.sendRequest({ ...request, headers: { Authorization: 'service' } });

  expect(transport.mock.lastCall?.[0].headers).toEqual({ authorization: 'proxy' });
});

test.each([
  [401, 'unauthorised'],
  [403, 'unauthorised'],
  [404, 'rejected'],
  [429, 'rateLimited'],
  [500, 'rejected'],
  [502, 'unreachable'],
])('status %d fails with %s', async (status, kind) => {
  await expect(createClient(createTransport(null, { status })).sendRequest(request)).rejects.toMatchObject({ kind });
});

test.each([
  ['an HTML sign-in page', { headers: HTML_HEADERS }],
  ['an HTML refusal', { status: 403, headers: HTML_HEADERS }],
  ['a Basic challenge', { status: 401, headers: { 'www-authenticate': 'Basic realm="proxy"' } }],
  ['a redirect to a sign-in page', { status: 302, headers: { location: 'https://auth.example.com/?rd=/ping' } }],
])('%s fails with proxyLogin', async (_, responseInit) => {
  const client = createClient(createTransport('<html>Sign in</html>', responseInit));

  await expect(client.sendRequest(request)).rejects.toMatchObject({ kind: 'proxyLogin' });
});

test('a redirect from HTTP to HTTPS is not followed and reports the final base URL', async () => {
  const transport = createTransport(null, { status: 301, headers: { location: 'https://nas/radarr/ping' } });

  await expect(createClient(transport).sendRequest({ ...request, method: 'POST' })).rejects.toMatchObject({
    details: { reason: 'redirected', redirectUrl: 'https://nas/radarr' },
  });
  expect(transport).toHaveBeenCalledTimes(1);
});

test.each(['', '{"status":', '{"status":1}'])('the body %j fails with invalidResponse', async (body) => {
  const result = createClient(createTransport(body)).requestJson(z.object({ status: z.string() }), request);

  await expect(result).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('the error for a failed connection names neither the host nor the query', async () => {
  const client = createClient(({ url }) => Promise.reject(new Error(`Cannot connect to ${url}`)));

  await expect(client.sendRequest({ ...request, query: { apikey: 'secret' } })).rejects.toMatchObject({
    kind: 'unreachable',
    message: 'The connection for GET /ping failed',
  });
});

test('a declared size over the limit fails before the body is read', async () => {
  const transport = createTransport(new ReadableStream(), {
    headers: { 'content-length': `${MAX_RESPONSE_BYTES + 1}` },
  });

  await expect(createClient(transport).sendRequest(request)).rejects.toMatchObject({ kind: 'responseTooLarge' });
});
