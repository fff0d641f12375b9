import type { HttpHeaders } from '@media-control/services/http/http-transport';
import { getHostName, isPlainHttpUrl } from '@media-control/services/http/service-url';
import { noop } from 'es-toolkit/function/noop';

import type { ServiceAddress } from '@/database/schema/services';
import { type PinnedTls, STREAM_TOKEN_HEADER } from '@/platform/pinned-tls/pinned-tls';

import { getLoopbackUrl, getPort } from './tls-transport';

export interface StreamProxyEndpoint {
  baseUrl: string;
  /** Only the proxy's token, which is useless outside this device. */
  headers: HttpHeaders;
}

/**
 * Adds secret headers to a stream's requests, on the device's loopback. Both system players would send them to every
 * origin that a redirect or a playlist names.
 */
interface StreamProxy {
  /** Keeps the port for as long as the proxy is listening. */
  start(): Promise<StreamProxyEndpoint>;
  stop(): void;
}

export function createStreamProxy(
  pinnedTls: PinnedTls,
  { url, fingerprint }: ServiceAddress,
  { token, headers }: { token: string; headers: HttpHeaders },
): StreamProxy {
  const origin = { host: getHostName(url), port: getPort(url), isTls: !isPlainHttpUrl(url) };
  let pendingPort: Promise<number> | undefined;

  return {
    async start() {
      pendingPort = pinnedTls.startStreamProxy({ ...origin, fingerprint, token, headers });
      return { baseUrl: getLoopbackUrl(url, await pendingPort), headers: { [STREAM_TOKEN_HEADER]: token } };
    },
    stop() {
      pendingPort?.then((localPort) => pinnedTls.stopProxy(localPort)).catch(noop);
    },
  };
}
