import { randomUUID } from 'node:crypto';

import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { readQuery } from '../http/query-reader';
import { createHttpError, requireFound, type Resource } from '../http/responses';
import type { StackState, User } from '../state/stack-state';
import { listUsers } from '../state/users';
import { formatId, SERVER_ID } from './ids';
import { serialiseUser } from './session-resources';

export const JELLYFIN_API_KEY = 'jellyfin-api-key';

export interface JellyfinEnv {
  /** `caller` is absent for the API key, which is an administrator without a user. */
  Variables: { caller?: User };
}

const ERROR_TEXT = 'Error processing request.';

const loginSchema = z.object({ Username: z.string(), Pw: z.string() });

/** Serves the login, and guards every route that is registered after these. */
export function createAuthRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();

  routes.post('/Users/AuthenticateByName', async (context) => {
    const { Client, Device, DeviceId, Version } = readAuthorization(context);
    const body = loginSchema.safeParse(await context.req.json()).data;
    if (!body || !Client || !Device || !DeviceId || !Version) {
      return context.text(ERROR_TEXT, 400);
    }

    const user = listUsers(state, 'jellyfin').find(({ name }) => name.toLowerCase() === body.Username.toLowerCase());
    if (user?.password !== body.Pw) {
      return context.text(ERROR_TEXT, 401);
    }
    return context.json(logInUser(state, user, DeviceId));
  });

  routes.use(async (context, next) => {
    const token = readToken(context);
    const caller = state.jellyfinLogins.find((login) => login.token === token)?.user;
    if (!caller && token !== JELLYFIN_API_KEY) {
      return context.body(null, 401);
    }
    context.set('caller', caller);
    return next();
  });

  routes.get('/Users/Me', (context) => context.json(serialiseUser(requireViewer(state, context))));

  return routes;
}

/** Returns the authentication result. A login revokes the user's earlier token for the same device. */
export function logInUser(state: StackState, user: User, deviceId: string): Resource {
  const token = randomUUID().replaceAll('-', '');
  const otherLogins = state.jellyfinLogins.filter((login) => login.user !== user || login.deviceId !== deviceId);
  state.jellyfinLogins = [...otherLogins, { token, deviceId, user }];
  return { AccessToken: token, ServerId: SERVER_ID, User: serialiseUser(user) };
}

export function readToken(context: Context): string | undefined {
  return readAuthorization(context).Token ?? readQuery(context).getString('ApiKey');
}

/** Returns the user that the `userId` parameter names, or else the caller. Only administrators may name others. */
export function findViewer(state: StackState, context: Context<JellyfinEnv>): User | undefined {
  const { caller } = context.var;
  const userId = readQuery(context).getString('userId');
  if (userId === undefined) {
    return caller;
  }

  const viewer = requireFound(listUsers(state, 'jellyfin').find(({ id }) => formatId('user', id) === userId));
  if (!canAccessUser(caller, viewer)) {
    throw createHttpError(403, { title: 'Forbidden', status: 403 });
  }
  return viewer;
}

export function requireViewer(state: StackState, context: Context<JellyfinEnv>): User {
  const viewer = findViewer(state, context);
  if (!viewer) {
    throw createHttpError(400, { title: 'Bad Request', status: 400 });
  }
  return viewer;
}

export function canAccessUser(caller: User | undefined, user: User): boolean {
  return !caller || caller.isAdmin || caller === user;
}

/** Jellyfin 12 reads only the `MediaBrowser` scheme, and none of the `X-Emby-*` headers. */
export function readAuthorization(context: Context): Record<string, string> {
  const header = context.req.header('Authorization');
  if (!header?.startsWith('MediaBrowser ')) {
    return {};
  }
  const matches = [...header.matchAll(/(\w+)="?([^",]+)/g)];
  return Object.fromEntries(matches.map(([, name = '', value = '']) => [name, decodeURIComponent(value)]));
}
