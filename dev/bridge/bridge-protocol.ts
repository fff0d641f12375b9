import { z } from 'zod';

const BRIDGE_PORT_OFFSET = 100;

export function getBridgePort(previewPort: number): number {
  return previewPort + BRIDGE_PORT_OFFSET;
}

/**
 * Carries the service's status and headers as JSON. Sent as the bridge's own, a browser would follow the redirect
 * and hide Set-Cookie.
 */
export const RESPONSE_HEAD_HEADER = 'X-Response-Head';

/** The bridge answers requests to this origin itself, with the sample clip as HLS. */
export const SAMPLE_STREAM_ORIGIN = 'http://sample-stream.localhost';

export const responseHeadSchema = z.object({ status: z.number(), headers: z.record(z.string(), z.string()) });

export const httpRequestSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  method: z.enum(['GET', 'OPTIONS', 'POST', 'PUT', 'PATCH', 'DELETE']),
  headers: z.record(z.string(), z.string()),
  body: z.string().optional(),
});

export const probeCertificateSchema = z.object({ host: z.string(), port: z.number() });
export const startProxySchema = probeCertificateSchema.extend({ fingerprint: z.string() });
export const startStreamProxySchema = probeCertificateSchema.extend({
  isTls: z.boolean(),
  fingerprint: z.string().optional(),
  token: z.string(),
  headers: z.record(z.string(), z.string()),
});
export const stopProxySchema = z.object({ localPort: z.number() });

export type ResponseHead = z.infer<typeof responseHeadSchema>;

/** The JSON body that each endpoint accepts in a POST. */
export interface BridgeRequests {
  '/fake-services': Record<string, never>;
  '/http': z.infer<typeof httpRequestSchema>;
  '/tls/probe-certificate': z.infer<typeof probeCertificateSchema>;
  '/tls/start-proxy': z.infer<typeof startProxySchema>;
  '/tls/start-stream-proxy': z.infer<typeof startStreamProxySchema>;
  '/tls/stop-proxy': z.infer<typeof stopProxySchema>;
}

/** The JSON in the `target` parameter of a WebSocket to the bridge. A browser cannot set a handshake's headers. */
export const socketTargetSchema = z.object({
  url: z.url({ protocol: /^wss?$/ }),
  headers: z.record(z.string(), z.string()),
  subprotocol: z.string().optional(),
});

export type SocketTarget = z.infer<typeof socketTargetSchema>;

/** The JSON in the `target` parameter of a WebSocket to `/tcp`. */
export const tcpTargetSchema = z.object({ host: z.string(), port: z.number(), timeoutMs: z.number() });

export const tcpCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('write'), base64: z.string() }),
  z.object({ type: z.enum(['pause', 'resume']) }),
]);

export type TcpTarget = z.infer<typeof tcpTargetSchema>;

export type TcpCommand = z.infer<typeof tcpCommandSchema>;
