export const MAX_BLOB_SIZE_BYTES = 20_000_000;

export interface SyncBlob {
  text: string;
  /** Opaque. It changes with every write. */
  revision: string;
}

/** Holds one encrypted blob for all of a user's devices. */
export interface SyncStore {
  /** Resolves to undefined before the first write. */
  getBlob(): Promise<SyncBlob | undefined>;
  /** Writes only if the stored revision is `expectedRevision` or, without that, only if no blob exists. */
  putBlob(parameters: { text: string; expectedRevision?: string }): Promise<'stored' | 'conflict'>;
}
