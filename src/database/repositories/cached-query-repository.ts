import { and, desc, eq, inArray, notInArray } from 'drizzle-orm';

import type { Queryable } from '../database';
import { cachedQueries, type CachedQuery } from '../schema/cached-queries';

/** Increase this when a released build would misread cached model objects. Rows of another version are ignored. */
const MODEL_VERSION = 1;

/** How many parameter sets one service's query keeps, such as the titles that were opened last. */
const MAX_ROWS_PER_QUERY = 60;

export function listCachedQueries(database: Queryable, serviceIds: string[]): Promise<CachedQuery[]> {
  return database
    .select()
    .from(cachedQueries)
    .where(and(inArray(cachedQueries.serviceId, serviceIds), eq(cachedQueries.modelVersion, MODEL_VERSION)));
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
