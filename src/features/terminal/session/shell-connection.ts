import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { HostKey, PageMessage } from '@media-control/terminal/protocol';
import { noop } from 'es-toolkit/function/noop';

import type { Disconnection, DisconnectReason, ShellState } from './session-state';
import type { ShellTarget } from './shell-target';
import { createSocketRelay, type PostToPage } from './socket-relay';

interface ShellConnectionOptions {
  target: ShellTarget;
  postToPage: PostToPage;
  onStateChange: (state: ShellState) => void;
}

export interface ShellConnection {
  handlePageMessage(message: PageMessage): void;
  close(reason: DisconnectReason): void;
}

/** The app's side of one connection: the socket, the host key's pin and the credentials. */
export function openShellConnection({ target, postToPage, onStateChange }: ShellConnectionOptions): ShellConnection {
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
    const pinnedKey = await target.findPinnedKey();
    if (hasEnded) {
      return;
    }
    if (!pinnedKey) {
      onStateChange({ status: 'hostKeyUnknown', hostKey });
    } else if (pinnedKey.fingerprint === hostKey.fingerprint) {
      postToPage({ type: 'approveHostKey' });
    } else {
      await target.recordChangedKey?.(hostKey);
      endConnection({ status: 'hostKeyChanged', pinnedKey, changedKey: hostKey });
    }
  }

  async function sendCredentials(verifiedKey: HostKey): Promise<void> {
    await target.pinKey(verifiedKey);
    const secrets = await target.readSecrets();
    const { username = '', password } = secrets.credentials;
    const { privateKey, passphrase } = secrets.sshKey ?? {};
    if (!hasEnded) {
      postToPage({ type: 'authenticate', credentials: { username, password, privateKey, passphrase } });
    }
  }

  async function relayUntilEnded(remoteShell: RemoteShell): Promise<Disconnection> {
    kind = remoteShell.kind;
    await relay.open(remoteShell);
    return disconnected;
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
  target.runConnection(relayUntilEnded).catch(() => closeConnection('unreachable'));
  return { handlePageMessage, close: closeConnection };
}
