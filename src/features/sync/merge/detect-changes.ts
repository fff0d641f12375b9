import { mapValues } from 'es-toolkit/object/mapValues';

import type { Journal, JournalEntry } from '@/database/sync-state';

import type { RecordSet, RecordValue, SyncRecord } from '../format/sync-document';

export interface EditContext {
  nowMs: number;
  editId: string;
  computeDigest: (value: RecordValue) => string;
}

/** Returns a version that outranks `previous` and its tombstone, even if this device's clock is behind. */
export function createRecord(
  value: RecordValue,
  previous: Pick<SyncRecord, 'createdAtMs'> | undefined,
  { nowMs, editId }: EditContext,
): SyncRecord {
  return { createdAtMs: Math.max(nowMs, (previous?.createdAtMs ?? 0) + 1), modifiedAtMs: nowMs, editId, value };
}

function getCurrentRecord(entry: JournalEntry, value: RecordValue | null, context: EditContext): SyncRecord {
  const { digest, ...version } = entry;
  if (digest === (value && context.computeDigest(value))) {
    return { ...version, value };
  }
  if (digest === null && value) {
    return createRecord(value, entry, context);
  }
  return { ...version, modifiedAtMs: Math.max(context.nowMs, entry.modifiedAtMs + 1), editId: context.editId, value };
}

/** Versions the device's `values`: one that differs from `journal` is an edit, and a missing one a deletion. */
export function detectChanges(journal: Journal, values: Record<string, RecordValue>, context: EditContext): RecordSet {
  return {
    ...mapValues(values, (value) => createRecord(value, undefined, context)),
    ...mapValues(journal, (entry, key) => getCurrentRecord(entry, values[key] ?? null, context)),
  };
}

export function createJournal(records: RecordSet, { computeDigest }: EditContext): Journal {
  return mapValues(records, ({ value, ...version }) => ({ ...version, digest: value && computeDigest(value) }));
}
