/** Returns a function that calls `fetchValue` until it succeeds, and from then on returns that result. */
export function memoizeSuccess<Value>(fetchValue: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;

  return () => {
    result ??= fetchValue().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
