import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { isLoopbackUrl } from '@media-control/services/http/service-url';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { invariant } from 'es-toolkit/util/invariant';
import { Hono } from 'hono';

import { startBridge } from '@dev/bridge/start-bridge';
import type { RunningFakeServices } from '@dev/fake-services/start-fake-services';
import { type NodeHttpTransport, nodeHttpTransport } from '@dev/node/node-http-transport';

import { EXPORT_DIRECTORY } from './export-preview';

// A bridge's port follows from its preview's, so both must be outside the range of ephemeral ports.
const MIN_PORT = 20_000;
const MAX_PORT = 20_099;

export interface PreviewServer {
  url: string;
  port: number;
  stop: () => Promise<void>;
}

export const loopbackHttpTransport: NodeHttpTransport = async (request) => {
  invariant(isLoopbackUrl(request.url), `Expected a loopback URL; got host ${new URL(request.url).host}`);
  return nodeHttpTransport(request);
};

async function listenOnFreePort(server: Server): Promise<number> {
  for (let port = MIN_PORT; port <= MAX_PORT; port += 1) {
    const [error] = await attemptAsync(() => once(server.listen(port, '127.0.0.1'), 'listening'));
    if (error === null) {
      return port;
    }
  }
  throw new Error(`No port from ${MIN_PORT} to ${MAX_PORT} is free`);
}

async function closeServer(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

/** Serves the export on loopback. A path that is not a file gets the app, which routes it. */
export async function startPreviewServer(): Promise<PreviewServer> {
  invariant(existsSync(EXPORT_DIRECTORY), `${EXPORT_DIRECTORY} does not exist; run once without REUSE_EXPORT`);
  const app = new Hono();
  app.use(async (context, next) => {
    // Each browser context starts with an empty cache, so it never sees the files of an earlier export.
    context.header('Cache-Control', 'max-age=3600');
    await next();
  });
  app.use(serveStatic({ root: EXPORT_DIRECTORY, allowPercentInPath: true }));
  app.use(serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }));

  const handleRequest = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void handleRequest(request, response));
  const port = await listenOnFreePort(server);
  return { url: `http://localhost:${port}`, port, stop: () => closeServer(server) };
}

export async function startPreviewBridge(
  { port }: PreviewServer,
  { services }: RunningFakeServices,
  httpTransport = loopbackHttpTransport,
): Promise<{ stop: () => Promise<void> }> {
  const server = await startBridge({ previewPort: port, fakeServices: Object.values(services), httpTransport });
  return {
    // The port is free at once. The close event would also wait for the page's WebSockets.
    stop: async () => server.close().closeAllConnections(),
  };
}
