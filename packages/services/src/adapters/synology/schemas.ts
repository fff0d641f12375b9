import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  optionalDecimalTextSchema,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

const paddedTextSchema = makeOptional(z.string().trim().min(1));

const apiEntrySchema = z.object({ path: z.string(), maxVersion: z.number() });
export type ApiEntry = z.infer<typeof apiEntrySchema>;

export const apiDirectorySchema = z.object({ 'SYNO.API.Auth': apiEntrySchema }).catchall(apiEntrySchema);
export type ApiDirectory = z.infer<typeof apiDirectorySchema>;

/** The device token is `did` in version 6 of the API and `device_id` in version 7. */
export const loginSchema = z.object({ sid: z.string(), did: optionalTextSchema, device_id: optionalTextSchema });

export const systemInfoSchema = z.object({
  model: z.string(),
  version_string: optionalTextSchema,
  uptime: optionalNonNegativeSchema,
  temperature: optionalPositiveSchema,
});

export const utilisationSchema = z.object({
  cpu: z.object({
    user_load: z.number(),
    system_load: z.number(),
    other_load: z.number(),
    /** The load average times 100. */
    '1min_load': optionalNonNegativeSchema,
  }),
  /** `memory_size` is in KiB. */
  memory: z.object({ memory_size: z.number(), real_usage: z.number() }),
  network: makeOptionalList(z.object({ device: z.string(), rx: z.number(), tx: z.number() })),
});

const volumeSchema = z.object({
  id: z.string(),
  status: z.string(),
  fs_type: optionalTextSchema,
  size: z.object({ total: optionalDecimalTextSchema, used: optionalDecimalTextSchema }),
});
export type Volume = z.infer<typeof volumeSchema>;

const diskSchema = z.object({
  id: z.string(),
  name: optionalTextSchema,
  /** Also names the expansion unit. */
  longName: optionalTextSchema,
  model: paddedTextSchema,
  serial: paddedTextSchema,
  size_total: optionalDecimalTextSchema,
  isSsd: makeOptional(z.boolean()),
  status: z.string().catch('unknown'),
  smart_status: z.string().catch('unknown'),
  temp: optionalPositiveSchema,
  unc: optionalNonNegativeSchema,
  exceed_bad_sector_thr: flagSchema,
  below_remain_life_thr: flagSchema,
});
export type Disk = z.infer<typeof diskSchema>;

export const storageSchema = z.object({ volumes: makeOptionalList(volumeSchema), disks: makeOptionalList(diskSchema) });
