import { screen, userEvent } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { pressButton, selectMenuItem } from '@test/screen-actions';
import { restoreTimeZone, setTimeZone } from '@test/time-zone';

const EPISODE_ROW = /^Ringfall.*S2 E6/;
const DISC_ROW = /^Tinker and the Fallen Star.*On disc/;
const DAY_WITH_RELEASES = /, \d+ releases?$/;

function setLocalTime(timeZone = 'Europe/London') {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
}

async function openSampleCalendar() {
  const platform = await createSamplePlatform();
  const app = await renderApp({ platform, initialUrl: '/calendar' });
  await screen.findByRole('button', { name: EPISODE_ROW });
  return { app, platform };
}

beforeEach(() => setLocalTime());
afterEach(restoreTimeZone);

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('lists a film on its release date in %s', async (timeZone) => {
  setLocalTime(timeZone);
  await openSampleCalendar();

  await pressButton(/^Monday, January 11/);

  expect(screen.getByRole('button', { name: /^Rootcellar.*In cinemas/ })).toBeOnTheScreen();
});

test('a release opens its title', async () => {
  const { app } = await openSampleCalendar();

  await pressButton(DISC_ROW);

  expect(app.getPathname()).toBe('/title');
});

test('an empty day leads to the next release', async () => {
  await openSampleCalendar();
  await pressButton('Sunday, January 10');

  await pressButton('Next release: Jan 11');

  expect(screen.getByRole('button', { name: /^Monday, January 11/ })).toBeSelected();
});

test('Today returns from another month', async () => {
  await openSampleCalendar();
  await pressButton('Next month');
  await screen.findByRole('heading', { name: 'February 2027' });

  await pressButton('Today');

  expect(screen.getByRole('button', { name: /^Saturday, January 9, Today/ })).toBeSelected();
});

test('the agenda runs from today on', async () => {
  await openSampleCalendar();

  await userEvent.press(screen.getByRole('tab', { name: 'Agenda' }));

  expect(await screen.findByRole('heading', { name: 'Monday, January 11' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Friday, January 8' })).not.toBeOnTheScreen();
});

test('a hidden kind stays hidden after a restart', async () => {
  const { app, platform } = await openSampleCalendar();
  await selectMenuItem('Filter releases', 'Disc');
  await app.unmount();

  await renderApp({ platform, initialUrl: '/calendar' });

  expect(await screen.findByRole('button', { name: EPISODE_ROW })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: DISC_ROW })).not.toBeOnTheScreen();
});

test('reports a filter that cannot be stored', async () => {
  const platform = await createSamplePlatform();
  const executeSql = jest.spyOn(platform, 'executeSql');
  await renderApp({ platform, initialUrl: '/calendar' });
  await screen.findByRole('button', { name: EPISODE_ROW });
  executeSql.mockRejectedValue(new Error('SQLITE_FULL'));

  await selectMenuItem('Filter releases', 'Disc');

  expect(await screen.findByText('That couldn’t be saved')).toBeOnTheScreen();
});

test('Show all clears the filter', async () => {
  await openSampleCalendar();
  await selectMenuItem('Filter releases', 'Disc');

  await pressButton('Show all');

  expect(screen.getByRole('button', { name: DISC_ROW })).toBeOnTheScreen();
});

test('shows the cached month with its age when offline', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['sonarr']);
  const app = await renderApp({ platform, initialUrl: '/calendar' });
  await screen.findAllByRole('button', { name: DAY_WITH_RELEASES });
  await app.unmount();
  setReachable('http://sonarr.test', false);
  jest.setSystemTime(Date.now() + 3 * millisecondsInHour);

  await renderApp({ platform, initialUrl: '/calendar' });

  expect(await screen.findByText('Showing what was here 3 hours ago')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: DAY_WITH_RELEASES })).not.toHaveLength(0);
});

test('shows one manager’s releases while another is offline', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['radarr', 'sonarr']);
  setReachable('http://radarr.test', false);

  await renderApp({ platform, initialUrl: '/calendar' });

  expect(await screen.findByText('Radarr is offline')).toBeOnTheScreen();
  expect(await screen.findAllByRole('button', { name: DAY_WITH_RELEASES })).not.toHaveLength(0);
});

test('says what to add when there is no manager', async () => {
  const { platform } = await createConnectedPlatform(['qbittorrent']);

  await renderApp({ platform, initialUrl: '/calendar' });

  expect(await screen.findByText(/^Add Radarr or Sonarr/)).toBeOnTheScreen();
});
