import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import type { SocketTransport } from '@media-control/services/http/socket-transport';
import { type WebSocket, WebSocketServer } from 'ws';

export type UpgradeListener = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

async function relayMessages(client: WebSocket, url: string, socketTransport: SocketTransport): Promise<void> {
  const abortController = new AbortController();
  client.on('close', () => abortController.abort());
  const fakeSocket = await socketTransport({
    url,
    headers: {},
    signal: abortController.signal,
    onMessage: (text) => client.send(text),
    onClose: () => client.close(),
  });
  client.on('message', (data: Buffer) => fakeSocket.send(data.toString()));
}

/** Serves a fake's in-process `socketTransport` as a WebSocket endpoint of an HTTP server. */
export function createUpgradeListener(socketTransport: SocketTransport): UpgradeListener {
  const server = new WebSocketServer({ noServer: true });
  return (request, socket, head) => {
    const url = new URL(request.url ?? '', 'ws://127.0.0.1').href;
    server.handleUpgrade(request, socket, head, (client) => void relayMessages(client, url, socketTransport));
  };
}
