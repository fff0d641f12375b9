import { WATCHED_CAPABILITIES } from '@media-control/services/alerts/check-service';

import { hasCapability } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

/** With several companions, the oldest is the relay. */
export function findRelayService(services: Service[]): Service | undefined {
  return services.find((service) => hasCapability(service, 'alertRelay'));
}

export function isWatchable(service: Service): boolean {
  return WATCHED_CAPABILITIES.some((capability) => hasCapability(service, capability));
}

/** The capability through which `service` can be told to send its events. */
export function findPublisherCapability(service: Service): 'libraryManager' | 'requestManager' | undefined {
  return (['libraryManager', 'requestManager'] as const).find((capability) => hasCapability(service, capability));
}
