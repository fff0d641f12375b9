/** A mistake in the command line or the environment, found before any request is sent. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
}
