import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { connectQbittorrent } from '@test/adapters/qbittorrent';

import { probeIdentity } from './identity';

const HTML_HEADERS = { 'content-type': 'text/html' };

test.each([false, true])('recognises qBittorrent when isLoginWaived is %s', async (isLoginWaived) => {
  const { http } = connectQbittorrent({ isLoginWaived });

  expect(await probeIdentity(http)).toEqual({});
});

test('sends no cookie, even after a login', async () => {
  const { adapter, http, requests } = connectQbittorrent();
  await adapter.testConnection();

  await probeIdentity(http);

  expect(requests.at(-1)?.headers).toEqual({});
});

test.each<[string, string, string, ResponseInit]>([
  ['an empty 401', 'invalidResponse', '', { status: 401 }],
  ['a JSON 403', 'invalidResponse', '{"error":"Forbidden"}', { status: 403 }],
  ['an empty 200', 'invalidResponse', '', { status: 200 }],
  ['a 404', 'rejected', '', { status: 404 }],
  ['a sign-in page', 'proxyLogin', '<html></html>', { headers: HTML_HEADERS }],
  ['an HTML 403', 'proxyLogin', '<html>Forbidden</html>', { status: 403, headers: HTML_HEADERS }],
  ['a Basic challenge', 'proxyLogin', 'Unauthorized', { status: 401, headers: { 'www-authenticate': 'Basic' } }],
])('reports %s as %s', async (_description, kind, body, init) => {
  const { http } = connectQbittorrent({ overrides: overrideAllResponses(body, init) });

  await expect(probeIdentity(http)).rejects.toMatchObject({ kind });
});

test.each([
  { reason: 'hostNotAllowed', proxyHeaders: undefined },
  { reason: 'authorizationHeaderInUse', proxyHeaders: { authorization: 'Basic cHJveHk6c2VjcmV0' } },
])("attributes qBittorrent's own 401 to $reason", async ({ reason, proxyHeaders }) => {
  const { http } = connectQbittorrent({
    proxyHeaders,
    overrides: overrideAllResponses('Unauthorized', { status: 401 }),
  });

  await expect(probeIdentity(http)).rejects.toMatchObject({ kind: 'forbidden', details: { reason } });
});
