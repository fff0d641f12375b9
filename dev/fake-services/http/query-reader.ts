import type { Context } from 'hono';

export interface QueryReader {
  getString: (name: string) => string | undefined;
  getNumber: (name: string) => number | undefined;
  getBoolean: (name: string) => boolean | undefined;
  /** Returns every value of a repeated parameter. */
  getAll: (name: string) => string[];
}

/** Reads query parameters as ASP.NET does for Radarr, Sonarr and Jellyfin: names and booleans ignore case. */
export function readQuery(context: Context): QueryReader {
  const entries = Object.entries(context.req.queries());
  const getAll = (name: string): string[] =>
    entries.filter(([key]) => key.toLowerCase() === name.toLowerCase()).flatMap(([, values]) => values ?? []);

  return {
    getString: (name) => getAll(name)[0],
    getNumber: (name) => getAll(name).map(Number)[0],
    getBoolean: (name) => getAll(name).map((value) => value.toLowerCase() === 'true')[0],
    getAll,
  };
}

/** An absent filter matches every value. */
export function matchesFilter<Value>(filter: Value | undefined, value: Value): boolean {
  return filter === undefined || filter === value;
}

/** An empty filter matches every value. */
export function matchesListFilter<Value>(filter: Value[], value: Value): boolean {
  return filter.length === 0 || filter.includes(value);
}
