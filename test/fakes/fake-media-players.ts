import type { PlaybackTarget } from '@media-control/services/model/playback';
import { createStore } from 'zustand/vanilla';

import type { MediaPlayers, MediaRequest } from '@/platform/media-players/media-players';
import { createPlayerEmitter } from '@/platform/media-players/player-emitter';

/** Emits no event by itself. `getMedia` returns the last request, changed by the commands that followed it. */
function createFakePlayer(target: PlaybackTarget) {
  const mediaStore = createStore<MediaRequest | undefined>(() => undefined);
  const changeMedia = (changes: Partial<MediaRequest>) =>
    mediaStore.setState((media) => media && { ...media, ...changes });

  return {
    ...createPlayerEmitter(),
    target,
    getMedia: mediaStore.getState,
    loadMedia: (request: MediaRequest) => mediaStore.setState(request, true),
    unloadMedia: () => mediaStore.setState(undefined, true),
    setPaused: (isPaused: boolean) => changeMedia({ isPaused }),
    seekTo: (positionSec: number) => changeMedia({ positionSec }),
    setPlaybackRate: (playbackRate: number) => changeMedia({ playbackRate }),
    setSubtitleLanguage: (subtitleLanguage: string | undefined) => changeMedia({ subtitleLanguage }),
  };
}

export function createFakeMediaPlayers() {
  const receiverStore = createStore<string | undefined>(() => undefined);
  const videoPlayer = createFakePlayer('ios');
  const players = {
    videoPlayer: { ...videoPlayer, View: () => null, release: videoPlayer.unloadMedia },
    castSender: {
      ...createFakePlayer('chromecast'),
      Button: () => null,
      subscribeToReceiver: receiverStore.subscribe,
      connectReceiver: (receiverName: string) => receiverStore.setState(receiverName),
      disconnectReceiver: () => receiverStore.setState(undefined),
    },
  };
  return players satisfies MediaPlayers;
}
