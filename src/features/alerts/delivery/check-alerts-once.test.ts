import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '@/features/calendar/dates';
import { enableAlerts, saveNtfyPreferences } from '@test/alert-preferences';
import { createConnectedPlatform, runEarlierLaunch } from '@test/connected-platform';
import { createTestI18n } from '@test/create-test-i18n';
import { HOME_NETWORK } from '@test/fakes/create-fake-platform';
import { failFilmDownload } from '@test/fakes/fail-film-download';
import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createSingleServicePlatform } from '@test/single-service-platform';
import { startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { checkAlertsOnce } from './check-alerts-once';

const i18n = createTestI18n();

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

test("names a music manager's album in the digest", async () => {
  const lidarr = createFakeLidarr({ releaseDate: toCalendarDate(addDays(Date.now(), 2)) });
  const { platform } = await createSingleServicePlatform('lidarr', lidarr);
  const notifications = await enableAlerts(platform);

  await checkAlertsOnce(await startTestRuntime(platform), i18n);

  expect(notifications.scheduled).toContainEqual(expect.objectContaining({ body: 'Slack Water' }));
});

test('schedules a digest for a day without a release', async () => {
  const { platform } = await createSingleServicePlatform('lidarr', createFakeLidarr({ releaseDate: '2001-01-01' }));
  const notifications = await enableAlerts(platform);

  await checkAlertsOnce(await startTestRuntime(platform), i18n);

  const id = `digest:${toCalendarDate(addDays(Date.now(), 1))}`;
  expect(notifications.scheduled).toContainEqual(expect.objectContaining({ id, body: 'No releases' }));
});

test('schedules no digest when no service has a calendar', async () => {
  const { platform } = await createConnectedPlatform(['seerr']);
  const notifications = await enableAlerts(platform);

  await checkAlertsOnce(await startTestRuntime(platform), i18n);

  expect(notifications.scheduled).toEqual([]);
});

describe('after ntfy has refused the token', () => {
  const preferences = { transport: 'ntfy', ntfyUrl: 'https://ntfy.test', ntfyTopic: 'media' } as const;

  async function createRefusedPlatform() {
    const fetch = jest.fn(() => new Response(null, { status: 401 }));
    const extraServers = { [preferences.ntfyUrl]: { app: { fetch } } };
    const { platform } = await createConnectedPlatform(['radarr'], { extraServers });
    await runEarlierLaunch(platform, (runtime) => saveNtfyPreferences(runtime, preferences));
    await runEarlierLaunch(platform, (runtime) => checkAlertsOnce(runtime, i18n));
    return { platform, fetch };
  }

  test('a later launch does not send it', async () => {
    const { platform, fetch } = await createRefusedPlatform();

    await checkAlertsOnce(await startTestRuntime(platform), i18n);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test('saving the preferences allows another attempt', async () => {
    const { platform, fetch } = await createRefusedPlatform();

    await enableAlerts(platform, { ...preferences, updatedAtMs: Date.now() + 1 });
    await checkAlertsOnce(await startTestRuntime(platform), i18n);

    expect(fetch).toHaveBeenCalledTimes(2);
  });
});

test.each([
  [1, HOME_NETWORK],
  [0, { type: 'lan', name: 'Café' } as const],
])('sends %i requests with a token to a plain-HTTP ntfy server on %j', async (expectedCount, network) => {
  const ntfyUrl = 'http://ntfy.local';
  const { platform, requests } = await createConnectedPlatform(['radarr']);
  await runEarlierLaunch(platform, (runtime) => saveNtfyPreferences(runtime, { ntfyUrl }));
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
