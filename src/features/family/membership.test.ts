import type { NewRequest } from '@media-control/services/model/request-manager';
import { invariant } from 'es-toolkit';

import { readFromService, writeToService } from '@/connections/call-service';
import { activateProfile } from '@/connections/profile-actions';
import { MEMBER_PROFILE_ID } from '@/connections/role';
import type { Runtime } from '@/connections/runtime';
import { removeService, saveService } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';
import { listProfiles } from '@/database/repositories/profile-repository';
import { listRoutingRules, upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { UNREQUESTED_MOVIE } from '@test/adapters/seerr';
import { createConnectedPlatform, createSamplePlatform, createServiceDraft } from '@test/connected-platform';
import { PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { createFamily, createMemberPlatform, FAMILY_PIN, loadFirstMember } from '@test/family';
import { startTestRuntime } from '@test/start-test-runtime';

import { formatInviteCode, parseInviteCode } from './invite/invite-code';
import type { Invite } from './invite/invite-schema';
import { joinFamily, leaveFamily } from './member/membership';
import { hasOutdatedAccounts, planRevocation } from './setup/account-plan';
import { loadFamily } from './setup/family';
import { AccountChangeError, changeFamilySetup, removeMember, setFamilyPin } from './setup/family-actions';

function getService({ store }: Runtime, type: 'seerr' | 'jellyfin') {
  const service = store.getState().services.find((candidate) => candidate.type === type);
  invariant(service, `The active profile has no ${type} service`);
  return service;
}

async function startOwner() {
  const device = await createConnectedPlatform(['seerr', 'jellyfin', 'radarr']);
  const owner = await startTestRuntime(device.platform);
  owner.store.setState({ entitlement: PRO_ENTITLEMENT });
  return { ...device, owner };
}

async function startMember(owner: Runtime, invite: Invite) {
  return startTestRuntime(await createMemberPlatform(owner.platform, invite));
}

async function startFamily() {
  const device = await startOwner();
  const { member, invite } = await createFamily(device.owner);
  return { ...device, invite, memberId: member.id, member: await startMember(device.owner, invite) };
}

function getSeerrTarget(runtime: Runtime) {
  return { serviceId: getService(runtime, 'seerr').id, capability: 'requestManager' } as const;
}

function requestMovie(member: Runtime, fields: Partial<NewRequest> = {}) {
  const target = { ...getSeerrTarget(member), isAllowedForMembers: true };
  return writeToService(member, target, (manager) => manager.createRequest({ ...UNREQUESTED_MOVIE, ...fields }));
}

function listRequests(runtime: Runtime) {
  return readFromService(runtime, getSeerrTarget(runtime), (manager) => manager.listRequests());
}

function listServiceTypes({ store }: Runtime) {
  return store.getState().services.map(({ type }) => type);
}

async function putSeerrBehindProxy({ owner, stack }: Awaited<ReturnType<typeof startOwner>>) {
  const secrets = {
    credentials: stack.services.seerr.credentials,
    customHeaders: { 'X-Access': 'owner-header' },
    proxyCredentials: { username: 'owner-proxy-user', password: 'owner-proxy-password' },
  };
  await saveService(owner, createServiceDraft('seerr', { secrets }), getService(owner, 'seerr'));
}

async function addAnimeRule(owner: Runtime) {
  const { id: serviceId, profileId } = getService(owner, 'seerr');
  await upsertRoutingRule(owner.database, {
    id: 'rule',
    profileId,
    serviceId,
    name: 'Anime',
    mediaType: 'movie',
    serverId: 1,
  });
}

describe('an invite', () => {
  test('holds no owner credential once decoded', async () => {
    const device = await startOwner();
    const { services, state } = device.stack;
    await putSeerrBehindProxy(device);
    const { invite } = await createFamily(device.owner);
    const ownerSecrets = [
      ...[services.seerr, services.jellyfin, services.radarr].flatMap(({ credentials }) => Object.values(credentials)),
      ...state.jellyfinLogins.filter(({ user }) => user.isAdmin).map(({ token }) => token),
      'owner-header',
      'owner-proxy-user',
      'owner-proxy-password',
    ];

    const decodedJson = JSON.stringify(parseInviteCode(formatInviteCode(invite)));

    expect(decodedJson).toContain('http://seerr.test');
    expect(ownerSecrets.filter((secret) => decodedJson.includes(secret))).toEqual([]);
  });

  test('gives the member’s proxy credential only to services behind a proxy', async () => {
    const device = await startOwner();
    await putSeerrBehindProxy(device);
    const proxyCredentials = { username: 'nora', password: 'member-proxy-password' };

    const { invite } = await createFamily(device.owner, { proxy: { proxyCredentials } });

    expect(invite.services.map(({ secrets }) => secrets.proxyCredentials)).toEqual([proxyCredentials, undefined]);
  });

  test('omits a service with only an all-powerful key, even if the setup allows it', async () => {
    const { owner } = await startOwner();
    await createFamily(owner);

    await changeFamilySetup(owner, { allowedServiceIds: owner.store.getState().ownServiceIds });

    const { invite } = await loadFirstMember(owner);
    expect(invite.services.map(({ type }) => type)).toEqual(['seerr', 'jellyfin']);
  });

  test('gives the member the owner’s routing rules', async () => {
    const { owner } = await startOwner();
    await addAnimeRule(owner);

    const member = await startMember(owner, (await createFamily(owner)).invite);

    expect(await listRoutingRules(member.database, MEMBER_PROFILE_ID)).toMatchObject([
      { name: 'Anime', serverId: 1, serviceId: getSeerrTarget(member).serviceId },
    ]);
  });
});

describe('in sample mode', () => {
  async function startSampleMember() {
    const runtime = await startTestRuntime(await createSamplePlatform());
    await joinFamily(runtime, (await createFamily(runtime)).invite);
    return runtime;
  }

  test('an invite opens the shared sample services on another device', async () => {
    const owner = await startTestRuntime(await createSamplePlatform());

    const member = await startMember(owner, (await createFamily(owner)).invite);

    expect(member.store.getState().services.map(({ id }) => id)).toEqual(['sample-jellyfin', 'sample-seerr']);
  });

  test('a member sees nobody else’s requests', async () => {
    expect(await listRequests(await startSampleMember())).toEqual([]);
  });

  test('a member’s request awaits the owner', async () => {
    const runtime = await startSampleMember();
    const { items } = await readFromService(runtime, getSeerrTarget(runtime), (manager) =>
      manager.listFeedTitles({ feed: 'popularMovies' }),
    );
    await requestMovie(runtime, { tmdbId: items.find(({ availability }) => availability === 'notRequested')?.tmdbId });

    await leaveFamily(runtime, FAMILY_PIN);

    expect(await listRequests(runtime)).toContainEqual(
      expect.objectContaining({ requestedBy: 'Nora', status: 'pending' }),
    );
  });
});

describe('a member’s request', () => {
  test('is pending on the server with approval on', async () => {
    const { member, stack } = await startFamily();

    await requestMovie(member);

    expect(stack.state.requests.at(-1)).toMatchObject({ status: 'pending', requestedBy: { name: 'Nora' } });
  });

  test('is approved once the owner has switched approval off', async () => {
    const { owner, member } = await startFamily();

    await changeFamilySetup(owner, { requiresApproval: false });

    expect(await requestMovie(member)).toMatchObject({ status: 'approved' });
  });

  test('goes to the chosen server when the owner has a routing rule', async () => {
    const { owner } = await startOwner();
    await addAnimeRule(owner);
    const member = await startMember(owner, (await createFamily(owner)).invite);

    expect(await requestMovie(member, { serverId: 1 })).toMatchObject({ serverId: 1 });
  });
});

describe('in family mode', () => {
  test('the services do not count towards the free tier', async () => {
    const { member } = await startFamily();

    expect(member.store.getState()).toMatchObject({ entitlement: { tier: 'free' }, ownServiceIds: [] });
  });

  test('the write gate refuses an action that is not marked as allowed', async () => {
    const { member } = await startFamily();

    const cancellation = writeToService(member, getSeerrTarget(member), (manager) =>
      manager.cancelRequest({ requestId: '1' }),
    );

    await expect(cancellation).rejects.toMatchObject({ writeBlock: 'familyMode' });
  });

  test('the owner’s profile cannot be activated', async () => {
    const { owner } = await startOwner();
    const { profileId } = getService(owner, 'seerr');
    await joinFamily(owner, (await createFamily(owner)).invite);

    await activateProfile(owner, profileId);

    expect(owner.store.getState().activeProfile?.id).toBe(MEMBER_PROFILE_ID);
  });

  test('another invite is refused', async () => {
    const { member, invite } = await startFamily();

    await expect(joinFamily(member, invite)).rejects.toThrow('already in family mode');
  });
});

describe('leaving family mode', () => {
  test('deletes the member’s profile and secrets', async () => {
    const { member } = await startFamily();
    const { secretRef } = getService(member, 'seerr');

    await leaveFamily(member, FAMILY_PIN);

    expect(await listProfiles(member.database)).toEqual([]);
    expect(await readServiceSecrets(member.platform.secretStore, secretRef)).toBeUndefined();
  });

  test('returns the owner’s device to its own services', async () => {
    const { owner } = await startOwner();
    await joinFamily(owner, (await createFamily(owner)).invite);

    await leaveFamily(owner, FAMILY_PIN);

    expect(listServiceTypes(owner)).toEqual(['seerr', 'jellyfin', 'radarr']);
  });
});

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

    expect(planRevocation(family, member, owner.store.getState().services)).toEqual({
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
  expect(hasOutdatedAccounts(family, member, owner.store.getState().services)).toBe(true);
});

test('creating a family requires the paid tier', async () => {
  const { owner } = await startOwner();
  owner.store.setState({ entitlement: { tier: 'free' } });

  await expect(setFamilyPin(owner, FAMILY_PIN)).rejects.toThrow('paid tier');

  expect(await loadFamily(owner)).toBeNull();
});
