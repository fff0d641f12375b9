import { z } from '@media-control/tree-shaken/zod';
import { attempt } from 'es-toolkit/util/attempt';

import type { Cryptography } from '@/platform/cryptography/cryptography';

import { SyncError } from '../sync-error';
import type { EncryptionKey } from './encryption-key';
import { decryptEnvelope, encryptEnvelope, type Envelope } from './envelope';

/** The range of `Date`. */
const instantSchema = z.int().min(0).max(8.64e15);

const syncRecordSchema = z.object({
  /** When the record was added, added again after a deletion, or restored. */
  createdAtMs: instantSchema,
  modifiedAtMs: instantSchema,
  /** Random, and new with every edit. */
  editId: z.string(),
  /** Null in a tombstone. The record's kind validates the rest. */
  value: z.record(z.string(), z.unknown()).nullable(),
});

const syncDocumentSchema = z.object({
  savedAtMs: instantSchema,
  /** By `<kind>/<id>`. */
  records: z.record(z.string().includes('/'), syncRecordSchema),
});

/** The plaintext of an envelope. */
export type SyncDocument = z.infer<typeof syncDocumentSchema>;

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type RecordValue = NonNullable<SyncRecord['value']>;

export type RecordSet = SyncDocument['records'];

export function encryptDocument(cryptography: Cryptography, records: RecordSet, key: EncryptionKey): string {
  return encryptEnvelope(cryptography, JSON.stringify({ savedAtMs: Date.now(), records } satisfies SyncDocument), key);
}

export function decryptDocument(envelope: Envelope, key: EncryptionKey): SyncDocument {
  const plaintext = decryptEnvelope(envelope, key);
  const [, syncDocument] = attempt(() => syncDocumentSchema.parse(JSON.parse(plaintext)));
  if (!syncDocument) {
    throw new SyncError('damaged', 'The plaintext does not match its schema');
  }
  return syncDocument;
}
