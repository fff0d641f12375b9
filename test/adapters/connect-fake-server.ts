import { createHttpClient, type HttpClient } from '@media-control/services/http/http-client';
import type { HttpHeaders, TransportRequest } from '@media-control/services/http/http-transport';
import { createMemorySessionStore, type SessionStore } from '@media-control/services/http/session';
import type { SocketTransport } from '@media-control/services/http/socket-transport';
import type { Adapter, Credentials, ServiceDefinition } from '@media-control/services/model/service-definition';
import { Hono } from 'hono';

import { createFakeStackTransport, type FakeServer } from '@test/fakes/fake-stack-transport';

const DEFAULT_ORIGIN = 'http://service.test';

export interface ConnectionOptions {
  /** Defaults to the fake service's own. */
  credentials?: Credentials;
  /** Routes that answer before those of the fake service. */
  overrides?: Hono;
  origin?: string;
  basePath?: string;
  proxyHeaders?: HttpHeaders;
  sessionStore?: SessionStore;
  /** The fakes of public hosts, by origin. Any other origin is unreachable. */
  publicServers?: Record<string, FakeServer>;
}

export interface FakeServerConnection {
  adapter: Adapter;
  http: HttpClient;
  requests: TransportRequest[];
}

/** Creates an adapter that talks to `service`. Only an unmodified service is recorded in the traffic log. */
export function connectFakeServer(
  definition: ServiceDefinition,
  service: FakeServer & { app: Hono; credentials: Credentials; socketTransport?: SocketTransport },
  {
    credentials = service.credentials,
    overrides,
    origin = DEFAULT_ORIGIN,
    basePath = '',
    proxyHeaders,
    sessionStore,
    publicServers,
  }: ConnectionOptions = {},
): FakeServerConnection {
  const app = new Hono()
    .basePath(basePath)
    .route('/', overrides ?? new Hono())
    .route('/', service.app);
  const { transport, requests } = createFakeStackTransport({
    ...publicServers,
    [origin]: overrides || basePath ? { app } : service,
  });
  const http = createHttpClient({
    transport,
    socketTransport: service.socketTransport,
    baseUrl: origin + basePath,
    proxyHeaders,
  });
  const adapter = definition.createAdapter({
    serviceId: 'service-1',
    http,
    createPublicHttpClient: (baseUrl) => createHttpClient({ transport, baseUrl }),
    credentials,
    sessionStore: sessionStore ?? createMemorySessionStore(),
    device: { id: 'device-1', name: 'Zoë’s "phone", blue', appVersion: '1.2.3' },
  });
  return { adapter, http, requests };
}

/** Returns overrides that give one fixed answer to every request for `path`. */
export function overrideResponse(path: string, body: unknown, status = 200): Hono {
  const routes = new Hono();
  routes.all(path, () => Response.json(body, { status }));
  return routes;
}
