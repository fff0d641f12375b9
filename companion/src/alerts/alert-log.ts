import type { RelayAlert } from '@media-control/companion-protocol/alerts';
import type { PushDelivery } from '@media-control/services/model/alerts';
import { groupAlert } from '@media-control/services/rules/alerts/group-alert';
import { and, desc, eq, gt, lt, or } from 'drizzle-orm';
import { limitAsync } from 'es-toolkit/promise/limitAsync';

import type { Database } from '../database/database';
import { alerts } from '../database/schema';
import { findSubscription } from './subscriptions';

const RETENTION_MS = 7 * 24 * 60 * 60_000;

interface AlertSubscriber {
  deviceId: string;
  cursor: number;
  signal: AbortSignal;
  onDeliveries: (deliveries: PushDelivery[]) => void;
}

export interface AlertLog {
  /** Resolves when `alert` is stored, or was found to be a duplicate. */
  appendAlert(deviceId: string, alert: RelayAlert): Promise<void>;
  listDeliveries(deviceId: string, cursor: number): Promise<PushDelivery[]>;
  /** Delivers the alerts after `cursor`, and then each new one, without a gap. */
  subscribeToAlerts(subscriber: AlertSubscriber): Promise<void>;
  deleteExpiredAlerts(): Promise<void>;
}

function toDelivery({ cursor, alert }: typeof alerts.$inferSelect): PushDelivery {
  return { cursor: String(cursor), alert };
}

export function createAlertLog(database: Database, startForwarding: () => void): AlertLog {
  const subscribers = new Set<AlertSubscriber>();
  const runExclusively = limitAsync((work: () => Promise<void>) => work(), 1);

  async function appendAlert(deviceId: string, incomingAlert: RelayAlert): Promise<void> {
    const relatedRows = await database
      .select()
      .from(alerts)
      .where(
        and(eq(alerts.deviceId, deviceId), or(eq(alerts.id, incomingAlert.id), eq(alerts.title, incomingAlert.title))),
      )
      .orderBy(desc(alerts.cursor));
    const relatedAlerts = relatedRows.map((row) => row.alert);
    const { kind, alert } = groupAlert(incomingAlert, relatedAlerts);
    if (kind === 'duplicate') {
      return;
    }

    const needsForwarding = kind === 'new' && (await findSubscription(database, deviceId))?.ntfy !== undefined;
    const { id, title } = alert;
    const row = { deviceId, id, title, alert, storedAtMs: Date.now(), needsForwarding };
    const deliveries = (await database.insert(alerts).values(row).returning()).map(toDelivery);
    for (const subscriber of subscribers) {
      if (subscriber.deviceId === deviceId) {
        subscriber.onDeliveries(deliveries);
      }
    }
    if (needsForwarding) {
      startForwarding();
    }
  }

  async function listDeliveries(deviceId: string, cursor: number): Promise<PushDelivery[]> {
    const rows = await database
      .select()
      .from(alerts)
      .where(and(eq(alerts.deviceId, deviceId), gt(alerts.cursor, cursor)))
      .orderBy(alerts.cursor);
    return rows.map(toDelivery);
  }

  async function subscribeToAlerts(subscriber: AlertSubscriber): Promise<void> {
    subscriber.onDeliveries(await listDeliveries(subscriber.deviceId, subscriber.cursor));
    if (!subscriber.signal.aborted) {
      subscribers.add(subscriber);
      subscriber.signal.addEventListener('abort', () => subscribers.delete(subscriber));
    }
  }

  return {
    listDeliveries,
    appendAlert: (deviceId, alert) => runExclusively(() => appendAlert(deviceId, alert)),
    subscribeToAlerts: (subscriber) => runExclusively(() => subscribeToAlerts(subscriber)),
    async deleteExpiredAlerts() {
      await database.delete(alerts).where(lt(alerts.storedAtMs, Date.now() - RETENTION_MS));
    },
  };
}
