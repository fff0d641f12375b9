import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

import { NON_ASCII_PASSWORD } from './non-ascii-password';

type ApiVersion = 3 | 4 | 5;

const CREDENTIALS = { username: 'glances', password: NON_ASCII_PASSWORD };

/** Each version reports the same rates: `rateBps` received and half of that sent. */
function createInterface(apiVersion: ApiVersion, name: string, rateBps: number) {
  const counts = {
    3: { rx: 2 * rateBps, tx: rateBps },
    4: { bytes_recv: 2 * rateBps, bytes_sent: rateBps },
    5: { bytes_recv: rateBps, bytes_sent: rateBps / 2 },
  };
  return { interface_name: name, time_since_update: 2, ...counts[apiVersion] };
}

function createPlugins(apiVersion: ApiVersion): Map<string, unknown> {
  const wrapList = (data: unknown[]) => (apiVersion === 5 ? { data } : data);
  return new Map(
    Object.entries({
      system: { hostname: 'atlas', os_name: 'Linux' },
      uptime: apiVersion === 5 ? { seconds: 183_845 } : '2 days, 3:04:05',
      cpu: { total: 25, user: 20, system: 5, idle: 75, cpucore: 8 },
      mem: { total: 16e9, used: 8e9, percent: 50 },
      load: { min1: 0.82, min5: 0.7, min15: 0.6, cpucore: 8 },
      network: wrapList(['eth0', 'lo', 'docker0', 'veth1a2b'].map((name) => createInterface(apiVersion, name, 4000))),
      sensors: wrapList([
        { label: 'Composite', value: 71, unit: 'C', type: 'temperature_core' },
        { label: 'Package id 0', value: 48, unit: 'C', type: 'temperature_core' },
        { label: 'Core 0', value: 45, unit: 'C', type: 'temperature_core' },
        { label: 'CPU Fan', value: 900, unit: 'R', type: 'fan_speed' },
      ]),
    }),
  );
}

/** A Glances web server that requires a password. */
export function createFakeGlances(apiVersion: ApiVersion) {
  const plugins = createPlugins(apiVersion);
  const prefix = `/api/${apiVersion}`;
  const app = new Hono();

  app.use(`${prefix}/*`, basicAuth(CREDENTIALS));
  if (apiVersion === 5) {
    app.get('/status', () => Response.json({ status: 'ok', version: '5', glances_version: '5.0.0' }));
  } else {
    app.get(`${prefix}/status`, () => (apiVersion === 4 ? Response.json({ version: '4.5.11' }) : new Response('')));
  }
  app.get(`${prefix}/:name`, (context) => {
    const name = context.req.param('name');
    return plugins.has(name)
      ? Response.json(plugins.get(name))
      : Response.json({ detail: `Unknown plugin ${name}` }, { status: apiVersion === 5 ? 404 : 400 });
  });

  return { app, credentials: CREDENTIALS, plugins };
}
