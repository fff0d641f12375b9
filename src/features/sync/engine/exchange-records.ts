import type { SyncStore } from '@media-control/services/model/sync-store';
import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';

import type { Runtime } from '@/connections/runtime';

import type { EncryptionKey } from '../format/encryption-key';
import { parseEnvelope } from '../format/envelope';
import { decryptDocument, encryptDocument } from '../format/sync-document';
import { selectNewerRecords } from '../merge/merge-records';
import { SyncError } from '../sync-error';
import { mergeIntoDevice } from './replica';

const MAX_ATTEMPT_COUNT = 4;

/** Reads, merges and, if the server lacks anything, writes. Starts again when another device has written meanwhile. */
export async function exchangeRecords(runtime: Runtime, store: SyncStore, key: EncryptionKey): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const blob = await store.getBlob();
    const remoteRecords = blob ? decryptDocument(parseEnvelope(blob.text), key).records : {};
    const mergedRecords = await mergeIntoDevice(runtime, remoteRecords);
    if (blob && isEmptyObject(selectNewerRecords(mergedRecords, remoteRecords))) {
      return;
    }
    const text = encryptDocument(runtime.platform.cryptography, mergedRecords, key);
    if ((await store.putBlob({ text, expectedRevision: blob?.revision })) === 'stored') {
      return;
    }
  }
  throw new SyncError('writeConflict', `The conditional write failed ${MAX_ATTEMPT_COUNT} times`);
}
