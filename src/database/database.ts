import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { limitAsync } from 'es-toolkit';

import type { ExecuteSql, SqlValue } from '@/platform/sqlite/execute-sql';

/** The database, or an open transaction on it. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database extends Queryable {
  /** Every other statement waits until `work` ends, so `work` must use `transaction` and not the database. */
  runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result>;
}

// Drizzle's own op-sqlite driver misreads that library's results and commits asynchronous transactions too early.
function createQueryable(executeSql: ExecuteSql): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await executeSql(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

export function createDatabase(executeSql: ExecuteSql): Database {
  // There is one connection: a statement that ran during another caller's transaction would become part of it.
  const runExclusively = limitAsync(<Result>(work: () => Promise<Result>) => work(), 1);
  const unlockedDatabase = createQueryable(executeSql);
  const lockingDatabase = createQueryable((sql, parameters) => runExclusively(() => executeSql(sql, parameters)));

  const runTransaction: Database['runTransaction'] = (work) => runExclusively(() => unlockedDatabase.transaction(work));
  return Object.assign(lockingDatabase, { runTransaction });
}
