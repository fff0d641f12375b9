import { screen } from '@testing-library/react-native';

import type { FakeServiceType } from '@dev/fake-services/fake-stack';
import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { pressButton, selectMenuItem } from '@test/screen-actions';

const GENRE_BAR = /^Drama, \d+%$/;
const LIBRARY_BAR = /^Drama, \d+$/;

async function openSampleStats() {
  return renderApp({ platform: await createSamplePlatform(), initialUrl: '/stats' });
}

async function openStats(types: FakeServiceType[]) {
  const device = await createConnectedPlatform(types);
  return { ...device, app: await renderApp({ platform: device.platform, initialUrl: '/stats' }) };
}

test('describes the taste of the chosen viewer', async () => {
  await openSampleStats();

  await selectMenuItem('Watching as Alex', 'Sam');

  expect(await screen.findByText('Sam’s taste')).toBeOnTheScreen();
  expect(screen.getByText(/comedy.* from the 20\d0s$/i)).toBeOnTheScreen();
});

test('a viewer without history still sees the library’s charts', async () => {
  await openSampleStats();

  await selectMenuItem('Watching as Alex', 'Robin');

  expect(await screen.findByText('Nothing watched yet')).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: LIBRARY_BAR })).toBeOnTheScreen();
});

test('leads a viewer without history to the Library', async () => {
  const app = await openSampleStats();
  await selectMenuItem('Watching as Alex', 'Robin');

  await pressButton('Find something to watch');

  expect(app.getPathname()).toBe('/library');
});

test('with only a manager, shows its library and asks for a media server', async () => {
  await openStats(['radarr']);

  expect(await screen.findByRole('img', { name: LIBRARY_BAR })).toBeOnTheScreen();
  expect(screen.getByText(/^Add a media server/)).toBeOnTheScreen();
});

test('shows the stored taste when offline', async () => {
  const { app, platform, setReachable } = await openStats(['jellyfin']);
  await screen.findByRole('img', { name: GENRE_BAR });
  await app.unmount();
  setReachable('http://jellyfin.test', false);

  await renderApp({ platform, initialUrl: '/stats' });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: GENRE_BAR })).toBeOnTheScreen();
});

test('Retry loads the taste once the server answers', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['jellyfin']);
  setReachable('http://jellyfin.test', false);
  await renderApp({ platform, initialUrl: '/stats' });
  await screen.findByRole('button', { name: 'Retry' });
  setReachable('http://jellyfin.test', true);

  await pressButton('Retry');

  expect(await screen.findByRole('img', { name: GENRE_BAR })).toBeOnTheScreen();
});
