import { DEFAULT_MEDIA_FORMAT, type MediaFormat } from './media-format';
import type { StackState, User } from './stack-state';
import type { StoredVideo, Video } from './title';

interface Marker {
  kind: 'intro' | 'credits';
  startSec: number;
  endSec: number;
}

export function getMediaFormat({ file }: StoredVideo): MediaFormat {
  return file.format ?? DEFAULT_MEDIA_FORMAT;
}

export function getDurationSec({ title }: Video): number {
  return title.runtimeMinutes * 60;
}

export function getBitrateBps(video: StoredVideo): number {
  return Math.round((video.file.sizeBytes * 8) / getDurationSec(video));
}

/** Every episode has an intro and credits. Films have no markers. */
export function listMarkers(video: Video): Marker[] {
  const durationSec = getDurationSec(video);
  return video.episode
    ? [
        { kind: 'intro', startSec: 30, endSec: 90 },
        { kind: 'credits', startSec: durationSec - 60, endSec: durationSec },
      ]
    : [];
}

/** Applies a reported position as a media server does: it is discarded under 5%, and over 90% the video is played. */
export function saveReportedPosition(state: StackState, user: User, video: Video, positionSec: number): void {
  const progress = positionSec / getDurationSec(video);
  const wasPlayed = user.watchStatesByVideoId.get(video.id)?.isPlayed ?? false;
  user.watchStatesByVideoId.set(video.id, {
    isPlayed: wasPlayed || progress > 0.9,
    progress: progress < 0.05 || progress > 0.9 ? 0 : progress,
    lastPlayedAtMs: state.nowMs,
  });
}
