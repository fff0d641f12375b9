import { isEqual } from 'es-toolkit/predicate/isEqual';

import { readDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';
import type { Journal } from '@/database/sync-state';

import type { RecordSet } from '../format/sync-document';
import { createJournal } from '../merge/detect-changes';
import type { TransactionContext } from './record-transaction';

/** A journal that a system backup has copied from another device is ignored: every record would look edited. */
export async function readJournal({ transaction, computeDigest }: TransactionContext): Promise<Journal> {
  const stored = await readDeviceValue(transaction, 'syncJournal');
  return stored?.keyDigest === computeDigest({}) ? stored.journal : {};
}

export function writeJournal({ transaction, computeDigest }: TransactionContext, journal: Journal): Promise<void> {
  return writeDeviceValue(transaction, 'syncJournal', { keyDigest: computeDigest({}), journal });
}

/** Stores the versions of `records`. Resolves to whether any of them was new. */
export async function updateJournal(context: TransactionContext, records: RecordSet): Promise<boolean> {
  const journal = await readJournal(context);
  const updatedJournal = { ...journal, ...createJournal(records, context) };
  const hasChanged = !isEqual(updatedJournal, journal);
  if (hasChanged) {
    await writeJournal(context, updatedJournal);
  }
  return hasChanged;
}
