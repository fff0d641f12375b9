import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalNonNegativeSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';
import { countSchema } from '../servarr/schemas';

const protocolSchema = z.enum(['torrent', 'usenet']).catch('torrent');

export const indexerListSchema = makeRowList(
  z.object({ id: z.number(), name: z.string(), enable: flagSchema, protocol: protocolSchema }),
);

export const blockedIndexerListSchema = makeRowList(z.object({ indexerId: z.number() }));

export const statisticsSchema = z.object({
  indexers: makeOptionalList(
    z.object({
      indexerId: z.number(),
      averageResponseTime: countSchema,
      numberOfQueries: countSchema,
      numberOfRssQueries: countSchema,
      numberOfGrabs: countSchema,
    }),
  ),
});

export const validationFailureListSchema = makeOptionalList(z.object({ errorMessage: z.string() }));

export const releaseSchema = z.object({
  guid: z.string(),
  indexerId: z.number(),
  indexer: z.string().catch(''),
  title: z.string(),
  protocol: protocolSchema,
  size: countSchema,
  seeders: optionalNonNegativeSchema,
  publishDate: makeOptional(timestampMsSchema),
  downloadUrl: optionalTextSchema,
  magnetUrl: optionalTextSchema,
});
export type ReleaseResource = z.infer<typeof releaseSchema>;
