import type {
  AlertSubscription,
  SubscriptionResult,
  WatchedService,
} from '@media-control/companion-protocol/alert-relay';
import { SUMMARY_KEYS } from '@media-control/companion-protocol/alerts';
import { compact } from 'es-toolkit/array/compact';
import { intersection } from 'es-toolkit/array/intersection';

import { forceWriteToService, writeToService } from '@/connections/call-service';
import { isConnectionRefused } from '@/connections/routing/connection-summary';
import type { Runtime } from '@/connections/runtime';
import { getProxyHeaders, readServiceSecrets } from '@/connections/service-secrets';
import { readRelaySubscription, writeRelaySubscription } from '@/database/repositories/alert-settings-repository';
import type { Service } from '@/database/schema/services';

import { ALERT_QUERY_KEYS } from '../query-keys';
import type { AlertContext } from './alert-context';
import { findRelayService } from './alert-services';
import { readNtfyTarget } from './open-push-channel';

function listSharedServices({ preferences, services }: AlertContext, sharedServiceIds: string[]): Service[] {
  return preferences.transport === 'off' ? [] : services.filter(({ id }) => sharedServiceIds.includes(id));
}

/** Changes whenever the subscription would, and holds no secret. Null when there is nothing to watch. */
function getSubscriptionVersion(
  context: AlertContext,
  relayService: Service,
  sharedServices: Service[],
): string | null {
  const secretRefs = [relayService, ...sharedServices].map(({ secretRef }) => secretRef);
  return sharedServices.length === 0
    ? null
    : [context.preferences.updatedAtMs, context.i18n.locale, ...secretRefs].join();
}

/** Undefined for a service whose credential or proxy password was refused, which the companion would send again. */
async function readWatchedService({ platform, store }: Runtime, service: Service): Promise<WatchedService | undefined> {
  const { id, type, addresses, secretRef } = service;
  if (isConnectionRefused(store.getState().connectionSnapshots[id]?.summary)) {
    return undefined;
  }
  const address = addresses.local ?? addresses.remote;
  const secrets = await readServiceSecrets(platform.secretStore, secretRef);
  return (
    address &&
    secrets && { ...address, id, type, credentials: secrets.credentials, proxyHeaders: getProxyHeaders(secrets) }
  );
}

async function createSubscription(context: AlertContext, sharedServices: Service[]): Promise<AlertSubscription> {
  const { runtime, i18n, preferences } = context;
  const summaries = Object.fromEntries(SUMMARY_KEYS.map((key) => [key, i18n.formatMessage(`alerts.summary.${key}`)]));
  return {
    events: preferences.events,
    thresholds: preferences.thresholds,
    services: compact(await Promise.all(sharedServices.map((service) => readWatchedService(runtime, service)))),
    ntfy: preferences.transport === 'ntfy' ? { ...(await readNtfyTarget(context)), summaries } : undefined,
  };
}

/** Gives the companion the settings and the credentials of `serviceIds`, and makes it erase all others. */
export async function shareServices(
  context: AlertContext,
  relayService: Service,
  serviceIds: string[],
): Promise<SubscriptionResult> {
  const { runtime } = context;
  const target = { serviceId: relayService.id, capability: 'alertRelay' } as const;
  const sharedServices = listSharedServices(context, serviceIds);
  let result: SubscriptionResult = { services: [] };

  if (sharedServices.length > 0) {
    const subscription = await createSubscription(context, sharedServices);
    result = await writeToService(runtime, target, (relay) => relay.saveSubscription(subscription));
  } else {
    // Erasing credentials must also work after a subscription has lapsed.
    await forceWriteToService(runtime, target, (relay) => relay.deleteSubscription());
  }

  const sharedServiceIds = sharedServices.map(({ id }) => id);
  const reachableIds = result.services.filter(({ isReachable }) => isReachable).map(({ id }) => id);
  await writeRelaySubscription(runtime.database, {
    relayServiceId: relayService.id,
    sharedServiceIds,
    watchedServiceIds: intersection(sharedServiceIds, reachableIds),
    version: getSubscriptionVersion(context, relayService, sharedServices),
  });
  await runtime.queryClient.invalidateQueries({ queryKey: ALERT_QUERY_KEYS.subscription });
  return result;
}

/** Sends the changes since the last `shareServices`. Makes no request when there are none. */
export async function updateSubscription(context: AlertContext): Promise<void> {
  const relayService = findRelayService(context.services);
  if (!relayService) {
    return;
  }
  const { sharedServiceIds, version } = await readRelaySubscription(context.runtime.database, relayService.id);
  if (version !== getSubscriptionVersion(context, relayService, listSharedServices(context, sharedServiceIds))) {
    await shareServices(context, relayService, sharedServiceIds);
  }
}
