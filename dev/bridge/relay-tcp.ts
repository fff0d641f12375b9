import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import type { TcpConnection } from '@media-control/services/http/tcp-transport';
import { noop } from 'es-toolkit/function/noop';
import { type WebSocket, WebSocketServer } from 'ws';

import { nodeTcpTransport } from '../node/node-tcp-transport';
import { tcpCommandSchema, tcpTargetSchema } from './bridge-protocol';

const webSocketServer = new WebSocketServer({ noServer: true });

function applyCommand(connection: TcpConnection, json: string): void {
  const command = tcpCommandSchema.parse(JSON.parse(json));
  if (command.type === 'write') {
    connection.write(command.base64);
  } else {
    connection[command.type]();
  }
}

/** Completes the preview's WebSocket handshake once the TCP connection is open, then relays bytes as base64. */
export async function relayTcp(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
  const { searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
  let previewSocket: WebSocket | undefined;
  const connection = await nodeTcpTransport({
    ...tcpTargetSchema.parse(JSON.parse(searchParams.get('target') ?? '')),
    onData: (base64) => previewSocket?.send(base64),
    onClose: () => previewSocket?.close(),
  });

  socket.on('close', () => connection.close());
  webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
    previewSocket = webSocket;
    webSocket.on('message', (json: Buffer) => applyCommand(connection, json.toString()));
    // A close event follows every error.
    webSocket.on('error', noop);
  });
}
