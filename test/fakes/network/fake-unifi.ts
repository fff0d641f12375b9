import { range } from 'es-toolkit/math/range';
import { type Context, Hono } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';

import { NON_ASCII_PASSWORD } from '../non-ascii-password';

export const UNIFI_ACCOUNT = { username: 'viewer', password: NON_ASCII_PASSWORD };
const API_KEY = 'unifi-api-key';
const SESSION_ID = 'unifi-session';
const SITE_ID = '3f0c8a52-6c1e-4d0b-9a57-0d6f4f1f2b11';
const VERSION = '11.2.51';
const ACCESS_POINT_MAC = '02:00:00:00:00:01';
const PHONE_MAC = '02:00:00:00:00:0a';

const ACCOUNT_ROWS = {
  '/self/sites': [{ name: 'default', desc: 'Home' }],
  '/s/default/stat/sysinfo': [{ version: VERSION }],
  '/s/default/stat/device': [
    { mac: ACCESS_POINT_MAC, name: 'Hallway AP', ip: '192.168.1.3', model: 'U7PRO', state: 1, upgradable: true },
    { mac: '02:00:00:00:00:02', name: 'Garden AP', model: 'U6M', state: 0 },
  ],
  '/s/default/stat/sta': [
    {
      mac: PHONE_MAC,
      name: 'Phone',
      hostname: 'phone',
      ip: '192.168.1.10',
      is_wired: false,
      essid: 'Home',
      signal: -52,
      ap_mac: ACCESS_POINT_MAC,
      assoc_time: 1_799_488_800,
    },
  ],
  '/s/default/rest/user': [
    { mac: PHONE_MAC, name: 'Phone', hostname: 'phone', is_wired: false, last_seen: 1_799_488_800 },
    {
      mac: '02:00:00:00:00:0b',
      hostname: 'printer',
      oui: '',
      last_ip: '192.168.1.11',
      is_wired: true,
      last_seen: 1_799_400_000,
    },
  ],
};

const INTEGRATION_DEVICES = [
  {
    id: 'device-1',
    name: 'Hallway AP',
    model: 'U7 Pro',
    macAddress: ACCESS_POINT_MAC,
    ipAddress: '192.168.1.3',
    state: 'ONLINE',
    firmwareUpdatable: true,
  },
  { id: 'device-2', name: 'Garden AP', model: 'U6 Mesh', macAddress: '02:00:00:00:00:02', state: 'OFFLINE' },
];
const INTEGRATION_PHONE = {
  id: 'client-1',
  type: 'WIRELESS',
  name: 'Phone',
  ipAddress: '192.168.1.10',
  macAddress: PHONE_MAC,
  connectedAt: '2027-01-09T10:00:00Z',
  uplinkDeviceId: 'device-1',
};

function sendPage(context: Context, rows: object[]) {
  const offset = Number(context.req.query('offset') ?? 0);
  const limit = Math.min(Number(context.req.query('limit') ?? 25), 200);
  const data = rows.slice(offset, offset + limit);
  return context.json({ offset, limit, count: data.length, totalCount: rows.length, data });
}

function createIntegrationRoutes(vpnClientCount: number) {
  const routes = new Hono();
  const vpnClients = range(vpnClientCount).map((index) => ({
    id: `vpn-${index}`,
    type: 'TELEPORT',
    name: `Remote ${index}`,
  }));
  routes.use(async (context, next) =>
    context.req.header('X-API-KEY') === API_KEY ? next() : context.json({ error: { code: 401 } }, 401),
  );
  routes.get('/info', (context) => context.json({ applicationVersion: VERSION }));
  routes.get('/sites', (context) => sendPage(context, [{ id: SITE_ID, internalReference: 'default', name: 'Home' }]));
  routes.get(`/sites/${SITE_ID}/devices`, (context) => sendPage(context, INTEGRATION_DEVICES));
  routes.get(`/sites/${SITE_ID}/clients`, (context) => sendPage(context, [INTEGRATION_PHONE, ...vpnClients]));
  return routes;
}

function createError(message: string) {
  return { meta: { rc: 'error', msg: message }, data: [] };
}

function createAccountRoutes(cookieName: string) {
  const routes = new Hono();
  routes.use(async (context, next) =>
    getCookie(context, cookieName) === SESSION_ID ? next() : context.json(createError('api.err.LoginRequired'), 401),
  );
  for (const [path, data] of Object.entries(ACCOUNT_ROWS)) {
    routes.get(path, () => Response.json({ meta: { rc: 'ok' }, data }));
  }
  return routes;
}

export function createFakeUnifi({ isStandalone = false, vpnClientCount = 0 } = {}) {
  const app = new Hono();
  const cookieName = isStandalone ? 'unifises' : 'TOKEN';

  app.post(isStandalone ? '/api/login' : '/api/auth/login', async (context) => {
    const { username, password } = await context.req.json<typeof UNIFI_ACCOUNT>();
    if (username !== UNIFI_ACCOUNT.username || password !== UNIFI_ACCOUNT.password) {
      return isStandalone
        ? context.json(createError('api.err.Invalid'), 400)
        : context.json({ code: 'AUTHENTICATION_FAILED_INVALID_CREDENTIALS' }, 403);
    }
    setCookie(context, cookieName, SESSION_ID, { secure: true, partitioned: true });
    return context.json({});
  });

  if (isStandalone) {
    app.get('/', (context) => context.redirect('/manage'));
    app.get('/status', (context) => context.json({ meta: { rc: 'ok', up: true, server_version: VERSION }, data: [] }));
    app.route('/api', createAccountRoutes(cookieName));
  } else {
    app.get('/', (context) => context.html('<!doctype html><title>UniFi OS</title>'));
    app.route('/proxy/network/api', createAccountRoutes(cookieName));
    app.route('/proxy/network/integration/v1', createIntegrationRoutes(vpnClientCount));
  }

  return { type: 'unifi', app, credentials: isStandalone ? UNIFI_ACCOUNT : { apiKey: API_KEY } } as const;
}
