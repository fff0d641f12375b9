import { once } from 'node:events';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { createServer, type Server as HttpsServer } from 'node:https';
import type { AddressInfo, Server, Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { TLSSocket } from 'node:tls';

import type { TestCertificate } from '../certificate';

interface RecordedRequest {
  host: string | undefined;
  serverName: TLSSocket['servername'];
  clientPort: number | undefined;
  body: string;
}

interface HttpsServerOptions {
  certificate: TestCertificate;
  address?: string;
  /** Replaces the default handler, which records the request and answers "ok". */
  handleRequest?: RequestListener;
}

export interface StartedHttpsServer {
  server: HttpsServer;
  port: number;
  requests: RecordedRequest[];
}

const openServers: Server[] = [];
const openSockets: Socket[] = [];

export async function startHttpsServer(options: HttpsServerOptions): Promise<StartedHttpsServer> {
  const requests: RecordedRequest[] = [];

  function recordRequest(request: IncomingMessage, response: ServerResponse): void {
    const { headers, socket } = request;
    const serverName = socket instanceof TLSSocket ? socket.servername : null;
    void text(request).then((body) => {
      requests.push({ host: headers.host, serverName, clientPort: socket.remotePort, body });
      response.end('ok');
    });
  }

  const { certificate, address, handleRequest = recordRequest } = options;
  const server = createServer({ cert: certificate.certificatePem, key: certificate.privateKeyPem }, handleRequest);
  return { server, port: await listenOnLoopback(server, address), requests };
}

/** Returns the port. `closeServers` closes the server and its connections. */
export async function listenOnLoopback(server: Server, address = '127.0.0.1'): Promise<number> {
  openServers.push(server);
  server.on('connection', (socket) => openSockets.push(socket));
  await once(server.listen(0, address), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function closeServers(): Promise<void> {
  for (const socket of openSockets.splice(0)) {
    socket.destroy();
  }
  await Promise.all(openServers.splice(0).map((server) => once(server.close(), 'close')));
}
