import type { BasicCredentials } from '@media-control/services/http/basic-auth';
import { attemptAsync } from 'es-toolkit';

import type { Runtime } from '@/connections/runtime';
import { readDeviceValue } from '@/database/repositories/device-value-repository';
import type { ServiceAddress } from '@/database/schema/services';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import type { EncryptionKey } from '../format/encryption-key';

const SECRET_KEY = 'sync-configuration';

export interface WebDavBackend extends BasicCredentials {
  type: 'webdav';
  address: ServiceAddress;
}

export type SyncBackend = WebDavBackend | { type: 'companion'; serviceId: string };

/** Exists while sync is on, in the secure store only. The passphrase itself is not kept. */
export interface SyncConfiguration {
  backend: SyncBackend;
  key: EncryptionKey;
}

/** An entry that cannot be decrypted, as after restoring a system backup, means that sync is off. */
export async function readSyncConfiguration({ platform, database }: Runtime): Promise<SyncConfiguration | undefined> {
  // The iOS keychain outlives the app. After a reinstall, the key would fetch every credential without a PIN or passphrase.
  if ((await readDeviceValue(database, 'syncOutcome')) === undefined) {
    return undefined;
  }
  const [, json] = await attemptAsync(() => platform.secretStore.readSecret(SECRET_KEY));
  return json === null ? undefined : (JSON.parse(json) as SyncConfiguration);
}

export function writeSyncConfiguration(store: SecretStore, configuration: SyncConfiguration): Promise<void> {
  return store.writeSecret(SECRET_KEY, JSON.stringify(configuration));
}

export function deleteSyncConfiguration(store: SecretStore): Promise<void> {
  return store.deleteSecret(SECRET_KEY);
}
