import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single JSON values that belong to the device and not to a profile, such as the settings. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
