import type { ServiceErrorKind, ServiceErrorReason } from '@media-control/services/http/service-error';
import type { Diagnosis } from '@media-control/services/rules/doctor/diagnosis';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

export interface FixFailure {
  serviceId: string;
  kind: ServiceErrorKind;
  reason?: ServiceErrorReason;
  /** The steps before this one have run. Absent when the read that precedes the first step failed. */
  stepIndex?: number;
}

export const findings = sqliteTable('findings', {
  id: text().primaryKey(),
  serviceId: text()
    .notNull()
    .references(() => services.id, { onDelete: 'cascade' }),
  managerId: text().references(() => services.id, { onDelete: 'cascade' }),
  diagnosis: text({ mode: 'json' }).$type<Diagnosis>().notNull(),
  status: text({ enum: ['open', 'applied', 'dismissed', 'failed'] }).notNull(),
  statusChangedAtMs: integer().notNull(),
  /** Whether the user has seen the current steps of the fix. */
  isReviewed: integer({ mode: 'boolean' }).notNull(),
  failure: text({ mode: 'json' }).$type<FixFailure>(),
});

/** The two service ids repeat those of `diagnosis`, so that a row is deleted with either service. */
export type Finding = Omit<typeof findings.$inferSelect, 'serviceId' | 'managerId'>;
