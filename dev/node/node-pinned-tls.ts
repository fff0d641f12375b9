import { validateHeaderName, validateHeaderValue } from 'node:http';

import type { PinnedTls } from '@/platform/pinned-tls/pinned-tls';

import { type LoopbackProxy, type ProxyTarget, startLoopbackProxy } from './loopback-proxy';
import { getPeerFingerprint, openTlsSocket } from './tls-connection';

/** The Node equivalent of `modules/pinned-tls`. */
export function createNodePinnedTls(): PinnedTls {
  const proxiesByUpstream = new Map<string, Promise<LoopbackProxy>>();

  async function getOrStartProxy(upstream: ProxyTarget): Promise<number> {
    const upstreamKey = JSON.stringify(upstream);
    const pendingProxy = proxiesByUpstream.get(upstreamKey) ?? startLoopbackProxy(upstream);
    proxiesByUpstream.set(upstreamKey, pendingProxy);
    return (await pendingProxy).localPort;
  }

  return {
    async probeCertificate(host, port) {
      const socket = await openTlsSocket(host, port);
      const certificate = { fingerprint: getPeerFingerprint(socket), isTrustedBySystem: socket.authorized };
      socket.destroy();
      return certificate;
    },

    startProxy: (host, port, fingerprint) => getOrStartProxy({ host, port, isTls: true, fingerprint }),

    async startStreamProxy(options) {
      for (const [name, value] of Object.entries(options.headers)) {
        validateHeaderName(name);
        validateHeaderValue(name, value);
      }
      return getOrStartProxy(options);
    },

    async stopProxy(localPort) {
      for (const [upstreamKey, pendingProxy] of proxiesByUpstream) {
        const proxy = await pendingProxy;
        if (proxy.localPort === localPort) {
          proxiesByUpstream.delete(upstreamKey);
          proxy.stop();
        }
      }
    },
  };
}
