import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { enterSampleMode } from '@/connections/profile-actions';
import { useRuntime } from '@/connections/runtime-context';
import { Button } from '@/ui/components/controls/button';
import { createSamplePlatform } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

const EMPTY_SCREENS = {
  '(tabs)/(home)/index': () => null,
  '(tabs)/discover/index': () => null,
  '(tabs)/library/index': () => null,
  '(tabs)/downloads/index': () => null,
  calendar: () => null,
  'settings/index': () => null,
};

async function renderSampleApp(options: Parameters<typeof renderApp>[0] = {}) {
  const routeOverrides = { ...EMPTY_SCREENS, ...options.routeOverrides };
  return renderApp({ platform: await createSamplePlatform(), ...options, routeOverrides });
}

function pressTab(name: string) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

describe('on a phone', () => {
  test.each([
    ['Discover', '/discover'],
    ['Library', '/library'],
    ['Downloads', '/downloads'],
  ])('the %s tab opens %s', async (name, expectedPathname) => {
    const app = await renderSampleApp();

    await pressTab(name);

    expect(app.getPathname()).toBe(expectedPathname);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  test('a link to a pushed screen has Home beneath it', async () => {
    const app = await renderSampleApp({ initialUrl: '/calendar' });

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  test('an unknown link offers the way to Home', async () => {
    const app = await renderSampleApp({ initialUrl: '/unknown' });

    await pressButton('Go to Home');

    expect(app.getPathname()).toBe('/');
  });
});

describe('without a profile', () => {
  function ProfileSetup() {
    const runtime = useRuntime();
    return <Button label="Create profile" onPress={() => void enterSampleMode(runtime)} />;
  }

  test.each(['/', '/downloads', '/settings'])('%s opens Onboarding', async (initialUrl) => {
    const app = await renderApp({ initialUrl });

    expect(app.getPathname()).toBe('/onboarding');
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('Home replaces Onboarding beneath the screen that creates the profile', async () => {
    const app = await renderApp({ initialUrl: '/setup', routeOverrides: { ...EMPTY_SCREENS, setup: ProfileSetup } });

    await pressButton('Create profile');
    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });
});

describe('on a wide window', () => {
  beforeEach(() => setWindowSize(WIDE_WINDOW));

  test('the sidebar leads from a pushed screen to a tab', async () => {
    const app = await renderSampleApp({ initialUrl: '/settings' });

    await pressTab('Downloads');

    expect(app.getPathname()).toBe('/downloads');
    expect(router.canDismiss()).toBe(false);
  });

  test('a destination stays selected under a screen pushed from it', async () => {
    await renderSampleApp({ initialUrl: '/calendar', routeOverrides: { details: () => null } });

    await act(() => router.push('/details'));

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test.each([
    { initialUrl: '/companion/stacks', expected: 'Containers' },
    { initialUrl: '/settings/about', expected: 'Settings' },
    { initialUrl: '/family', expected: 'Settings' },
  ])('a deep link to $initialUrl selects $expected', async ({ initialUrl, expected }) => {
    await renderSampleApp({ initialUrl });

    expect(screen.getByRole('tab', { name: expected })).toBeSelected();
  });
});

describe('after a failure', () => {
  const FailingScreen = jest.fn();
  const routeOverrides = { '(tabs)/library/index': FailingScreen };
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(noop);
    FailingScreen.mockImplementation(() => {
      throw new Error('Rendering failed');
    });
  });

  afterEach(() => consoleError.mockRestore());

  test('a screen that throws shows a message and keeps the tab bar', async () => {
    await renderSampleApp({ initialUrl: '/library', routeOverrides });

    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('Retry renders the screen again', async () => {
    await renderSampleApp({ initialUrl: '/library', routeOverrides });
    FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

    await pressButton('Retry');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  test.each([
    { path: '/player', routeName: 'player' },
    { path: '/library', routeName: '(tabs)/library/index' },
  ])('Go to Home leaves $path', async ({ path, routeName }) => {
    const app = await renderSampleApp({ initialUrl: path, routeOverrides: { [routeName]: FailingScreen } });

    await pressButton('Go to Home');

    expect(app.getPathname()).toBe('/');
  });

  test('a database that does not open shows a message', async () => {
    await renderApp({ platform: createFakePlatform({ executeSql: () => Promise.reject(new Error('SQLITE_FULL')) }) });

    expect(screen.getByText('Your saved data couldn’t be opened')).toBeOnTheScreen();
  });

  test('Retry starts the app once the database opens', async () => {
    const platform = await createSamplePlatform();
    jest.spyOn(platform, 'executeSql').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await renderApp({ platform, routeOverrides: EMPTY_SCREENS });

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
