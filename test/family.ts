import { invariant } from 'es-toolkit/util/invariant';

import type { Runtime } from '@/connections/runtime';
import type { ProxySecrets } from '@/connections/service-secrets';
import { createInvite } from '@/features/family/invite/create-invite';
import type { Invite } from '@/features/family/invite/invite-schema';
import { joinFamily } from '@/features/family/member/membership';
import { loadFamily } from '@/features/family/setup/family';
import { addMember, reconcileAccounts, setFamilyPin } from '@/features/family/setup/family-actions';
import type { Platform } from '@/platform/platform';

import { createConnectedPlatform, runEarlierLaunch } from './connected-platform';
import { createFakePlatform, PRO_ENTITLEMENT } from './fakes/create-fake-platform';
import { getServiceAt } from './start-test-runtime';

export const FAMILY_PIN = '2580';

export async function loadFirstMember(runtime: Runtime) {
  const family = await loadFamily(runtime);
  const member = family?.members[0];
  invariant(family?.secrets.pinHash && member, 'Expected a family with a PIN and a member');
  return { family, member, invite: createInvite(family, member, family.secrets.pinHash) };
}

/** Creates a family with `FAMILY_PIN`, one member and that member's accounts. */
export async function createFamily(
  runtime: Runtime,
  { name = 'Nora', proxy = {} }: { name?: string; proxy?: ProxySecrets } = {},
) {
  await setFamilyPin(runtime, FAMILY_PIN);
  await addMember(runtime, { name, proxy });
  await reconcileAccounts(runtime);
  return loadFirstMember(runtime);
}

/** A new device on the free tier and on the owner's home network, which has joined with `invite`. */
export async function createMemberPlatform({ httpTransport }: Platform, invite: Invite) {
  const platform = createFakePlatform();
  await runEarlierLaunch(platform, async (runtime) => {
    await joinFamily(runtime, invite);
    await runtime.networkTrust.trustCurrentNetwork(getServiceAt(runtime).profileId);
  });
  return { ...platform, httpTransport };
}

export function storeFamily(platform: Platform) {
  return runEarlierLaunch(platform, (runtime) => {
    runtime.store.setState({ entitlement: PRO_ENTITLEMENT });
    return createFamily(runtime);
  });
}

export async function createJoinedPlatform(ownerPlatform?: Platform) {
  const platform = ownerPlatform ?? (await createConnectedPlatform(['jellyfin', 'seerr'])).platform;
  return createMemberPlatform(platform, (await storeFamily(platform)).invite);
}
