import type { PushTransport } from '@media-control/services/model/alerts';

import { createAlertRelay } from '@/sample/infrastructure/alert-relay';
import { createSampleAlerts } from '@/sample/sample-alerts';

const EVENT_INTERVAL_MS = 20_000;

/** Stands in for a companion: while connected, it emits the sample alerts in turn. */
export function createCannedRelay(): PushTransport {
  const relay = createAlertRelay(() => Date.now());
  const cannedAlerts = createSampleAlerts(Date.now());
  let eventCount = 0;

  function raiseNextAlert(): void {
    const alert = cannedAlerts[eventCount % cannedAlerts.length];
    eventCount += 1;
    if (alert) {
      relay.raiseAlert({ ...alert, id: `canned:${Date.now()}`, occurredAtMs: Date.now() });
    }
  }

  return {
    ...relay,
    streamAlerts(options) {
      const timer = setInterval(raiseNextAlert, EVENT_INTERVAL_MS);
      return relay.streamAlerts(options).finally(() => clearInterval(timer));
    },
  };
}
