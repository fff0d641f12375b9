import { sql } from 'drizzle-orm';

import type { Database } from './database';
import bundledMigrations from './migrations/statements.json';

/** Applies the pending migrations in one transaction. SQLite's `user_version` counts the applied ones. */
export async function applyMigrations(database: Database, migrations = bundledMigrations): Promise<void> {
  const [appliedCount] = await database.get<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > migrations.length) {
    throw new RangeError(
      `The database has user_version ${appliedCount}; this build has ${migrations.length} migrations`,
    );
  }
  if (appliedCount === migrations.length) {
    return;
  }

  // A migration that rebuilds a table drops it, which would cascade. The pragma has no effect inside a transaction.
  await database.run(sql`PRAGMA foreign_keys = OFF`);
  try {
    await database.runTransaction(async (transaction) => {
      for (const statement of migrations.slice(appliedCount).flat()) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
    });
  } finally {
    await database.run(sql`PRAGMA foreign_keys = ON`);
  }
}
