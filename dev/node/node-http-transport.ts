import type { TransportRequest } from '@media-control/services/http/http-transport';

export type NodeHttpTransport = (request: TransportRequest) => Promise<Response>;

/** An `HttpTransport` on Node's fetch, which, like the phone's, stores no cookie and adds no Origin or Referer. */
export function nodeHttpTransport({ url, method, headers, body, signal }: TransportRequest): Promise<Response> {
  return fetch(url, { method, headers, body, signal, credentials: 'omit', redirect: 'manual' });
}
