import type { Network } from '@/platform/network-monitor/network-monitor';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createServiceDraft, storeServices } from '@test/connected-platform';
import { createFakePlatform, HOME_NETWORK } from '@test/fakes/create-fake-platform';
import { createFakeStackTransport } from '@test/fakes/fake-stack-transport';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { confirmHomeNetwork, type ServiceDraft } from '../service-actions';

const CAFE_NETWORK: Network = { type: 'lan', name: 'Cafe' };
const UNNAMED_NETWORK: Network = { type: 'lan', name: null };
const HANGING_URL = 'http://nas:8920';
const { radarr, jellyfin } = createFakeStack().services;

const radarrDraft = createServiceDraft('radarr', {
  addresses: { local: { url: 'http://nas:7878' } },
  secrets: { credentials: radarr.credentials, customHeaders: { 'x-proxy-token': 'proxy-secret' } },
});

const hangingResponse = Promise.withResolvers<Response>();
const hangingDraft = createServiceDraft('jellyfin', { addresses: { local: { url: HANGING_URL } }, instanceId: 'id' });

async function createJellyfinDraft(instanceId?: string) {
  const publicInfo = (await (await jellyfin.app.request('/System/Info/Public')).json()) as { Id: string };
  return createServiceDraft('jellyfin', {
    addresses: { local: { url: 'http://nas:8096' } },
    instanceId: instanceId ?? publicInfo.Id,
    secrets: { credentials: jellyfin.credentials },
  });
}

async function startOnNetwork(network: Network, drafts: ServiceDraft[]) {
  const { transport, requests } = createFakeStackTransport({ 'http://nas:7878': radarr, 'http://nas:8096': jellyfin });
  const platform = createFakePlatform({
    httpTransport: (request) => (request.url.startsWith(HANGING_URL) ? hangingResponse.promise : transport(request)),
  });
  await storeServices(platform, drafts);
  platform.setNetwork(network);
  const runtime = await startTestRuntime(platform);
  return { platform, runtime, requests, summary: await waitForConnection(runtime), traffic: JSON.stringify(requests) };
}

afterAll(() => hangingResponse.resolve(new Response(null, { status: 504 })));

test.each<Network>([HOME_NETWORK, { type: 'cellular' }])(
  'a service without an instance id connects on %j',
  async (network) => {
    const { summary } = await startOnNetwork(network, [radarrDraft]);

    expect(summary.status).toBe('ok');
  },
);

test.each([CAFE_NETWORK, UNNAMED_NETWORK])(
  'a service without an instance id receives no secret on %j',
  async (network) => {
    const { summary, traffic } = await startOnNetwork(network, [radarrDraft]);

    expect(summary.needsNetworkConfirmation).toBe(true);
    expect(traffic).not.toMatch(/api-key|proxy-secret/);
  },
);

test('a matching instance id is trusted on any network', async () => {
  const { summary } = await startOnNetwork(CAFE_NETWORK, [await createJellyfinDraft()]);

  expect(summary.status).toBe('ok');
});

test("another service's matching instance id vouches for its host", async () => {
  const { summary } = await startOnNetwork(CAFE_NETWORK, [radarrDraft, await createJellyfinDraft()]);

  expect(summary.status).toBe('ok');
});

test('a hanging service on the same host does not delay a service whose instance id matches', async () => {
  const { summary } = await startOnNetwork(CAFE_NETWORK, [await createJellyfinDraft(), hangingDraft]);

  expect(summary.status).toBe('ok');
});

test('a hanging service on the same host does not delay a service that another one vouches for', async () => {
  const { summary } = await startOnNetwork(CAFE_NETWORK, [radarrDraft, hangingDraft, await createJellyfinDraft()]);

  expect(summary.status).toBe('ok');
});

test('another instance receives no credential, even on a home network', async () => {
  const { summary, traffic } = await startOnNetwork(HOME_NETWORK, [await createJellyfinDraft('other-id')]);

  expect(summary.error?.details.reason).toBe('otherInstance');
  expect(traffic).not.toContain('api-key');
});

test('confirming the network connects the service', async () => {
  const { runtime } = await startOnNetwork(CAFE_NETWORK, [radarrDraft]);

  await confirmHomeNetwork(runtime, getServiceAt(runtime).profileId);

  expect(await waitForConnection(runtime)).toMatchObject({ status: 'ok' });
});

test('the confirmation of an unnamed network ends when the network changes', async () => {
  const { platform, runtime } = await startOnNetwork(UNNAMED_NETWORK, [radarrDraft]);
  await confirmHomeNetwork(runtime, getServiceAt(runtime).profileId);

  platform.setNetwork({ ...UNNAMED_NETWORK });

  expect(await waitForConnection(runtime)).toMatchObject({ needsNetworkConfirmation: true });
});

describe('work that began at home', () => {
  async function continueOnNetwork(network: Network) {
    const { platform, runtime, requests } = await startOnNetwork(HOME_NETWORK, [radarrDraft]);
    requests.length = 0;
    const work = runtime.connections.getConnection(getServiceAt(runtime).id).runWithAdapter((adapter) => {
      platform.setNetwork({ ...network });
      return adapter.testConnection();
    });
    const [{ status }] = await Promise.allSettled([work]);
    return { status, traffic: JSON.stringify(requests) };
  }

  test('sends no secret after a change to an unknown network', async () => {
    const { traffic } = await continueOnNetwork(CAFE_NETWORK);

    expect(traffic).not.toMatch(/api-key|proxy-secret/);
  });

  test('completes after a reconnection to the home network', async () => {
    const { status } = await continueOnNetwork(HOME_NETWORK);

    expect(status).toBe('fulfilled');
  });
});
