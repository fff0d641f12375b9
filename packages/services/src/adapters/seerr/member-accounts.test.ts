import { invariant } from 'es-toolkit/util/invariant';

import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr, MEMBER_CREDENTIALS } from '@test/adapters/seerr';

const MEMBER = { memberId: 'member', name: 'Nora', password: 'random-password' };

function connectAccounts(options?: ConnectionOptions) {
  const { adapter, state } = connectSeerr(options);
  invariant(adapter.memberAccounts, 'The Seerr adapter has no memberAccounts capability');
  return { accounts: adapter.memberAccounts, users: state.addedUsers.seerr };
}

test.each([
  [{ requiresApproval: true, canSelectTarget: false }, 32],
  [{ requiresApproval: false, canSelectTarget: false }, 32 + 128],
  [{ requiresApproval: true, canSelectTarget: true }, 32 + 8192],
])('sets the permission bits for %j to %i', async (permissions, expectedBits) => {
  const { accounts, users } = connectAccounts();
  const account = await accounts.createAccount(MEMBER);

  await accounts.setPermissions({ ...account, ...permissions });

  expect(users).toMatchObject([{ seerrPermissions: expectedBits }]);
});

test('creates no user while local sign-in is off', async () => {
  const { accounts, users } = connectAccounts({
    overrides: overrideResponse('/api/v1/settings/public', { localLogin: false }),
  });

  await expect(accounts.createAccount(MEMBER)).rejects.toMatchObject({ details: { reason: 'localSignInDisabled' } });
  expect(users).toEqual([]);
});

test('reports an owner who may not manage users as forbidden', async () => {
  const { accounts } = connectAccounts({ credentials: MEMBER_CREDENTIALS });

  await expect(accounts.createAccount(MEMBER)).rejects.toMatchObject({ kind: 'forbidden' });
});

test('deleting a user that is already gone succeeds', async () => {
  const { accounts } = connectAccounts();

  await expect(accounts.deleteAccount({ accountId: '99' })).resolves.toBeUndefined();
});
