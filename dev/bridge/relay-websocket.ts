import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { noop } from 'es-toolkit/function/noop';
import { WebSocket, WebSocketServer } from 'ws';

import { socketTargetSchema } from './bridge-protocol';

const webSocketServer = new WebSocketServer({ noServer: true });

function forwardMessages(source: WebSocket, destination: WebSocket): void {
  source.on('message', (data, isBinary) => destination.send(data, { binary: isBinary }));
  source.on('close', () => destination.close());
  // A close event follows every error.
  source.on('error', noop);
}

/** Completes the preview's handshake once the service has completed its own, then relays messages both ways. */
export async function relayWebSocket(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
  const { searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
  const { url, headers, subprotocol } = socketTargetSchema.parse(JSON.parse(searchParams.get('target') ?? ''));
  const serviceSocket = new WebSocket(url, subprotocol, { headers });
  socket.on('close', () => serviceSocket.close());
  serviceSocket.on('open', () => {
    webSocketServer.handleUpgrade(request, socket, head, (previewSocket) => {
      forwardMessages(serviceSocket, previewSocket);
      forwardMessages(previewSocket, serviceSocket);
    });
  });
  await once(serviceSocket, 'open');
}
