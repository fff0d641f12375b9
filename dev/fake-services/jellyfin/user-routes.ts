import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';

import { requireFound } from '../http/responses';
import type { StackState, User } from '../state/stack-state';
import { addUser, deleteUser, listUsers } from '../state/users';
import type { JellyfinEnv } from './auth-routes';
import { formatId } from './ids';
import { serialiseUser } from './session-resources';

const newUserSchema = z.object({
  Name: z.string().regex(/^(?!\s)[\p{L}\p{Mn}\p{Nd}_ '.@+-]+(?<!\s)$/u),
  Password: z.string().nullish(),
});

const policySchema = z.looseObject({ AuthenticationProviderId: z.string(), PasswordResetProviderId: z.string() });

const requireAdministrator: MiddlewareHandler<JellyfinEnv> = async (context, next) =>
  context.var.caller?.isAdmin === false ? context.body(null, 403) : next();

export function createUserRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();

  function getUser(userId: string): User {
    return requireFound(listUsers(state, 'jellyfin').find(({ id }) => formatId('user', id) === userId));
  }

  routes.get('/Users', (context) => context.json(listUsers(state, 'jellyfin').map(serialiseUser)));
  routes.get('/Users/:userId', (context) => context.json(serialiseUser(getUser(context.req.param('userId')))));

  routes.post('/Users/New', requireAdministrator, async (context) => {
    const body = newUserSchema.safeParse(await context.req.json()).data;
    if (!body || listUsers(state, 'jellyfin').some(({ name }) => name.toLowerCase() === body.Name.toLowerCase())) {
      return context.text('Error processing request.', 400);
    }
    const user = addUser(state, 'jellyfin', { name: body.Name, email: '', password: body.Password ?? '' });
    return context.json(serialiseUser(user));
  });

  routes.post('/Users/:userId/Policy', requireAdministrator, async (context) => {
    const policy = policySchema.safeParse(await context.req.json()).data;
    if (!policy) {
      return context.json({ title: 'One or more validation errors occurred.', status: 400 }, 400);
    }
    const user = getUser(context.req.param('userId'));
    user.jellyfinPolicy = policy;
    user.isAdmin = policy.IsAdministrator === true;
    return context.body(null, 204);
  });

  routes.delete('/Users/:userId', requireAdministrator, (context) => {
    const user = getUser(context.req.param('userId'));
    deleteUser(state, 'jellyfin', user);
    state.jellyfinLogins = state.jellyfinLogins.filter((login) => login.user !== user);
    return context.body(null, 204);
  });

  return routes;
}
