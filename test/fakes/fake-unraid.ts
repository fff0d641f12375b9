import { Hono } from 'hono';
import { z } from 'zod';

import { createFakeSocketServer } from './fake-socket-server';

const API_KEY = 'unraid-api-key';
const DOCKER_ID = 'a'.repeat(64);

export const UNRAID_CONTAINER_ID = `server:${DOCKER_ID}`;

/** The minor version of API 4 from which the schema has each field. */
const FIRST_MINOR_VERSIONS = { isUpdateAvailable: 30, logs: 30, updateContainer: 30, restart: 36, rxSec: 36 };

const requestSchema = z.object({ query: z.string(), variables: z.object({ id: z.string() }).optional() });
const socketMessageSchema = z.object({
  id: z.string().optional(),
  type: z.string(),
  payload: z.record(z.string(), z.string()),
});

export interface FakeUnraidOptions {
  apiMinorVersion?: number;
  me?: { roles: string[]; permissions?: { resource: string; actions: string[] }[] };
  container?: object;
  /** The error of every operation on each of these root fields. */
  errors?: Record<string, { code: string; message: string }>;
}

function createSlot(name: string, device: string | null, fields: object = {}) {
  return {
    id: `server:${name}`,
    name,
    device,
    size: 7_812_500_000,
    status: 'DISK_OK',
    rotational: true,
    isSpinning: true,
    temp: 34,
    numErrors: 0,
    ...fields,
  };
}

function createRootFields({
  apiMinorVersion = 37,
  me = { roles: ['ADMIN'] },
  container,
}: FakeUnraidOptions): Record<string, unknown> {
  return {
    isSSOEnabled: false,
    me,
    info: {
      versions: { core: { unraid: '7.3.0', api: `4.${apiMinorVersion}.0+1a2b3c` } },
      os: { hostname: 'Tower', uptime: '2026-01-01T00:00:00.000Z' },
      cpu: { threads: 8, packages: { temp: [47] } },
    },
    metrics: {
      cpu: { percentTotal: 12.5 },
      memory: { total: 1000, available: 750 },
      network: ['eth0', 'br0'].map((name) => ({ name, rxSec: 900, txSec: 300 })),
    },
    array: {
      state: 'STARTED',
      capacity: { kilobytes: { used: '6000000000', total: '16000000000' } },
      parityCheckStatus: { status: 'RUNNING', progress: 40 },
      parities: [createSlot('parity', 'sdb'), createSlot('parity2', null, { status: 'DISK_NP_DSBL' })],
      disks: [
        createSlot('disk1', 'sdc', { isSpinning: false, temp: null }),
        createSlot('disk2', 'sdd', { status: 'DISK_DSBL', numErrors: 128 }),
      ],
      caches: [createSlot('cache', 'nvme0n1', { rotational: false, fsType: 'btrfs', fsSize: 8e9, fsUsed: 1e9 })],
    },
    disks: [
      { device: '/dev/sdb', name: 'Big HDD', serialNum: 'S1', smartStatus: 'OK' },
      { device: '/dev/sdc', name: 'Big HDD', serialNum: 'S2', smartStatus: 'UNKNOWN' },
      { device: '/dev/sdd', name: 'Big HDD', serialNum: 'S3', smartStatus: 'OK' },
    ],
    vms: {
      domains: [
        { id: 'server:vm-1', name: 'Windows', state: 'RUNNING' },
        { id: 'server:vm-2', name: 'Ubuntu', state: 'CRASHED' },
      ],
    },
    docker: {
      containers: [
        {
          id: UNRAID_CONTAINER_ID,
          names: ['/plex'],
          image: 'plex:latest',
          state: 'RUNNING',
          status: 'Up 6 days (healthy)',
          labels: { 'com.docker.compose.project': 'media' },
          ports: [
            { privatePort: 32400, publicPort: 32401, type: 'TCP' },
            { privatePort: 1900, publicPort: null, type: 'UDP' },
          ],
          isUpdateAvailable: true,
          mounts: [{ Type: 'bind', Source: '/mnt/user' }],
          hostConfig: { networkMode: 'bridge' },
          ...container,
        },
      ],
      logs: { lines: [{ timestamp: '2027-01-09T10:00:00.000Z', message: 'Listening' }] },
    },
  };
}

function createStatsSocketServer() {
  return createFakeSocketServer({
    path: '/graphql',
    subprotocol: 'graphql-transport-ws',
    acceptSocket: (sendMessage) => (message) => {
      const { id, type, payload } = socketMessageSchema.parse(message);
      if (type === 'connection_init' && payload['x-api-key'] === API_KEY) {
        sendMessage({ type: 'connection_ack' });
      } else if (type === 'subscribe') {
        const dockerContainerStats = { id: `server:\u001B[H${DOCKER_ID}`, cpuPercent: 14.2, memUsage: '1MiB / 2GiB' };
        sendMessage({ id, type: 'next', payload: { data: { dockerContainerStats } } });
      }
    },
  });
}

/** Answers a query with the whole of its root field. */
export function createFakeUnraid(options: FakeUnraidOptions = {}) {
  const { apiMinorVersion = 37, errors = {} } = options;
  const rootFields = createRootFields(options);
  const state = { mutations: [] as string[], invalidQueryCount: 0, areDrivesAsleep: true };
  const app = new Hono();

  app.post('/graphql', async (context) => {
    const { query, variables } = requestSchema.parse(await context.req.json());
    const [, rootField = '', field = ''] = /\{\s*(\w+)\s*\{?\s*(\w*)/.exec(query) ?? [];
    const sendError = (code: string, message: string, status: 200 | 400 = 200) =>
      context.json({ errors: [{ message, extensions: { code } }], data: null }, status);

    if (
      Object.entries(FIRST_MINOR_VERSIONS).some(([name, version]) => query.includes(name) && apiMinorVersion < version)
    ) {
      state.invalidQueryCount += 1;
      return sendError('GRAPHQL_VALIDATION_FAILED', 'Cannot query field', 400);
    }
    if (rootField !== 'isSSOEnabled' && context.req.header('x-api-key') !== API_KEY) {
      return sendError('UNAUTHENTICATED', 'API key validation failed');
    }
    const error = errors[rootField];
    if (error) {
      return sendError(error.code, error.message);
    }
    if (query.startsWith('mutation')) {
      state.mutations.push(`${rootField}.${field} ${variables?.id}`);
      return context.json({ data: { [rootField]: { [field]: rootField === 'vm' ? true : variables } } });
    }
    state.areDrivesAsleep &&= rootField !== 'disks';
    return context.json({ data: { [rootField]: rootFields[rootField] } });
  });

  return { ...createStatsSocketServer(), app, credentials: { apiKey: API_KEY }, state };
}
