import type { Alert } from '@media-control/companion-protocol/alerts';
import { groupAlert } from '@media-control/services/rules/alerts/group-alert';
import { and, desc, eq, gt, inArray, like, lt, lte, ne, or, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';

import type { Queryable } from '../database';
import { alerts, type StoredAlert } from '../schema/alerts';

const ALERT_BATCH_SIZE = 100;

/** Newest first, with the cleared alerts and the scheduled digests. */
export function listAlerts(database: Queryable, profileId: string): Promise<StoredAlert[]> {
  return database.select().from(alerts).where(eq(alerts.profileId, profileId)).orderBy(desc(alerts.occurredAtMs));
}

/** The stored alerts that share an id or a title with one of `batch`. */
async function listRelatedAlerts(database: Queryable, profileId: string, batch: Alert[]): Promise<Alert[]> {
  const ids = batch.map(({ id }) => id);
  const titles = batch.map(({ title }) => title);
  const isRelated = or(inArray(alerts.id, ids), inArray(sql`${alerts.alert} ->> 'title'`, titles));
  const rows = await database
    .select({ alert: alerts.alert })
    .from(alerts)
    .where(and(eq(alerts.profileId, profileId), isRelated));
  return rows.map(({ alert }) => alert);
}

async function upsertAlerts(database: Queryable, profileId: string, batch: Alert[]): Promise<void> {
  await database
    .insert(alerts)
    .values(batch.map((alert) => ({ profileId, id: alert.id, alert, occurredAtMs: alert.occurredAtMs })))
    .onConflictDoUpdate({ target: [alerts.profileId, alerts.id], set: { alert: sql`excluded.alert` } });
}

/** Groups each alert with the stored ones, and returns those that are new. */
export async function addAlerts(transaction: Queryable, profileId: string, incomingAlerts: Alert[]): Promise<Alert[]> {
  const newAlertsById = new Map<string, Alert>();
  for (const batch of chunk(incomingAlerts, ALERT_BATCH_SIZE)) {
    const storedAlerts = await listRelatedAlerts(transaction, profileId, batch);
    const alertsById = new Map(storedAlerts.map((alert) => [alert.id, alert]));
    const groupedAlerts: Alert[] = [];
    for (const incoming of batch) {
      const candidates = [...alertsById.values()].filter(
        ({ id, title }) => id === incoming.id || title === incoming.title,
      );
      const { kind, alert } = groupAlert(incoming, candidates);
      alertsById.set(alert.id, alert);
      groupedAlerts.push(alert);
      if (kind === 'new' || newAlertsById.has(alert.id)) {
        newAlertsById.set(alert.id, alert);
      }
    }
    await upsertAlerts(transaction, profileId, groupedAlerts);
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
