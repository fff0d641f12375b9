import { createFakeStack } from '@dev/fake-services/fake-stack';
import { formatId, SERVER_ID } from '@dev/fake-services/jellyfin/ids';
import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectJellyfin } from '@test/adapters/jellyfin';

import { parseServiceUrl } from '../../http/service-url';
import { createMemorySessionStore } from '../../http/session';
import { jellyfinDefinition } from './definition';

const MEMBER_CREDENTIALS = { username: 'maya', password: 'maya-password' };
const PROXY_HEADERS = { Authorization: 'Basic cHJveHk6c2VjcmV0' };

describe('probeIdentity', () => {
  test('returns the server id', async () => {
    const { http } = connectJellyfin();

    expect(await jellyfinDefinition.probeIdentity(http)).toEqual({ instanceId: SERVER_ID });
  });

  test('reads the camelCase response of a server that is starting', async () => {
    const overrides = overrideResponse('/System/Info/Public', { id: 'abc', productName: 'Jellyfin Server' });
    const { http } = connectJellyfin({ overrides });

    expect(await jellyfinDefinition.probeIdentity(http)).toEqual({ instanceId: 'abc' });
  });

  test('fails on Emby, which has no ProductName', async () => {
    const { http } = connectJellyfin({ overrides: overrideResponse('/System/Info/Public', { Id: 'abc' }) });

    await expect(jellyfinDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describe('authentication', () => {
  test.each([{ apiKey: 'jellyfin-api-key' }, MEMBER_CREDENTIALS])('accepts %j', async (credentials) => {
    const { adapter } = connectJellyfin({ credentials });

    expect(await adapter.testConnection()).toEqual({ version: '12.4.0' });
  });

  test.each([{ apiKey: 'wrong' }, { username: 'maya', password: 'wrong' }])(
    'refuses %j after one request',
    async (credentials) => {
      const { adapter, requests } = connectJellyfin({ credentials });

      await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
      expect(requests).toHaveLength(1);
    },
  );

  test.each([' pä$$ "wörd" &密码 ', ''])('signs in with the password %j', async (password) => {
    const { adapter, state } = connectJellyfin({ credentials: { username: 'maya', password } });
    state.users.maya.password = password;

    expect(await adapter.testConnection()).toEqual({ version: '12.4.0' });
  });

  test('URL-encodes the values of the Authorization header', async () => {
    const { adapter, requests } = connectJellyfin();

    await adapter.testConnection();

    expect(requests[0]?.headers.authorization).toBe(
      'MediaBrowser Client="Media%20Control", Device="Zo%C3%AB%E2%80%99s%20%22phone%22%2C%20blue", ' +
        'DeviceId="device-1", Version="1.2.3", Token="jellyfin-api-key"',
    );
  });

  test("reports a member's 403 for another viewer as forbidden", async () => {
    const { mediaServer } = connectJellyfin({ credentials: MEMBER_CREDENTIALS });

    await expect(mediaServer.listNextUp({ viewerId: formatId('user', 1) })).rejects.toMatchObject({
      kind: 'forbidden',
    });
  });

  test('sends an API key in the query when a proxy uses the Authorization header', async () => {
    const { adapter, requests } = connectJellyfin({ proxyHeaders: PROXY_HEADERS });

    await adapter.testConnection();

    expect(requests.at(-1)?.url).toBe('http://service.test/System/Info?ApiKey=jellyfin-api-key');
  });

  test('refuses a password login when a proxy uses the Authorization header', async () => {
    const { adapter } = connectJellyfin({ credentials: MEMBER_CREDENTIALS, proxyHeaders: PROXY_HEADERS });

    await expect(adapter.testConnection()).rejects.toMatchObject({
      kind: 'rejected',
      details: { reason: 'authorizationHeaderInUse' },
    });
  });
});

describe('stored session', () => {
  test.each([{ apiKey: 'jellyfin-api-key' }, MEMBER_CREDENTIALS])(
    'makes a row cost one request after a test with %j',
    async (credentials) => {
      const stack = createFakeStack();
      const options = { credentials, sessionStore: createMemorySessionStore() };
      await connectJellyfin(options, stack).adapter.testConnection();
      const { mediaServer, requests } = connectJellyfin(options, stack);

      await mediaServer.listResumeItems();

      expect(requests).toHaveLength(1);
    },
  );

  test('is renewed by one login when parallel reads find the token revoked', async () => {
    const stack = createFakeStack();
    const { adapter, mediaServer, requests } = connectJellyfin({ credentials: MEMBER_CREDENTIALS }, stack);
    await adapter.testConnection();
    // A second login with the same device id revokes the first token.
    await connectJellyfin({ credentials: MEMBER_CREDENTIALS }, stack).adapter.testConnection();
    requests.length = 0;

    await Promise.all([mediaServer.listNextUp(), mediaServer.listResumeItems(), mediaServer.listSessions()]);

    expect(requests.filter(({ url }) => url.endsWith('/Users/AuthenticateByName'))).toHaveLength(1);
  });

  test('is replaced when it is unreadable', async () => {
    const { adapter } = connectJellyfin({ sessionStore: createMemorySessionStore('not JSON') });

    expect(await adapter.testConnection()).toEqual({ version: '12.4.0' });
  });
});

describe('base path', () => {
  test('is found in a URL copied from the browser', () => {
    const result = parseServiceUrl('https://media.example.com/jellyfin/web/#/home', jellyfinDefinition);

    expect(result).toEqual({ isValid: true, url: 'https://media.example.com/jellyfin' });
  });

  test('appears once in API URLs', async () => {
    const { adapter, requests } = connectJellyfin({ basePath: '/jellyfin' });

    await adapter.testConnection();

    expect(requests.at(-1)?.url).toBe('http://service.test/jellyfin/System/Info');
  });

  test('is absent from image references, as is the token', async () => {
    const { mediaServer } = connectJellyfin({ basePath: '/jellyfin', proxyHeaders: PROXY_HEADERS });

    const [title] = await mediaServer.listUnwatched();

    expect(title?.poster).toEqual({
      kind: 'service',
      serviceId: 'service-1',
      path: expect.stringMatching(/^\/Items\/\w+\/Images\/Primary\?maxWidth=400&quality=90&tag=[\w-]+$/),
    });
  });
});
