import { Hono } from 'hono';
import { z } from 'zod';

import { createFakeSocketServer } from './fake-socket-server';

export const TRUENAS_ORIGIN = 'https://truenas.test';

const CREDENTIALS = { username: 'truenas_admin', apiKey: '1-truenas-api-key' };
const JOB_ID = 71;

const callSchema = z.object({
  jsonrpc: z.literal('2.0'),
  id: z.number(),
  method: z.string(),
  params: z.array(z.unknown()),
});
const loginSchema = z.tuple([
  z.object({
    mechanism: z.literal('API_KEY_PLAIN'),
    username: z.literal(CREDENTIALS.username),
    api_key: z.literal(CREDENTIALS.apiKey),
  }),
]);

const REALTIME_FIELDS = {
  cpu: { cpu: { usage: 23, temp: 48 }, cpu0: { usage: 40, temp: 50 } },
  memory: { physical_memory_total: 1000, physical_memory_available: 250, arc_size: 500 },
  interfaces: {
    enp3s0: { received_bytes_rate: 900, sent_bytes_rate: 300 },
    br0: { received_bytes_rate: 900, sent_bytes_rate: 300 },
  },
};

export interface FakeTruenasOptions {
  roles?: string[];
  isKeyExpired?: boolean;
  /** The standby setting of the hard drives. */
  hddstandby?: string;
  alerts?: { klass: string; formatted: string }[];
  jobError?: string;
  isShutdownIgnored?: boolean;
  /** The `errname` with which each of these methods fails. */
  faults?: Record<string, string>;
}

function createLeaf(disk: string, status: string) {
  return { type: 'DISK', disk, status, children: [], stats: { read_errors: 0, write_errors: 0, checksum_errors: 0 } };
}

function createFixedResults({
  roles = ['FULL_ADMIN'],
  hddstandby = 'ALWAYS ON',
  alerts = [],
  jobError,
}: FakeTruenasOptions): Record<string, unknown> {
  const mirror = { type: 'MIRROR', children: [createLeaf('sda', 'ONLINE'), createLeaf('sdb', 'FAULTED')] };
  return {
    'auth.me': { pw_name: CREDENTIALS.username, privilege: { roles } },
    'system.info': {
      version: '25.10.1',
      hostname: 'vault',
      physmem: 1000,
      cores: 4,
      loadavg: [0.8, 0.5, 0.4],
      uptime_seconds: 60,
    },
    'pool.query': [
      {
        name: 'tank',
        status: 'DEGRADED',
        healthy: false,
        size: 1200,
        allocated: 600,
        free: 600,
        scan: { function: 'RESILVER', state: 'SCANNING', percentage: 25 },
        topology: { data: [mirror], cache: [] },
      },
      { name: 'old', status: 'OFFLINE', healthy: false, size: null, allocated: null, scan: null, topology: null },
    ],
    'pool.dataset.query': [{ id: 'tank', used: { parsed: 400 }, available: { parsed: 350 } }],
    'boot.get_state': { name: 'boot-pool', status: 'ONLINE', topology: { data: [] } },
    'disk.query': ['sda', 'sdb', 'sdaa'].map((name) => ({
      identifier: `{serial}S-${name}`,
      name,
      serial: `S-${name}`,
      size: 8e12,
      type: 'HDD',
      advpowermgmt: 'DISABLED',
      hddstandby,
    })),
    'disk.temperatures': { sda: 35, sdb: null, sdaa: 31 },
    'alert.list': alerts,
    'vm.start': null,
    'vm.resume': null,
    'vm.stop': JOB_ID,
    'vm.restart': JOB_ID,
    'core.get_jobs': [{ id: JOB_ID, state: jobError ? 'FAILED' : 'SUCCESS', error: jobError ?? null }],
    'core.subscribe': 'subscription-1',
    'core.unsubscribe': null,
  };
}

export function createFakeTruenas(options: FakeTruenasOptions = {}) {
  const machine = {
    id: 3,
    name: 'debian',
    vcpus: 1,
    cores: 2,
    threads: 2,
    memory: 4096,
    shutdown_timeout: 90,
    status: { state: 'RUNNING' },
  };
  const results: Record<string, unknown> = { ...createFixedResults(options), 'vm.query': [machine] };
  const calls: z.infer<typeof callSchema>[] = [];
  const app = new Hono();
  app.get('/api/versions', (context) => context.json(['v25.04.0', 'v25.10.0']));

  function createReply(method: string, isAuthenticated: boolean): object {
    const errname = isAuthenticated ? options.faults?.[method] : 'ENOTAUTHENTICATED';
    if (errname) {
      return {
        error: { code: -32001, message: 'Method call error', data: { errname, reason: `[${errname}] Refused` } },
      };
    }
    if (method === 'vm.stop' && !options.isShutdownIgnored) {
      machine.status.state = 'STOPPED';
    }
    return method in results ? { result: results[method] } : { error: { code: -32601, message: 'Method not found' } };
  }

  function getLoginResponse(params: unknown[]): string {
    if (!loginSchema.safeParse(params).success) {
      return 'AUTH_ERR';
    }
    return options.isKeyExpired ? 'EXPIRED' : 'SUCCESS';
  }

  const socketServer = createFakeSocketServer({
    path: '/api/current',
    acceptSocket(sendMessage) {
      let loginResponse: string | undefined;
      return (message) => {
        const call = callSchema.parse(message);
        const { jsonrpc, id, method, params } = call;
        calls.push(call);
        if (method === 'auth.login_ex') {
          loginResponse = getLoginResponse(params);
          sendMessage({ jsonrpc, id, result: { response_type: loginResponse } });
          return;
        }
        if (method === 'core.subscribe') {
          sendMessage({
            jsonrpc,
            method: 'collection_update',
            params: { msg: 'added', collection: params[0], fields: REALTIME_FIELDS },
          });
        }
        sendMessage({ jsonrpc, id, ...createReply(method, loginResponse === 'SUCCESS') });
      };
    },
  });

  return {
    ...socketServer,
    app,
    credentials: CREDENTIALS,
    /** The parameters of each call of `method`. */
    listCalls: (method: string) => calls.filter((call) => call.method === method).map(({ params }) => params),
  };
}
