import { createConnectedPlatform } from '@test/connected-platform';
import { startTestRuntime } from '@test/start-test-runtime';

import { activateProfile, reloadActiveProfile } from './profile-actions';

test('a reload during a change of profile does not undo the change', async () => {
  const runtime = await startTestRuntime((await createConnectedPlatform(['radarr'])).platform);

  await Promise.all([activateProfile(runtime, null), reloadActiveProfile(runtime)]);

  expect(runtime.store.getState().activeProfile).toBeUndefined();
});
