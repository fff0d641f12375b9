import { formatId } from '@dev/fake-services/jellyfin/ids';
import { createEmbyPlatform, EMBY_URL } from '@test/emby-platform';
import { PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { createFamily, loadFirstMember } from '@test/family';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import { createInvite } from '../invite/create-invite';
import { planRevocation } from './account-plan';
import { AccountChangeError, changeFamilySetup, linkAccount, removeMember } from './family-actions';
import { listLinkableAccounts } from './linkable-accounts';

/** The member has the name of the Emby user Theo, and is linked to the user Maya. */
async function startLinkedFamily() {
  const device = await createEmbyPlatform();
  const owner = await startTestRuntime(device.platform);
  owner.store.setState({ entitlement: PRO_ENTITLEMENT });
  const service = getServiceAt(owner);
  const memberId = (await createFamily(owner, { name: 'Theo' })).member.id;
  const account = { id: formatId('user', device.users.maya.id), name: 'Maya' };
  await linkAccount(owner, { memberId, service, account });
  return { ...device, ...(await loadFirstMember(owner)), owner, service, account };
}

test('removing a member revokes only the linked account', async () => {
  const { owner, member, listDisabledUserNames } = await startLinkedFamily();

  await removeMember(owner, member.id);

  expect(listDisabledUserNames()).toEqual(['Maya']);
});

test('removing a member revokes nothing once the link is removed', async () => {
  const { owner, member, service, listDisabledUserNames } = await startLinkedFamily();
  await linkAccount(owner, { memberId: member.id, service, account: undefined });

  await removeMember(owner, member.id);

  expect(listDisabledUserNames()).toEqual([]);
});

test('unsharing the server revokes the linked account', async () => {
  const { owner, listDisabledUserNames } = await startLinkedFamily();

  await changeFamilySetup(owner, { allowedServiceIds: [] });

  expect(listDisabledUserNames()).toEqual(['Maya']);
});

test('the member and the link stay when the server does not answer', async () => {
  const { owner, member, setReachable } = await startLinkedFamily();
  setReachable(EMBY_URL, false);

  await expect(removeMember(owner, member.id)).rejects.toThrow(AccountChangeError);

  expect((await loadFirstMember(owner)).member.accounts).toEqual(member.accounts);
});

test('an invite contains neither the id nor the name of the linked account', async () => {
  const { family, member, account } = await startLinkedFamily();

  const invite = createInvite(family, member, { salt: 'salt', digest: 'digest' });

  expect(JSON.stringify(invite)).not.toMatch(new RegExp(`${account.id}|${account.name}`));
});

test('the plan of a removal names a server without a linked account', async () => {
  const { family, member, service } = await startLinkedFamily();

  expect(planRevocation(family, { ...member, accounts: {} }, [service])).toMatchObject({
    linkedAccounts: [],
    unlinkedNames: ['Emby'],
  });
});

test('an account cannot be linked to a second member', async () => {
  const { family, member, service, account } = await startLinkedFamily();
  const secondMember = { ...member, id: 'second', accounts: {} };

  expect(
    listLinkableAccounts([account], { member: secondMember, members: family.members, serviceId: service.id }),
  ).toEqual([]);
});

test('the linked account is listed without an answer from the server', async () => {
  const { family, member, service, account } = await startLinkedFamily();

  expect(listLinkableAccounts([], { member, members: family.members, serviceId: service.id })).toEqual([account]);
});
