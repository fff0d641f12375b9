import type { SyncStore } from '@media-control/services/model/sync-store';

import type { Runtime } from '@/connections/runtime';

import { trustCurrentNetwork } from '../backend/backend-network';
import { openWebDavStore, runWithSyncStore } from '../backend/run-with-sync-store';
import { createKey, deriveKey, type EncryptionKey } from '../format/encryption-key';
import { parseEnvelope } from '../format/envelope';
import { decryptDocument, encryptDocument } from '../format/sync-document';
import { SyncError } from '../sync-error';
import { exchangeRecords } from './exchange-records';
import { mergeIntoDevice, prepareFirstSync } from './replica';
import { type SyncBackend, writeSyncConfiguration } from './sync-configuration';

export interface SyncSetup {
  backend: SyncBackend;
  passphrase: string;
  /** Overwrites a blob that cannot be opened with this device's records. */
  replacesBlob?: boolean;
}

/** Runs the first sync with `store`, and resolves to the key for the later ones. */
export async function joinStore(runtime: Runtime, store: SyncStore, passphrase: string): Promise<EncryptionKey> {
  const { cryptography } = runtime.platform;
  const blob = await store.getBlob();
  const envelope = blob && parseEnvelope(blob.text);
  const key = await (envelope
    ? deriveKey(cryptography, passphrase, envelope.kdf)
    : createKey(cryptography, passphrase));
  await prepareFirstSync(runtime, envelope ? decryptDocument(envelope, key).records : {});
  await exchangeRecords(runtime, store, key);
  return key;
}

async function replaceBlob(runtime: Runtime, store: SyncStore, passphrase: string): Promise<EncryptionKey> {
  const { cryptography } = runtime.platform;
  const key = await createKey(cryptography, passphrase);
  await prepareFirstSync(runtime, {});
  const text = encryptDocument(cryptography, await mergeIntoDevice(runtime, {}), key);
  const blob = await store.getBlob();
  if ((await store.putBlob({ text, expectedRevision: blob?.revision })) === 'conflict') {
    throw new SyncError('writeConflict', 'The blob changed while it was being replaced');
  }
  return key;
}

/** Checks the server and syncs once. The configuration is saved only if both succeed. */
export async function enableSync(runtime: Runtime, { backend, passphrase, replacesBlob }: SyncSetup): Promise<void> {
  const { platform } = runtime;
  if (backend.type === 'webdav') {
    await openWebDavStore(platform, backend).checkConditionalWrites(platform.generateUuid());
  }
  const setUpStore = replacesBlob ? replaceBlob : joinStore;
  const key = await runWithSyncStore(runtime, backend, (store) => setUpStore(runtime, store, passphrase));
  await trustCurrentNetwork(runtime, backend);
  await writeSyncConfiguration(runtime, { backend, key });
}
