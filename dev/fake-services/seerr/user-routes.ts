import { Hono } from 'hono';
import { z } from 'zod';

import { requireFound } from '../http/responses';
import type { StackState, User } from '../state/stack-state';
import { addUser, deleteUser, listUsers } from '../state/users';
import { FORBIDDEN_BODY, type SeerrEnv } from './auth-routes';
import { hasPermission } from './permissions';
import { serialiseUser } from './request-resources';

const newUserSchema = z.object({ email: z.string(), username: z.string(), password: z.string().optional() });
const permissionsSchema = z.object({ permissions: z.number() });
const passwordSchema = z.object({ newPassword: z.string().min(8) });

export function createUserRoutes(state: StackState): Hono<SeerrEnv> {
  const routes = new Hono<SeerrEnv>();

  function getUser(userId: string): User {
    return requireFound(
      listUsers(state, 'seerr').find(({ id }) => id === Number(userId)),
      'User not found.',
    );
  }

  routes.use(async (context, next) =>
    hasPermission(context.var.user, 'manageUsers') ? next() : context.json(FORBIDDEN_BODY, 403),
  );

  // A new user gets the server's default permissions, whatever the body says.
  routes.post('/', async (context) => {
    const { email, username, password } = newUserSchema.parse(await context.req.json());
    if (listUsers(state, 'seerr').some((user) => user.email === email.toLowerCase())) {
      return context.json({ message: 'The email address is in use.', errors: ['USER_EXISTS'] }, 409);
    }
    if (!password) {
      return context.json({ message: 'No email agent is enabled.' }, 500);
    }
    return context.json(serialiseUser(addUser(state, 'seerr', { name: username, email, password })), 201);
  });

  routes.post('/:id/settings/permissions', async (context) => {
    const { permissions } = permissionsSchema.parse(await context.req.json());
    getUser(context.req.param('id')).seerrPermissions = permissions;
    return context.json({ permissions });
  });

  routes.post('/:id/settings/password', async (context) => {
    getUser(context.req.param('id')).password = passwordSchema.parse(await context.req.json()).newPassword;
    return context.body(null, 204);
  });

  routes.delete('/:id', (context) => {
    const user = getUser(context.req.param('id'));
    deleteUser(state, 'seerr', user);
    state.requests = state.requests.filter(({ requestedBy }) => requestedBy !== user);
    return context.json(serialiseUser(user));
  });

  return routes;
}
