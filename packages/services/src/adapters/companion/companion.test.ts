import { HEARTBEAT_INTERVAL_MS } from '@media-control/companion-protocol/events';
import { noop } from 'es-toolkit';

import { createHttpClient } from '../../http/http-client';
import type { HttpTransport } from '../../http/http-transport';
import { MAX_LINE_LENGTH } from '../../parsing/line-splitter';
import { streamLiveEvents } from './companion';

jest.useFakeTimers();

/** Its body sends nothing and, as that of `fetch`, fails when the request aborts. */
const idleTransport: HttpTransport = async ({ signal }) =>
  new Response(new ReadableStream().pipeThrough(new TransformStream(), { signal }));

test('reports a timeout when the live stream misses its heartbeats', async () => {
  const http = createHttpClient({ baseUrl: 'http://companion.test', transport: idleTransport });
  const onError = jest.fn();

  streamLiveEvents(http, { signal: new AbortController().signal, onOpen: noop, onEvent: noop }).catch(onError);
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('refuses an event line over the length limit', async () => {
  const transport: HttpTransport = async () => new Response(`data: ${'a'.repeat(MAX_LINE_LENGTH)}`);
  const http = createHttpClient({ baseUrl: 'http://companion.test', transport });

  const stream = streamLiveEvents(http, { signal: new AbortController().signal, onOpen: noop, onEvent: noop });

  await expect(stream).rejects.toMatchObject({ kind: 'responseTooLarge', details: { reason: 'lineTooLong' } });
});
