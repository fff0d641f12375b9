import { ServiceError } from '@media-control/services/http/service-error';

import type { Service } from '@/database/schema/services';
import { createService } from '@test/factories/services';

import type { ConnectionSnapshot } from './connection';
import type { ConnectionSummary } from './routing/connection-summary';
import { getMediaLocation, selectDeviceEndpoint, selectReceiverBlock, selectReceiverEndpoint } from './stream-endpoint';
import type { StreamProxyEndpoint } from './stream-proxy';

const PINNED_ADDRESS = { url: 'https://192.168.1.20', fingerprint: 'ab12' };
const PUBLIC_ADDRESS = { url: 'https://media.example.com' };
const STREAM_PROXY = { baseUrl: 'http://127.0.0.1:5001', headers: { 'x-stream-token': 'token' } };

function createState(
  addresses: Service['addresses'],
  summary: Partial<ConnectionSummary> = {},
  streamProxy?: StreamProxyEndpoint,
) {
  const snapshot: ConnectionSnapshot = {
    summary: { status: 'ok', activeRoute: 'local', lastOkAtMs: null, needsNetworkConfirmation: false, ...summary },
    mediaEndpoint: { baseUrl: 'http://127.0.0.1:5000', headers: { 'x-plex-token': 'secret' }, streamProxy },
  };
  return {
    services: [{ ...createService('jellyfin'), id: 'server', addresses }],
    connectionSnapshots: { server: snapshot },
  };
}

test('gives a receiver the remote address when the local one is pinned', () => {
  const state = createState({ local: PINNED_ADDRESS, remote: PUBLIC_ADDRESS });

  expect(selectReceiverEndpoint(state, 'server')).toMatchObject({ baseUrl: PUBLIC_ADDRESS.url, route: 'remote' });
});

test.each([
  ['the only address is pinned', createState({ local: PINNED_ADDRESS })],
  ['both addresses are pinned', createState({ local: PINNED_ADDRESS, remote: PINNED_ADDRESS })],
  [
    'the unpinned local address is out of reach',
    createState({ local: PUBLIC_ADDRESS, remote: PINNED_ADDRESS }, { activeRoute: 'remote' }),
  ],
  [
    'the unpinned remote address failed its probe',
    createState(
      { local: PINNED_ADDRESS, remote: PUBLIC_ADDRESS },
      { errorsByRoute: { remote: new ServiceError('timeout', 'Probe timed out') } },
    ),
  ],
])('blocks receivers when %s', (_condition, state) => {
  expect(selectReceiverBlock(state, 'server')).toBe('pinnedCertificate');
});

test('blocks receivers when a proxy needs headers', () => {
  expect(selectReceiverBlock(createState({ local: PUBLIC_ADDRESS }, {}, STREAM_PROXY), 'server')).toBe('proxyHeaders');
});

test("gives a player none of the images' headers", () => {
  const endpoint = selectDeviceEndpoint(createState({ local: PUBLIC_ADDRESS }), 'server');

  const location = getMediaLocation({ kind: 'service', serviceId: 'server', path: '/stream' }, endpoint);

  expect(location).toHaveProperty('headers', {});
});
