import { primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

/** Playback positions that their media server has not received yet. */
export const watchStates = sqliteTable(
  'watch_states',
  {
    serviceId: text()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    /** Empty for the credential's own viewer, because SQLite treats every NULL in a key as distinct. */
    viewerId: text().notNull(),
    itemId: text().notNull(),
    positionSec: real().notNull(),
    durationSec: real(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.viewerId, table.itemId] })],
);

export type WatchState = typeof watchStates.$inferSelect;
