import { chunk } from 'es-toolkit/array/chunk';

import type { Queryable } from '@/database/database';
import {
  deleteOtherEntries,
  ENTRY_BATCH_SIZE,
  type IndexScope,
  upsertEntries,
} from '@/database/repositories/index-entry-repository';

import { createIndexEntry, type IndexableTitle } from './index-entry';

/**
 * Makes a service's entries equal to `titles`, and returns the number of changed rows.
 * Each statement is atomic and deletion comes last, so an interruption leaves every title with its old or its new entry.
 * One transaction would block every other use of the database until the last batch.
 */
export async function replaceEntries(
  database: Queryable,
  scope: IndexScope,
  titles: IndexableTitle[],
): Promise<number> {
  let writtenRowCount = 0;
  for (const batch of chunk(titles, ENTRY_BATCH_SIZE)) {
    writtenRowCount += await upsertEntries(database, scope, batch.map(createIndexEntry));
  }
  const itemIds = titles.map(({ itemId }) => itemId);
  return writtenRowCount + (await deleteOtherEntries(database, scope, itemIds));
}
