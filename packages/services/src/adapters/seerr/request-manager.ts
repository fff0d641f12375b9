import { readAllPages, type RowPage } from '../../http/paging';
import { ServiceError } from '../../http/service-error';
import type { MediaRequest, RequestManager } from '../../model/request-manager';
import { parseJson } from '../../parsing/parse-json';
import { createAlertPublisher } from './alert-publisher';
import { fetchPublicSettings, type SeerrApi } from './api';
import { createCatalogMethods } from './catalog';
import { createErrorRefiner } from './errors';
import { type MappingContext, mapRequest } from './mapping';
import { canManageRequests, mapPermissions } from './permissions';
import { listRequestTargets } from './request-targets';
import { requestCountSchema, requestPageSchema, requestWithMediaSchema } from './schemas';

const REQUESTS_PATH = '/api/v1/request';
const PAGE_SIZE = 100;

// Seerr answers 202 when every season is already requested or available, and creates nothing.
const NOTHING_CREATED_STATUS = 202;

const refineCreationError = createErrorRefiner([
  { status: 403, messagePattern: /quota exceeded/i, kind: 'forbidden', reason: 'quotaExceeded' },
  { status: 403, messagePattern: /blocklisted|blacklisted/i, kind: 'forbidden', reason: 'blocklisted' },
  { status: 409, kind: 'rejected', reason: 'duplicateRequest' },
]);

const refineReviewError = createErrorRefiner([{ status: 409, kind: 'rejected', reason: 'requestNotPending' }]);

const refineCancellationError = createErrorRefiner([
  { status: 401, messagePattern: /permission to delete/i, kind: 'rejected', reason: 'requestNotPending' },
]);

export function createRequestManager(context: MappingContext, api: SeerrApi): RequestManager {
  async function readRequestPage(skip: number, take: number): Promise<RowPage<MediaRequest>> {
    const page = await api.requestJson(requestPageSchema, {
      path: REQUESTS_PATH,
      query: { take, skip, sort: 'added' },
    });
    return { rows: page.results.map((request) => mapRequest(context, request)), totalRowCount: page.pageInfo.results };
  }

  async function reviewRequest(requestId: string, decision: 'approve' | 'decline'): Promise<void> {
    const path = `${REQUESTS_PATH}/${encodeURIComponent(requestId)}/${decision}`;
    await api.sendWrite({ method: 'POST', path, requiresResponseBody: true, refineError: refineReviewError });
  }

  return {
    ...createAlertPublisher(api),
    ...createCatalogMethods(context, api),

    async getPermissions() {
      const [user, settings] = await Promise.all([api.fetchCurrentUser(), fetchPublicSettings(api)]);
      return mapPermissions(user, settings);
    },

    listRequestTargets: ({ mediaType }) => listRequestTargets(api, mediaType),

    async listRequests({ limit } = {}) {
      if (limit !== undefined) {
        const { rows } = await readRequestPage(0, limit);
        return rows;
      }
      return readAllPages({
        pageSize: PAGE_SIZE,
        readPage: ({ startIndex }) => readRequestPage(startIndex, PAGE_SIZE),
        getRowId: (request) => request.id,
      });
    },

    async countPendingRequests() {
      const [user, counts] = await Promise.all([
        api.getCurrentUser(),
        api.requestJson(requestCountSchema, { path: `${REQUESTS_PATH}/count` }),
      ]);
      // The server counts every user's requests, whoever asks.
      return canManageRequests(user) ? counts.pending : 0;
    },

    async createRequest({ mediaType, tmdbId, seasons, is4k = false, serverId, profileId }) {
      const requestedSeasons = mediaType === 'tv' ? (seasons ?? 'all') : undefined;
      const response = await api.sendWrite({
        method: 'POST',
        path: REQUESTS_PATH,
        json: { mediaType, mediaId: tmdbId, seasons: requestedSeasons, is4k, serverId, profileId },
        refineError: refineCreationError,
      });
      if (response.status === NOTHING_CREATED_STATUS) {
        throw new ServiceError('rejected', `No season of tmdbId ${tmdbId} is left to request`, {
          status: response.status,
          reason: 'nothingToRequest',
        });
      }
      return mapRequest(context, parseJson(requestWithMediaSchema, response));
    },

    approveRequest: ({ requestId }) => reviewRequest(requestId, 'approve'),

    declineRequest: ({ requestId }) => reviewRequest(requestId, 'decline'),

    async cancelRequest({ requestId }) {
      const path = `${REQUESTS_PATH}/${encodeURIComponent(requestId)}`;
      await api.sendWrite({ method: 'DELETE', path, refineError: refineCancellationError });
    },
  };
}
