import type { MemberSignIn } from '@media-control/services/model/member-accounts';
import { attemptAsync } from 'es-toolkit';

import type { SecretStore } from '@/platform/secret-store/secret-store';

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

/** The part of an owner's family that lives in the secure store. */
export interface FamilySecrets {
  pinHash?: PinHash;
  /** By member id. */
  members: Record<string, MemberSecrets>;
}

export function getFamilySecretsKey(profileId: string): string {
  return `family.${profileId}`;
}

/** The result is empty when the secrets are gone or cannot be decrypted, as after restoring a device backup. */
export async function readFamilySecrets(store: SecretStore, profileId: string): Promise<FamilySecrets> {
  const [, json] = await attemptAsync(() => store.readSecret(getFamilySecretsKey(profileId)));
  return json === null ? { members: {} } : (JSON.parse(json) as FamilySecrets);
}

export async function updateFamilySecrets(
  store: SecretStore,
  profileId: string,
  getNewSecrets: (secrets: FamilySecrets) => FamilySecrets,
): Promise<void> {
  const secrets = getNewSecrets(await readFamilySecrets(store, profileId));
  await store.writeSecret(getFamilySecretsKey(profileId), JSON.stringify(secrets));
}
