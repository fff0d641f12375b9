import { type DockerApi, getContainerPath } from '@media-control/services/adapters/docker/api';
import { z } from '@media-control/tree-shaken/zod';

// An update copies these objects, so unknown fields are kept and a mismatch fails instead of falling back to a default.

/** The Engine writes an empty list as null, or leaves it out. */
function makeNullishList<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

function makeNullishRecord<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Record<string, Value>> {
  return z
    .record(z.string(), valueSchema)
    .nullish()
    .transform((record) => record ?? {});
}

const imageConfigSchema = z.looseObject({
  Env: makeNullishList(z.string()),
  Cmd: makeNullishList(z.string()),
  Entrypoint: makeNullishList(z.string()),
  Labels: makeNullishRecord(z.string()),
  Volumes: makeNullishRecord(z.unknown()),
  ExposedPorts: makeNullishRecord(z.unknown()),
});

const endpointSchema = z.object({
  NetworkID: z.string().optional(),
  IPAddress: z.string().optional(),
  MacAddress: z.string().optional(),
  Aliases: makeNullishList(z.string()),
  IPAMConfig: z.unknown().optional(),
  Links: z.unknown().optional(),
  DriverOpts: z.unknown().optional(),
  GwPriority: z.number().optional(),
});

export const containerInspectionSchema = z.object({
  Id: z.string(),
  Name: z.string().transform((name) => name.replace(/^\//, '')),
  /** The image id. */
  Image: z.string(),
  RestartCount: z.number().default(0),
  State: z.object({
    Status: z.string().optional(),
    Running: z.boolean(),
    Restarting: z.boolean(),
    ExitCode: z.number(),
    Health: z.object({ Status: z.string() }).nullish(),
  }),
  Config: imageConfigSchema.extend({ Image: z.string(), Hostname: z.string().optional() }),
  HostConfig: z.looseObject({
    NetworkMode: z.string().default('default'),
    UTSMode: z.string().optional(),
    Binds: makeNullishList(z.string()),
    Mounts: makeNullishList(z.looseObject({ Type: z.string(), Source: z.string().optional(), Target: z.string() })),
    PortBindings: makeNullishRecord(z.unknown()),
  }),
  Mounts: makeNullishList(
    z.object({ Type: z.string(), Name: z.string().optional(), Destination: z.string(), RW: z.boolean().default(true) }),
  ),
  NetworkSettings: z.object({ Networks: makeNullishRecord(endpointSchema) }),
});

export const imageInspectionSchema = z.object({
  Id: z.string(),
  RepoDigests: makeNullishList(z.string()),
  Config: z.preprocess((config) => config ?? {}, imageConfigSchema),
});

export type ContainerInspection = z.infer<typeof containerInspectionSchema>;
export type ImageInspection = z.infer<typeof imageInspectionSchema>;
export type Endpoint = z.infer<typeof endpointSchema>;

export function inspectContainer(api: DockerApi, containerId: string): Promise<ContainerInspection> {
  return api.requestJson(containerInspectionSchema, { path: `${getContainerPath(containerId)}/json` });
}

export function inspectImage(api: DockerApi, idOrReference: string): Promise<ImageInspection> {
  return api.requestJson(imageInspectionSchema, { path: `/images/${idOrReference}/json` });
}

/** The Engine uses this prefix as a container's default host name and as a network alias. */
export function getShortId(containerId: string): string {
  return containerId.slice(0, 12);
}
