import type {
  Availability,
  CatalogSeason,
  CatalogTitle,
  CatalogTitleDetail,
  MediaRequest,
  RequestTarget,
} from '@media-control/services/model/request-manager';
import { orderBy } from 'es-toolkit/array/orderBy';

import type { SampleTitle, Video } from '../catalog/catalog';
import { selectSeasonVideos } from '../catalog/catalog-queries';
import { SEERR } from '../sample-services';
import type { Manager } from '../scene/managers';
import { hasVersion, isVideoMonitored } from '../state/selectors';
import type { RequestRecord, SampleState } from '../state/state';

/** Returns the combined availability of `videos` in their standard or their 4K version. */
export function getAvailability(state: SampleState, videos: Video[], { is4k }: { is4k: boolean }): Availability {
  const availableCount = videos.filter((video) => hasVersion(state, video, is4k)).length;
  if (availableCount > 0) {
    return availableCount === videos.length ? 'available' : 'partlyAvailable';
  }
  const requestStatuses = state.requests
    .filter((request) => request.manager.is4k === is4k)
    .filter(({ title, seasonNumbers }) =>
      selectSeasonVideos(title, seasonNumbers).some((video) => videos.includes(video)),
    )
    .map((request) => request.status);
  const isMonitored = state.titleRecords.some(
    (record) => record.manager.is4k === is4k && videos.some((video) => isVideoMonitored(record, video)),
  );
  if (isMonitored || requestStatuses.includes('approved')) {
    return 'processing';
  }
  return requestStatuses.includes('pending') ? 'pending' : 'notRequested';
}

export function toMediaRequest(request: RequestRecord): MediaRequest {
  return {
    id: request.id,
    serviceId: SEERR.id,
    mediaType: request.title.metadata.mediaType,
    tmdbId: request.title.metadata.tmdbId,
    seasons: request.seasonNumbers,
    is4k: request.manager.is4k,
    status: request.status,
    requestedBy: request.requester.name,
    requestedByUserId: request.requester.id,
    createdAtMs: request.createdAtMs,
    serverId: request.manager.serverId,
  };
}

/** Newest first. */
export function toMediaRequests(requests: RequestRecord[]): MediaRequest[] {
  return orderBy(requests, ['createdAtMs'], ['desc']).map(toMediaRequest);
}

export function toCatalogTitle(state: SampleState, title: SampleTitle): CatalogTitle {
  return { ...title.metadata, availability: getAvailability(state, title.videos, { is4k: false }) };
}

function toCatalogSeason(state: SampleState, title: SampleTitle, seasonNumber: number): CatalogSeason {
  const videos = selectSeasonVideos(title, [seasonNumber]);
  return {
    seasonNumber,
    episodeCount: videos.length,
    availability: getAvailability(state, videos, { is4k: false }),
    availability4k: getAvailability(state, videos, { is4k: true }),
  };
}

export function toCatalogTitleDetail(state: SampleState, title: SampleTitle): CatalogTitleDetail {
  return {
    ...toCatalogTitle(state, title),
    availability4k: getAvailability(state, title.videos, { is4k: true }),
    genreIds: title.genreIds,
    keywordIds: title.keywordIds,
    originalLanguage: title.originalLanguage,
    credits: title.credits,
    seasons: title.seasonNumbers.map((seasonNumber) => toCatalogSeason(state, title, seasonNumber)),
    requests: toMediaRequests(state.requests.filter((request) => request.title === title)),
  };
}

export function toRequestTarget({ service, serverId, is4k, isDefault, profiles }: Manager): RequestTarget {
  return {
    serverId,
    name: service.name,
    is4k,
    isDefault,
    defaultProfileId: profiles[0].id,
    profiles: profiles.map(({ id, name }) => ({ id, name })),
  };
}
