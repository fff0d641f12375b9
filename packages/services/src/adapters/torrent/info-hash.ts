import { ServiceError } from '../../http/service-error';

const HEXADECIMAL_PATTERN = /^[\da-f]+$/i;

/** Refuses the values that a client reads as many torrents: none, "all", "recently-active" or a list. */
export function parseInfoHash(downloadId = ''): string {
  if (!HEXADECIMAL_PATTERN.test(downloadId)) {
    throw new ServiceError('rejected', `downloadId must be one info hash; got "${downloadId}"`);
  }
  return downloadId.toLowerCase();
}
