import type { CapabilityName } from '@media-control/services/model/capabilities';
import { getServiceDefinition } from '@media-control/services/registry';
import { sortBy } from 'es-toolkit/array/sortBy';

import { hasCapability } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

/** The services that have `capability`, led by those that list it first: under Storage, a NAS precedes a hypervisor. */
export function listSectionServices(services: Service[], capability: CapabilityName): Service[] {
  return sortBy(
    services.filter((service) => hasCapability(service, capability)),
    [({ type }) => Number(getServiceDefinition(type).capabilities[0] !== capability)],
  );
}
