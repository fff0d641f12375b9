import {
  ALERT_PATHS,
  alertDeliveryListSchema,
  subscriptionResultSchema,
} from '@media-control/companion-protocol/alert-relay';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { AlertRelay } from '../../model/alerts';
import { streamEvents } from './event-stream';

export function createAlertRelay(api: HttpClient): AlertRelay {
  return {
    streamAlerts: ({ cursor, signal, onOpen, onDeliveries }) =>
      streamEvents(api, alertDeliveryListSchema, {
        path: ALERT_PATHS.stream,
        query: { cursor },
        signal,
        onOpen,
        onEvent: ({ deliveries }) => onDeliveries(deliveries),
      }),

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
