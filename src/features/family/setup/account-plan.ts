import type { MemberPermissions } from '@media-control/services/model/member-accounts';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { hasCapability } from '@/connections/use-services';
import type { FamilyMember } from '@/database/schema/family';
import type { Service } from '@/database/schema/services';

import { hasManagedAccounts } from '../sharing';
import type { Family } from './family';

export function getExpectedPermissions({ setup, rules }: Family, service: Service): MemberPermissions {
  return {
    requiresApproval: setup.requiresApproval && hasCapability(service, 'requestManager'),
    canChooseTarget: rules.some(({ serviceId }) => serviceId === service.id),
  };
}

/** The shared services on which `member` lacks an account, its permissions or its sign-in. */
export function listServicesToProvision(family: Family, member: FamilyMember): Service[] {
  return family.sharedServices.filter(hasManagedAccounts).filter((service) => {
    const hasSignIn = family.secrets.members[member.id]?.signIns[service.id] !== undefined;
    return !hasSignIn || !isEqual(member.accounts[service.id]?.permissions, getExpectedPermissions(family, service));
  });
}

/** Those of `services` that are no longer shared, and on which `member` still has an account. */
export function listServicesToRevoke({ setup }: Family, member: FamilyMember, services: Service[]): Service[] {
  return services.filter(({ id }) => id in member.accounts && !setup.allowedServiceIds.includes(id));
}

/** Whether an invite would give `member` at least one service, and a sign-in wherever the app issues one. */
export function hasUsableAccounts(family: Family, member: FamilyMember): boolean {
  return family.sharedServices.length > 0 && listServicesToProvision(family, member).length === 0;
}

/** Those of `services` on which the account of `member` does not match the family's setup. */
export function listOutdatedServices(family: Family, member: FamilyMember, services: Service[]): Service[] {
  return [...listServicesToProvision(family, member), ...listServicesToRevoke(family, member, services)];
}

/** The names of the servers on which the app ends a member's access, and of those on which the owner has to. */
export interface RevocationPlan {
  automaticNames: string[];
  manualNames: string[];
}

export function planRevocation({ sharedServices }: Family, member: FamilyMember, services: Service[]): RevocationPlan {
  const removedServiceNames = Object.entries(member.accounts)
    .filter(([serviceId]) => !services.some(({ id }) => id === serviceId))
    .map(([, { serviceName }]) => serviceName);
  const unmanagedNames = sharedServices.filter((service) => !hasManagedAccounts(service)).map(({ name }) => name);
  return {
    automaticNames: services.filter(({ id }) => id in member.accounts).map(({ name }) => name),
    manualNames: [...unmanagedNames, ...removedServiceNames],
  };
}
