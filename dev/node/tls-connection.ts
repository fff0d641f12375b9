import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { isIP } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';

const HANDSHAKE_TIMEOUT_MS = 10_000;

export interface PinnedServer {
  host: string;
  port: number;
  fingerprint: string;
}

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

/** Resolves only when the leaf certificate has `fingerprint`, so that nothing can be written to another server. */
export async function openPinnedSocket({ host, port, fingerprint }: PinnedServer): Promise<TLSSocket> {
  const socket = await openTlsSocket(host, port);
  const presentedFingerprint = getPeerFingerprint(socket);
  if (presentedFingerprint !== fingerprint) {
    socket.destroy();
    throw new Error(`Expected certificate ${fingerprint}; got ${presentedFingerprint}`);
  }
  return socket;
}
