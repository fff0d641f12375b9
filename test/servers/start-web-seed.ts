import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { createTorrentFixture, type TorrentFixture, type TorrentFixtureOptions } from './torrent-fixture';

// At 80 KiB/s, the missing part of a default fixture takes 96 s.
const CHUNK_SIZE_BYTES = 16 * 1024;
const CHUNK_INTERVAL_MS = 200;

export interface WebSeed {
  torrent: TorrentFixture;
  removeSpeedLimit: () => void;
  stop: () => Promise<void>;
}

async function sendRange(
  content: Buffer,
  request: IncomingMessage,
  response: ServerResponse,
  getChunkIntervalMs: () => number,
): Promise<void> {
  const [, firstByte = 0, lastByte = content.length - 1] =
    /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '') ?? [];
  const body = content.subarray(Number(firstByte), Number(lastByte) + 1);
  response.writeHead(206, {
    'content-length': body.length,
    'content-range': `bytes ${firstByte}-${lastByte}/${content.length}`,
  });

  for (let offset = 0; offset < body.length && !response.destroyed; offset += CHUNK_SIZE_BYTES) {
    response.write(body.subarray(offset, offset + CHUNK_SIZE_BYTES));
    await delay(getChunkIntervalMs());
  }
  response.end();
}

/** Generates a torrent and serves its file slowly on loopback (BEP 19), so that a client makes visible progress. */
export async function startWebSeed(options: Omit<TorrentFixtureOptions, 'webSeedUrl'> = {}): Promise<WebSeed> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const torrent = createTorrentFixture({ ...options, webSeedUrl: `http://127.0.0.1:${port}/` });
  let chunkIntervalMs = CHUNK_INTERVAL_MS;
  server.on(
    'request',
    (request, response) => void sendRange(torrent.content, request, response, () => chunkIntervalMs),
  );

  return {
    torrent,
    removeSpeedLimit: () => {
      chunkIntervalMs = 0;
    },
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
