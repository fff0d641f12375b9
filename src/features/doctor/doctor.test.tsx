import { act, screen, userEvent } from '@testing-library/react-native';
import { invariant } from 'es-toolkit/util/invariant';
import { router } from 'expo-router';

import type { Platform } from '@/platform/platform';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';

const STALL_DURATION_MS = 15 * 60_000;
const NO_SEEDS = 'Nobody is sharing the rest';
const REVIEW_STALL = 'Review, Schwarzes Eis';

/** Schwarzes Eis has been at 40% without seeds for two hours, and The Skerry Light cannot be imported. */
async function createDevice() {
  const { stack, ...device } = await createConnectedPlatform(['qbittorrent', 'radarr', 'sonarr']);
  const torrent = stack.state.torrents.find(({ name }) => name.startsWith('Schwarzes.Eis'));
  invariant(torrent, 'The fake stack has no torrent of Schwarzes Eis');
  return { ...device, state: stack.state, torrent };
}

async function openDoctor(platform: Platform) {
  const app = await renderApp({ platform, initialUrl: '/doctor' });
  await advanceTime(1_000);
  return app;
}

async function applyStallFix() {
  await pressButton(REVIEW_STALL);
  await advanceTime(100);
  await pressButton('Apply fix');
  await advanceTime(1_000);
}

function failNextCommand(platform: Platform): Platform {
  const sendCommand = jest.fn(platform.httpTransport).mockResolvedValueOnce(Response.json({}, { status: 500 }));
  return {
    ...platform,
    httpTransport: (request) => (request.url.endsWith('/command') ? sendCommand : platform.httpTransport)(request),
  };
}

