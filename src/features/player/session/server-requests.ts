import type { MediaServer, PlayableItem, ViewerScope } from '@media-control/services/model/media-server';
import type { PlaybackSource, PlaybackTarget } from '@media-control/services/model/playback';

import { readFromService } from '@/connections/call-service';
import { invalidateQueriesAfterWrite } from '@/connections/queries/query-cache';
import { updateTitleIndex } from '@/connections/title-index/update-title-index';
import { sendStoredPositions } from '@/connections/watch-progress';
import type { PlayerLink } from '@/features/titles/player-link';

import { getStreamEndpoint } from './media-request';
import type { PlaybackState, SessionContext } from './playback-state';
import { getMaxBitrateBps } from './quality';

function callServer<Result>(
  { runtime, service }: SessionContext,
  call: (server: MediaServer, scope: ViewerScope) => Promise<Result>,
): Promise<Result> {
  return readFromService(runtime, { serviceId: service.id, capability: 'mediaServer' }, (server) =>
    call(server, { viewerId: service.viewerId ?? undefined }),
  );
}

async function fetchItem(context: SessionContext, itemId: string): Promise<PlayableItem> {
  // A position that is still stored on this device is newer than the server's.
  await sendStoredPositions(context.runtime, context.service.id);
  return callServer(context, (server, scope) => server.getPlayableItem({ ...scope, itemId }));
}

async function fetchSource(context: SessionContext, itemId: string, target: PlaybackTarget): Promise<PlaybackSource> {
  const { source: previousSource, quality, isTranscodeForced } = context.store.getState();
  const options = { itemId, target, isTranscodeForced, selection: previousSource?.selection };
  const getRouteBitrateBps = (): number | undefined => getMaxBitrateBps(quality, getStreamEndpoint(context)?.route);

  return callServer(context, async (server, scope) => {
    // The route is known only here, once the connection has chosen one, and it can change before the server answers.
    const maxBitrateBps = getRouteBitrateBps();
    const source = await server.getPlaybackSource({ ...scope, ...options, maxBitrateBps });
    return maxBitrateBps === getRouteBitrateBps() ? source : fetchSource(context, itemId, target);
  });
}

/** The two requests run in parallel, unless `link` names a series. */
export async function fetchItemAndSource(
  context: SessionContext,
  link: PlayerLink,
  target: PlaybackTarget,
): Promise<[PlayableItem, PlaybackSource]> {
  const itemPromise = Promise.resolve(context.store.getState().item ?? fetchItem(context, link.itemId));
  const { itemId } = link.mediaType === 'tv' ? await itemPromise : link;
  return Promise.all([itemPromise, fetchSource(context, itemId, target)]);
}

/** Playback works without either, so a failed request gives an empty result. */
export async function fetchMarkersAndNextItem(
  context: SessionContext,
  { itemId, titleItemId, episode }: PlayableItem,
): Promise<Pick<PlaybackState, 'markers' | 'nextItem'>> {
  const [markers, nextItem] = await Promise.all([
    callServer(context, (server, scope) => server.listMarkers({ ...scope, itemId })).catch(() => []),
    callServer(
      context,
      async (server, scope) => episode && server.getNextEpisode({ ...scope, itemId, titleItemId }),
    ).catch(() => null),
  ]);
  return { markers, nextItem: nextItem ?? undefined };
}

/** Makes Home, Title Detail and the Library show what was watched. */
export async function refreshWatchState(context: SessionContext, { titleItemId: itemId }: PlayableItem): Promise<void> {
  const { runtime, service } = context;
  void invalidateQueriesAfterWrite(runtime, service.id);
  const { isPlayed } = await callServer(context, (server, scope) => server.getTitle({ ...scope, itemId }));
  await updateTitleIndex(runtime, service, { kind: 'update', itemId, state: { isPlayed } });
}
