import type { PinnedTls } from '@/platform/pinned-tls/pinned-tls';

import { type PinnedProxy, startPinnedProxy } from './pinned-proxy';
import { getPeerFingerprint, openTlsSocket } from './tls-connection';

/** The Node equivalent of `modules/pinned-tls`. */
export function createNodePinnedTls(): PinnedTls {
  const proxiesByUpstream = new Map<string, Promise<PinnedProxy>>();

  return {
    async probeCertificate(host, port) {
      const socket = await openTlsSocket(host, port);
      const certificate = { fingerprint: getPeerFingerprint(socket), isTrustedBySystem: socket.authorized };
      socket.destroy();
      return certificate;
    },

    async startProxy(host, port, fingerprint) {
      const upstreamKey = `${host} ${port} ${fingerprint}`;
      const pendingProxy = proxiesByUpstream.get(upstreamKey) ?? startPinnedProxy({ host, port, fingerprint });
      proxiesByUpstream.set(upstreamKey, pendingProxy);
      return (await pendingProxy).localPort;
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
