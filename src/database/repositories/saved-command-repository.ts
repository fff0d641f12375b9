import { eq, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../database';
import { type SavedCommand, savedCommands } from '../schema/saved-commands';

export function listSavedCommands(database: Queryable, serviceId: string): Promise<SavedCommand[]> {
  return database
    .select()
    .from(savedCommands)
    .where(eq(savedCommands.serviceId, serviceId))
    .orderBy(savedCommands.position);
}

/** A new command becomes the last one. An existing command keeps its position. */
export async function upsertSavedCommand(database: Queryable, draft: Omit<SavedCommand, 'position'>): Promise<void> {
  const position = sql`(select coalesce(max(${savedCommands.position}) + 1, 0) from ${savedCommands})`;
  await database
    .insert(savedCommands)
    .values({ ...draft, position })
    .onConflictDoUpdate({ target: savedCommands.id, set: draft });
}

export function reorderSavedCommands(database: Database, orderedCommands: SavedCommand[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [position, { id }] of orderedCommands.entries()) {
      await transaction.update(savedCommands).set({ position }).where(eq(savedCommands.id, id));
    }
  });
}

export async function deleteSavedCommand(database: Queryable, commandId: string): Promise<void> {
  await database.delete(savedCommands).where(eq(savedCommands.id, commandId));
}
