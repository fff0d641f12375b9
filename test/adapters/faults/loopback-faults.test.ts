import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer, type Server, type Socket } from 'node:net';
import { Readable, type Writable } from 'node:stream';

import { sshDefinition } from '@media-control/services/adapters/ssh/definition';
import { DEFAULT_TIMEOUT_MS } from '@media-control/services/http/exchange';
import { ServiceError } from '@media-control/services/http/service-error';
import { partition } from 'es-toolkit/array/partition';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';

import { createNodeHttpClient } from '@dev/node/node-adapter';
import { closeServers, listenOnLoopback } from '@test/servers/pinned-tls/start-https-server';

import { type Fault, FAULTS, HANG } from './faults';

const FLOOD_CHUNK = Buffer.alloc(64 * 1024, ' ');
const [STALLING_FAULTS, IMMEDIATE_FAULTS] = partition<Fault>(FAULTS, ({ ending }) => ending === 'stall');

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
jest.setTimeout(60_000);

afterEach(closeServers);

function sendFault({ response, ending }: Fault, output: Writable, socket: Socket): void {
  const endConnection = {
    close: () => output.end(),
    reset: () => socket.resetAndDestroy(),
    stall: noop,
    flood: () => Readable.from(generateFlood()).pipe(output),
  }[ending];
  if (response) {
    output.write(response.text, endConnection);
  } else {
    endConnection();
  }
}

function* generateFlood(): Generator<Buffer> {
  for (;;) {
    yield FLOOD_CHUNK;
  }
}

async function connectToServer(server: Server, scheme: string) {
  const firstRequest = new Promise((resolve) => server.once('request', resolve));
  const disconnection = new Promise((resolve) =>
    server.once('connection', (socket) => socket.on('error', noop).on('close', () => resolve('closed'))),
  );
  const port = await listenOnLoopback(server);
  return { http: createNodeHttpClient({ url: `${scheme}://127.0.0.1:${port}` }), firstRequest, disconnection };
}

function connectToHttpServer(fault: Fault) {
  const server = createHttpServer(({ socket }, response) => {
    if (fault.response) {
      const connection = fault.ending === 'close' ? 'close' : 'keep-alive';
      response.writeHead(fault.response.status, { 'content-type': fault.response.contentType, connection });
    }
    sendFault(fault, response, socket);
  });
  return connectToServer(server, 'http');
}

describe('an HTTP request', () => {
  test.each(IMMEDIATE_FAULTS)('fails with $errorKind on a real $name and disconnects', async (fault) => {
    const { http, disconnection } = await connectToHttpServer(fault);

    await expect(http.requestJson(z.unknown(), { path: '/' })).rejects.toMatchObject({ kind: fault.errorKind });
    expect(await disconnection).toBe('closed');
  });

  test.each(STALLING_FAULTS)('fails with $errorKind on a real $name and disconnects', async (fault) => {
    const { http, firstRequest, disconnection } = await connectToHttpServer(fault);
    const result = http.requestJson(z.unknown(), { path: '/' });
    await firstRequest;

    jest.advanceTimersByTime(DEFAULT_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ kind: fault.errorKind });
    expect(await disconnection).toBe('closed');
  });
});

describe('a WebSocket handshake', () => {
  const request = { path: '/', signal: new AbortController().signal, onMessage: noop, onClose: noop };

  test.each(IMMEDIATE_FAULTS)('fails with unreachable on a real $name and disconnects', async (fault) => {
    const { http, disconnection } = await connectToHttpServer(fault);

    await expect(http.openSocket(request)).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await disconnection).toBe('closed');
  });

  test('fails with timeout on a real hang and disconnects', async () => {
    const { http, firstRequest, disconnection } = await connectToHttpServer(HANG);
    const result = http.openSocket(request);
    await firstRequest;

    jest.advanceTimersByTime(DEFAULT_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ kind: 'timeout' });
    expect(await disconnection).toBe('closed');
  });
});

test.each(IMMEDIATE_FAULTS)('the SSH probe fails on a real $name and disconnects', async (fault) => {
  const server = createTcpServer((socket) => sendFault(fault, socket, socket));
  const { http, disconnection } = await connectToServer(server, 'ssh');

  await expect(sshDefinition.probeIdentity(http)).rejects.toBeInstanceOf(ServiceError);
  expect(await disconnection).toBe('closed');
});
