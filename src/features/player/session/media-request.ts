import { appendQuery } from '@media-control/services/http/query-string';
import { ServiceError } from '@media-control/services/http/service-error';
import type { PlayableItem } from '@media-control/services/model/media-server';
import type { PlaybackSource } from '@media-control/services/model/playback';

import {
  getMediaLocation,
  selectDeviceEndpoint,
  selectReceiverBlock,
  selectReceiverEndpoint,
  type StreamEndpoint,
} from '@/connections/stream-endpoint';
import type { MediaRequest } from '@/platform/media-players/media-players';

import type { SessionContext } from './playback-state';
import { getAudioLanguage, getSubtitleLanguage } from './tracks';

/** Where the session's current output reaches the service. */
export function getStreamEndpoint({ runtime, service, store }: SessionContext): StreamEndpoint | undefined {
  const selectEndpoint = store.getState().output.kind === 'device' ? selectDeviceEndpoint : selectReceiverEndpoint;
  return selectEndpoint(runtime.store.getState(), service.id);
}

export function createMediaRequest(context: SessionContext, item: PlayableItem, source: PlaybackSource): MediaRequest {
  const { runtime, service, store } = context;
  const { positionSec, isPaused, playbackRate, output } = store.getState();
  const endpoint = getStreamEndpoint(context);
  const location = getMediaLocation(source.stream, endpoint);
  if (!location) {
    throw new ServiceError('unreachable', `Service ${service.id} has no route for output ${output.kind}`);
  }

  return {
    location,
    isHls: source.method === 'hls',
    metadata: {
      title: item.titleName,
      subtitle: item.episode?.name,
      artworkUrl:
        endpoint && item.thumbnail?.kind === 'service'
          ? endpoint.artworkBaseUrl + appendQuery(item.thumbnail.path, source.imageQuery)
          : undefined,
    },
    positionSec,
    isPaused,
    playbackRate,
    audioLanguage: getAudioLanguage(source),
    subtitleLanguage: getSubtitleLanguage(source),
    isAirPlayAllowed: selectReceiverBlock(runtime.store.getState(), service.id) === undefined,
  };
}
