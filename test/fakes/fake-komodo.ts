import { Hono } from 'hono';

const CREDENTIALS = { apiKey: 'K-komodo-key', apiSecret: 'S-komodo-secret' };
const DEFAULT_PAGE_SIZE = 50;

interface Call {
  type: string;
  params: { id?: string; limit?: number; [name: string]: unknown };
}

function createResource(type: string, name: string, info: object) {
  return { id: `${name}-id`, type, name, template: false, tags: [], info };
}

function createContainer(name: string, overrides: object = {}) {
  return {
    server_id: 'atlas-id',
    name,
    id: `${name}-container-id`,
    image: `example/${name}:latest`,
    state: 'running',
    status: 'Up 6 days',
    network_mode: 'bridge',
    volumes: [`${name}-config`],
    stats: { name, cpu_perc: '14.20%', mem_perc: '3.13%', mem_usage: '512MiB / 16GiB', pids: '12' },
    ...overrides,
  };
}

/** Server "atlas" runs jellyfin in stack "media", the deployment caddy, and a paused container that is unmanaged. */
export function createFakeKomodo() {
  const jellyfin = createContainer('jellyfin', { status: 'Up 6 days (healthy)' });
  const state = {
    servers: [
      createResource('Server', 'atlas', { state: 'Ok' }),
      createResource('Server', 'garage', { state: 'NotOk' }),
      createResource('Server', 'retired', { state: 'Disabled' }),
    ],
    containers: {
      jellyfin,
      caddy: createContainer('caddy'),
      toolbox: createContainer('toolbox', { state: 'paused', status: 'Up 2 hours (Paused)' }),
    },
    stackConfig: { destroy_before_deploy: false },
    permission: { level: 'Write', specific: ['Logs', 'Inspect'] },
    log: { stdout: '', stderr: '' },
    executions: [] as Call[],
    failingExecutionType: '',
  };

  const readHandlers: Record<string, (params: Call['params']) => unknown> = {
    GetVersion: () => ({ version: '2.4.0' }),
    GetPermission: () => state.permission,
    ListServers: ({ limit = DEFAULT_PAGE_SIZE }) => (limit === 0 ? state.servers : state.servers.slice(0, limit)),
    ListDockerContainers: () => Object.values(state.containers),
    GetStack: () => ({ name: 'media', config: state.stackConfig }),
    ListStacks: () => [
      createResource('Stack', 'media', {
        server_id: 'atlas-id',
        services: [{ service: 'server', image: jellyfin.image, update_available: true }],
      }),
    ],
    ListStackServices: () => [
      { stack_id: 'media-id', service: 'server', image: jellyfin.image, container: jellyfin },
      { stack_id: 'media-id', service: 'migration', image: jellyfin.image, container: null },
    ],
    ListDeployments: () => [
      createResource('Deployment', 'caddy', { server_id: 'atlas-id', custom_name: '', update_available: false }),
    ],
    GetContainerLog: () => ({ stage: 'Get container log', ...state.log, success: true }),
    GetUpdate: ({ id }) => ({
      _id: { $oid: id },
      status: 'Complete',
      success: state.executions[Number(id)]?.type !== state.failingExecutionType,
    }),
  };

  const app = new Hono();
  app.get('/version', (context) => context.text('2.4.0'));
  app.get('*', (context) => context.html('<!doctype html><title>Komodo</title>'));
  app.use(async (context, next) =>
    context.req.header('x-api-key') === CREDENTIALS.apiKey &&
    context.req.header('x-api-secret') === CREDENTIALS.apiSecret
      ? next()
      : context.json({ error: 'Invalid client credentials', trace: [] }, 401),
  );
  app.post('/read', async (context) => {
    const { type, params } = await context.req.json<Call>();
    const handleRead = readHandlers[type];
    return handleRead ? Response.json(handleRead(params)) : context.text(`unknown variant ${type}`, 422);
  });
  app.post('/execute', async (context) => {
    const executionIndex = state.executions.push(await context.req.json<Call>()) - 1;
    return context.json({ _id: { $oid: String(executionIndex) }, status: 'InProgress', success: true });
  });

  return { type: 'komodo', app, credentials: CREDENTIALS, state };
}
