import { identity } from 'es-toolkit/function/identity';

import { createIndexEntry, type IndexableTitle } from '@/connections/title-index/index-entry';
import { type IndexedTitle, mergeEntries } from '@/connections/title-index/indexed-title';
import type { IndexEntry } from '@/database/schema/index-entries';

export function createEntry(overrides: Partial<IndexableTitle> = {}): IndexEntry {
  return createIndexEntry({
    serviceId: 'service-1',
    itemId: '1',
    mediaType: 'movie',
    name: 'Fathom Song',
    genres: [],
    ...overrides,
  });
}

/** Joins one entry for each of `entryOverrides` into a title. */
export function createIndexedTitle(...entryOverrides: Partial<IndexableTitle>[]): IndexedTitle {
  return mergeEntries(entryOverrides.map(createEntry), identity);
}
