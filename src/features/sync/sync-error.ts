export type SyncErrorKind =
  'wrongPassphrase' | 'foreignFile' | 'damaged' | 'tooLarge' | 'newerFormat' | 'writeConflict' | 'companionMissing';

/** A failure of sync or of a backup, other than one of a request. `message` contains no user data. */
export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly kind: SyncErrorKind;

  constructor(kind: SyncErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export function isWrongPassphrase(error: unknown): boolean {
  return error instanceof SyncError && error.kind === 'wrongPassphrase';
}
