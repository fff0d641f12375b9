import { encodeBody, type HttpRequest, mergeHeaders } from './http-request';
import type { HttpHeaders, TransportRequest } from './http-transport';
import { appendQuery } from './query-string';
import { ServiceError } from './service-error';

export const DEFAULT_TIMEOUT_MS = 15_000;

export interface Endpoint {
  /** Has no trailing slash. */
  baseUrl: string;
  /** What a reverse proxy requires. These replace the service's headers of the same name. */
  proxyHeaders?: HttpHeaders;
}

/** Calls `performExchange` under the request's timeout and turns its failure into a `ServiceError`. */
export async function runExchange<Result>(
  { baseUrl, proxyHeaders }: Endpoint,
  request: HttpRequest & { signal?: AbortSignal },
  performExchange: (transportRequest: TransportRequest, cancelTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const { method = 'GET', path, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const { body, headers: bodyHeaders } = encodeBody(request);
  const headers = mergeHeaders({ ...bodyHeaders, ...request.headers }, proxyHeaders);
  const url = appendQuery(baseUrl + path, request.query);
  const abortController = new AbortController();
  const signal = request.signal ? AbortSignal.any([request.signal, abortController.signal]) : abortController.signal;
  const timer = setTimeout(() => abortController.abort(), timeoutMs);

  try {
    return await performExchange({ url, method, headers, body, signal }, () => clearTimeout(timer));
  } catch (error) {
    const hasTimedOut = abortController.signal.aborted;
    // Closes the connection when the body was abandoned.
    abortController.abort();
    if (error instanceof ServiceError) {
      throw error;
    }
    throw hasTimedOut
      ? new ServiceError('timeout', `${method} ${path} did not finish within ${timeoutMs} ms`)
      : new ServiceError('unreachable', `The connection for ${method} ${path} failed`);
  } finally {
    clearTimeout(timer);
  }
}
