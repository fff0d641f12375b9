import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

/** Booleans arrive as 0 or 1. */
const numericFlagSchema = makeOptional(z.union([z.number(), z.boolean()]).transform(Boolean));

const knownTextSchema = makeOptional(z.string().refine((text) => text !== 'unknown'));

export const realmListSchema = z.array(z.object({ realm: z.string() })).min(1);

export const versionSchema = z.object({ version: z.string() });

/** The privileges on each path. The value is 1 when the privilege propagates to the paths below. */
export const permissionsSchema = z.record(z.string(), z.record(z.string(), numericFlagSchema));
export type Permissions = z.infer<typeof permissionsSchema>;

const usageSchema = z.object({
  status: z.string().catch('unknown'),
  uptime: optionalPositiveSchema,
  cpu: optionalNonNegativeSchema,
  maxcpu: optionalPositiveSchema,
  mem: optionalNonNegativeSchema,
  maxmem: optionalPositiveSchema,
});

export const nodeSchema = usageSchema.extend({ node: z.string() });
export type ClusterNode = z.infer<typeof nodeSchema>;

export const guestSchema = nodeSchema.extend({
  vmid: z.number(),
  type: z.enum(['qemu', 'lxc']),
  name: optionalTextSchema,
  lock: optionalTextSchema,
  template: numericFlagSchema,
});
export type Guest = z.infer<typeof guestSchema>;

export const guestStatusSchema = usageSchema.pick({ status: true, uptime: true });

export const taskSchema = z.object({ status: z.string(), exitstatus: optionalTextSchema });

/** A row for a minute without measurements has only `time`. */
export const metricRowSchema = z.object({
  time: z.number(),
  cpu: z.number(),
  loadavg: optionalNonNegativeSchema,
  memused: optionalNonNegativeSchema,
  memtotal: optionalPositiveSchema,
  netin: optionalNonNegativeSchema,
  netout: optionalNonNegativeSchema,
});
export type MetricRow = z.infer<typeof metricRowSchema>;

export const storageSchema = z.object({
  storage: z.string(),
  type: z.string(),
  active: numericFlagSchema,
  shared: numericFlagSchema,
  used: optionalNonNegativeSchema,
  total: optionalPositiveSchema,
});
export type Storage = z.infer<typeof storageSchema>;

/** `pool` is a ZFS dataset, such as "rpool/data". */
export const zfsStorageSchema = z.object({ storage: z.string(), pool: z.string() });
export type ZfsStorage = z.infer<typeof zfsStorageSchema>;

export const zfsPoolSchema = z.object({
  name: z.string(),
  health: z.string(),
  alloc: optionalNonNegativeSchema,
  size: optionalPositiveSchema,
});
export type ZfsPool = z.infer<typeof zfsPoolSchema>;

export const diskSchema = z.object({
  devpath: z.string(),
  type: optionalTextSchema,
  model: knownTextSchema,
  serial: knownTextSchema,
  size: optionalPositiveSchema,
});
export type Disk = z.infer<typeof diskSchema>;

/** An ATA drive has `attributes`. An NVMe or SAS drive has the output of smartctl as `text`. */
export const smartReportSchema = z.object({
  health: z.string().catch('UNKNOWN'),
  attributes: makeOptionalList(z.object({ id: z.coerce.number(), raw: z.coerce.string() })),
  text: optionalTextSchema,
});
export type SmartReport = z.infer<typeof smartReportSchema>;
