import type { z } from '@media-control/tree-shaken/zod';
import { invariant } from 'es-toolkit/util/invariant';

import { decodeJsonBody, parseJson } from '../parsing/parse-json';
import { DEFAULT_TIMEOUT_MS, type Endpoint, runExchange } from './exchange';
import { applyDefaults, type HttpRequest, mergeHeaders, type RequestDefaults } from './http-request';
import type { HttpTransport, TransportResponse } from './http-transport';
import { readBodyChunks, readResponseText } from './response-body';
import {
  classifyResponse,
  type HttpResponse,
  isBodyMissing,
  isJsonDocument,
  isStreamAccepted,
} from './response-failure';
import { ServiceError } from './service-error';
import { getHostName } from './service-url';
import type { Socket, SocketHandlers, SocketTransport } from './socket-transport';
import type { TcpConnection, TcpHandlers, TcpTransport } from './tcp-transport';

/** For calls that list a whole library or wait for indexers. */
export const LONG_TIMEOUT_MS = 120_000;

export interface StreamHandlers {
  /** Aborting closes the connection. */
  signal: AbortSignal;
  /** Called when the server has accepted the request. */
  onOpen?: () => void;
  onChunk: (chunk: Uint8Array) => void;
}

/** Follows no redirect and retries nothing. Every failure is a `ServiceError`. */
export interface HttpClient {
  baseUrl: string;
  /** Whether a reverse proxy needs the Authorization header, so that the service's own value is not sent. */
  isAuthorizationHeaderInUse: boolean;
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  requestJson<Output>(schema: z.ZodType<Output>, request: HttpRequest): Promise<Output>;
  /** Resolves when the server ends the body or `signal` aborts. */
  streamBody(request: HttpRequest & StreamHandlers): Promise<void>;
  openSocket(request: HttpRequest & SocketHandlers): Promise<Socket>;
  /** Connects to the host and port of `baseUrl`, for a service that has a protocol of its own. */
  openTcpConnection(handlers: TcpHandlers): Promise<TcpConnection>;
  /** Returns a client that applies `defaults` to every request. */
  withDefaults(defaults: RequestDefaults): HttpClient;
  /** Returns a client whose base URL ends with `pathPrefix`. */
  withPathPrefix(pathPrefix: string): HttpClient;
}

export interface HttpClientOptions extends Endpoint {
  transport: HttpTransport;
  /** Required by `openSocket`. */
  socketTransport?: SocketTransport;
  /** Required by `openTcpConnection`. */
  tcpTransport?: TcpTransport;
  defaults?: RequestDefaults;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { baseUrl, transport, socketTransport, tcpTransport, defaults = {} } = options;

  async function readResponse(request: HttpRequest, transportResponse: TransportResponse): Promise<HttpResponse> {
    const { method = 'GET', path } = request;
    const { status, headers } = transportResponse;
    const response = { url: baseUrl + path, path, status, headers, text: await readResponseText(transportResponse) };
    const error = request.isExpectedResponse?.(response) ? undefined : classifyResponse(response);
    if (error) {
      throw request.refineError?.(error, response) ?? error;
    }
    if (request.requiresResponseBody && isBodyMissing(response)) {
      throw new ServiceError('invalidResponse', `${path} answered ${status} without a body`, { status });
    }
    // Most writes ignore their response's body, so a truncated one would pass for a confirmation.
    if (method !== 'GET' && isJsonDocument(response)) {
      decodeJsonBody(response);
    }
    return response;
  }

  function sendRequest(partialRequest: HttpRequest): Promise<HttpResponse> {
    const request = applyDefaults(defaults, partialRequest);
    return runExchange(options, request, async (transportRequest) =>
      readResponse(request, await transport(transportRequest)),
    );
  }

  async function streamBody(partialRequest: HttpRequest & StreamHandlers): Promise<void> {
    const request = applyDefaults(defaults, partialRequest);
    try {
      await runExchange(options, request, async (transportRequest, cancelTimeout) => {
        const response = await transport(transportRequest);
        if (!isStreamAccepted(response)) {
          await readResponse(request, response);
          return;
        }
        cancelTimeout();
        request.onOpen?.();
        await readBodyChunks(response, request.onChunk);
      });
    } catch (error) {
      if (!request.signal.aborted) {
        throw error;
      }
    }
  }

  function openSocket(partialRequest: HttpRequest & SocketHandlers): Promise<Socket> {
    invariant(socketTransport, 'openSocket requires the socketTransport option');
    const request = applyDefaults(defaults, partialRequest);
    const { subprotocol, onMessage, onClose } = request;
    return runExchange(options, request, ({ url, headers, signal }) =>
      socketTransport({ url, headers, subprotocol, signal, onMessage, onClose }),
    );
  }

  async function openTcpConnection(handlers: TcpHandlers): Promise<TcpConnection> {
    invariant(tcpTransport, 'openTcpConnection requires the tcpTransport option');
    const { timeoutMs = DEFAULT_TIMEOUT_MS } = defaults;
    const port = Number(new URL(baseUrl).port);
    try {
      return await tcpTransport({ ...handlers, host: getHostName(baseUrl), port, timeoutMs });
    } catch {
      throw new ServiceError('unreachable', `No TCP connection to port ${port}`);
    }
  }

  return {
    baseUrl,
    isAuthorizationHeaderInUse: 'authorization' in mergeHeaders(options.proxyHeaders),
    sendRequest,
    requestJson: async (schema, request) => {
      const jsonRequest = applyDefaults({ headers: { accept: 'application/json' } }, request);
      return parseJson(schema, await sendRequest(jsonRequest));
    },
    streamBody,
    openSocket,
    openTcpConnection,
    withDefaults: (addedDefaults) => createHttpClient({ ...options, defaults: applyDefaults(defaults, addedDefaults) }),
    withPathPrefix: (pathPrefix) => createHttpClient({ ...options, baseUrl: baseUrl + pathPrefix }),
  };
}
