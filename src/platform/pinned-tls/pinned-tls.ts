import type { HttpHeaders } from '@media-control/services/http/http-transport';

interface ServerCertificate {
  /** SHA-256 of the leaf certificate's DER encoding, as 64 lower-case hexadecimal digits. */
  fingerprint: string;
  /** Whether the system trust store accepts the chain for the probed host name. */
  isTrustedBySystem: boolean;
}

export const STREAM_TOKEN_HEADER = 'x-stream-token';

export interface StreamProxyOptions {
  host: string;
  port: number;
  isTls: boolean;
  /** Without it, the system's trust decides on the certificate. */
  fingerprint?: string;
  /** Random, and different for each proxy. */
  token: string;
  headers: HttpHeaders;
}

export interface PinnedTls {
  /** Reads the certificate during a TLS handshake and sends no application data. Rejects when no handshake starts. */
  probeCertificate(host: string, port: number): Promise<ServerCertificate>;
  /**
   * Returns the loopback port of a plain-HTTP proxy to `host:port`, starting one unless it is already listening.
   * The proxy closes a connection, with nothing forwarded, unless the leaf certificate has `fingerprint`.
   */
  startProxy(host: string, port: number, fingerprint: string): Promise<number>;
  /**
   * Like `startProxy`, but the proxy forwards only requests that have `token` in `STREAM_TOKEN_HEADER`, and replaces that
   * header with `headers`. It points a redirect within its origin at itself. Rejects a header with a line break.
   */
  startStreamProxy(options: StreamProxyOptions): Promise<number>;
  stopProxy(localPort: number): Promise<void>;
}
