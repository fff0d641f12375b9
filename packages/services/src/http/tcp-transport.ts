/** Bytes are base64 throughout, because the native socket and the web view both exchange only text. */
export interface TcpHandlers {
  onData: (base64: string) => void;
  /** Called once when an open connection ends, whichever side ends it. */
  onClose: () => void;
}

/** Every method does nothing once the connection has ended. */
export interface TcpConnection {
  write(base64: string): void;
  /** Stops reading, so that TCP holds the sender back. Data that was already read may still arrive. */
  pause(): void;
  resume(): void;
  close(): void;
}

export interface TcpRequest extends TcpHandlers {
  host: string;
  port: number;
  /** Applies only to connecting. */
  timeoutMs: number;
}

/** Resolves when the connection is open. */
export type TcpTransport = (request: TcpRequest) => Promise<TcpConnection>;
