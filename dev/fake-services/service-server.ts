import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { delay } from 'es-toolkit/promise/delay';

import type { FakeService, FakeServiceType } from './fake-stack';

const HOST = '127.0.0.1';

/** A `hanging` server never answers a request. A `refusing` server resets the connection. */
export type Availability = 'available' | 'hanging' | 'refusing';

export interface RequestLogEntry {
  service: FakeServiceType;
  method: string;
  /** The path and query. */
  url: string;
  startedAtMs: number;
  /** The size of the request body. */
  requestBytes: number;
  /** The uncompressed size of the response body; 0 until the response is sent, and for a stream. */
  responseBytes: number;
}

export interface ServiceServer {
  listen: (port: number) => Promise<void>;
  getUrl: () => string;
  setAvailability: (availability: Availability) => void;
  close: () => Promise<void>;
}

export function createServiceServer(
  { type, app }: FakeService,
  latencyMs: number,
  requestLog: RequestLogEntry[],
): ServiceServer {
  let availability: Availability = 'available';

  async function createResponse(request: Request, logEntry: RequestLogEntry): Promise<Response> {
    const response = await app.fetch(request, { rawUrl: logEntry.url });
    await delay(latencyMs);
    if (!response.headers.has('transfer-encoding')) {
      logEntry.responseBytes = (await response.clone().arrayBuffer()).byteLength;
    }
    return response;
  }

  const server = createServer((incoming, outgoing) => {
    const { method = '', url = '', headers, socket } = incoming;
    const requestBytes = Number(headers['content-length'] ?? 0);
    const logEntry = { service: type, method, url, startedAtMs: Date.now(), requestBytes, responseBytes: 0 };
    requestLog.push(logEntry);
    if (availability === 'refusing') {
      socket.resetAndDestroy();
    }
    if (availability !== 'available') {
      return;
    }

    const handleRequest = getRequestListener((request) => createResponse(request, logEntry), {
      overrideGlobalObjects: false,
    });
    void handleRequest(incoming, outgoing);
  });

  return {
    listen: async (port) => {
      await once(server.listen(port, HOST), 'listening');
    },
    getUrl: () => `http://${HOST}:${(server.address() as AddressInfo).port}`,
    setAvailability: (value) => {
      availability = value;
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
