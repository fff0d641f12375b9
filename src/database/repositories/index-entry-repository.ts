import { and, eq, inArray, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';

import type { Queryable } from '../database';
import { type IndexedState, indexEntries, type IndexEntry } from '../schema/index-entries';
import type { Service } from '../schema/services';

/** The number of entries in one statement. Encoding or parsing that many takes a few milliseconds. */
export const ENTRY_BATCH_SIZE = 250;

/** One service's entries, as its selected viewer sees them. */
export type IndexScope = Pick<Service, 'id' | 'viewerId'>;

/** The external ids of a title, a service's own id for it, or both. */
export type EntryReference = Partial<Pick<IndexEntry, 'tmdbId' | 'tvdbId' | 'imdbId' | 'serviceId' | 'itemId'>>;

function getStoredViewerId({ viewerId }: IndexScope): string {
  return viewerId ?? '';
}

export function matchScope(scope: IndexScope): SQL | undefined {
  return and(eq(indexEntries.serviceId, scope.id), eq(indexEntries.viewerId, getStoredViewerId(scope)));
}

/** A subquery that passes any number of values as one parameter. */
function selectValues(values: (string | number)[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

async function insertEntries(
  database: Queryable,
  scope: IndexScope,
  entries: IndexEntry[],
  conflictAction: SQL,
): Promise<number> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  const writtenRows = await database.values(sql`
    insert into ${indexEntries} (service_id, viewer_id, item_id, entry)
    select ${scope.id}, ${getStoredViewerId(scope)}, value ->> 'itemId', value
    from json_each(${JSON.stringify(entries)}) where true
    on conflict ${conflictAction}
    returning 1`);
  return writtenRows.length;
}

/** Writes the entries that are new or differ from the stored ones, and returns their number. */
export function upsertEntries(database: Queryable, scope: IndexScope, entries: IndexEntry[]): Promise<number> {
  const updateIfChanged = sql`do update set entry = excluded.entry where entry <> excluded.entry`;
  return insertEntries(database, scope, entries, updateIfChanged);
}

/** Writes the entries that are new, and returns their number. */
export function insertNewEntries(database: Queryable, scope: IndexScope, entries: IndexEntry[]): Promise<number> {
  return insertEntries(database, scope, entries, sql`do nothing`);
}

export async function updateEntryState(
  database: Queryable,
  scope: IndexScope,
  itemId: string,
  state: IndexedState,
): Promise<void> {
  await database
    .update(indexEntries)
    .set({ entry: sql`json_patch(${indexEntries.entry}, ${JSON.stringify(state)})` })
    .where(and(matchScope(scope), eq(indexEntries.itemId, itemId)));
}

export async function deleteEntry(database: Queryable, scope: IndexScope, itemId: string): Promise<void> {
  await database.delete(indexEntries).where(and(matchScope(scope), eq(indexEntries.itemId, itemId)));
}

/** Deletes the entries of every viewer. */
export async function deleteServiceEntries(database: Queryable, serviceId: string): Promise<void> {
  await database.delete(indexEntries).where(eq(indexEntries.serviceId, serviceId));
}

/** Deletes every entry whose id is not in `keptItemIds`, and returns their number. */
export async function deleteOtherEntries(
  database: Queryable,
  scope: IndexScope,
  keptItemIds: string[],
): Promise<number> {
  const deletedRows = await database
    .delete(indexEntries)
    .where(and(matchScope(scope), notInArray(indexEntries.itemId, selectValues(keptItemIds))))
    .returning({ itemId: indexEntries.itemId });
  return deletedRows.length;
}

/** `lastItemId` is the next call's `afterItemId`, or null at the end. */
async function readEntryBatch(
  database: Queryable,
  scope: IndexScope,
  afterItemId: string,
): Promise<{ entries: IndexEntry[]; lastItemId: string | null }> {
  // Drizzle's builder takes half as long for this subquery as parsing its result does.
  const [batch] = await database.values<[string | null, string | null]>(sql`
    select group_concat(entry), max(item_id)
    from (
      select item_id, entry from ${indexEntries}
      where ${matchScope(scope)} and item_id > ${afterItemId}
      order by item_id limit ${ENTRY_BATCH_SIZE})`);
  const [joinedEntries, lastItemId = null] = batch ?? [];
  return { entries: JSON.parse(`[${joinedEntries ?? ''}]`) as IndexEntry[], lastItemId };
}

/** `JSON.parse` allocates each occurrence of the service's id separately: 1 MB for 10,000 entries. */
function internServiceId(entry: IndexEntry, serviceId: string): void {
  entry.serviceId = serviceId;
  if (entry.poster?.kind === 'service') {
    entry.poster.serviceId = serviceId;
  }
}

export async function listEntries(database: Queryable, scope: IndexScope): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  let batch = await readEntryBatch(database, scope, '');
  while (batch.lastItemId !== null) {
    batch.entries.forEach((entry) => internServiceId(entry, scope.id));
    entries.push(...batch.entries);
    batch = await readEntryBatch(database, scope, batch.lastItemId);
  }
  return entries;
}

/** Returns the entries, of either media type, that share an id with one of `references`, in the order of `scopes`. */
export async function listMatchingEntries(
  database: Queryable,
  scopes: IndexScope[],
  references: EntryReference[],
): Promise<IndexEntry[]> {
  const matchId = (idName: Exclude<keyof EntryReference, 'serviceId'>, candidates = references): SQL =>
    inArray(indexEntries[idName], selectValues(compact(candidates.map((reference) => reference[idName]))));
  const matchOwnItem = (scope: IndexScope): SQL | undefined => {
    const ownReferences = references.filter(({ serviceId }) => serviceId === scope.id);
    return and(matchScope(scope), matchId('itemId', ownReferences));
  };

  // With a scope around the whole condition, SQLite would scan that scope instead of using the ids' indexes.
  const rows = await database
    .select({ serviceId: indexEntries.serviceId, viewerId: indexEntries.viewerId, entry: indexEntries.entry })
    .from(indexEntries)
    .where(or(matchId('tmdbId'), matchId('tvdbId'), matchId('imdbId'), ...scopes.map(matchOwnItem)));
  return scopes
    .flatMap((scope) => rows.filter((row) => row.serviceId === scope.id && row.viewerId === getStoredViewerId(scope)))
    .map(({ entry }) => entry);
}

export async function listEntriesByName(
  database: Queryable,
  scope: IndexScope,
  searchText: string,
): Promise<IndexEntry[]> {
  const rows = await database
    .select({ entry: indexEntries.entry })
    .from(indexEntries)
    .where(and(matchScope(scope), eq(indexEntries.searchText, searchText)));
  return rows.map(({ entry }) => entry);
}
