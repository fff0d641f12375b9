import { hasErrorKind } from '@media-control/services/http/service-error';
import { compact } from 'es-toolkit/array/compact';
import { debounce } from 'es-toolkit/function/debounce';

import type { ConnectionSummary } from '@/connections/routing/connection-summary';
import type { RuntimeState } from '@/connections/runtime';
import { selectDeviceEndpoint } from '@/connections/stream-endpoint';
import type { PlayerEvent } from '@/platform/media-players/media-players';

import { selectCastBlock } from './cast-block';
import type { PlaybackState, SessionContext } from './playback-state';
import type { ProgressReporter } from './progress-reporter';
import type { StreamLoader } from './stream-loader';
import { getCountdownEndSec } from './timeline';

// After a network change the remote route is active until the local probe answers, even at home.
const ROUTE_DEBOUNCE_MS = 1_000;

/** Whether the local address answers from an unconfirmed network, or as anything but the service. */
function isLocalHostUntrusted({ needsNetworkConfirmation, errorsByRoute }: ConnectionSummary): boolean {
  const localError = errorsByRoute?.local;
  return needsNetworkConfirmation || (localError !== undefined && !hasErrorKind(localError, 'unreachable', 'timeout'));
}

/** Applies the events of the players and of the connection to the session. Returns the function that unsubscribes. */
export function subscribeToSessionEvents(
  { runtime, service, players, store }: SessionContext,
  loader: StreamLoader,
  reporter: ProgressReporter,
): () => void {
  function handlePosition(position: Pick<PlaybackState, 'positionSec' | 'bufferedPositionSec'>): void {
    const countdownEndSec = getCountdownEndSec({ ...store.getState(), ...position });
    store.setState({ ...position, countdownEndSec });
    if (countdownEndSec !== undefined && position.positionSec >= countdownEndSec) {
      loader.loadNextItem();
    } else {
      reporter.reportPositionIfDue();
    }
  }

  function handleSystemPauseChange(isPaused: boolean): void {
    store.setState({ isPaused });
    reporter.reportPosition();
    // iOS may have suspended the paused app and reclaimed its loopback proxies. A probe starts them again.
    if (!isPaused && !runtime.store.getState().isInForeground) {
      runtime.connections.getConnection(service.id).requestCheck();
    }
  }

  function handleEnd(): void {
    const { durationSec, nextItem, isCountdownCancelled } = store.getState();
    store.setState({ phase: 'ended', positionSec: durationSec, isPaused: true });
    loader.endStream();
    if (nextItem && !isCountdownCancelled) {
      loader.loadNextItem();
    }
  }

  function handleFailure(): void {
    if (store.getState().isTranscodeForced) {
      loader.failStream();
    } else {
      loader.loadStream({ isTranscodeForced: true });
    }
  }

  function handleStreamEvent(event: PlayerEvent): void {
    const state = store.getState();
    // Until the stream has loaded, a player may still describe the previous one, or position zero.
    const isReady = state.phase === 'ready';

    if (event.type === 'loaded' && !isReady) {
      store.setState({ phase: 'ready', durationSec: state.durationSec || event.durationSec });
      reporter.reportStart();
    } else if (event.type === 'failed') {
      handleFailure();
    } else if (event.type === 'bufferingChanged') {
      store.setState({ isBuffering: event.isBuffering });
    } else if (event.type === 'positionChanged' && isReady) {
      handlePosition({ positionSec: event.positionSec, bufferedPositionSec: event.bufferedPositionSec });
    } else if (event.type === 'pauseChanged' && isReady && event.isPaused !== state.isPaused) {
      handleSystemPauseChange(event.isPaused);
    } else if (event.type === 'ended' && isReady) {
      handleEnd();
    }
  }

  function handleAirPlayChange(isActive: boolean): void {
    store.setState({ output: { kind: isActive ? 'airPlay' : 'device' } });
    // This device can play whatever a receiver can, so the end of AirPlay needs no new stream.
    if (isActive && loader.hasEndpointChanged()) {
      loader.loadStream();
    }
  }

  function handlePlayerEvent(event: PlayerEvent): void {
    if (event.type === 'airPlayChanged') {
      handleAirPlayChange(event.isActive);
    } else if (loader.hasStream()) {
      handleStreamEvent(event);
    }
  }

  function handleReceiverChange(receiverName: string | undefined): void {
    const isCasting = store.getState().output.kind === 'chromecast';
    if (receiverName === undefined && isCasting) {
      loader.loadStream({ output: { kind: 'device' }, isTranscodeForced: false, isPaused: true });
    } else if (receiverName !== undefined && !isCasting && !selectCastBlock(runtime.store.getState(), service.id)) {
      loader.loadStream({ output: { kind: 'chromecast', receiverName }, isTranscodeForced: false, isPaused: false });
    }
  }

  const handleRouteChange = debounce(() => {
    const { error, output } = store.getState();
    const canRecover = hasErrorKind(error, 'unreachable', 'timeout');
    // A Cast receiver stays on its own network when the phone leaves it.
    const needsNewStream = canRecover || (output.kind !== 'chromecast' && loader.hasEndpointChanged());
    if (needsNewStream && selectDeviceEndpoint(runtime.store.getState(), service.id)) {
      loader.loadStream({ isTranscodeForced: false });
    }
  }, ROUTE_DEBOUNCE_MS);

  function handleRuntimeChange(state: RuntimeState, previousState: RuntimeState): void {
    const summary = state.connectionSnapshots[service.id]?.summary;
    const isLocalStreamOnDevice = loader.hasLocalStream() && store.getState().output.kind !== 'chromecast';
    // Without another route, the player would keep sending the stream's credential to that host.
    if (summary?.error && isLocalStreamOnDevice && isLocalHostUntrusted(summary)) {
      loader.failStream(summary.error);
    }
    if (selectDeviceEndpoint(state, service.id)?.baseUrl !== selectDeviceEndpoint(previousState, service.id)?.baseUrl) {
      handleRouteChange();
    }
  }

  const unsubscribers = compact([
    ...compact([players.videoPlayer, players.castSender]).map((player) =>
      player.subscribeToEvents((event) => {
        if (player === loader.getPlayer()) {
          handlePlayerEvent(event);
        }
      }),
    ),
    players.castSender?.subscribeToReceiver(handleReceiverChange),
    runtime.store.subscribe(handleRuntimeChange),
    handleRouteChange.cancel,
  ]);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
