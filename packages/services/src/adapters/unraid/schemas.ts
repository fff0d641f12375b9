import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

/** A BigInt or a capacity, which arrives as a number or as decimal text. */
const quantitySchema = makeOptional(z.union([z.number(), z.string().regex(/^\d+$/).transform(Number)]));

export const errorReplySchema = z.object({
  errors: z.tuple(
    [z.object({ message: z.string(), extensions: makeOptional(z.object({ code: z.string() })) })],
    z.unknown(),
  ),
});

export const identitySchema = z.object({ isSSOEnabled: z.boolean() });

export const versionsSchema = z
  .object({
    info: z.object({ versions: z.object({ core: z.object({ unraid: optionalTextSchema, api: optionalTextSchema }) }) }),
  })
  .transform(({ info }) => info.versions.core);

export const accountSchema = z.object({
  me: z.object({
    roles: makeOptionalList(z.string()),
    permissions: makeOptionalList(z.object({ resource: z.string(), actions: z.array(z.string()) })),
  }),
});

export const systemSchema = z.object({
  info: z.object({
    /** `uptime` is the time of the boot. */
    os: z.object({ hostname: z.string(), uptime: makeOptional(timestampMsSchema) }),
    cpu: z.object({ threads: optionalPositiveSchema }),
  }),
});

export const loadSchema = z.object({
  metrics: z.object({
    cpu: makeOptional(z.object({ percentTotal: z.number() })),
    memory: makeOptional(z.object({ total: z.coerce.number().positive(), available: z.coerce.number() })),
  }),
});

export const networkSchema = z
  .object({
    metrics: z.object({
      network: makeOptionalList(z.object({ name: z.string(), rxSec: z.number(), txSec: z.number() })),
    }),
  })
  .transform(({ metrics }) => metrics.network);

export const cpuTemperatureSchema = z
  .object({
    info: z.object({ cpu: z.object({ packages: z.object({ temp: makeOptionalList(z.number().positive()) }) }) }),
  })
  .transform(({ info }) => info.cpu.packages.temp[0]);

const slotSchema = z.object({
  id: z.string(),
  name: z.string(),
  device: optionalTextSchema,
  size: quantitySchema,
  status: optionalTextSchema,
  rotational: makeOptional(z.boolean()),
  isSpinning: makeOptional(z.boolean()),
  temp: optionalPositiveSchema,
  numErrors: quantitySchema,
  fsType: optionalTextSchema,
  fsSize: quantitySchema,
  fsUsed: quantitySchema,
});
export type Slot = z.infer<typeof slotSchema>;

export const arraySchema = z
  .object({
    array: z.object({
      state: z.string(),
      capacity: z.object({ kilobytes: z.object({ used: quantitySchema, total: quantitySchema }) }),
      parityCheckStatus: makeOptional(z.object({ status: z.string(), progress: z.number() })),
      parities: makeOptionalList(slotSchema),
      disks: makeOptionalList(slotSchema),
      caches: makeOptionalList(slotSchema),
    }),
  })
  .transform(({ array }) => array);
export type DiskArray = z.infer<typeof arraySchema>;

const smartDiskSchema = z.object({
  device: z.string(),
  name: optionalTextSchema,
  serialNum: optionalTextSchema,
  smartStatus: optionalTextSchema,
});
export type SmartDisk = z.infer<typeof smartDiskSchema>;

export const smartSchema = z.object({ disks: makeRowList(smartDiskSchema) });

export const machineListSchema = z
  .object({
    vms: makeOptional(
      z.object({
        domains: makeOptionalList(z.object({ id: z.string(), name: optionalTextSchema, state: z.string() })),
      }),
    ),
  })
  .transform(({ vms }) => vms?.domains ?? []);

function makeContainerList<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .object({ docker: z.object({ containers: makeRowList(rowSchema) }).nullable() })
    .transform(({ docker }) => docker?.containers ?? []);
}

const containerNamesSchema = makeOptionalList(z.string().transform((name) => name.replace(/^\//, '')));

const containerSchema = z.object({
  id: z.string(),
  names: containerNamesSchema,
  image: z.string(),
  state: z.string(),
  status: z.string(),
  labels: makeOptional(z.object({ 'com.docker.compose.project': optionalTextSchema })),
  /** A port that is not published has no `publicPort`, and is left out. */
  ports: makeOptionalList(z.object({ privatePort: z.number(), publicPort: z.number(), type: z.string() })),
});
export type DockerContainer = z.infer<typeof containerSchema>;

export const containerListSchema = makeContainerList(containerSchema);

const updateCandidateSchema = z.object({
  id: z.string(),
  names: containerNamesSchema,
  isUpdateAvailable: makeOptional(z.boolean()),
  mounts: makeOptionalList(z.object({ Name: z.string() })),
  hostConfig: makeOptional(z.object({ networkMode: z.string() })),
});
export type UpdateCandidate = z.infer<typeof updateCandidateSchema>;

export const updateCandidateListSchema = makeContainerList(updateCandidateSchema);

export const logLineListSchema = z
  .object({
    docker: z.object({
      logs: z.object({ lines: makeRowList(z.object({ timestamp: timestampMsSchema, message: z.string() })) }),
    }),
  })
  .transform(({ docker }) => docker.logs.lines);

export const statsMessageSchema = z.object({
  type: z.string(),
  payload: makeOptional(
    z.object({
      data: z.object({
        dockerContainerStats: z.object({ id: z.string(), cpuPercent: z.number(), memUsage: z.string() }),
      }),
    }),
  ),
});
