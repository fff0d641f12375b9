import { Hono } from 'hono';

const TOKEN = 'tskey-api-fake';

const DEVICE = {
  nodeId: 'node-1',
  name: 'atlas.example.ts.net',
  hostname: 'localhost',
  addresses: ['100.64.0.1', 'fd7a:115c:a1e0::1'],
  os: 'linux',
  connectedToControl: true,
  updateAvailable: false,
  keyExpiryDisabled: false,
  expires: '2027-06-01T00:00:00Z',
};

/** Each entry of `devices` overrides the properties of one connected device. */
export function createFakeTailscale(devices: object[] = [{}]) {
  const app = new Hono();
  app.get('/api/v2/tailnet/-/devices', (context) =>
    context.req.header('Authorization') === `Bearer ${TOKEN}`
      ? context.json({ devices: devices.map((overrides) => ({ ...DEVICE, ...overrides })) })
      : context.json({ message: 'API token invalid' }, 401),
  );
  return { type: 'tailscale', app, credentials: { token: TOKEN } } as const;
}
