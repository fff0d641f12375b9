import type { AccountWithAccess } from '@media-control/services/model/access-control';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { invariant } from 'es-toolkit/util/invariant';

import { canUsePaidFeatures } from '@/connections/entitlement';
import type { MemberSecrets } from '@/connections/family-secrets';
import type { Runtime } from '@/connections/runtime';
import { runSecretTransaction } from '@/connections/secret-entries';
import type { ProxySecrets } from '@/connections/service-secrets';
import {
  deleteFamilyMember,
  findFamilySetup,
  insertFamilyMember,
  insertFamilySetup,
  setMemberAccount,
  updateFamilySetup,
} from '@/database/repositories/family-repository';
import type { FamilySetup } from '@/database/schema/family';
import type { Service } from '@/database/schema/services';

import { hashPin } from '../pin/pin-hash';
import { isShareable } from '../sharing';
import { listServicesToProvision, listServicesToRevoke } from './account-plan';
import { type Family, loadFamily } from './family';
import { provisionAccount, revokeAccount } from './member-accounts';

export type SetupChanges = Partial<Omit<FamilySetup, 'profileId' | 'secretRef'>>;

export class AccountChangeError extends Error {
  override readonly name = 'AccountChangeError';
  readonly service: Service;

  constructor(service: Service, cause: unknown) {
    super(`Changing a member's account on service ${service.id} failed`, { cause });
    this.service = service;
  }
}

interface AccountChange {
  service: Service;
  applyChange: () => Promise<void>;
}

/** A server that fails is skipped from then on, and the others still get their changes. Rejects with the first failure. */
async function applyAccountChanges(changes: AccountChange[]): Promise<void> {
  const errors: AccountChangeError[] = [];
  for (const { service, applyChange } of changes) {
    if (!errors.some((error) => error.service.id === service.id)) {
      const [cause] = await attemptAsync(applyChange);
      if (cause) {
        errors.push(new AccountChangeError(service, cause));
      }
    }
  }
  if (errors[0]) {
    throw errors[0];
  }
}

async function requireFamily(runtime: Runtime): Promise<Family> {
  const family = await loadFamily(runtime);
  invariant(family, 'The active profile has no family');
  return family;
}

/** The first PIN creates the family, with every shareable service allowed and approval required. */
export async function setFamilyPin(runtime: Runtime, pin: string): Promise<void> {
  const { platform, store } = runtime;
  const { activeProfile, services } = store.getState();
  invariant(activeProfile && canUsePaidFeatures(store.getState()), 'setFamilyPin requires a profile on the paid tier');
  const profileId = activeProfile.id;
  const pinHash = await hashPin(platform.cryptography, pin);

  await runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    const secretRef = await createSecretEntry(pinHash);
    if (await findFamilySetup(transaction, profileId)) {
      await updateFamilySetup(transaction, profileId, { secretRef });
    } else {
      const allowedServiceIds = services.filter(isShareable).map(({ id }) => id);
      await insertFamilySetup(transaction, { profileId, allowedServiceIds, requiresApproval: true, secretRef });
    }
  });
}

/** Creates, changes and deletes the members' accounts until the servers match the family's setup. */
export async function reconcileAccounts(runtime: Runtime): Promise<void> {
  const family = await requireFamily(runtime);
  const { services } = runtime.store.getState();
  await applyAccountChanges(
    family.members.flatMap((member) => [
      ...listServicesToRevoke(family, member, services).map((service) => ({
        service,
        applyChange: () => revokeAccount(runtime, member, service),
      })),
      ...listServicesToProvision(family, member).map((service) => ({
        service,
        applyChange: () => provisionAccount(runtime, family, member, service),
      })),
    ]),
  );
}

export async function changeFamilySetup(runtime: Runtime, changes: SetupChanges): Promise<void> {
  const { setup } = await requireFamily(runtime);
  await updateFamilySetup(runtime.database, setup.profileId, changes);
  await reconcileAccounts(runtime);
}

/** Resolves to the member's id. `reconcileAccounts` then creates the accounts. */
export async function addMember(
  runtime: Runtime,
  { name, proxy }: { name: string; proxy: ProxySecrets },
): Promise<string> {
  const { profileId } = (await requireFamily(runtime)).setup;
  const id = runtime.platform.generateUuid();
  await runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    const secretRef = await createSecretEntry({ proxy, signIns: {} } satisfies MemberSecrets);
    await insertFamilyMember(transaction, { id, profileId, name, accounts: {}, secretRef, createdAtMs: Date.now() });
  });
  return id;
}

interface AccountLink {
  memberId: string;
  service: Service;
  /** Undefined removes the link. */
  account: AccountWithAccess | undefined;
}

/** Stores which existing account is the member's, so that its access can be revoked. It changes no server. */
export function linkAccount({ database }: Runtime, { memberId, service, account }: AccountLink): Promise<void> {
  const memberAccount = account && {
    accountId: account.id,
    linkedName: account.name,
    instanceId: service.instanceId ?? undefined,
    serviceName: service.name,
  };
  return setMemberAccount(database, memberId, service.id, memberAccount);
}

/** The member stays listed until every connected server has revoked their account. */
export async function removeMember(runtime: Runtime, memberId: string): Promise<void> {
  const { store } = runtime;
  const member = (await requireFamily(runtime)).members.find(({ id }) => id === memberId);
  invariant(member, `The family has no member with id ${memberId}`);

  await applyAccountChanges(
    store
      .getState()
      .services.map((service) => ({ service, applyChange: () => revokeAccount(runtime, member, service) })),
  );
  await runSecretTransaction(runtime, ({ transaction }) => deleteFamilyMember(transaction, memberId));
}
