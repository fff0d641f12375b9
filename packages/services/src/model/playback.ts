/** The device that decodes the stream. AirPlay counts as `ios`. */
export type PlaybackTarget = 'ios' | 'android' | 'chromecast';

export interface MediaTrack {
  id: string;
  /** The server's description, such as "English - Dolby Digital - 5.1". */
  label?: string;
  /** An ISO 639-2 code, such as "eng". */
  language?: string;
}

export interface SubtitleTrack extends MediaTrack {
  /**
   * `inStream`: this stream has it as its only subtitle track of `language`, and the player selects it.
   * `otherStream`: a new source can have it as such a track.
   * `burnIn`: the server draws it into the video, so turning it on or off needs a new source.
   */
  delivery: 'inStream' | 'otherStream' | 'burnIn';
}

export interface TrackSelection {
  /** The version of the item that the track ids belong to. */
  mediaSourceId: string;
  audioTrackId?: string;
  /** Absent when subtitles are off. */
  subtitleTrackId?: string;
}

export interface PlaybackOptions {
  target: PlaybackTarget;
  /** Absent for the original quality. */
  maxBitrateBps?: number;
  /** An earlier source's `selection`, changed or not. Without it the viewer's preferences on the server decide. */
  selection?: TrackSelection;
  /** Encodes both video and audio again, for a retry after a playback error. */
  isTranscodeForced?: boolean;
}

export type StreamReference =
  /**
   * `path` is relative to the service's base URL. Its query has the token, because AirPlay and Chromecast receivers
   * send no headers.
   */
  | { kind: 'service'; serviceId: string; path: string }
  /** A video in the app's bundle. */
  | { kind: 'bundled'; name: string };

/** Contains a token, so it is never persisted or logged. The stream covers the whole item: the player seeks to resume. */
export interface PlaybackSource {
  itemId: string;
  playSessionId: string;
  stream: StreamReference;
  method: 'directPlay' | 'hls';
  /** Authorises an image path for the lock screen and for receivers, which send no headers. */
  imageQuery?: Record<string, string>;
  durationSec?: number;
  audioTracks: MediaTrack[];
  subtitleTracks: SubtitleTrack[];
  /** The stream plays `audioTrackId` by default. Another audio track needs a new source. */
  selection: TrackSelection;
}

export interface ProgressReport {
  /** `progress` while playing and `pause` while paused, however often. `stop` also ends the source's transcode. */
  event: 'start' | 'progress' | 'pause' | 'stop';
  source: PlaybackSource;
  positionSec: number;
}

export interface PlaybackPosition {
  positionSec: number;
  /** Without it a position near the end cannot mark the item as played. */
  durationSec?: number;
}

export interface PlaybackMarker {
  kind: 'intro' | 'credits';
  startSec: number;
  endSec: number;
}
