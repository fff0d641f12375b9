import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  optionalNonNegativeSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

export const envelopeSchema = z.object({
  status: z.enum(['ok', 'error', 'invalid-token', '2fa-required']),
  errorMessage: optionalTextSchema,
});

export const sessionSchema = z.object({ info: makeOptional(z.object({ version: optionalTextSchema })) });

export const settingsSchema = z.object({
  response: z.object({ enableBlocking: z.boolean(), temporaryDisableBlockingTill: makeOptional(timestampMsSchema) }),
});

const topListSchema = makeOptionalList(z.object({ name: z.string(), hits: z.number() }));

export const dashboardSchema = z.object({
  response: z.object({
    stats: z.object({
      totalQueries: z.number(),
      totalBlocked: z.number(),
      totalClients: optionalNonNegativeSchema,
      blockListZones: optionalNonNegativeSchema,
    }),
    mainChartData: z.object({
      /** The end of each bucket. */
      labels: z.array(timestampMsSchema).catch([]),
      datasets: makeOptionalList(z.object({ label: z.string(), data: z.array(z.number()) })),
    }),
    topDomains: topListSchema,
    topBlockedDomains: topListSchema,
  }),
});

export type Dashboard = z.infer<typeof dashboardSchema>['response'];
