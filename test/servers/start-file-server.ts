import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves one file on loopback, as an indexer serves a .torrent or .nzb file. */
export async function startFileServer(
  fileName: string,
  content: string | Buffer,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const server = createServer((_, response) =>
    response.setHeader('content-type', 'application/octet-stream').end(content),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/${fileName}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
