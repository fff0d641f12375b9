import { act, screen, userEvent } from '@testing-library/react-native';

import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { createDeviceWithRadarr, LOCAL_URL, REMOTE_URL } from '@test/service-device';

const RADARR_ROW = /^Radarr.*At home · \d+ ms/;

async function openSettings() {
  const { platform } = await createConnectedPlatform(['radarr']);
  return { platform, app: await renderApp({ platform, initialUrl: '/settings' }) };
}

async function openSampleSettings() {
  return renderApp({ platform: await createSamplePlatform(), initialUrl: '/settings' });
}

test('a service’s row opens its form', async () => {
  const { app } = await openSettings();

  await pressButton(RADARR_ROW);

  expect(app.getPathname()).toMatch(/^\/services\/edit\//);
});

test('acceptance 3: the route becomes remote within 60 s of losing the LAN', async () => {
  const { platform, setReachable } = await createDeviceWithRadarr({
    local: { url: LOCAL_URL },
    remote: { url: REMOTE_URL },
  });
  await renderApp({ platform, initialUrl: '/settings' });
  await screen.findByRole('button', { name: /At home/ });

  setReachable(LOCAL_URL, false);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole('button', { name: /Away/ })).toBeOnTheScreen();
});

test('an offline service says when it last answered', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['radarr']);
  await renderApp({ platform, initialUrl: '/settings' });
  await screen.findByRole('button', { name: RADARR_ROW });

  setReachable('http://radarr.test', false);
  await advanceTime(60_000);

  expect(screen.getByText(/^Last seen /)).toBeOnTheScreen();
});

test('a sample service cannot be edited', async () => {
  await openSampleSettings();

  await screen.findAllByText('Jellyfin');

  expect(screen.queryByRole('button', { name: /Jellyfin/ })).not.toBeOnTheScreen();
});

test('a long list of services expands on request', async () => {
  await openSampleSettings();
  await screen.findAllByText('Jellyfin');
  expect(screen.queryByText('Pi-hole')).not.toBeOnTheScreen();

  await pressButton(/^Show \d+ more services/);

  expect(screen.getByText('Pi-hole')).toBeOnTheScreen();
});

test('one tap confirms an unknown network', async () => {
  const { platform } = await createConnectedPlatform(['radarr']);
  platform.setNetwork({ type: 'lan', name: 'New router' });
  await renderApp({ platform, initialUrl: '/settings' });

  await pressButton('Yes, it is');

  expect(await screen.findByRole('button', { name: RADARR_ROW })).toBeOnTheScreen();
});

test('a language applies at once', async () => {
  await openSettings();

  await pressButton(/^Appearance/);
  await selectMenuItem('Language, System', 'Deutsch');

  expect(await screen.findByRole('button', { name: 'Sprache, Deutsch' })).toBeOnTheScreen();
});

test('the theme is kept after a restart', async () => {
  const { app, platform } = await openSettings();
  await pressButton(/^Appearance/);
  await userEvent.press(screen.getByRole('radio', { name: 'True black' }));
  await app.unmount();

  await renderApp({ platform, initialUrl: '/settings/appearance' });

  expect(await screen.findByRole('radio', { name: 'True black' })).toBeChecked();
});

test('opens the routing rules', async () => {
  const app = await openSampleSettings();

  await pressButton(/^Routing rules.*3 rules/);

  expect(app.getPathname()).toBe('/routing-rules');
});

test('exploring the sample data opens its Home', async () => {
  await openSettings();

  await pressButton(/^Explore sample data/);

  expect(await screen.findByText('This is sample data')).toBeOnTheScreen();
});

test('leaving the sample data without a service returns to Onboarding', async () => {
  await openSampleSettings();

  await pressButton(/^Leave sample data/);

  expect(await screen.findByRole('heading', { name: 'Your media and servers, in one place' })).toBeOnTheScreen();
});
