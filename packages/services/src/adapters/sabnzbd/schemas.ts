import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalDecimalTextSchema,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

/** A failed call has HTTP status 200. */
export const failureSchema = z.object({ status: z.literal(false), error: optionalTextSchema });

export const versionSchema = z.object({ version: z.string().min(1) });

export const categoriesSchema = z.object({ categories: makeRowList(z.string()) });

/** `mb` and `mbleft` are in MiB. */
const queueSlotSchema = z.object({
  nzo_id: z.string().min(1),
  filename: optionalTextSchema,
  status: optionalTextSchema,
  priority: optionalTextSchema,
  labels: makeOptionalList(z.string()),
  cat: optionalTextSchema,
  mb: optionalDecimalTextSchema,
  mbleft: optionalDecimalTextSchema,
  time_added: optionalPositiveSchema,
});

export type QueueSlot = z.infer<typeof queueSlotSchema>;

export const queueSchema = z.object({
  version: optionalTextSchema,
  paused: z.boolean(),
  /** KiB/s, of all jobs together. */
  kbpersec: optionalDecimalTextSchema,
  /** Bytes/s. Empty or 0 without a limit. */
  speedlimit_abs: optionalDecimalTextSchema,
  /** The free GiB of the temporary directory. */
  diskspace1: optionalDecimalTextSchema,
  /** The free GiB of the directory of completed jobs. */
  diskspace2: optionalDecimalTextSchema,
  slots: makeRowList(queueSlotSchema),
});

export type Queue = z.infer<typeof queueSchema>;

/** Times are epoch seconds. */
const historySlotSchema = z.object({
  nzo_id: z.string().min(1),
  name: optionalTextSchema,
  status: optionalTextSchema,
  fail_message: optionalTextSchema,
  category: optionalTextSchema,
  bytes: optionalPositiveSchema,
  downloaded: optionalPositiveSchema,
  /** The final location. */
  storage: optionalTextSchema,
  /** The temporary location. */
  path: optionalTextSchema,
  time_added: optionalPositiveSchema,
  completed: optionalPositiveSchema,
});

export type HistorySlot = z.infer<typeof historySlotSchema>;

export const historySchema = z.object({
  last_history_update: makeOptional(z.number()),
  /** The number of jobs on all pages. */
  noofslots: makeOptional(z.number()),
  slots: makeRowList(historySlotSchema),
});

export type History = z.infer<typeof historySchema>;
