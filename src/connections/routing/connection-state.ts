import type { ServiceError } from '@media-control/services/http/service-error';

import type { Route, Service } from '@/database/schema/services';

/** In order of preference. */
export const ROUTES = ['local', 'remote'] as const;

/** What is known about an address. It keeps its last value while the address is checked again. */
export type AddressHealth =
  | { kind: 'absent' }
  | { kind: 'unknown' }
  /** The probe succeeded. Reads start now, in parallel with the authenticated call. */
  | { kind: 'reachable' }
  | { kind: 'verified' }
  /** The address answered, but its host is not verified, so it gets no credential. */
  | { kind: 'unconfirmed' }
  | { kind: 'refused' }
  | { kind: 'failed'; error: ServiceError };

export interface AddressState {
  health: AddressHealth;
  /** A check is a probe without a credential and then, on the chosen route only, one authenticated call. */
  checkPhase: 'idle' | 'probing' | 'probed' | 'verifying';
  latencyMs?: number;
}

export interface ConnectionState extends Record<Route, AddressState> {
  /** Increases with every change of network. A result that carries an older value is ignored. */
  networkEpoch: number;
  /** The local address has passed a probe on the current network, so it is the user's own machine. */
  isLocalIdentified: boolean;
  lastOkAtMs: number | null;
}

export function createConnectionState(
  service: Pick<Service, 'addresses' | 'refusedRoutes' | 'lastOkAtMs'>,
): ConnectionState {
  function createAddressState(route: Route): AddressState {
    if (!service.addresses[route]) {
      return { health: { kind: 'absent' }, checkPhase: 'idle' };
    }
    return { health: { kind: service.refusedRoutes.includes(route) ? 'refused' : 'unknown' }, checkPhase: 'idle' };
  }

  return {
    local: createAddressState('local'),
    remote: createAddressState('remote'),
    networkEpoch: 0,
    isLocalIdentified: false,
    lastOkAtMs: service.lastOkAtMs,
  };
}

export function hasHealth(address: AddressState, ...kinds: AddressHealth['kind'][]): boolean {
  return kinds.includes(address.health.kind);
}

export function getActiveRoute(state: ConnectionState): Route | undefined {
  return ROUTES.find((route) => hasHealth(state[route], 'reachable', 'verified'));
}

export function getRefusedRoutes(state: ConnectionState): Route[] {
  return ROUTES.filter((route) => hasHealth(state[route], 'refused'));
}
