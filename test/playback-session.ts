import { invariant } from 'es-toolkit/util/invariant';

import type { ServiceDraft } from '@/connections/service-actions';
import { startPlaybackSession } from '@/features/player/session/playback-session';
import type { PlayerLink } from '@/features/titles/player-link';
import type { PlayerEvent } from '@/platform/media-players/media-players';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createVideoItem } from '@dev/fake-services/jellyfin/items';
import { DEFAULT_MEDIA_FORMAT, type MediaFormat } from '@dev/fake-services/state/media-format';
import { getDurationSec } from '@dev/fake-services/state/playback';
import { getTitleBySlug, type Username } from '@dev/fake-services/state/stack-state';
import { hasFile } from '@dev/fake-services/state/title';

import { createServiceDraft, storeServices } from './connected-platform';
import { createFakePlatform } from './fakes/create-fake-platform';
import { createFakeMediaPlayers } from './fakes/fake-media-players';
import { createFakeStackTransport } from './fakes/fake-stack-transport';
import { getServiceAt, startTestRuntime } from './start-test-runtime';

export const LOCAL_ORIGIN = 'http://jellyfin.test';
export const REMOTE_ORIGIN = 'https://remote.jellyfin.test';

/** Lets every request that is under way finish. */
export const flushRequests = () => jest.advanceTimersByTimeAsync(1);

/**
 * Connects to the fake Jellyfin, to play an episode of Ringfall that Alex has half watched.
 * The episode has `format`. Requires fake timers.
 */
export async function preparePlayback({
  format = DEFAULT_MEDIA_FORMAT,
  secrets,
}: { format?: MediaFormat; secrets?: Partial<ServiceDraft['secrets']> } = {}) {
  const { state, services } = createFakeStack();
  const { transport, ...network } = createFakeStackTransport({
    [LOCAL_ORIGIN]: services.jellyfin,
    [REMOTE_ORIGIN]: services.jellyfin,
  });
  const platform = createFakePlatform({ httpTransport: transport });
  const addresses = { local: { url: LOCAL_ORIGIN }, remote: { url: REMOTE_ORIGIN } };
  await storeServices(platform, [
    createServiceDraft('jellyfin', { addresses, secrets: { credentials: services.jellyfin.credentials, ...secrets } }),
  ]);
  const runtime = await startTestRuntime(platform);
  await flushRequests();

  const video = getTitleBySlug(state, 'ringfall').videos[8];
  invariant(video && hasFile(video), 'Ringfall has no file at index 8');
  video.file.format = format;
  state.users.alex.watchStatesByVideoId.set(video.id, { isPlayed: false, progress: 0.5, lastPlayedAtMs: state.nowMs });
  const players = createFakeMediaPlayers();

  async function emitEvent(event: PlayerEvent, player: keyof typeof players = 'videoPlayer') {
    players[player].emitEvent(event);
    await flushRequests();
  }

  return {
    ...network,
    jellyfinApp: services.jellyfin.app,
    ...players,
    platform,
    runtime,
    state,
    video,
    durationSec: getDurationSec(video),
    emitEvent,
    playUntil: (positionSec: number, player?: keyof typeof players) =>
      emitEvent({ type: 'positionChanged', positionSec, bufferedPositionSec: positionSec }, player),
    startSession: (link?: Partial<PlayerLink>) => {
      const service = getServiceAt(runtime);
      return startPlaybackSession(
        { runtime, service, players },
        { serviceId: service.id, itemId: createVideoItem(video).id, ...link },
      );
    },
    getStreamUrl: (player: keyof typeof players = 'videoPlayer') => {
      const location = players[player].getMedia()?.location;
      invariant(location && 'uri' in location, `${player} has no stream URL`);
      return new URL(location.uri);
    },
    getSavedPositionSec: (username: Username = 'alex') =>
      Math.round((state.users[username].watchStatesByVideoId.get(video.id)?.progress ?? 0) * getDurationSec(video)),
  };
}

/** Like `preparePlayback`, with the episode playing. */
export async function startPlayback(options?: Parameters<typeof preparePlayback>[0]) {
  const playback = await preparePlayback(options);
  const session = playback.startSession();
  await flushRequests();
  await playback.emitEvent({ type: 'loaded', durationSec: playback.durationSec });
  return { ...playback, session };
}
