import { delay } from 'es-toolkit/promise/delay';

import { createSeriesItem } from '@dev/fake-services/jellyfin/items';
import type { MediaFormat } from '@dev/fake-services/state/media-format';
import { flushRequests, LOCAL_ORIGIN, preparePlayback, REMOTE_ORIGIN, startPlayback } from '@test/playback-session';

const MP4_FORMAT: MediaFormat = {
  container: 'mp4',
  tracks: [
    { type: 'Video', codec: 'h264' },
    { type: 'Audio', codec: 'aac', language: 'eng', channelCount: 2 },
    { type: 'Audio', codec: 'aac', language: 'fra', channelCount: 2 },
    { type: 'Subtitle', codec: 'mov_text', language: 'eng' },
    { type: 'Subtitle', codec: 'subrip', language: 'eng', isExternal: true },
  ],
};

beforeEach(() => jest.useFakeTimers());

test('plays the unfinished episode of a series', async () => {
  const { startSession, video, videoPlayer } = await preparePlayback();

  startSession({ itemId: createSeriesItem(video.title).id, mediaType: 'tv' });
  await flushRequests();

  expect(videoPlayer.getMedia()?.metadata).toMatchObject({ title: 'Ringfall', subtitle: video.episode?.name });
});

test('loads the stream after one round trip', async () => {
  const { jellyfinApp, startSession, videoPlayer } = await preparePlayback();
  const sendRequest = jellyfinApp.fetch;
  jest.spyOn(jellyfinApp, 'fetch').mockImplementation((request) => delay(100).then(() => sendRequest(request)));

  startSession();
  await jest.advanceTimersByTimeAsync(199);

  expect(videoPlayer.getMedia()).toBeDefined();
});

test('loads nothing if it closes before the server answers', async () => {
  const { startSession, videoPlayer } = await preparePlayback();

  await startSession().close();
  await flushRequests();

  expect(videoPlayer.getMedia()).toBeUndefined();
});

describe('changing tracks', () => {
  test('loads the chosen audio track at the same position', async () => {
    const { session, videoPlayer, playUntil, getStreamUrl } = await startPlayback({ format: MP4_FORMAT });
    await playUntil(300);

    session.selectAudioTrack('2');
    await flushRequests();

    expect(getStreamUrl().searchParams.get('AudioStreamIndex')).toBe('2');
    expect(videoPlayer.getMedia()).toMatchObject({ positionSec: 300, isPaused: false });
  });

  test.each([
    ['embedded', '3'],
    ['external', '4'],
  ])('plays the %s one of two English subtitles', async (_kind, trackId) => {
    const { session, getStreamUrl } = await startPlayback({ format: MP4_FORMAT });

    session.selectSubtitleTrack('4');
    await flushRequests();
    session.selectSubtitleTrack(trackId);
    await flushRequests();

    expect(Object.fromEntries(getStreamUrl().searchParams)).toMatchObject({
      SubtitleStreamIndex: trackId,
      SubtitleMethod: 'Encode',
    });
  });

  test('loads a new stream to turn a burnt-in subtitle off', async () => {
    const { session, getStreamUrl } = await startPlayback({ format: MP4_FORMAT });
    session.selectSubtitleTrack('4');
    await flushRequests();

    session.selectSubtitleTrack(undefined);
    await flushRequests();

    expect(getStreamUrl().searchParams.has('SubtitleStreamIndex')).toBe(false);
  });

  test('ends the previous transcode when the quality changes', async () => {
    const { session, state, getStreamUrl } = await startPlayback();

    session.setQuality(4_000_000);
    await flushRequests();

    expect([...state.transcodeSessionIds]).toEqual([getStreamUrl().searchParams.get('PlaySessionId')]);
    expect(getStreamUrl().searchParams.get('VideoBitrate')).toBe('4000000');
  });
});

describe('after a playback error', () => {
  test('retries as a transcode', async () => {
    const { emitEvent, videoPlayer, getStreamUrl } = await startPlayback({ format: MP4_FORMAT });
    expect(videoPlayer.getMedia()?.isHls).toBe(false);

    await emitEvent({ type: 'failed' });

    expect(getStreamUrl().searchParams.get('allowVideoStreamCopy')).toBe('false');
  });

  test('fails if the transcode does not play either', async () => {
    const { session, emitEvent } = await startPlayback();

    await emitEvent({ type: 'failed' });
    await emitEvent({ type: 'failed' });

    expect(session.store.getState()).toMatchObject({ phase: 'failed', error: undefined });
  });
});

