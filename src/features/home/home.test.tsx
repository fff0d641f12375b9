import type { HttpTransport } from '@media-control/services/http/http-transport';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array/uniq';
import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';

import type { Runtime } from '@/connections/runtime';
import { selectViewer } from '@/connections/service-actions';
import type { FakeServiceType, FakeStack } from '@dev/fake-services/fake-stack';
import { storeVideoFile } from '@dev/fake-services/state/pipeline';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { createConnectedPlatform, createSamplePlatform, runEarlierLaunch } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';

const ALL_TYPES: FakeServiceType[] = ['jellyfin', 'seerr', 'radarr', 'sonarr'];
const LATENCY_MS = 100;
const SCHEDULING_MARGIN_MS = 20;
const RESUME_CARD = /^Ringfall, .* left$/;
const REQUEST_CARD = 'La Sal y la Sed, Pending';
const ADDED_CARD_LABEL = 'Redline Midnight, 1986';

function createPendingResponse() {
  return new Promise<Response>(noop);
}

async function waitForRows() {
  await advanceTime(100);
  await waitFor(() => expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0));
}

/** Stores each service's session, as the service form does before it saves. */
function testConnections({ store, connections }: Runtime) {
  const { services } = store.getState();
  return Promise.all(
    services.map(({ id }) => connections.getConnection(id).runWithAdapter((adapter) => adapter.testConnection())),
  );
}

async function renderLoadedHome(types: FakeServiceType[], prepareStack: (stack: FakeStack) => void = noop) {
  const device = await createConnectedPlatform(types);
  prepareStack(device.stack);
  const app = await renderApp({ platform: device.platform });
  await waitForRows();
  return { ...device, app };
}

function importFilm({ state }: FakeStack) {
  getTitleBySlug(state, 'redline-midnight').videos.forEach((video) => storeVideoFile(video, 1080, Date.now()));
}

describe('rows', () => {
  test('Now Playing says who is watching what, where and how', async () => {
    await renderLoadedHome(['jellyfin']);

    expect(screen.getByRole('button', { name: /^Fox .* S1 E4, Theo · iPad, Transcoding$/ })).toBeOnTheScreen();
  });

  test('Now Playing disappears when playback ends', async () => {
    const { stack } = await renderLoadedHome(['jellyfin']);

    stack.state.playbackSessions = [];
    await advanceTime(11_000);

    expect(screen.queryByRole('heading', { name: 'Now Playing' })).not.toBeOnTheScreen();
  });

  test("an episode's Details button opens its series", async () => {
    const { app } = await renderLoadedHome(['jellyfin']);

    await pressButton('Details, Ringfall');

    expect(app.getPathname()).toBe('/title');
    expect(await screen.findByRole('heading', { name: 'Ringfall' })).toBeOnTheScreen();
  });

  test('a new arrival appears by itself', async () => {
    const { stack } = await renderLoadedHome(['jellyfin']);

    importFilm(stack);
    await advanceTime(31_000);

    expect(screen.getByRole('button', { name: ADDED_CARD_LABEL })).toBeOnTheScreen();
  });

  test('a new arrival appears on returning to Home', async () => {
    const { stack } = await renderLoadedHome(['jellyfin']);
    await pressButton('Next Up');

    importFilm(stack);
    await advanceTime(2_000);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: ADDED_CARD_LABEL })).toBeOnTheScreen();
  });

  test('"see all" shows the row’s cards when its server has gone offline', async () => {
    const { app, setReachable } = await renderLoadedHome(['jellyfin']);

    setReachable('http://jellyfin.test', false);
    await pressButton('Continue Watching');

    expect(app.getPathname()).toBe('/row/continueWatching');
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RESUME_CARD })).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  test('the chosen viewer’s progress shows after a restart', async () => {
    const { app, platform } = await renderLoadedHome(['jellyfin']);
    await pressButton(/^Watching as/);
    await userEvent.press(screen.getByRole('menuitem', { name: 'Maya' }));
    await app.unmount();

    await renderApp({ platform });

    expect(await screen.findByRole('button', { name: /^The Gilt, .* left$/ })).toBeOnTheScreen();
  });

  test('a viewer who was deleted on the server is replaced by the default viewer', async () => {
    const { platform } = await createConnectedPlatform(['jellyfin']);
    await runEarlierLaunch(platform, (runtime) =>
      Promise.all(runtime.store.getState().services.map(({ id }) => selectViewer(runtime, id, 'deleted'))),
    );

    await renderApp({ platform });

    expect(await screen.findByRole('button', { name: RESUME_CARD })).toBeOnTheScreen();
  });
});

