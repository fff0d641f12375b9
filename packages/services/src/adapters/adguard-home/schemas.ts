import { z } from '@media-control/tree-shaken/zod';

import { makeOptionalList, optionalPositiveSchema } from '../../parsing/tolerant-schemas';

export const statusSchema = z.object({
  version: z.string(),
  protection_enabled: z.boolean(),
  /** In milliseconds. */
  protection_disabled_duration: optionalPositiveSchema,
});

/** Each entry has one property: a domain, with its count. */
const topListSchema = makeOptionalList(z.record(z.string(), z.number()));

export const statsSchema = z.object({
  time_units: z.enum(['hours', 'days']),
  num_dns_queries: z.number(),
  num_blocked_filtering: z.number(),
  /** In seconds. */
  avg_processing_time: optionalPositiveSchema,
  /** One count for each time unit. The last is the current one. */
  dns_queries: makeOptionalList(z.number()),
  blocked_filtering: makeOptionalList(z.number()),
  top_queried_domains: topListSchema,
  top_blocked_domains: topListSchema,
});

export type Stats = z.infer<typeof statsSchema>;
