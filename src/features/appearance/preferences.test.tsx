import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import { router } from 'expo-router';

import { writeDeviceValue } from '@/database/repositories/device-value-repository';
import type { Settings } from '@/database/settings';
import { createProfile } from '@/features/profiles/profile-management';
import { createConnectedPlatform, runEarlierLaunch } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

const LOCKED_TEXT = 'Media Control is locked';

async function createPlatform(settings: Partial<Settings> = {}) {
  const { platform } = await createConnectedPlatform(['sonarr']);
  await runEarlierLaunch(platform, ({ database, store }) =>
    writeDeviceValue(database, 'settings', { ...store.getState().settings, ...settings }),
  );
  return platform;
}

async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

afterEach(() => jest.restoreAllMocks());

describe('appearance', () => {
  test('acceptance 8: a row that is switched off disappears from Home and stays hidden after a restart', async () => {
    const platform = await createPlatform();
    const app = await renderApp({ platform });
    await screen.findByText('Coming Soon');
    await act(() => router.push('/settings/appearance'));
    await pressButton('Home rows');

    await setSwitch('Coming Soon', false);
    await act(() => router.dismissAll());

    expect(screen.queryByText('Coming Soon')).not.toBeOnTheScreen();

    await app.unmount();
    await renderApp({ platform });

    expect(await screen.findByText('Some rows are switched off')).toBeOnTheScreen();
    expect(screen.queryByText('Coming Soon')).not.toBeOnTheScreen();
  });

  test('Calendar replaces a tab, which becomes a shortcut', async () => {
    await renderApp({ platform: await createPlatform(), initialUrl: '/settings/tabs' });

    await setSwitch('Library', false);
    await setSwitch('Calendar', true);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Library' })).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('a screen that is neither a tab nor a shortcut opens from More', async () => {
    const platform = await createPlatform({ shortcutLayout: [{ id: 'calendar', isVisible: false }] });
    const app = await renderApp({ platform });

    await selectMenuItem('More', 'Calendar');

    expect(app.getPathname()).toBe('/calendar');
  });

  test('the corner button opens a tab', async () => {
    const app = await renderApp({ platform: await createPlatform({ cornerButton: 'left' }) });

    await pressButton('Tabs and shortcuts');
    await userEvent.press(screen.getByRole('tab', { name: 'Command' }));

    expect(app.getPathname()).toBe('/command');
  });

  test('choosing an icon sets it on the device', async () => {
    const platform = await createPlatform();
    await renderApp({ platform, initialUrl: '/settings/appearance' });

    await userEvent.press(screen.getByRole('radio', { name: 'Sunset' }));

    expect(platform.appIcons.getIconName()).toBe('Sunset');
  });
});

describe('profiles', () => {
  test('a new profile opens a Home without the previous profile’s rows', async () => {
    const app = await renderApp({ platform: await createPlatform() });
    await screen.findByText('Coming Soon');
    await act(() => router.push('/profiles/edit'));

    await userEvent.paste(await screen.findByLabelText('Name'), 'Cabin');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Add a service' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
    expect(screen.queryByText('Coming Soon')).not.toBeOnTheScreen();
  });

  test('Home keeps its Settings button after a switch to an empty profile', async () => {
    await renderApp({ platform: await createPlatform() });
    await screen.findByText('Coming Soon');
    await act(() => router.push('/profiles/edit'));

    await userEvent.paste(await screen.findByLabelText('Name'), 'Cabin');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Add a service' });

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('the sidebar’s heading switches the profile', async () => {
    setWindowSize(WIDE_WINDOW);
    const platform = await createPlatform();
    await runEarlierLaunch(platform, (runtime) => createProfile(runtime, 'Cabin'));
    await renderApp({ platform });
    await advanceTime(100);

    await selectMenuItem('Profile: My servers', 'Cabin');

    expect(await screen.findByRole('button', { name: 'Profile: Cabin' })).toBeOnTheScreen();
  });

  test('confirming the deletion of the last profile opens Onboarding', async () => {
    await renderApp({ platform: await createPlatform(), initialUrl: '/profiles' });

    await selectMenuItem('Actions for My servers', 'Delete');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Your media and servers, in one place' })).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('after the background, the app stays locked until a prompt succeeds', async () => {
    const platform = await createPlatform();
    await renderApp({ platform, initialUrl: '/settings' });
    await setSwitch('App lock', true);
    await advanceTime(100);
    jest.spyOn(platform.deviceSecurity, 'authenticateUser').mockResolvedValueOnce('refused');
    await act(() => platform.setForeground(false));
    await act(() => platform.setForeground(true));

    await pressButton('Unlock');
    await advanceTime(100);

    expect(screen.queryByText(LOCKED_TEXT)).not.toBeOnTheScreen();
  });

  test('the app is locked at launch', async () => {
    const platform = await createPlatform({ isAppLockEnabled: true });
    jest.spyOn(platform.deviceSecurity, 'authenticateUser').mockResolvedValue('refused');

    await renderApp({ platform });

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  test('switching crash reports off disables the reporter', async () => {
    const crashReporter = { setEnabled: jest.fn(), reportError: noop, recordScreen: noop };
    await renderApp({ platform: { ...(await createPlatform()), crashReporter }, initialUrl: '/settings' });

    await setSwitch('Crash reports', false);

    expect(crashReporter.setEnabled).toHaveBeenLastCalledWith(false);
  });

  test('a screen that throws is reported', async () => {
    jest.spyOn(console, 'error').mockImplementation(noop);
    const crashReporter = { setEnabled: noop, reportError: jest.fn(), recordScreen: noop };
    const error = new Error('Rendering failed');
    function FailingScreen(): never {
      throw error;
    }

    await renderApp({
      platform: { ...(await createPlatform()), crashReporter },
      routeOverrides: { '(tabs)/(home)/index': FailingScreen },
    });

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
