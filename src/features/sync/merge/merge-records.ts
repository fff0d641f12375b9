import { pickBy } from 'es-toolkit/object/pickBy';

import type { RecordSet, SyncRecord } from '../format/sync-document';

/**
 * A total order on the versions of one record. A deletion outranks every edit, however late, so only a version with a
 * later `createdAtMs` replaces a tombstone.
 */
function hasPrecedence(record: SyncRecord, other: SyncRecord): boolean {
  if (record.createdAtMs !== other.createdAtMs) {
    return record.createdAtMs > other.createdAtMs;
  }
  if ((record.value === null) !== (other.value === null)) {
    return record.value === null;
  }
  if (record.modifiedAtMs !== other.modifiedAtMs) {
    return record.modifiedAtMs > other.modifiedAtMs;
  }
  return record.editId > other.editId;
}

/** The records of `candidates` that `records` lacks, or has in an outranked version. */
export function selectNewerRecords(candidates: RecordSet, records: RecordSet): RecordSet {
  return pickBy(candidates, (candidate, key) => !records[key] || hasPrecedence(candidate, records[key])) as RecordSet;
}

/** Of two copies of one version, that of `first` is kept. */
export function mergeRecords(first: RecordSet, second: RecordSet): RecordSet {
  return { ...first, ...selectNewerRecords(second, first) };
}
