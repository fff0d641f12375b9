import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, makeRowList, optionalPositiveSchema, optionalTextSchema } from '../../parsing/tolerant-schemas';

export const versionSchema = z.object({ major: z.number(), minor: z.number(), patch: z.number() });
export type ServerVersion = z.infer<typeof versionSchema>;

const assetSchema = z.object({
  id: z.string(),
  type: z.enum(['IMAGE', 'VIDEO']),
  // The video half of a live photo is `hidden`, and so does not match.
  visibility: z.enum(['timeline', 'archive']),
  originalFileName: z.string(),
  /** The camera's clock, written as if it were UTC. */
  localDateTime: z.iso.datetime({ offset: true }),
  width: optionalPositiveSchema,
  height: optionalPositiveSchema,
  exifInfo: makeOptional(z.object({ city: optionalTextSchema })),
});
export type Asset = z.infer<typeof assetSchema>;

export const searchResultSchema = z.object({
  assets: z.object({ items: makeRowList(assetSchema), nextCursor: optionalTextSchema, nextPage: optionalTextSchema }),
});

const albumSchema = z.object({
  id: z.string(),
  albumName: z.string(),
  assetCount: z.number(),
  albumThumbnailAssetId: optionalTextSchema,
});
export type Album = z.infer<typeof albumSchema>;

export const albumListSchema = makeRowList(albumSchema);

export const statisticsSchema = z.object({ images: z.number(), videos: z.number() });

export const storageSchema = z.object({ diskUseRaw: z.number(), diskSizeRaw: z.number().positive() });
