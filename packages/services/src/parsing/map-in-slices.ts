import { delay } from 'es-toolkit/promise/delay';

const SLICE_DURATION_MS = 8;

/** Maps a long array without blocking the JavaScript thread. A row that maps to undefined is left out. */
export async function mapInSlices<Row, Result>(
  rows: readonly Row[],
  mapRow: (row: Row) => Result | undefined,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;
  for (const row of rows) {
    const result = mapRow(row);
    if (result !== undefined) {
      results.push(result);
    }
    if (Date.now() >= sliceEndMs) {
      await delay(0);
      sliceEndMs = Date.now() + SLICE_DURATION_MS;
    }
  }
  return results;
}
