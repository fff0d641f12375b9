interface ServerCertificate {
  /** SHA-256 of the leaf certificate's DER encoding, as 64 lower-case hexadecimal digits. */
  fingerprint: string;
  /** Whether the system trust store accepts the chain for the probed host name. */
  isTrustedBySystem: boolean;
}

export interface PinnedTls {
  /** Reads the certificate during a TLS handshake and sends no application data. Rejects when no handshake starts. */
  probeCertificate(host: string, port: number): Promise<ServerCertificate>;
  /**
   * Returns the loopback port of a plain-HTTP proxy to `host:port`, starting one unless it is already listening.
   * The proxy closes a connection, with nothing forwarded, unless the leaf certificate has `fingerprint`.
   */
  startProxy(host: string, port: number, fingerprint: string): Promise<number>;
  stopProxy(localPort: number): Promise<void>;
}
