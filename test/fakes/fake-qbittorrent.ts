import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';

const RELEASES = {
  '4.6.7': { apiVersion: '2.9.3', cookieName: 'SID', actions: ['pause', 'resume'], hasLoginStatus: false },
  '5.1.0': { apiVersion: '2.11.4', cookieName: 'SID', actions: ['stop', 'start'], hasLoginStatus: false },
  '5.3.2': { apiVersion: '2.16.2', cookieName: 'QBT_SID_8080', actions: ['stop', 'start'], hasLoginStatus: true },
};

export interface FakeQbittorrentOptions {
  version?: keyof typeof RELEASES;
  password?: string;
  apiKey?: string;
  /** Whether the client's address is on the list of those that need no login. */
  isLoginWaived?: boolean;
}

export interface FakeQbittorrent {
  app: Hono;
  /** The id of each session's latest sync/maindata response. Clear it to expire the sessions. */
  sessions: Map<string, number>;
}

/** Covers what differs between releases: login, cookies and action names. It has no torrents. */
export function createFakeQbittorrent(options: FakeQbittorrentOptions = {}): FakeQbittorrent {
  const { version = '5.3.2', password = 'secret', apiKey, isLoginWaived = false } = options;
  const { apiVersion, cookieName, actions, hasLoginStatus } = RELEASES[version];
  const sessions = new Map<string, number>();
  const api = new Hono<{ Variables: { sessionId: string } }>();

  function startSession(context: Context): string {
    const sessionId = randomUUID();
    sessions.set(sessionId, 0);
    setCookie(context, cookieName, sessionId, { httpOnly: true, sameSite: 'Strict' });
    return sessionId;
  }

  function resolveSessionId(context: Context): string | undefined {
    const cookieSessionId = getCookie(context, cookieName) ?? '';
    if (apiKey && context.req.header('Authorization') === `Bearer ${apiKey}`) {
      return apiKey;
    }
    if (sessions.has(cookieSessionId)) {
      return cookieSessionId;
    }
    return isLoginWaived ? startSession(context) : undefined;
  }

  api.post('/auth/login', async (context) => {
    const form = new URLSearchParams(await context.req.text());
    if (!isLoginWaived && (form.get('username') !== 'admin' || form.get('password') !== password)) {
      return hasLoginStatus ? context.text('Unauthorized', 401) : context.text('Fails.');
    }
    startSession(context);
    return hasLoginStatus ? context.body(null, 204) : context.text('Ok.');
  });

  api.use(async (context, next) => {
    const sessionId = resolveSessionId(context);
    if (sessionId === undefined) {
      return context.text('Forbidden', 403);
    }
    context.set('sessionId', sessionId);
    return next();
  });

  api.get('/app/version', (context) => context.text(`v${version}`));
  api.get('/app/webapiVersion', (context) => context.text(apiVersion));
  api.on(
    'POST',
    [...actions, 'delete'].map((action) => `/torrents/${action}`),
    (context) => context.text(''),
  );
  api.get('/sync/maindata', (context) => {
    const previousResponseId = sessions.get(context.var.sessionId) ?? 0;
    const isDelta = previousResponseId > 0 && Number(context.req.query('rid')) === previousResponseId;
    sessions.set(context.var.sessionId, previousResponseId + 1);
    return context.json({ rid: previousResponseId + 1, full_update: isDelta ? undefined : true });
  });

  const app = new Hono();
  app.route('/api/v2', api);
  return { app, sessions };
}
