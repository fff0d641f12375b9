import { type ServiceError, toServiceError } from '@media-control/services/http/service-error';
import type { PlayableItem } from '@media-control/services/model/media-server';
import type { PlaybackSource } from '@media-control/services/model/playback';

import type { StreamEndpoint } from '@/connections/stream-endpoint';
import type { PlayerLink } from '@/features/titles/player-link';
import type { MediaPlayer } from '@/platform/media-players/media-players';

import { createMediaRequest, getStreamEndpoint } from './media-request';
import { INITIAL_ITEM_STATE, type PlaybackState, type SessionContext } from './playback-state';
import type { ProgressReporter } from './progress-reporter';
import { fetchItemAndSource, fetchMarkersAndNextItem } from './server-requests';
import { getResumePositionSec, isInClosingCredits } from './timeline';
import { hasSameTracks, keepLanguages } from './tracks';

export interface StreamLoader {
  /** The player of the current output. */
  getPlayer(): MediaPlayer;
  /** False from the end of one stream until a player has been given the next. */
  hasStream(): boolean;
  /** Whether the stream was loaded from the local address. */
  hasLocalStream(): boolean;
  /** Whether the stream was loaded from an address that the current output should no longer use. */
  hasEndpointChanged(): boolean;
  /** Ends the current stream, applies `changes`, and loads a new stream at the same position. */
  loadStream(changes?: Partial<PlaybackState>): void;
  loadNextItem(): void;
  /** Reports the stream's stop, which also ends its transcode, and abandons a load that is under way. */
  endStream(): void;
  failStream(error?: ServiceError): void;
}

export function createStreamLoader(
  context: SessionContext,
  reporter: ProgressReporter,
  link: PlayerLink,
): StreamLoader {
  const { players, store } = context;
  let stream: { source: PlaybackSource; endpoint?: StreamEndpoint } | undefined;
  let loadController = new AbortController();

  function getPlayer(): MediaPlayer {
    return store.getState().output.kind === 'chromecast' && players.castSender
      ? players.castSender
      : players.videoPlayer;
  }

  function endStream(): void {
    loadController.abort();
    if (stream) {
      reporter.reportStop(stream.source);
      stream = undefined;
    }
  }

  function failStream(error?: ServiceError): void {
    endStream();
    getPlayer().unloadMedia();
    store.setState({ phase: 'failed', error });
  }

  async function initialiseItem(item: PlayableItem, { durationSec }: PlaybackSource): Promise<void> {
    store.setState({ item, positionSec: getResumePositionSec(item, durationSec), durationSec: durationSec ?? 0 });
    const changes = await fetchMarkersAndNextItem(context, item);
    if (store.getState().item === item) {
      store.setState(changes);
    }
  }

  async function openStream(signal: AbortSignal, previousItemSource?: PlaybackSource): Promise<void> {
    const [item, source] = await fetchItemAndSource(context, store.getState().item ?? link, getPlayer().target);
    if (signal.aborted) {
      return;
    }
    if (!store.getState().source) {
      void initialiseItem(item, source);
    }
    const preferredSource = previousItemSource ? keepLanguages(source, previousItemSource) : source;
    store.setState({ source: preferredSource });
    if (!hasSameTracks(preferredSource.selection, source.selection)) {
      return openStream(signal);
    }

    const request = createMediaRequest(context, item, source);
    stream = { source, endpoint: getStreamEndpoint(context) };
    getPlayer().loadMedia(request);
  }

  function loadStream(changes?: Partial<PlaybackState>, previousItemSource?: PlaybackSource): void {
    const previousPlayer = getPlayer();
    endStream();
    store.setState({ ...changes, phase: 'loading', error: undefined, isBuffering: false });
    if (previousPlayer === getPlayer()) {
      // Unloading would blank the picture and interrupt AirPlay and picture-in-picture.
      previousPlayer.setPaused(true);
    } else {
      previousPlayer.unloadMedia();
    }

    loadController = new AbortController();
    const { signal } = loadController;
    openStream(signal, previousItemSource).catch((error: unknown) => {
      if (!signal.aborted) {
        failStream(toServiceError(error));
      }
    });
  }

  return {
    getPlayer,
    hasStream: () => stream !== undefined,
    hasLocalStream: () => stream?.endpoint?.route === 'local',
    hasEndpointChanged: () => stream !== undefined && stream.endpoint?.baseUrl !== getStreamEndpoint(context)?.baseUrl,
    loadStream,
    loadNextItem() {
      const state = store.getState();
      if (!state.nextItem) {
        return;
      }
      // Long credits start before the position from which a server counts the episode as played.
      if (isInClosingCredits(state)) {
        store.setState({ positionSec: state.durationSec });
      }
      loadStream({ ...INITIAL_ITEM_STATE, item: state.nextItem }, state.source);
    },
    endStream,
    failStream,
  };
}
