import { hasErrorKind, ServiceError, toServiceError } from '@media-control/services/http/service-error';
import { memoize } from 'es-toolkit/function/memoize';

import type { Route } from '@/database/schema/services';

import type { Connection, ConnectionSnapshot } from './connection';
import type { RequestGuard, RouteClient } from './route-client';
import { applyConnectionEvent, type ConnectionEffect, type ConnectionEvent } from './routing/connection-machine';
import { type ConnectionState, getActiveRoute, hasHealth, ROUTES } from './routing/connection-state';
import { summariseConnection } from './routing/connection-summary';

/** A probe can fail only because the device is busy launching, or its radio is still waking up. */
const RECHECK_DELAY_MS = 3_000;

interface NetworkConnectionOptions {
  initialState: ConnectionState;
  createClient: (route: Route, guardRequest?: RequestGuard) => RouteClient;
  onStateChange: (state: ConnectionState, previousState: ConnectionState) => void;
}

async function runEffect(
  client: RouteClient,
  { type, route, networkEpoch }: ConnectionEffect,
): Promise<ConnectionEvent> {
  try {
    if (type === 'probe') {
      return { ...(await client.runProbe()), route, networkEpoch };
    }
    await client.adapter.testConnection();
    return { type: 'verificationSucceeded', nowMs: Date.now(), route, networkEpoch };
  } catch (error) {
    // A probe carries no credential, so its 401 says nothing about the credential.
    return type === 'verify' && hasErrorKind(error, 'unauthorised')
      ? { type: 'credentialRefused', route }
      : { type: 'checkFailed', error: toServiceError(error), route, networkEpoch };
  }
}

function isUnreachable(state: ConnectionState): boolean {
  return summariseConnection(state).status === 'unreachable';
}

/** Drives the address-switching state machine with real requests. */
export function createNetworkConnection({
  initialState,
  createClient,
  onStateChange,
}: NetworkConnectionOptions): Connection {
  let state = initialState;
  let isStopped = false;
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;
  const stateChangeWaiters: (() => void)[] = [];
  const usedRoutes = new Set<Route>();
  // Work of several requests, such as paging or following a task, can outlast the network on which it began.
  const getRouteClient = memoize((route: Route) =>
    createClient(route, route === 'local' ? assertLocalIdentity : undefined),
  );

  function closeSockets(): void {
    usedRoutes.forEach((route) => getRouteClient(route).adapter.closeSockets?.());
  }

  function releaseWaiters(): void {
    stateChangeWaiters.splice(0).forEach((resolve) => resolve());
  }

  function dispatchEvent(event: ConnectionEvent): void {
    if (isStopped) {
      return;
    }
    const previousState = state;
    const transition = applyConnectionEvent(state, event);
    state = transition.state;
    for (const effect of transition.effects) {
      usedRoutes.add(effect.route);
      void runEffect(getRouteClient(effect.route), effect).then(dispatchEvent);
    }
    if (isUnreachable(state) && !isUnreachable(previousState)) {
      clearTimeout(recheckTimer);
      recheckTimer = setTimeout(() => dispatchEvent({ type: 'checkRequested' }), RECHECK_DELAY_MS);
    }
    onStateChange(state, previousState);
    releaseWaiters();
  }

  /** A change of network in the background starts no probe, so the first caller that needs one starts it. */
  function waitForStateChange(): Promise<void> {
    if (ROUTES.some((route) => hasHealth(state[route], 'unknown') && state[route].checkPhase === 'idle')) {
      dispatchEvent({ type: 'checkRequested' });
    }
    return new Promise((resolve) => stateChangeWaiters.push(resolve));
  }

  async function assertLocalIdentity(): Promise<void> {
    while (!isStopped && hasHealth(state.local, 'unknown')) {
      await waitForStateChange();
    }
    if (!state.isLocalIdentified) {
      throw new ServiceError('unreachable', 'The local address has not passed a probe on the current network');
    }
  }

  async function waitForRoute(): Promise<Route> {
    while (!isStopped) {
      const { activeRoute, error } = summariseConnection(state);
      if (activeRoute !== 'none') {
        return activeRoute;
      }
      if (error) {
        throw error;
      }
      await waitForStateChange();
    }
    throw new ServiceError('unreachable', 'The connection was stopped');
  }

  return {
    getSnapshot(): ConnectionSnapshot {
      const activeRoute = getActiveRoute(state);
      return {
        summary: summariseConnection(state),
        mediaEndpoint: activeRoute && getRouteClient(activeRoute).getMediaEndpoint(),
      };
    },
    async runWithAdapter(work) {
      const route = await waitForRoute();
      try {
        return await work(getRouteClient(route).adapter);
      } catch (error) {
        if (hasErrorKind(error, 'unauthorised')) {
          dispatchEvent({ type: 'credentialRefused', route });
        } else if (hasErrorKind(error, 'unreachable', 'timeout', 'certificate', 'proxyLogin')) {
          dispatchEvent({ type: 'checkRequested' });
        }
        throw error;
      } finally {
        // Work that outlasts the connection, such as following a task, can have opened a socket again.
        if (isStopped) {
          closeSockets();
        }
      }
    },
    requestCheck: () => dispatchEvent({ type: 'checkRequested' }),
    retryRefusedRoutes: () => dispatchEvent({ type: 'retryRequested' }),
    handleNetworkChange() {
      closeSockets();
      dispatchEvent({ type: 'networkChanged' });
    },
    closeSockets,
    stop() {
      isStopped = true;
      clearTimeout(recheckTimer);
      closeSockets();
      usedRoutes.forEach((route) => getRouteClient(route).stopStreamProxy());
      releaseWaiters();
    },
  };
}
