import { type Context, type Handler, Hono } from 'hono';

import { createInspectResource, createStatsResource, createSummaryResource } from './container-resources';
import {
  emitEvent,
  type EngineState,
  type FakeContainer,
  findContainer,
  isRunning,
  startContainer,
  stopContainer,
} from './engine-state';
import { createLogStream } from './log-stream';

const FALSE_VALUES = ['', '0', 'no', 'false', 'none'];

export function readFlag(context: Context, name: string): boolean {
  return !FALSE_VALUES.includes(context.req.query(name)?.toLowerCase() ?? '');
}

/** Resolves the route's `id` parameter, or answers 404. */
export function createContainerHandler(
  state: EngineState,
  handleRequest: (context: Context, container: FakeContainer) => Response | Promise<Response>,
): Handler {
  return (context) => {
    const idOrName = context.req.param('id') ?? '';
    const container = findContainer(state, idOrName);
    return container
      ? handleRequest(context, container)
      : context.json({ message: `No such container: ${idOrName}` }, 404);
  };
}

export function createContainerRoutes(state: EngineState): Hono {
  const routes = new Hono();

  routes.get('/json', (context) => {
    const containers = readFlag(context, 'all') ? state.containers : state.containers.filter(isRunning);
    return context.json(containers.map((container) => createSummaryResource(container, state.getNowMs())));
  });

  routes.get(
    '/:id/json',
    createContainerHandler(state, (context, container) => context.json(createInspectResource(container))),
  );

  routes.get(
    '/:id/stats',
    createContainerHandler(state, (context, container) =>
      context.req.query('stream') === undefined || readFlag(context, 'stream')
        ? context.json({ message: 'This fake Engine requires stream=false' }, 501)
        : context.json(createStatsResource(container, state.getNowMs())),
    ),
  );

  routes.get(
    '/:id/logs',
    createContainerHandler(state, (context, container) => {
      const sources = (['stdout', 'stderr'] as const).filter((source) => readFlag(context, source));
      if (sources.length === 0) {
        return context.json({ message: 'Bad parameters: you must choose at least one stream' }, 400);
      }
      const tail = context.req.query('tail') ?? 'all';
      const stream = createLogStream(state, container, {
        sources,
        hasTimestamps: readFlag(context, 'timestamps'),
        shouldFollow: readFlag(context, 'follow'),
        tailLineCount: tail === 'all' ? Infinity : Number(tail),
      });
      return new Response(stream, { headers: { 'transfer-encoding': 'chunked' } });
    }),
  );

  routes.post(
    '/:id/start',
    createContainerHandler(state, (context, container) => {
      if (container.status === 'paused') {
        return context.json({ message: 'cannot start a paused container, try unpause instead' }, 409);
      }
      if (isRunning(container)) {
        return context.body(null, 304);
      }
      const failure = state.images.find(({ id }) => id === container.imageId)?.failure;
      if (failure === 'start') {
        return context.json({ message: 'OCI runtime create failed: executable file not found in $PATH' }, 400);
      }
      if (failure === 'unhealthy') {
        container.health = 'unhealthy';
      }
      startContainer(state, container);
      if (failure === 'exit') {
        stopContainer(state, container, 1);
      }
      return context.body(null, 204);
    }),
  );

  routes.post(
    '/:id/stop',
    createContainerHandler(state, (context, container) => {
      if (!isRunning(container)) {
        return context.body(null, 304);
      }
      stopContainer(state, container);
      return context.body(null, 204);
    }),
  );

  routes.post(
    '/:id/restart',
    createContainerHandler(state, (context, container) => {
      if (isRunning(container)) {
        stopContainer(state, container);
      }
      startContainer(state, container);
      return context.body(null, 204);
    }),
  );

  routes.post(
    '/:id/unpause',
    createContainerHandler(state, (context, container) => {
      if (container.status !== 'paused') {
        return context.json({ message: `Container ${container.id} is not paused` }, 500);
      }
      container.status = 'running';
      emitEvent(state, { action: 'unpause', container });
      return context.body(null, 204);
    }),
  );

  return routes;
}
