import type { BasicCredentials } from '@media-control/services/http/basic-auth';

import type { Runtime } from '@/connections/runtime';
import { findSecretEntry, runSecretTransaction } from '@/connections/secret-entries';
import { deleteDeviceValue, readDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';
import type { ServiceAddress } from '@/database/schema/services';

import type { EncryptionKey } from '../format/encryption-key';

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
  const secretRef = await readDeviceValue(database, 'syncSecretRef');
  return (await findSecretEntry(platform.secretStore, secretRef)) as SyncConfiguration | undefined;
}

/** Also replaces the outcome of the previous configuration, such as a refused credential, with a successful sync. */
export function writeSyncConfiguration(runtime: Runtime, configuration: SyncConfiguration): Promise<void> {
  return runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    await writeDeviceValue(transaction, 'syncSecretRef', await createSecretEntry(configuration));
    await writeDeviceValue(transaction, 'syncOutcome', { lastSyncedAtMs: Date.now() });
  });
}

export function deleteSyncConfiguration(runtime: Runtime): Promise<void> {
  return runSecretTransaction(runtime, ({ transaction }) => deleteDeviceValue(transaction, 'syncSecretRef'));
}
