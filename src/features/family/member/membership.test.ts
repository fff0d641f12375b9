import { readFromService, writeToService } from '@/connections/call-service';
import { activateProfile } from '@/connections/profile-actions';
import { MEMBER_PROFILE_ID } from '@/connections/role';
import type { Runtime } from '@/connections/runtime';
import { readServiceSecrets } from '@/connections/service-secrets';
import { listProfiles } from '@/database/repositories/profile-repository';
import { createSamplePlatform } from '@test/connected-platform';
import { createFamily, FAMILY_PIN } from '@test/family';
import {
  addAnimeRule,
  getSeerrTarget,
  getService,
  listRequests,
  requestMovie,
  startFamily,
  startMember,
  startOwner,
} from '@test/family-runtimes';
import { startTestRuntime } from '@test/start-test-runtime';

import { changeFamilySetup } from '../setup/family-actions';
import { joinFamily, leaveFamily } from './membership';

function listServiceTypes({ store }: Runtime) {
  return store.getState().services.map(({ type }) => type);
}

describe('in sample mode', () => {
  async function startSampleMember() {
    const runtime = await startTestRuntime(await createSamplePlatform());
    await joinFamily(runtime, (await createFamily(runtime)).invite);
    return runtime;
  }

  test('an invite opens the shared sample services on another device', async () => {
    const owner = await startTestRuntime(await createSamplePlatform());

    const member = await startMember(owner, (await createFamily(owner)).invite);

    expect(member.store.getState().services.map(({ id }) => id)).toEqual([
      'sample-jellyfin',
      'sample-emby',
      'sample-seerr',
    ]);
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
