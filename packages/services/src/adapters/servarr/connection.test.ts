import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { connectManager, connectStubManager } from '@test/adapters/servarr';

import { parseServiceUrl } from '../../http/service-url';

const HOST_FILTER_PAGE = '<!DOCTYPE HTML><HTML><BODY><h2>Bad Request - Invalid Hostname</h2></BODY></HTML>';
const HOST_REFUSAL = { kind: 'forbidden', details: { reason: 'hostNotAllowed' } };

function overrideWithBadRequest(html: string) {
  const overrides = new Hono();
  overrides.all('*', (context) => context.html(html, 400));
  return overrides;
}

describe.each([
  { type: 'radarr', otherType: 'sonarr', version: '7.1.0.10712', pagePath: '/movie/603' },
  { type: 'sonarr', otherType: 'radarr', version: '4.0.20.3012', pagePath: '/series/whorl' },
] as const)('$type', ({ type, otherType, version, pagePath }) => {
  test('the probe sends no key', async () => {
    const { definition, http, requests } = connectManager(type);

    await definition.probeIdentity(http);

    expect(requests.map(({ headers }) => headers)).toEqual([{ accept: 'application/json' }]);
  });

  test('the probe rejects the reply of another product', async () => {
    const { definition, http } = connectManager(type, { overrides: overrideResponse('/ping', { res: 'pong' }) });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('the probe reports a host that is not allowed', async () => {
    const { definition, http } = connectManager(type, { overrides: overrideWithBadRequest(HOST_FILTER_PAGE) });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject(HOST_REFUSAL);
  });

  test('testConnection returns the version', async () => {
    expect(await connectManager(type).adapter.testConnection()).toEqual({ version });
  });

  test('testConnection reports a wrong key', async () => {
    const { adapter } = connectManager(type, { credentials: { apiKey: 'wrong-key' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test(`testConnection rejects a ${otherType} that accepts the key`, async () => {
    const { definition } = connectManager(type);
    const { adapter } = connectFakeServer(definition, createFakeStack().services[otherType]);

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test.each([
    ['an error page', HOST_FILTER_PAGE],
    ['an empty body', ''],
  ])('testConnection reports a host that is refused with %s', async (_, body) => {
    const { adapter } = connectManager(type, { overrides: overrideWithBadRequest(body) });

    await expect(adapter.testConnection()).rejects.toMatchObject(HOST_REFUSAL);
  });

  test("testConnection does not take a proxy's 400 for a refused host", async () => {
    const page = '<html>The plain HTTP request was sent to HTTPS port</html>';
    const { adapter } = connectManager(type, { overrides: overrideWithBadRequest(page) });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'rejected' });
  });

  test('testConnection reports a server that is starting as unreachable', async () => {
    const { adapter } = connectStubManager(type, '/system/status', { errorMessage: 'Starting up' }, 503);

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test("the URL of a title's web page is cut to the base URL", () => {
    const { definition } = connectManager(type);

    expect(parseServiceUrl(`http://nas.lan/${type}${pagePath}`, definition)).toMatchObject({
      url: `http://nas.lan/${type}`,
    });
  });
});
