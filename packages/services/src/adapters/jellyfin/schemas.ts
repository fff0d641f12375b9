import { z } from '@media-control/tree-shaken/zod';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { makeRowList } from '../../parsing/tolerant-schemas';

// During start-up the keys are in camelCase. Emby has the same route, without ProductName.
export const publicSystemInfoSchema = z
  .record(z.string(), z.unknown())
  .transform((info): unknown => mapKeys(info, (_, key) => upperFirst(key)))
  .pipe(z.object({ Id: z.string().min(1), ProductName: z.string().includes('Jellyfin') }));

/** Leaves out recaps, previews and commercials. */
export const mediaSegmentPageSchema = z.object({
  Items: makeRowList(z.object({ Type: z.enum(['Intro', 'Outro']), StartTicks: z.number(), EndTicks: z.number() })),
});

export const quickConnectResultSchema = z.object({ Code: z.string(), Secret: z.string(), Authenticated: z.boolean() });
