import { allocateId, type StackState, type User } from './stack-state';

type UserServer = keyof StackState['addedUsers'];

export function listUsers(state: StackState, server: UserServer): User[] {
  return [...Object.values(state.users), ...state.addedUsers[server]];
}

export function addUser(
  state: StackState,
  server: UserServer,
  fields: Pick<User, 'name' | 'email' | 'password'>,
): User {
  const user: User = { ...fields, id: allocateId(state, 'user'), isAdmin: false, watchStatesByVideoId: new Map() };
  state.addedUsers[server].push(user);
  return user;
}

/** The seeded users exist on every server, so only an added one can be deleted. */
export function deleteUser(state: StackState, server: UserServer, user: User): void {
  if (!state.addedUsers[server].includes(user)) {
    throw new RangeError(`user must be an added user; got seeded user ${user.id}`);
  }
  state.addedUsers[server] = state.addedUsers[server].filter((candidate) => candidate !== user);
}
