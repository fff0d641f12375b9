/** Returns a function that reuses the result of `read` for the same arguments for `maxAgeMs`. A failure is not kept. */
export function cacheResults<Arguments extends (string | number)[], Result>(
  read: (...args: Arguments) => Promise<Result>,
  maxAgeMs: number,
): (...args: Arguments) => Promise<Result> {
  const entries = new Map<string, { result: Result; expiresAtMs: number }>();

  return async (...args) => {
    const key = JSON.stringify(args);
    const entry = entries.get(key);
    if (entry && Date.now() < entry.expiresAtMs) {
      return entry.result;
    }
    const result = await read(...args);
    entries.set(key, { result, expiresAtMs: Date.now() + maxAgeMs });
    return result;
  };
}
