import { z } from '@media-control/tree-shaken/zod';

import { makeOptionalList, optionalPositiveSchema } from '../../parsing/tolerant-schemas';
import { userListSchema } from '../media-browser/schemas';

// Jellyfin 10 answers the same route, and names itself in ProductName.
export const publicSystemInfoSchema = z.object({
  Id: z.string().min(1),
  Version: z.string(),
  ProductName: z.string().includes('Emby').optional(),
});

export const userPageSchema = z.object({ Items: userListSchema });

export const chapteredItemSchema = z.object({
  RunTimeTicks: optionalPositiveSchema,
  Chapters: makeOptionalList(z.object({ MarkerType: z.string(), StartPositionTicks: z.number() })),
});

export type ChapteredItem = z.infer<typeof chapteredItemSchema>;
