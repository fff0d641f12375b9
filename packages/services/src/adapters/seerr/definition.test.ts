import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr, MEMBER_CREDENTIALS, UNREQUESTED_MOVIE } from '@test/adapters/seerr';

import { parseServiceUrl } from '../../http/service-url';
import { createMemorySessionStore } from '../../http/session';
import { seerrDefinition } from './definition';

describe('probeIdentity', () => {
  test.each([
    [{ plexClientIdentifier: 'client-id', vapidPublic: 'vapid-key' }, 'client-id'],
    [{ vapidPublic: 'vapid-key' }, 'vapid-key'],
  ])('reads the instance id from %j', async (settings, instanceId) => {
    const overrides = overrideResponse('/api/v1/settings/public', { initialized: true, ...settings });
    const { http } = connectSeerr({ overrides });

    expect(await seerrDefinition.probeIdentity(http)).toEqual({ instanceId });
  });

  test('fails when another product answers', async () => {
    const { http } = connectSeerr({ overrides: overrideResponse('*', { status: 'OK' }) });

    await expect(seerrDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describe('testConnection', () => {
  test.each([{ apiKey: 'seerr-api-key' }, MEMBER_CREDENTIALS])('accepts %j', async (credentials) => {
    const { adapter } = connectSeerr({ credentials });

    expect(await adapter.testConnection()).toEqual({ version: '3.5.2' });
  });

  test.each([{ apiKey: 'wrong' }, { ...MEMBER_CREDENTIALS, password: 'wrong' }])('refuses %j', async (credentials) => {
    const { adapter } = connectSeerr({ credentials });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('signs in with a password that has punctuation and non-ASCII letters', async () => {
    const password = ' pä$$ "wörd" &密码 ';
    const { adapter, state } = connectSeerr({ credentials: { ...MEMBER_CREDENTIALS, password } });
    state.users.maya.password = password;

    expect(await adapter.testConnection()).toEqual({ version: '3.5.2' });
  });

  test('passes without a version when the status route fails', async () => {
    const { adapter } = connectSeerr({ overrides: overrideResponse('/api/v1/status', {}, 500) });

    expect(await adapter.testConnection()).toEqual({});
  });

  test('fails when the login sets no session cookie', async () => {
    const overrides = overrideResponse('/api/v1/auth/local', { id: 2 });
    const { adapter } = connectSeerr({ credentials: MEMBER_CREDENTIALS, overrides });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describe('expired session cookie', () => {
  function connectWithExpiredCookie() {
    return connectSeerr({ credentials: MEMBER_CREDENTIALS, sessionStore: createMemorySessionStore('connect.sid=old') });
  }

  test('causes one login for parallel reads', async () => {
    const { requestManager, requests } = connectWithExpiredCookie();

    await Promise.all([
      requestManager.listRequests(),
      requestManager.getPermissions(),
      requestManager.countPendingRequests(),
    ]);

    expect(requests.filter(({ url }) => url.endsWith('/auth/local'))).toHaveLength(1);
  });

  test('does not fail a write', async () => {
    const { requestManager } = connectWithExpiredCookie();

    expect(await requestManager.createRequest(UNREQUESTED_MOVIE)).toMatchObject({ status: 'pending' });
  });
});

describe('base path', () => {
  test.each(['/discover/movies', '/tv/1399', '/requests?filter=pending', '/settings/main'])(
    'is found before the web page %s',
    (pagePath) => {
      const result = parseServiceUrl(`https://media.example.com/seerr${pagePath}`, seerrDefinition);

      expect(result).toEqual({ isValid: true, url: 'https://media.example.com/seerr' });
    },
  );

  test('appears once in API URLs', async () => {
    const { requestManager, requests } = connectSeerr({ basePath: '/seerr' });

    await requestManager.approveRequest({ requestId: '6' });

    expect(requests).toMatchObject([{ url: 'http://service.test/seerr/api/v1/request/6/approve' }]);
  });
});
