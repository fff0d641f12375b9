import { createExpiringCache } from '../container-host/expiring-cache';

/** Returns a function that reuses the result of `read` for the same arguments for `maxAgeMs`. A failure is not kept. */
export function cacheResults<Arguments extends (string | number)[], Result>(
  read: (...args: Arguments) => Promise<Result>,
  maxAgeMs: number,
): (...args: Arguments) => Promise<Result> {
  const getCachedResult = createExpiringCache<Result>(maxAgeMs);
  return (...args) => getCachedResult(JSON.stringify(args), () => read(...args));
}
