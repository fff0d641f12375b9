import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createConnection, isIP, type Socket } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';

import type { StreamProxyOptions } from '@/platform/pinned-tls/pinned-tls';

const HANDSHAKE_TIMEOUT_MS = 10_000;

export type ServerOrigin = Pick<StreamProxyOptions, 'host' | 'port' | 'isTls' | 'fingerprint'>;

/** Completes a handshake with any certificate. The caller decides whether to trust it. */
export async function openTlsSocket(host: string, port: number): Promise<TLSSocket> {
  // RFC 6066 allows no IP address as the server name.
  const socket = connect({ host, port, servername: isIP(host) === 0 ? host : undefined, rejectUnauthorized: false });
  try {
    await once(socket, 'secureConnect', { signal: AbortSignal.timeout(HANDSHAKE_TIMEOUT_MS) });
    return socket;
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

export function getPeerFingerprint(socket: TLSSocket): string {
  return createHash('sha256').update(socket.getPeerCertificate().raw).digest('hex');
}

/** Over TLS, resolves only for a trusted certificate, so that nothing can be written to another server. */
export async function openServerSocket({ host, port, isTls, fingerprint }: ServerOrigin): Promise<Socket> {
  if (!isTls) {
    const tcpSocket = createConnection({ host, port });
    await once(tcpSocket, 'connect');
    return tcpSocket;
  }

  const socket = await openTlsSocket(host, port);
  const presentedFingerprint = getPeerFingerprint(socket);
  const isTrusted = fingerprint === undefined ? socket.authorized : presentedFingerprint === fingerprint;
  if (!isTrusted) {
    socket.destroy();
    throw new Error(`Certificate ${presentedFingerprint} is not trusted`);
  }
  return socket;
}
