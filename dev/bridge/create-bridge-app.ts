import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { RunningFakeService } from '../fake-services/start-fake-services';
import { type NodeHttpTransport, nodeHttpTransport } from '../node/node-http-transport';
import { createNodePinnedTls } from '../node/node-pinned-tls';
import {
  httpRequestSchema,
  probeCertificateSchema,
  RESPONSE_HEAD_HEADER,
  type ResponseHead,
  startProxySchema,
  startStreamProxySchema,
  stopProxySchema,
} from './bridge-protocol';
import { readSampleArtwork } from './sample-artwork';
import { readSampleClip } from './sample-clip';

function createResponseHead({ status, headers }: Pick<Response, 'status' | 'headers'>): ResponseHead {
  // Unlike iteration, get() joins several Set-Cookie headers, as the phone's HTTP stack does.
  const entries = Array.from(headers.keys(), (name) => [name, headers.get(name) ?? ''] as const);
  return { status, headers: Object.fromEntries(entries) };
}

export interface BridgeAppOptions {
  /** What the preview's `seed` parameter can add. */
  fakeServices?: RunningFakeService[];
  httpTransport?: NodeHttpTransport;
}

/** Makes the network calls that a browser may not, for pages of `previewOrigins` only. */
export function createBridgeApp(
  previewOrigins: string[],
  { fakeServices = [], httpTransport = nodeHttpTransport }: BridgeAppOptions,
): Hono {
  const app = new Hono();
  const pinnedTls = createNodePinnedTls();

  // CORS alone only hides the response from a foreign page; the request would still be forwarded.
  app.use(async (context, next) => {
    const origin = context.req.header('Origin') ?? '';
    return previewOrigins.includes(origin) ? next() : context.text('Origin is not the preview', 403);
  });
  app.use(cors({ origin: previewOrigins, exposeHeaders: [RESPONSE_HEAD_HEADER] }));

  app.post('/fake-services', (context) => context.json(fakeServices));

  app.post('/http', async (context) => {
    const request = httpRequestSchema.parse(await context.req.json());
    const response =
      (await readSampleArtwork(request.url)) ??
      (await readSampleClip(request.url)) ??
      (await httpTransport({ ...request, signal: context.req.raw.signal }));
    return new Response(response.body, {
      headers: {
        'Content-Type': 'application/octet-stream',
        [RESPONSE_HEAD_HEADER]: JSON.stringify(createResponseHead(response)),
      },
    });
  });

  app.post('/tls/probe-certificate', async (context) => {
    const { host, port } = probeCertificateSchema.parse(await context.req.json());
    return context.json(await pinnedTls.probeCertificate(host, port));
  });

  app.post('/tls/start-proxy', async (context) => {
    const { host, port, fingerprint } = startProxySchema.parse(await context.req.json());
    return context.json(await pinnedTls.startProxy(host, port, fingerprint));
  });

  app.post('/tls/start-stream-proxy', async (context) => {
    const options = startStreamProxySchema.parse(await context.req.json());
    return context.json(await pinnedTls.startStreamProxy(options));
  });

  app.post('/tls/stop-proxy', async (context) => {
    const { localPort } = stopProxySchema.parse(await context.req.json());
    await pinnedTls.stopProxy(localPort);
    return context.body(null, 204);
  });

  // Replaces Hono's handler, which logs the error and with it any credential in the URL.
  app.onError((error, context) => context.text(error.message, 502));

  return app;
}
