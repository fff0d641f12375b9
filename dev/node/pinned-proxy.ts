import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest, type ServerResponse } from 'node:http';
import { type AddressInfo, isIPv6, type Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { openPinnedSocket, type PinnedServer } from './tls-connection';

export interface PinnedProxy {
  localPort: number;
  stop(): void;
}

function formatHostHeader({ host, port }: PinnedServer): string {
  return new URL(`https://${isIPv6(host) ? `[${host}]` : host}:${port}`).host;
}

function formatRequestHead({ method = 'GET', url = '/', headers }: IncomingMessage, upstream: PinnedServer): string {
  const headerLines = Object.entries({ ...headers, host: formatHostHeader(upstream) }).map((header) =>
    header.join(': '),
  );
  return [`${method} ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n');
}

async function forwardRequest(
  request: IncomingMessage,
  response: ServerResponse,
  upstream: PinnedServer,
): Promise<void> {
  const upstreamSocket = (await openPinnedSocket(upstream)).unref();
  const upstreamRequest = sendRequest({
    createConnection: () => upstreamSocket,
    method: request.method,
    path: request.url,
    headers: { ...request.headers, host: formatHostHeader(upstream), connection: 'close' },
  });
  response.once('close', () => upstreamRequest.destroy());

  const [upstreamResponse] = await Promise.all([
    new Promise<IncomingMessage>((resolve, reject) => upstreamRequest.once('response', resolve).on('error', reject)),
    pipeline(request, upstreamRequest),
  ]);
  response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.rawHeaders).flushHeaders();
  await pipeline(upstreamResponse, response);
}

async function forwardUpgrade(request: IncomingMessage, socket: Duplex, upstream: PinnedServer): Promise<void> {
  const upstreamSocket = (await openPinnedSocket(upstream)).unref();
  upstreamSocket.write(formatRequestHead(request, upstream));
  await Promise.all([pipeline(socket, upstreamSocket), pipeline(upstreamSocket, socket)]);
}

/**
 * Starts a plain-HTTP loopback proxy to `upstream` that does not keep the process alive.
 * On any failure it closes the connection instead of answering, as a failed direct connection would.
 */
export async function startPinnedProxy(upstream: PinnedServer): Promise<PinnedProxy> {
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
