import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { Hono, type Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';

import type { StackState } from '../state/stack-state';

export const QBITTORRENT_CREDENTIALS = { username: 'admin', password: 'qbittorrent-password' };

const MAX_FAILED_LOGIN_COUNT = 5;

export function getSessionId(context: Context): string {
  return getCookie(context, 'SID') ?? '';
}

export async function readForm(context: Context): Promise<URLSearchParams> {
  const isForm = context.req.header('Content-Type')?.startsWith('application/x-www-form-urlencoded');
  return new URLSearchParams(isForm ? await context.req.text() : '');
}

/** Serves the login, and guards every route that is registered after these. */
export function createAuthRoutes(state: StackState): Hono {
  const routes = new Hono();
  const hasSession = (context: Context): boolean => state.qbittorrentSessions.has(getSessionId(context));
  let failedLoginCount = 0;
  let bannedUntilMs = 0;

  routes.use(async (context, next) => {
    const sourceUrl = context.req.header('Origin') ?? context.req.header('Referer');
    const isCrossSite = sourceUrl !== undefined && !sourceUrl.startsWith(new URL(context.req.url).origin);
    return isCrossSite ? context.text('Unauthorized', 401) : next();
  });

  routes.post('/auth/login', async (context) => {
    // With a valid cookie, qBittorrent does not check the password.
    if (hasSession(context)) {
      return context.text('Ok.');
    }
    if (state.nowMs < bannedUntilMs) {
      return context.text('Your IP address has been banned after too many failed authentication attempts.', 403);
    }

    const form = await readForm(context);
    const { username, password } = QBITTORRENT_CREDENTIALS;
    if (form.get('username') !== username || form.get('password') !== password) {
      failedLoginCount += 1;
      if (failedLoginCount >= MAX_FAILED_LOGIN_COUNT) {
        bannedUntilMs = state.nowMs + millisecondsInHour;
      }
      return context.text('Fails.');
    }

    const sessionId = randomUUID();
    failedLoginCount = 0;
    state.qbittorrentSessions.set(sessionId, { rid: 0, torrentsByHash: {}, serverState: {} });
    setCookie(context, 'SID', sessionId, { httpOnly: true, sameSite: 'Strict', path: '/' });
    return context.text('Ok.');
  });

  routes.use(async (context, next) => (hasSession(context) ? next() : context.text('Forbidden', 403)));

  return routes;
}
