import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's error quotes the statement's parameters, which can be credentials. SQLite's own error does not. */
export function omitQueryParameters(error: Error): Error {
  return error instanceof DrizzleQueryError ? new Error(`${error.cause?.message} in statement: ${error.query}`) : error;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? omitQueryParameters(error).message : String(error);
}
