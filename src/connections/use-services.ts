import type { CapabilityName } from '@media-control/services/model/capabilities';
import type { MediaType } from '@media-control/services/model/title';
import { getServiceDefinition } from '@media-control/services/registry';

import type { Service } from '@/database/schema/services';

import type { ConnectionSummary } from './routing/connection-summary';
import { useRuntimeState } from './runtime-context';

export function hasCapability(service: Service, capability: CapabilityName): boolean {
  return getServiceDefinition(service.type).capabilities.includes(capability);
}

/** The active profile's services, or only those that have `capability`, oldest first. */
export function useServices(capability?: CapabilityName): Service[] {
  return useRuntimeState(({ services }) =>
    services.filter((service) => !capability || hasCapability(service, capability)),
  );
}

/** The library managers that can hold a title of `mediaType`, oldest first. */
export function useLibraryManagers(mediaType: MediaType): Service[] {
  return useServices('libraryManager').filter(({ type }) => getServiceDefinition(type).mediaType === mediaType);
}

/** Undefined when the active profile has no such service, as after its removal or from an old deep link. */
export function useService(serviceId: string | undefined): Service | undefined {
  return useRuntimeState(({ services }) => services.find(({ id }) => id === serviceId));
}

export function useConnectionSummary(serviceId: string): ConnectionSummary | undefined {
  return useRuntimeState(({ connectionSnapshots }) => connectionSnapshots[serviceId]?.summary);
}
