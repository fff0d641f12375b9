import { type Alert, ALERT_EVENTS } from '@media-control/companion-protocol/alerts';
import type { PushDelivery } from '@media-control/services/model/alerts';
import { millisecondsInDay } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { clamp } from 'es-toolkit/math/clamp';

import { addAlerts, deleteAlertsBefore } from '@/database/repositories/alert-repository';
import {
  readAlertWatchState,
  writeAlertCursor,
  writeAlertWatchState,
} from '@/database/repositories/alert-settings-repository';
import type { I18n } from '@/i18n/create-i18n';
import type { LocalNotification } from '@/platform/notifications/notifications';

import { createNotification } from '../describe-alert';
import { ALERT_QUERY_KEYS } from '../query-keys';
import type { AlertContext } from './alert-context';
import type { PushChannel } from './open-push-channel';

const RETENTION_MS = 30 * millisecondsInDay;
const MAX_SEPARATE_NOTIFICATION_COUNT = 3;

function createNotifications(alerts: Alert[], i18n: I18n): LocalNotification[] {
  const notifications = alerts.map((alert) => createNotification(alert, i18n));
  if (notifications.length <= MAX_SEPARATE_NOTIFICATION_COUNT) {
    return notifications;
  }
  const names = notifications.slice(0, MAX_SEPARATE_NOTIFICATION_COUNT).map(({ title }) => title);
  const title = i18n.formatMessage('alerts.newCount', { count: alerts.length });
  const body = i18n.formatMessage('alerts.nameList', {
    names: names.join(', '),
    otherCount: alerts.length - names.length,
  });
  return [{ id: 'summary', title, body, path: '/alerts' }];
}

/** Stores the alerts that the user has not switched off, and notifies about those that were not stored before. */
export async function receiveAlerts({ runtime, i18n, preferences }: AlertContext, alerts: Alert[]): Promise<void> {
  const disabledEvents: string[] = difference(ALERT_EVENTS, preferences.events);
  const enabledAlerts = alerts
    .filter(({ event }) => !disabledEvents.includes(event))
    // A sender's clock can be ahead, and only a scheduled digest may lie in the future.
    .map((alert) => ({ ...alert, occurredAtMs: clamp(alert.occurredAtMs, 0, Date.now()) }));
  if (enabledAlerts.length === 0) {
    return;
  }
  const newAlerts = await runtime.database.runTransaction(async (transaction) => {
    await deleteAlertsBefore(transaction, Date.now() - RETENTION_MS);
    return addAlerts(transaction, preferences.profileId, enabledAlerts);
  });
  void runtime.queryClient.invalidateQueries({ queryKey: ALERT_QUERY_KEYS.inbox });

  const { notifications } = runtime.platform;
  if ((await notifications.getPermission()) === 'granted') {
    // The alerts are in the inbox, so a notification that the system refuses does not fail the delivery.
    await Promise.allSettled(createNotifications(newAlerts, i18n).map((item) => notifications.showNotification(item)));
  }
}

/** Keeps the app's own poll from reporting a threshold that the companion has reported. */
async function recordExceededThresholds({ runtime, services }: AlertContext, alerts: Alert[]): Promise<void> {
  for (const alert of alerts) {
    const service = services.find(({ id }) => id === alert.serviceId);
    if (service && alert.event === 'threshold') {
      const state = await readAlertWatchState(runtime.database, service.id);
      const exceededKeys = union(state.exceededKeys, [alert.readingKey]);
      await writeAlertWatchState(runtime.database, service.id, { ...state, exceededKeys });
    }
  }
}

/** The cursor is stored last, so an interruption repeats a delivery and never loses one. */
export async function receiveDeliveries(
  context: AlertContext,
  { cursorScope }: PushChannel,
  deliveries: PushDelivery[],
): Promise<void> {
  const cursor = deliveries.at(-1)?.cursor;
  if (cursor === undefined) {
    return;
  }
  const alerts = compact(deliveries.map(({ alert }) => alert));
  await receiveAlerts(context, alerts);
  await recordExceededThresholds(context, alerts);
  await writeAlertCursor(context.runtime.database, { profileId: context.preferences.profileId, cursor, cursorScope });
}