describe('when the network changes', () => {
  test('resumes on the remote route at the same position, with a bitrate cap', async () => {
    const { platform, setReachable, videoPlayer, playUntil, getStreamUrl } = await startPlayback();
    await playUntil(420);

    setReachable(LOCAL_ORIGIN, false);
    platform.setNetwork({ type: 'cellular' });
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getStreamUrl().origin).toBe(REMOTE_ORIGIN);
    expect(getStreamUrl().searchParams.get('VideoBitrate')).toBe('8000000');
    expect(videoPlayer.getMedia()?.positionSec).toBe(420);
  });

  test('keeps the stream if the route is the same', async () => {
    const { platform, getStreamUrl } = await startPlayback();
    const { href } = getStreamUrl();

    platform.setNetwork({ type: 'cellular' });
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getStreamUrl().href).toBe(href);
  });

  test('stops streaming from the local address on a network that is not confirmed', async () => {
    const { platform, session, setReachable, videoPlayer } = await startPlayback();

    setReachable(REMOTE_ORIGIN, false);
    platform.setNetwork({ type: 'lan', name: 'Cafe' });
    await flushRequests();

    expect(videoPlayer.getMedia()).toBeUndefined();
    expect(session.store.getState().error?.details.reason).toBe('unconfirmedNetwork');
  });

  test('stops streaming when another product answers at the local address', async () => {
    const { jellyfinApp, platform, setReachable, videoPlayer } = await startPlayback();

    setReachable(REMOTE_ORIGIN, false);
    jest.spyOn(jellyfinApp, 'fetch').mockImplementation(() => new Response(null, { status: 404 }));
    platform.setNetwork({ type: 'lan', name: 'Cafe' });
    await flushRequests();

    expect(videoPlayer.getMedia()).toBeUndefined();
  });

  test('resumes by itself after an outage', async () => {
    const { session, runtime, setReachable, videoPlayer, playUntil, emitEvent } = await startPlayback();
    await playUntil(420);
    setReachable(LOCAL_ORIGIN, false);
    setReachable(REMOTE_ORIGIN, false);
    await emitEvent({ type: 'failed' });
    expect(session.store.getState().error?.kind).toBe('unreachable');

    setReachable(LOCAL_ORIGIN, true);
    runtime.connections.checkConnections();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(videoPlayer.getMedia()?.positionSec).toBe(420);
  });
});

describe('in the closing credits', () => {
  test('starts the next episode after a countdown of 10 seconds', async () => {
    const { durationSec, playUntil, videoPlayer } = await startPlayback();

    await playUntil(durationSec - 60);
    await playUntil(durationSec - 50);

    expect(videoPlayer.getMedia()).toMatchObject({
      metadata: { subtitle: 'Salvage Law' },
    });
  });

  test('reports the episode as finished when the next one starts', async () => {
    const { session, state, video, durationSec, playUntil } = await startPlayback();
    await playUntil(durationSec - 60);

    session.playNextItem();
    await flushRequests();

    expect(state.playbackReports.at(-1)).toEqual({ event: 'stop', videoId: video.id, positionSec: durationSec });
  });

  test('keeps the subtitle language in the next episode', async () => {
    const { session, videoPlayer } = await startPlayback();
    session.selectSubtitleTrack('3');
    await flushRequests();

    session.playNextItem();
    await flushRequests();

    expect(videoPlayer.getMedia()).toMatchObject({ metadata: { subtitle: 'Salvage Law' }, subtitleLanguage: 'fra' });
  });

  test('stays on the episode if the countdown was cancelled', async () => {
    const { session, durationSec, playUntil, emitEvent } = await startPlayback();
    await playUntil(durationSec - 60);

    session.cancelCountdown();
    await playUntil(durationSec - 1);
    await emitEvent({ type: 'ended' });

    expect(session.store.getState().phase).toBe('ended');
  });
});

describe('with a Chromecast', () => {
  async function startCasting() {
    const playback = await startPlayback();
    await playback.playUntil(300);
    playback.castSender.connectReceiver('Living Room TV');
    await flushRequests();
    await playback.emitEvent({ type: 'loaded', durationSec: playback.durationSec }, 'castSender');
    return playback;
  }

  test('moves playback to the receiver at the same position', async () => {
    const { castSender, videoPlayer } = await startCasting();

    expect(castSender.getMedia()?.positionSec).toBe(300);
    expect(videoPlayer.getMedia()).toBeUndefined();
  });

  test("reports the receiver's position", async () => {
    const { state, playUntil } = await startCasting();

    await playUntil(310, 'castSender');
    await playUntil(0, 'videoPlayer');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(state.playbackReports.at(-1)).toMatchObject({ event: 'progress', positionSec: 310 });
  });

  test('leaves the receiver playing when the phone changes route', async () => {
    const { platform, setReachable, getStreamUrl } = await startCasting();

    setReachable(LOCAL_ORIGIN, false);
    platform.setNetwork({ type: 'cellular' });
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getStreamUrl('castSender').origin).toBe(LOCAL_ORIGIN);
  });

  test('returns to the phone, paused, when the receiver disconnects', async () => {
    const { castSender, videoPlayer, playUntil } = await startCasting();
    await playUntil(480, 'castSender');

    castSender.disconnectReceiver();
    await flushRequests();

    expect(videoPlayer.getMedia()).toMatchObject({ positionSec: 480, isPaused: true });
  });
});
