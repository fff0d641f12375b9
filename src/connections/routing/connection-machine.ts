import type { ServiceError } from '@media-control/services/http/service-error';

import type { Route } from '@/database/schema/services';

import {
  type AddressState,
  type ConnectionState,
  findAddressRefusal,
  getActiveRoute,
  hasHealth,
  ROUTES,
} from './connection-state';

export type CheckResult =
  | { type: 'probeSucceeded'; latencyMs: number }
  | { type: 'probeUnconfirmed' }
  | { type: 'verificationSucceeded'; nowMs: number }
  | { type: 'checkFailed'; error: ServiceError };

export type ConnectionEvent =
  | { type: 'checkRequested' }
  /** A check that the user has asked for, which includes the refused addresses. */
  | { type: 'retryRequested' }
  /** Starts no probe by itself, so that an app in the background makes no request. */
  | { type: 'networkChanged' }
  | { type: 'credentialRefused'; route: Route }
  | (CheckResult & { route: Route; networkEpoch: number });

export interface ConnectionEffect {
  type: 'probe' | 'verify';
  route: Route;
  networkEpoch: number;
}

export interface Transition {
  state: ConnectionState;
  effects: ConnectionEffect[];
}

function startEffects(state: ConnectionState, type: ConnectionEffect['type'], routes: Route[]): Transition {
  const nextState = { ...state };
  for (const route of routes) {
    nextState[route] = { ...state[route], checkPhase: type === 'probe' ? 'probing' : 'verifying' };
  }
  return { state: nextState, effects: routes.map((route) => ({ type, route, networkEpoch: state.networkEpoch })) };
}

/** An unconfirmed address would get only probes, and Transmission 3 locks after many requests without a credential. */
function isSafeToProbe(address: AddressState): boolean {
  return findAddressRefusal(address) === undefined && !hasHealth(address, 'absent', 'unconfirmed');
}

function startProbes(state: ConnectionState): Transition {
  const routes = ROUTES.filter((route) => {
    const { checkPhase } = state[route];
    return checkPhase !== 'probing' && checkPhase !== 'verifying' && isSafeToProbe(state[route]);
  });
  return startEffects(state, 'probe', routes);
}

function startVerifications(state: ConnectionState): Transition {
  const isLocalActive = getActiveRoute(state) === 'local';
  const routes = ROUTES.filter(
    (route) => state[route].checkPhase === 'probed' && (route === 'local' || !isLocalActive),
  );
  return startEffects(state, 'verify', routes);
}

/** The local address is unusable until it is probed again, because on the new network it may be another machine. */
function resetForNewNetwork({ local, remote, networkEpoch, lastOkAtMs }: ConnectionState): ConnectionState {
  const dependsOnNetwork = hasHealth(local, 'reachable', 'verified', 'unconfirmed');
  return {
    local: { health: dependsOnNetwork ? { kind: 'unknown' } : local.health, checkPhase: 'idle' },
    remote: { ...remote, checkPhase: 'idle' },
    networkEpoch: networkEpoch + 1,
    isLocalIdentified: false,
    lastOkAtMs,
  };
}

function clearRefusal(address: AddressState): AddressState {
  return findAddressRefusal(address) === undefined ? address : { health: { kind: 'unknown' }, checkPhase: 'idle' };
}

function applyCheckResult(address: AddressState, result: CheckResult): AddressState {
  switch (result.type) {
    case 'probeSucceeded': {
      // A failed address stays failed until it is verified, so that a half-working one never displaces a working one.
      const health = hasHealth(address, 'unknown') ? ({ kind: 'reachable' } as const) : address.health;
      return { health, checkPhase: 'probed', latencyMs: result.latencyMs };
    }
    case 'probeUnconfirmed':
      return { health: { kind: 'unconfirmed' }, checkPhase: 'idle' };
    case 'verificationSucceeded':
      return { ...address, health: { kind: 'verified' }, checkPhase: 'idle' };
    case 'checkFailed':
      return { health: { kind: 'failed', error: result.error }, checkPhase: 'idle' };
  }
}

/** Address switching for one service. The caller performs the effects and reports their results as events. */
export function applyConnectionEvent(state: ConnectionState, event: ConnectionEvent): Transition {
  if (event.type === 'checkRequested') {
    return startProbes(state);
  }
  if (event.type === 'retryRequested') {
    return startProbes({ ...state, local: clearRefusal(state.local), remote: clearRefusal(state.remote) });
  }
  if (event.type === 'networkChanged') {
    return { state: resetForNewNetwork(state), effects: [] };
  }
  if (event.type === 'credentialRefused') {
    const refusedAddress: AddressState = { health: { kind: 'refused' }, checkPhase: 'idle' };
    return startVerifications({ ...state, [event.route]: refusedAddress });
  }
  if (event.networkEpoch !== state.networkEpoch || hasHealth(state[event.route], 'refused')) {
    return { state, effects: [] };
  }
  return startVerifications({
    ...state,
    [event.route]: applyCheckResult(state[event.route], event),
    isLocalIdentified: state.isLocalIdentified || (event.route === 'local' && event.type === 'probeSucceeded'),
    lastOkAtMs: event.type === 'verificationSucceeded' ? event.nowMs : state.lastOkAtMs,
  });
}
