import {
  ALERT_PATHS,
  alertDeliveryListSchema,
  subscriptionResultSchema,
} from '@media-control/companion-protocol/alert-relay';
import { createEventDecoder, HEARTBEAT_INTERVAL_MS } from '@media-control/companion-protocol/events';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import { streamWithIdleTimeout } from '../../http/stream-with-idle-timeout';
import type { AlertRelay } from '../../model/alerts';

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export function createAlertRelay(api: HttpClient): AlertRelay {
  return {
    streamAlerts({ cursor, signal, onOpen, onDeliveries }) {
      const onChunk = createEventDecoder(alertDeliveryListSchema, ({ deliveries }) => onDeliveries(deliveries));
      const request = { path: ALERT_PATHS.stream, query: { cursor }, signal, onOpen, onChunk };
      return streamWithIdleTimeout(api, request, IDLE_TIMEOUT_MS);
    },

    async listAlerts({ cursor }) {
      const request = { path: ALERT_PATHS.alerts, query: { cursor } };
      return (await api.requestJson(alertDeliveryListSchema, request)).deliveries;
    },

    async sendTestAlert() {
      await api.sendRequest({ method: 'POST', path: ALERT_PATHS.test });
    },

    // The companion signs in to every service before it answers.
    saveSubscription: (json) =>
      api.requestJson(subscriptionResultSchema, {
        method: 'PUT',
        path: ALERT_PATHS.subscription,
        json,
        timeoutMs: LONG_TIMEOUT_MS,
      }),

    async deleteSubscription() {
      await api.sendRequest({ method: 'DELETE', path: ALERT_PATHS.subscription });
    },
  };
}
