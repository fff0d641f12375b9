import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import { type AddressInfo, isIPv6, type Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { STREAM_TOKEN_HEADER, type StreamProxyOptions } from '@/platform/pinned-tls/pinned-tls';

import { openServerSocket, type ServerOrigin } from './tls-connection';

/** A stream proxy has a `token` and `headers`. */
export type ProxyTarget = ServerOrigin & Partial<Pick<StreamProxyOptions, 'token' | 'headers'>>;

export interface LoopbackProxy {
  localPort: number;
  stop(): void;
}

function getOriginUrl({ host, port, isTls }: ServerOrigin): URL {
  return new URL(`${isTls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`);
}

function rewriteRequestHeaders(request: IncomingMessage, upstream: ProxyTarget): IncomingHttpHeaders {
  const { [STREAM_TOKEN_HEADER]: token, ...headers } = request.headers;
  if (token !== upstream.token) {
    throw new Error(`The request has no valid ${STREAM_TOKEN_HEADER}`);
  }
  return { ...headers, ...upstream.headers, host: getOriginUrl(upstream).host };
}

function rewriteResponseHeaders(
  { headers }: IncomingMessage,
  upstream: ProxyTarget,
  localPort = 0,
): IncomingHttpHeaders {
  const location = URL.parse(headers.location ?? '');
  return upstream.token !== undefined && location?.origin === getOriginUrl(upstream).origin
    ? { ...headers, location: `http://127.0.0.1:${localPort}${location.pathname}${location.search}` }
    : headers;
}

function formatRequestHead(request: IncomingMessage, upstream: ProxyTarget): string {
  const { method = 'GET', url = '/' } = request;
  const headerLines = Object.entries(rewriteRequestHeaders(request, upstream)).map((header) => header.join(': '));
  return [`${method} ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n');
}

async function forwardRequest(
  request: IncomingMessage,
  response: ServerResponse,
  upstream: ProxyTarget,
): Promise<void> {
  const headers = rewriteRequestHeaders(request, upstream);
  const upstreamSocket = (await openServerSocket(upstream)).unref();
  const upstreamRequest = sendRequest({
    createConnection: () => upstreamSocket,
    method: request.method,
    path: request.url,
    headers: { ...headers, connection: 'close' },
  });
  response.once('close', () => upstreamRequest.destroy());

  const [upstreamResponse] = await Promise.all([
    new Promise<IncomingMessage>((resolve, reject) => upstreamRequest.once('response', resolve).on('error', reject)),
    pipeline(request, upstreamRequest),
  ]);
  const responseHeaders = rewriteResponseHeaders(upstreamResponse, upstream, request.socket.localPort);
  response.writeHead(upstreamResponse.statusCode ?? 502, responseHeaders).flushHeaders();
  await pipeline(upstreamResponse, response);
}

async function forwardUpgrade(request: IncomingMessage, socket: Duplex, upstream: ProxyTarget): Promise<void> {
  const requestHead = formatRequestHead(request, upstream);
  const upstreamSocket = (await openServerSocket(upstream)).unref();
  upstreamSocket.write(requestHead);
  await Promise.all([pipeline(socket, upstreamSocket), pipeline(upstreamSocket, socket)]);
}

/**
 * Starts a plain-HTTP loopback proxy to `upstream` that does not keep the process alive.
 * On any failure it closes the connection instead of answering, as a failed direct connection would.
 */
export async function startLoopbackProxy(upstream: ProxyTarget): Promise<LoopbackProxy> {
  const sockets = new Set<Socket>();
  const server = createServer()
    .on('connection', (socket) => {
      sockets.add(socket.unref());
      socket.once('close', () => sockets.delete(socket));
    })
    .on('request', (request, response) => {
      forwardRequest(request, response, upstream).catch(() => response.destroy());
    })
    .on('upgrade', (request, socket, bufferedBytes) => {
      socket.on('error', () => socket.destroy()).unshift(bufferedBytes);
      forwardUpgrade(request, socket, upstream).catch(() => socket.destroy());
    });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();

  return {
    localPort: (server.address() as AddressInfo).port,
    stop: () => {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
