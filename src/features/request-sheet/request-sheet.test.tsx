import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRequest } from '@dev/fake-services/seerr/create-request';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { listSeasonNumbers } from '@dev/fake-services/state/title';
import { createConnectedPlatform } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { createSeerrUserPlatform } from '@test/seerr-user-platform';

type Device = Awaited<ReturnType<typeof createConnectedPlatform>>;

async function openSheet({ platform, stack }: Device, slug: string, otherParameters = '') {
  const title = getTitleBySlug(stack.state, slug);
  const initialUrl = `/title/request?mediaType=${title.mediaType}&tmdbId=${title.tmdbId}&${otherParameters}`;
  const app = await renderApp({ platform, initialUrl });
  return { app, title };
}

/** Opens the sheet of a series with two seasons, neither of which is in the library. */
function openSeriesSheet(device: Device) {
  const title = getTitleBySlug(device.stack.state, 'the-gilt');
  title.libraryEntry = undefined;
  title.videos.forEach((video) => Object.assign(video, { file: undefined, isMonitored: false }));
  return openSheet(device, title.slug);
}

function getPostedBody({ requests }: Device, path: string): unknown {
  const request = requests.find(({ method, url }) => method === 'POST' && url.endsWith(path));
  return JSON.parse(String(request?.body));
}

async function switchSeasonOff(name: string) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', false);
}

