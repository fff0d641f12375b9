import { omit } from 'es-toolkit/object/omit';

import { type MemberSecrets, type PinHash, readMemberSecrets, readPinHash } from '@/connections/family-secrets';
import type { Runtime } from '@/connections/runtime';
import { getProxyHeaders, readServiceSecrets } from '@/connections/service-secrets';
import { findFamilySetup, listFamilyMembers } from '@/database/repositories/family-repository';
import { listRoutingRules } from '@/database/repositories/routing-rule-repository';
import type { FamilyMember, FamilySetup } from '@/database/schema/family';
import type { RoutingRule } from '@/database/schema/routing-rules';
import type { Service } from '@/database/schema/services';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import { isShareable } from '../sharing';

/** The part of a family that is in the secure store. A value is undefined when its entry cannot be read. */
interface FamilySecrets {
  pinHash?: PinHash;
  /** By member id. */
  members: Record<string, MemberSecrets | undefined>;
}

/** The family that the active profile owns. */
export interface Family {
  setup: FamilySetup;
  isSample: boolean;
  members: FamilyMember[];
  secrets: FamilySecrets;
  sharedServices: Service[];
  /** The shared services that the owner reaches with a proxy credential or custom headers. */
  proxiedServiceIds: string[];
  rules: RoutingRule[];
}

async function readFamilySecrets(
  secretStore: SecretStore,
  setup: FamilySetup,
  members: FamilyMember[],
): Promise<FamilySecrets> {
  const secrets: FamilySecrets = { pinHash: await readPinHash(secretStore, setup), members: {} };
  for (const member of members) {
    secrets.members[member.id] = await readMemberSecrets(secretStore, member);
  }
  return secrets;
}

async function listProxiedServiceIds(secretStore: SecretStore, services: Service[]): Promise<string[]> {
  const serviceIds: string[] = [];
  for (const { id, secretRef } of services) {
    const secrets = await readServiceSecrets(secretStore, secretRef);
    if (secrets && Object.keys(getProxyHeaders(secrets)).length > 0) {
      serviceIds.push(id);
    }
  }
  return serviceIds;
}

/** Seerr numbers its users, so after a service is pointed at another server an `accountId` can be someone else's. */
function omitForeignAccounts(member: FamilyMember, services: Service[]): FamilyMember {
  const replacedServiceIds = services
    .filter(({ id, instanceId }) => {
      const accountInstanceId = member.accounts[id]?.instanceId;
      return instanceId !== null && accountInstanceId !== undefined && accountInstanceId !== instanceId;
    })
    .map(({ id }) => id);
  return { ...member, accounts: omit(member.accounts, replacedServiceIds) };
}

/** Resolves to null until the family has been created. */
export async function loadFamily({ database, platform, store }: Runtime): Promise<Family | null> {
  const { activeProfile, services } = store.getState();
  const setup = activeProfile && (await findFamilySetup(database, activeProfile.id));
  if (!setup) {
    return null;
  }
  const sharedServices = services.filter(
    (service) => isShareable(service) && setup.allowedServiceIds.includes(service.id),
  );
  const members = await listFamilyMembers(database, setup.profileId);
  return {
    setup,
    sharedServices,
    isSample: activeProfile.isSample,
    members: members.map((member) => omitForeignAccounts(member, services)),
    secrets: await readFamilySecrets(platform.secretStore, setup, members),
    proxiedServiceIds: await listProxiedServiceIds(platform.secretStore, sharedServices),
    rules: await listRoutingRules(database, setup.profileId),
  };
}
