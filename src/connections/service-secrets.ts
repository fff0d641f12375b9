import { type BasicCredentials, formatBasicAuthorization } from '@media-control/services/http/basic-auth';
import type { HttpHeaders } from '@media-control/services/http/http-transport';
import type { Credentials } from '@media-control/services/model/service-definition';

import type { SecretStore } from '@/platform/secret-store/secret-store';

import { findSecretEntry, overwriteSecretEntry } from './secret-entries';

export interface ProxySecrets {
  customHeaders?: HttpHeaders;
  proxyCredentials?: BasicCredentials;
}

/** The part of a service that is stored only in the secure store. */
export interface ServiceSecrets extends ProxySecrets {
  credentials: Credentials;
  /** `publicKey` is known only for a key that the app generated. */
  sshKey?: { privateKey: string; publicKey?: string; passphrase?: string };
  /** The cookie or token of the last login. */
  session?: string;
}

/** Resolves to undefined when the secrets are missing or cannot be decrypted, as after restoring a device backup. */
export async function readServiceSecrets(store: SecretStore, secretRef: string): Promise<ServiceSecrets | undefined> {
  return (await findSecretEntry(store, secretRef)) as ServiceSecrets | undefined;
}

/** Does nothing when the secrets were deleted while the login was under way. */
export async function updateStoredSession(store: SecretStore, secretRef: string, session: string): Promise<void> {
  const secrets = await readServiceSecrets(store, secretRef);
  if (secrets) {
    await overwriteSecretEntry(store, secretRef, { ...secrets, session });
  }
}

export function getProxyHeaders({ customHeaders, proxyCredentials }: ProxySecrets): HttpHeaders {
  return { ...customHeaders, ...(proxyCredentials && { authorization: formatBasicAuthorization(proxyCredentials) }) };
}
