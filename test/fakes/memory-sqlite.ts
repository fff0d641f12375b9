import { DatabaseSync } from 'node:sqlite';

import type { ExecuteSql } from '@/platform/sqlite/execute-sql';

export function openMemorySqlite(): ExecuteSql {
  const connection = new DatabaseSync(':memory:', { returnArrays: true });
  return async (sql, parameters) =>
    connection
      .prepare(sql)
      .all(...parameters)
      .map((row) => Object.values(row));
}
