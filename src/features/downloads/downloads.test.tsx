import { screen, userEvent, within } from '@testing-library/react-native';
import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';
import { delay } from 'es-toolkit/promise/delay';
import { invariant } from 'es-toolkit/util/invariant';

import type { FakeServiceType } from '@dev/fake-services/fake-stack';
import { saveLibraryEntry } from '@dev/fake-services/state/library';
import { startSearch } from '@dev/fake-services/state/pipeline';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { createConnectedPlatform } from '@test/connected-platform';
import { fakeNativeViews } from '@test/fakes/fake-native-views';
import { measureTraffic } from '@test/fakes/traffic-meter';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

const ALL_TYPES: FakeServiceType[] = ['qbittorrent', 'radarr', 'sonarr'];

async function renderDownloads(types = ALL_TYPES) {
  const { platform, stack, ...network } = await createConnectedPlatform(types);
  const app = await renderApp({ platform, initialUrl: '/downloads' });
  await advanceTime(1_000);
  const torrent = stack.state.torrents.find(({ name }) => name.startsWith('Redline.Midnight'));
  invariant(torrent, 'The fake stack has no torrent of Redline Midnight');
  return { app, state: stack.state, torrent, ...network };
}

function getRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function runMenuAction(menuName: string | RegExp, itemName: string) {
  await selectMenuItem(menuName, itemName);
  await advanceTime(100);
}

afterEach(() => jest.restoreAllMocks());

test('shows a season pack as one row with its title and episodes', async () => {
  await renderDownloads();

  expect(getRow('Whorl')).toHaveTextContent(/Season 3 · 6 episodes/);
});

test('shows a stalled download as running once it is resumed', async () => {
  await renderDownloads();
  expect(within(getRow('Schwarzes Eis')).getByText('Stalled')).toBeVisible();

  await runMenuAction('Actions for Schwarzes Eis', 'Pause');
  await runMenuAction('Actions for Schwarzes Eis', 'Resume');
  await advanceTime(7_000);

  expect(getRow('Schwarzes Eis')).toHaveTextContent(/Downloading/);
});

test('pauses all downloads and then offers to resume them', async () => {
  const { torrent } = await renderDownloads();

  await pressButton('Pause all');

  expect(await screen.findByRole('button', { name: 'Resume all' })).toBeVisible();
  expect(torrent.isStopped).toBe(true);
});

test.each([
  ['Remove, keep files', false],
  ['Remove and delete files', true],
])('"%s" removes through the client and only informs the manager', async (choice, shouldDeleteFiles) => {
  const { requests, torrent } = await renderDownloads();
  await runMenuAction('Actions for Redline Midnight', 'Remove');
  expect(screen.getByText('Remove “Redline Midnight” from qBittorrent?')).toBeVisible();

  await pressButton(choice);
  await advanceTime(100);

  expect(requests.filter(({ url }) => /torrents\/delete|queue\/\d/.test(url))).toMatchObject([
    { body: `hashes=${torrent.hash}&deleteFiles=${shouldDeleteFiles}` },
    { url: expect.stringContaining('removeFromClient=false') },
  ]);
  expect(screen.queryByText('Redline Midnight')).toBeNull();
});

test("lists a manager's downloads without Pause when their client is not connected", async () => {
  await renderDownloads(['radarr']);

  await pressButton('Actions for Redline Midnight');

  expect(screen.getByRole('heading', { name: 'Radarr' })).toBeVisible();
  expect(screen.getByRole('menuitem')).toHaveTextContent('Remove');
});

