import { checkService } from '@media-control/services/alerts/check-service';

import {
  readAlertWatchState,
  readRelaySubscription,
  writeAlertWatchState,
} from '@/database/repositories/alert-settings-repository';

import type { AlertContext } from './alert-context';
import { findRelayService, isWatchable } from './alert-services';
import { receiveAlerts } from './receive-alerts';

async function pollService(context: AlertContext, serviceId: string): Promise<void> {
  const { database, connections } = context.runtime;
  const { events, thresholds } = context.preferences;
  const state = await readAlertWatchState(database, serviceId);
  const result = await connections
    .getConnection(serviceId)
    .runWithAdapter((adapter) =>
      checkService(adapter, { serviceId, events, thresholds, state, observer: 'app', nowMs: Date.now() }),
    );
  await receiveAlerts(context, result.alerts);
  await writeAlertWatchState(database, serviceId, result.state);
}

/**
 * Checks every service, except those that a connected relay watches. A connection to ntfy proves nothing about the
 * programs that publish to it. A service that fails is checked from the same point the next time.
 */
export async function pollServices(context: AlertContext, { isConnected }: { isConnected: boolean }): Promise<void> {
  const { runtime, preferences, services } = context;
  const relayService = isConnected && preferences.transport === 'relay' ? findRelayService(services) : undefined;
  const skippedIds = relayService && (await readRelaySubscription(runtime.database, relayService.id)).watchedServiceIds;
  const polledServices = services.filter((service) => isWatchable(service) && !skippedIds?.includes(service.id));
  await Promise.allSettled(polledServices.map(({ id }) => pollService(context, id)));
}
