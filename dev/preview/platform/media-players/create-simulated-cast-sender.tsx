import Cast from 'lucide-react-native/icons/cast';
import { Pressable } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { CastSender } from '@/platform/media-players/media-players';
import { createPlayerEmitter } from '@/platform/media-players/player-emitter';

const RECEIVER_NAME = 'Living Room TV';
const TICK_INTERVAL_MS = 1_000;

/** A receiver that has a clock and no picture, which is enough to try the remote control. */
export function createSimulatedCastSender(): CastSender {
  const { emitEvent, subscribeToEvents } = createPlayerEmitter();
  const receiverStore = createStore<string | undefined>(() => undefined);
  const clockStore = createStore(() => ({ positionSec: 0, playbackRate: 1, isPaused: false }));
  let timer: ReturnType<typeof setInterval> | undefined;

  function advanceClock(): void {
    const clock = clockStore.getState();
    const positionSec = clock.positionSec + (clock.isPaused ? 0 : clock.playbackRate);
    clockStore.setState({ positionSec });
    emitEvent({ type: 'positionChanged', positionSec, bufferedPositionSec: positionSec });
  }

  return {
    target: 'chromecast',
    Button: ({ label, color, size }) => (
      <Pressable
        role="button"
        aria-label={label}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
        onPress={() => receiverStore.setState((receiverName) => (receiverName ? undefined : RECEIVER_NAME))}
      >
        <Cast color={color} size={20} />
      </Pressable>
    ),
    subscribeToEvents,
    subscribeToReceiver: receiverStore.subscribe,
    disconnectReceiver: () => receiverStore.setState(undefined),
    loadMedia({ positionSec, playbackRate, isPaused }) {
      clockStore.setState({ positionSec, playbackRate, isPaused });
      clearInterval(timer);
      timer = setInterval(advanceClock, TICK_INTERVAL_MS);
      emitEvent({ type: 'loaded', durationSec: 0 });
    },
    unloadMedia: () => clearInterval(timer),
    setPaused: (isPaused) => clockStore.setState({ isPaused }),
    seekTo: (positionSec) => clockStore.setState({ positionSec }),
    setPlaybackRate: (playbackRate) => clockStore.setState({ playbackRate }),
  };
}
