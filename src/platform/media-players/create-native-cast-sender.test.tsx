import { setImmediate } from 'node:timers/promises';

import { createNativeCastSender } from './create-native-cast-sender';
import type { MediaRequest } from './media-players';

const mockClient = {
  loadMedia: jest.fn(() => Promise.resolve()),
  requestStatus: () => Promise.resolve(),
  getMediaStatus: async () => ({ mediaInfo: { streamDuration: 600 } }),
  onMediaStatusUpdated: jest.fn<object, [(status: object) => void]>(() => ({ remove: jest.fn() })),
  onMediaProgressUpdated: jest.fn<object, [(positionSec: number | null) => void]>(() => ({ remove: jest.fn() })),
};

jest.mock('react-native-google-cast', () => ({
  ...jest.requireActual<object>('react-native-google-cast'),
  RemoteMediaClient: jest.fn(() => mockClient),
}));

const REQUEST: MediaRequest = {
  location: { uri: 'http://jellyfin.test/master.m3u8', headers: {} },
  isHls: true,
  metadata: { title: 'Ringfall' },
  positionSec: 120,
  isPaused: false,
  playbackRate: 1,
  isAirPlayAllowed: true,
};

async function loadMedia() {
  const sender = createNativeCastSender();
  const listener = jest.fn();
  sender.subscribeToEvents(listener);
  sender.loadMedia(REQUEST);
  await setImmediate();
  return listener;
}

test('asks the receiver to play the HLS stream from the position', async () => {
  await loadMedia();

  expect(mockClient.loadMedia.mock.lastCall).toMatchObject([
    {
      autoplay: true,
      startTime: 120,
      mediaInfo: { contentUrl: 'http://jellyfin.test/master.m3u8', contentType: 'application/x-mpegURL' },
    },
  ]);
});

test('reports a stream that the receiver refuses', async () => {
  mockClient.loadMedia.mockRejectedValueOnce(new Error('Load failed'));

  expect(await loadMedia()).toHaveBeenLastCalledWith({ type: 'failed' });
});

test.each([
  [{ playerState: 'paused' }, { type: 'pauseChanged', isPaused: true }],
  [{ playerState: 'buffering' }, { type: 'bufferingChanged', isBuffering: true }],
  [{ playerState: 'idle', idleReason: 'finished' }, { type: 'ended' }],
  [{ playerState: 'idle', idleReason: 'error' }, { type: 'failed' }],
])('maps the status %j to the event %j', async (status, expectedEvent) => {
  const listener = await loadMedia();

  mockClient.onMediaStatusUpdated.mock.lastCall?.[0](status);

  expect(listener).toHaveBeenLastCalledWith(expectedEvent);
});

test('ignores the null position of an idle receiver', async () => {
  const listener = await loadMedia();
  const sendProgress = mockClient.onMediaProgressUpdated.mock.lastCall?.[0];

  sendProgress?.(130);
  sendProgress?.(null);

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ positionSec: 130 }));
});
