import { createConnectedPlatform } from '@test/connected-platform';
import { createFakeEntitlementProvider } from '@test/fakes/create-fake-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { readFromService, writeToService } from './call-service';
import { refreshEntitlement } from './entitlement';
import type { Runtime } from './runtime';
import { removeService } from './service-actions';

const callManager = async () => 'called';

function getManagerTarget(runtime: Runtime, index: number) {
  return { serviceId: getServiceAt(runtime, index).id, capability: 'libraryManager' } as const;
}

test('an offline service accepts no write', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['radarr']);
  setReachable('http://radarr.test', false);
  const runtime = await startTestRuntime(platform);
  await waitForConnection(runtime);

  await expect(writeToService(runtime, getManagerTarget(runtime, 0), callManager)).rejects.toMatchObject({
    writeBlock: 'offline',
  });
});

describe('after a lapse', () => {
  async function startLapsedRuntime() {
    const { platform } = await createConnectedPlatform(['radarr', 'sonarr']);
    const runtime = await startTestRuntime({ ...platform, entitlementProvider: createFakeEntitlementProvider() });
    await refreshEntitlement(runtime);
    return runtime;
  }

  test('the first-created service accepts writes', async () => {
    const runtime = await startLapsedRuntime();

    await expect(writeToService(runtime, getManagerTarget(runtime, 0), callManager)).resolves.toBe('called');
  });

  test('a later service accepts no write', async () => {
    const runtime = await startLapsedRuntime();

    await expect(writeToService(runtime, getManagerTarget(runtime, 1), callManager)).rejects.toMatchObject({
      writeBlock: 'subscriptionLapsed',
    });
  });

  test('a later service can be removed', async () => {
    const runtime = await startLapsedRuntime();

    await removeService(runtime, getServiceAt(runtime, 1));

    expect(runtime.store.getState().services).toMatchObject([{ type: 'radarr' }]);
  });

  test('a later service stays readable', async () => {
    const runtime = await startLapsedRuntime();

    await expect(readFromService(runtime, getManagerTarget(runtime, 1), callManager)).resolves.toBe('called');
  });
});
