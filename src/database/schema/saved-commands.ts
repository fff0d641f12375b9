import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

export const savedCommands = sqliteTable('saved_commands', {
  id: text().primaryKey(),
  serviceId: text()
    .notNull()
    .references(() => services.id, { onDelete: 'cascade' }),
  position: integer().notNull(),
  name: text().notNull(),
  command: text().notNull(),
});

export type SavedCommand = typeof savedCommands.$inferSelect;
