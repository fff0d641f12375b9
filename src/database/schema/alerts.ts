import type { Alert, AlertEvent, Thresholds } from '@media-control/companion-protocol/alerts';
import type { WatchState } from '@media-control/services/alerts/check-service';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { profiles } from './profiles';
import { services } from './services';

export const alertPreferences = sqliteTable('alert_preferences', {
  profileId: text()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  transport: text({ enum: ['off', 'relay', 'ntfy'] }).notNull(),
  ntfyUrl: text().notNull(),
  ntfyTopic: text().notNull(),
  /** Names the secure store's entry of the ntfy token. Null without a token. */
  secretRef: text(),
  events: text({ mode: 'json' }).$type<AlertEvent[]>().notNull(),
  thresholds: text({ mode: 'json' }).$type<Thresholds>().notNull(),
  isDigestEnabled: integer({ mode: 'boolean' }).notNull(),
  /** `HH:mm` in the device's time zone. */
  digestTime: text().notNull(),
  updatedAtMs: integer().notNull(),
});

/** The last delivery that this device has received from a profile's transport. */
export const alertCursors = sqliteTable('alert_cursors', {
  profileId: text()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  cursor: text().notNull(),
  /** The pairing, or the ntfy topic, for which `cursor` is valid. */
  cursorScope: text().notNull(),
});

/** What a companion holds for this device. The row ends with the pairing, and the user's approval with it. */
export const relaySubscriptions = sqliteTable('relay_subscriptions', {
  relayServiceId: text()
    .primaryKey()
    .references(() => services.id, { onDelete: 'cascade' }),
  /** The services whose credentials the user allows the companion to hold. */
  sharedServiceIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** The shared services that the companion can reach. */
  watchedServiceIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** Identifies the settings that were last sent. Null when the companion holds none. */
  version: text(),
});

export const alertWatchStates = sqliteTable('alert_watch_states', {
  serviceId: text()
    .primaryKey()
    .references(() => services.id, { onDelete: 'cascade' }),
  state: text({ mode: 'json' }).$type<WatchState>().notNull(),
});

export const alerts = sqliteTable(
  'alerts',
  {
    profileId: text()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    alert: text({ mode: 'json' }).$type<Alert>().notNull(),
    /** In the future for a scheduled digest. */
    occurredAtMs: integer().notNull(),
    /** A cleared alert is kept, so that a second delivery does not bring it back. */
    status: text({ enum: ['unread', 'read', 'cleared'] })
      .notNull()
      .default('unread'),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.id] }),
    index('alerts_occurred_at').on(table.profileId, table.occurredAtMs),
  ],
);

export type AlertPreferences = typeof alertPreferences.$inferSelect;
export type AlertCursor = typeof alertCursors.$inferSelect;
export type RelaySubscription = typeof relaySubscriptions.$inferSelect;
export type StoredAlert = typeof alerts.$inferSelect;
