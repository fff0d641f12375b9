import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import { publishedPortsSchema } from '../container-host/published-ports';

const resourceSchema = z.object({ id: z.string(), name: z.string(), template: flagSchema });

export const versionSchema = z.object({ version: z.string() });

export const serversSchema = makeRowList(resourceSchema.extend({ info: z.object({ state: z.string() }) }));

export const containersSchema = makeRowList(
  z.object({
    name: z.string(),
    id: optionalTextSchema,
    image: z.string().catch(''),
    state: z.string(),
    status: optionalTextSchema,
    ports: publishedPortsSchema,
    volumes: makeOptionalList(z.string()),
    network_mode: optionalTextSchema,
    compose_project: optionalTextSchema,
    stats: makeOptional(z.object({ cpu_perc: z.string(), mem_usage: z.string() })),
  }),
);

export const stacksSchema = makeRowList(
  resourceSchema.extend({
    info: z.object({
      /** A Swarm stack has none, and is left out. */
      server_id: z.string().min(1),
      services: makeOptionalList(z.object({ service: z.string(), update_available: flagSchema })),
    }),
  }),
);

export const stackDetailsSchema = z.object({ config: z.object({ destroy_before_deploy: flagSchema }) });

/** Leaves out a service that has no container. */
export const stackServicesSchema = makeRowList(
  z.object({ service: z.string(), container: z.object({ name: z.string() }) }),
);

export const deploymentsSchema = makeRowList(
  resourceSchema.extend({
    info: z.object({
      server_id: z.string().min(1),
      custom_name: optionalTextSchema,
      update_available: flagSchema,
    }),
  }),
);

export const permissionSchema = z
  .object({ level: z.string(), specific: makeOptionalList(z.string()) })
  .transform(({ level, specific }) => ({
    canExecute: level === 'Execute' || level === 'Write',
    canReadLogs: specific.includes('Logs'),
  }));

export const logSchema = z.object({ stdout: z.string(), stderr: z.string(), success: z.boolean() });

/** Komodo calls the record of an execution an "Update". */
export const executionSchema = z.object({
  _id: z.object({ $oid: z.string() }),
  status: z.string(),
  success: z.boolean(),
});

export type KomodoContainer = z.infer<typeof containersSchema>[number];
export type KomodoStack = z.infer<typeof stacksSchema>[number];
export type Permission = z.infer<typeof permissionSchema>;
