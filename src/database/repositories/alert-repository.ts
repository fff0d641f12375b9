import type { Alert } from '@media-control/companion-protocol/alerts';
import { groupAlert, GROUPING_WINDOW_MS } from '@media-control/services/rules/alerts/group-alert';
import { and, between, desc, eq, gt, like, lt, lte, ne, or, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { alerts, type StoredAlert } from '../schema/alerts';

/** Newest first, with the cleared alerts and the scheduled digests. */
export function listAlerts(database: Queryable, profileId: string): Promise<StoredAlert[]> {
  return database.select().from(alerts).where(eq(alerts.profileId, profileId)).orderBy(desc(alerts.occurredAtMs));
}

async function listRelatedAlerts(
  database: Queryable,
  profileId: string,
  { id, title, occurredAtMs }: Alert,
): Promise<Alert[]> {
  const isInWindow = between(alerts.occurredAtMs, occurredAtMs - GROUPING_WINDOW_MS, occurredAtMs + GROUPING_WINDOW_MS);
  const hasSameTitle = eq(sql`${alerts.alert} ->> 'title'`, title);
  const rows = await database
    .select({ alert: alerts.alert })
    .from(alerts)
    .where(and(eq(alerts.profileId, profileId), or(eq(alerts.id, id), and(isInWindow, hasSameTitle))));
  return rows.map(({ alert }) => alert);
}

/** Groups each alert with the stored ones, and returns those that are news. */
export async function addAlerts(transaction: Queryable, profileId: string, incomingAlerts: Alert[]): Promise<Alert[]> {
  const newAlertsById = new Map<string, Alert>();
  for (const incomingAlert of incomingAlerts) {
    const { kind, alert } = groupAlert(incomingAlert, await listRelatedAlerts(transaction, profileId, incomingAlert));
    await transaction
      .insert(alerts)
      .values({ profileId, id: alert.id, alert, occurredAtMs: alert.occurredAtMs })
      .onConflictDoUpdate({ target: [alerts.profileId, alerts.id], set: { alert } });
    if (kind === 'new' || newAlertsById.has(alert.id)) {
      newAlertsById.set(alert.id, alert);
    }
  }
  return [...newAlertsById.values()];
}

/** Changes the alerts up to `untilMs` that are not cleared. */
export async function updateAlertStatuses(
  database: Queryable,
  profileId: string,
  { status, untilMs }: { status: StoredAlert['status']; untilMs: number },
): Promise<void> {
  await database
    .update(alerts)
    .set({ status })
    .where(and(eq(alerts.profileId, profileId), lte(alerts.occurredAtMs, untilMs), ne(alerts.status, 'cleared')));
}

export async function deleteAlertsBefore(database: Queryable, beforeMs: number): Promise<void> {
  await database.delete(alerts).where(lt(alerts.occurredAtMs, beforeMs));
}

export async function deleteScheduledDigests(database: Queryable, profileId: string, nowMs: number): Promise<void> {
  await database
    .delete(alerts)
    .where(and(eq(alerts.profileId, profileId), like(alerts.id, 'digest:%'), gt(alerts.occurredAtMs, nowMs)));
}
