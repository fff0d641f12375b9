import { noop } from 'es-toolkit/function/noop';

import { createHttpClient } from '../../http/http-client';
import type { HttpTransport } from '../../http/http-transport';
import { MAX_LINE_LENGTH } from '../../parsing/line-splitter';
import { streamLiveEvents } from './companion';

test('refuses an event line over the length limit', async () => {
  const transport: HttpTransport = async () => new Response(`data: ${'a'.repeat(MAX_LINE_LENGTH)}`);
  const http = createHttpClient({ baseUrl: 'http://companion.test', transport });

  const stream = streamLiveEvents(http, { signal: new AbortController().signal, onOpen: noop, onEvent: noop });

  await expect(stream).rejects.toMatchObject({ kind: 'responseTooLarge', details: { reason: 'lineTooLong' } });
});
