import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeRowList,
  optionalNonNegativeSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

export const loginInfoSchema = z.object({ dns: z.boolean(), https_port: z.number() });

export const loginSchema = z.object({ session: z.object({ valid: z.literal(true), sid: z.string().nullable() }) });

export const versionSchema = z.object({
  version: z.object({ core: makeOptional(z.object({ local: z.object({ version: optionalTextSchema }) })) }),
});

export const blockingSchema = z.object({ blocking: z.string(), timer: optionalNonNegativeSchema });

export const summarySchema = z.object({
  queries: z.object({ total: z.number(), blocked: z.number() }),
  clients: z.object({ active: optionalNonNegativeSchema }),
  gravity: z.object({ domains_being_blocked: optionalNonNegativeSchema }),
});

export const historySchema = z.object({
  history: makeRowList(z.object({ timestamp: z.number(), total: z.number(), blocked: z.number() })),
});

export const topDomainsSchema = z.object({ domains: makeRowList(z.object({ domain: z.string(), count: z.number() })) });
