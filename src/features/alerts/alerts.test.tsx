import { act, screen, userEvent } from '@testing-library/react-native';

import { enableAlerts } from '@test/alert-preferences';
import { COMPANION_URL, createPairedPlatform } from '@test/companion-platform';
import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { createBusyPlatform } from '@test/durability/busy-platform';
import { failFilmDownload } from '@test/fakes/fail-film-download';
import { createFakeNotifications } from '@test/fakes/fake-notifications';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

const initialUrl = '/settings/alerts';

test("Home's bell opens the inbox, which marks its alerts as read", async () => {
  await renderApp({ platform: await createSamplePlatform() });

  await pressButton('Alerts, 3 new');
  await screen.findByText('Import blocked · Season 2');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

test('an alert opens its subject', async () => {
  const app = await renderApp({ platform: await createSamplePlatform(), initialUrl: '/alerts' });

  await pressButton(/^The Aphelion Hour, Now in your library/);

  expect(app.getPathname()).toBe('/title');
});

test('on a wide window, an alert opens in the pane, whose button leads to its subject', async () => {
  setWindowSize(WIDE_WINDOW);
  const app = await renderApp({ platform: await createSamplePlatform(), initialUrl: '/alerts' });

  await pressButton(/^Whorl, Import blocked/);
  await pressButton('Open Doctor');

  expect(app.getPathname()).toBe('/doctor');
});

test('a cleared inbox offers to set alerts up', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/alerts' });
  await screen.findByText('Import blocked · Season 2');

  await selectMenuItem('More actions', 'Clear all');

  expect(await screen.findByRole('button', { name: 'Set up alerts' })).toBeOnTheScreen();
});

test('a limit outside its range blocks saving', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl });

  await userEvent.paste(await screen.findByLabelText('Temperature (°C)'), '29');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 30 to 100.')).toBeOnTheScreen();
});

test('a refused ntfy token is reported, kept in the secure store and not sent again', async () => {
  const fetch = jest.fn(() => new Response(null, { status: 401 }));
  const extraServers = { 'https://ntfy.example.com': { app: { fetch } } };
  const { platform } = await createConnectedPlatform(['radarr'], { extraServers });
  await renderApp({ platform, initialUrl });

  await userEvent.press(await screen.findByText('ntfy'));
  await userEvent.paste(screen.getByLabelText('Server address'), 'ntfy.example.com');
  await userEvent.paste(screen.getByLabelText('Access token (optional)'), 'tk_secret');
  await pressButton('Save');
  await screen.findByText(/The ntfy server refused access/);
  await advanceTime(30_000);

  expect([...platform.secrets.values()].join()).toContain('tk_secret');
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a refused notification permission has its own notice', async () => {
  const platform = await createSamplePlatform();
  platform.notifications = createFakeNotifications('denied');
  await renderApp({ platform, initialUrl });

  await userEvent.press(await screen.findByText('Companion'));
  await pressButton('Save');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a test alert travels through the companion', async () => {
  const { platform } = await createPairedPlatform();
  const notifications = await enableAlerts(platform);
  await renderApp({ platform, initialUrl });
  await screen.findByText('Connected');

  await pressButton('Send a test');
  await advanceTime(100);

  expect(notifications.shown).toMatchObject([{ title: 'Test alert' }]);
});

test("the companion holds a service's key only from the approval until alerts are turned off", async () => {
  const { platform, requests } = await createPairedPlatform({ savedTypes: ['radarr'] });
  const listSubscriptionMethods = () =>
    requests.filter(({ url }) => url.endsWith('/subscription')).map(({ method }) => method);
  await enableAlerts(platform);
  await renderApp({ platform, initialUrl });

  await pressButton(/^Instant alerts/);
  expect(listSubscriptionMethods()).toEqual([]);
  await pressButton('Share and connect');
  await screen.findByText('Connected. It reports at once.');
  await pressButton('Done');
  await userEvent.press(await screen.findByText('Off'));
  await pressButton('Save');
  await advanceTime(100);
  await advanceTime(100);

  expect(listSubscriptionMethods()).toEqual(['PUT', 'DELETE']);
});

test.each([
  ['Share and connect', '/settings/alert-services'],
  ['Send a test', '/settings/alerts'],
])('%s is disabled while the companion is offline', async (name, screenUrl) => {
  const { platform, setReachable } = await createPairedPlatform({ savedTypes: ['radarr'] });
  await enableAlerts(platform);
  setReachable(COMPANION_URL, false);

  await renderApp({ platform, initialUrl: screenUrl });

  expect(await screen.findByRole('button', { name, disabled: true })).toBeOnTheScreen();
});

test('while the relay is down, the app warns and polls, and a notification opens its subject', async () => {
  const { platform, stack, setReachable } = await createPairedPlatform({ savedTypes: ['radarr'] });
  const notifications = await enableAlerts(platform, { events: ['failure'] });
  setReachable(COMPANION_URL, false);
  const app = await renderApp({ platform, initialUrl: '/alerts' });
  await screen.findByText('Alerts may be late');
  await advanceTime(1_000);

  const title = failFilmDownload(stack.state);
  await advanceTime(60_000);
  await screen.findByRole('button', { name: new RegExp(`^${title}, Download failed`) });
  await act(() => notifications.shown.forEach(notifications.tapNotification));
  await advanceTime(100);

  expect(app.getPathname()).toBe('/title');
});

test('with alerts off, nothing is asked of the companion or of the history', async () => {
  const { platform, requests } = await createPairedPlatform({ savedTypes: ['radarr'] });
  await renderApp({ platform, initialUrl: '/alerts' });
  await screen.findByText('Alerts are off');

  await advanceTime(60_000);

  expect(requests.filter(({ url }) => /alerts|history/.test(url))).toEqual([]);
});

test.each([
  ['/downloads', '/sync/maindata'],
  ['/smart-home', '/api/websocket'],
])('without its background task, the app at %s makes no request until it returns', async (screenUrl, expectedPath) => {
  const { platform, takeRequestedUrls, countOpenSockets } = await createBusyPlatform();
  await renderApp({ platform, initialUrl: screenUrl });
  await screen.findAllByRole('heading');
  await advanceTime(1_000);
  expect(takeRequestedUrls()).toContainEqual(expect.stringContaining(expectedPath));

  // The system draws no frame in the background, and simulating minutes of frames is slow.
  const frameSpy = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  await act(() => platform.setForeground(false));
  await advanceTime(3 * 60_000);
  await act(() => platform.setNetwork({ type: 'cellular' }));
  await advanceTime(3 * 60_000);
  expect(takeRequestedUrls()).toEqual([]);
  expect(countOpenSockets()).toBe(0);

  frameSpy.mockRestore();
  await act(() => platform.setForeground(true));
  await advanceTime(1_000);
  expect(takeRequestedUrls()).toContainEqual(expect.stringContaining(expectedPath));
});
