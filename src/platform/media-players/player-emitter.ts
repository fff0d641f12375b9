import type { MediaPlayer, PlayerListener } from './media-players';

interface PlayerEmitter {
  emitEvent: PlayerListener;
  subscribeToEvents: MediaPlayer['subscribeToEvents'];
}

export function createPlayerEmitter(): PlayerEmitter {
  const listeners = new Set<PlayerListener>();
  return {
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
