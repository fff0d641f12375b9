import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  /** Null until the user names the profile; screens then show a translated default. */
  name: text(),
  isSample: integer({ mode: 'boolean' }).notNull(),
  createdAtMs: integer().notNull(),
});

export type Profile = typeof profiles.$inferSelect;

/** The Wi-Fi networks on which a profile's plain-HTTP local addresses may receive credentials. */
export const homeNetworks = sqliteTable(
  'home_networks',
  {
    profileId: text()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.name] })],
);
