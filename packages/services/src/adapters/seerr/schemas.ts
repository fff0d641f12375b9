import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

const mediaTypeSchema = z.enum(['movie', 'tv']);

// The status enums start at 1, so 0 matches none of their values.
const statusCodeSchema = z.number().catch(0);

export const errorBodySchema = z.object({ message: z.string() });

export const versionSchema = z.object({ version: z.string() });

export const publicSettingsSchema = z.object({
  initialized: z.boolean(),
  plexClientIdentifier: optionalTextSchema,
  vapidPublic: optionalTextSchema,
  movie4kEnabled: flagSchema,
  series4kEnabled: flagSchema,
});

export const currentUserSchema = z.object({ id: z.number(), permissions: z.number().catch(0) });

const mediaStatusesSchema = z.object({ status: statusCodeSchema, status4k: statusCodeSchema });

const mediaSchema = mediaStatusesSchema.extend({
  seasons: makeOptionalList(mediaStatusesSchema.extend({ seasonNumber: z.number() })),
});

const requestSchema = z.object({
  id: z.number(),
  status: statusCodeSchema,
  is4k: flagSchema,
  createdAt: timestampMsSchema,
  serverId: makeOptional(z.number()),
  requestedBy: makeOptional(
    z.object({ id: z.number(), displayName: optionalTextSchema, username: optionalTextSchema }),
  ),
  seasons: makeOptionalList(z.object({ seasonNumber: z.number(), status: statusCodeSchema })),
});

export const requestWithMediaSchema = requestSchema.extend({
  type: mediaTypeSchema,
  media: mediaSchema.extend({ tmdbId: z.number() }),
});

export const requestPageSchema = z.object({
  pageInfo: z.object({ results: z.number() }),
  results: makeRowList(requestWithMediaSchema),
});

export const requestCountSchema = z.object({ pending: z.number() });

/** A film has `title` and `releaseDate`; a series has `name` and `firstAirDate`. */
const titleSchema = z.object({
  id: z.number(),
  title: optionalTextSchema,
  name: optionalTextSchema,
  releaseDate: makeOptional(z.iso.date()),
  firstAirDate: makeOptional(z.iso.date()),
  overview: optionalTextSchema,
  voteAverage: optionalPositiveSchema,
  posterPath: optionalTextSchema,
  backdropPath: optionalTextSchema,
  mediaInfo: makeOptional(mediaStatusesSchema),
});

/** Leaves out people and collections, which have other media types. */
export const titlePageSchema = z.object({
  totalPages: z.number().catch(0),
  results: makeRowList(titleSchema.extend({ mediaType: mediaTypeSchema }).refine((row) => row.title ?? row.name)),
});

const personSchema = z.object({
  name: z.string(),
  character: optionalTextSchema,
  job: optionalTextSchema,
  profilePath: optionalTextSchema,
});

const countryReleasesSchema = z.object({
  iso_3166_1: z.string(),
  release_dates: makeOptionalList(z.object({ certification: z.string().min(1) })),
});

const countryRatingSchema = z.object({ iso_3166_1: z.string(), rating: optionalTextSchema });

export const titleDetailSchema = titleSchema.extend({
  tagline: optionalTextSchema,
  originalLanguage: optionalTextSchema,
  runtime: optionalPositiveSchema,
  episodeRunTime: makeOptionalList(z.number().positive()),
  genres: makeOptionalList(z.object({ id: z.number(), name: z.string() })),
  keywords: makeOptionalList(z.object({ id: z.number() })),
  externalIds: makeOptional(z.object({ tvdbId: optionalPositiveSchema, imdbId: optionalTextSchema })),
  credits: makeOptional(z.object({ cast: makeOptionalList(personSchema), crew: makeOptionalList(personSchema) })),
  releases: makeOptional(z.object({ results: makeRowList(countryReleasesSchema) })),
  contentRatings: makeOptional(z.object({ results: makeRowList(countryRatingSchema) })),
  seasons: makeOptionalList(z.object({ seasonNumber: z.number(), episodeCount: z.number() })),
  mediaInfo: makeOptional(mediaSchema.extend({ requests: makeOptionalList(requestSchema) })),
});

export const serverListSchema = makeRowList(
  z.object({
    id: z.number(),
    name: z.string(),
    is4k: flagSchema,
    isDefault: flagSchema,
    activeProfileId: makeOptional(z.number()),
  }),
);

export const serverDetailSchema = z.object({
  profiles: makeOptionalList(z.object({ id: z.number(), name: z.string() })),
});

export type PublicSettings = z.infer<typeof publicSettingsSchema>;
export type CurrentUser = z.infer<typeof currentUserSchema>;
export type MediaStatuses = z.infer<typeof mediaStatusesSchema>;
export type SeerrMedia = z.infer<typeof mediaSchema>;
export type SeerrRequest = z.infer<typeof requestSchema>;
export type SeerrRequestWithMedia = z.infer<typeof requestWithMediaSchema>;
export type SeerrTitle = z.infer<typeof titleSchema>;
export type SeerrPerson = z.infer<typeof personSchema>;
export type SeerrTitleDetail = z.infer<typeof titleDetailSchema>;
