import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise/delay';

import { createNativeVideoPlayer } from '@/platform/media-players/create-native-video-player';
import { storeVideoFile } from '@dev/fake-services/state/pipeline';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import type { FakePlatform } from '@test/fakes/create-fake-platform';
import { getExpoPlayer, startPictureInPicture } from '@test/fakes/fake-expo-video';
import { createFakeMediaPlayers } from '@test/fakes/fake-media-players';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';

jest.mock('expo-video', () => jest.requireActual<object>('@test/fakes/fake-expo-video'));

const EPISODE_CARD = /^Ringfall, S2 E\d.* left$/;

async function launchApp(platform: FakePlatform) {
  const { castSender } = createFakeMediaPlayers();
  const app = await renderApp({
    platform: { ...platform, openMediaPlayers: async () => ({ videoPlayer: createNativeVideoPlayer(), castSender }) },
  });
  return { app, castSender };
}

/** Plays a half-watched Jellyfin episode, with English and French subtitles, from Continue Watching. */
async function playEpisode() {
  const { platform, stack } = await createConnectedPlatform(['jellyfin']);
  const { app, castSender } = await launchApp(platform);
  await pressButton(EPISODE_CARD);
  await screen.findByRole('button', { name: 'Subtitles', disabled: false });
  const expoPlayer = getExpoPlayer();
  await act(() => expoPlayer.finishLoading());
  return { app, castSender, expoPlayer, reports: stack.state.playbackReports };
}

async function selectOption(pickerName: string, optionName: string | RegExp) {
  await pressButton(pickerName);
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

test('acceptance 11: choosing the second subtitle track changes the subtitles, and progress is reported within 10 s', async () => {
  const { expoPlayer, reports } = await playEpisode();
  expect(expoPlayer.subtitleTrack).toBeNull();

  await selectOption('Subtitles', /^French/);
  await act(() => expoPlayer.playUntil(2_000));
  await advanceTime(10_000);

  expect(expoPlayer.subtitleTrack).toBe(expoPlayer.availableSubtitleTracks[1]);
  expect(reports.at(-1)).toMatchObject({ event: 'progress', positionSec: 2_000 });
});

test('resumes the stream, with metadata for the lock screen', async () => {
  const { expoPlayer } = await playEpisode();

  expect(expoPlayer.replaceAsync).toHaveBeenCalledTimes(1);
  expect(expoPlayer).toMatchObject({
    source: { uri: expect.stringMatching(/^http:\/\/jellyfin\.test\/videos\//i), metadata: { title: 'Ringfall' } },
    playing: true,
    showNowPlayingNotification: true,
    keepScreenOnWhilePlaying: true,
  });
  expect(expoPlayer.currentTime).toBeGreaterThan(1_000);
});

test('loads a series from the spotlight after one round trip', async () => {
  const latencyMs = 1_000;
  const { platform, stack } = await createConnectedPlatform(['jellyfin']);
  getTitleBySlug(stack.state, 'ringfall').videos.forEach((video) => storeVideoFile(video, 1080, Date.now()));
  await launchApp({
    ...platform,
    httpTransport: (request) => delay(latencyMs).then(() => platform.httpTransport(request)),
  });
  await advanceTime(5 * latencyMs);
  await screen.findByRole('button', { name: 'Play Ringfall' });
  await advanceTime(2 * latencyMs);

  await pressButton('Play Ringfall');
  await advanceTime(1.5 * latencyMs);

  expect(getExpoPlayer().source).toMatchObject({ metadata: { title: 'Ringfall' } });
});

test('changes the speed of a paused video without starting it', async () => {
  const { expoPlayer } = await playEpisode();
  await pressButton('Pause');

  await selectOption('Speed', '1.5×');

  expect([expoPlayer.playbackRate, expoPlayer.playing]).toEqual([1.5, false]);
});

test('skips back 10 seconds on a double tap on the left half', async () => {
  const { expoPlayer } = await playEpisode();
  await act(() => expoPlayer.playUntil(500));
  const surface = screen.getByRole('button', { name: 'Hide controls' });

  await fireEvent.press(surface, { nativeEvent: { pageX: 20 } });
  await fireEvent.press(surface, { nativeEvent: { pageX: 20 } });

  expect(expoPlayer.currentTime).toBe(490);
});

test('offers to skip the intro after the controls have hidden', async () => {
  const { expoPlayer } = await playEpisode();
  await act(() => expoPlayer.playUntil(35));
  await advanceTime(4_000);
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();

  await pressButton('Skip intro');

  expect(expoPlayer.currentTime).toBe(90);
});

test('starts picture-in-picture', async () => {
  await playEpisode();

  await pressButton('Picture in picture');

  expect(startPictureInPicture).toHaveBeenCalledTimes(1);
});

test('explains a second playback error', async () => {
  const { expoPlayer } = await playEpisode();

  await act(() => expoPlayer.failPlayback());
  await advanceTime(100);
  await act(() => expoPlayer.failPlayback());

  expect(await screen.findByRole('heading', { name: 'This video won’t play' })).toBeOnTheScreen();
});

test('becomes the remote control of a Chromecast', async () => {
  const { castSender } = await playEpisode();
  await act(() => castSender.connectReceiver('Living Room TV'));
  await advanceTime(100);

  await pressButton('Pause');

  expect(screen.getByText('Playing on Living Room TV')).toBeOnTheScreen();
  expect(castSender.getMedia()?.isPaused).toBe(true);
});

test('shows the new position on Home after closing', async () => {
  const { expoPlayer } = await playEpisode();
  await act(() => expoPlayer.playUntil(10 * 60));

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /^Ringfall, .*44\smin left$/ })).toBeOnTheScreen();
  expect(expoPlayer.release).toHaveBeenCalledTimes(1);
});

test('resumes a series from Title Detail', async () => {
  const { app } = await launchApp(await createSamplePlatform());
  await pressButton('Details, Ringfall');

  await pressButton('Resume S2 E3');

  expect(app.getPathname()).toBe('/player');
  expect(await screen.findByText('S2 E3 · Nightside')).toBeOnTheScreen();
});

test("plays the sample clip's second audio track", async () => {
  await launchApp(await createSamplePlatform());
  await pressButton(EPISODE_CARD);

  await selectOption('Audio', 'French');
  await act(() => getExpoPlayer().finishLoading());

  expect(getExpoPlayer()).toMatchObject({ source: { assetId: expect.anything() }, audioTrack: { language: 'fr' } });
});

test('says why the sample clip cannot be cast', async () => {
  await launchApp(await createSamplePlatform());
  await pressButton(EPISODE_CARD);

  await pressButton('Cast');

  expect(await screen.findByText(/^The sample clip is inside this app/)).toBeOnTheScreen();
});
