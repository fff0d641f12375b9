import { noop } from 'es-toolkit/function/noop';
import { invariant } from 'es-toolkit/util/invariant';
import type { ReactNode } from 'react';
import {
  CastButton,
  CastContext,
  type CastSession,
  type MediaLoadRequest,
  MediaPlayerIdleReason,
  MediaPlayerState,
  type MediaStatus,
  MediaStreamType,
  RemoteMediaClient,
} from 'react-native-google-cast';

import type { CastSender, MediaRequest, ReceiverButtonProps } from './media-players';
import { createPlayerEmitter } from './player-emitter';

function ChromecastButton({ label, color, size }: ReceiverButtonProps): ReactNode {
  return <CastButton accessibilityLabel={label} style={{ width: size, height: size, tintColor: color }} />;
}

function createLoadRequest({
  location,
  isHls,
  metadata,
  positionSec,
  isPaused,
  playbackRate,
}: MediaRequest): MediaLoadRequest {
  invariant('uri' in location, 'A Cast receiver cannot play a bundled asset');
  const { title, subtitle, artworkUrl } = metadata;
  return {
    autoplay: !isPaused,
    startTime: positionSec,
    playbackRate,
    mediaInfo: {
      contentId: location.uri,
      contentUrl: location.uri,
      contentType: isHls ? 'application/x-mpegURL' : 'video/mp4',
      streamType: MediaStreamType.BUFFERED,
      metadata: { type: 'movie', title, subtitle: subtitle ?? '', images: artworkUrl ? [{ url: artworkUrl }] : [] },
    },
  };
}

/** A command fails when the receiver has disconnected or has no media, and an event reports both. */
function sendCommand(command: Promise<void>): void {
  command.catch(noop);
}

function subscribeToReceiver(listener: (receiverName: string | undefined) => void): () => void {
  const sessionManager = CastContext.getSessionManager();
  let isSubscribed = true;

  async function announceReceiver(session: CastSession | null): Promise<void> {
    const device = await session?.getCastDevice();
    if (device && isSubscribed) {
      listener(device.friendlyName);
    }
  }

  const subscriptions = [
    sessionManager.onSessionStarted((session) => sendCommand(announceReceiver(session))),
    sessionManager.onSessionResumed((session) => sendCommand(announceReceiver(session))),
    sessionManager.onSessionEnded(() => listener(undefined)),
  ];
  sendCommand(sessionManager.getCurrentCastSession().then(announceReceiver));
  return () => {
    isSubscribed = false;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

/** Plays on Google's default media receiver. The server burns subtitles into its streams. */
export function createNativeCastSender(): CastSender {
  const { emitEvent, subscribeToEvents } = createPlayerEmitter();
  const client = new RemoteMediaClient();
  let subscriptions: { remove(): void }[] = [];
  let currentRequest: MediaRequest | undefined;

  function handleStatus(status: MediaStatus | null): void {
    const playerState = status?.playerState;
    emitEvent({ type: 'bufferingChanged', isBuffering: playerState === MediaPlayerState.BUFFERING });
    if (playerState === MediaPlayerState.PLAYING || playerState === MediaPlayerState.PAUSED) {
      emitEvent({ type: 'pauseChanged', isPaused: playerState === MediaPlayerState.PAUSED });
    } else if (status?.idleReason === MediaPlayerIdleReason.FINISHED) {
      emitEvent({ type: 'ended' });
    } else if (status?.idleReason === MediaPlayerIdleReason.ERROR) {
      emitEvent({ type: 'failed' });
    }
  }

  // An idle receiver's position is null on iOS, despite the library's types, and 0 on Android.
  function handleProgress(positionSec: number | null): void {
    if (positionSec) {
      emitEvent({ type: 'positionChanged', positionSec, bufferedPositionSec: positionSec });
    }
  }

  function setCurrentRequest(request: MediaRequest | undefined): void {
    currentRequest = request;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  async function loadOnReceiver(request: MediaRequest): Promise<void> {
    await client.loadMedia(createLoadRequest(request));
    const status = await client.getMediaStatus();
    if (request !== currentRequest) {
      return;
    }
    // The native progress listener attaches to the current Cast session, so it cannot be added earlier.
    subscriptions = [client.onMediaStatusUpdated(handleStatus), client.onMediaProgressUpdated(handleProgress)];
    // On iOS only a status update starts the progress timer.
    sendCommand(client.requestStatus());
    emitEvent({ type: 'loaded', durationSec: status?.mediaInfo?.streamDuration ?? 0 });
  }

  return {
    target: 'chromecast',
    Button: ChromecastButton,
    subscribeToEvents,
    subscribeToReceiver,
    disconnectReceiver: () => sendCommand(CastContext.getSessionManager().endCurrentSession(true)),
    loadMedia(request) {
      setCurrentRequest(request);
      loadOnReceiver(request).catch(() => {
        if (request === currentRequest) {
          emitEvent({ type: 'failed' });
        }
      });
    },
    unloadMedia() {
      setCurrentRequest(undefined);
      sendCommand(client.stop());
    },
    setPaused: (isPaused) => sendCommand(isPaused ? client.pause() : client.play()),
    seekTo: (position) => sendCommand(client.seek({ position })),
    setPlaybackRate: (playbackRate) => sendCommand(client.setPlaybackRate(playbackRate)),
  };
}
