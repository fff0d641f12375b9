import { delay } from 'es-toolkit/promise/delay';

import { createHttpClient } from './http-client';
import type { HttpTransport } from './http-transport';

function startStream(transport: HttpTransport, timeoutMs?: number) {
  const abortController = new AbortController();
  const chunks: Uint8Array[] = [];
  const end = createHttpClient({ transport, baseUrl: 'http://nas' }).streamBody({
    path: '/logs',
    timeoutMs,
    signal: abortController.signal,
    onChunk: (chunk) => chunks.push(chunk),
  });
  return { abortController, chunks, end };
}

/** Sends one chunk, then keeps the body open until the request aborts. */
const endlessTransport: HttpTransport = async ({ signal }) =>
  new Response(
    new ReadableStream({
      start(controller) {
        controller.enqueue(Uint8Array.of(1));
        signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
      },
    }),
  );

test('an accepted stream outlives its timeout and ends without an error when it is aborted', async () => {
  const { abortController, chunks, end } = startStream(endlessTransport, 1);
  await delay(10);

  abortController.abort();

  await expect(end).resolves.toBeUndefined();
  expect(chunks).toHaveLength(1);
});

test.each([
  ['unauthorised', new Response(null, { status: 401 })],
  ['proxyLogin', new Response('<html></html>', { headers: { 'content-type': 'text/html' } })],
])('a refused stream fails with %s', async (kind, response) => {
  await expect(startStream(async () => response).end).rejects.toMatchObject({ kind });
});
