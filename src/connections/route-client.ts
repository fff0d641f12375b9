import { mergeHeaders } from '@media-control/services/http/http-request';
import type { SessionStore } from '@media-control/services/http/session';
import type { Adapter, AdapterContext } from '@media-control/services/model/service-definition';
import { getServiceDefinition } from '@media-control/services/registry';
import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';

import type { Platform } from '@/platform/platform';

import type { MediaEndpoint } from './connection';
import type { CheckResult } from './routing/connection-machine';
import { type ProbeContext, probeRoute, type RouteTarget } from './routing/probe-route';
import { createPublicHttpClient, createServiceHttpClient } from './service-http-client';
import { getProxyHeaders, type ServiceSecrets } from './service-secrets';
import { createStreamProxy } from './stream-proxy';
import { getPinnedUrl, type NetworkPlatform } from './tls-transport';

export interface RouteClientContext extends ProbeContext {
  device: AdapterContext['device'];
}

/** Performs the requests to one address of a service. */
export interface RouteClient {
  adapter: Adapter;
  runProbe(): Promise<CheckResult>;
  getMediaEndpoint(): MediaEndpoint;
  stopStreamProxy(): void;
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
  context: RouteClientContext & Pick<Platform, 'generateUuid'>,
  target: RouteTarget & { secrets: ServiceSecrets; sessionStore: SessionStore },
  guardRequest?: RequestGuard,
): RouteClient {
  const { platform, device, generateUuid } = context;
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
  // Of two names that differ only in case, the stream proxy would send an arbitrary one.
  const proxyHeaders = mergeHeaders(getProxyHeaders(secrets));
  const streamProxy =
    adapter.mediaServer && !isEmptyObject(proxyHeaders)
      ? createStreamProxy(platform.pinnedTls, address, { token: generateUuid(), headers: proxyHeaders })
      : undefined;
  let mediaEndpoint: MediaEndpoint = {
    baseUrl: address.url,
    headers: mergeHeaders(adapter.imageHeaders, proxyHeaders),
    getImageAuthorization: adapter.getImageAuthorization,
  };

  // iOS reclaims the listeners of a suspended app, so a loopback proxy can have a new port at any probe.
  async function startLoopbackProxies(): Promise<void> {
    const { url, fingerprint } = address;
    const [baseUrl, streamProxyEndpoint] = await Promise.all([
      fingerprint === undefined ? url : getPinnedUrl(platform.pinnedTls, url, fingerprint),
      streamProxy?.start(),
    ]);
    if (baseUrl !== mediaEndpoint.baseUrl || streamProxyEndpoint?.baseUrl !== mediaEndpoint.streamProxy?.baseUrl) {
      mediaEndpoint = { ...mediaEndpoint, baseUrl, streamProxy: streamProxyEndpoint };
    }
  }

  return {
    adapter,
    async runProbe() {
      await startLoopbackProxies();
      return probeRoute(context, target);
    },
    getMediaEndpoint: () => mediaEndpoint,
    stopStreamProxy: () => streamProxy?.stop(),
  };
}
