import type { Alert } from '@media-control/companion-protocol/alerts';
import type { AlertRelay, PushDelivery } from '@media-control/services/model/alerts';
import { createStore } from 'zustand/vanilla';

import { COMPANION, SAMPLE_SERVICES } from '../sample-services';

// No sample service sends webhooks.
const UNUSED_WEBHOOK = { url: '', username: '', password: '' };

export function createAlertRelay(getNowMs: () => number): AlertRelay & { raiseAlert: (alert: Alert) => void } {
  const deliveryStore = createStore<PushDelivery[]>(() => []);
  const listDeliveries = (cursor = '0'): PushDelivery[] =>
    deliveryStore.getState().filter((delivery) => Number(delivery.cursor) > Number(cursor));

  function raiseAlert(alert: Alert): void {
    deliveryStore.setState((deliveries) => [...deliveries, { cursor: String(alert.occurredAtMs), alert }], true);
  }

  return {
    raiseAlert,
    async streamAlerts({ cursor, signal, onOpen, onDeliveries }) {
      onOpen();
      onDeliveries(listDeliveries(cursor));
      const unsubscribe = deliveryStore.subscribe((deliveries) => onDeliveries(deliveries.slice(-1)));
      if (!signal.aborted) {
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
      }
      unsubscribe();
    },
    listAlerts: async ({ cursor }) => listDeliveries(cursor),
    async sendTestAlert() {
      const occurredAtMs = getNowMs();
      raiseAlert({ id: `test:${occurredAtMs}`, event: 'test', title: COMPANION.name, occurredAtMs });
    },
    saveSubscription: async () => ({
      services: SAMPLE_SERVICES.map(({ id }) => ({ id, isReachable: true, webhook: UNUSED_WEBHOOK })),
    }),
    deleteSubscription: () => Promise.resolve(),
  };
}
