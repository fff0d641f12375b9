import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import { NON_ASCII_PASSWORD } from '../non-ascii-password';
import { createBlockingTimer } from './blocking-timer';

const MAX_SESSION_COUNT = 16;

const SUMMARY = {
  queries: { total: 200, blocked: 50, percent_blocked: 25 },
  clients: { active: 7, total: 9 },
  gravity: { domains_being_blocked: 120_000, last_update: 1_799_400_000 },
};
const HISTORY = [
  { timestamp: Date.parse('2027-01-09T09:55Z') / 1000, total: 120, cached: 40, blocked: 30, forwarded: 50 },
  { timestamp: Date.parse('2027-01-09T10:05Z') / 1000, total: 80, cached: 30, blocked: 20, forwarded: 30 },
];

function createError(key: string, message: string) {
  return { error: { key, message, hint: null } };
}

function createSession(isValid: boolean, sid: string | null = null) {
  return { session: { valid: isValid, totp: false, sid, validity: sid ? 1800 : -1, message: null } };
}

export function createFakePihole({ hasPassword = true, hasTwoFactor = false, otherSessionCount = 0 } = {}) {
  const app = new Hono();
  const blocking = createBlockingTimer();
  const sessionIds = new Set<string | undefined>();

  function getBlocking() {
    const { isEnabled, remainingMs } = blocking.readState();
    return { blocking: isEnabled ? 'enabled' : 'disabled', timer: remainingMs ? remainingMs / 1000 : null };
  }

  app.get('/api/info/login', (context) => context.json({ dns: true, https_port: 443 }));
  app.post('/api/auth', async (context) => {
    const { password } = await context.req.json<{ password: string }>();
    if (!hasPassword) {
      return context.json(createSession(true));
    }
    if (password !== NON_ASCII_PASSWORD) {
      return context.json(createSession(false), 401);
    }
    if (hasTwoFactor) {
      return context.json(createError('bad_request', 'No 2FA token found in JSON payload'), 400);
    }
    if (sessionIds.size + otherSessionCount >= MAX_SESSION_COUNT) {
      return context.json(createError('api_seats_exceeded', 'API seats exceeded'), 429);
    }
    const sessionId = randomUUID();
    sessionIds.add(sessionId);
    return context.json(createSession(true, sessionId));
  });

  app.use('/api/*', async (context, next) =>
    !hasPassword || sessionIds.has(context.req.header('X-FTL-SID'))
      ? next()
      : context.json(createError('unauthorized', 'Unauthorized'), 401),
  );
  app.delete('/api/auth', (context) =>
    context.body(null, sessionIds.delete(context.req.header('X-FTL-SID')) ? 204 : 404),
  );
  app.get('/api/info/version', (context) => context.json({ version: { core: { local: { version: 'v6.4' } } } }));
  app.get('/api/dns/blocking', (context) => context.json(getBlocking()));
  app.post('/api/dns/blocking', async (context) => {
    const body = await context.req.json<{ blocking: unknown; timer?: number | null }>();
    if (typeof body.blocking !== 'boolean') {
      return context.json(createError('body_error', 'blocking must be a boolean'), 400);
    }
    blocking.writeState(body.blocking, body.timer ? body.timer * 1000 : undefined);
    return context.json(getBlocking());
  });
  app.get('/api/stats/summary', (context) => context.json(SUMMARY));
  app.get('/api/history', (context) => context.json({ history: HISTORY }));
  app.get('/api/stats/top_domains', (context) => {
    const isBlocked = context.req.query('blocked') === 'true';
    const domains = [isBlocked ? { domain: 'ads.example', count: 40 } : { domain: 'example.com', count: 90 }];
    return context.json({ domains, total_queries: 200, blocked_queries: 50 });
  });

  return {
    type: 'pihole',
    app,
    credentials: hasPassword ? { password: NON_ASCII_PASSWORD } : {},
    blocking,
    sessionIds,
  } as const;
}
