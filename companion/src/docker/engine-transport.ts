import { type IncomingMessage, request as sendHttpRequest, type RequestOptions } from 'node:http';

import type { HttpTransport, TransportResponse } from '@media-control/services/http/http-transport';

const UNIX_SCHEME = 'unix://';
const DEFAULT_TCP_PORT = '2375';

function getConnectionOptions(dockerHost: string): RequestOptions {
  if (dockerHost.startsWith(UNIX_SCHEME)) {
    return { socketPath: dockerHost.slice(UNIX_SCHEME.length) };
  }
  const { hostname, port } = new URL(dockerHost);
  return { hostname, port: port || DEFAULT_TCP_PORT };
}

export function toTransportResponse(message: IncomingMessage): TransportResponse {
  const chunks: AsyncIterator<Uint8Array, unknown> = message[Symbol.asyncIterator]();
  return {
    status: message.statusCode ?? 0,
    headers: { get: (name) => message.headersDistinct[name.toLowerCase()]?.join(', ') ?? null },
    body: new ReadableStream<Uint8Array>({
      async pull(controller) {
        const result = await chunks.next();
        if (result.done) {
          controller.close();
        } else {
          controller.enqueue(result.value);
        }
      },
      cancel() {
        message.destroy();
      },
    }),
  };
}

/** Sends every request to `dockerHost` (`unix://<path>` or `tcp://<host>:<port>`), whatever the origin of its URL. */
export function createEngineTransport(dockerHost: string): HttpTransport {
  const connectionOptions = getConnectionOptions(dockerHost);

  return ({ url, method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const { pathname, search } = new URL(url);
      sendHttpRequest({ ...connectionOptions, path: pathname + search, method, headers, signal })
        .on('response', (message) => resolve(toTransportResponse(message)))
        .on('error', reject)
        .end(body);
    });
}
