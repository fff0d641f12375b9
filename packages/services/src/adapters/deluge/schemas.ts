import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeRowList,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

/** Times are epoch seconds, and 0 when unset. An unknown `eta` is 0 or -1. */
const torrentSchema = z.object({
  name: optionalTextSchema,
  state: optionalTextSchema,
  message: optionalTextSchema,
  is_finished: makeOptional(z.boolean()),
  /** 0 until the metadata has arrived. */
  total_size: optionalPositiveSchema,
  total_wanted: optionalPositiveSchema,
  total_remaining: optionalNonNegativeSchema,
  download_payload_rate: optionalPositiveSchema,
  upload_payload_rate: optionalPositiveSchema,
  eta: optionalPositiveSchema,
  time_added: optionalPositiveSchema,
  completed_time: optionalPositiveSchema,
  /** Seconds since the last received data; -1 before the first. */
  time_since_download: optionalNonNegativeSchema,
  save_path: optionalTextSchema,
  /** From the Label plugin. */
  label: optionalTextSchema,
  num_seeds: optionalNonNegativeSchema,
  num_peers: optionalNonNegativeSchema,
  distributed_copies: optionalNonNegativeSchema,
  ratio: optionalNonNegativeSchema,
  private: makeOptional(z.boolean()),
  tracker_status: optionalTextSchema,
});

export type Torrent = z.infer<typeof torrentSchema>;

export const TORRENT_FIELDS = torrentSchema.keyof().options;

/** Keyed by info hash. */
export const torrentMapSchema = z.record(z.string(), makeOptional(torrentSchema));

export type TorrentMap = z.infer<typeof torrentMapSchema>;

/** Each row starts with the host's id. */
export const hostListSchema = makeRowList(z.tuple([z.string()], z.unknown()));
