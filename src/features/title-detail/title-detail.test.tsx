import { act, screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise/delay';
import { router } from 'expo-router';
import { Hono } from 'hono';

import { createFakeStack, type FakeServiceType } from '@dev/fake-services/fake-stack';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import {
  createConnectedPlatform,
  createSamplePlatform,
  createServiceDraft,
  storeServices,
} from '@test/connected-platform';
import type { FakeServer } from '@test/fakes/fake-stack-transport';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';

const EVERY_SERVICE: FakeServiceType[] = ['jellyfin', 'seerr', 'radarr', 'sonarr', 'qbittorrent'];

type Device = Awaited<ReturnType<typeof createConnectedPlatform>>;

async function openTitleOnDevice(device: Device, slug: string) {
  const title = getTitleBySlug(device.stack.state, slug);
  const initialUrl = `/title?mediaType=${title.mediaType}&tmdbId=${title.tmdbId}`;
  return { ...device, title, app: await renderApp({ platform: device.platform, initialUrl }) };
}

async function openTitle(slug: string, types = EVERY_SERVICE) {
  return openTitleOnDevice(await createConnectedPlatform(types), slug);
}

const FULL_LIST_PATTERN = /\/v3\/movie($|\?(?!.*tmdbId))/;
const SECOND_MANAGER_URL = 'http://second-manager.test';

/** Both managers hold the same titles under the same item ids. */
async function createDeviceWithTwoManagers(type: 'radarr' | 'sonarr', secondName: string) {
  const server = createFakeStack().services[type];
  const device = await createConnectedPlatform([type], { extraServers: { [SECOND_MANAGER_URL]: server } });
  const addresses = { local: { url: SECOND_MANAGER_URL } };
  await storeServices(device.platform, [
    createServiceDraft(type, { name: secondName, addresses, secrets: { credentials: server.credentials } }),
  ]);
  return device;
}

describe('the timeline', () => {
  test('follows an approved request into the library', async () => {
    const device = await createConnectedPlatform(EVERY_SERVICE, { pipelineDurationMs: 8_000 });
    await openTitleOnDevice(device, 'la-sal-y-la-sed');

    await pressButton(/^Approve/);

    expect(
      await screen.findByLabelText('Downloading, current step, qBittorrent', {}, { timeout: 30_000, interval: 1_000 }),
    ).toBeVisible();
    expect(
      await screen.findByLabelText('Ready to watch, done, Jellyfin', {}, { timeout: 60_000, interval: 1_000 }),
    ).toBeVisible();
  });

  test('does not claim a search when the queue cannot be read after an offline relaunch', async () => {
    const device = await openTitle('the-skerry-light', ['radarr']);
    await screen.findByText(/^Radarr reports/);
    await device.app.unmount();
    device.setReachable('http://radarr.test', false);

    await openTitleOnDevice(device, 'the-skerry-light');

    expect(await screen.findByLabelText('Progress unknown, current step, Radarr')).toBeVisible();
  });

  test('gives the reason for a blocked import', async () => {
    await openTitle('the-skerry-light', ['radarr']);

    expect(await screen.findByText(/^Radarr reports: .*Manual Import required/)).toBeVisible();
  });

  test('polls nothing for a title that has long been in the library', async () => {
    const { requests } = await openTitle('fathom-song');
    await screen.findByRole('heading', { name: 'History' });
    // Doctor reads the clients and managers once, shortly after the launch.
    await advanceTime(3_000);
    const requestCount = requests.length;

    await advanceTime(11_000);

    expect(requests.slice(requestCount)).toEqual([]);
  });
});

describe('requesting', () => {
  test('Request is disabled with its reason after an offline relaunch', async () => {
    const device = await openTitle('the-long-burn', ['seerr']);
    await screen.findByRole('button', { name: 'Request' });
    await device.app.unmount();
    device.setReachable('http://seerr.test', false);

    await openTitleOnDevice(device, 'the-long-burn');

    expect(await screen.findByText('Actions are unavailable while Seerr is offline.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  });

  test('with only Radarr, a title that it lacks can be added', async () => {
    const { app } = await openTitle('the-long-burn', ['radarr']);

    await pressButton('Add');

    expect(app.getPathname()).toBe('/title/request');
  });
});

describe('resolving', () => {
  test('finds the manager from only the item id of a media server', async () => {
    const initialUrl = '/title?mediaType=tv&serviceId=sample-jellyfin&itemId=the-gilt';

    await renderApp({ platform: await createSamplePlatform(), initialUrl });

    expect(await screen.findByRole('button', { name: /^Sonarr/ })).toBeVisible();
  });

  test('finds a title from only the item id of a manager', async () => {
    const initialUrl = '/title?mediaType=movie&serviceId=sample-radarr&itemId=the-long-burn';

    await renderApp({ platform: await createSamplePlatform(), initialUrl });

    expect(await screen.findByRole('heading', { name: 'The Long Burn' })).toBeVisible();
  });

  test('shows the title from the other services while one is offline', async () => {
    const device = await createConnectedPlatform(EVERY_SERVICE);
    device.setReachable('http://seerr.test', false);

    await openTitleOnDevice(device, 'fathom-song');

    expect(await screen.findByText('Seerr is offline')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Fathom Song' })).toBeVisible();
  });

  test('says so when no service knows the title', async () => {
    await openTitle('the-long-burn', ['jellyfin']);

    expect(await screen.findByRole('heading', { name: 'Title not found' })).toBeVisible();
  });
});

describe('watch state, with only Jellyfin', () => {
  test('marks a film as watched', async () => {
    await openTitle('the-aphelion-hour', ['jellyfin']);

    await pressButton('Mark watched');

    expect(await screen.findByRole('button', { name: 'Mark unwatched' })).toBeVisible();
  });

  test('marks an episode as watched', async () => {
    await openTitle('wild-meridian', ['jellyfin']);

    await selectMenuItem('Actions for Inland Sea', 'Mark watched');

    expect(await screen.findByLabelText(/^3\. Inland Sea.*Watched$/)).toBeVisible();
  });
});

describe('managing', () => {
  test('with only Sonarr, stops monitoring a season', async () => {
    const { title } = await openTitle('wild-meridian', ['sonarr']);
    await screen.findByRole('button', { name: 'Actions for Inland Sea' });

    await selectMenuItem('Actions for Season 1', 'Stop monitoring');
    await advanceTime(1_000);

    expect(title.videos.filter(({ isMonitored }) => isMonitored)).toHaveLength(0);
  });

  test('with two Sonarrs, a season action reaches only the selected one', async () => {
    const { requests } = await openTitleOnDevice(
      await createDeviceWithTwoManagers('sonarr', 'Sonarr 4K'),
      'wild-meridian',
    );
    await userEvent.press(await screen.findByRole('tab', { name: 'Sonarr 4K' }));
    await screen.findByRole('button', { name: 'Actions for Inland Sea' });

    await selectMenuItem('Actions for Season 1', 'Search automatically');
    await advanceTime(1_000);

    expect(requests.filter(({ method }) => method === 'POST')).toMatchObject([
      { url: `${SECOND_MANAGER_URL}/api/v3/command` },
    ]);
  });

  test('a deleted title leaves the Library without another full refresh', async () => {
    const { platform, requests } = await createConnectedPlatform(['radarr']);
    await renderApp({ platform, initialUrl: '/library' });
    await userEvent.paste(await screen.findByRole('searchbox', { name: /titles/ }), 'fathom');
    await pressButton(/^Fathom Song/);

    await pressButton('Manage');
    await pressButton('Delete from Radarr');
    await pressButton('Delete, keep files');
    await screen.findByText('Fathom Song deleted from Radarr');
    await act(() => router.back());

    expect(await screen.findByText(/“fathom”/)).toBeVisible();
    expect(requests.filter(({ url }) => FULL_LIST_PATTERN.test(url))).toHaveLength(1);
  });

  test('changes the quality profile', async () => {
    const { title } = await openTitle('fathom-song', ['radarr']);
    await pressButton('Manage');

    await selectMenuItem('Quality, HD-1080p', 'Ultra-HD');
    await advanceTime(1_000);

    expect(title.libraryEntry?.qualityProfileId).toBe(5);
  });

  test('an automatic search appears in the timeline', async () => {
    await openTitle('fathom-song', ['radarr']);
    await pressButton('Manage');

    await pressButton(/^Search automatically/);

    expect(await screen.findByLabelText('Looking for a release, current step, Radarr')).toBeVisible();
  });

  test.each([
    ['Delete, keep files', 'deleteFiles=false'],
    ['Delete with files', 'deleteFiles=true'],
  ])('“%s” sends %s to the chosen server only', async (buttonName, expectedParameter) => {
    const device = await createDeviceWithTwoManagers('radarr', 'Radarr 4K');
    await openTitleOnDevice(device, 'fathom-song');
    await screen.findByRole('button', { name: /^Radarr 4K/ });
    await selectMenuItem('Manage', 'Manage on Radarr 4K');

    await pressButton('Delete from Radarr 4K');
    await pressButton(buttonName);
    await screen.findByText('Fathom Song deleted from Radarr 4K');

    const deletedUrls = device.requests.filter(({ method }) => method === 'DELETE').map((request) => request.url);
    expect(deletedUrls).toEqual([expect.stringMatching(`^${SECOND_MANAGER_URL}/.*${expectedParameter}`)]);
  });
});

describe('the release search', () => {
  async function openReleaseSearch(extraServers?: Record<string, FakeServer>) {
    const device = await openTitleOnDevice(await createConnectedPlatform(['radarr'], { extraServers }), 'fathom-song');
    await pressButton('Manage');
    await pressButton(/^Choose a release/);
    return device;
  }

  async function searchWithoutResults(responseDelayMs: number) {
    const { radarr } = createFakeStack().services;
    const app = new Hono()
      .get('/api/v3/release', (context) => delay(responseDelayMs).then(() => context.json([])))
      .route('/', radarr.app);
    await openReleaseSearch({ 'http://radarr.test': { app } });
  }

  test('says that a slow search is still running', async () => {
    await searchWithoutResults(20_000);

    await advanceTime(16_000);

    expect(screen.getByText(/^Still searching/)).toBeVisible();
  });

  test('says so when no indexer has a release', async () => {
    await searchWithoutResults(0);

    expect(await screen.findByRole('heading', { name: /^No releases/ })).toBeVisible();
  });

  test('does not grab a rejected release without confirmation', async () => {
    const { requests } = await openReleaseSearch();

    await pressButton(/^Download .*720p/);
    await pressButton('Cancel');

    expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);
  });

  test('a grab appears in the timeline without a second search', async () => {
    const { requests } = await openReleaseSearch();

    await pressButton(/^Download .*720p/);
    await pressButton('Download anyway');
    await screen.findByRole('img', { name: 'Sent to download' });
    await act(() => router.back());

    expect(await screen.findByRole('progressbar', { name: 'Download progress' })).toBeVisible();
    expect(requests.filter(({ url }) => url.includes('/release?'))).toHaveLength(1);
  });
});
