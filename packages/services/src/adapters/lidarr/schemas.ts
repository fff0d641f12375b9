import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import { countSchema, queueRecordSchema } from '../servarr/schemas';

/** Maps Lidarr's own states to those of Radarr and Sonarr. */
const STATE_ALIASES = new Map<unknown, string>([
  ['downloadFailed', 'failed'],
  ['downloadFailedPending', 'failedPending'],
  ['importFailed', 'importBlocked'],
]);

const imageListSchema = makeOptionalList(
  z.object({ coverType: z.string(), extension: z.string().min(1).catch('.jpg') }),
);

export const musicRootFolderListSchema = makeRowList(
  z.object({
    path: z.string(),
    freeSpace: makeOptional(z.number()),
    defaultQualityProfileId: z.number(),
    defaultMetadataProfileId: z.number(),
    defaultTags: makeOptionalList(z.number()),
  }),
);

export const lookupArtistSchema = z.object({
  foreignArtistId: z.string(),
  artistName: z.string(),
  disambiguation: optionalTextSchema,
  genres: makeOptionalList(z.string()),
  remotePoster: optionalTextSchema,
});
export type LookupArtistResource = z.infer<typeof lookupArtistSchema>;

export const artistSchema = lookupArtistSchema.extend({
  id: z.number(),
  monitored: flagSchema,
  images: imageListSchema,
  statistics: makeOptional(
    z.object({
      albumCount: countSchema,
      trackCount: countSchema,
      trackFileCount: countSchema,
      sizeOnDisk: countSchema,
    }),
  ),
});
export type ArtistResource = z.infer<typeof artistSchema>;

const embeddedArtistSchema = makeOptional(z.object({ artistName: z.string() }));

export const albumSchema = z.object({
  id: z.number(),
  artistId: z.number(),
  artist: embeddedArtistSchema,
  title: z.string(),
  releaseDate: optionalTextSchema,
  monitored: flagSchema,
  images: imageListSchema,
  statistics: makeOptional(z.object({ totalTrackCount: countSchema, trackFileCount: countSchema })),
});
export type AlbumResource = z.infer<typeof albumSchema>;

export const albumQueueRecordSchema = queueRecordSchema.extend({
  artist: embeddedArtistSchema,
  album: makeOptional(albumSchema),
  trackedDownloadState: makeOptional(
    z.preprocess((state) => STATE_ALIASES.get(state) ?? state, queueRecordSchema.shape.trackedDownloadState),
  ),
});
