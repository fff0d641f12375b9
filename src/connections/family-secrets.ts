import type { MemberSignIn } from '@media-control/services/model/member-accounts';

import type { FamilyMember, FamilySetup } from '@/database/schema/family';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import { findSecretEntry } from './secret-entries';
import type { ProxySecrets } from './service-secrets';

/** Both values are in base64url. */
export interface PinHash {
  salt: string;
  digest: string;
}

export interface MemberSecrets {
  /** What the owner entered for this member. The owner's own proxy secrets are never copied here. */
  proxy: ProxySecrets;
  /** By service id. */
  signIns: Record<string, MemberSignIn>;
}

export async function readPinHash(store: SecretStore, { secretRef }: FamilySetup): Promise<PinHash | undefined> {
  return (await findSecretEntry(store, secretRef)) as PinHash | undefined;
}

export async function readMemberSecrets(
  store: SecretStore,
  { secretRef }: FamilyMember,
): Promise<MemberSecrets | undefined> {
  return (await findSecretEntry(store, secretRef)) as MemberSecrets | undefined;
}
