import type { MemberPermissions } from '@media-control/services/model/member-accounts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { profiles } from './profiles';

export const familySetups = sqliteTable('family_setups', {
  profileId: text()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  allowedServiceIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  requiresApproval: integer({ mode: 'boolean' }).notNull(),
  /** Names the secure store's entry of the PIN's hash. */
  secretRef: text(),
});

export type FamilySetup = typeof familySetups.$inferSelect;

/** A user that the app created on a server, or an existing one that the owner linked to the member. */
export interface MemberAccount {
  accountId: string;
  /** The server on which `accountId` is valid. Absent when the server states no id. */
  instanceId?: string;
  /** Names the server after its service has been removed from the app. */
  serviceName: string;
  /** The name of a linked account. Absent for one that the app created. */
  linkedName?: string;
  /** What the server last accepted. */
  permissions?: MemberPermissions;
}

export const familyMembers = sqliteTable('family_members', {
  id: text().primaryKey(),
  profileId: text()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  /** By service id. */
  accounts: text({ mode: 'json' }).$type<Record<string, MemberAccount>>().notNull(),
  /** Names the secure store's entry of the member's sign-ins and proxy secrets. */
  secretRef: text(),
  createdAtMs: integer().notNull(),
});

export type FamilyMember = typeof familyMembers.$inferSelect;
