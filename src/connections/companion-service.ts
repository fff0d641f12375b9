import { getServiceDefinition } from '@media-control/services/registry';

import type { Service } from '@/database/schema/services';

import { canUsePaidFeatures } from './entitlement';
import type { RuntimeState } from './runtime';

export function isCompanion({ type }: Pick<Service, 'type'>): boolean {
  return getServiceDefinition(type).capabilities.includes('companion');
}

/** Pairing and discovery are free. A companion's containers, stacks, volumes and updates are paid. */
export function areLiveViewsLocked(state: RuntimeState, service: Service): boolean {
  return isCompanion(service) && !canUsePaidFeatures(state);
}
