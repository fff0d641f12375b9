import { CHECK_INTERVAL_MS } from '@media-control/services/alerts/check-service';
import { subscribeToAlerts } from '@media-control/services/alerts/subscribe-to-alerts';
import { hasErrorKind, type ServiceError, toServiceError } from '@media-control/services/http/service-error';
import type { PushDelivery } from '@media-control/services/model/alerts';
import { millisecondsInHour } from 'date-fns/constants';
import { delay } from 'es-toolkit/promise/delay';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { scheduleDigests } from '../digest/schedule-digests';
import type { AlertContext } from './alert-context';
import { openPushChannel, type PushChannel } from './open-push-channel';
import { pollServices } from './poll-services';
import { receiveDeliveries } from './receive-alerts';
import { updateSubscription } from './relay-subscription';

const DIGEST_REFRESH_INTERVAL_MS = millisecondsInHour;

export type DeliveryStatus =
  { kind: 'off' | 'connecting' | 'connected' | 'noCompanion' } | { kind: 'failing'; error: ServiceError };

interface MonitorOptions {
  signal: AbortSignal;
  onStatusChange: (status: DeliveryStatus) => void;
}

/** A run that fails is not reported: the next one repeats its work. */
async function repeatUntilAborted(
  runTask: () => Promise<unknown>,
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await attemptAsync(runTask);
    await attemptAsync(() => delay(intervalMs, { signal }));
  }
}

/** Streams from `channel`, and polls the services that the stream does not cover. */
async function followChannel(context: AlertContext, channel: PushChannel, options: MonitorOptions): Promise<void> {
  const streamController = new AbortController();
  let status: DeliveryStatus = { kind: 'connecting' };
  let unstoredDeliveries: PushDelivery[] = [];

  const runPoll = limitAsync(async () => {
    if (status.kind !== 'connecting' && !options.signal.aborted) {
      await attemptAsync(() => pollServices(context, { isConnected: status.kind === 'connected' }));
    }
  }, 1);

  // Deliveries that could not be stored join the next batch, or its cursor would skip them.
  const storeDeliveries = limitAsync(async (newDeliveries: PushDelivery[]) => {
    const deliveries = [...unstoredDeliveries, ...newDeliveries];
    const [error] = await attemptAsync(() => receiveDeliveries(context, channel, deliveries));
    unstoredDeliveries = error === null ? [] : deliveries;
    if (deliveries.some(({ alert }) => !alert)) {
      void runPoll();
    }
  }, 1);

  function setStatus(nextStatus: DeliveryStatus): void {
    if (options.signal.aborted) {
      return;
    }
    const hasChanged = nextStatus.kind !== status.kind;
    status = nextStatus;
    options.onStatusChange(status);
    if (hasChanged) {
      void runPoll();
    }
  }

  function onError(error: unknown): void {
    setStatus({ kind: 'failing', error: toServiceError(error) });
    // ntfy blocks an address after repeated refusals, even for the right token.
    if (hasErrorKind(error, 'unauthorised', 'forbidden')) {
      streamController.abort();
    }
  }

  options.signal.addEventListener('abort', () => streamController.abort());
  options.onStatusChange(status);
  await Promise.all([
    repeatUntilAborted(runPoll, CHECK_INTERVAL_MS, options.signal),
    subscribeToAlerts(channel.transport, {
      cursor: channel.cursor,
      signal: streamController.signal,
      onOpen: () => setStatus({ kind: 'connected' }),
      onDeliveries: (deliveries) => void storeDeliveries(deliveries),
      onError,
    }),
  ]);
}

async function deliverAlerts(context: AlertContext, options: MonitorOptions): Promise<void> {
  const { signal, onStatusChange } = options;
  if (context.preferences.transport === 'off') {
    onStatusChange({ kind: 'off' });
    return;
  }
  const channel = await openPushChannel(context);
  if (signal.aborted) {
    return;
  }
  if (channel) {
    await followChannel(context, channel, options);
  } else {
    onStatusChange({ kind: 'noCompanion' });
    await repeatUntilAborted(() => pollServices(context, { isConnected: false }), CHECK_INTERVAL_MS, signal);
  }
}

/**
 * The work of the open app, until `signal` aborts. With alerts off, it cancels the digests and erases what the companion
 * still holds, and otherwise makes no request.
 */
export async function monitorAlerts(context: AlertContext, options: MonitorOptions): Promise<void> {
  await Promise.all([
    deliverAlerts(context, options),
    repeatUntilAborted(() => updateSubscription(context), CHECK_INTERVAL_MS, options.signal),
    repeatUntilAborted(() => scheduleDigests(context, options.signal), DIGEST_REFRESH_INTERVAL_MS, options.signal),
  ]);
}
