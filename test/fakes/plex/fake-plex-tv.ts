import { Hono } from 'hono';

import { requireFound } from '@dev/fake-services/http/responses';
import type { StackState, User } from '@dev/fake-services/state/stack-state';

export const MACHINE_ID = 'plex-machine-id';

interface Pin {
  id: number;
  code: string;
  clientIdentifier: string;
  authToken: string | null;
}

export function getAccountToken(user: User) {
  return `${user.name.toLowerCase()}-account-token`;
}

export function getServerToken(user: User) {
  return `${user.name.toLowerCase()}-server-token`;
}

export function getUserUuid(user: User) {
  return `${user.name.toLowerCase()}-uuid`;
}

/** plex.tv for one Home: Alex owns the server, and Theo has a PIN. */
export function createFakePlexTv(state: StackState) {
  const app = new Hono<{ Variables: { caller: User } }>().basePath('/api/v2');
  const users = Object.values(state.users);
  const pins: Pin[] = [];

  const serialiseUser = (user: User) => ({
    uuid: getUserUuid(user),
    title: user.name,
    friendlyName: '',
    home: true,
    protected: user === state.users.theo,
  });

  app.post('/pins', (context) => {
    const clientIdentifier = context.req.header('X-Plex-Client-Identifier');
    if (!clientIdentifier) {
      return context.json({ errors: [{ code: 1000 }] }, 400);
    }
    const pin = { id: pins.length + 1, code: `strong-code-${pins.length + 1}`, clientIdentifier, authToken: null };
    pins.push(pin);
    return context.json(pin, 201);
  });

  app.get('/pins/:id', (context) => {
    const clientPins = pins.filter((pin) => pin.clientIdentifier === context.req.header('X-Plex-Client-Identifier'));
    return context.json(requireFound(clientPins.find(({ id }) => id === Number(context.req.param('id')))));
  });

  app.use(async (context, next) => {
    const caller = users.find((user) => getAccountToken(user) === context.req.header('X-Plex-Token'));
    if (!caller) {
      return context.json({ errors: [{ code: 1001 }] }, 401);
    }
    context.set('caller', caller);
    return next();
  });

  app.get('/user', (context) => context.json(serialiseUser(context.var.caller)));
  app.get('/home/users', (context) => context.json({ users: users.map(serialiseUser) }));

  app.post('/home/users/:uuid/switch', (context) => {
    const user = requireFound(users.find((candidate) => getUserUuid(candidate) === context.req.param('uuid')));
    return serialiseUser(user).protected
      ? context.json({ errors: [{ code: 1041 }] }, 403)
      : context.json({ ...serialiseUser(user), authToken: getAccountToken(user) }, 201);
  });

  app.get('/resources', (context) =>
    context.json([
      { clientIdentifier: 'a-player', provides: 'player', accessToken: null },
      { clientIdentifier: MACHINE_ID, provides: 'server', accessToken: getServerToken(context.var.caller) },
    ]),
  );

  /** Does what `user` does on the approval page at `url`. */
  function approvePin(url: string | undefined, user: User) {
    const query = new URLSearchParams(url?.split('#?')[1]);
    const pin = pins.find(
      ({ code, clientIdentifier }) => code === query.get('code') && clientIdentifier === query.get('clientID'),
    );
    requireFound(pin).authToken = getAccountToken(user);
  }

  return { app, approvePin };
}
