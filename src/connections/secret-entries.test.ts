import { saveNtfyPreferences } from '@test/alert-preferences';
import { createServiceDraft } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import { enterSampleMode } from './profile-actions';
import { deleteOrphanedSecrets } from './secret-entries';
import { removeService, saveService } from './service-actions';

function createDraft(apiKey: string) {
  return createServiceDraft('radarr', { secrets: { credentials: { apiKey } } });
}

async function startDeviceWithService() {
  const platform = createFakePlatform();
  const runtime = await startTestRuntime(platform);
  await saveService(runtime, createDraft('first-key'));
  const listStoredKeys = () => [...platform.secrets.values()].join().match(/\w+-key/g);
  return { platform, runtime, listStoredKeys };
}

test('a launch keeps the secrets of an inactive profile', async () => {
  const { platform, runtime, listStoredKeys } = await startDeviceWithService();
  await enterSampleMode(runtime);

  await startTestRuntime(platform);

  expect(listStoredKeys()).toEqual(['first-key']);
});

test('an entry is not orphaned while its transaction is open', async () => {
  const { platform, runtime, listStoredKeys } = await startDeviceWithService();
  jest.spyOn(platform.secretStore, 'writeSecret').mockImplementation(async (key, value) => {
    platform.secrets.set(key, value);
    void deleteOrphanedSecrets(runtime);
  });

  await saveService(runtime, createDraft('second-key'), getServiceAt(runtime));

  expect(listStoredKeys()).toEqual(['second-key']);
});

describe('with an unreadable index', () => {
  test('no entry is deleted', async () => {
    const { platform, runtime, listStoredKeys } = await startDeviceWithService();
    jest.spyOn(platform.secretStore, 'readSecret').mockRejectedValue(new Error('The keychain is locked'));

    await deleteOrphanedSecrets(runtime);

    expect(listStoredKeys()).toEqual(['first-key']);
  });

  test('a new entry does not make the earlier ones undeletable', async () => {
    const { platform, runtime, listStoredKeys } = await startDeviceWithService();
    jest.spyOn(platform.secretStore, 'readSecret').mockRejectedValueOnce(new Error('The keychain is locked'));
    await saveNtfyPreferences(runtime, { ntfyToken: 'ntfy-key' });

    await removeService(runtime, getServiceAt(runtime));

    expect(listStoredKeys()).toEqual(['ntfy-key']);
  });
});
