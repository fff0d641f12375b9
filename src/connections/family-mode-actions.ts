import type { FamilyMode } from '@/database/family-mode';
import { deleteDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';
import { deleteProfile, insertProfile } from '@/database/repositories/profile-repository';
import { type RoutingRuleDraft, upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { upsertService } from '@/database/repositories/service-repository';
import { SAMPLE_SERVICES } from '@/sample/sample-services';

import { activateProfile } from './profile-actions';
import { getServiceQueryKey } from './queries/query-cache';
import { MEMBER_PROFILE_ID } from './role';
import { ROUTES } from './routing/connection-state';
import type { Runtime } from './runtime';
import { resetSampleProfile, SAMPLE_PROFILE_ID } from './sample-profile';
import type { ServiceDraft } from './service-actions';
import { deleteServiceSecrets, writeServiceSecrets } from './service-secrets';

export interface MemberService extends Omit<ServiceDraft, 'isLocalAddressVerified' | 'refusedRoutes'> {
  rules: Omit<RoutingRuleDraft, 'id' | 'profileId' | 'serviceId'>[];
}

/** Everything that a device needs to act as one member. */
export interface Membership {
  memberName: string;
  isSample: boolean;
  services: MemberService[];
}

type MemberIdentity = Pick<FamilyMode, 'memberName' | 'previousProfileId'>;

export function requiresSignIn({ secrets }: MemberService): boolean {
  return Object.keys(secrets.credentials).length === 0;
}

async function storeMemberProfile(
  { platform, database }: Runtime,
  identity: MemberIdentity,
  memberServices: MemberService[],
): Promise<void> {
  const profileId = MEMBER_PROFILE_ID;
  const createdAtMs = Date.now();
  const services = memberServices.map((service) => ({
    ...service,
    id: platform.generateUuid(),
    secretRef: platform.generateUuid(),
    refusedRoutes: requiresSignIn(service) ? [...ROUTES] : [],
  }));
  for (const { secretRef, secrets } of services) {
    await writeServiceSecrets(platform.secretStore, secretRef, secrets);
  }

  await database.runTransaction(async (transaction) => {
    await insertProfile(transaction, { id: profileId, name: identity.memberName, isSample: false, createdAtMs });
    for (const { id, type, name, addresses, authKind, instanceId, secretRef, refusedRoutes, rules } of services) {
      const connection = { addresses, authKind, instanceId, secretRef, refusedRoutes };
      await upsertService(transaction, { ...connection, id, profileId, type, name, createdAtMs });
      for (const rule of rules) {
        await upsertRoutingRule(transaction, { ...rule, id: platform.generateUuid(), profileId, serviceId: id });
      }
    }
    await writeDeviceValue(transaction, 'familyMode', {
      ...identity,
      profileId,
      serviceIds: services.map(({ id }) => id),
    });
  });
}

/** Sample services have no address to copy, so the member uses a subset of the sample profile. */
async function restrictSampleProfile(
  { database }: Runtime,
  identity: MemberIdentity,
  memberServices: MemberService[],
): Promise<void> {
  if (identity.previousProfileId !== SAMPLE_PROFILE_ID) {
    await resetSampleProfile(database);
  }
  const sharedTypes = memberServices.map(({ type }) => type);
  const serviceIds = SAMPLE_SERVICES.filter(({ type }) => sharedTypes.includes(type)).map(({ id }) => id);
  await writeDeviceValue(database, 'familyMode', { ...identity, profileId: SAMPLE_PROFILE_ID, serviceIds });
}

/** Owner and member use the same sample services, so neither may see the other's cached results. */
function resetSampleQueries({ queryClient }: Runtime): void {
  for (const { id } of SAMPLE_SERVICES) {
    void queryClient.resetQueries({ queryKey: getServiceQueryKey(id) });
  }
}

/** The device's other profiles stay stored, and cannot be activated until `leaveFamilyMode`. */
export async function enterFamilyMode(runtime: Runtime, { memberName, isSample, services }: Membership): Promise<void> {
  const identity = { memberName, previousProfileId: runtime.store.getState().settings.activeProfileId };
  const storeProfile = isSample ? restrictSampleProfile : storeMemberProfile;
  await storeProfile(runtime, identity, services);
  // An earlier member's profile had the same id.
  runtime.queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(MEMBER_PROFILE_ID) });
  await activateProfile(runtime, isSample ? SAMPLE_PROFILE_ID : MEMBER_PROFILE_ID);
  resetSampleQueries(runtime);
}

/** Deletes the member's services, secrets and cache from this device. The caller verifies the PIN. */
export async function leaveFamilyMode(runtime: Runtime): Promise<void> {
  const { familyMode, services, settings } = runtime.store.getState();
  if (!familyMode) {
    return;
  }
  const { profileId, previousProfileId } = familyMode;
  await runtime.database.runTransaction(async (transaction) => {
    await deleteDeviceValue(transaction, 'familyMode');
    await writeDeviceValue(transaction, 'settings', { ...settings, activeProfileId: previousProfileId });
    if (profileId !== previousProfileId) {
      await deleteProfile(transaction, profileId);
    }
  });
  await activateProfile(runtime, previousProfileId);
  resetSampleQueries(runtime);
  for (const { secretRef } of services) {
    await deleteServiceSecrets(runtime.platform.secretStore, secretRef);
  }
}