describe('requesting', () => {
  test('sends the chosen server and quality, and closes the sheet', async () => {
    const device = await createConnectedPlatform(['seerr']);
    const { app } = await openSheet(device, 'the-goldfish-job');

    await selectMenuItem('Server, Radarr', 'Anime');
    await selectMenuItem('Quality, HD-1080p', 'HD-720p');
    await pressButton('Send request');

    expect(await screen.findByText('It’s approved and on its way.')).toBeOnTheScreen();
    expect(getPostedBody(device, '/request')).toMatchObject({ serverId: 1, profileId: 3, is4k: false });
    expect(app.getPathname()).toBe('/');
  });

  test('requests the 4K copy when a 4K server is chosen', async () => {
    const device = await createConnectedPlatform(['seerr']);
    await openSheet(device, 'the-goldfish-job');

    await selectMenuItem('Server, Radarr', 'Radarr 4K');
    await pressButton('Send 4K request');

    expect(getPostedBody(device, '/request')).toMatchObject({ serverId: 2, is4k: true });
  });

  test('starts on the 4K server with the is4k parameter', async () => {
    await openSheet(await createConnectedPlatform(['seerr']), 'the-goldfish-job', 'is4k=true');

    expect(await screen.findByRole('button', { name: 'Server, Radarr 4K' })).toBeVisible();
  });

  test('sends only the selected seasons', async () => {
    const device = await createConnectedPlatform(['seerr']);
    await openSeriesSheet(device);

    await switchSeasonOff('Season 1');
    await pressButton('Request 1 season');

    expect(getPostedBody(device, '/request')).toMatchObject({ seasons: [2] });
  });

  test('is disabled once the seasons are cleared', async () => {
    await openSeriesSheet(await createConnectedPlatform(['seerr']));

    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Request seasons' })).toBeDisabled();
  });

  test('has no pickers for a user who may not choose a target', async () => {
    await openSheet(await createSeerrUserPlatform('maya'), 'the-goldfish-job');

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeEnabled();
    expect(screen.queryByText('Server')).toBeNull();
  });

  test('says when the request waits for approval', async () => {
    await openSheet(await createSeerrUserPlatform('maya'), 'the-goldfish-job');

    await pressButton('Send request');

    expect(await screen.findByText('It’s waiting for approval.')).toBeOnTheScreen();
  });

  test('warns when the server ignores the chosen target', async () => {
    const device = await createConnectedPlatform(['seerr']);
    const { httpTransport } = device.platform;
    device.platform.httpTransport = (request) =>
      httpTransport({ ...request, body: request.body?.replace('"serverId":1', '"serverId":0') });
    await openSheet(device, 'the-goldfish-job');

    await selectMenuItem('Server, Radarr', 'Anime');
    await pressButton('Send request');

    expect(await screen.findByText('Seerr chose Radarr instead of Anime')).toBeOnTheScreen();
  });

  test('is disabled, with the reason, when the service goes offline', async () => {
    const device = await createConnectedPlatform(['seerr']);
    await openSheet(device, 'the-goldfish-job');
    await screen.findByRole('button', { name: 'Send request' });

    device.setReachable('http://seerr.test', false);
    await advanceTime(61_000);

    expect(screen.getByText('Actions are unavailable while Seerr is offline.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});

describe('a refused request', () => {
  test('shows a duplicate and keeps the input', async () => {
    const device = await createConnectedPlatform(['seerr']);
    const { state } = device.stack;
    const { title } = await openSheet(device, 'the-goldfish-job');
    await selectMenuItem('Server, Radarr', 'Anime');
    createRequest(state, state.users.maya, { mediaType: 'movie', mediaId: title.tmdbId, is4k: false });

    await pressButton('Send request');

    expect(await screen.findByText('Already requested')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Server, Anime' })).toBeVisible();
  });

  test('shows that no season was left to request', async () => {
    const device = await createConnectedPlatform(['seerr']);
    const { state } = device.stack;
    const { title } = await openSeriesSheet(device);
    await screen.findByLabelText('Season 1');
    createRequest(state, state.users.maya, { mediaType: 'tv', mediaId: title.tmdbId, seasons: 'all', is4k: false });

    await pressButton('Request 2 seasons');

    expect(await screen.findByText('Nothing left to request')).toBeVisible();
  });

  test('shows an exhausted quota', async () => {
    await openSheet(await createSeerrUserPlatform('theo'), 'the-goldfish-job');

    await pressButton('Send request');

    expect(await screen.findByText('You’ve reached your request limit')).toBeVisible();
  });
});

describe('adding without a request manager', () => {
  test('adds a film with the chosen folder and profile, and starts a search', async () => {
    const device = await createConnectedPlatform(['radarr']);
    await openSheet(device, 'the-goldfish-job');

    await selectMenuItem(/^Folder/, '/data/media/movies-4k · 3.4 TB free');
    await selectMenuItem(/^Quality/, 'Ultra-HD');
    await pressButton('Add and search');

    expect(await screen.findByText('The Goldfish Job added to Radarr')).toBeOnTheScreen();
    expect(getPostedBody(device, '/movie')).toMatchObject({
      rootFolderPath: '/data/media/movies-4k',
      qualityProfileId: 5,
      addOptions: { searchForMovie: true },
    });
  });

  test('monitors only the selected seasons of a series', async () => {
    const { title } = await openSeriesSheet(await createConnectedPlatform(['sonarr']));

    await switchSeasonOff('Season 1');
    await pressButton('Add 1 season');

    expect(await screen.findByText('The Gilt added to Sonarr')).toBeOnTheScreen();
    expect(listSeasonNumbers(title.videos.filter(({ isMonitored }) => isMonitored))).toEqual([2]);
  });

  test('puts the title in the Library without another read', async () => {
    const device = await createConnectedPlatform(['radarr']);
    await openSheet(device, 'the-goldfish-job');
    await screen.findByRole('button', { name: /^Quality/ });
    await pressButton('Add and search');
    await screen.findByText('The Goldfish Job added to Radarr');
    device.setReachable('http://radarr.test', false);

    await act(() => router.navigate('/library'));

    expect(await screen.findByRole('button', { name: /^The Goldfish Job,/ })).toBeVisible();
  });

  test('starts the next title with the last options', async () => {
    const device = await createConnectedPlatform(['radarr']);
    const { app } = await openSheet(device, 'the-goldfish-job');
    await selectMenuItem(/^Quality/, 'Ultra-HD');
    await pressButton('Add and search');
    await screen.findByText('The Goldfish Job added to Radarr');
    await app.unmount();

    await openSheet(device, 'mumblemoss');

    expect(await screen.findByRole('button', { name: 'Quality, Ultra-HD' })).toBeVisible();
  });

  test('is disabled for a title that the server already holds', async () => {
    await openSheet(await createConnectedPlatform(['radarr']), 'fathom-song');
    await screen.findByRole('button', { name: /^Quality/ });

    expect(screen.getByText('This title is already in Radarr.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add and search' })).toBeDisabled();
  });
});
