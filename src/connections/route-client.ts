import { mergeHeaders } from '@media-control/services/http/http-request';
import type { SessionStore } from '@media-control/services/http/session';
import type { Adapter, AdapterContext } from '@media-control/services/model/service-definition';
import { getServiceDefinition } from '@media-control/services/registry';

import type { MediaEndpoint } from './connection';
import type { CheckResult } from './routing/connection-machine';
import { type ProbeContext, probeRoute, type RouteTarget } from './routing/probe-route';
import { createPublicHttpClient, createServiceHttpClient } from './service-http-client';
import { getProxyHeaders, type ServiceSecrets } from './service-secrets';
import { getPinnedUrl, type NetworkPlatform } from './tls-transport';

export interface RouteClientContext extends ProbeContext {
  device: AdapterContext['device'];
}

/** Performs the requests to one address of a service. */
export interface RouteClient {
  adapter: Adapter;
  runProbe(): Promise<CheckResult>;
  getMediaEndpoint(): MediaEndpoint;
}

/** Awaited before each request of an adapter. A rejection withholds the request. */
export type RequestGuard = () => Promise<void>;

export function guardTransports(platform: NetworkPlatform, guardRequest: RequestGuard): NetworkPlatform {
  return {
    pinnedTls: platform.pinnedTls,
    httpTransport: (request) => guardRequest().then(() => platform.httpTransport(request)),
    socketTransport: (request) => guardRequest().then(() => platform.socketTransport(request)),
    tcpTransport: (request) => guardRequest().then(() => platform.tcpTransport(request)),
  };
}

export function createRouteClient(
  context: RouteClientContext,
  target: RouteTarget & { secrets: ServiceSecrets; sessionStore: SessionStore },
  guardRequest?: RequestGuard,
): RouteClient {
  const { platform, device } = context;
  const { service, address, secrets, sessionStore } = target;
  const adapterPlatform = guardRequest ? guardTransports(platform, guardRequest) : platform;
  const adapter = getServiceDefinition(service.type).createAdapter({
    serviceId: service.id,
    http: createServiceHttpClient({ platform: adapterPlatform, address, secrets }),
    createPublicHttpClient: (origin) => createPublicHttpClient(platform, origin),
    credentials: secrets.credentials,
    sessionStore,
    device,
  });
  const proxyHeaders = getProxyHeaders(secrets);
  let mediaEndpoint = {
    baseUrl: address.url,
    headers: mergeHeaders(adapter.imageHeaders, proxyHeaders),
    getImageAuthorization: adapter.getImageAuthorization,
    hasProxyHeaders: Object.keys(proxyHeaders).length > 0,
  };

  // iOS reclaims the listeners of a suspended app, so the proxy of a pinned address can have a new port at any probe.
  async function updatePinnedBaseUrl(fingerprint: string): Promise<void> {
    const baseUrl = await getPinnedUrl(platform.pinnedTls, address.url, fingerprint);
    if (baseUrl !== mediaEndpoint.baseUrl) {
      mediaEndpoint = { ...mediaEndpoint, baseUrl };
    }
  }

  return {
    adapter,
    async runProbe() {
      if (address.fingerprint !== undefined) {
        await updatePinnedBaseUrl(address.fingerprint);
      }
      return probeRoute(context, target);
    },
    getMediaEndpoint: () => mediaEndpoint,
  };
}
