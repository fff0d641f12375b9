import { noop } from 'es-toolkit/function/noop';
import { createVideoPlayer, isPictureInPictureSupported, VideoAirPlayButton, VideoView } from 'expo-video';
import { createRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { MediaRequest, ReceiverButtonProps, VideoPlayer } from './media-players';
import { createPlayerEmitter } from './player-emitter';
import { isSameLanguage } from './track-language';

const TIME_UPDATE_INTERVAL_SEC = 0.5;

function AirPlayButton({ label, color, size }: ReceiverButtonProps): ReactNode {
  return (
    <VideoAirPlayButton aria-label={label} tint={color} prioritizeVideoDevices style={{ width: size, height: size }} />
  );
}

export function createNativeVideoPlayer(): VideoPlayer {
  const { emitEvent, subscribeToEvents } = createPlayerEmitter();
  const viewRef = createRef<VideoView>();
  let currentRequest: MediaRequest | undefined;
  let audioLanguage: string | undefined;
  let subtitleLanguage: string | undefined;
  let isPaused = false;
  // The user can change these while a source is being replaced.
  let requestedPositionSec = 0;
  let requestedRate = 1;

  const player = createVideoPlayer(null);
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  player.keepScreenOnWhilePlaying = true;
  player.staysActiveInBackground = true;
  player.showNowPlayingNotification = true;
  player.audioMixingMode = 'doNotMix';

  function applyTrackLanguages(): void {
    player.subtitleTrack =
      player.availableSubtitleTracks.find(({ language }) => isSameLanguage(language, subtitleLanguage)) ?? null;
    const audioTrack = player.availableAudioTracks.find(({ language }) => isSameLanguage(language, audioLanguage));
    // Of several audio tracks in one language, the stream's default is the one that the server chose.
    if (audioTrack && !isSameLanguage(player.audioTrack?.language, audioLanguage)) {
      player.audioTrack = audioTrack;
    }
  }

  function setPaused(shouldPause: boolean): void {
    isPaused = shouldPause;
    if (isPaused) {
      player.pause();
    } else {
      player.play();
    }
  }

  function setPlaybackRate(playbackRate: number): void {
    requestedRate = playbackRate;
    player.playbackRate = playbackRate;
    // On iOS, setting the rate also starts playback.
    setPaused(isPaused);
  }

  function seekTo(positionSec: number): void {
    requestedPositionSec = positionSec;
    player.currentTime = positionSec;
  }

  async function replaceSource(request: MediaRequest): Promise<void> {
    ({
      audioLanguage,
      subtitleLanguage,
      isPaused,
      positionSec: requestedPositionSec,
      playbackRate: requestedRate,
    } = request);
    const { title, subtitle, artworkUrl } = request.metadata;
    player.allowsExternalPlayback = request.isAirPlayAllowed;
    await player.replaceAsync({
      ...request.location,
      contentType: request.isHls ? 'hls' : 'auto',
      metadata: { title, artist: subtitle, artwork: artworkUrl },
    });
    // Seeking before the source has loaded keeps the server from first transcoding the start of the title.
    seekTo(requestedPositionSec);
    setPlaybackRate(requestedRate);
  }

  const subscriptions = [
    player.addListener('sourceLoad', ({ videoSource, duration }) => {
      // iOS also sends this event for a source that failed to load.
      if (videoSource && player.status !== 'error') {
        applyTrackLanguages();
        emitEvent({ type: 'loaded', durationSec: duration });
      }
    }),
    player.addListener('statusChange', ({ status }) =>
      emitEvent(
        status === 'error' ? { type: 'failed' } : { type: 'bufferingChanged', isBuffering: status === 'loading' },
      ),
    ),
    player.addListener('playingChange', ({ isPlaying }) => {
      // isPlaying is also false while the player buffers.
      if (isPlaying || player.status === 'readyToPlay') {
        isPaused = !isPlaying;
        emitEvent({ type: 'pauseChanged', isPaused });
      }
    }),
    player.addListener('timeUpdate', ({ currentTime, bufferedPosition }) =>
      emitEvent({ type: 'positionChanged', positionSec: currentTime, bufferedPositionSec: bufferedPosition }),
    ),
    player.addListener('isExternalPlaybackActiveChange', ({ isExternalPlaybackActive }) =>
      emitEvent({ type: 'airPlayChanged', isActive: isExternalPlaybackActive }),
    ),
    player.addListener('playToEnd', () => emitEvent({ type: 'ended' })),
  ];

  return {
    target: Platform.OS === 'ios' ? 'ios' : 'android',
    View: () => (
      <VideoView
        ref={viewRef}
        player={player}
        nativeControls={false}
        allowsPictureInPicture
        startsPictureInPictureAutomatically
        allowsVideoFrameAnalysis={false}
        style={StyleSheet.absoluteFill}
      />
    ),
    AirPlayButton: Platform.OS === 'ios' ? AirPlayButton : undefined,
    startPictureInPicture: isPictureInPictureSupported()
      ? async () => viewRef.current?.startPictureInPicture()
      : undefined,
    subscribeToEvents,
    setPaused,
    setPlaybackRate,
    loadMedia(request) {
      currentRequest = request;
      replaceSource(request).catch(() => {
        if (request === currentRequest) {
          emitEvent({ type: 'failed' });
        }
      });
    },
    unloadMedia() {
      currentRequest = undefined;
      player.replaceAsync(null).catch(noop);
    },
    seekTo,
    setSubtitleLanguage(language) {
      subtitleLanguage = language;
      applyTrackLanguages();
    },
    release() {
      currentRequest = undefined;
      subscriptions.forEach((subscription) => subscription.remove());
      player.release();
    },
  };
}
