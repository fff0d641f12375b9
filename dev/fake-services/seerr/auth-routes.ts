import { randomUUID } from 'node:crypto';

import { secondsInDay } from 'date-fns/constants';
import { Hono, type Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { z } from 'zod';

import type { StackState, User } from '../state/stack-state';
import { listUsers } from '../state/users';
import { serialiseUser } from './request-resources';

export const SEERR_API_KEY = 'seerr-api-key';
export const FORBIDDEN_BODY = { status: 403, error: 'You do not have permission to access this endpoint' };

export interface SeerrEnv {
  Variables: { user: User };
}

const SESSION_COOKIE = 'connect.sid';

const loginSchema = z.object({ email: z.string(), password: z.string() });

/** Serves the login, and guards every route that is registered after these. */
export function createAuthRoutes(state: StackState): Hono<SeerrEnv> {
  const routes = new Hono<SeerrEnv>();
  const usersBySessionId = new Map<string | undefined, User>();

  function findUser(context: Context): User | undefined {
    const users = listUsers(state, 'seerr');
    if (context.req.header('X-Api-Key') !== SEERR_API_KEY) {
      return users.find((user) => user === usersBySessionId.get(getCookie(context, SESSION_COOKIE)));
    }
    return users.find(({ id }) => id === Number(context.req.header('X-API-User') ?? 1));
  }

  routes.post('/auth/local', async (context) => {
    const body = loginSchema.parse(await context.req.json());
    const user = listUsers(state, 'seerr').find(
      ({ email, password }) => email === body.email.toLowerCase() && password === body.password,
    );
    if (!user) {
      return context.json({ message: 'Access denied.' }, 403);
    }

    const sessionId = `s:${randomUUID()}`;
    usersBySessionId.set(sessionId, user);
    setCookie(context, SESSION_COOKIE, sessionId, { httpOnly: true, sameSite: 'Lax', maxAge: 30 * secondsInDay });
    return context.json(serialiseUser(user));
  });

  routes.use(async (context, next) => {
    const credential = context.req.header('X-Api-Key') ?? getCookie(context, SESSION_COOKIE);
    if (!credential) {
      return context.json({ message: `cookie '${SESSION_COOKIE}' required` }, 401);
    }

    const user = findUser(context);
    if (!user) {
      return context.json(FORBIDDEN_BODY, 403);
    }
    context.set('user', user);
    return next();
  });

  routes.get('/auth/me', (context) => context.json(serialiseUser(context.var.user)));

  return routes;
}
