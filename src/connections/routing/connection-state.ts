import { ServiceError } from '@media-control/services/http/service-error';

import type { Refusal, Route, Service } from '@/database/schema/services';

/** In order of preference. */
export const ROUTES = ['local', 'remote'] as const;

/** The refusals of a service that has no credential yet. */
export const SIGNED_OUT_REFUSALS: Service['refusalsByRoute'] = {
  local: 'credentialRefused',
  remote: 'credentialRefused',
};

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

function getInitialHealth(refusal: Refusal | undefined): AddressHealth {
  if (refusal === undefined) {
    return { kind: 'unknown' };
  }
  return refusal === 'credentialRefused'
    ? { kind: 'refused' }
    : {
        kind: 'failed',
        error: new ServiceError('proxyLogin', `The route has the stored refusal ${refusal}`, { reason: refusal }),
      };
}

export function createConnectionState(
  service: Pick<Service, 'addresses' | 'refusalsByRoute' | 'lastOkAtMs'>,
): ConnectionState {
  function createAddressState(route: Route): AddressState {
    if (!service.addresses[route]) {
      return { health: { kind: 'absent' }, checkPhase: 'idle' };
    }
    return { health: getInitialHealth(service.refusalsByRoute[route]), checkPhase: 'idle' };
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

/**
 * Even a probe repeats these refusals: fail2ban counts a proxy's own, and qBittorrent 5.2 counts a proxy's forwarded
 * Authorization header as a failed login.
 */
export function findProxyRefusal(error: ServiceError | undefined): Refusal | undefined {
  const reason = error?.details.reason;
  return reason === 'proxyCredentialRefused' || reason === 'authorizationHeaderInUse' ? reason : undefined;
}

export function findAddressRefusal({ health }: AddressState): Refusal | undefined {
  if (health.kind === 'refused') {
    return 'credentialRefused';
  }
  return health.kind === 'failed' ? findProxyRefusal(health.error) : undefined;
}
