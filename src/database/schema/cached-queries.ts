import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

export const cachedQueries = sqliteTable(
  'cached_queries',
  {
    serviceId: text()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    parameters: text({ mode: 'json' }).$type<object>().notNull(),
    data: text({ mode: 'json' }),
    modelVersion: integer().notNull(),
    fetchedAtMs: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.name, table.parameters] })],
);

export type CachedQuery = Omit<typeof cachedQueries.$inferSelect, 'modelVersion'>;

export type CachedQueryKey = Pick<CachedQuery, 'serviceId' | 'name' | 'parameters'>;
