import { Hono } from 'hono';

import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectMediaServer, FILM_SLUG } from '@test/adapters/media-servers';

import { createMemorySessionStore } from '../../http/session';
import { plexDefinition } from './definition';

describe('authentication', () => {
  test('probes the machine id', async () => {
    expect(await plexDefinition.probeIdentity(connectMediaServer('plex').http)).toEqual({
      instanceId: 'plex-machine-id',
    });
  });

  test.each(['alex-account-token', 'maya-account-token', 'maya-server-token'])('accepts %s', async (token) => {
    const { adapter } = connectMediaServer('plex', { credentials: { token } });

    await expect(adapter.testConnection()).resolves.toEqual({});
  });

  test("accepts the owner's token while plex.tv is unreachable", async () => {
    const { adapter } = connectMediaServer('plex', { publicServers: {} });

    await expect(adapter.testConnection()).resolves.toEqual({});
  });

  test('reports the HTML refusal of a wrong token as unauthorised', async () => {
    const { adapter } = connectMediaServer('plex', { credentials: { token: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test("reports a proxy's HTML refusal as a proxy login", async () => {
    const overrides = new Hono();
    overrides.get('/library/*', (context) => context.html('<html><title>Sign in</title></html>', 401));

    await expect(connectMediaServer('plex', { overrides }).adapter.testConnection()).rejects.toMatchObject({
      kind: 'proxyLogin',
    });
  });

  test('sends no token to a server that the account does not list', async () => {
    const overrides = overrideResponse('/identity', { MediaContainer: { machineIdentifier: 'other' } });
    const { adapter, requests } = connectMediaServer('plex', { overrides });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    expect(requests.filter(({ headers }) => 'x-plex-token' in headers)).toMatchObject([
      { url: expect.stringMatching(/^https:\/\/plex\.tv\//) },
    ]);
  });

  test("sends a proxy's headers to the server and not to plex.tv", async () => {
    const { adapter, requests } = connectMediaServer('plex', { proxyHeaders: { 'x-proxy-key': 'secret' } });

    await adapter.testConnection();

    expect(requests.map(({ url, headers }) => [new URL(url).host, headers['x-proxy-key']])).toEqual([
      ['service.test', 'secret'],
      ['plex.tv', undefined],
      ['service.test', 'secret'],
    ]);
  });

  test('reduces the device name to ASCII', async () => {
    const { adapter, requests } = connectMediaServer('plex');

    await adapter.testConnection();

    expect(requests[0]?.headers['x-plex-device-name']).toBe('Zoes "phone", blue');
  });

  test('authorises images with the stored server token', async () => {
    const sessionStore = createMemorySessionStore();
    await connectMediaServer('plex', { sessionStore }).adapter.testConnection();

    expect(connectMediaServer('plex', { sessionStore }).adapter.imageHeaders).toEqual({
      'X-Plex-Token': 'alex-server-token',
    });
  });
});

describe('viewers', () => {
  test('are the Home users without a PIN', async () => {
    expect(await connectMediaServer('plex').mediaServer.listViewers()).toMatchObject([
      { name: 'Alex', isDefault: true },
      { name: 'Maya', isDefault: false },
    ]);
  });

  test('are one default viewer for a server token', async () => {
    const { mediaServer } = connectMediaServer('plex', { credentials: { token: 'maya-server-token' } });

    expect(await mediaServer.listViewers()).toMatchObject([{ isDefault: true }]);
  });

  test('need no plex.tv once their token is stored', async () => {
    const sessionStore = createMemorySessionStore();
    const scope = { viewerId: 'maya-uuid' };
    await connectMediaServer('plex', { sessionStore }).mediaServer.listResumeItems(scope);
    const { mediaServer, requests } = connectMediaServer('plex', { sessionStore, publicServers: {} });

    await mediaServer.listResumeItems(scope);

    expect(requests).toMatchObject([{ headers: { 'x-plex-token': 'maya-server-token' } }]);
  });

  test('are forbidden, not unauthorised, once they have a PIN', async () => {
    const { mediaServer } = connectMediaServer('plex');

    await expect(mediaServer.listNextUp({ viewerId: 'theo-uuid' })).rejects.toMatchObject({ kind: 'forbidden' });
  });

  test('see no sessions unless they own the server', async () => {
    const { mediaServer } = connectMediaServer('plex', { credentials: { token: 'maya-account-token' } });

    expect(await mediaServer.listSessions()).toEqual([]);
  });
});

describe('playback', () => {
  test('is refused when the decision code is 2000', async () => {
    const overrides = overrideResponse('/video/*', { MediaContainer: { generalDecisionCode: 2000 } });
    const { mediaServer, getVideoId } = connectMediaServer('plex', { overrides });

    await expect(mediaServer.getPlaybackSource({ itemId: getVideoId(FILM_SLUG), target: 'ios' })).rejects.toMatchObject(
      { details: { reason: 'playbackRefused' } },
    );
  });

  test('is refused when the server has terminated it', async () => {
    const overrides = overrideResponse('/:provider/timeline', { MediaContainer: { terminationCode: 2006 } });
    const { mediaServer, getVideoId } = connectMediaServer('plex', { overrides });
    const source = await mediaServer.getPlaybackSource({ itemId: getVideoId(FILM_SLUG), target: 'ios' });

    await expect(mediaServer.reportProgress({ source, event: 'progress', positionSec: 10 })).rejects.toMatchObject({
      details: { reason: 'playbackRefused' },
    });
  });
});

test('gives a source the token that its artwork needs on the lock screen', async () => {
  const { mediaServer, getVideoId } = connectMediaServer('plex', { credentials: { token: 'maya-account-token' } });

  const source = await mediaServer.getPlaybackSource({ itemId: getVideoId(FILM_SLUG), target: 'ios' });

  expect(source.imageQuery).toEqual({ 'X-Plex-Token': 'maya-server-token' });
});
