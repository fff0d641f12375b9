import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { connectFakeManager, connectManager } from '@test/servarr/connect-manager';

import { parseServiceUrl } from '../../http/service-url';

const HOST_FILTER_PAGE = '<!DOCTYPE HTML><HTML><BODY><h2>Bad Request - Invalid Hostname</h2></BODY></HTML>';
const HOST_REFUSAL = { kind: 'forbidden', details: { reason: 'hostNotAllowed' } };

describe.each([
  { type: 'radarr', otherType: 'sonarr', version: '7.1.0.10712', pagePath: '/movie/603' },
  { type: 'sonarr', otherType: 'radarr', version: '4.0.20.3012', pagePath: '/series/whorl' },
] as const)('$type', ({ type, otherType, version, pagePath }) => {
  test('the probe sends no key', async () => {
    const { definition, http, requests } = connectFakeManager(type);

    await definition.probeIdentity(http);

    expect(requests.map(({ headers }) => headers)).toEqual([{ accept: 'application/json' }]);
  });

  test('the probe rejects the reply of another product', async () => {
    const app = new Hono().get('/ping', (context) => context.json({ res: 'pong' }));
    const { definition, http } = connectManager(type, { app });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('the probe reports a host that is not allowed', async () => {
    const app = new Hono().all('*', (context) => context.html(HOST_FILTER_PAGE, 400));
    const { definition, http } = connectManager(type, { app });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject(HOST_REFUSAL);
  });

  test('testConnection returns the version', async () => {
    expect(await connectFakeManager(type).adapter.testConnection()).toEqual({ version });
  });

  test('testConnection reports a wrong key', async () => {
    const { adapter } = connectFakeManager(type, { apiKey: 'wrong-key' });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test(`testConnection rejects a ${otherType} that accepts the key`, async () => {
    const otherService = createFakeStack().services[otherType];
    const { adapter } = connectManager(type, otherService, otherService.credentials);

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test.each([
    ['an error page', HOST_FILTER_PAGE],
    ['an empty body', ''],
  ])('testConnection reports a host that is refused with %s', async (_, body) => {
    const { adapter } = connectManager(type, { app: new Hono().all('*', (context) => context.html(body, 400)) });

    await expect(adapter.testConnection()).rejects.toMatchObject(HOST_REFUSAL);
  });

  test("testConnection does not take a proxy's 400 for a refused host", async () => {
    const page = '<html>The plain HTTP request was sent to HTTPS port</html>';
    const { adapter } = connectManager(type, { app: new Hono().all('*', (context) => context.html(page, 400)) });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'rejected' });
  });

  test('testConnection reports a server that is starting as unreachable', async () => {
    const app = new Hono().all('*', (context) => context.json({ errorMessage: 'Starting up' }, 503));

    await expect(connectManager(type, { app }).adapter.testConnection()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test("the URL of a title's web page is cut to the base URL", () => {
    const { definition } = connectFakeManager(type);

    expect(parseServiceUrl(`http://nas.lan/${type}${pagePath}`, definition)).toMatchObject({
      url: `http://nas.lan/${type}`,
    });
  });
});
