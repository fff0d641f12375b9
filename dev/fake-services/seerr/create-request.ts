import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { createHttpError, requireFound } from '../http/responses';
import { findTitle } from '../state/library';
import { approveRequest, isVideoAvailable } from '../state/pipeline';
import { allocateId, type MediaRequest, type StackState, type User } from '../state/stack-state';
import { listSeasonNumbers, listSeasonVideos, type MediaType, type Title, type Video } from '../state/title';
import { hasPermission } from './permissions';
import { listServers } from './servers';

export const requestBodySchema = z.object({
  mediaType: z.enum(['movie', 'tv']),
  mediaId: z.number(),
  seasons: z.union([z.array(z.number()), z.literal('all')]).optional(),
  is4k: z.boolean().default(false),
  serverId: z.number().optional(),
  profileId: z.number().optional(),
  rootFolder: z.string().optional(),
  userId: z.number().nullish(),
});

type RequestBody = z.infer<typeof requestBodySchema>;
type RequestTarget = Pick<MediaRequest, 'serverId' | 'qualityProfileId' | 'rootFolderPath'>;

const MEDIA_TYPE_NAMES = { movie: 'Movie', tv: 'Series' };

/** Approval follows the rights of `caller`, even if `body.userId` attributes the request to another user. */
export function createRequest(state: StackState, caller: User, body: RequestBody): MediaRequest {
  const { mediaType, is4k } = body;
  const title = findTitle(state, mediaType, body.mediaId);
  const requestedBy = Object.values(state.users).find(({ id }) => id === body.userId) ?? caller;
  if (!title) {
    throw createHttpError(500, { message: `TMDB has no ${mediaType} with mediaId ${body.mediaId}` });
  }
  if (!caller.isAdmin && (is4k || requestedBy !== caller)) {
    throw createHttpError(403, { message: 'You do not have permission to make this request.' });
  }

  const videos = selectVideos(state, title, body);
  if (getUsedQuota(state, requestedBy, mediaType) + getQuotaCost(videos) > (requestedBy.requestLimit ?? Infinity)) {
    throw createHttpError(403, { message: `${MEDIA_TYPE_NAMES[mediaType]} Quota exceeded.` });
  }

  const request: MediaRequest = {
    ...selectTarget(hasPermission(caller, 'requestAdvanced') ? body : { mediaType, is4k }),
    id: allocateId(state, 'request'),
    title,
    videos,
    status: 'pending',
    is4k,
    requestedBy,
    createdAtMs: state.nowMs,
    updatedAtMs: state.nowMs,
  };
  state.requests.push(request);
  if (hasPermission(caller, 'autoApprove')) {
    approveRequest(state, request);
  }
  return request;
}

function getUsedQuota(state: StackState, user: User, mediaType: MediaType): number {
  const requests = state.requests.filter(
    ({ requestedBy, title, status }) => requestedBy === user && title.mediaType === mediaType && status !== 'declined',
  );
  return sumBy(requests, ({ videos }) => getQuotaCost(videos));
}

/** A film counts once, and a series once per season. */
function getQuotaCost(videos: Video[]): number {
  return Math.max(1, listSeasonNumbers(videos).length);
}

/** Seasons that are already requested or available are dropped without an error. */
function selectVideos(state: StackState, title: Title, { seasons, is4k }: RequestBody): Video[] {
  const requestedVideos = state.requests
    .filter((request) => request.title === title && request.is4k === is4k)
    .filter(({ status }) => status === 'pending' || status === 'approved')
    .flatMap((request) => request.videos);
  if (title.mediaType === 'movie') {
    if (requestedVideos.length > 0) {
      throw createHttpError(409, { message: 'Request for this media already exists.' });
    }
    return title.videos;
  }
  if (!seasons) {
    throw createHttpError(500, { message: 'seasons is required when mediaType is "tv"' });
  }

  const videos = (seasons === 'all' ? listSeasonNumbers(title.videos) : seasons)
    .map((seasonNumber) => listSeasonVideos(title, seasonNumber))
    .filter((season) => !season.some((video) => requestedVideos.includes(video) || isVideoAvailable(video, is4k)))
    .flat();
  if (videos.length === 0) {
    throw createHttpError(202, { message: 'No seasons available to request' });
  }
  return videos;
}

/** An unknown server, or one whose `is4k` differs, falls back to the default and loses the other choices. */
function selectTarget({
  mediaType,
  is4k,
  serverId,
  profileId,
  rootFolder,
}: Omit<RequestBody, 'mediaId'>): RequestTarget {
  const servers = listServers(mediaType).filter((server) => server.is4k === is4k);
  const server = servers.find(({ id }) => id === serverId) ?? requireFound(servers.find(({ isDefault }) => isDefault));
  const choices = serverId === undefined || serverId === server.id ? { profileId, rootFolder } : {};
  return {
    serverId: server.id,
    qualityProfileId: choices.profileId ?? server.activeProfileId,
    rootFolderPath: choices.rootFolder ?? server.activeDirectory,
  };
}
