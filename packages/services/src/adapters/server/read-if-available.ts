import { hasErrorKind } from '../../http/service-error';

/** Resolves to undefined when the credential or the server's version does not allow a supplementary read. */
export async function readIfAvailable<Result>(read: Promise<Result>): Promise<Result | undefined> {
  try {
    return await read;
  } catch (error) {
    if (hasErrorKind(error, 'forbidden', 'rejected')) {
      return undefined;
    }
    throw error;
  }
}
