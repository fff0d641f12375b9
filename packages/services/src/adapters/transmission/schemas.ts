import { z } from '@media-control/tree-shaken/zod';
import { zipObject } from 'es-toolkit/array/zipObject';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

/** A failed method has HTTP status 200 and its error text in `result`. */
export const rpcResultSchema = z.object({ result: z.string() });

/** Speeds are in kB/s. */
export const sessionSchema = z.object({
  version: optionalTextSchema,
  'speed-limit-down': optionalNonNegativeSchema,
  'speed-limit-down-enabled': makeOptional(z.boolean()),
  'alt-speed-down': optionalNonNegativeSchema,
  'alt-speed-enabled': makeOptional(z.boolean()),
  'download-dir-free-space': optionalNonNegativeSchema,
});

export type Session = z.infer<typeof sessionSchema>;

/** Times are epoch seconds, and 0 when unset. An unknown `eta` is negative. */
const torrentSchema = z.object({
  /** Valid until the daemon restarts. */
  id: z.number(),
  hashString: z.string().min(1),
  name: optionalTextSchema,
  status: makeOptional(z.number()),
  error: makeOptional(z.number()),
  sizeWhenDone: optionalPositiveSchema,
  percentDone: optionalPositiveSchema,
  rateDownload: optionalPositiveSchema,
  eta: optionalPositiveSchema,
  addedDate: optionalPositiveSchema,
  doneDate: optionalPositiveSchema,
  activityDate: optionalPositiveSchema,
  startDate: optionalPositiveSchema,
  errorString: optionalTextSchema,
  labels: makeOptional(z.array(z.string())),
  downloadDir: optionalTextSchema,
  metadataPercentComplete: optionalNonNegativeSchema,
  peersConnected: optionalNonNegativeSchema,
  peersSendingToUs: optionalNonNegativeSchema,
  /** The missing bytes that connected peers have. */
  desiredAvailable: optionalNonNegativeSchema,
  uploadRatio: optionalNonNegativeSchema,
  rateUpload: optionalPositiveSchema,
  isPrivate: makeOptional(z.boolean()),
});

export type Torrent = z.infer<typeof torrentSchema>;

export const TORRENT_FIELDS = torrentSchema.keyof().options;

/** The "table" format: a row of field names, then a row of values for each torrent. */
const tableSchema = z
  .tuple([z.array(z.string())], z.array(z.unknown()).catch([]))
  .transform(([fieldNames, ...rows]): unknown => rows.map((values) => zipObject(fieldNames, values)));

const torrentRowsSchema = makeRowList(torrentSchema);

export const torrentListSchema = z.object({
  // A server that ignores the format argument sends one object for each torrent.
  torrents: z.union([tableSchema.pipe(torrentRowsSchema), torrentRowsSchema]),
  removed: makeOptionalList(z.number()),
});

export type TorrentList = z.infer<typeof torrentListSchema>;
