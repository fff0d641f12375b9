import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeStack, type FakeServiceType } from '@dev/fake-services/fake-stack';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import {
  createConnectedPlatform,
  createSamplePlatform,
  createServiceDraft,
  storeServices,
} from '@test/connected-platform';
import { renderApp } from '@test/render-app';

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

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function selectMenuItem(menuName: string, itemName: string) {
  await pressButton(menuName);
  await userEvent.press(screen.getByRole('menuitem', { name: itemName }));
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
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

    expect(await screen.findByText('Not available while Seerr is offline.')).toBeVisible();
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
    const { radarr } = createFakeStack().services;
    const url = 'http://radarr-4k.test';
    const device = await createConnectedPlatform(['radarr'], { extraServers: { [url]: radarr } });
    const secrets = { credentials: radarr.credentials };
    await storeServices(device.platform, [
      createServiceDraft('radarr', { name: 'Radarr 4K', addresses: { local: { url } }, secrets }),
    ]);
    await openTitleOnDevice(device, 'fathom-song');
    await screen.findByRole('button', { name: /^Radarr 4K/ });
    await selectMenuItem('Manage', 'Manage on Radarr 4K');

    await pressButton('Delete from Radarr 4K');
    await pressButton(buttonName);
    await screen.findByText('Fathom Song deleted from Radarr 4K');

    const deletedUrls = device.requests.filter(({ method }) => method === 'DELETE').map((request) => request.url);
    expect(deletedUrls).toEqual([expect.stringMatching(`^${url}/.*${expectedParameter}`)]);
  });
});

describe('the release search', () => {
  async function openReleaseSearch() {
    const device = await openTitle('fathom-song', ['radarr']);
    await pressButton('Manage');
    await pressButton(/^Choose a release/);
    return device;
  }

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