test("shows an unreachable client's remedy above the managers' rows", async () => {
  const { platform, setReachable } = await createConnectedPlatform(ALL_TYPES);
  setReachable('http://qbittorrent.test', false);

  await renderApp({ platform, initialUrl: '/downloads' });

  expect(await screen.findByText('Redline Midnight')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('keeps the rows of a client that goes offline and disables their actions', async () => {
  const { setReachable } = await renderDownloads(['qbittorrent']);

  setReachable('http://qbittorrent.test', false);
  await advanceTime(5_000);
  await pressButton('Actions for Redline Midnight');

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByRole('menuitem', { name: 'Pause' })).toBeDisabled();
});

test('joins a new download to its title without waiting for the queue poll', async () => {
  const { state } = await renderDownloads();
  const title = saveLibraryEntry(state, getTitleBySlug(state, 'the-long-burn'), {});

  startSearch(state, title, title.videos);
  await advanceTime(9_000);

  expect(await screen.findByRole('button', { name: /^The Long Burn.*WEBDL-1080p/ })).toBeVisible();
});

test('adds a magnet link to a category', async () => {
  const { state } = await renderDownloads();
  await pressButton('Add a download');

  await userEvent.paste(
    screen.getByLabelText('Magnet link or URL'),
    `magnet:?xt=urn:btih:${'a1'.repeat(20)}&dn=Mumblemoss.2019.1080p`,
  );
  await runMenuAction(/^Category/, 'radarr');
  await pressButton('Add');

  expect(await screen.findByText('Mumblemoss')).toBeVisible();
  expect(state.torrents.at(-1)).toMatchObject({ category: 'radarr' });
});

test('an addition that ends after its sheet was closed does not close another sheet', async () => {
  const { platform } = await createConnectedPlatform(['qbittorrent']);
  const { httpTransport } = platform;
  const transportSpy = jest.spyOn(platform, 'httpTransport');
  const app = await renderApp({ platform, initialUrl: '/downloads' });
  await advanceTime(1_000);
  await pressButton('Add a download');
  await userEvent.paste(screen.getByLabelText('Magnet link or URL'), `magnet:?xt=urn:btih:${'a1'.repeat(20)}`);
  transportSpy.mockImplementation((request) => delay(2_000).then(() => httpTransport(request)));
  await pressButton('Add');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton(/No limit/);
  await screen.findByText('Sent to qBittorrent');

  expect(app.getPathname()).toBe('/downloads/speed-limit');
});

test('sets a speed limit', async () => {
  const { state } = await renderDownloads();
  await pressButton(/No limit/);

  await runMenuAction('qBittorrent, No limit', '5 MB/s');

  expect(state.speedLimitBps).toBe(5e6);
});

test('changes the category in the detail sheet', async () => {
  const { torrent } = await renderDownloads();
  await userEvent.press(getRow('Redline Midnight'));

  await runMenuAction('Category, radarr', 'tv-sonarr');

  expect(torrent.category).toBe('tv-sonarr');
});

test('shows the details beside the list on a wide screen', async () => {
  setWindowSize(WIDE_WINDOW);
  const { app, torrent } = await renderDownloads();

  await userEvent.press(getRow('Redline Midnight'));

  expect(screen.getByText(torrent.name)).toBeVisible();
  expect(app.getPathname()).toBe('/downloads');
});

test('renders only the changed row again after a poll', async () => {
  const menuSpy = jest.spyOn(fakeNativeViews, 'Menu');
  const { state, torrent } = await renderDownloads();
  state.torrents = [torrent, ...without(state.torrents, torrent).map((other) => ({ ...other, isStopped: true }))];
  await advanceTime(3_000);
  menuSpy.mockClear();

  await advanceTime(3_000);

  expect(screen.getAllByRole('progressbar')).toHaveLength(7);
  expect(uniq(menuSpy.mock.calls.map(([{ label }]) => label))).toEqual(['Actions for Redline Midnight']);
});

test('transfers at most 60 kB a minute with 2,000 torrents and two managers', async () => {
  const { platform } = await createConnectedPlatform(ALL_TYPES, { extraTorrentCount: 2000 });
  const { transport, getTransferredBytes } = measureTraffic(platform.httpTransport);
  await renderApp({ platform: { ...platform, httpTransport: transport }, initialUrl: '/downloads' });
  await advanceTime(1_000);
  const firstLoadBytes = getTransferredBytes();

  await advanceTime(60_000);

  expect(getTransferredBytes() - firstLoadBytes).toBeLessThanOrEqual(60_000);
});
