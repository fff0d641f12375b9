import { forEachAsync } from 'es-toolkit/array/forEachAsync';

/**
 * Maps at most `concurrency` items at a time. Unlike es-toolkit's `mapAsync`, it starts no further item after a
 * failure and rejects only when the running ones have settled, so no request outlives the call.
 */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
  concurrency: number,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];

  async function recordResult(item: Item, index: number): Promise<void> {
    if (errors.length > 0) {
      return;
    }
    try {
      results[index] = await mapItem(item);
    } catch (error) {
      errors.push(error);
    }
  }

  await forEachAsync(items, recordResult, { concurrency });
  if (errors.length > 0) {
    throw errors[0];
  }
  return results;
}
