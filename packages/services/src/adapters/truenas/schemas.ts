import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

export const apiVersionListSchema = z.array(z.string().regex(/^v\d/)).min(1);

const faultSchema = z.object({
  code: z.number(),
  data: makeOptional(z.object({ errname: optionalTextSchema, reason: optionalTextSchema })),
});
export type Fault = z.infer<typeof faultSchema>;

/** A reply has `id`, and a `collection_update` notification has `params`. */
export const messageSchema = z.object({
  id: makeOptional(z.number()),
  result: z.unknown().optional(),
  error: makeOptional(faultSchema),
  method: optionalTextSchema,
  params: makeOptional(z.object({ collection: z.string(), fields: z.unknown().optional() })),
});
export type Message = z.infer<typeof messageSchema>;

export const loginSchema = z.object({ response_type: z.string() });

export const accountSchema = z.object({ privilege: z.object({ roles: z.array(z.string()) }) });

export const systemInfoSchema = z.object({
  version: z.string(),
  hostname: z.string(),
  physmem: optionalPositiveSchema,
  cores: optionalPositiveSchema,
  loadavg: makeOptionalList(z.number()),
  uptime_seconds: optionalNonNegativeSchema,
});

export const realtimeSchema = z.object({
  cpu: makeOptional(z.object({ cpu: z.object({ usage: z.number(), temp: optionalPositiveSchema }) })),
  memory: makeOptional(
    z.object({
      physical_memory_total: z.number().positive(),
      physical_memory_available: z.number(),
      arc_size: z.number().catch(0),
    }),
  ),
  interfaces: makeOptional(
    z.record(z.string(), z.object({ received_bytes_rate: z.number().catch(0), sent_bytes_rate: z.number().catch(0) })),
  ),
});
export type Realtime = z.infer<typeof realtimeSchema>;

export const jobListSchema = z.tuple([z.object({ state: z.string(), error: optionalTextSchema })]);

export const machineSchema = z.object({
  id: z.number(),
  name: z.string(),
  /** Sockets. */
  vcpus: optionalPositiveSchema,
  cores: z.number().catch(1),
  threads: z.number().catch(1),
  /** MiB. */
  memory: optionalPositiveSchema,
  shutdown_timeout: z.number().catch(90),
  status: z.object({ state: z.string() }),
});
export type Machine = z.infer<typeof machineSchema>;

export interface Vdev {
  type?: string;
  status?: string;
  /** The device name of a leaf. */
  disk?: string;
  stats?: { read_errors: number; write_errors: number; checksum_errors: number };
  children: Vdev[];
}

const vdevSchema: z.ZodType<Vdev> = z.object({
  type: optionalTextSchema,
  status: optionalTextSchema,
  disk: optionalTextSchema,
  stats: makeOptional(z.object({ read_errors: z.number(), write_errors: z.number(), checksum_errors: z.number() })),
  children: makeOptionalList(z.lazy(() => vdevSchema)),
});

export const poolSchema = z.object({
  name: z.string(),
  status: z.string(),
  healthy: makeOptional(z.boolean()),
  size: optionalPositiveSchema,
  allocated: optionalNonNegativeSchema,
  scan: makeOptional(z.object({ function: z.string(), state: z.string(), percentage: z.number() })),
  topology: makeOptional(z.record(z.string(), makeOptionalList(vdevSchema))),
});
export type ZfsPool = z.infer<typeof poolSchema>;

const sizePropertySchema = z.object({ parsed: z.number() }).transform(({ parsed }) => parsed);

export const datasetSchema = z.object({ id: z.string(), used: sizePropertySchema, available: sizePropertySchema });
export type Dataset = z.infer<typeof datasetSchema>;

export const diskSchema = z.object({
  identifier: optionalTextSchema,
  name: z.string(),
  serial: optionalTextSchema,
  model: optionalTextSchema,
  size: optionalPositiveSchema,
  type: optionalTextSchema,
  /** Minutes until standby, or "ALWAYS ON". */
  hddstandby: optionalTextSchema,
  /** An APM level, or "DISABLED". */
  advpowermgmt: optionalTextSchema,
});
export type Disk = z.infer<typeof diskSchema>;

export const temperaturesSchema = z.record(z.string(), optionalPositiveSchema);
export type Temperatures = z.infer<typeof temperaturesSchema>;

export const alertSchema = z.object({ klass: z.string(), formatted: z.string() });
export type Alert = z.infer<typeof alertSchema>;
