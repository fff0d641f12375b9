import type { MediaType } from '@media-control/services/model/title';

import type { Queryable } from '@/database/database';
import {
  type EntryReference,
  type IndexScope,
  listMatchingEntries,
} from '@/database/repositories/index-entry-repository';
import type { IndexEntry } from '@/database/schema/index-entries';

export interface TitleReference extends EntryReference {
  mediaType: MediaType;
}

/** Returns one title's entries in the order of `scopes`. The ids of each entry found are followed in turn. */
export async function findTitleEntries(
  database: Queryable,
  scopes: IndexScope[],
  reference: TitleReference,
): Promise<IndexEntry[]> {
  async function expandEntries(knownEntries: IndexEntry[]): Promise<IndexEntry[]> {
    const matches = await listMatchingEntries(database, scopes, [reference, ...knownEntries]);
    const entries = matches.filter(({ mediaType }) => mediaType === reference.mediaType);
    return entries.length > knownEntries.length ? expandEntries(entries) : entries;
  }

  return expandEntries([]);
}
