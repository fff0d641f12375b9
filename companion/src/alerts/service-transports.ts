import { createHash } from 'node:crypto';
import { request as sendHttpRequest } from 'node:http';
import { Agent, type RequestOptions, request as sendHttpsRequest } from 'node:https';
import type { Duplex } from 'node:stream';
import { connect } from 'node:tls';

import type { HttpClientOptions } from '@media-control/services/http/http-client';
import { isPlainHttpUrl } from '@media-control/services/http/service-url';
import { createSocketTransport } from '@media-control/services/http/socket-transport';
import { WebSocket } from 'ws';

import { toTransportResponse } from '../docker/engine-transport';

/** With `fingerprint` the transports accept that one certificate; without, the system's trust decides. */
export type CreateTransports = (fingerprint?: string) => Pick<HttpClientOptions, 'transport' | 'socketTransport'>;

class PinnedAgent extends Agent {
  readonly #fingerprint: string;

  constructor(fingerprint: string) {
    super();
    this.#fingerprint = fingerprint;
  }

  /** The request receives the socket only after the check, so nothing is written to another server. */
  override createConnection(
    { host, port, servername }: RequestOptions,
    callback: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const socket = connect({ host: host ?? undefined, port: Number(port), servername, rejectUnauthorized: false });
    socket.once('error', (error: Error) => callback(error, socket));
    socket.once('secureConnect', () => {
      const presentedFingerprint = createHash('sha256').update(socket.getPeerCertificate().raw).digest('hex');
      if (presentedFingerprint === this.#fingerprint) {
        callback(null, socket);
      } else {
        socket.destroy(new Error(`Expected certificate ${this.#fingerprint}; got ${presentedFingerprint}`));
      }
    });
  }
}

export const createNodeTransports: CreateTransports = (fingerprint) => {
  const agent = fingerprint === undefined ? undefined : new PinnedAgent(fingerprint);
  return {
    transport: ({ url, method, headers, body, signal }) =>
      new Promise((resolve, reject) => {
        const sendRequest = isPlainHttpUrl(url) ? sendHttpRequest : sendHttpsRequest;
        sendRequest(url, { method, headers, signal, agent })
          .on('response', (message) => resolve(toTransportResponse(message)))
          .on('error', reject)
          .end(body);
      }),
    socketTransport: createSocketTransport(
      (url, headers, subprotocol) => new WebSocket(url, subprotocol, { headers, agent }),
    ),
  };
};
