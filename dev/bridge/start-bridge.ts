import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { RunningFakeService } from '../fake-services/start-fake-services';
import { getBridgePort } from './bridge-protocol';
import { createBridgeApp } from './create-bridge-app';

interface BridgeOptions {
  previewPort: number;
  /** Defaults to the port that the preview calls. */
  port?: number;
  /** What the preview's `seed` parameter can add. */
  fakeServices?: RunningFakeService[];
}

/** Starts the bridge of the preview that is served on `previewPort`. It listens on loopback only. */
export async function startBridge({ previewPort, port, fakeServices = [] }: BridgeOptions): Promise<Server> {
  const app = createBridgeApp([`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`], fakeServices);
  const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => {
    // The preview never reuses a connection: see callBridge.
    response.setHeader('Connection', 'close');
    void handleRequest(request, response);
  });
  await once(server.listen(port ?? getBridgePort(previewPort), '127.0.0.1'), 'listening');
  return server;
}