describe('request budget', () => {
  test('a first load makes no request twice', async () => {
    const { platform, requests } = await createConnectedPlatform(ALL_TYPES);
    await runEarlierLaunch(platform, testConnections);
    const earlierRequestCount = requests.length;

    await renderApp({ platform });
    await waitForRows();

    const urls = requests.slice(earlierRequestCount).map(({ url }) => url);
    expect(screen.getByRole('button', { name: '3 requests' })).toBeOnTheScreen();
    expect(urls).toEqual(uniq(urls));
  });

  test('after the probe, a first load has content in one round trip and is complete in three', async () => {
    const { platform } = await createConnectedPlatform(ALL_TYPES);
    await runEarlierLaunch(platform, testConnections);
    const httpTransport: HttpTransport = (request) => delay(LATENCY_MS).then(() => platform.httpTransport(request));
    await renderApp({ platform: { ...platform, httpTransport } });
    await advanceTime(LATENCY_MS + SCHEDULING_MARGIN_MS);

    await advanceTime(LATENCY_MS);
    expect(screen.getByRole('button', { name: RESUME_CARD })).toBeOnTheScreen();

    await advanceTime(2 * LATENCY_MS);
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0);
  });

  test('an unresponsive service delays no other row', async () => {
    const extraServers = { 'http://jellyfin.test': { app: { fetch: createPendingResponse } } };
    const { platform } = await createConnectedPlatform(['jellyfin', 'seerr'], { extraServers });

    await renderApp({ platform });

    expect(await screen.findByRole('button', { name: REQUEST_CARD }, { timeout: 500 })).toBeOnTheScreen();
  });

  test('a reopened Home paints before any service answers', async () => {
    const { app, platform } = await renderLoadedHome(ALL_TYPES);
    await app.unmount();

    await renderApp({ platform: { ...platform, httpTransport: createPendingResponse } });

    expect(screen.getByRole('button', { name: RESUME_CARD })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: REQUEST_CARD })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  function declineRequests({ state }: FakeStack) {
    state.requests = state.requests.map((request) => ({ ...request, status: 'declined' }));
  }

  async function reopenOffline(
    { app, platform, setReachable }: Awaited<ReturnType<typeof renderLoadedHome>>,
    elapsedMs: number,
  ) {
    await app.unmount();
    ALL_TYPES.forEach((type) => setReachable(`http://${type}.test`, false));
    jest.setSystemTime(Date.now() + elapsedMs);
    await renderApp({ platform });
    await screen.findByText('You’re offline');
  }

  test('acceptance 10: a reopened Home shows cached rows with the offline banner, and Request is disabled', async () => {
    const home = await renderLoadedHome(ALL_TYPES, declineRequests);

    await reopenOffline(home, 2 * millisecondsInHour);

    expect(screen.getByText('Showing what was here 2 hours ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RESUME_CARD })).toBeOnTheScreen();

    await pressButton('La Sal y la Sed, Declined');

    expect(await screen.findByRole('button', { name: 'Request' })).toBeDisabled();
  });

  test('rows older than 24 hours are not shown while their server is still answering', async () => {
    const { app, platform } = await renderLoadedHome(['jellyfin']);
    await app.unmount();
    jest.setSystemTime(Date.now() + millisecondsInDay + millisecondsInHour);

    await renderApp({ platform: { ...platform, httpTransport: createPendingResponse } });

    expect(screen.getByRole('heading', { name: 'Continue Watching' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: RESUME_CARD })).not.toBeOnTheScreen();
  });

  test('Coming Soon still shows on the next day', async () => {
    const home = await renderLoadedHome(['sonarr']);

    await reopenOffline(home, millisecondsInDay + millisecondsInHour);

    expect(screen.getByRole('heading', { name: 'Coming Soon' })).toBeOnTheScreen();
  });
});

test('with only a download client, Home says what to add', async () => {
  await renderLoadedHome(['qbittorrent']);

  expect(screen.getByText(/^qBittorrent is set up.* add a media server/)).toBeOnTheScreen();
});

test('the sample banner leads to the service picker', async () => {
  const app = await renderApp({ platform: await createSamplePlatform() });

  await pressButton(/^This is sample data/);

  expect(app.getPathname()).toBe('/services');
});
