import { noop } from 'es-toolkit/function/noop';

import { createConnectedPlatform, createServiceDraft, storeServices } from '@test/connected-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { readFromService } from './call-service';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function startConnectedRuntime() {
  const { platform, requests, setReachable } = await createConnectedPlatform(['radarr']);
  const runtime = await startTestRuntime(platform);
  await waitForConnection(runtime);
  requests.length = 0;
  return { platform, runtime, setReachable, listRequestPaths: () => requests.map(({ url }) => new URL(url).pathname) };
}

test('makes one probe and one authenticated call a minute', async () => {
  const { listRequestPaths } = await startConnectedRuntime();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRequestPaths()).toEqual(['/ping', '/api/v3/system/status']);
});

test('makes no request in the background, even when the network changes', async () => {
  const { platform, listRequestPaths } = await startConnectedRuntime();

  platform.setForeground(false);
  platform.setNetwork({ type: 'cellular' });
  await jest.advanceTimersByTimeAsync(180_000);

  expect(listRequestPaths()).toEqual([]);
});

test('probes when the app returns to the foreground', async () => {
  const { platform, listRequestPaths } = await startConnectedRuntime();
  platform.setForeground(false);

  platform.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestPaths()).toContain('/ping');
});

test('probes when the network changes', async () => {
  const { platform, listRequestPaths } = await startConnectedRuntime();

  platform.setNetwork({ type: 'cellular' });
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestPaths()).toContain('/ping');
});

test('probes after a failed read', async () => {
  const { runtime, setReachable, listRequestPaths } = await startConnectedRuntime();
  const target = { serviceId: getServiceAt(runtime).id, capability: 'libraryManager' } as const;
  setReachable('http://radarr.test', false);

  await readFromService(runtime, target, (manager) => manager.listRootFolders()).catch(noop);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestPaths()).toEqual(['/api/v3/rootfolder', '/ping']);
});

test.each([
  ['local', 2_000],
  ['remote', 5_000],
])('the probe of a %s address that hangs fails after %i ms', async (route, timeoutMs) => {
  const extraServers = { 'http://radarr.test': { app: { fetch: () => new Promise<Response>(noop) } } };
  const { platform } = await createConnectedPlatform([], { extraServers });
  await storeServices(platform, [
    createServiceDraft('radarr', { addresses: { [route]: { url: 'http://radarr.test' } } }),
  ]);
  const runtime = await startTestRuntime(platform);
  const startMs = Date.now();

  const failure = waitForConnection(runtime).then(({ status }) => ({ status, elapsedMs: Date.now() - startMs }));
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toEqual({ status: 'unreachable', elapsedMs: timeoutMs });
});

test('checks a service again three seconds after it became unreachable', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['radarr']);
  setReachable('http://radarr.test', false);
  const runtime = await startTestRuntime(platform);
  await waitForConnection(runtime);

  setReachable('http://radarr.test', true);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(await waitForConnection(runtime)).toMatchObject({ status: 'ok' });
});

test('sends credentials that a proxy has refused only once', async () => {
  const refuseRequest = () => new Response(null, { status: 401, headers: { 'www-authenticate': 'Basic' } });
  const extraServers = { 'http://radarr.test': { app: { fetch: refuseRequest } } };
  const { platform, requests } = await createConnectedPlatform([], { extraServers });
  const secrets = { credentials: {}, proxyCredentials: { username: 'alex', password: 'wrong' } };
  await storeServices(platform, [createServiceDraft('radarr', { secrets })]);
  await startTestRuntime(platform);

  await jest.advanceTimersByTimeAsync(180_000);

  expect(requests).toHaveLength(1);
});
