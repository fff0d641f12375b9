import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import { publishedPortsSchema } from '../container-host/published-ports';

const minorVersionSchema = z
  .string()
  .regex(/^1\.\d+$/)
  .transform((version) => Number(version.slice(2)));

const labelsSchema = z.record(z.string(), z.string()).catch({});
const containerNameSchema = z.string().transform((name) => name.replace(/^\//, ''));

export const versionSchema = z
  .object({ Version: z.string(), ApiVersion: minorVersionSchema, MinAPIVersion: minorVersionSchema.catch(0) })
  .transform((body) => ({
    version: body.Version,
    maxMinorVersion: body.ApiVersion,
    minMinorVersion: body.MinAPIVersion,
  }));

export const containerSummariesSchema = makeRowList(
  z.object({
    Id: z.string(),
    Names: makeOptionalList(containerNameSchema),
    Image: z.string(),
    State: z.string(),
    Status: optionalTextSchema,
    Labels: labelsSchema,
    Ports: publishedPortsSchema,
    HostConfig: makeOptional(z.object({ NetworkMode: z.string() })),
  }),
);

export const containerDetailsSchema = z.object({
  Id: z.string(),
  Name: containerNameSchema,
  /** The image id. */
  Image: z.string(),
  State: z.object({ Paused: flagSchema, OOMKilled: flagSchema }),
  Config: z.object({ Image: z.string(), Tty: flagSchema, Labels: labelsSchema }),
  HostConfig: z.object({
    AutoRemove: flagSchema,
    Binds: makeOptionalList(z.string()),
    Mounts: makeOptionalList(z.object({ Source: z.string() })),
  }),
  Mounts: makeOptionalList(z.object({ Type: z.string(), Name: optionalTextSchema })),
});

export const statsSchema = z.object({
  cpu_stats: z.object({
    cpu_usage: z.object({ total_usage: z.number(), percpu_usage: makeOptional(z.array(z.number())) }),
    system_cpu_usage: z.number().catch(0),
    online_cpus: optionalPositiveSchema,
  }),
  memory_stats: z.object({
    usage: optionalPositiveSchema,
    limit: optionalPositiveSchema,
    stats: z.record(z.string(), z.number()).catch({}),
  }),
});

export const imageSchema = z.object({ RepoDigests: makeOptionalList(z.string()) });

export const distributionSchema = z.object({ Descriptor: z.object({ digest: z.string() }) });

export type EngineVersion = z.infer<typeof versionSchema>;
export type ContainerSummary = z.infer<typeof containerSummariesSchema>[number];
export type ContainerDetails = z.infer<typeof containerDetailsSchema>;
export type StatsSample = z.infer<typeof statsSchema>;
