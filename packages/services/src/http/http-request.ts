import { mapKeys } from 'es-toolkit/object/mapKeys';

import type { HttpHeaders, HttpMethod } from './http-transport';
import { encodeParameters, type QueryParameters } from './query-string';
import type { HttpResponse } from './response-failure';
import type { ServiceError } from './service-error';

export interface RequestDefaults {
  headers?: HttpHeaders;
  query?: QueryParameters;
  /** Covers the whole exchange. For a stream or a socket, it ends when the server has accepted the request. */
  timeoutMs?: number;
  /** Returns true for a response that the caller handles itself, whatever its status. */
  isExpectedResponse?: (response: HttpResponse) => boolean;
  /** Returns a more exact error than `error` where the service gives a status its own meaning. */
  refineError?: (error: ServiceError, response: HttpResponse) => ServiceError;
}

export interface HttpRequest extends RequestDefaults {
  method?: HttpMethod;
  /** Starts with "/" and is relative to the service's base URL. */
  path: string;
  json?: unknown;
  form?: QueryParameters;
  /** A body that is sent as it is. */
  text?: string;
  /** For a write whose result the service reports in the body. An empty 2xx response then fails, unless it is a 204. */
  requiresResponseBody?: boolean;
}

/** Merges header sets case-insensitively; `overrides` wins. The result has lower-case names. */
export function mergeHeaders(headers: HttpHeaders = {}, overrides: HttpHeaders = {}): HttpHeaders {
  const normaliseNames = (headerSet: HttpHeaders): HttpHeaders => mapKeys(headerSet, (_, name) => name.toLowerCase());
  return { ...normaliseNames(headers), ...normaliseNames(overrides) };
}

export function applyDefaults<Request extends RequestDefaults>(defaults: RequestDefaults, request: Request): Request {
  return {
    ...defaults,
    ...request,
    headers: mergeHeaders(defaults.headers, request.headers),
    query: { ...defaults.query, ...request.query },
  };
}

export function encodeBody({ json, form, text }: HttpRequest): { body?: string; headers?: HttpHeaders } {
  if (json !== undefined) {
    return { body: JSON.stringify(json), headers: { 'content-type': 'application/json' } };
  }
  if (form !== undefined) {
    return { body: encodeParameters(form), headers: { 'content-type': 'application/x-www-form-urlencoded' } };
  }
  if (text !== undefined) {
    return { body: text, headers: { 'content-type': 'application/octet-stream' } };
  }
  return {};
}
