import type { ServiceError } from '@media-control/services/http/service-error';
import type { PlayableItem } from '@media-control/services/model/media-server';
import type { PlaybackMarker, PlaybackSource } from '@media-control/services/model/playback';
import type { StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/connections/runtime';
import type { Service } from '@/database/schema/services';
import type { MediaPlayers } from '@/platform/media-players/media-players';

import type { Quality } from './quality';

/** The part of the state that starts afresh with each film or episode. */
interface ItemState {
  item?: PlayableItem;
  nextItem?: PlayableItem;
  /** Its `selection` is the user's latest choice, even while the stream for that choice is loading. */
  source?: PlaybackSource;
  markers: PlaybackMarker[];
  phase: 'loading' | 'ready' | 'ended' | 'failed';
  /** Set in phase `failed` if the server gave no stream. Absent if the player could not play the stream. */
  error?: ServiceError;
  isTranscodeForced: boolean;
  isPaused: boolean;
  isBuffering: boolean;
  positionSec: number;
  bufferedPositionSec: number;
  /** Zero while unknown. */
  durationSec: number;
  /** The position at which `nextItem` starts. Set while the countdown runs. */
  countdownEndSec?: number;
  isCountdownCancelled: boolean;
}

export interface PlaybackState extends ItemState {
  playbackRate: number;
  quality: Quality;
  output: { kind: 'device' | 'airPlay' } | { kind: 'chromecast'; receiverName: string };
}

export const INITIAL_ITEM_STATE: ItemState = {
  item: undefined,
  nextItem: undefined,
  source: undefined,
  markers: [],
  phase: 'loading',
  error: undefined,
  isTranscodeForced: false,
  isPaused: false,
  isBuffering: false,
  positionSec: 0,
  bufferedPositionSec: 0,
  durationSec: 0,
  countdownEndSec: undefined,
  isCountdownCancelled: false,
};

export function hasLocalPicture({ phase, output }: PlaybackState): boolean {
  return phase === 'ready' && output.kind === 'device';
}

export function hasLocalSubtitles(state: PlaybackState): boolean {
  return hasLocalPicture(state) && state.source?.selection.subtitleTrackId !== undefined;
}

/** What the parts of one playback session share. */
export interface SessionContext {
  runtime: Runtime;
  service: Service;
  players: MediaPlayers;
  store: StoreApi<PlaybackState>;
}
