import { range } from 'es-toolkit/math/range';
import { Hono } from 'hono';

import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { connectQbittorrent } from '@test/adapters/qbittorrent';

import { createMemorySessionStore } from '../../http/session';

const WRONG_CREDENTIALS = { username: 'admin', password: 'wrong' };

describe.each(['4.6.7', '5.1.0', '5.3.2'] as const)('password login on %s', (version) => {
  test('reports the version', async () => {
    const { adapter } = connectQbittorrent({ version });

    expect(await adapter.testConnection()).toEqual({ version });
  });

  test('reports a wrong password as unauthorised', async () => {
    const { adapter } = connectQbittorrent({ version, credentials: WRONG_CREDENTIALS });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('does not send a refused password again', async () => {
    const { adapter, client, countLogins } = connectQbittorrent({ version, credentials: WRONG_CREDENTIALS });
    await Promise.allSettled([adapter.testConnection()]);

    await expect(client.listDownloads()).rejects.toMatchObject({ kind: 'unauthorised' });
    expect(countLogins()).toBe(1);
  });

  test('logs in once more when the cookie expires during five parallel reads', async () => {
    const { adapter, sessions, countLogins } = connectQbittorrent({ version });
    await adapter.testConnection();
    sessions.clear();

    await Promise.all(range(5).map(() => adapter.testConnection()));

    expect(countLogins()).toBe(2);
  });
});

describe('password login', () => {
  test('accepts punctuation, spaces and non-ASCII letters', async () => {
    const { adapter } = connectQbittorrent({ password: ' pä&ss=wörd+%密 ' });

    expect(await adapter.testConnection()).toHaveProperty('version');
  });

  test('keeps a base path exactly once', async () => {
    const { adapter, requests } = connectQbittorrent({ basePath: '/qbt' });

    await adapter.testConnection();

    expect(requests.map(({ url }) => new URL(url).pathname)).toEqual([
      '/qbt/api/v2/auth/login',
      '/qbt/api/v2/app/version',
    ]);
  });

  test('reuses a stored cookie', async () => {
    const { adapter, sessions, countLogins } = connectQbittorrent({
      sessionStore: createMemorySessionStore('QBT_SID_8080=stored'),
    });
    sessions.set('stored', 0);

    await adapter.testConnection();

    expect(countLogins()).toBe(0);
  });

  test('keeps the session when a proxy sets a cookie of its own', async () => {
    const overrides = new Hono();
    overrides.use('/api/v2/app/version', (context, next) => {
      context.header('Set-Cookie', 'proxy=1');
      return next();
    });
    const { adapter, countLogins } = connectQbittorrent({ overrides });

    await adapter.testConnection();
    await adapter.testConnection();

    expect(countLogins()).toBe(1);
  });

  test.each([
    { reason: 'addressBanned', status: 403, body: 'Your IP address has been banned' },
    { reason: 'hostNotAllowed', status: 401, body: 'Unauthorized' },
  ])('reports $reason instead of a wrong password', async ({ reason, status, body }) => {
    const { adapter } = connectQbittorrent({ overrides: overrideAllResponses(body, { status }) });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'forbidden', details: { reason } });
  });
});

describe('API key', () => {
  test('needs no login', async () => {
    const { adapter, requests } = connectQbittorrent({ apiKey: 'qbt_key', credentials: { apiKey: 'qbt_key' } });

    await adapter.testConnection();

    expect(requests).toMatchObject([{ headers: { authorization: 'Bearer qbt_key' } }]);
  });

  test('reports a wrong key as unauthorised', async () => {
    const { adapter } = connectQbittorrent({ apiKey: 'qbt_key', credentials: { apiKey: 'qbt_wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test("names the conflict with a proxy's Authorization header", async () => {
    const { adapter } = connectQbittorrent({
      credentials: { apiKey: 'qbt_key' },
      proxyHeaders: { Authorization: 'Basic cHJveHk6c2VjcmV0' },
    });

    await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'authorizationHeaderInUse' } });
  });
});

describe('waived login', () => {
  test('keeps one session without a credential, so that deltas work', async () => {
    const { client, sessions } = connectQbittorrent({ isLoginWaived: true, credentials: {} });

    await client.listDownloads();
    await client.listDownloads();

    expect(sessions.size).toBe(1);
  });

  test('adopts the session that replaces an expired one', async () => {
    const { client, sessions } = connectQbittorrent({
      isLoginWaived: true,
      sessionStore: createMemorySessionStore('QBT_SID_8080=expired'),
    });

    await client.listDownloads();
    await client.listDownloads();

    expect(sessions.size).toBe(1);
  });

  test('attempts no login without a credential when the server requires one', async () => {
    const { adapter, countLogins } = connectQbittorrent({ credentials: {} });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    expect(countLogins()).toBe(0);
  });
});
