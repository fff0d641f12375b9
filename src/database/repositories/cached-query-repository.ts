import { and, desc, eq, inArray, lte, notInArray, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { cachedQueries, type CachedQuery, type CachedQueryKey } from '../schema/cached-queries';

/** Increase this when a released build would misread cached model objects. Rows of another version are ignored. */
const MODEL_VERSION = 1;

/** How many parameter sets one service's query keeps, such as the titles that were opened last. */
const MAX_ROWS_PER_QUERY = 60;

/** How many of them `listCachedQueries` returns. */
export const LISTED_ROWS_PER_QUERY = 10;

const hasCurrentVersion = eq(cachedQueries.modelVersion, MODEL_VERSION);

/** Returns the newest rows of each service's queries. */
export function listCachedQueries(database: Queryable, serviceIds: string[]): Promise<CachedQuery[]> {
  const { serviceId, name, fetchedAtMs } = cachedQueries;
  const rankedRows = database
    .select({
      rowId: sql`rowid`.as('row_id'),
      rank: sql`row_number() over (partition by ${serviceId}, ${name} order by ${fetchedAtMs} desc)`.as('rank'),
    })
    .from(cachedQueries)
    .where(and(inArray(serviceId, serviceIds), hasCurrentVersion))
    .as('ranked_rows');
  const newestRowIds = database
    .select({ rowId: rankedRows.rowId })
    .from(rankedRows)
    .where(lte(rankedRows.rank, LISTED_ROWS_PER_QUERY));
  return database
    .select()
    .from(cachedQueries)
    .where(inArray(sql`rowid`, newestRowIds));
}

export async function findCachedQuery(database: Queryable, key: CachedQueryKey): Promise<CachedQuery | undefined> {
  const { serviceId, name, parameters } = cachedQueries;
  const [row] = await database
    .select()
    .from(cachedQueries)
    .where(and(eq(serviceId, key.serviceId), eq(name, key.name), eq(parameters, key.parameters), hasCurrentVersion));
  return row;
}

export async function deleteCachedQueries(database: Queryable, serviceId: string): Promise<void> {
  await database.delete(cachedQueries).where(eq(cachedQueries.serviceId, serviceId));
}

export async function upsertCachedQuery(database: Queryable, query: CachedQuery): Promise<void> {
  const { serviceId, name, parameters, fetchedAtMs } = cachedQueries;
  const row = { ...query, modelVersion: MODEL_VERSION };
  await database
    .insert(cachedQueries)
    .values(row)
    .onConflictDoUpdate({ target: [serviceId, name, parameters], set: row });

  const isSameQuery = and(eq(serviceId, query.serviceId), eq(name, query.name));
  const newestParameters = database
    .select({ parameters })
    .from(cachedQueries)
    .where(isSameQuery)
    .orderBy(desc(fetchedAtMs))
    .limit(MAX_ROWS_PER_QUERY);
  await database.delete(cachedQueries).where(and(isSameQuery, notInArray(parameters, newestParameters)));
}
