import type { ImageReference } from './image';
import type { PlaybackMarker, PlaybackOptions, PlaybackPosition, PlaybackSource, ProgressReport } from './playback';
import type { Credit, EpisodeNumber, MediaFile, StoredTitle } from './title';

export interface Viewer {
  id: string;
  name: string;
  /** Whether this viewer is used when a call has no `viewerId`. */
  isDefault: boolean;
}

export interface ViewerScope {
  viewerId?: string;
}

export const DEFAULT_ROW_LIMIT = 20;

export interface RowOptions extends ViewerScope {
  /** Defaults to `DEFAULT_ROW_LIMIT`. */
  limit?: number;
}

export interface ItemScope extends ViewerScope {
  itemId: string;
}

export interface LibraryTitle extends StoredTitle {
  isPlayed: boolean;
  unplayedEpisodeCount?: number;
}

export interface LibraryTitleDetail extends LibraryTitle {
  credits: Credit[];
  files: MediaFile[];
  /** The resume position of a film. */
  positionSec?: number;
}

/** A film or an episode. */
export interface PlayableItem {
  serviceId: string;
  itemId: string;
  /** The `itemId` of the film itself, or of the episode's series. */
  titleItemId: string;
  titleName: string;
  /** Present for every episode. A server may know neither of its numbers. */
  episode?: Partial<EpisodeNumber> & { name: string };
  overview?: string;
  /** 16:9 artwork. */
  thumbnail?: ImageReference;
  durationSec?: number;
  positionSec: number;
  isPlayed: boolean;
  lastPlayedAtMs?: number;
}

export interface PlaybackSession {
  id: string;
  item: PlayableItem;
  viewerName: string;
  deviceName: string;
  isPaused: boolean;
  playMethod: 'directPlay' | 'directStream' | 'transcode';
}

export interface WatchedTitle extends StoredTitle {
  /** The length of the played films or episodes, plus the positions of the unfinished ones. */
  watchedMinutes: number;
  credits: Credit[];
}

export interface MediaPlayback {
  /** A film or an episode itself. For a series: the episode to continue with, else its first one. */
  getPlayableItem(scope: ItemScope): Promise<PlayableItem>;
  /** The episode after `itemId` in the series `titleItemId`. Null after the last one. */
  getNextEpisode(scope: ItemScope & { titleItemId: string }): Promise<PlayableItem | null>;
  /** `itemId` names a film or an episode. */
  getPlaybackSource(options: ItemScope & PlaybackOptions): Promise<PlaybackSource>;
  listMarkers(scope: ItemScope): Promise<PlaybackMarker[]>;
  reportProgress(report: ViewerScope & ProgressReport): Promise<void>;
  /** Saves a position outside playback, such as one that could not be reported in time. */
  savePosition(change: ItemScope & PlaybackPosition): Promise<void>;
}

export interface MediaServer extends MediaPlayback {
  /** The viewers whose watch state the credential may read. */
  listViewers(): Promise<Viewer[]>;
  listSessions(): Promise<PlaybackSession[]>;
  listResumeItems(options?: RowOptions): Promise<PlayableItem[]>;
  listNextUp(options?: RowOptions): Promise<PlayableItem[]>;
  /** Newest first. A series with a new episode is listed once, with that episode's `addedAtMs`. */
  listRecentlyAdded(options?: RowOptions): Promise<LibraryTitle[]>;
  listUnwatched(options?: RowOptions): Promise<LibraryTitle[]>;
  /** Every film and series, without `overview` and `tagline`. */
  listTitles(scope?: ViewerScope): Promise<LibraryTitle[]>;
  listWatchedTitles(scope?: ViewerScope): Promise<WatchedTitle[]>;
  getTitle(scope: ItemScope): Promise<LibraryTitleDetail>;
  listEpisodes(scope: ItemScope): Promise<PlayableItem[]>;
  /** `itemId` names a film, an episode or a whole series. */
  setPlayed(change: ItemScope & { isPlayed: boolean }): Promise<void>;
}
