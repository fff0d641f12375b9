import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectMediaServer } from '@test/adapters/media-servers';
import { NON_ASCII_PASSWORD } from '@test/fakes/non-ascii-password';

import { parseServiceUrl } from '../../http/service-url';
import { embyDefinition } from './definition';

const MEMBER_CREDENTIALS = { username: 'maya', password: 'maya-password' };

test('probes the server id', async () => {
  expect(await embyDefinition.probeIdentity(connectMediaServer('emby').http)).toEqual({ instanceId: 'emby-server-id' });
});

test('fails the probe on Jellyfin', async () => {
  const overrides = overrideResponse('/emby/System/Info/Public', {
    Id: 'abc',
    Version: '10.11.11',
    ProductName: 'Jellyfin Server',
  });
  const { http } = connectMediaServer('emby', { overrides });

  await expect(embyDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test.each([{ apiKey: 'emby-api-key' }, MEMBER_CREDENTIALS])(
  'accepts %j while a proxy uses the Authorization header',
  async (credentials) => {
    const { adapter } = connectMediaServer('emby', {
      credentials,
      proxyHeaders: { Authorization: 'Basic cHJveHk6c2VjcmV0' },
    });

    expect(await adapter.testConnection()).toEqual({ version: '4.10.2.0' });
  },
);

test('signs in with a password that has punctuation and non-ASCII letters', async () => {
  const { adapter, state } = connectMediaServer('emby', {
    credentials: { username: 'maya', password: NON_ASCII_PASSWORD },
  });
  state.users.maya.password = NON_ASCII_PASSWORD;

  expect(await adapter.testConnection()).toEqual({ version: '4.10.2.0' });
});

test.each([{ apiKey: 'wrong' }, { username: 'maya', password: 'wrong' }])(
  'refuses %j after one request',
  async (credentials) => {
    const { adapter, requests } = connectMediaServer('emby', { credentials });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    expect(requests).toHaveLength(1);
  },
);

test.each([
  [{ apiKey: 'emby-api-key' }, ['Alex', 'Maya', 'Theo']],
  [{ username: 'alex', password: 'alex-password' }, ['Alex', 'Maya', 'Theo']],
  [MEMBER_CREDENTIALS, ['Maya']],
])('with %j lists the viewers %j', async (credentials, expectedNames) => {
  const viewers = await connectMediaServer('emby', { credentials }).mediaServer.listViewers();

  expect(viewers.map(({ name }) => name)).toEqual(expectedNames);
});

test.each(['/web/index.html#!/home', '/emby'])('cuts %s from a pasted URL', (path) => {
  expect(parseServiceUrl(`http://nas:8096${path}`, embyDefinition)).toMatchObject({ url: 'http://nas:8096' });
});
