import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrate } from 'drizzle-orm/sqlite-proxy/migrator';

import { MIGRATIONS_DIRECTORY } from '../migrations-directory';

export const IN_MEMORY_PATH = ':memory:';
// The server and a command use the file from separate processes.
const BUSY_TIMEOUT_MS = 5_000;

/** Has no `transaction`: concurrent requests share the connection, so their statements would join it. */
export interface Database extends Omit<SqliteRemoteDatabase, 'transaction' | 'batch'> {
  close(): void;
}

/** The file holds the certificate's private key, so only its owner may read it. */
function createPrivateFile(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, 'a', 0o600));
}

export async function openDatabase(path: string): Promise<Database> {
  if (path !== IN_MEMORY_PATH) {
    createPrivateFile(path);
  }
  const connection = new DatabaseSync(path, { returnArrays: true, timeout: BUSY_TIMEOUT_MS });
  // With WAL, a commit waits for one disk flush and not three. secure_delete overwrites erased credentials.
  connection.exec('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  const database = drizzle(
    async (sql, parameters: SQLInputValue[], method) => {
      const rows = connection
        .prepare(sql)
        .all(...parameters)
        .map((row) => Object.values(row));
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  // The write lock keeps two processes from applying the same migration.
  connection.exec('BEGIN IMMEDIATE');
  await migrate(database, async (statements) => statements.forEach((statement) => connection.exec(statement)), {
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
  connection.exec('COMMIT');

  return Object.assign(database, { close: () => connection.close() });
}
