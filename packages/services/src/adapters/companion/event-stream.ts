import { createEventDecoder, HEARTBEAT_INTERVAL_MS } from '@media-control/companion-protocol/events';
import type { z } from '@media-control/tree-shaken/zod';

import type { HttpClient, StreamHandlers } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { streamWithIdleTimeout } from '../../http/stream-with-idle-timeout';
import { createLineSplitter } from '../../parsing/line-splitter';

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

type EventStreamRequest<Event> = HttpRequest & Omit<StreamHandlers, 'onChunk'> & { onEvent: (event: Event) => void };

/** Reads server-sent events. Rejects with `timeout` when two heartbeats in a row are missing. */
export function streamEvents<Event>(
  http: HttpClient,
  schema: z.ZodType<Event>,
  { onEvent, ...request }: EventStreamRequest<Event>,
): Promise<void> {
  const lineSplitter = createLineSplitter();
  const decodeChunk = createEventDecoder(schema, onEvent);

  function onChunk(chunk: Uint8Array): void {
    // Throws for a line over `MAX_LINE_LENGTH`, which the event decoder would buffer without a limit.
    lineSplitter.pushChunk(chunk);
    decodeChunk(chunk);
  }

  return streamWithIdleTimeout(http, { ...request, onChunk }, IDLE_TIMEOUT_MS);
}
