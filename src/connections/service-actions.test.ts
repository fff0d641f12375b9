import { setImmediate } from 'node:timers/promises';

import { createConnectedPlatform, createServiceDraft, runEarlierLaunch, storeServices } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { createDevice, FINGERPRINT, SELF_SIGNED_URL } from '@test/service-device';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';
import { refreshIndex } from '@test/title-index';

import { enterSampleMode, leaveSampleMode } from './profile-actions';
import { removeService, saveService, selectViewer } from './service-actions';

const wrongKeyDraft = createServiceDraft('radarr', { secrets: { credentials: { apiKey: 'wrong-key' } } });

test('secrets are not stored in SQLite', async () => {
  const platform = createFakePlatform();

  await storeServices(platform, [wrongKeyDraft]);

  expect(JSON.stringify(await platform.executeSql('SELECT * FROM services', []))).not.toContain('wrong-key');
});

test('the free tier saves nothing of a second service', async () => {
  const platform = createFakePlatform();
  await storeServices(platform, [createServiceDraft('sonarr')]);

  const result = await saveService(await startTestRuntime(platform), wrongKeyDraft);

  expect(result).toBe('limitReached');
  expect([...platform.secrets.values()].join()).not.toContain('wrong-key');
});

test('removing a service deletes its secrets', async () => {
  const platform = createFakePlatform();
  await storeServices(platform, [wrongKeyDraft]);
  const runtime = await startTestRuntime(platform);

  await removeService(runtime, getServiceAt(runtime));

  expect([...platform.secrets.keys()]).toEqual(['device-id']);
});

test("a service that is added in sample mode goes to the user's own profile", async () => {
  const runtime = await startTestRuntime(createFakePlatform());
  await enterSampleMode(runtime);
  await saveService(runtime, createServiceDraft('radarr', { name: 'My Radarr' }));

  await leaveSampleMode(runtime);

  expect(runtime.store.getState().services).toMatchObject([{ name: 'My Radarr' }]);
});

describe('after a refused credential', () => {
  async function restartAfterRefusal() {
    const { platform, stack, requests } = await createConnectedPlatform([]);
    await storeServices(platform, [wrongKeyDraft]);
    await runEarlierLaunch(platform, waitForConnection);
    requests.length = 0;
    return { runtime: await startTestRuntime(platform), stack, requests };
  }

  test('a restart sends no request', async () => {
    const { runtime, requests } = await restartAfterRefusal();

    expect(await waitForConnection(runtime)).toMatchObject({ status: 'unauthorised' });
    expect(requests).toEqual([]);
  });

  test('saving a new credential connects again', async () => {
    const { runtime, stack } = await restartAfterRefusal();
    const draft = createServiceDraft('radarr', { secrets: { credentials: stack.services.radarr.credentials } });

    await saveService(runtime, draft, getServiceAt(runtime));

    expect(await waitForConnection(runtime)).toMatchObject({ status: 'ok' });
  });
});

describe('after a refused proxy password', () => {
  const secrets = { credentials: {}, proxyCredentials: { username: 'alex', password: 'wrong' } };
  const draft = createServiceDraft('radarr', { secrets });

  async function restartAfterRefusal() {
    const refuseRequest = () => new Response(null, { status: 401, headers: { 'www-authenticate': 'Basic' } });
    const extraServers = { 'http://radarr.test': { app: { fetch: refuseRequest } } };
    const { platform, requests } = await createConnectedPlatform([], { extraServers });
    await storeServices(platform, [draft]);
    await runEarlierLaunch(platform, waitForConnection);
    requests.length = 0;
    const runtime = await startTestRuntime(platform);
    return { runtime, requests, summary: await waitForConnection(runtime) };
  }

  test('a restart sends no request', async () => {
    const { requests } = await restartAfterRefusal();

    expect(requests).toEqual([]);
  });

  test('a restart still names the proxy as the cause', async () => {
    const { summary } = await restartAfterRefusal();

    expect(summary.error?.details.reason).toBe('proxyCredentialRefused');
  });

  test('a retry allows only one request', async () => {
    const { runtime, requests } = await restartAfterRefusal();

    runtime.connections.getConnection(getServiceAt(runtime).id).retryRefusedRoutes();
    await waitForConnection(runtime);
    runtime.connections.checkConnections();
    await setImmediate();

    expect(requests).toHaveLength(1);
  });

  test('saving the service probes it again', async () => {
    const { runtime, requests } = await restartAfterRefusal();

    await saveService(runtime, draft, getServiceAt(runtime));
    await waitForConnection(runtime);

    expect(requests).toHaveLength(1);
  });
});

test('a service whose secrets are missing requires a sign-in', async () => {
  const { platform } = await createConnectedPlatform(['radarr']);
  platform.secrets.clear();

  expect(await waitForConnection(await startTestRuntime(platform))).toMatchObject({ status: 'unauthorised' });
});

test('a service whose secrets cannot be decrypted requires a sign-in', async () => {
  const { platform } = await createConnectedPlatform(['radarr']);
  jest
    .spyOn(platform.secretStore, 'readSecret')
    .mockResolvedValueOnce('device-id')
    .mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await waitForConnection(await startTestRuntime(platform))).toMatchObject({ status: 'unauthorised' });
});

describe('editing a service', () => {
  async function startWithViewer() {
    const { platform, stack } = await createConnectedPlatform(['jellyfin']);
    const runtime = await startTestRuntime(platform);
    await refreshIndex(runtime);
    await selectViewer(runtime, getServiceAt(runtime).id, 'viewer-2');
    return {
      runtime,
      draft: createServiceDraft('jellyfin', { secrets: { credentials: stack.services.jellyfin.credentials } }),
    };
  }

  test('keeps the viewer when the credential is unchanged', async () => {
    const { runtime, draft } = await startWithViewer();

    await saveService(runtime, draft, getServiceAt(runtime));

    expect(getServiceAt(runtime).viewerId).toBe('viewer-2');
  });

  test('resets the viewer for another credential', async () => {
    const { runtime, draft } = await startWithViewer();

    await saveService(runtime, { ...draft, secrets: { credentials: { apiKey: 'other-key' } } }, getServiceAt(runtime));

    expect(getServiceAt(runtime).viewerId).toBeNull();
  });

  test.each(['index_entries', 'cached_queries'])('empties %s for another instance', async (tableName) => {
    const { runtime, draft } = await startWithViewer();

    await saveService(runtime, { ...draft, instanceId: 'other-instance' }, getServiceAt(runtime));

    expect(await runtime.platform.executeSql(`SELECT * FROM ${tableName}`, [])).toEqual([]);
  });
});

test.each([
  { serviceCount: 1, expectedCallCount: 1 },
  { serviceCount: 2, expectedCallCount: 0 },
])(
  'removing one of $serviceCount services with the same pin stops $expectedCallCount proxies',
  async ({ serviceCount, expectedCallCount }) => {
    const { platform } = createDevice();
    const draft = createServiceDraft('radarr', {
      addresses: { local: { url: SELF_SIGNED_URL, fingerprint: FINGERPRINT } },
    });
    await storeServices(
      platform,
      Array.from({ length: serviceCount }, () => draft),
    );
    const runtime = await startTestRuntime(platform);
    const stopProxy = jest.spyOn(platform.pinnedTls, 'stopProxy').mockResolvedValue();

    await removeService(runtime, getServiceAt(runtime));

    expect(stopProxy).toHaveBeenCalledTimes(expectedCallCount);
  },
);
