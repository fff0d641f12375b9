import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../database';
import { type WatchState, watchStates } from '../schema/watch-states';

export function listWatchStates(database: Queryable, serviceId: string): Promise<WatchState[]> {
  return database.select().from(watchStates).where(eq(watchStates.serviceId, serviceId));
}

export async function upsertWatchState(database: Queryable, watchState: WatchState): Promise<void> {
  await database
    .insert(watchStates)
    .values(watchState)
    .onConflictDoUpdate({ target: [watchStates.serviceId, watchStates.viewerId, watchStates.itemId], set: watchState });
}

export async function deleteWatchState(
  database: Queryable,
  { serviceId, viewerId, itemId }: WatchState,
): Promise<void> {
  await database
    .delete(watchStates)
    .where(
      and(eq(watchStates.serviceId, serviceId), eq(watchStates.viewerId, viewerId), eq(watchStates.itemId, itemId)),
    );
}
