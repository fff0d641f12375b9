import { ServiceError } from '@media-control/services/http/service-error';
import type {
  CatalogTitle,
  DiscoverFeed,
  NewRequest,
  Page,
  RequestManager,
} from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';

import { CATALOG, type SampleTitle } from '../catalog/catalog';
import { getTitleByIdentity, getTitleBySlug, searchCatalog, selectSeasonVideos } from '../catalog/catalog-queries';
import { createRejection, requireValue } from '../errors';
import { dispatchRequest } from '../pipeline/requests';
import { MANAGERS, type Manager } from '../scene/managers';
import { TRENDING_SLUGS } from '../scene/requests';
import { SCENE_MOVIE_DATES } from '../scene/schedule';
import { ALEX } from '../scene/viewers';
import { getProfile } from '../state/selectors';
import { allocateId, type GetState, type RequestRecord, type SampleState } from '../state/state';
import { createAlertPublisher } from './alert-publisher';
import {
  getAvailability,
  toCatalogTitle,
  toCatalogTitleDetail,
  toMediaRequest,
  toMediaRequests,
  toRequestTarget,
} from './request-manager-mapping';

const PAGE_SIZE = 20;

function listPopularTitles(mediaType: MediaType): SampleTitle[] {
  const titles = CATALOG.filter((title) => title.metadata.mediaType === mediaType);
  return orderBy(titles, [(title) => title.metadata.rating], ['desc']);
}

const FEEDS: Record<DiscoverFeed, SampleTitle[]> = {
  trending: TRENDING_SLUGS.map(getTitleBySlug),
  popularMovies: listPopularTitles('movie'),
  popularSeries: listPopularTitles('tv'),
  upcomingMovies: uniq(SCENE_MOVIE_DATES.filter((date) => date.offsetDays > 0).map(({ slug }) => getTitleBySlug(slug))),
};

function getPage(state: SampleState, titles: SampleTitle[], pageNumber = 1): Page<CatalogTitle> {
  const endIndex = pageNumber * PAGE_SIZE;
  return {
    items: titles.slice(endIndex - PAGE_SIZE, endIndex).map((title) => toCatalogTitle(state, title)),
    nextPageNumber: endIndex < titles.length ? pageNumber + 1 : undefined,
  };
}

function selectManager({ mediaType, serverId, is4k = false }: NewRequest): Manager {
  const managers = MANAGERS.filter((manager) => manager.mediaType === mediaType);
  const defaultManager = managers.find((manager) => manager.isDefault && manager.is4k === is4k);
  if (!defaultManager) {
    throw new ServiceError('forbidden', `4K requests are disabled for mediaType "${mediaType}"`, { status: 403 });
  }
  return managers.find((manager) => manager.serverId === serverId) ?? defaultManager;
}

/** Drops the seasons that are already requested or available, and throws when nothing remains, as Seerr does. */
export function createRequestRecord(state: SampleState, request: NewRequest): RequestRecord {
  const title = getTitleByIdentity(request);
  const manager = selectManager(request);
  const seasonNumbers = title.seasonNumbers
    .filter((seasonNumber) => request.seasons?.includes(seasonNumber) ?? true)
    .filter(
      (seasonNumber) => getAvailability(state, selectSeasonVideos(title, [seasonNumber]), manager) === 'notRequested',
    );
  if (request.mediaType === 'tv' && seasonNumbers.length === 0) {
    throw createRejection('nothingToRequest', `tmdbId ${request.tmdbId} has no season left to request`);
  }
  if (request.mediaType === 'movie' && getAvailability(state, title.videos, manager) !== 'notRequested') {
    throw createRejection('duplicateRequest', `tmdbId ${request.tmdbId} is already requested or available`);
  }
  return {
    id: allocateId(state),
    title,
    seasonNumbers,
    manager,
    profile: getProfile(manager, request.profileId ?? manager.profiles[0].id),
    requester: ALEX,
    status: 'pending',
    createdAtMs: state.nowMs,
  };
}

function getRequest(state: SampleState, requestId: string): RequestRecord {
  const request = state.requests.find(({ id }) => id === requestId);
  return requireValue(request, `Request ${requestId}`);
}

function getPendingRequest(state: SampleState, requestId: string): RequestRecord {
  const request = getRequest(state, requestId);
  if (request.status !== 'pending') {
    throw createRejection('requestNotPending', `Request ${requestId} must be pending; got ${request.status}`);
  }
  return request;
}

export function createRequestManager(getState: GetState): RequestManager {
  return {
    ...createAlertPublisher(),
    async listFeedTitles({ feed, pageNumber }) {
      return getPage(getState(), FEEDS[feed], pageNumber);
    },

    async searchTitles({ query, pageNumber }) {
      return getPage(getState(), searchCatalog(query), pageNumber);
    },

    async getTitle(reference) {
      return toCatalogTitleDetail(getState(), getTitleByIdentity(reference));
    },

    async getPermissions() {
      return {
        userId: ALEX.id,
        canRequest: { movie: true, tv: true },
        canRequest4k: { movie: true, tv: false },
        canSelectTarget: true,
        canManageRequests: true,
      };
    },

    async listRequestTargets({ mediaType }) {
      return MANAGERS.filter((manager) => manager.mediaType === mediaType).map(toRequestTarget);
    },

    async listRequests(options) {
      return toMediaRequests(getState().requests).slice(0, options?.limit);
    },

    async countPendingRequests() {
      return getState().requests.filter((request) => request.status === 'pending').length;
    },

    async createRequest(newRequest) {
      const state = getState();
      const request = createRequestRecord(state, newRequest);
      state.requests.unshift(request);
      dispatchRequest(state, request);
      return toMediaRequest(request);
    },

    async approveRequest({ requestId }) {
      const state = getState();
      dispatchRequest(state, getPendingRequest(state, requestId));
    },

    async declineRequest({ requestId }) {
      getPendingRequest(getState(), requestId).status = 'declined';
    },

    // As in Seerr, a manager that has already received the request keeps the title and its download.
    async cancelRequest({ requestId }) {
      const state = getState();
      state.requests = without(state.requests, getRequest(state, requestId));
    },
  };
}
