import { ALERT_EVENTS } from '@media-control/companion-protocol/alerts';
import { INITIAL_WATCH_STATE, type WatchState } from '@media-control/services/alerts/check-service';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database';
import {
  type AlertCursor,
  alertCursors,
  type AlertPreferences,
  alertPreferences,
  alertWatchStates,
  type RelaySubscription,
  relaySubscriptions,
} from '../schema/alerts';

export const DEFAULT_ALERT_PREFERENCES: Omit<AlertPreferences, 'profileId'> = {
  transport: 'off',
  ntfyUrl: '',
  ntfyTopic: '',
  secretRef: null,
  events: [...ALERT_EVENTS],
  thresholds: { cpu: 90, disk: 90, temperature: 80 },
  isDigestEnabled: true,
  digestTime: '09:00',
  updatedAtMs: 0,
};

export async function readAlertPreferences(database: Queryable, profileId: string): Promise<AlertPreferences> {
  const [preferences] = await database.select().from(alertPreferences).where(eq(alertPreferences.profileId, profileId));
  return preferences ?? { ...DEFAULT_ALERT_PREFERENCES, profileId };
}

export async function writeAlertPreferences(database: Queryable, preferences: AlertPreferences): Promise<void> {
  await database
    .insert(alertPreferences)
    .values(preferences)
    .onConflictDoUpdate({ target: alertPreferences.profileId, set: preferences });
}

export async function readAlertCursor(database: Queryable, profileId: string): Promise<AlertCursor | undefined> {
  const [cursor] = await database.select().from(alertCursors).where(eq(alertCursors.profileId, profileId));
  return cursor;
}

export async function writeAlertCursor(database: Queryable, cursor: AlertCursor): Promise<void> {
  await database
    .insert(alertCursors)
    .values(cursor)
    .onConflictDoUpdate({ target: alertCursors.profileId, set: cursor });
}

export async function readRelaySubscription(database: Queryable, relayServiceId: string): Promise<RelaySubscription> {
  const [subscription] = await database
    .select()
    .from(relaySubscriptions)
    .where(eq(relaySubscriptions.relayServiceId, relayServiceId));
  return subscription ?? { relayServiceId, sharedServiceIds: [], watchedServiceIds: [], version: null };
}

export async function writeRelaySubscription(database: Queryable, subscription: RelaySubscription): Promise<void> {
  await database
    .insert(relaySubscriptions)
    .values(subscription)
    .onConflictDoUpdate({ target: relaySubscriptions.relayServiceId, set: subscription });
}

export async function readAlertWatchState(database: Queryable, serviceId: string): Promise<WatchState> {
  const [row] = await database.select().from(alertWatchStates).where(eq(alertWatchStates.serviceId, serviceId));
  return row?.state ?? INITIAL_WATCH_STATE;
}

export async function writeAlertWatchState(database: Queryable, serviceId: string, state: WatchState): Promise<void> {
  await database
    .insert(alertWatchStates)
    .values({ serviceId, state })
    .onConflictDoUpdate({ target: alertWatchStates.serviceId, set: { state } });
}
