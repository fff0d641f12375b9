import { mapKeys } from 'es-toolkit';
import type { z } from 'zod';

import { parseJson } from '../parsing/parse-json';
import type { HttpHeaders, HttpMethod, HttpTransport } from './http-transport';
import { appendQuery, encodeParameters, type QueryParameters } from './query-string';
import { readResponseText } from './response-body';
import { classifyResponse, type HttpResponse } from './response-failure';
import { ServiceError } from './service-error';

const DEFAULT_TIMEOUT_MS = 15_000;

/** For calls that list a whole library or wait for indexers. */
export const LONG_TIMEOUT_MS = 120_000;

export interface RequestDefaults {
  headers?: HttpHeaders;
  query?: QueryParameters;
  /** Covers the whole exchange, including the body. */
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
}

/** Follows no redirect and retries nothing. Every failure is a `ServiceError`. */
export interface HttpClient {
  /** Whether a reverse proxy needs the Authorization header, so that the service's own value is not sent. */
  isAuthorizationHeaderInUse: boolean;
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  requestJson<Output>(schema: z.ZodType<Output>, request: HttpRequest): Promise<Output>;
  /** Returns a client that applies `defaults` to every request. */
  withDefaults(defaults: RequestDefaults): HttpClient;
}

export interface HttpClientOptions {
  transport: HttpTransport;
  /** Has no trailing slash. */
  baseUrl: string;
  /** What a reverse proxy requires. These replace the service's headers of the same name. */
  proxyHeaders?: HttpHeaders;
  defaults?: RequestDefaults;
}

/** Merges header sets case-insensitively; `overrides` wins. The result has lower-case names. */
export function mergeHeaders(headers: HttpHeaders = {}, overrides: HttpHeaders = {}): HttpHeaders {
  const normaliseNames = (headerSet: HttpHeaders): HttpHeaders => mapKeys(headerSet, (_, name) => name.toLowerCase());
  return { ...normaliseNames(headers), ...normaliseNames(overrides) };
}

function applyDefaults<Request extends RequestDefaults>(defaults: RequestDefaults, request: Request): Request {
  return {
    ...defaults,
    ...request,
    headers: mergeHeaders(defaults.headers, request.headers),
    query: { ...defaults.query, ...request.query },
  };
}

function encodeBody({ json, form }: HttpRequest): { body?: string; headers?: HttpHeaders } {
  if (json !== undefined) {
    return { body: JSON.stringify(json), headers: { 'content-type': 'application/json' } };
  }
  if (form !== undefined) {
    return { body: encodeParameters(form), headers: { 'content-type': 'application/x-www-form-urlencoded' } };
  }
  return {};
}

async function fetchResponse(options: HttpClientOptions, request: HttpRequest): Promise<HttpResponse> {
  const { method = 'GET', path, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const { body, headers: bodyHeaders } = encodeBody(request);
  const headers = mergeHeaders({ ...bodyHeaders, ...request.headers }, options.proxyHeaders);
  const url = options.baseUrl + path;
  const abortController = new AbortController();
  const { signal } = abortController;
  const timer = setTimeout(() => abortController.abort(), timeoutMs);

  try {
    const response = await options.transport({ url: appendQuery(url, request.query), method, headers, body, signal });
    return { url, path, status: response.status, headers: response.headers, text: await readResponseText(response) };
  } catch (error) {
    const hasTimedOut = signal.aborted;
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

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { defaults = {} } = options;

  async function sendRequest(partialRequest: HttpRequest): Promise<HttpResponse> {
    const request = applyDefaults(defaults, partialRequest);
    const response = await fetchResponse(options, request);
    const error = request.isExpectedResponse?.(response) ? undefined : classifyResponse(response);
    if (error) {
      throw request.refineError?.(error, response) ?? error;
    }
    return response;
  }

  return {
    isAuthorizationHeaderInUse: 'authorization' in mergeHeaders(options.proxyHeaders),
    sendRequest,
    requestJson: async (schema, request) => {
      const jsonRequest = applyDefaults({ headers: { accept: 'application/json' } }, request);
      return parseJson(schema, await sendRequest(jsonRequest));
    },
    withDefaults: (addedDefaults) => createHttpClient({ ...options, defaults: applyDefaults(defaults, addedDefaults) }),
  };
}
