import { invariant } from 'es-toolkit/util/invariant';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlaybackSession } from './session/playback-session';
import type { PlaybackState } from './session/playback-state';

export const PlaybackSessionContext = createContext<PlaybackSession | undefined>(undefined);

export function usePlaybackSession(): PlaybackSession {
  const session = use(PlaybackSessionContext);
  invariant(session, 'usePlaybackSession requires a PlaybackSessionContext provider');
  return session;
}

/** The position changes twice a second, so select only what the component draws. */
export function usePlaybackState<Value>(selectValue: (state: PlaybackState) => Value): Value {
  return useStore(usePlaybackSession().store, selectValue);
}