test('acceptance 5: a download at 40% for 15 minutes is stalled, and Apply is enabled only after Review', async () => {
  const { platform, torrent } = await createDevice();
  torrent.lastActivityAtMs = Date.now() - STALL_DURATION_MS;
  await openDoctor(platform);
  expect(screen.getByText('Stalled')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply fix' })).toBeDisabled();

  await pressButton(REVIEW_STALL);

  expect(await screen.findByText('Schwarzes Eis · stalled at 40%')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Apply fix', disabled: false })).toBeVisible();
});

test('acceptance 5: the stall is found when the app was closed for those 15 minutes', async () => {
  const { platform, torrent } = await createDevice();
  torrent.lastActivityAtMs = Date.now();
  const app = await openDoctor(platform);
  expect(screen.queryByText('Stalled')).toBeNull();
  await app.unmount();

  jest.setSystemTime(Date.now() + STALL_DURATION_MS);
  await openDoctor(platform);

  expect(screen.getByText('Stalled')).toBeVisible();
});

test('Apply removes the torrent, blocklists the release and searches again', async () => {
  const { platform, state, torrent } = await createDevice();
  await openDoctor(platform);

  await applyStallFix();

  expect(state.torrents).not.toContain(torrent);
  expect(state.history.at(-1)?.type).toBe('downloadFailed');
  expect(state.searches.map(({ release }) => release.title.name)).toEqual(['Schwarzes Eis']);
  expect(screen.getByText('Recent fixes')).toBeVisible();
});

test('Apply changes nothing when the download has recovered since the review', async () => {
  const { platform, state, torrent } = await createDevice();
  await openDoctor(platform);
  await pressButton(REVIEW_STALL);
  await advanceTime(100);
  torrent.speedBps = 1_000;

  await pressButton('Apply fix');

  expect(await screen.findByText('The problem has gone, so nothing was changed')).toBeVisible();
  expect(state.torrents).toContain(torrent);
});

test('a failed fix shows the error and which steps ran', async () => {
  await openDoctor(failNextCommand((await createDevice()).platform));

  await applyStallFix();

  expect(screen.getByText('Radarr couldn’t do that')).toBeVisible();
  expect(screen.getAllByText('Done')).toHaveLength(2);
  expect(screen.getByText('This step failed')).toBeVisible();
});

test('Retry continues a failed fix at the failed step', async () => {
  const { platform, state } = await createDevice();
  await openDoctor(failNextCommand(platform));
  await applyStallFix();

  await pressButton('Retry');

  expect(await screen.findByText('Fix applied')).toBeVisible();
  expect(state.searches).toHaveLength(1);
});

test('a dismissed finding stays dismissed after a restart', async () => {
  const { platform } = await createDevice();
  const app = await openDoctor(platform);
  await pressButton(REVIEW_STALL);
  await pressButton('Dismiss');
  await app.unmount();

  await openDoctor(platform);

  expect(screen.getByText('Dismissed')).toBeVisible();
  expect(screen.queryByRole('button', { name: REVIEW_STALL })).toBeNull();
});

test('a finding stays listed, and cannot be applied, while its client is offline', async () => {
  const { platform, setReachable } = await createDevice();
  await (await openDoctor(platform)).unmount();
  setReachable('http://qbittorrent.test', false);
  await openDoctor(platform);

  await pressButton(REVIEW_STALL);
  await advanceTime(100);

  expect(screen.getByText(NO_SEEDS)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply fix' })).toBeDisabled();
});

test('shows the all-clear once every cause has gone', async () => {
  const { platform, state } = await createDevice();
  await openDoctor(platform);
  expect(screen.queryByText('All clear')).toBeNull();

  Object.assign(state, { torrents: [], queue: [] });
  await advanceTime(60_000);

  expect(screen.getByText('All clear')).toBeVisible();
});

test('a dropped VPN gives one finding that proposes no removal', async () => {
  const { platform, state } = await createDevice();
  const lastActivityAtMs = Date.now() - STALL_DURATION_MS;
  state.torrents = state.torrents.map((torrent) => ({ ...torrent, speedBps: 0, lastActivityAtMs }));
  await openDoctor(platform);
  expect(screen.getAllByText('Stalled')).toHaveLength(1);

  await pressButton('Review, qBittorrent');

  expect(await screen.findByText('For all 6 torrents. Nothing is removed')).toBeVisible();
  expect(screen.queryByText(/^Remove it/)).toBeNull();
});

test('Home and the tab count the findings without Doctor being opened', async () => {
  await renderApp({ platform: (await createDevice()).platform });

  expect(await screen.findByRole('button', { name: '2 to fix' })).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Downloads, 2 to fix' })).toBeVisible();
});

test('the banner on Downloads opens Doctor', async () => {
  const app = await renderApp({ platform: (await createDevice()).platform, initialUrl: '/downloads' });

  await pressButton(/^2 downloads need attention/);

  expect(app.getPathname()).toBe('/doctor');
});

test('the timeline of a title opens the review of its finding', async () => {
  const { platform, state } = await createDevice();
  const { tmdbId } = getTitleBySlug(state, 'schwarzes-eis');
  const app = await renderApp({ platform, initialUrl: `/title?mediaType=movie&tmdbId=${tmdbId}` });

  await pressButton(`Doctor, ${NO_SEEDS}`);

  expect(app.getPathname()).toBe('/doctor/review');
});

test('imports a file as another film than the manager guessed', async () => {
  const { platform, state } = await createDevice();
  await openDoctor(platform);
  await pressButton('Review, The Skerry Light');
  await advanceTime(100);
  await pressButton('Match files');

  await pressButton('Change');
  await userEvent.paste(await screen.findByPlaceholderText('Search Radarr'), 'tinker');
  await pressButton(/^Tinker/);
  await pressButton('Import 1 file');

  expect(await screen.findByText('Fix applied')).toBeVisible();
  expect(getTitleBySlug(state, 'tinker-and-the-fallen-star').videos[0]?.file).toBeDefined();
});

describe('sample mode', () => {
  async function reviewSampleFinding(name: string) {
    await openDoctor(await createSamplePlatform());
    await pressButton(`Review, ${name}`);
    await advanceTime(100);
  }

  test('imports the episodes that are matched and skips the others', async () => {
    await reviewSampleFinding('Whorl');
    await pressButton('Match files');

    await selectMenuItem(/, S2\sE1$/, 'Skip');
    await pressButton('Import 5 files');

    expect(await screen.findByText('Fix applied')).toBeVisible();
  });

  test('a replaced release starts to download', async () => {
    await reviewSampleFinding('The Skerry Light');
    await pressButton('Apply fix');
    await advanceTime(6_000);

    await act(() => router.navigate('/downloads'));

    expect(await screen.findByRole('button', { name: /^The Skerry Light.*MB\/s/ })).toBeVisible();
  });
});
