import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

/** One half of a 64-bit size. */
const sizeHalfSchema = makeOptional(z.number().int());

const settingSchema = z.object({ Name: z.string(), Value: z.string() });

export const configSchema = makeRowList(settingSchema);

const jobSchema = z.object({
  NZBID: z.number(),
  Status: z.string(),
  Category: optionalTextSchema,
  DestDir: optionalTextSchema,
  FinalDir: optionalTextSchema,
  FileSizeHi: sizeHalfSchema,
  FileSizeLo: sizeHalfSchema,
  Parameters: makeOptionalList(settingSchema),
});

export type Job = z.infer<typeof jobSchema>;

/** A job in the queue, which includes post-processing. */
const groupSchema = jobSchema.extend({
  NZBName: optionalTextSchema,
  MaxPriority: makeOptional(z.number()),
  RemainingSizeHi: sizeHalfSchema,
  RemainingSizeLo: sizeHalfSchema,
  PausedSizeHi: sizeHalfSchema,
  PausedSizeLo: sizeHalfSchema,
});

export type Group = z.infer<typeof groupSchema>;

export const groupListSchema = makeRowList(groupSchema);

const historyEntrySchema = jobSchema.extend({
  Name: optionalTextSchema,
  Kind: optionalTextSchema,
  /** Epoch seconds. */
  HistoryTime: optionalPositiveSchema,
  DownloadedSizeHi: sizeHalfSchema,
  DownloadedSizeLo: sizeHalfSchema,
  DeleteStatus: optionalTextSchema,
  ParStatus: optionalTextSchema,
  UnpackStatus: optionalTextSchema,
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historySchema = makeRowList(historyEntrySchema);

/** Speeds are in bytes/s. */
export const statusSchema = z.object({
  DownloadPaused: z.boolean(),
  DownloadRate: optionalPositiveSchema,
  DownloadLimit: optionalPositiveSchema,
  FreeDiskSpaceHi: sizeHalfSchema,
  FreeDiskSpaceLo: sizeHalfSchema,
});

export type Status = z.infer<typeof statusSchema>;
