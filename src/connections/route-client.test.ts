import { noop } from 'es-toolkit/function/noop';
import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createConnectedPlatform, createServiceDraft, storeServices } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { selectImageSource } from './image-source';
import { createServiceHttpClient } from './service-http-client';
import { getMediaLocation, selectDeviceEndpoint } from './stream-endpoint';

const PINNING_PROXY_PORT = 5000;
const PROXY_HEADERS = { 'x-proxy-token': 'proxy-secret' };
const pinnedTls = { ...createFakePlatform().pinnedTls, startProxy: async () => PINNING_PROXY_PORT };

describe.each([
  { address: { url: 'https://nas/radarr' }, expectedBaseUrl: 'https://nas/radarr' },
  {
    address: { url: 'https://nas/radarr', fingerprint: 'ab12' },
    expectedBaseUrl: `http://127.0.0.1:${PINNING_PROXY_PORT}/radarr`,
  },
])('the address $address', ({ address, expectedBaseUrl }) => {
  async function connectService() {
    const { radarr } = createFakeStack().services;
    const extraServers = { [new URL(expectedBaseUrl).origin]: { app: new Hono().route('/radarr', radarr.app) } };
    const { platform, requests } = await createConnectedPlatform([], { extraServers });
    const secrets = { credentials: radarr.credentials, customHeaders: PROXY_HEADERS };
    await storeServices(platform, [createServiceDraft('radarr', { addresses: { local: address }, secrets })]);
    const runtime = await startTestRuntime({ ...platform, pinnedTls });
    await waitForConnection(runtime);
    return { requests, state: runtime.store.getState(), serviceId: getServiceAt(runtime).id };
  }

  test(`has its API under ${expectedBaseUrl}`, async () => {
    const { requests } = await connectService();

    expect(requests.at(-1)).toMatchObject({ url: `${expectedBaseUrl}/api/v3/system/status`, headers: PROXY_HEADERS });
  });

  test(`has its images under ${expectedBaseUrl}`, async () => {
    const { state, serviceId } = await connectService();

    const source = selectImageSource(state, { kind: 'service', serviceId, path: '/poster.jpg' });

    expect(source).toMatchObject({ uri: `${expectedBaseUrl}/poster.jpg`, headers: PROXY_HEADERS });
  });

  test(`has its streams under ${expectedBaseUrl}`, async () => {
    const { state, serviceId } = await connectService();

    const location = getMediaLocation(
      { kind: 'service', serviceId, path: '/main.m3u8' },
      selectDeviceEndpoint(state, serviceId),
    );

    expect(location).toHaveProperty('uri', `${expectedBaseUrl}/main.m3u8`);
  });

  test(`has its sockets under ${expectedBaseUrl}`, async () => {
    const socketTransport = jest.fn(async () => ({ send: noop }));
    const platform = createFakePlatform({ pinnedTls, socketTransport });
    const http = createServiceHttpClient({ platform, address, secrets: { customHeaders: PROXY_HEADERS } });

    await http.openSocket({ path: '/socket', signal: new AbortController().signal, onMessage: noop, onClose: noop });

    expect(socketTransport).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${expectedBaseUrl}/socket`, headers: PROXY_HEADERS }),
    );
  });
});
