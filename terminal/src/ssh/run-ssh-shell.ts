import { createHash } from 'crypto';
import type { Duplex } from 'stream';

import type { Terminal } from '@xterm/xterm';
import { once } from 'es-toolkit/function/once';
import { invariant } from 'es-toolkit/util/invariant';
import { type Algorithms, Client, type ClientChannel, type NextAuthHandler, utils } from 'ssh2';

import { postToApp, waitForAppMessage } from '../app-channel';
import { attachShell } from '../attach-shell';
import type { Challenge, EndReason, HostKey } from '../protocol';
import { createAuthSequence, type GetNextAuthMethod, unlockPrivateKey } from './authentication';

const HANDSHAKE_TIMEOUT_MS = 20_000;
const KEEPALIVE_INTERVAL_MS = 10_000;

/** Limited to what the polyfills implement, and without SHA-1 host signatures. */
const ALGORITHMS: Algorithms = {
  kex: ['curve25519-sha256', 'curve25519-sha256@libssh.org'],
  serverHostKey: [
    'ssh-ed25519',
    'ecdsa-sha2-nistp256',
    'ecdsa-sha2-nistp384',
    'ecdsa-sha2-nistp521',
    'rsa-sha2-512',
    'rsa-sha2-256',
  ],
  cipher: ['aes128-gcm@openssh.com', 'aes256-gcm@openssh.com', 'aes128-ctr', 'aes256-ctr'],
  compress: ['none'],
};

const END_REASONS_BY_ERROR_LEVEL: Record<string, EndReason> = {
  handshake: 'handshakeFailed',
  'client-authentication': 'authenticationFailed',
  'client-timeout': 'timeout',
};

export interface ShellContext {
  terminal: Terminal;
  socket: Duplex;
  /** Aborts when the connection has ended. */
  signal: AbortSignal;
  /** Only the first call has an effect. */
  endConnection: (reason: EndReason) => void;
}

function describeHostKey(keyBlob: Buffer): HostKey {
  const key = utils.parseKey(keyBlob);
  const digest = createHash('sha256').update(keyBlob).digest('base64');
  return { keyType: key instanceof Error ? '' : key.type, fingerprint: `SHA256:${digest.replace(/=+$/, '')}` };
}

/** Runs SSH over `socket`. The app approves the host key, and supplies the credentials only after that. */
export function runSshShell({ terminal, socket, signal, endConnection }: ShellContext): void {
  const client = new Client();
  const handshakeTimer = setTimeout(() => endConnection('timeout'), HANDSHAKE_TIMEOUT_MS);
  let hostKey: HostKey | undefined;

  /**
   * Only holds every rekey to the first key. The app approves that key later, before authentication, because after an
   * asynchronous answer here ssh2 2.1.0 parses stale bytes at the next rekey.
   */
  function isFirstHostKey(keyBlob: Buffer): boolean {
    const presentedKey = describeHostKey(keyBlob);
    hostKey ??= presentedKey;
    return presentedKey.fingerprint === hostKey.fingerprint;
  }

  /** ssh2 has checked the host's signature by now. The app closes the socket instead of approving an untrusted key. */
  async function waitForHostKeyApproval(): Promise<void> {
    invariant(hostKey, 'Authentication started without a host key');
    clearTimeout(handshakeTimer);
    postToApp({ type: 'hostKeyPresented', hostKey });
    await waitForAppMessage('approveHostKey', signal);
    postToApp({ type: 'hostKeyVerified', hostKey });
  }

  async function promptUser(challenge: Challenge): Promise<string[]> {
    postToApp({ type: 'challenged', challenge });
    return (await waitForAppMessage('answerChallenge', signal)).answers;
  }

  const prepareAuthSequence = once(async (): Promise<GetNextAuthMethod | undefined> => {
    await waitForHostKeyApproval();
    const { credentials } = await waitForAppMessage('authenticate', signal);
    if (credentials.privateKey === undefined) {
      return createAuthSequence(credentials, undefined, promptUser);
    }
    const key = await unlockPrivateKey(credentials.privateKey, credentials.passphrase, promptUser);
    return key && createAuthSequence(credentials, key, promptUser);
  });

  async function tryNextAuthMethod(serverMethods: string[] | null, tryMethod: NextAuthHandler): Promise<void> {
    const getNextMethod = await prepareAuthSequence();
    const method = await getNextMethod?.(serverMethods);
    if (method) {
      tryMethod(method);
    } else {
      endConnection(getNextMethod ? 'authenticationFailed' : 'keyUnreadable');
    }
  }

  function attachChannel(channel: ClientChannel): void {
    const resizeWindow = (): void => channel.setWindow(terminal.rows, terminal.cols, 0, 0);
    const resizeSubscription = terminal.onResize(resizeWindow);
    signal.addEventListener('abort', () => resizeSubscription.dispose());
    resizeWindow();
    // After a lost connection, the client's own close event comes first.
    channel.on('close', () => endConnection('exited'));
    attachShell(terminal, channel, signal);
  }

  client
    .on('ready', () =>
      client.shell({ term: 'xterm-256color', rows: terminal.rows, cols: terminal.cols }, (error, channel) =>
        error ? endConnection('shellRefused') : attachChannel(channel),
      ),
    )
    .on('change password', () => endConnection('authenticationFailed'))
    .on('error', ({ level = '' }) => endConnection(END_REASONS_BY_ERROR_LEVEL[level] ?? 'connectionLost'))
    .on('close', () => endConnection('connectionLost'))
    .connect({
      sock: socket,
      // Each authentication method carries the real name.
      username: '',
      algorithms: ALGORITHMS,
      keepaliveInterval: KEEPALIVE_INTERVAL_MS,
      // The user may take any time over a fingerprint or a prompt.
      readyTimeout: 0,
      hostVerifier: isFirstHostKey,
      authHandler: (serverMethods, _isPartialSuccess, tryMethod) => void tryNextAuthMethod(serverMethods, tryMethod),
    });
}
