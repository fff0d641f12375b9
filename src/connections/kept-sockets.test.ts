import { HOME_NETWORK } from '@test/fakes/create-fake-platform';
import { createFakeTruenas, TRUENAS_ORIGIN } from '@test/fakes/fake-truenas';
import { createSingleServicePlatform } from '@test/single-service-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import { readFromService } from './call-service';

async function startWithOpenSocket() {
  const server = createFakeTruenas();
  const { platform } = await createSingleServicePlatform('truenas', server, TRUENAS_ORIGIN);
  const runtime = await startTestRuntime(platform);
  const target = { serviceId: getServiceAt(runtime).id, capability: 'storageHost' } as const;
  const listPools = () => readFromService(runtime, target, (storageHost) => storageHost.listPools());
  await listPools();
  return { server, platform, runtime, listPools };
}

test('closes the socket when the connection stops', async () => {
  const { server, runtime } = await startWithOpenSocket();

  runtime.connections.stopConnections();

  expect(server.countOpenSockets()).toBe(0);
});

test('closes the socket when the app goes to the background', async () => {
  const { server, platform } = await startWithOpenSocket();

  platform.setForeground(false);

  expect(server.countOpenSockets()).toBe(0);
});

test('replaces the socket when the network changes', async () => {
  const { server, platform, listPools } = await startWithOpenSocket();

  platform.setNetwork({ ...HOME_NETWORK });
  await listPools();

  expect(server.listCalls('auth.login_ex')).toHaveLength(2);
  expect(server.countOpenSockets()).toBe(1);
});
