import { sql } from 'drizzle-orm';

import { openMemorySqlite } from '@test/fakes/memory-sqlite';

import { applyMigrations } from './apply-migrations';
import { createDatabase } from './database';

const INITIAL_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];

async function createMigratedDatabase() {
  const database = createDatabase(openMemorySqlite());
  await applyMigrations(database, [INITIAL_MIGRATION]);
  return { database, listNotes: async () => (await database.values(sql`SELECT text FROM notes`)).flat() };
}

test('applies only the pending migrations', async () => {
  const { database, listNotes } = await createMigratedDatabase();

  await applyMigrations(database, [INITIAL_MIGRATION, ["INSERT INTO notes VALUES ('second')"]]);

  expect(await listNotes()).toEqual(['first', 'second']);
});

test('a migration that fails changes nothing', async () => {
  const { database, listNotes } = await createMigratedDatabase();

  await expect(applyMigrations(database, [INITIAL_MIGRATION, ['DELETE FROM notes', 'INVALID']])).rejects.toThrow();

  expect(await listNotes()).toEqual(['first']);
});

test('refuses a database from a newer build', async () => {
  const { database } = await createMigratedDatabase();

  await expect(applyMigrations(database, [])).rejects.toThrow('user_version 1');
});

test("a rollback does not undo another caller's statement", async () => {
  const { database, listNotes } = await createMigratedDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run(sql`DELETE FROM notes`);
      await transaction.run(sql`INVALID`);
    }),
    database.run(sql`INSERT INTO notes VALUES ('concurrent')`),
  ]);

  expect(await listNotes()).toEqual(['first', 'concurrent']);
});
