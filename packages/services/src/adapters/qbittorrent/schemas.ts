import { z } from 'zod';

import {
  makeOptional,
  makeOptionalList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

/** In a delta, a torrent has only the fields that changed. Times are epoch seconds, and 0 or -1 when unset. */
const torrentSchema = z.object({
  name: optionalTextSchema,
  state: optionalTextSchema,
  size: optionalPositiveSchema,
  progress: optionalPositiveSchema,
  dlspeed: optionalPositiveSchema,
  eta: optionalPositiveSchema,
  added_on: optionalPositiveSchema,
  completion_on: optionalPositiveSchema,
  last_activity: optionalPositiveSchema,
});

export type Torrent = z.infer<typeof torrentSchema>;

export const mainDataSchema = z.object({
  rid: z.number(),
  full_update: makeOptional(z.boolean()),
  torrents: makeOptional(z.record(z.string(), makeOptional(torrentSchema))),
  torrents_removed: makeOptionalList(z.string()),
});

export type MainData = z.infer<typeof mainDataSchema>;
