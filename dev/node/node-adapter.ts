import type { HttpClient } from '@media-control/services/http/http-client';
import { createMemorySessionStore } from '@media-control/services/http/session';
import type { Adapter, Credentials, ServiceDefinition } from '@media-control/services/model/service-definition';

import { createPublicHttpClient, createServiceHttpClient } from '@/connections/service-http-client';
import type { ProxySecrets } from '@/connections/service-secrets';

import { blockVendorHosts } from '../block-vendor-hosts';
import { nodeHttpTransport } from './node-http-transport';
import { createNodePinnedTls } from './node-pinned-tls';
import { nodeSocketTransport } from './node-socket-transport';
import { nodeTcpTransport } from './node-tcp-transport';

// A fixed id makes a media server list one device, however many times this runs.
const DEVICE = { id: 'media-control-node', name: 'Node.js', appVersion: '0.0.0' };

const platform = {
  httpTransport: blockVendorHosts(nodeHttpTransport),
  socketTransport: nodeSocketTransport,
  tcpTransport: nodeTcpTransport,
  pinnedTls: createNodePinnedTls(),
};

export interface NodeConnection extends ProxySecrets {
  url: string;
  fingerprint?: string;
  credentials?: Credentials;
}

/** Builds the app's own HTTP client on Node's network stack. */
export function createNodeHttpClient({
  url,
  fingerprint,
  customHeaders,
  proxyCredentials,
}: NodeConnection): HttpClient {
  return createServiceHttpClient({
    platform,
    address: { url, fingerprint },
    secrets: { customHeaders, proxyCredentials },
  });
}

export function createNodeAdapter(definition: ServiceDefinition, connection: NodeConnection): Adapter {
  return definition.createAdapter({
    serviceId: definition.type,
    http: createNodeHttpClient(connection),
    createPublicHttpClient: (origin) => createPublicHttpClient(platform, origin),
    credentials: connection.credentials ?? {},
    sessionStore: createMemorySessionStore(),
    device: DEVICE,
  });
}
