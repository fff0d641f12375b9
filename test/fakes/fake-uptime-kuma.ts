import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

const API_KEY = 'uk1_fake-api-key';
const UNSET_LABELS = { monitor_type: 'http', monitor_url: 'https://', monitor_hostname: 'null', monitor_port: 'null' };

export interface FakeMonitor {
  labels: { monitor_name: string } & Record<string, string>;
  /** 0 down, 1 up, 2 pending, 3 maintenance. */
  status?: number;
  pingMs?: number;
  certificateDays?: number;
  uptimeByWindow?: Record<string, number>;
}

function formatSample(name: string, labels: Record<string, string>, value: number): string {
  const pairs = Object.entries({ ...UNSET_LABELS, ...labels }).map(([key, text]) => `${key}=${JSON.stringify(text)}`);
  return `${name}{${pairs.join(',')}} ${value}`;
}

function formatMonitor({
  labels,
  status = 1,
  pingMs = -1,
  certificateDays,
  uptimeByWindow = {},
}: FakeMonitor): string[] {
  return [
    formatSample('monitor_status', labels, status),
    formatSample('monitor_response_time', labels, pingMs),
    ...(certificateDays === undefined ? [] : [formatSample('monitor_cert_days_remaining', labels, certificateDays)]),
    ...Object.entries(uptimeByWindow).map(([timeWindow, ratio]) =>
      formatSample('monitor_uptime_ratio', { ...labels, window: timeWindow }, ratio),
    ),
  ];
}

export function createFakeUptimeKuma(monitors: FakeMonitor[] = []) {
  const app = new Hono();
  app.get('/api/entry-page', () => Response.json({ type: 'entryPage', entryPage: 'dashboard' }));
  app.use('/metrics', basicAuth({ verifyUser: (_username, password) => password === API_KEY }));
  app.get('/metrics', (context) =>
    context.text(
      [
        '# TYPE app_version gauge',
        'app_version{version="2.5.14",major="2",minor="5",patch="14"} 1',
        'process_open_fds 31',
        ...monitors.flatMap(formatMonitor),
      ].join('\n'),
    ),
  );
  return { app, credentials: { apiKey: API_KEY } };
}
