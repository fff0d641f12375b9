import { readFromService } from '@/connections/call-service';
import { removeService } from '@/connections/service-actions';
import { createFamily, FAMILY_PIN, loadFirstMember } from '@test/family';
import { getSeerrTarget, getService, listRequests, startFamily, startOwner } from '@test/family-runtimes';

import { listOutdatedServices, planRevocation } from './account-plan';
import { loadFamily } from './family';
import { AccountChangeError, changeFamilySetup, removeMember, setFamilyPin } from './family-actions';

describe('removing a member', () => {
  test('revokes their Seerr sign-in', async () => {
    const { owner, member, memberId } = await startFamily();

    await removeMember(owner, memberId);

    await expect(listRequests(member)).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('revokes their Jellyfin token', async () => {
    const { owner, member, memberId } = await startFamily();
    const target = { serviceId: getService(member, 'jellyfin').id, capability: 'mediaServer' } as const;

    await removeMember(owner, memberId);

    await expect(readFromService(member, target, (server) => server.listSessions())).rejects.toMatchObject({
      kind: 'unauthorised',
    });
  });

  test('works after the subscription has lapsed', async () => {
    const { owner, memberId, stack } = await startFamily();
    owner.store.setState({ entitlement: { tier: 'free' } });

    await removeMember(owner, memberId);

    expect(stack.state.addedUsers).toEqual({ jellyfin: [], seerr: [] });
  });

  test('finishes when the owner leaves the app at once', async () => {
    const { owner, memberId, platform, stack } = await startFamily();

    const removal = removeMember(owner, memberId);
    platform.setForeground(false);
    await removal;

    expect(stack.state.addedUsers).toEqual({ jellyfin: [], seerr: [] });
  });

  test('keeps the member, with only the account whose server did not answer', async () => {
    const { owner, memberId, setReachable } = await startFamily();
    setReachable('http://seerr.test', false);

    await expect(removeMember(owner, memberId)).rejects.toThrow(AccountChangeError);

    const { member } = await loadFirstMember(owner);
    expect(Object.keys(member.accounts)).toEqual([getSeerrTarget(owner).serviceId]);
  });

  test('names a server that the app is no longer connected to', async () => {
    const { owner } = await startOwner();
    const { family, member } = await createFamily(owner);

    await removeService(owner, getService(owner, 'seerr'));

    expect(planRevocation(family, member, owner.store.getState().services)).toMatchObject({
      automaticNames: ['Jellyfin'],
      manualNames: ['Seerr'],
    });
  });
});

test('unsharing a service deletes the members’ accounts on it', async () => {
  const { owner, stack } = await startOwner();
  await createFamily(owner);

  await changeFamilySetup(owner, { allowedServiceIds: [getSeerrTarget(owner).serviceId] });

  expect(stack.state.addedUsers).toMatchObject({ jellyfin: [], seerr: [{ name: 'Nora' }] });
});

test('a change that a server did not receive leaves the member’s accounts outdated', async () => {
  const { owner, setReachable } = await startOwner();
  await createFamily(owner);
  setReachable('http://seerr.test', false);

  await expect(changeFamilySetup(owner, { requiresApproval: false })).rejects.toThrow(AccountChangeError);

  const { family, member } = await loadFirstMember(owner);
  expect(listOutdatedServices(family, member, owner.store.getState().services)).toHaveLength(1);
});

test('creating a family requires the paid tier', async () => {
  const { owner } = await startOwner();
  owner.store.setState({ entitlement: { tier: 'free' } });

  await expect(setFamilyPin(owner, FAMILY_PIN)).rejects.toThrow('paid tier');

  expect(await loadFamily(owner)).toBeNull();
});
