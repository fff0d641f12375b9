export type SqlValue = string | number | null;

/** Runs one statement on the app's single SQLite connection and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
