import { createHttpClient, type HttpClient } from '@media-control/services/http/http-client';
import { isPlainHttpUrl } from '@media-control/services/http/service-url';

import type { ServiceAddress } from '@/database/schema/services';

import { getProxyHeaders, type ProxySecrets } from './service-secrets';
import { createTlsTransport, type NetworkPlatform } from './tls-transport';

interface ServiceHttpClientOptions {
  platform: NetworkPlatform;
  address: ServiceAddress;
  secrets: ProxySecrets;
}

export function createServiceHttpClient({ platform, address, secrets }: ServiceHttpClientOptions): HttpClient {
  const { httpTransport, socketTransport, tcpTransport, pinnedTls } = platform;
  const isPlainHttp = isPlainHttpUrl(address.url);
  return createHttpClient({
    transport: isPlainHttp ? httpTransport : createTlsTransport(httpTransport, pinnedTls, address.fingerprint),
    socketTransport: isPlainHttp
      ? socketTransport
      : createTlsTransport(socketTransport, pinnedTls, address.fingerprint),
    tcpTransport,
    baseUrl: address.url,
    proxyHeaders: getProxyHeaders(secrets),
  });
}

/** The system's trust decides on the certificate of `origin`, and no secret of a proxy is sent to it. */
export function createPublicHttpClient({ httpTransport }: NetworkPlatform, origin: string): HttpClient {
  return createHttpClient({ transport: httpTransport, baseUrl: origin });
}
