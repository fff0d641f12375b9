import { writeNtfyToken } from '@/connections/ntfy-token';
import { FIRST_PROFILE_ID } from '@/connections/profile-actions';
import { createI18n } from '@/i18n/create-i18n';
import { enableAlerts } from '@test/alert-preferences';
import { createConnectedPlatform } from '@test/connected-platform';
import { HOME_NETWORK } from '@test/fakes/create-fake-platform';
import { failFilmDownload } from '@test/fakes/fail-film-download';
import { startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { checkAlertsOnce } from './check-alerts-once';

const i18n = createI18n({ locale: 'en', languageTag: 'en-GB' });

test('notifies about a failed download once', async () => {
  const { platform, stack } = await createConnectedPlatform(['radarr']);
  const notifications = await enableAlerts(platform, { events: ['failure'] });
  platform.setForeground(false);
  const runtime = await startTestRuntime(platform);
  await checkAlertsOnce(runtime, i18n);

  const title = failFilmDownload(stack.state);
  await checkAlertsOnce(runtime, i18n);
  await checkAlertsOnce(runtime, i18n);

  expect(notifications.shown).toMatchObject([{ title, body: 'Download failed' }]);
});

test('keeps the scheduled digests when the calendar cannot be read', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['sonarr']);
  const notifications = await enableAlerts(platform);
  const runtime = await startTestRuntime(platform);
  await checkAlertsOnce(runtime, i18n);
  const expectedDigests = [...notifications.scheduled];

  setReachable('http://sonarr.test', false);
  await checkAlertsOnce(runtime, i18n);

  expect(expectedDigests).toContainEqual(expect.objectContaining({ title: 'Releases of the day' }));
  expect(notifications.scheduled).toEqual(expect.arrayContaining(expectedDigests));
});

test.each([
  [1, HOME_NETWORK],
  [0, { type: 'lan', name: 'Café' } as const],
])('sends %i requests with a token to a plain-HTTP ntfy server on %j', async (expectedCount, network) => {
  const ntfyUrl = 'http://ntfy.local';
  const { platform, requests } = await createConnectedPlatform(['radarr']);
  await enableAlerts(platform, { transport: 'ntfy', ntfyUrl, ntfyTopic: 'media' });
  await writeNtfyToken(platform.secretStore, FIRST_PROFILE_ID, 'token');
  platform.setNetwork(network);

  await checkAlertsOnce(await startTestRuntime(platform), i18n);

  expect(requests.filter(({ url }) => url.startsWith(ntfyUrl))).toHaveLength(expectedCount);
});

test('makes no request while alerts are off', async () => {
  const { platform, requests } = await createConnectedPlatform(['radarr']);
  const runtime = await startTestRuntime(platform);
  await waitForConnection(runtime);
  const expectedCount = requests.length;

  await checkAlertsOnce(runtime, i18n);

  expect(requests).toHaveLength(expectedCount);
});
