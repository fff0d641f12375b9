import { countBy } from 'es-toolkit/array/countBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { Hono } from 'hono';
import { z } from 'zod';

import { matchesFilter } from '../http/query-reader';
import { requireFound } from '../http/responses';
import { approveRequest, setRequestStatus } from '../state/pipeline';
import type { MediaRequest, StackState } from '../state/stack-state';
import { FORBIDDEN_BODY, type SeerrEnv } from './auth-routes';
import { createRequest, requestBodySchema } from './create-request';
import { parseQuery } from './query-validation';
import { serialiseRequest } from './request-resources';

const filterSchema = z.enum([
  'all',
  'pending',
  'approved',
  'processing',
  'unavailable',
  'available',
  'completed',
  'failed',
  'deleted',
]);

const STATUSES_BY_FILTER: Record<z.infer<typeof filterSchema>, MediaRequest['status'][]> = {
  all: ['pending', 'approved', 'declined', 'completed'],
  pending: ['pending'],
  approved: ['approved'],
  processing: ['approved'],
  unavailable: ['pending', 'approved'],
  available: ['completed'],
  completed: ['completed'],
  failed: [],
  deleted: [],
};

const listShape = {
  take: z.coerce.number().default(10),
  skip: z.coerce.number().default(0),
  filter: filterSchema.default('all'),
  sort: z.enum(['added', 'modified']).default('added'),
  sortDirection: z.enum(['asc', 'desc']).default('desc'),
  requestedBy: z.coerce.number().optional(),
  mediaType: z.enum(['all', 'movie', 'tv']).default('all'),
};

export function createRequestRoutes(state: StackState): Hono<SeerrEnv> {
  const routes = new Hono<SeerrEnv>();
  const getRequest = (requestId: string): MediaRequest =>
    requireFound(
      state.requests.find(({ id }) => id === Number(requestId)),
      'Request not found.',
    );

  routes.get('/', (context) => {
    const { user } = context.var;
    const { take, skip, filter, sort, sortDirection, requestedBy, mediaType } = parseQuery(context, listShape);
    const requests = orderBy(state.requests, [sort === 'added' ? 'id' : 'updatedAtMs'], [sortDirection])
      .filter((request) => STATUSES_BY_FILTER[filter].includes(request.status))
      .filter((request) => mediaType === 'all' || mediaType === request.title.mediaType)
      .filter((request) => matchesFilter(user.isAdmin ? requestedBy : user.id, request.requestedBy.id));
    return context.json({
      pageInfo: {
        pages: Math.ceil(requests.length / take),
        pageSize: take,
        results: requests.length,
        page: Math.ceil(skip / take) + 1,
      },
      results: requests.slice(skip, skip + take).map((request) => serialiseRequest(state, request)),
    });
  });

  routes.get('/count', (context) => {
    const { movie = 0, tv = 0 } = countRequests(state, ({ title }) => title.mediaType);
    const { pending = 0, approved = 0, declined = 0, completed = 0 } = countRequests(state, ({ status }) => status);
    return context.json({
      total: movie + tv,
      movie,
      tv,
      pending,
      approved,
      declined,
      completed,
      processing: approved,
      available: 0,
    });
  });

  routes.post('/', async (context) => {
    const request = createRequest(state, context.var.user, requestBodySchema.parse(await context.req.json()));
    return context.json(serialiseRequest(state, request), 201);
  });

  routes.get('/:id', (context) => context.json(serialiseRequest(state, getRequest(context.req.param('id')))));

  routes.on('POST', ['/:id/approve', '/:id/decline'], (context) => {
    if (!context.var.user.isAdmin) {
      return context.json(FORBIDDEN_BODY, 403);
    }
    const request = getRequest(context.req.param('id'));
    if (request.status !== 'pending') {
      return context.json({ message: 'Request is not pending.' }, 409);
    }

    if (context.req.path.endsWith('/approve')) {
      approveRequest(state, request);
    } else {
      setRequestStatus(request, 'declined', state.nowMs);
    }
    return context.json(serialiseRequest(state, request));
  });

  routes.delete('/:id', (context) => {
    const { user } = context.var;
    const request = getRequest(context.req.param('id'));
    const isAllowed = user.isAdmin || (request.requestedBy === user && request.status === 'pending');
    if (!isAllowed) {
      return context.json({ message: 'You do not have permission to delete this request.' }, 401);
    }

    state.requests = state.requests.filter((candidate) => candidate !== request);
    return context.body(null, 204);
  });

  return routes;
}

function countRequests(state: StackState, getKey: (request: MediaRequest) => string): Record<string, number> {
  return countBy(state.requests, getKey);
}
