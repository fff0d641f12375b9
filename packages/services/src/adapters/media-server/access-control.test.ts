import { invariant } from 'es-toolkit/util/invariant';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { connectMediaServer } from '@test/adapters/media-servers';
import { createFakePlexTv, MACHINE_ID, OTHER_MACHINE_ID } from '@test/fakes/plex/fake-plex-tv';

import type { AccessControl } from '../../model/access-control';

function connectAccessControl(type: 'emby' | 'plex', options?: ConnectionOptions) {
  const connection = connectMediaServer(type, options);
  const { accessControl } = connection.adapter;
  invariant(accessControl, `The ${type} adapter has no accessControl capability`);
  return { ...connection, accessControl };
}

async function getAccountId(accessControl: AccessControl, name: string) {
  const account = (await accessControl.listAccounts()).find((candidate) => candidate.name === name);
  invariant(account, `No account has the name ${name}`);
  return account.id;
}

describe.each(['emby', 'plex'] as const)('%s', (type) => {
  test('lists the accounts without the owner', async () => {
    const { accessControl } = connectAccessControl(type);

    expect(await accessControl.listAccounts()).toMatchObject([{ name: 'Maya' }, { name: 'Theo' }]);
  });

  test.each([
    ['Maya', 'Theo'],
    ['Theo', 'Maya'],
  ])('revokes the access of %s and keeps that of %s', async (revokedName, expectedName) => {
    const { accessControl } = connectAccessControl(type);

    await accessControl.revokeAccess({ accountId: await getAccountId(accessControl, revokedName) });

    expect(await accessControl.listAccounts()).toMatchObject([{ name: expectedName }]);
  });

  test('succeeds for an account that already has no access', async () => {
    const { accessControl } = connectAccessControl(type);
    const accountId = await getAccountId(accessControl, 'Maya');
    await accessControl.revokeAccess({ accountId });

    await expect(accessControl.revokeAccess({ accountId })).resolves.toBeUndefined();
  });
});

test('Plex keeps the share of the owner’s other server', async () => {
  const { accessControl, plexTv, state } = connectAccessControl('plex');

  await accessControl.revokeAccess({ accountId: await getAccountId(accessControl, 'Maya') });

  expect(plexTv.listSharedMachineIds(state.users.maya)).toEqual([OTHER_MACHINE_ID]);
});

test('Plex refuses a revocation by an account that does not own the server', async () => {
  const { accessControl, state } = connectAccessControl('plex', { credentials: { token: 'maya-account-token' } });

  const revocation = accessControl.revokeAccess({ accountId: String(state.users.theo.id) });

  await expect(revocation).rejects.toMatchObject({ kind: 'forbidden' });
});

test('Plex lists a share that lacks the name of its account', async () => {
  const shares = [{ id: 104, machineIdentifier: MACHINE_ID, invitedId: 77, invited: null }];
  const app = overrideResponse('/api/v2/shared_servers/owned/accepted', shares);
  app.route('/', createFakePlexTv(createFakeStack().state).app);
  const { accessControl } = connectAccessControl('plex', { publicServers: { 'https://plex.tv': { app } } });

  expect(await accessControl.listAccounts()).toContainEqual({ id: '77', name: '77' });
});

test('Emby does not disable a user who has become an administrator', async () => {
  const { accessControl, state } = connectAccessControl('emby');
  const accountId = await getAccountId(accessControl, 'Maya');
  state.users.maya.jellyfinPolicy = { IsAdministrator: true };

  await expect(accessControl.revokeAccess({ accountId })).rejects.toMatchObject({
    details: { reason: 'accountIsAdministrator' },
  });

  expect(state.users.maya.jellyfinPolicy).toEqual({ IsAdministrator: true });
});

test('Emby keeps the parental controls of a disabled user', async () => {
  const { accessControl, state } = connectAccessControl('emby');
  state.users.maya.jellyfinPolicy = { MaxParentalRating: 7 };

  await accessControl.revokeAccess({ accountId: await getAccountId(accessControl, 'Maya') });

  expect(state.users.maya.jellyfinPolicy).toEqual({ MaxParentalRating: 7, IsDisabled: true });
});

test('Emby refuses the list to a user who is not an administrator', async () => {
  const { accessControl } = connectAccessControl('emby', {
    credentials: { username: 'maya', password: 'maya-password' },
  });

  await expect(accessControl.listAccounts()).rejects.toMatchObject({ kind: 'forbidden' });
});
