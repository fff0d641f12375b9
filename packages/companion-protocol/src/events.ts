import { z } from '@media-control/tree-shaken/zod';
import { createParser } from 'eventsource-parser';

import { inventorySchema, logLineSchema } from './containers';
import { updateJobListSchema, updateListSchema } from './updates';
import { volumeListSchema } from './volumes';

/** An idle stream carries a comment at this interval, which keeps proxies from closing it. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** Each event holds the whole list. A stream starts with one of each type, and repeats a type when its list changes. */
export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('inventory'), inventory: inventorySchema }),
  volumeListSchema.extend({ type: z.literal('volumes') }),
  updateListSchema.extend({ type: z.literal('updates') }),
  updateJobListSchema.extend({ type: z.literal('updateJobs') }),
]);

export const logEventSchema = z.object({ type: z.literal('lines'), lines: z.array(logLineSchema) });

export type LiveEvent = z.infer<typeof liveEventSchema>;
export type LogEvent = z.infer<typeof logEventSchema>;

/**
 * Returns a consumer for the chunks of a server-sent event stream. An event that does not match `schema` is skipped,
 * so that a newer companion may add types.
 */
export function createEventDecoder<Event>(
  schema: z.ZodType<Event>,
  onEvent: (event: Event) => void,
): (chunk: Uint8Array) => void {
  const textDecoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      const result = schema.safeParse(JSON.parse(data));
      if (result.success) {
        onEvent(result.data);
      }
    },
  });
  return (chunk) => parser.feed(textDecoder.decode(chunk, { stream: true }));
}
