import { screen, userEvent } from '@testing-library/react-native';

import { createDatabase } from '@/database/database';
import { listCachedQueries } from '@/database/repositories/cached-query-repository';
import { toCalendarDate } from '@/features/calendar/dates';
import { createSamplePlatform } from '@test/connected-platform';
import { createFakeBazarr } from '@test/fakes/media-tools/fake-bazarr';
import { createFakeLidarr } from '@test/fakes/media-tools/fake-lidarr';
import { createFakeProwlarr } from '@test/fakes/media-tools/fake-prowlarr';
import { createFakeTautulli } from '@test/fakes/media-tools/fake-tautulli';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { listSavedServices } from '@test/service-device';
import { createSingleServicePlatform } from '@test/single-service-platform';

async function openSample(initialUrl: string) {
  return renderApp({ platform: await createSamplePlatform(), initialUrl });
}

async function openWithService(initialUrl: string, ...service: Parameters<typeof createSingleServicePlatform>) {
  const { platform } = await createSingleServicePlatform(...service);
  return { platform, app: await renderApp({ platform, initialUrl }) };
}

async function searchIndexers(query: string) {
  await userEvent.type(await screen.findByLabelText('Search all indexers'), query, { submitEditing: true });
}

describe('Indexers', () => {
  test('says why a test failed', async () => {
    await openWithService('/indexers', 'prowlarr', createFakeProwlarr());

    await pressButton('Test Lantern');

    expect(await screen.findByText('Unable to connect')).toBeOnTheScreen();
  });

  test('sends a result to a download client', async () => {
    await openSample('/indexers');
    await searchIndexers('fathom');

    await selectMenuItem(/^Download .*KESTREL/, 'Send to Transmission');

    expect(await screen.findByText('Sent to Transmission')).toBeOnTheScreen();
  });

  test('stores no download URL', async () => {
    const { platform } = await openWithService('/indexers', 'prowlarr', createFakeProwlarr());
    await searchIndexers('Root');
    await screen.findByText('1 release');

    const serviceIds = (await listSavedServices(platform)).map(({ id }) => id);

    expect(await listCachedQueries(createDatabase(platform.executeSql), serviceIds)).toMatchObject([
      { name: 'indexers' },
    ]);
  });

  test("opens from Doctor's finding about a failing indexer", async () => {
    await openWithService('/doctor', 'prowlarr', createFakeProwlarr());
    await pressButton('Review, Prowlarr');

    await pressButton('Open Indexers');

    expect(await screen.findByRole('button', { name: 'Test Lantern' })).toBeOnTheScreen();
  });
});

describe('Music', () => {
  test('stops monitoring an album', async () => {
    await openWithService('/music', 'lidarr', createFakeLidarr());
    await pressButton(/^Harbour Lights/);

    await pressButton('Stop monitoring Slack Water');
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Monitor Slack Water' })).toBeOnTheScreen();
  });

  test('adds an artist that a search finds', async () => {
    await openWithService('/music', 'lidarr', createFakeLidarr());
    await userEvent.type(await screen.findByLabelText('Find or add an artist'), 'fog');
    await pressButton(/^Harbour Fog/);
    await screen.findByText('Lossless');

    await pressButton('Add to Lidarr');

    expect(await screen.findByRole('button', { name: 'Harbour Fog, 0 albums' })).toBeOnTheScreen();
  });

  test('names an album in Downloads', async () => {
    await openWithService('/downloads', 'lidarr', createFakeLidarr());

    expect(await screen.findByText('Slack Water')).toBeOnTheScreen();
  });

  test("opens an album's artist from Calendar", async () => {
    const lidarr = createFakeLidarr({ releaseDate: toCalendarDate(Date.now()) });
    const { app } = await openWithService('/calendar', 'lidarr', lidarr);

    await pressButton(/Slack Water/);

    expect(app.getPathname()).toBe('/music/artist');
  });
});

test('a subtitle that is fetched from Title Detail is no longer missing', async () => {
  const app = await openSample('/subtitles');
  await pressButton(/^Schwarzes Eis/);
  await advanceTime(1_000);

  await pressButton(/^Fetch subtitle: Schwarzes Eis/);
  await advanceTime(1_000);

  expect(app.getPathname()).toBe('/title');
  expect(screen.queryByRole('button', { name: /^Fetch subtitle/ })).not.toBeOnTheScreen();
});

test('Now Playing opens Watch history for a session that only Tautulli reports', async () => {
  const { app } = await openWithService('/', 'tautulli', createFakeTautulli());

  await pressButton(/Ringfall/);

  expect(app.getPathname()).toBe('/watch-history');
});

test("Stats shows each viewer's total", async () => {
  await openWithService('/stats', 'tautulli', createFakeTautulli());

  expect(await screen.findByText('Who watched most')).toBeOnTheScreen();
});

test.each([
  ['prowlarr', 'Test Lantern', '/indexers', createFakeProwlarr],
  ['lidarr', 'Stop monitoring Slack Water', '/music/artist?artistId=4', createFakeLidarr],
  ['bazarr', /^Fetch subtitle: Whorl/, '/subtitles', createFakeBazarr],
] as const)('when %s goes offline, %s is disabled', async (type, name, initialUrl, createServer) => {
  const { platform, disconnectServer } = await createSingleServicePlatform(type, createServer());
  await renderApp({ platform, initialUrl });
  await screen.findByRole('button', { name, disabled: false });

  disconnectServer();
  await advanceTime(60_000);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
