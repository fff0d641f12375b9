import { Hono } from 'hono';

import { requireFound } from '@dev/fake-services/http/responses';
import type { StackState, User } from '@dev/fake-services/state/stack-state';

export const MACHINE_ID = 'plex-machine-id';
export const OTHER_MACHINE_ID = 'other-machine-id';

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

/** plex.tv for one Home: Alex owns the server and a second one. Theo has a PIN, and has not accepted his share. */
export function createFakePlexTv(state: StackState) {
  const app = new Hono<{ Variables: { caller: User } }>();
  const v2Routes = app.basePath('/api/v2');
  const users = Object.values(state.users);
  const pins: Pin[] = [];
  let shares = [
    { id: 101, machineIdentifier: OTHER_MACHINE_ID, user: state.users.maya, status: 'accepted' },
    { id: 102, machineIdentifier: MACHINE_ID, user: state.users.maya, status: 'accepted' },
    { id: 103, machineIdentifier: MACHINE_ID, user: state.users.theo, status: 'pending' },
  ];

  const serialiseUser = (user: User) => ({
    uuid: getUserUuid(user),
    title: user.name,
    friendlyName: '',
    home: true,
    protected: user === state.users.theo,
  });

  v2Routes.post('/pins', (context) => {
    const clientIdentifier = context.req.header('X-Plex-Client-Identifier');
    if (!clientIdentifier) {
      return context.json({ errors: [{ code: 1000 }] }, 400);
    }
    const pin = { id: pins.length + 1, code: `strong-code-${pins.length + 1}`, clientIdentifier, authToken: null };
    pins.push(pin);
    return context.json(pin, 201);
  });

  v2Routes.get('/pins/:id', (context) => {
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

  v2Routes.get('/user', (context) => context.json(serialiseUser(context.var.caller)));
  v2Routes.get('/home/users', (context) => context.json({ users: users.map(serialiseUser) }));

  v2Routes.post('/home/users/:uuid/switch', (context) => {
    const user = requireFound(users.find((candidate) => getUserUuid(candidate) === context.req.param('uuid')));
    return serialiseUser(user).protected
      ? context.json({ errors: [{ code: 1041 }] }, 403)
      : context.json({ ...serialiseUser(user), authToken: getAccountToken(user) }, 201);
  });

  v2Routes.get('/resources', (context) =>
    context.json([
      { clientIdentifier: 'a-player', provides: 'player', owned: true, accessToken: null },
      {
        clientIdentifier: MACHINE_ID,
        provides: 'server',
        owned: context.var.caller.isAdmin,
        accessToken: getServerToken(context.var.caller),
      },
    ]),
  );

  v2Routes.get('/shared_servers/owned/:status', (context) =>
    context.json(
      shares
        .filter(({ status }) => context.var.caller.isAdmin && status === context.req.param('status'))
        .map(({ id, machineIdentifier, user }) => ({
          id,
          machineIdentifier,
          invitedId: user.id,
          invited: serialiseUser(user),
          deletedAt: null,
        })),
    ),
  );

  app.delete('/api/servers/:machineId/shared_servers/:id', (context) => {
    const { machineId, id } = context.req.param();
    const deletedShare = requireFound(
      shares.find((share) => share.machineIdentifier === machineId && share.id === Number(id)),
    );
    shares = shares.filter((share) => share !== deletedShare);
    return context.body(null, 200, { 'Content-Type': 'application/xml' });
  });

  function listSharedMachineIds(user: User) {
    return shares.filter((share) => share.user === user).map(({ machineIdentifier }) => machineIdentifier);
  }

  /** Does what `user` does on the approval page at `url`. */
  function approvePin(url: string | undefined, user: User) {
    const query = new URLSearchParams(url?.split('#?')[1]);
    const pin = pins.find(
      ({ code, clientIdentifier }) => code === query.get('code') && clientIdentifier === query.get('clientID'),
    );
    requireFound(pin).authToken = getAccountToken(user);
  }

  return { app, approvePin, listSharedMachineIds };
}
