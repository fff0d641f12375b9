import { omit } from 'es-toolkit/object/omit';
import { fromUint8Array } from 'js-base64';

import { forceWriteToService, writeToService } from '@/connections/call-service';
import { type MemberSecrets, readMemberSecrets } from '@/connections/family-secrets';
import type { Runtime } from '@/connections/runtime';
import { runSecretTransaction } from '@/connections/secret-entries';
import { findFamilyMember, setMemberAccount, updateFamilyMember } from '@/database/repositories/family-repository';
import type { FamilyMember, MemberAccount } from '@/database/schema/family';
import type { Service } from '@/database/schema/services';

import { hasManagedAccounts } from '../sharing';
import { getExpectedPermissions } from './account-plan';
import type { Family } from './family';

const PASSWORD_SIZE_BYTES = 18;

function updateSignIns(
  runtime: Runtime,
  member: FamilyMember,
  getNewSignIns: (signIns: MemberSecrets['signIns']) => MemberSecrets['signIns'],
): Promise<void> {
  return runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    // The secretRef of `member` is outdated after the first update.
    const storedMember = await findFamilyMember(transaction, member.id);
    const secrets = storedMember && (await readMemberSecrets(runtime.platform.secretStore, storedMember));
    const { proxy = {}, signIns = {} } = secrets ?? {};
    const secretRef = await createSecretEntry({ proxy, signIns: getNewSignIns(signIns) } satisfies MemberSecrets);
    await updateFamilyMember(transaction, member.id, { secretRef });
  });
}

function deleteSignIn(runtime: Runtime, member: FamilyMember, serviceId: string): Promise<void> {
  return updateSignIns(runtime, member, (signIns) => omit(signIns, [serviceId]));
}

/** Stores the result of each step at once, so that a second attempt continues where the first failed. */
export async function provisionAccount(
  runtime: Runtime,
  family: Family,
  member: FamilyMember,
  service: Service,
): Promise<void> {
  const { database, platform } = runtime;
  const target = { serviceId: service.id, capability: 'memberAccounts' } as const;
  const password = fromUint8Array(platform.cryptography.generateRandomBytes(PASSWORD_SIZE_BYTES), true);
  const identity = { memberId: member.id, name: member.name, password };

  const existingAccount = member.accounts[service.id];
  if (!existingAccount) {
    // A sign-in without an account belongs to the server that `service` pointed at before.
    await deleteSignIn(runtime, member, service.id);
  }
  const { accountId } =
    existingAccount ?? (await writeToService(runtime, target, (accounts) => accounts.createAccount(identity)));
  const account = { accountId, instanceId: service.instanceId ?? undefined, serviceName: service.name };
  await setMemberAccount(database, member.id, service.id, account);

  const permissions = getExpectedPermissions(family, service);
  await writeToService(runtime, target, (accounts) => accounts.setPermissions({ ...permissions, accountId }));
  await setMemberAccount(database, member.id, service.id, { ...account, permissions });

  if (!existingAccount || !family.secrets.members[member.id]?.signIns[service.id]) {
    const signIn = await writeToService(runtime, target, (accounts) =>
      accounts.issueSignIn({ ...identity, accountId }),
    );
    await updateSignIns(runtime, member, (signIns) => ({ ...signIns, [service.id]: signIn }));
  }
}

/** Skips the write gate, so that access can be revoked after the subscription has lapsed. */
async function revokeOnServer(runtime: Runtime, service: Service, account: MemberAccount): Promise<void> {
  const serviceId = service.id;
  if (hasManagedAccounts(service)) {
    await forceWriteToService(runtime, { serviceId, capability: 'memberAccounts' }, (accounts) =>
      accounts.deleteAccount(account),
    );
  } else {
    await forceWriteToService(runtime, { serviceId, capability: 'accessControl' }, (accessControl) =>
      accessControl.revokeAccess(account),
    );
  }
}

export async function revokeAccount(runtime: Runtime, member: FamilyMember, service: Service): Promise<void> {
  const account = member.accounts[service.id];
  if (account) {
    await revokeOnServer(runtime, service, account);
    await deleteSignIn(runtime, member, service.id);
    await setMemberAccount(runtime.database, member.id, service.id, undefined);
  }
}
