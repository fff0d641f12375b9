import { hasErrorKind, ServiceError } from '@media-control/services/http/service-error';

import type { Route } from '@/database/schema/services';

import { type ConnectionState, findProxyRefusal, getActiveRoute, hasHealth, ROUTES } from './connection-state';

export type ConnectionStatus = 'unknown' | 'ok' | 'unreachable' | 'unauthorised';

export interface ConnectionSummary {
  status: ConnectionStatus;
  activeRoute: Route | 'none';
  latencyMs?: number;
  lastOkAtMs: number | null;
  /** Why no route can be used. Absent while one is in use or may still answer. */
  error?: ServiceError;
  /** Why each address failed its last check, even while the other is in use. */
  errorsByRoute?: Partial<Record<Route, ServiceError>>;
  /** The local address answered on a network that the user has not confirmed. The remote one may be in use. */
  needsNetworkConfirmation: boolean;
}

function getRouteError(state: ConnectionState, route: Route): ServiceError | undefined {
  const { health } = state[route];
  return health.kind === 'failed' ? health.error : undefined;
}

function selectError(state: ConnectionState): ServiceError {
  if (ROUTES.some((route) => hasHealth(state[route], 'refused'))) {
    return new ServiceError('unauthorised', 'The service refused the credential');
  }
  if (hasHealth(state.local, 'unconfirmed')) {
    return new ServiceError('unreachable', 'The network is not a known home network', { reason: 'unconfirmedNetwork' });
  }

  const errors = ROUTES.flatMap((route) => getRouteError(state, route) ?? []);
  // One of the two addresses is normally unreachable, so any other failure is more informative.
  const specificError = errors.find((error) => !hasErrorKind(error, 'unreachable', 'timeout'));
  return specificError ?? errors[0] ?? new ServiceError('unreachable', 'The service has no address');
}

export function summariseConnection(state: ConnectionState): ConnectionSummary {
  const common = {
    lastOkAtMs: state.lastOkAtMs,
    needsNetworkConfirmation: hasHealth(state.local, 'unconfirmed'),
    errorsByRoute: { local: getRouteError(state, 'local'), remote: getRouteError(state, 'remote') },
  };
  const activeRoute = getActiveRoute(state);

  if (activeRoute) {
    const address = state[activeRoute];
    return {
      ...common,
      status: hasHealth(address, 'verified') ? 'ok' : 'unknown',
      activeRoute,
      latencyMs: address.latencyMs,
    };
  }
  if (ROUTES.some((route) => hasHealth(state[route], 'unknown'))) {
    return { ...common, status: 'unknown', activeRoute: 'none' };
  }
  const error = selectError(state);
  return {
    ...common,
    status: error.kind === 'unauthorised' ? 'unauthorised' : 'unreachable',
    activeRoute: 'none',
    error,
  };
}

/** Whether no route can be used because the service or its proxy has refused a credential. */
export function isConnectionRefused(summary: ConnectionSummary | undefined): boolean {
  return summary?.status === 'unauthorised' || findProxyRefusal(summary?.error) !== undefined;
}
