import { createConnectedPlatform, createServiceDraft, runEarlierLaunch, storeServices } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { enterSampleMode, leaveSampleMode } from './profile-actions';
import { removeService, saveService } from './service-actions';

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

test('a service whose secrets are missing asks to be signed in to', async () => {
  const { platform } = await createConnectedPlatform(['radarr']);
  platform.secrets.clear();

  expect(await waitForConnection(await startTestRuntime(platform))).toMatchObject({ status: 'unauthorised' });
});
