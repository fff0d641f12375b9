import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { getBridgePort } from './bridge-protocol';
import { type BridgeAppOptions, createBridgeApp } from './create-bridge-app';
import { relayTcp } from './relay-tcp';
import { relayWebSocket } from './relay-websocket';

interface BridgeOptions extends BridgeAppOptions {
  previewPort: number;
  /** Defaults to the port that the preview calls. */
  port?: number;
}

/** Starts the bridge of the preview that is served on `previewPort`. It listens on loopback only. */
export async function startBridge({ previewPort, port, ...appOptions }: BridgeOptions): Promise<Server> {
  const previewOrigins = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];
  const app = createBridgeApp(previewOrigins, appOptions);
  const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => {
    // The preview never reuses a connection: see callBridge.
    response.setHeader('Connection', 'close');
    void handleRequest(request, response);
  });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    if (previewOrigins.includes(request.headers.origin ?? '')) {
      const relayConnection = request.url?.startsWith('/tcp?') ? relayTcp : relayWebSocket;
      relayConnection(request, socket, head).catch(() => socket.destroy());
    } else {
      socket.destroy();
    }
  });
  await once(server.listen(port ?? getBridgePort(previewPort), '127.0.0.1'), 'listening');
  return server;
}
