import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { limitAsync } from 'es-toolkit/promise/limitAsync';

import type { ExecuteSql, SqlValue } from '@/platform/sqlite/execute-sql';

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

type WriteListener = (tableName: string) => void;

/** The database, or an open transaction on it. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database extends Queryable {
  /** Every other statement waits until `work` ends, so `work` must use `transaction` and not the database. */
  runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Like `runTransaction`, for `work` that needs the lock but no rollback. */
  runExclusively<Result>(work: (lockedDatabase: Queryable) => Promise<Result>): Promise<Result>;
  /** Reports each insert, update and delete, apart from cascades. Returns the function that unsubscribes. */
  subscribeToWrites(listener: WriteListener): () => void;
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

export function createDatabase(executePlatformSql: ExecuteSql): Database {
  const writeListeners = new Set<WriteListener>();
  const executeSql: ExecuteSql = async (sql, parameters) => {
    const rows = await executePlatformSql(sql, parameters);
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName !== undefined) {
      writeListeners.forEach((listener) => listener(tableName));
    }
    return rows;
  };

  function subscribeToWrites(listener: WriteListener): () => void {
    writeListeners.add(listener);
    return () => writeListeners.delete(listener);
  }

  // There is one connection: a statement that ran during another caller's transaction would become part of it.
  const runWithLock = limitAsync(<Result>(work: () => Promise<Result>) => work(), 1);
  const unlockedDatabase = createQueryable(executeSql);
  const lockingDatabase = createQueryable((sql, parameters) => runWithLock(() => executeSql(sql, parameters)));

  const runTransaction: Database['runTransaction'] = (work) => runWithLock(() => unlockedDatabase.transaction(work));
  const runExclusively: Database['runExclusively'] = (work) => runWithLock(() => work(unlockedDatabase));
  return Object.assign(lockingDatabase, { runTransaction, runExclusively, subscribeToWrites });
}
