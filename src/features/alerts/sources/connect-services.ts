import type { AlertTarget, ConnectionOutcome } from '@media-control/services/model/alerts';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import type { Service } from '@/database/schema/services';

import type { AlertContext } from '../delivery/alert-context';
import { findPublisherCapability, findRelayService } from '../delivery/alert-services';
import { readNtfyTarget } from '../delivery/open-push-channel';
import { shareServices } from '../delivery/relay-subscription';

export interface SourceResult {
  service: Service;
  /** `unreachable`: the companion cannot sign in to the service. `failed`: the service refused the connection. */
  outcome: ConnectionOutcome | 'unreachable' | 'failed';
}

async function addConnection(runtime: Runtime, service: Service, target: AlertTarget): Promise<SourceResult> {
  const capability = findPublisherCapability(service);
  try {
    const outcome =
      capability &&
      (await writeToService(runtime, { serviceId: service.id, capability }, async (publisher) =>
        publisher.addAlertConnection?.(target),
      ));
    return { service, outcome: outcome ?? 'unsupported' };
  } catch {
    return { service, outcome: 'failed' };
  }
}

/** Points `selectedServices` at the companion, which also receives their credentials, or without one at ntfy. */
export async function connectServices(context: AlertContext, selectedServices: Service[]): Promise<SourceResult[]> {
  const { runtime, services } = context;
  const relayService = findRelayService(services);
  if (!relayService) {
    const target = { kind: 'ntfy', ...(await readNtfyTarget(context)) } as const;
    return Promise.all(selectedServices.map((service) => addConnection(runtime, service, target)));
  }

  const selectedIds = selectedServices.map(({ id }) => id);
  const result = await shareServices(context, relayService, selectedIds);
  return Promise.all(
    selectedServices.map(async (service): Promise<SourceResult> => {
      const watchedService = result.services.find(({ id }) => id === service.id);
      return watchedService?.isReachable
        ? addConnection(runtime, service, { kind: 'webhook', ...watchedService.webhook })
        : { service, outcome: 'unreachable' };
    }),
  );
}
