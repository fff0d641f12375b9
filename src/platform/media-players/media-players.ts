import type { HttpHeaders } from '@media-control/services/http/http-transport';
import type { PlaybackTarget } from '@media-control/services/model/playback';
import type { ComponentType } from 'react';

/** A player sends `headers` to every origin that a redirect or a playlist names, so they must hold no secret. */
export type MediaLocation = { uri: string; headers: HttpHeaders } | { assetId: number };

export interface MediaRequest {
  location: MediaLocation;
  isHls: boolean;
  /** For the lock screen and for a receiver's own display. */
  metadata: { title: string; subtitle?: string; artworkUrl?: string };
  positionSec: number;
  isPaused: boolean;
  playbackRate: number;
  /** Languages are ISO 639 codes. Without `subtitleLanguage` the stream's subtitle tracks are off. */
  audioLanguage?: string;
  subtitleLanguage?: string;
  isAirPlayAllowed: boolean;
}

export type PlayerEvent =
  | { type: 'loaded'; durationSec: number }
  | { type: 'positionChanged'; positionSec: number; bufferedPositionSec: number }
  /** Also follows a command from the lock screen, the picture-in-picture window or a TV remote. */
  | { type: 'pauseChanged'; isPaused: boolean }
  | { type: 'bufferingChanged'; isBuffering: boolean }
  | { type: 'airPlayChanged'; isActive: boolean }
  | { type: 'ended' }
  | { type: 'failed' };

export type PlayerListener = (event: PlayerEvent) => void;

/** Plays one stream at a time, on this device or on a receiver. */
export interface MediaPlayer {
  target: PlaybackTarget;
  /** Replaces the current stream. A `loaded` or a `failed` event follows. */
  loadMedia(request: MediaRequest): void;
  unloadMedia(): void;
  setPaused(isPaused: boolean): void;
  seekTo(positionSec: number): void;
  setPlaybackRate(playbackRate: number): void;
  /** Returns the function that unsubscribes. */
  subscribeToEvents(listener: PlayerListener): () => void;
}

/** The props of a system button that opens the list of receivers. */
export interface ReceiverButtonProps {
  /** The accessible name. */
  label: string;
  color: string;
  size: number;
}

export interface VideoPlayer extends MediaPlayer {
  /** Fills its parent with the picture and its subtitles, without controls. */
  View: ComponentType;
  AirPlayButton?: ComponentType<ReceiverButtonProps>;
  /** Absent on a device without picture-in-picture. */
  startPictureInPicture?: () => Promise<void>;
  setSubtitleLanguage(language: string | undefined): void;
  release(): void;
}

export interface CastSender extends MediaPlayer {
  Button: ComponentType<ReceiverButtonProps>;
  /** Calls `listener` for a receiver that is or becomes connected, and with `undefined` when it disconnects. */
  subscribeToReceiver(listener: (receiverName: string | undefined) => void): () => void;
  disconnectReceiver(): void;
}

export interface MediaPlayers {
  videoPlayer: VideoPlayer;
  /** Absent on an Android device without Google Play services. */
  castSender?: CastSender;
}
