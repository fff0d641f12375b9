import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

export const downloadProgress = sqliteTable(
  'download_progress',
  {
    serviceId: text()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    downloadId: text().notNull(),
    progress: real().notNull(),
    lastProgressAtMs: integer(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.downloadId] })],
);
