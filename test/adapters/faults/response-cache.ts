import type { HttpTransport, TransportRequest, TransportResponse } from '@media-control/services/http/http-transport';
import { readBodyChunks } from '@media-control/services/http/response-body';

type CopyResponse = () => TransportResponse;

async function recordResponse(transport: HttpTransport, request: TransportRequest): Promise<CopyResponse> {
  const response = await transport(request);
  const chunks: Uint8Array[] = [];
  const bodyEnd = readBodyChunks(response, (chunk) => chunks.push(chunk));

  return () => ({
    status: response.status,
    headers: response.headers,
    body: new ReadableStream({
      async start(controller) {
        await bodyEnd;
        chunks.forEach((chunk) => controller.enqueue(chunk));
        controller.close();
      },
    }),
  });
}

/**
 * Returns a factory of transports. The first one reaches `transport`, and each later one gets the same responses to the
 * same requests. A write can thus be repeated under every fault, although the fake server performs it only once.
 */
export function createResponseCache(transport: HttpTransport): () => HttpTransport {
  const responsesByKey = new Map<string, Promise<CopyResponse>[]>();

  return () => {
    const requestCountsByKey = new Map<string, number>();
    return async (request) => {
      const key = `${request.method} ${request.url} ${request.body}`;
      const requestIndex = requestCountsByKey.get(key) ?? 0;
      const responses = responsesByKey.get(key) ?? [];
      requestCountsByKey.set(key, requestIndex + 1);
      responsesByKey.set(key, responses);
      responses[requestIndex] ??= recordResponse(transport, request);
      return (await responses[requestIndex])();
    };
  };
}
