import { type Context, Hono } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';

import { NON_ASCII_PASSWORD } from '../non-ascii-password';
import { createBlockingTimer } from './blocking-timer';

const CREDENTIALS = { username: 'admin', password: NON_ASCII_PASSWORD };
const SESSION_ID = '5f1c0a77';
const MAX_FAILED_LOGIN_COUNT = 5;

const STATUS = {
  version: 'v1.0.0',
  language: 'en',
  dns_addresses: ['192.168.1.25'],
  dns_port: 53,
  http_port: 80,
  running: true,
};
const STATS = {
  num_dns_queries: 200,
  num_blocked_filtering: 50,
  avg_processing_time: 0.012,
  dns_queries: [120, 80],
  blocked_filtering: [30, 20],
  top_queried_domains: [{ 'example.com': 90 }],
  top_blocked_domains: [{ 'ads.example': 40 }],
};

export function createFakeAdguardHome({ hasUsers = true, failedLoginCount = 0, timeUnits = 'hours' } = {}) {
  const app = new Hono();
  const blocking = createBlockingTimer();
  const state = { failedLoginCount };

  app.post('*', async (context, next) =>
    context.req.header('Content-Type') === 'application/json' ? next() : context.body(null, 415),
  );
  app.post('/control/login', async (context) => {
    const { name, password } = await context.req.json<{ name: string; password: string }>();
    if (state.failedLoginCount >= MAX_FAILED_LOGIN_COUNT) {
      return context.text('auth: blocked', 429, { 'Retry-After': '900' });
    }
    if (name !== CREDENTIALS.username || password !== CREDENTIALS.password) {
      state.failedLoginCount += 1;
      return context.text('invalid username or password', 403);
    }
    setCookie(context, 'agh_session', SESSION_ID, { httpOnly: true });
    return context.text('OK\n');
  });

  app.use('/control/*', async (context: Context, next) =>
    !hasUsers || getCookie(context, 'agh_session') === SESSION_ID ? next() : context.body(null, 401),
  );
  app.get('/control/status', (context) => {
    const { isEnabled, remainingMs = 0 } = blocking.readState();
    return context.json({ ...STATUS, protection_enabled: isEnabled, protection_disabled_duration: remainingMs });
  });
  app.post('/control/protection', async (context) => {
    const { enabled, duration = 0 } = await context.req.json<{ enabled: boolean; duration?: number }>();
    if (enabled && duration > 0) {
      return context.text('duration requires enabled=false', 400);
    }
    blocking.writeState(enabled, duration > 0 ? duration : undefined);
    return context.text('OK\n');
  });
  app.get('/control/stats', (context) => context.json({ ...STATS, time_units: timeUnits }));

  return { type: 'adguard-home', app, credentials: hasUsers ? CREDENTIALS : {}, blocking, state } as const;
}
