export type HttpMethod = 'GET' | 'OPTIONS' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type HttpHeaders = Record<string, string>;

export interface TransportRequest {
  url: string;
  method: HttpMethod;
  headers: HttpHeaders;
  body?: string;
  signal: AbortSignal;
}

export interface TransportResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
}

/**
 * Sends one request and resolves when the response headers arrive, whatever the status.
 * An implementation follows no redirect, stores no cookie and rejects when the connection fails or `signal` aborts.
 */
export type HttpTransport = (request: TransportRequest) => Promise<TransportResponse>;
