import { formatTimeSpan } from '../http/date-formats';
import type { Resource } from '../http/responses';
import { getDownloadId, getQueueStatus } from '../servarr/activity-resources';
import { getQualityProfile } from '../state/library';
import { isVideoAvailable } from '../state/pipeline';
import type { MediaRequest, StackState, User } from '../state/stack-state';
import { hasFile, listSeasonNumbers, listSeasonVideos, type Title, type Video } from '../state/title';
import { getRemainingBytes, getRemainingMs, isTransferring } from '../state/torrents';
import { getPermissionBits } from './permissions';

const REQUEST_STATUSES = { pending: 1, approved: 2, declined: 3, completed: 5 };
const MEDIA_STATUSES = { unknown: 1, pending: 2, processing: 3, partlyAvailable: 4, available: 5 };
const LOCAL_USER_TYPE = 2;

export function serialiseUser(user: User): Resource {
  return {
    id: user.id,
    email: user.email,
    username: user.name,
    displayName: user.name,
    plexUsername: null,
    jellyfinUsername: null,
    userType: LOCAL_USER_TYPE,
    permissions: getPermissionBits(user),
    avatar: '',
  };
}

export function serialiseRequest(state: StackState, request: MediaRequest): Resource {
  return {
    ...serialiseRequestFields(request),
    profileName: getQualityProfile(request.qualityProfileId).name,
    media: serialiseMedia(state, request.title),
  };
}

/** Returns undefined for a title that has never been requested and is in no library. */
export function serialiseMediaInfo(state: StackState, title: Title): Resource | undefined {
  const requests = state.requests.filter((request) => request.title === title);
  if (requests.length === 0 && !title.libraryEntry && !title.videos.some(hasFile)) {
    return undefined;
  }

  return {
    ...serialiseMedia(state, title),
    requests: requests.map(serialiseRequestFields),
    seasons: listSeasonNumbers(title.videos).map((seasonNumber) => ({
      ...serialiseStatuses(state, listSeasonVideos(title, seasonNumber)),
      id: title.tmdbId * 10 + seasonNumber,
      seasonNumber,
    })),
  };
}

function serialiseRequestFields(request: MediaRequest): Resource {
  const status = REQUEST_STATUSES[request.status];
  const seasonNumbers = listSeasonNumbers(request.videos);
  return {
    id: request.id,
    type: request.title.mediaType,
    status,
    is4k: request.is4k,
    serverId: request.serverId,
    profileId: request.qualityProfileId,
    rootFolder: request.rootFolderPath,
    languageProfileId: null,
    tags: null,
    isAutoRequest: false,
    seasons: seasonNumbers.map((seasonNumber) => ({ id: request.id * 10 + seasonNumber, seasonNumber, status })),
    seasonCount: seasonNumbers.length,
    requestedBy: serialiseUser(request.requestedBy),
    modifiedBy: null,
    createdAt: new Date(request.createdAtMs).toISOString(),
    updatedAt: new Date(request.updatedAtMs).toISOString(),
  };
}

function serialiseMedia(state: StackState, title: Title): Resource {
  return {
    ...serialiseStatuses(state, title.videos),
    id: state.titles.indexOf(title) + 1,
    mediaType: title.mediaType,
    tmdbId: title.tmdbId,
    tvdbId: title.tvdbId ?? null,
    imdbId: null,
    externalServiceId: title.libraryEntry?.id ?? null,
    downloadStatus: serialiseDownloads(state, title, false),
    downloadStatus4k: serialiseDownloads(state, title, true),
  };
}

function serialiseDownloads(state: StackState, title: Title, is4k: boolean): Resource[] {
  return state.queue
    .filter(({ release }) => release.title === title && (release.resolution === 2160) === is4k)
    .map(({ torrent }) => ({
      mediaType: title.mediaType,
      externalId: title.libraryEntry?.id,
      downloadId: getDownloadId(torrent),
      title: torrent.name,
      status: getQueueStatus(torrent),
      size: torrent.sizeBytes,
      sizeLeft: getRemainingBytes(torrent),
      timeLeft: isTransferring(torrent) ? formatTimeSpan(getRemainingMs(torrent)) : undefined,
    }));
}

function serialiseStatuses(state: StackState, videos: Video[]): Resource {
  return { status: getMediaStatus(state, videos, false), status4k: getMediaStatus(state, videos, true) };
}

function getMediaStatus(state: StackState, videos: Video[], is4k: boolean): number {
  if (videos.every((video) => isVideoAvailable(video, is4k))) {
    return MEDIA_STATUSES.available;
  }
  if (videos.some((video) => isVideoAvailable(video, is4k))) {
    return MEDIA_STATUSES.partlyAvailable;
  }

  const requests = state.requests.filter((request) => request.videos.some((video) => videos.includes(video)));
  const requestStatuses = requests.filter((request) => request.is4k === is4k).map((request) => request.status);
  // One fake manager stands for both servers, so what it monitors for a 4K request is not on the regular one.
  const isOn4kServer = requests.some((request) => request.is4k && request.status === 'approved');
  // Seerr's scan also reports what is monitored in Radarr or Sonarr without a request.
  const isMonitored = videos.some((video) =>
    video.episode ? video.isMonitored : video.title.libraryEntry?.isMonitored,
  );
  if (requestStatuses.includes('approved') || (isMonitored && !is4k && !isOn4kServer)) {
    return MEDIA_STATUSES.processing;
  }
  return requestStatuses.includes('pending') ? MEDIA_STATUSES.pending : MEDIA_STATUSES.unknown;
}
