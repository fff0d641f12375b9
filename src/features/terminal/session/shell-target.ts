import { ServiceError } from '@media-control/services/http/service-error';
import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { HostKey } from '@media-control/terminal/protocol';
import { invariant } from 'es-toolkit/util/invariant';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import { readServiceSecrets, type ServiceSecrets } from '@/connections/service-secrets';
import { findHostKeyRecord, pinHostKey, recordChangedHostKey } from '@/database/repositories/host-key-repository';
import type { Service } from '@/database/schema/services';

import { getHostKeyQuery } from '../host-key-query';
import type { Disconnection } from './session-state';

/** Where a connection gets its socket, its pinned key and its secrets: a saved service, or the values of a form. */
export interface ShellTarget {
  /** Calls `relayUntilEnded` with the server's shell. Rejects when the server cannot be reached. */
  runConnection: (relayUntilEnded: (remoteShell: RemoteShell) => Promise<Disconnection>) => Promise<unknown>;
  findPinnedKey: () => Promise<HostKey | undefined>;
  pinKey: (hostKey: HostKey) => Promise<void> | void;
  recordChangedKey?: (hostKey: HostKey) => Promise<void>;
  readSecrets: () => Promise<ServiceSecrets>;
}

export function createServiceTarget(runtime: Runtime, service: Service): ShellTarget {
  const { database, platform, queryClient } = runtime;

  return {
    runConnection: (relayUntilEnded) =>
      writeToService(runtime, { serviceId: service.id, capability: 'remoteShell' }, async (remoteShell) => {
        const disconnection = await relayUntilEnded(remoteShell);
        const isRefused = disconnection.status === 'disconnected' && disconnection.reason === 'authenticationFailed';
        // As with every service, a refused password is not sent again until the user has edited it.
        if (isRefused && service.authKind === 'password') {
          throw new ServiceError('unauthorised', 'The server refused the password');
        }
      }),
    findPinnedKey: async () => (await findHostKeyRecord(database, service.id))?.pinnedKey,
    pinKey: (hostKey) => pinHostKey(database, service.id, hostKey),
    async recordChangedKey(hostKey) {
      await recordChangedHostKey(database, service.id, hostKey);
      await queryClient.invalidateQueries(getHostKeyQuery(database, service));
    },
    async readSecrets() {
      const secrets = await readServiceSecrets(platform.secretStore, service.secretRef);
      invariant(secrets, `The secure store has no secrets for service ${service.id}`);
      return secrets;
    },
  };
}
