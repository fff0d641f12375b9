import type { AuthKind } from '@media-control/services/model/service-definition';
import type { ServiceType } from '@media-control/services/registry';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { profiles } from './profiles';

export type Route = 'local' | 'remote';

/** A failure that a server counts as a failed login. */
export type Refusal = 'credentialRefused' | 'proxyCredentialRefused' | 'authorizationHeaderInUse';

export interface ServiceAddress {
  url: string;
  /** The SHA-256 fingerprint of the one certificate that the user trusts for this address. */
  fingerprint?: string;
}

export const services = sqliteTable('services', {
  id: text().primaryKey(),
  profileId: text()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  type: text().$type<ServiceType>().notNull(),
  name: text().notNull(),
  addresses: text({ mode: 'json' }).$type<Partial<Record<Route, ServiceAddress>>>().notNull(),
  authKind: text().$type<AuthKind>().notNull(),
  /** Names the service's entry in the secure store. Every save writes a new entry. */
  secretRef: text().notNull(),
  /** The instance id that the service reported when it was tested. */
  instanceId: text(),
  /** The media server's viewer whose watch state is shown. Null stands for the credential's own. */
  viewerId: text(),
  /** A route with a refusal receives no request until the service is saved again. */
  refusalsByRoute: text({ mode: 'json' }).$type<Partial<Record<Route, Refusal>>>().notNull().default({}),
  lastOkAtMs: integer(),
  createdAtMs: integer().notNull(),
});

export type Service = typeof services.$inferSelect;

export type NewService = typeof services.$inferInsert;
