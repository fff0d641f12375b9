import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';

import type { Platform } from '@/platform/platform';
import type { FakeServiceType } from '@dev/fake-services/fake-stack';
import { importDownload } from '@dev/fake-services/state/pipeline';
import { createConnectedPlatform, createSamplePlatform, runEarlierLaunch } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { refreshIndex } from '@test/title-index';

const ALL_TYPES: FakeServiceType[] = ['jellyfin', 'radarr', 'sonarr'];

async function createIndexedPlatform(types = ALL_TYPES, extraMovieCount = 0) {
  const context = await createConnectedPlatform(types, { extraMovieCount });
  await runEarlierLaunch(context.platform, refreshIndex);
  return context;
}

function openLibrary({ platform }: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ platform, initialUrl: '/library' });
}

async function openIndexedLibrary(types = ALL_TYPES) {
  const context = await createIndexedPlatform(types);
  const app = await openLibrary(context);
  await findButton(/^Fathom Song/);
  return { ...context, app };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

async function countMountedButtons(extraMovieCount: number) {
  const app = await openLibrary(await createIndexedPlatform(['radarr'], extraMovieCount));
  await findButton(/^Fathom Song/);
  const buttonCount = screen.getAllByRole('button').length;
  await app.unmount();
  return buttonCount;
}

test('shows one card, with its watch state, for a film on two services', async () => {
  await openLibrary(await createConnectedPlatform(ALL_TYPES));
  await findButton(/^Fathom Song/);

  await userEvent.type(screen.getByRole('searchbox'), 'CÁLDER');

  expect(await findButton(/^Rain on Calder Street/)).toHaveAccessibleName('Rain on Calder Street, 1958, Watched');
  expect(queryButton(/^Fathom Song/)).toBeNull();
});

test('shows the progress of a download in sample mode', async () => {
  await openLibrary({ platform: await createSamplePlatform() });

  expect(await findButton('The Long Burn, Downloading · 64%')).toBeOnTheScreen();
});

test('does not download a library again while its index is fresh', async () => {
  const { requests } = await openIndexedLibrary(['radarr']);

  expect(requests.filter(({ url }) => url.includes('/api/v3/movie'))).toHaveLength(1);
});

/** Returns the mock that receives each request for Radarr's library, and never answers it. */
function suspendLibraryRequests(platform: Pick<Platform, 'httpTransport'>) {
  const { httpTransport } = platform;
  const readLibrary = jest.fn(() => new Promise<Response>(noop));
  platform.httpTransport = (request) => (request.url.includes('/v3/movie') ? readLibrary() : httpTransport(request));
  return readLibrary;
}

test('shows the stored titles while a slow refresh runs', async () => {
  const { platform } = await createIndexedPlatform(['radarr']);
  const readLibrary = suspendLibraryRequests(platform);
  jest.useFakeTimers({ now: Date.now() + 60_000 });

  await openLibrary({ platform });
  await advanceTime(26_000);

  expect(readLibrary).toHaveBeenCalled();
  expect(await findButton(/^Fathom Song/)).toBeOnTheScreen();
});

test('shows the stored titles while every service is unreachable', async () => {
  const context = await createIndexedPlatform(['radarr']);
  context.setReachable('http://radarr.test', false);

  await openLibrary(context);

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(await findButton(/^Fathom Song/)).toBeOnTheScreen();
});

test('shows the titles of one service and names another that fails', async () => {
  const context = await createConnectedPlatform(['radarr', 'sonarr']);
  context.setReachable('http://radarr.test', false);

  await openLibrary(context);

  expect(await findButton(/^Ringfall/)).toBeOnTheScreen();
  expect(await screen.findByText(/Radarr/)).toBeOnTheScreen();
});

test('loads after Retry when the first refresh has failed', async () => {
  const context = await createConnectedPlatform(['radarr']);
  context.setReachable('http://radarr.test', false);
  await openLibrary(context);
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  context.setReachable('http://radarr.test', true);

  await pressButton('Retry');

  expect(await findButton(/^Fathom Song/)).toBeOnTheScreen();
});

test.each<FakeServiceType>(['jellyfin', 'radarr'])(
  'shows a film that %s imports while the tab is open',
  async (type) => {
    const { state } = (await openIndexedLibrary([type])).stack;

    [...state.queue].forEach((download) => importDownload(state, download, state.nowMs));
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await findButton('Redline Midnight, 1986')).toBeOnTheScreen();
  },
);

test('filters by server', async () => {
  await openIndexedLibrary();

  await selectMenuItem('Server', 'Sonarr');

  expect(screen.getByRole('searchbox', { name: 'Search 8 titles' })).toBeOnTheScreen();
  expect(queryButton(/^Fathom Song/)).toBeNull();
});

test('offers to clear the filters that hide a search result', async () => {
  await openIndexedLibrary();
  await pressButton('Series');
  await userEvent.type(screen.getByRole('searchbox'), 'fathom');

  await pressButton('Clear filters');

  expect(await findButton(/^Fathom Song/)).toBeOnTheScreen();
});

test('offers no Unwatched filter without a media server', async () => {
  await openIndexedLibrary(['radarr']);

  expect(queryButton('Unwatched')).toBeNull();
});

test('keeps the sort order after a restart, and shows its value on the cards', async () => {
  const { app, platform } = await openIndexedLibrary(['radarr']);
  await selectMenuItem('Sort', 'Size');
  await app.unmount();

  await openLibrary({ platform });

  expect(await findButton(/^Fathom Song, 2023 · [\d.]+\sGB/)).toBeOnTheScreen();
});

test('shows a title as watched after it is marked in Title Detail', async () => {
  await openIndexedLibrary(['jellyfin']);
  await pressButton('Fathom Song, 2023');

  await pressButton('Mark watched');
  await pressButton('Back');

  expect(await findButton('Fathom Song, 2023, Watched')).toBeOnTheScreen();
});

test('leads to Discover when the services have no title', async () => {
  const { platform, stack } = await createConnectedPlatform(['jellyfin']);
  stack.state.titles = [];
  const app = await openLibrary({ platform });

  await pressButton('Find a title');

  expect(app.getPathname()).toBe('/discover');
});

test('asks for a service when none has titles to list', async () => {
  await openLibrary(await createConnectedPlatform(['qbittorrent']));

  expect(await screen.findByRole('heading', { name: 'All your titles in one place' })).toBeOnTheScreen();
});

test('mounts as many cards for 1,000 films as for 200', async () => {
  expect(await countMountedButtons(1_000)).toBe(await countMountedButtons(200));
});
