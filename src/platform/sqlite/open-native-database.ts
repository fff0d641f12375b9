import { open } from '@op-engineering/op-sqlite';

import type { ExecuteSql } from './execute-sql';

const DATABASE_FILE_NAME = 'media-control.sqlite';

export function openNativeDatabase(): ExecuteSql {
  const database = open({ name: DATABASE_FILE_NAME });
  database.executeSync('PRAGMA journal_mode = WAL');
  database.executeSync('PRAGMA foreign_keys = ON');

  return async (sql, parameters) => {
    const { rawRows } = await database.executeRaw(sql, parameters);
    return rawRows;
  };
}
