import { randomUUID } from 'node:crypto';

import {
  ALERT_PATHS,
  alertQuerySchema,
  alertSubscriptionSchema,
  type SubscriptionResult,
} from '@media-control/companion-protocol/alert-relay';
import type { PushDelivery } from '@media-control/services/model/alerts';
import { chunk } from 'es-toolkit/array/chunk';
import { Hono } from 'hono';

import type { Database } from '../database/database';
import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { encodeEvent } from '../http/event-stream';
import { parseInput, readJsonBody } from '../http/request-input';
import type { StreamRegistry } from '../http/stream-registry';
import type { AlertLog } from './alert-log';
import { deleteSubscription, saveSubscription } from './subscriptions';
import type { Watcher } from './watcher';
import { getOrCreateWebhook } from './webhook-routes';

/** An event is one line, and the app refuses a line over 1 MB. */
const MAX_DELIVERIES_PER_EVENT = 500;

interface AlertRouteOptions {
  database: Database;
  streams: StreamRegistry;
  alertLog: AlertLog;
  watcher: Watcher;
  webhookBaseUrl: string;
  onSubscriptionChange: () => void;
}

function encodeDeliveries(deliveries: PushDelivery[]): Uint8Array {
  const events = chunk(deliveries, MAX_DELIVERIES_PER_EVENT).map((batch) => ({ type: 'alerts', deliveries: batch }));
  return Buffer.concat(events.map(encodeEvent));
}

export function createAlertRoutes(options: AlertRouteOptions): Hono<DeviceEnv> {
  const { database, streams, alertLog, watcher, webhookBaseUrl, onSubscriptionChange } = options;
  const routes = new Hono<DeviceEnv>();
  routes.use(`${ALERT_PATHS.alerts}/*`, requirePermission('alerts'));

  routes.get(ALERT_PATHS.alerts, async (context) => {
    const { cursor } = parseInput(alertQuerySchema, context.req.query());
    return context.json({ deliveries: await alertLog.listDeliveries(context.var.device.id, cursor) });
  });

  routes.get(ALERT_PATHS.stream, async (context) => {
    const { cursor } = parseInput(alertQuerySchema, context.req.query());
    const deviceId = context.var.device.id;
    const { response, signal, sendChunk } = streams.openStream(deviceId);
    await alertLog.subscribeToAlerts({
      deviceId,
      cursor,
      signal,
      onDeliveries: (items) => sendChunk(encodeDeliveries(items)),
    });
    return response;
  });

  routes.post(ALERT_PATHS.test, async (context) => {
    const { id, name } = context.var.device;
    await alertLog.appendAlert(id, {
      id: `test:${randomUUID()}`,
      event: 'test',
      title: name,
      occurredAtMs: Date.now(),
    });
    return context.body(null, 204);
  });

  routes.put(ALERT_PATHS.subscription, async (context) => {
    const subscription = await readJsonBody(context, alertSubscriptionSchema);
    const deviceId = context.var.device.id;
    await saveSubscription(database, deviceId, subscription);
    const services = await Promise.all(
      subscription.services.map(async (service) => ({
        id: service.id,
        isReachable: await watcher.testService(deviceId, service),
        webhook: await getOrCreateWebhook(database, webhookBaseUrl, service.url),
      })),
    );
    onSubscriptionChange();
    return context.json({ services } satisfies SubscriptionResult);
  });

  routes.delete(ALERT_PATHS.subscription, async (context) => {
    await deleteSubscription(database, context.var.device.id);
    onSubscriptionChange();
    return context.body(null, 204);
  });

  return routes;
}
