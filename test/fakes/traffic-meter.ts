import type { HttpTransport } from '@media-control/services/http/http-transport';
import { invariant } from 'es-toolkit/util/invariant';

import type { NodeHttpTransport } from '@dev/node/node-http-transport';

/** Returns the size of the headers and the uncompressed body, in bytes. */
export async function measureMessage(message: Request | Response): Promise<number> {
  const headerLines = Array.from(message.headers, ([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.byteLength(headerLines.join('') + (await message.clone().text()));
}

/** Wraps `innerTransport` to count the bytes of every URL, header and body, in both directions. */
export function measureTraffic(innerTransport: HttpTransport) {
  let transferredBytes = 0;

  const transport: NodeHttpTransport = async (request) => {
    const { url, method, headers, body } = request;
    const response = await innerTransport(request);
    invariant(response instanceof Response, 'innerTransport must return a Response');
    const requestBytes = url.length + (await measureMessage(new Request(url, { method, headers, body })));
    const responseBytes = await measureMessage(response);
    transferredBytes += requestBytes + responseBytes;
    return response;
  };

  return { transport, getTransferredBytes: () => transferredBytes };
}
