import type { PlayableItem } from '@media-control/services/model/media-server';
import type { PlaybackMarker } from '@media-control/services/model/playback';

import type { PlaybackState } from './playback-state';

export const SKIP_DURATION_SEC = 10;
export const COUNTDOWN_DURATION_SEC = 10;

type Timeline = Pick<
  PlaybackState,
  'markers' | 'positionSec' | 'durationSec' | 'nextItem' | 'countdownEndSec' | 'isCountdownCancelled'
>;

/** A saved position past the end of a shorter version of the item resumes at the same fraction of that version. */
export function getResumePositionSec({ positionSec, durationSec }: PlayableItem, sourceDurationSec = Infinity): number {
  if (positionSec < sourceDurationSec) {
    return positionSec;
  }
  return durationSec && positionSec < durationSec ? (positionSec / durationSec) * sourceDurationSec : 0;
}

export function findActiveMarker({ markers, positionSec }: Timeline): PlaybackMarker | undefined {
  return markers.find(({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec);
}

/** Whether nothing is left to watch. Credits that a scene follows are not the end. */
export function isInClosingCredits(timeline: Timeline): boolean {
  const marker = findActiveMarker(timeline);
  const skippedToSec = marker?.kind === 'credits' ? marker.endSec : timeline.positionSec;
  return timeline.durationSec > 0 && timeline.durationSec - skippedToSec <= COUNTDOWN_DURATION_SEC;
}

/** The countdown runs on the playback position, so it pauses with the video and needs no timer in the background. */
export function getCountdownEndSec(timeline: Timeline): number | undefined {
  const { nextItem, isCountdownCancelled, countdownEndSec, positionSec, durationSec } = timeline;
  if (!nextItem || isCountdownCancelled || !isInClosingCredits(timeline)) {
    return undefined;
  }
  return countdownEndSec ?? Math.min(positionSec + COUNTDOWN_DURATION_SEC, durationSec);
}
