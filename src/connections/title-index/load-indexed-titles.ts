import { mapInSlices } from '@media-control/services/parsing/map-in-slices';
import { memoize } from 'es-toolkit/function/memoize';

import type { Queryable } from '@/database/database';
import { type IndexScope, listEntries } from '@/database/repositories/index-entry-repository';

import { groupEntriesByTitle } from './group-entries';
import { type IndexedTitle, mergeEntries } from './indexed-title';

/** Reads the stored entries and joins them into one record per title. An earlier scope's details win. */
export async function loadIndexedTitles(database: Queryable, scopes: IndexScope[]): Promise<IndexedTitle[]> {
  const entries = await Promise.all(scopes.map((scope) => listEntries(database, scope)));
  const groups = await groupEntriesByTitle(entries.flat());
  // Thousands of titles have equal lists of genres and of services, and can share one array.
  const internList = memoize((values: string[]) => values, { getCacheKey: (values: string[]) => values.join('\n') });
  return mapInSlices(groups, (group) => mergeEntries(group, internList));
}
