import type { SessionStore } from '@media-control/services/http/session';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { invariant } from 'es-toolkit/util/invariant';

import type { Database } from '@/database/database';
import { updateConnectionRecord } from '@/database/repositories/service-repository';
import type { Service } from '@/database/schema/services';
import type { Platform } from '@/platform/platform';

import type { Connection } from './connection';
import { createNetworkConnection } from './network-connection';
import type { RequestGate } from './request-gate';
import { createRouteClient, guardTransports, type RouteClientContext } from './route-client';
import {
  type ConnectionState,
  createConnectionState,
  findAddressRefusal,
  SIGNED_OUT_REFUSALS,
} from './routing/connection-state';
import { readServiceSecrets, updateStoredSession } from './service-secrets';

export interface ServiceConnectionContext extends RouteClientContext {
  platform: Platform;
  database: Database;
  requestGate: RequestGate;
}

function getConnectionRecord(state: ConnectionState): Pick<Service, 'refusalsByRoute' | 'lastOkAtMs'> {
  const refusalsByRoute = { local: findAddressRefusal(state.local), remote: findAddressRefusal(state.remote) };
  return { refusalsByRoute, lastOkAtMs: state.lastOkAtMs };
}

/** Reads a saved service's secrets and returns its connection, which stores new sessions and refusals. */
export async function openServiceConnection(
  context: ServiceConnectionContext,
  service: Service,
  onChange: () => void,
): Promise<Connection> {
  const { platform, database, requestGate } = context;
  const gatedContext = {
    ...context,
    platform: guardTransports(platform, requestGate.guardRequest),
    generateUuid: platform.generateUuid,
  };
  const storedSecrets = await readServiceSecrets(platform.secretStore, service.secretRef);
  const secrets = storedSecrets ?? { credentials: {} };

  let { session } = secrets;
  const sessionStore: SessionStore = {
    readSession: () => session,
    writeSession(newSession) {
      session = newSession;
      // The lock keeps the write from recreating an entry that is being deleted. A failure only costs a later login.
      database
        .runExclusively(() => updateStoredSession(platform.secretStore, service.secretRef, newSession))
        .catch(noop);
    },
  };

  return createNetworkConnection({
    // Without its secrets the service has to be signed in to again, exactly as after a refusal.
    initialState: createConnectionState(storedSecrets ? service : { ...service, refusalsByRoute: SIGNED_OUT_REFUSALS }),
    createClient(route, guardRequest) {
      const address = service.addresses[route];
      invariant(address, `Service ${service.id} has no ${route} address`);
      return createRouteClient(gatedContext, { service, route, address, secrets, sessionStore }, guardRequest);
    },
    onStateChange(state, previousState) {
      const record = getConnectionRecord(state);
      if (!isEqual(record, getConnectionRecord(previousState))) {
        void updateConnectionRecord(database, service.secretRef, record);
      }
      onChange();
    },
  });
}
