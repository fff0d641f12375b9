import { pick } from 'es-toolkit/object/pick';

import { deleteDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';
import { deleteProfile, insertProfile } from '@/database/repositories/profile-repository';
import { type RoutingRuleDraft, upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { upsertService } from '@/database/repositories/service-repository';
import type { Platform } from '@/platform/platform';
import { SAMPLE_SERVICES } from '@/sample/sample-services';

import { activateProfile } from './profile-actions';
import { getServiceQueryKey } from './queries/query-cache';
import { MEMBER_PROFILE_ID } from './role';
import { SIGNED_OUT_REFUSALS } from './routing/connection-state';
import type { Runtime } from './runtime';
import { resetSampleProfile, SAMPLE_PROFILE_ID } from './sample-profile';
import { runSecretTransaction, type SecretTransaction } from './secret-entries';
import type { ServiceDraft } from './service-actions';

export interface MemberService extends Omit<ServiceDraft, 'isLocalAddressVerified' | 'refusalsByRoute'> {
  rules: Omit<RoutingRuleDraft, 'id' | 'profileId' | 'serviceId'>[];
}

/** Everything that a device needs to act as one member. */
export interface Membership {
  memberName: string;
  isSample: boolean;
  services: MemberService[];
}

export function requiresSignIn({ secrets }: MemberService): boolean {
  return Object.keys(secrets.credentials).length === 0;
}

/** Resolves to the ids of the stored services. */
async function storeMemberProfile(
  { generateUuid }: Platform,
  { transaction, createSecretEntry }: SecretTransaction,
  { memberName, services }: Membership,
): Promise<string[]> {
  const profileId = MEMBER_PROFILE_ID;
  const createdAtMs = Date.now();
  const serviceIds: string[] = [];
  await insertProfile(transaction, { id: profileId, name: memberName, isSample: false, createdAtMs });
  for (const service of services) {
    const id = generateUuid();
    await upsertService(transaction, {
      ...pick(service, ['type', 'name', 'addresses', 'authKind', 'instanceId']),
      id,
      profileId,
      secretRef: await createSecretEntry(service.secrets),
      refusalsByRoute: requiresSignIn(service) ? SIGNED_OUT_REFUSALS : {},
      createdAtMs,
    });
    for (const rule of service.rules) {
      await upsertRoutingRule(transaction, { ...rule, id: generateUuid(), profileId, serviceId: id });
    }
    serviceIds.push(id);
  }
  return serviceIds;
}

/** Sample services have no address to copy, so the member uses a subset of the sample profile. */
function listSampleServiceIds({ services }: Membership): string[] {
  const sharedTypes = services.map(({ type }) => type);
  return SAMPLE_SERVICES.filter(({ type }) => sharedTypes.includes(type)).map(({ id }) => id);
}

/** Owner and member use the same sample services, so neither may see the other's cached results. */
function resetSampleQueries({ queryClient }: Runtime): void {
  for (const { id } of SAMPLE_SERVICES) {
    void queryClient.resetQueries({ queryKey: getServiceQueryKey(id) });
  }
}

/**
 * The device's other profiles stay stored, and cannot be activated until `leaveFamilyMode`.
 * `lock` becomes the entry that `FamilyMode.secretRef` names.
 */
export async function enterFamilyMode(runtime: Runtime, membership: Membership, lock: object): Promise<void> {
  const { platform, database, store } = runtime;
  const { memberName, isSample } = membership;
  const previousProfileId = store.getState().settings.activeProfileId;
  const profileId = isSample ? SAMPLE_PROFILE_ID : MEMBER_PROFILE_ID;
  if (isSample && previousProfileId !== SAMPLE_PROFILE_ID) {
    await resetSampleProfile(database);
  }
  await runSecretTransaction(runtime, async (context) => {
    await writeDeviceValue(context.transaction, 'familyMode', {
      memberName,
      profileId,
      previousProfileId,
      serviceIds: isSample ? listSampleServiceIds(membership) : await storeMemberProfile(platform, context, membership),
      secretRef: await context.createSecretEntry(lock),
    });
  });
  // An earlier member's profile had the same id.
  runtime.queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(MEMBER_PROFILE_ID) });
  await activateProfile(runtime, profileId);
  resetSampleQueries(runtime);
}

/** Deletes the member's services, secrets and cache from this device. The caller verifies the PIN. */
export async function leaveFamilyMode(runtime: Runtime): Promise<void> {
  const { familyMode, settings } = runtime.store.getState();
  if (!familyMode) {
    return;
  }
  const { profileId, previousProfileId } = familyMode;
  await runSecretTransaction(runtime, async ({ transaction }) => {
    await deleteDeviceValue(transaction, 'familyMode');
    await writeDeviceValue(transaction, 'settings', { ...settings, activeProfileId: previousProfileId });
    if (profileId !== previousProfileId) {
      await deleteProfile(transaction, profileId);
    }
  });
  await activateProfile(runtime, previousProfileId);
  resetSampleQueries(runtime);
}
