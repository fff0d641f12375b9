import type { AlertSubscription } from '@media-control/companion-protocol/alert-relay';
import type { RelayAlert } from '@media-control/companion-protocol/alerts';
import type { Permission } from '@media-control/companion-protocol/permissions';
import type { UpdateStatus } from '@media-control/companion-protocol/updates';
import type { WatchState } from '@media-control/services/alerts/check-service';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RestorePoint } from '../updates/restore-point';

export const certificates = sqliteTable('certificates', {
  id: integer().primaryKey(),
  certificatePem: text().notNull(),
  privateKeyPem: text().notNull(),
});

export const pairingTokens = sqliteTable('pairing_tokens', {
  tokenHash: text().primaryKey(),
  permissions: text({ mode: 'json' }).$type<Permission[]>().notNull(),
  expiresAtMs: integer().notNull(),
  usedAtMs: integer(),
});

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  tokenHash: text().notNull().unique('devices_token_hash_unique'),
  permissions: text({ mode: 'json' }).$type<Permission[]>().notNull(),
  pairedAtMs: integer().notNull(),
});

export const updateJobs = sqliteTable('update_jobs', {
  id: text().primaryKey(),
  containerId: text().notNull(),
  containerName: text().notNull(),
  image: text().notNull(),
  status: text().$type<UpdateStatus>().notNull(),
  startedAtMs: integer().notNull(),
  finishedAtMs: integer(),
  errorMessage: text(),
  /** Stored before the old container is touched, so that a restarted companion can finish the job. */
  restorePoint: text({ mode: 'json' }).$type<RestorePoint>(),
  newContainerId: text(),
});

export const alertSubscriptions = sqliteTable('alert_subscriptions', {
  deviceId: text()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  /** Holds the credentials of the watched services. */
  subscription: text({ mode: 'json' }).$type<AlertSubscription>().notNull(),
  /** By service id. */
  watchStates: text({ mode: 'json' }).$type<Record<string, WatchState>>().notNull(),
});

/** The watched services that refused a credential. They get no request until the device sends its subscription again. */
export const refusedServices = sqliteTable(
  'refused_services',
  {
    deviceId: text()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    serviceId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.serviceId] })],
);

/** One for each service, whichever devices watch it, because Seerr can have only one webhook. */
export const webhooks = sqliteTable('webhooks', {
  serviceUrl: text().primaryKey(),
  id: text().notNull(),
  password: text().notNull(),
});

/** An append-only log. A season's alert has another row whenever it gains episodes. */
export const alerts = sqliteTable('alerts', {
  cursor: integer().primaryKey({ autoIncrement: true }),
  deviceId: text()
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' }),
  id: text().notNull(),
  title: text().notNull(),
  alert: text({ mode: 'json' }).$type<RelayAlert>().notNull(),
  storedAtMs: integer().notNull(),
  needsForwarding: integer({ mode: 'boolean' }).notNull(),
});

export const syncBlobs = sqliteTable('sync_blobs', {
  id: integer().primaryKey(),
  text: text().notNull(),
  etag: text().notNull(),
});
