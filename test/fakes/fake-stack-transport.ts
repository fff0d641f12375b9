import type { HttpTransport, TransportRequest } from '@media-control/services/http/http-transport';

import { logExchange } from './traffic-log';

export interface FakeServer {
  /** The service type in the traffic log. Omit it for a server whose responses are deliberately malformed. */
  type?: string;
  /** A Hono app, or any other handler of Fetch API requests. `rawUrl` is the URL before `Request` normalises it. */
  app: { fetch(request: Request, bindings: { rawUrl: string }): Response | Promise<Response> };
}

export interface FakeStackTransport {
  transport: HttpTransport;
  /** Every request in the order sent, including those to unreachable origins. */
  requests: TransportRequest[];
  setReachable: (origin: string, isReachable: boolean) => void;
}

/** Gives each service the origin `http://<type>.test`. */
export function mapServicesByOrigin(servicesByType: Record<string, FakeServer>): Record<string, FakeServer> {
  return Object.fromEntries(Object.entries(servicesByType).map(([type, server]) => [`http://${type}.test`, server]));
}

/** Creates an in-process transport. An origin that is not in `serversByOrigin` is unreachable. */
export function createFakeStackTransport(serversByOrigin: Record<string, FakeServer>): FakeStackTransport {
  const requests: TransportRequest[] = [];
  const unreachableOrigins = new Set<string>();

  async function sendRequest(request: TransportRequest): Promise<Response> {
    const { url, method, headers, body } = request;
    const { origin } = new URL(url);
    const server = serversByOrigin[origin];
    request.signal.throwIfAborted();
    requests.push(request);
    if (!server || unreachableOrigins.has(origin)) {
      throw new TypeError(`Connection to origin ${origin} failed`);
    }

    const response = await server.app.fetch(new Request(url, { method, headers, body }), { rawUrl: url });
    if (server.type) {
      await logExchange(server.type, request, response);
    }
    return response;
  }

  return {
    transport: (request) => Promise.race([rejectOnAbort(request), sendRequest(request)]),
    requests,
    setReachable: (origin, isReachable) => {
      if (isReachable) {
        unreachableOrigins.delete(origin);
      } else {
        unreachableOrigins.add(origin);
      }
    },
  };
}

function rejectOnAbort({ signal, url }: TransportRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => {
      reject(new Error(`Request to ${url} was aborted`));
    });
  });
}
