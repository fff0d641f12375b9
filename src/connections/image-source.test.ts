import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createConnectedPlatform, createServiceDraft, storeServices } from '@test/connected-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { selectImageSource } from './image-source';

const { radarr } = createFakeStack().services;

async function resolvePoster(reachableOrigins: string[]) {
  const extraServers = Object.fromEntries(reachableOrigins.map((origin) => [origin, radarr]));
  const { platform } = await createConnectedPlatform([], { extraServers });
  await storeServices(platform, [
    createServiceDraft('radarr', {
      addresses: { local: { url: 'http://nas' }, remote: { url: 'https://example.com' } },
      secrets: { credentials: radarr.credentials, customHeaders: { 'x-proxy-token': 'proxy-secret' } },
    }),
  ]);
  const runtime = await startTestRuntime(platform);
  await waitForConnection(runtime);
  const serviceId = getServiceAt(runtime).id;
  return {
    serviceId,
    source: selectImageSource(runtime.store.getState(), { kind: 'service', serviceId, path: '/poster.jpg' }),
  };
}

test("away from home, an image uses the remote address with the service's and the proxy's headers", async () => {
  const { serviceId, source } = await resolvePoster(['https://example.com']);

  expect(source).toEqual({
    uri: 'https://example.com/poster.jpg',
    headers: { 'x-api-key': radarr.credentials.apiKey, 'x-proxy-token': 'proxy-secret' },
    cacheKey: `${serviceId}/poster.jpg`,
  });
});

test('without a route, an image keeps its cache key and carries no header', async () => {
  const { serviceId, source } = await resolvePoster([]);

  expect(source).toEqual({ uri: 'http://nas/poster.jpg', cacheKey: `${serviceId}/poster.jpg` });
});
