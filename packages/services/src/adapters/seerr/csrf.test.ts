import { Hono } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';

import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr, MEMBER_CREDENTIALS, UNREQUESTED_MOVIE } from '@test/adapters/seerr';

const CSRF_REFUSAL_BODY = { message: 'invalid csrf token' };

/** Acts like the csurf middleware that Seerr puts before every route when the protection is on. */
function createCsrfProtection(): Hono {
  const routes = new Hono();
  routes.use(async (context, next) => {
    const hasSecret = getCookie(context, '_csrf') === 'secret';
    const hasToken = hasSecret && context.req.header('X-XSRF-TOKEN') === 'token';
    if (context.req.method !== 'GET' && !hasToken) {
      return context.json(CSRF_REFUSAL_BODY, 403);
    }
    if (!hasSecret) {
      setCookie(context, '_csrf', 'secret', { httpOnly: true, secure: true, sameSite: 'Strict' });
    }
    setCookie(context, 'XSRF-TOKEN', 'token', { secure: true, sameSite: 'Strict' });
    return next();
  });
  return routes;
}

test.each([{ apiKey: 'seerr-api-key' }, MEMBER_CREDENTIALS])(
  'creates one request on a protected server with %j',
  async (credentials) => {
    const { requestManager, state } = connectSeerr({ credentials, overrides: createCsrfProtection() });
    const initialCount = state.requests.length;

    await requestManager.createRequest(UNREQUESTED_MOVIE);

    expect(state.requests).toHaveLength(initialCount + 1);
  },
);

test('reuses the token for later writes', async () => {
  const { requestManager, requests } = connectSeerr({ overrides: createCsrfProtection() });
  const { id } = await requestManager.createRequest(UNREQUESTED_MOVIE);
  requests.length = 0;

  await requestManager.cancelRequest({ requestId: id });

  expect(requests).toHaveLength(1);
});

test('fetches no token when the protection is off', async () => {
  const { requestManager, requests } = connectSeerr();

  await requestManager.createRequest(UNREQUESTED_MOVIE);

  expect(requests).toHaveLength(1);
});

test('reports a second refusal of a login as forbidden, not as a wrong password', async () => {
  const overrides = overrideResponse('/api/v1/auth/local', CSRF_REFUSAL_BODY, 403);
  const { adapter } = connectSeerr({ credentials: MEMBER_CREDENTIALS, overrides });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'forbidden' });
});
