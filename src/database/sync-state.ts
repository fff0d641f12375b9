/** The last known version of one synced record. It has a digest instead of the value, which can contain secrets. */
export interface JournalEntry {
  createdAtMs: number;
  modifiedAtMs: number;
  editId: string;
  /** Null after the record was deleted. */
  digest: string | null;
}

/** By record key. */
export type Journal = Record<string, JournalEntry>;

export interface StoredJournal {
  /** Identifies the key with which the digests were computed. */
  keyDigest: string;
  journal: Journal;
}

export interface SyncOutcome {
  lastSyncedAtMs?: number;
  /** The WebDAV server refused the credential. It receives no request until sync is set up again. */
  isCredentialRefused?: boolean;
}
