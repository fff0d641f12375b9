import type { CursorPage, PageOptions } from './cursor-page';
import type { PlayableItem, PlaybackSession } from './media-server';

/** A playback that has ended. The parts of a resumed playback are one play. */
export interface Play {
  id: string;
  item: PlayableItem;
  viewerName: string;
  deviceName: string;
  endedAtMs: number;
  /** From 0 to 1. */
  progress: number;
}

export interface ViewerTotal {
  viewerName: string;
  durationSec: number;
}

/** Records what every viewer of one media server watches. */
export interface WatchTracker {
  /** A session's `id` and `item.itemId` equal those that the media server reports. */
  listSessions(): Promise<PlaybackSession[]>;
  /** Newest first, without the running sessions. */
  listRecentPlays(options: PageOptions): Promise<CursorPage<Play>>;
  /** Longest first. */
  listViewerTotals(options: { dayCount: number }): Promise<ViewerTotal[]>;
}
