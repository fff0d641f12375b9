import type { MemberPermissions } from '@media-control/services/model/member-accounts';
import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { hasCapability } from '@/connections/use-services';
import type { FamilyMember } from '@/database/schema/family';
import type { Service } from '@/database/schema/services';

import { hasManagedAccounts } from '../sharing';
import type { Family } from './family';

export function getExpectedPermissions({ setup, rules }: Family, service: Service): MemberPermissions {
  return {
    requiresApproval: setup.requiresApproval && hasCapability(service, 'requestManager'),
    canSelectTarget: rules.some(({ serviceId }) => serviceId === service.id),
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

export interface RevocationPlan {
  /** The servers on which the app deletes the accounts that it created. */
  automaticNames: string[];
  /** The existing accounts whose access the app revokes. */
  linkedAccounts: { name: string; serviceName: string }[];
  /** The servers on which a member has no linked account, and so keeps their access. */
  unlinkedNames: string[];
  /** The servers that the app is no longer connected to. */
  manualNames: string[];
}

/** The effects of revoking the access of `members` to `services`. */
export function planServiceRevocation(members: FamilyMember[], services: Service[]): RevocationPlan {
  const [managedServices, otherServices] = partition(services, hasManagedAccounts);
  return {
    automaticNames: managedServices.map(({ name }) => name),
    linkedAccounts: otherServices.flatMap(({ id, name: serviceName }) =>
      compact(members.map(({ accounts }) => accounts[id]?.linkedName)).map((name) => ({ name, serviceName })),
    ),
    unlinkedNames: otherServices
      .filter(({ id }) => members.some(({ accounts }) => !(id in accounts)))
      .map(({ name }) => name),
    manualNames: [],
  };
}

/** The effects of removing `member`. */
export function planRevocation({ sharedServices }: Family, member: FamilyMember, services: Service[]): RevocationPlan {
  const servicesWithAccount = services.filter(({ id }) => id in member.accounts);
  const unlinkedServices = sharedServices.filter(
    (service) => !hasManagedAccounts(service) && !(service.id in member.accounts),
  );
  const manualNames = Object.entries(member.accounts)
    .filter(([serviceId]) => !services.some(({ id }) => id === serviceId))
    .map(([, { serviceName }]) => serviceName);
  return { ...planServiceRevocation([member], [...servicesWithAccount, ...unlinkedServices]), manualNames };
}
