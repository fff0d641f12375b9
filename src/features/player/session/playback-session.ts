import { noop } from 'es-toolkit/function/noop';
import { clamp } from 'es-toolkit/math/clamp';
import { createStore } from 'zustand/vanilla';

import type { PlayerLink } from '@/features/titles/player-link';

import { INITIAL_ITEM_STATE, type PlaybackState, type SessionContext } from './playback-state';
import { createProgressReporter } from './progress-reporter';
import type { Quality } from './quality';
import { refreshWatchState } from './server-requests';
import { subscribeToSessionEvents } from './session-events';
import { createStreamLoader } from './stream-loader';
import { canSwitchSubtitlesInStream, changeSelection, getSubtitleLanguage } from './tracks';

/** One visit to the player: its state, and the user's commands. */
export interface PlaybackSession extends SessionContext {
  setPaused: (isPaused: boolean) => void;
  seekTo: (positionSec: number) => void;
  seekBy: (offsetSec: number) => void;
  setPlaybackRate: (playbackRate: number) => void;
  setQuality: (quality: Quality) => void;
  selectAudioTrack: (audioTrackId: string) => void;
  /** `undefined` turns subtitles off. */
  selectSubtitleTrack: (subtitleTrackId: string | undefined) => void;
  playNextItem: () => void;
  cancelCountdown: () => void;
  retryPlayback: () => void;
  /** Resolves when the final position has been sent or stored. */
  close: () => Promise<void>;
}

export function startPlaybackSession(options: Omit<SessionContext, 'store'>, link: PlayerLink): PlaybackSession {
  const store = createStore<PlaybackState>(() => ({
    ...INITIAL_ITEM_STATE,
    playbackRate: 1,
    quality: 'auto',
    output: { kind: 'device' },
  }));
  const context = { ...options, store };
  const reporter = createProgressReporter(context, (error) => loader.failStream(error));
  const loader = createStreamLoader(context, reporter, link);
  const unsubscribe = subscribeToSessionEvents(context, loader, reporter);
  loader.loadStream();

  function setPaused(isPaused: boolean): void {
    if (store.getState().phase === 'ended') {
      loader.loadStream({ positionSec: 0, isPaused });
      return;
    }
    store.setState({ isPaused });
    if (loader.hasStream()) {
      loader.getPlayer().setPaused(isPaused);
      reporter.reportPosition();
    }
  }

  function seekTo(targetSec: number): void {
    const { phase, durationSec } = store.getState();
    const positionSec = clamp(targetSec, 0, durationSec);
    store.setState({ positionSec, countdownEndSec: undefined });
    if (phase === 'ended') {
      loader.loadStream({ isPaused: false });
    } else if (loader.hasStream()) {
      loader.getPlayer().seekTo(positionSec);
      reporter.reportPosition();
    }
  }

  function selectSubtitleTrack(subtitleTrackId: string | undefined): void {
    const { source } = store.getState();
    if (!source || subtitleTrackId === source.selection.subtitleTrackId) {
      return;
    }
    const nextSource = changeSelection(source, { subtitleTrackId });
    if (loader.hasStream() && canSwitchSubtitlesInStream(source, subtitleTrackId)) {
      store.setState({ source: nextSource });
      options.players.videoPlayer.setSubtitleLanguage(getSubtitleLanguage(nextSource));
      reporter.reportPosition();
    } else {
      loader.loadStream({ source: nextSource });
    }
  }

  return {
    ...context,
    setPaused,
    seekTo,
    seekBy: (offsetSec) => seekTo(store.getState().positionSec + offsetSec),
    setPlaybackRate(playbackRate) {
      store.setState({ playbackRate });
      loader.getPlayer().setPlaybackRate(playbackRate);
    },
    setQuality(quality) {
      if (quality !== store.getState().quality) {
        loader.loadStream({ quality });
      }
    },
    selectAudioTrack(audioTrackId) {
      const { source } = store.getState();
      if (source && audioTrackId !== source.selection.audioTrackId) {
        loader.loadStream({ source: changeSelection(source, { audioTrackId }) });
      }
    },
    selectSubtitleTrack,
    playNextItem: () => loader.loadNextItem(),
    cancelCountdown: () => store.setState({ isCountdownCancelled: true, countdownEndSec: undefined }),
    retryPlayback: () => loader.loadStream({ isTranscodeForced: false, isPaused: false }),
    async close() {
      const { item } = store.getState();
      unsubscribe();
      loader.endStream();
      loader.getPlayer().unloadMedia();
      options.players.videoPlayer.release();
      await reporter.waitForReports();
      if (item) {
        await refreshWatchState(context, item).catch(noop);
      }
    },
  };
}
