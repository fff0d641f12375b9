export type ExpiringCache<Value> = (key: string, loadValue: () => Promise<Value>) => Promise<Value>;

/** Returns a function that calls `loadValue` at most once per key and `lifetimeMs`. A failure is not kept. */
export function createExpiringCache<Value>(lifetimeMs: number): ExpiringCache<Value> {
  const entries = new Map<string, { value: Promise<Value>; expiresAtMs: number }>();

  function deleteExpiredEntries(): void {
    const nowMs = Date.now();
    for (const [key, { expiresAtMs }] of entries) {
      if (expiresAtMs <= nowMs) {
        entries.delete(key);
      }
    }
  }

  return async (key, loadValue) => {
    deleteExpiredEntries();
    const entry = entries.get(key) ?? { value: loadValue(), expiresAtMs: Date.now() + lifetimeMs };
    entries.set(key, entry);
    try {
      return await entry.value;
    } catch (error) {
      entries.delete(key);
      throw error;
    }
  };
}
