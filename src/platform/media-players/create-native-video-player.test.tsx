import { setImmediate as flushPromises } from 'node:timers/promises';

import { getExpoPlayer } from '@test/fakes/fake-expo-video';

import { createNativeVideoPlayer } from './create-native-video-player';

jest.mock('expo-video', () => jest.requireActual<object>('@test/fakes/fake-expo-video'));

function startLoading() {
  const videoPlayer = createNativeVideoPlayer();
  const expoPlayer = getExpoPlayer();
  videoPlayer.loadMedia({
    location: { assetId: 1 },
    isHls: false,
    metadata: { title: 'Ringfall' },
    positionSec: 600,
    isPaused: false,
    playbackRate: 1,
    isAirPlayAllowed: true,
  });
  return { videoPlayer, expoPlayer };
}

test('keeps a seek that is made while the source is being replaced', async () => {
  const { videoPlayer, expoPlayer } = startLoading();

  videoPlayer.seekTo(30);
  await flushPromises();

  expect(expoPlayer.currentTime).toBe(30);
});

test('keeps a rate that is set while the source is being replaced', async () => {
  const { videoPlayer, expoPlayer } = startLoading();

  videoPlayer.setPlaybackRate(1.5);
  await flushPromises();

  expect(expoPlayer.playbackRate).toBe(1.5);
});
