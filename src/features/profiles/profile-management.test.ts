import { enterSampleMode, FIRST_PROFILE_ID, leaveSampleMode } from '@/connections/profile-actions';
import type { RuntimeState } from '@/connections/runtime';
import { saveService } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';
import { listProfiles } from '@/database/repositories/profile-repository';
import { setFamilyPin } from '@/features/family/setup/family-actions';
import { saveNtfyPreferences } from '@test/alert-preferences';
import { createConnectedPlatform, createServiceDraft } from '@test/connected-platform';
import { PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import { createProfile, removeProfile, switchProfile } from './profile-management';

async function startWithOneProfile() {
  const { platform } = await createConnectedPlatform(['radarr', 'sonarr']);
  return { platform, runtime: await startTestRuntime(platform) };
}

test('deleting a profile deletes its service, ntfy and family secrets', async () => {
  const { platform, runtime } = await startWithOneProfile();
  await saveNtfyPreferences(runtime);
  await setFamilyPin(runtime, '2580');

  await removeProfile(runtime, FIRST_PROFILE_ID);

  expect([...platform.secrets.keys()]).toEqual(['device-id']);
});

test('deleting a profile keeps the secrets of another', async () => {
  const { platform, runtime } = await startWithOneProfile();
  await switchProfile(runtime, await createProfile(runtime, 'Cabin'));
  runtime.store.setState({ entitlement: PRO_ENTITLEMENT });
  await saveService(runtime, createServiceDraft('seerr'));

  await removeProfile(runtime, FIRST_PROFILE_ID);

  expect(await readServiceSecrets(platform.secretStore, getServiceAt(runtime).secretRef)).toBeDefined();
});

test('deleting a profile drops its queries from memory', async () => {
  const { runtime } = await startWithOneProfile();
  runtime.queryClient.setQueryData(['alerts', FIRST_PROFILE_ID], ['Ringfall']);

  await removeProfile(runtime, FIRST_PROFILE_ID);

  expect(runtime.queryClient.getQueryData(['alerts', FIRST_PROFILE_ID])).toBeUndefined();
});

test('deleting a profile clears the image cache', async () => {
  const { platform, runtime } = await startWithOneProfile();
  const clearImageCache = jest.spyOn(platform, 'clearImageCache');

  await removeProfile(runtime, FIRST_PROFILE_ID);

  expect(clearImageCache).toHaveBeenCalled();
});

test('deleting the active profile activates another', async () => {
  const { runtime } = await startWithOneProfile();
  await createProfile(runtime, 'Cabin');

  await removeProfile(runtime, FIRST_PROFILE_ID);

  expect(runtime.store.getState()).toMatchObject({ activeProfile: { name: 'Cabin' }, services: [], ownServiceIds: [] });
});

test('the first state with the new profile has none of the previous services', async () => {
  const { runtime } = await startWithOneProfile();
  const states: RuntimeState[] = [];
  runtime.store.subscribe((state) => states.push(state));

  await switchProfile(runtime, await createProfile(runtime, 'Cabin'));

  expect(states.find(({ activeProfile }) => activeProfile?.name === 'Cabin')?.services).toEqual([]);
});

test('switching from the sample data deletes the sample profile', async () => {
  const { runtime } = await startWithOneProfile();
  await enterSampleMode(runtime);

  await switchProfile(runtime, FIRST_PROFILE_ID);

  expect(await listProfiles(runtime.database)).toMatchObject([{ id: FIRST_PROFILE_ID }]);
});

test('leaving the sample data returns to the profile that was active before', async () => {
  const { runtime } = await startWithOneProfile();
  await switchProfile(runtime, await createProfile(runtime, 'Cabin'));
  await enterSampleMode(runtime);

  await leaveSampleMode(runtime);

  expect(runtime.store.getState().activeProfile?.name).toBe('Cabin');
});
