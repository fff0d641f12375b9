import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, makeRowList, optionalTextSchema } from '../../parsing/tolerant-schemas';

export const statusSchema = z.object({ Version: z.string(), InstanceID: z.string() });

export const endpointsSchema = makeRowList(
  z.object({ Id: z.number(), Name: optionalTextSchema, Type: z.number(), Status: makeOptional(z.number()) }),
);

export const userSchema = z.object({
  Role: z.number(),
  /** By environment id. Only the Business Edition fills it. */
  EndpointAuthorizations: z.record(z.string(), z.record(z.string(), z.boolean())).catch({}),
});

export type PortainerUser = z.infer<typeof userSchema>;
