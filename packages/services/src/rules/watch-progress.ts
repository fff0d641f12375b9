import type { PlayableItem } from '../model/media-server';
import type { PlaybackPosition } from '../model/playback';

// Jellyfin's default thresholds.
const MIN_RESUME_FRACTION = 0.05;
const MAX_RESUME_FRACTION = 0.9;

/** Returns what a media server keeps of a position: none near the start, and "played" near the end. */
export function getWatchProgress({
  positionSec,
  durationSec,
}: PlaybackPosition): Pick<PlayableItem, 'positionSec' | 'isPlayed'> {
  if (durationSec === undefined) {
    return { positionSec, isPlayed: false };
  }
  const fraction = positionSec / durationSec;
  const isPlayed = fraction > MAX_RESUME_FRACTION;
  return { positionSec: isPlayed || fraction < MIN_RESUME_FRACTION ? 0 : positionSec, isPlayed };
}
