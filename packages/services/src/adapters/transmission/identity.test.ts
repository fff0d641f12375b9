import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { connectTransmission } from '@test/adapters/transmission';

import { probeIdentity } from './identity';

const HTML_HEADERS = { 'content-type': 'text/html' };

function probeResponse(body: string, init: ResponseInit) {
  return probeIdentity(connectTransmission({ overrides: overrideAllResponses(body, init) }).http);
}

function createChallenge(realm: string): ResponseInit {
  return { status: 401, headers: { ...HTML_HEADERS, 'www-authenticate': `Basic realm="${realm}"` } };
}

test.each([{}, { password: 'secret' }, { rpcPath: '/rpc' }])(
  'recognises a daemon with the options %j',
  async (options) => {
    expect(await probeIdentity(connectTransmission(options).http)).toEqual({});
  },
);

test('sends one request, without a credential', async () => {
  const { http, requests } = connectTransmission({ password: 'secret' });

  await probeIdentity(http);

  expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

test.each<[string, string, string, ResponseInit]>([
  ['a JSON 200', 'invalidResponse', '{}', { status: 200 }],
  ['a 404', 'rejected', '', { status: 404 }],
  ['a 409 without a session id', 'rejected', '', { status: 409 }],
  ['a sign-in page', 'proxyLogin', '<html></html>', { headers: HTML_HEADERS }],
  ['an empty 403', 'proxyLogin', '', { status: 403 }],
  ['a challenge in another realm', 'proxyLogin', '', createChallenge('Proxy')],
  ["a proxy's page in the realm Transmission", 'proxyLogin', '<html></html>', createChallenge('Transmission')],
])('reports %s as %s', async (_description, kind, body, init) => {
  await expect(probeResponse(body, init)).rejects.toMatchObject({ kind });
});

test.each([
  [403, 'hostNotAllowed', '<h1>403: Forbidden</h1>'],
  [421, 'hostNotAllowed', '<h1>421: Misdirected Request</h1>'],
  [403, 'addressBanned', '<h1>403: Forbidden</h1><p>Too many unsuccessful login attempts.</p>'],
])("reports Transmission's own %i as %s", async (status, reason, body) => {
  await expect(probeResponse(body, { status, headers: HTML_HEADERS })).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason },
  });
});
