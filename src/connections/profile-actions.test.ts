import { createConnectedPlatform } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { startTestRuntime } from '@test/start-test-runtime';

import { readNtfyToken, writeNtfyToken } from './ntfy-token';
import { activateProfile, FIRST_PROFILE_ID, getOrCreateOwnProfile, reloadActiveProfile } from './profile-actions';

test('a reload during a change of profile does not undo the change', async () => {
  const runtime = await startTestRuntime((await createConnectedPlatform(['radarr'])).platform);

  await Promise.all([activateProfile(runtime, null), reloadActiveProfile(runtime)]);

  expect(runtime.store.getState().activeProfile).toBeUndefined();
});

test('the first profile does not inherit the secrets of an earlier installation', async () => {
  const platform = createFakePlatform();
  await writeNtfyToken(platform.secretStore, FIRST_PROFILE_ID, 'token');

  await getOrCreateOwnProfile(await startTestRuntime(platform));

  await expect(readNtfyToken(platform.secretStore, FIRST_PROFILE_ID)).resolves.toBeUndefined();
});
