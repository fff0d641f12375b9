import { z } from '@media-control/tree-shaken/zod';

import { faultSchema } from '../../http/json-rpc';
import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalDecimalTextSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

const fileSchema = z.object({ path: optionalTextSchema, uris: makeOptionalList(z.object({ uri: z.string() })) });

/** aria2 sends every number and boolean as text. Lengths are in bytes. */
const taskSchema = z.object({
  gid: z.string().min(1),
  status: z.string(),
  totalLength: optionalDecimalTextSchema,
  completedLength: optionalDecimalTextSchema,
  uploadLength: optionalDecimalTextSchema,
  downloadSpeed: optionalDecimalTextSchema,
  uploadSpeed: optionalDecimalTextSchema,
  errorCode: optionalDecimalTextSchema,
  errorMessage: optionalTextSchema,
  dir: optionalTextSchema,
  files: makeOptionalList(fileSchema),
  /** The tasks that this one created, when it fetched a torrent's metadata or a Metalink. */
  followedBy: makeOptionalList(z.string()),
  /** Present only during a hash check. */
  verifiedLength: optionalDecimalTextSchema,
  verifyIntegrityPending: makeOptional(z.stringbool()),
  infoHash: optionalTextSchema,
  /** `info` is absent until the metadata has arrived. */
  bittorrent: makeOptional(z.object({ info: makeOptional(z.object({ name: optionalTextSchema })) })),
  seeder: makeOptional(z.stringbool()),
  numSeeders: optionalDecimalTextSchema,
  connections: optionalDecimalTextSchema,
});

export type Task = z.infer<typeof taskSchema>;

export const TASK_FIELDS = taskSchema.keyof().options;

/** For each call, system.multicall returns its result inside an array, or a fault. */
export const taskListsSchema = z.array(z.union([z.tuple([makeRowList(taskSchema)]), faultSchema]));

export const versionSchema = z.object({ version: optionalTextSchema });

export const globalOptionsSchema = z.object({ 'max-overall-download-limit': optionalDecimalTextSchema });
