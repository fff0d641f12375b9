import type { AlertSubscription } from '@media-control/companion-protocol/alert-relay';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { alertSubscriptions } from '../database/schema';

export type StoredSubscription = typeof alertSubscriptions.$inferSelect;

export async function listSubscriptions(database: Database): Promise<StoredSubscription[]> {
  return database.select().from(alertSubscriptions);
}

export async function findSubscription(database: Database, deviceId: string): Promise<AlertSubscription | undefined> {
  const [row] = await database.select().from(alertSubscriptions).where(eq(alertSubscriptions.deviceId, deviceId));
  return row?.subscription;
}

/** Keeps the watch states, so that a change of settings does not repeat an alert. */
export async function saveSubscription(
  database: Database,
  deviceId: string,
  subscription: AlertSubscription,
): Promise<void> {
  await database
    .insert(alertSubscriptions)
    .values({ deviceId, subscription, watchStates: {} })
    .onConflictDoUpdate({ target: alertSubscriptions.deviceId, set: { subscription } });
}

export async function saveWatchStates(
  database: Database,
  deviceId: string,
  watchStates: StoredSubscription['watchStates'],
): Promise<void> {
  await database.update(alertSubscriptions).set({ watchStates }).where(eq(alertSubscriptions.deviceId, deviceId));
}

export async function deleteSubscription(database: Database, deviceId: string): Promise<void> {
  await database.delete(alertSubscriptions).where(eq(alertSubscriptions.deviceId, deviceId));
}
