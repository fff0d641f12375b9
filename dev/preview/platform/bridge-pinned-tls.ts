import { z } from 'zod';

import type { PinnedTls } from '@/platform/pinned-tls/pinned-tls';

import { callBridge } from './call-bridge';

const certificateSchema = z.object({ fingerprint: z.string(), isTrustedBySystem: z.boolean() });

export const bridgePinnedTls: PinnedTls = {
  async probeCertificate(host, port) {
    const response = await callBridge('/tls/probe-certificate', { host, port });
    return certificateSchema.parse(await response.json());
  },

  async startProxy(host, port, fingerprint) {
    const response = await callBridge('/tls/start-proxy', { host, port, fingerprint });
    return z.number().parse(await response.json());
  },

  async startStreamProxy(options) {
    const response = await callBridge('/tls/start-stream-proxy', options);
    return z.number().parse(await response.json());
  },

  async stopProxy(localPort) {
    await callBridge('/tls/stop-proxy', { localPort });
  },
};
