import { Hono } from 'hono';

const TOKEN = '5b1f0c2e-7a44-4d0b-9c55-3f1d2e6a8b90';
const MACHINE_GUID = '0d6c1f3a-92b7-4e58-8a41-6c2f7e9b5d13';
const LATEST_TIME_SEC = 1_700_000_000;
const POINT_INTERVAL_SEC = 3;

interface Chart {
  dimensions: string[];
  /** Newest first. */
  rows: (number | null)[][];
}

function createCharts(): Map<string, Chart> {
  return new Map(
    Object.entries({
      'system.cpu': {
        dimensions: ['user', 'system', 'iowait'],
        rows: [
          [20, 4, 1],
          [8, 2, 0],
        ],
      },
      'system.ram': { dimensions: ['free', 'used', 'cached', 'buffers'], rows: [[1024, 4096, 2560, 512]] },
      'system.net': { dimensions: ['received', 'sent'], rows: [[800, -80]] },
      'system.load': { dimensions: ['load1', 'load5', 'load15'], rows: [[0.82, 0.7, 0.6]] },
      'system.uptime': { dimensions: ['uptime'], rows: [[86_400]] },
      'system.hw.sensor.temperature.input': { dimensions: ['input'], rows: [[48]] },
    }),
  );
}

function createTable({ dimensions, rows }: Chart, formatPoint: (value: number | null) => unknown) {
  return {
    labels: ['time', ...dimensions],
    data: rows.map((row, index) => [LATEST_TIME_SEC - index * POINT_INTERVAL_SEC, ...row.map(formatPoint)]),
  };
}

/** An open 1.37 agent, or a 2.x agent with bearer protection. */
export function createFakeNetdata(apiVersion: 1 | 3) {
  const charts = createCharts();
  const app = new Hono();

  if (apiVersion === 1) {
    app.get('/api/v1/info', () => Response.json({ version: 'v1.37.1', uid: MACHINE_GUID, mirrored_hosts: ['atlas'] }));
    app.get('/api/v1/data', (context) => {
      const chart = charts.get(context.req.query('chart') ?? '');
      return chart ? Response.json(createTable(chart, (value) => value)) : context.notFound();
    });
  } else {
    const agent = { mg: MACHINE_GUID, nm: 'atlas', application: { package: { version: 'v2.13.0' } } };
    app.get('/api/v3/info', () => Response.json({ api: 2, agents: [agent] }));
    app.get('/api/v3/data', (context) => {
      if (context.req.header('authorization') !== `Bearer ${TOKEN}`) {
        return context.text('Sign-in required', 412);
      }
      const chart = charts.get(context.req.query('scope_contexts') ?? '') ?? { dimensions: [], rows: [] };
      const table = createTable(chart, (value) => [value, 0, value === null ? 1 : 0]);
      return Response.json({ api: 3, result: { ...table, point: { value: 0, arp: 1, pa: 2 } } });
    });
  }

  return {
    type: 'netdata',
    app,
    credentials: apiVersion === 3 ? { token: TOKEN } : {},
    charts,
    machineGuid: MACHINE_GUID,
  };
}
