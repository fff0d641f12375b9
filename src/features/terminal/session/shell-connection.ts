import { ServiceError } from '@media-control/services/http/service-error';
import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { HostKey, PageMessage } from '@media-control/terminal/protocol';
import { noop } from 'es-toolkit/function/noop';
import { invariant } from 'es-toolkit/util/invariant';

import { writeToService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import { readServiceSecrets } from '@/connections/service-secrets';
import { findHostKeyRecord, pinHostKey, recordChangedHostKey } from '@/database/repositories/host-key-repository';
import type { Service } from '@/database/schema/services';

import type { Disconnection, DisconnectReason, ShellState } from './session-state';
import { createSocketRelay, type PostToPage } from './socket-relay';

interface ShellConnectionOptions {
  runtime: Runtime;
  service: Service;
  postToPage: PostToPage;
  onStateChange: (state: ShellState) => void;
}

export interface ShellConnection {
  handlePageMessage(message: PageMessage): void;
  close(reason: DisconnectReason): void;
}

/** The app's side of one connection: the socket, the host key's pin and the credentials. */
export function openShellConnection({
  runtime,
  service,
  postToPage,
  onStateChange,
}: ShellConnectionOptions): ShellConnection {
  const { database, platform } = runtime;
  const relay = createSocketRelay(postToPage);
  let kind: RemoteShell['kind'] = 'ssh';
  let hasPageStarted = false;
  let wasConnected = false;
  let hasEnded = false;
  let resolveDisconnection: (disconnection: Disconnection) => void = noop;
  const disconnected = new Promise<Disconnection>((resolve) => (resolveDisconnection = resolve));

  function endConnection(disconnection: Disconnection): void {
    if (!hasEnded) {
      hasEnded = true;
      relay.close();
      onStateChange(disconnection);
      resolveDisconnection(disconnection);
    }
  }

  function closeConnection(reason: DisconnectReason): void {
    endConnection({ status: 'disconnected', reason, wasConnected });
  }

  async function checkHostKey(hostKey: HostKey): Promise<void> {
    const record = await findHostKeyRecord(database, service.id);
    if (hasEnded) {
      return;
    }
    if (!record) {
      onStateChange({ status: 'hostKeyUnknown', hostKey });
    } else if (record.pinnedKey.fingerprint === hostKey.fingerprint) {
      postToPage({ type: 'approveHostKey' });
    } else {
      await recordChangedHostKey(database, service.id, hostKey);
      endConnection({ status: 'hostKeyChanged', pinnedKey: record.pinnedKey, changedKey: hostKey });
    }
  }

  async function sendCredentials(verifiedKey: HostKey): Promise<void> {
    await pinHostKey(database, service.id, verifiedKey);
    const secrets = await readServiceSecrets(platform.secretStore, service.secretRef);
    invariant(secrets, `The secure store has no secrets for service ${service.id}`);
    const { username = '', password } = secrets.credentials;
    const { privateKey, passphrase } = secrets.sshKey ?? {};
    if (!hasEnded) {
      postToPage({ type: 'authenticate', credentials: { username, password, privateKey, passphrase } });
    }
  }

  async function relayUntilEnded(remoteShell: RemoteShell): Promise<void> {
    kind = remoteShell.kind;
    await relay.open(remoteShell);
    const disconnection = await disconnected;
    const isRefused = disconnection.status === 'disconnected' && disconnection.reason === 'authenticationFailed';
    // As with every service, a refused password is not sent again until the user has edited it.
    if (isRefused && service.authKind === 'password') {
      throw new ServiceError('unauthorised', 'The server refused the password');
    }
  }

  function handlePageMessage(message: PageMessage): void {
    hasPageStarted ||= message.type === 'connectionStarted';
    if (!hasPageStarted || hasEnded) {
      return;
    }
    switch (message.type) {
      case 'socketWrite':
        relay.write(message.base64);
        break;
      case 'socketDataProcessed':
        relay.acknowledgeData(message.length);
        break;
      case 'hostKeyPresented':
        checkHostKey(message.hostKey).catch(() => closeConnection('storageFailed'));
        break;
      case 'hostKeyVerified':
        sendCredentials(message.hostKey).catch(() => closeConnection('storageFailed'));
        break;
      case 'challenged':
        onStateChange({ status: 'challenged', challenge: message.challenge });
        break;
      case 'shellOpened':
        wasConnected = true;
        onStateChange({ status: 'connected', kind });
        break;
      case 'connectionEnded':
        closeConnection(message.reason);
        break;
    }
  }

  onStateChange({ status: 'connecting' });
  writeToService(runtime, { serviceId: service.id, capability: 'remoteShell' }, relayUntilEnded).catch(() =>
    closeConnection('unreachable'),
  );
  return { handlePageMessage, close: closeConnection };
}
