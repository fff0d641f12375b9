import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalNonNegativeSchema,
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
  category: optionalTextSchema,
  save_path: optionalTextSchema,
  num_seeds: optionalNonNegativeSchema,
  num_leechs: optionalNonNegativeSchema,
  /** The number of distributed copies. */
  availability: optionalNonNegativeSchema,
  ratio: optionalNonNegativeSchema,
  upspeed: optionalPositiveSchema,
  /** From version 5. */
  private: makeOptional(z.boolean()),
});

export type Torrent = z.infer<typeof torrentSchema>;

const serverStateSchema = z.object({
  dl_rate_limit: optionalPositiveSchema,
  free_space_on_disk: optionalNonNegativeSchema,
});

export type ServerState = z.infer<typeof serverStateSchema>;

export const mainDataSchema = z.object({
  rid: z.number(),
  full_update: makeOptional(z.boolean()),
  torrents: makeOptional(z.record(z.string(), makeOptional(torrentSchema))),
  torrents_removed: makeOptionalList(z.string()),
  server_state: makeOptional(serverStateSchema),
});

export type MainData = z.infer<typeof mainDataSchema>;

/** Keyed by the category's name. */
export const categoriesSchema = z.record(z.string(), z.unknown());

export const logSchema = makeRowList(z.object({ id: z.number(), message: z.string() }));

export type LogEntry = z.infer<typeof logSchema>[number];
