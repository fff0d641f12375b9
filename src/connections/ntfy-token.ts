import { attemptAsync } from 'es-toolkit';

import type { SecretStore } from '@/platform/secret-store/secret-store';

export function getNtfyTokenKey(profileId: string): string {
  return `ntfy-token.${profileId}`;
}

/** Undefined also when the token cannot be decrypted, as after restoring a device backup. */
export async function readNtfyToken(store: SecretStore, profileId: string): Promise<string | undefined> {
  const [, token] = await attemptAsync(() => store.readSecret(getNtfyTokenKey(profileId)));
  return token ?? undefined;
}

export function writeNtfyToken(store: SecretStore, profileId: string, token: string | undefined): Promise<void> {
  const key = getNtfyTokenKey(profileId);
  return token === undefined ? store.deleteSecret(key) : store.writeSecret(key, token);
}
