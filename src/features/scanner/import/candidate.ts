import type { DiscoveredService } from '@media-control/companion-protocol/discovery';
import { getServiceDefinition, SERVICE_DEFINITIONS, type ServiceType } from '@media-control/services/registry';

import { MAX_NAME_LENGTH, type ServiceFormValues } from '@/features/services/form/form-schema';
import { createEmptyFormValues } from '@/features/services/form/form-values';

import { getRouteForUrl } from '../address-route';

/** A discovered service that this version of the app supports. */
export interface Candidate extends DiscoveredService {
  type: ServiceType;
  name: string;
}

/** In the order of the service picker. Several services of one type are named after their containers. */
export function listCandidates(discoveredServices: DiscoveredService[]): Candidate[] {
  return SERVICE_DEFINITIONS.flatMap(({ type, displayName }) => {
    const services = discoveredServices.filter((service) => service.type === type);
    return services.map((service) => ({
      ...service,
      type,
      name: services.length === 1 ? displayName : service.containerName.slice(0, MAX_NAME_LENGTH),
    }));
  });
}

/** The Add Service form, filled with everything that the companion knows. */
export function createCandidateFormValues({ type, name, url, apiKey }: Candidate): ServiceFormValues {
  const values = { ...createEmptyFormValues(type), name };
  if (url !== undefined) {
    values[getRouteForUrl(url)] = { input: url, savedUrl: url, pin: null };
  }
  if (apiKey !== undefined && getServiceDefinition(type).authKinds.includes('apiKey')) {
    values.authKind = 'apiKey';
    values.credentials = { ...values.credentials, apiKey };
  }
  return values;
}
