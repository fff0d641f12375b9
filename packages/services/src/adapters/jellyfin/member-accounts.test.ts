import { invariant } from 'es-toolkit/util/invariant';

import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { connectJellyfin } from '@test/adapters/jellyfin';

const MEMBER = { memberId: 'member', name: 'Nora', password: 'random-password' };

function connectAccounts(options?: ConnectionOptions) {
  const { adapter, state } = connectJellyfin(options);
  invariant(adapter.memberAccounts, 'The Jellyfin adapter has no memberAccounts capability');
  return { accounts: adapter.memberAccounts, users: state.addedUsers.jellyfin };
}

test.each([
  ['Zoë', 'Zoë'],
  ['maya', 'maya 2'],
  ['Nora (10)', 'Nora 10'],
  ['🦊', 'Family'],
])('names the user of %s "%s"', async (name, expectedName) => {
  const { accounts, users } = connectAccounts();

  await accounts.createAccount({ ...MEMBER, name });

  expect(users).toMatchObject([{ name: expectedName, password: MEMBER.password, isAdmin: false }]);
});

test('withdraws the right to delete and keeps the parental controls', async () => {
  const { accounts, users } = connectAccounts();
  const account = await accounts.createAccount(MEMBER);
  const [user] = users;
  invariant(user, 'Expected a created user');
  user.jellyfinPolicy = {
    AuthenticationProviderId: 'default',
    PasswordResetProviderId: 'default',
    EnableContentDeletion: true,
    MaxParentalRating: 12,
  };

  await accounts.setPermissions({ ...account, requiresApproval: false, canSelectTarget: false });

  expect(user.jellyfinPolicy).toMatchObject({ EnableContentDeletion: false, MaxParentalRating: 12 });
});

test('withholds a token that belongs to another user', async () => {
  const { accounts } = connectAccounts({
    overrides: overrideResponse('/Users/Me', { Id: 'administrator', Name: 'Alex' }),
  });
  const account = await accounts.createAccount(MEMBER);

  await expect(accounts.issueSignIn({ ...MEMBER, ...account })).rejects.toMatchObject({
    details: { reason: 'versionTooOld' },
  });
});

test('reports an owner who is not an administrator as forbidden', async () => {
  const { accounts } = connectAccounts({ credentials: { username: 'maya', password: 'maya-password' } });

  await expect(accounts.createAccount(MEMBER)).rejects.toMatchObject({ kind: 'forbidden' });
});

test('deleting a user that is already gone succeeds', async () => {
  const { accounts } = connectAccounts();

  await expect(accounts.deleteAccount({ accountId: 'unknown' })).resolves.toBeUndefined();
});
