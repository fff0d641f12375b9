import { reconnectWithBackoff } from '../http/reconnect-with-backoff';
import type { PushDelivery, PushStreamOptions, PushTransport } from '../model/alerts';

interface SubscriptionOptions extends PushStreamOptions {
  onError: (error: unknown) => void;
}

/** Keeps `transport` connected until `signal` aborts. It resumes after the last delivery and repeats none. */
export function subscribeToAlerts(transport: PushTransport, options: SubscriptionOptions): Promise<void> {
  const { signal, onOpen, onError } = options;
  const seenKeys = new Set<string>();
  let { cursor } = options;

  function onDeliveries(deliveries: PushDelivery[]): void {
    const newDeliveries: PushDelivery[] = [];
    for (const delivery of deliveries) {
      // A repeated publication has a new cursor, and a season's alert keeps its id while it gains episodes.
      const key = JSON.stringify(delivery.alert ?? delivery.cursor);
      if (!seenKeys.has(key)) {
        seenKeys.add(key);
        newDeliveries.push(delivery);
      }
      cursor = delivery.cursor;
    }
    if (newDeliveries.length > 0) {
      options.onDeliveries(newDeliveries);
    }
  }

  return reconnectWithBackoff(() => transport.streamAlerts({ cursor, signal, onOpen, onDeliveries }), signal, onError);
}
