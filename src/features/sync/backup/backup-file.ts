import { lightFormat } from 'date-fns/lightFormat';

import { leaveSampleMode } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import type { Cryptography } from '@/platform/cryptography/cryptography';
import type { TextFile } from '@/platform/sharing/share-text-file';

import { readJournal, updateJournal } from '../engine/journal';
import { runRecordTransaction, type TransactionContext } from '../engine/record-transaction';
import { reloadAppState } from '../engine/reload-app-state';
import { createKey, deriveKey } from '../format/encryption-key';
import type { Envelope } from '../format/envelope';
import { decryptDocument, encryptDocument, type RecordSet } from '../format/sync-document';
import { createRecord } from '../merge/detect-changes';
import { listDeviceRecords, parseRecords, removeOrphans } from '../records/device-records';
import type { DeviceRecord } from '../records/record-kind';
import type { RecordKindName } from '../records/record-kinds';
import { SyncError } from '../sync-error';

/** The validated content of a backup file. */
export interface Backup {
  savedAtMs: number;
  /** Parents first. */
  records: DeviceRecord<RecordKindName>[];
}

async function createVersions(context: TransactionContext, records: DeviceRecord[]): Promise<RecordSet> {
  const journal = await readJournal(context);
  return Object.fromEntries(records.map(({ key, value }) => [key, createRecord(value, journal[key], context)]));
}

export async function createBackupFile(runtime: Runtime, passphrase: string): Promise<TextFile> {
  const { cryptography } = runtime.platform;
  const records = await runRecordTransaction(runtime, async (context) => {
    const completeRecords = (await listDeviceRecords(context)).filter(({ isComplete }) => isComplete);
    return createVersions(context, completeRecords);
  });
  return {
    fileName: `media-control-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: encryptDocument(cryptography, records, await createKey(cryptography, passphrase)),
  };
}

/** Decrypts and validates a backup, or a copy of the sync blob. Rejects unless every record can be restored. */
export async function openBackup(cryptography: Cryptography, envelope: Envelope, passphrase: string): Promise<Backup> {
  const syncDocument = decryptDocument(envelope, await deriveKey(cryptography, passphrase, envelope.kdf));
  const valueCount = Object.values(syncDocument.records).filter(({ value }) => value !== null).length;
  const records = parseRecords(syncDocument.records);
  // The content is authenticated, so a value that fails validation was written by an app that knows more.
  if (records.length < valueCount) {
    throw new SyncError('newerFormat', `Only ${records.length} of ${valueCount} records are valid`);
  }
  return { savedAtMs: syncDocument.savedAtMs, records: removeOrphans(records) };
}

/** Writes every record or none, and deletes nothing. Each counts as newly created, so it outranks older tombstones. */
export async function restoreBackup(runtime: Runtime, { records }: Backup): Promise<void> {
  await runRecordTransaction(runtime, async (context) => {
    for (const record of records) {
      await record.writeValue(context);
    }
    await updateJournal(context, await createVersions(context, records));
  });
  if (runtime.store.getState().activeProfile?.isSample) {
    await leaveSampleMode(runtime);
  }
  await reloadAppState(runtime);
}
