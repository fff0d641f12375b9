import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, optionalPositiveSchema, optionalTextSchema } from '../../parsing/tolerant-schemas';
import { importRecordSchema } from '../servarr/manual-import';
import { countSchema, fileSchema, libraryEntrySchema, queueRecordSchema, titleSchema } from '../servarr/schemas';

const ratingSchema = makeOptional(z.object({ value: optionalPositiveSchema }));

/** A release date is written as midnight UTC. Parsing it as an instant would move it a day back west of Greenwich. */
const releaseDateSchema = makeOptional(
  z
    .string()
    .transform((timestamp) => timestamp.slice(0, 'YYYY-MM-DD'.length))
    .pipe(z.iso.date()),
);

/** A film from the metadata source. It has an `id` only when it is in the library. */
export const lookupMovieSchema = titleSchema.extend({
  id: optionalPositiveSchema,
  ratings: makeOptional(z.object({ tmdb: ratingSchema, imdb: ratingSchema })),
});
export type LookupMovie = z.infer<typeof lookupMovieSchema>;

const movieSchema = lookupMovieSchema.extend({
  ...libraryEntrySchema.shape,
  hasFile: makeOptional(z.boolean()),
  movieFileId: countSchema,
  isAvailable: makeOptional(z.boolean()),
  sizeOnDisk: countSchema,
});
export type Movie = z.infer<typeof movieSchema>;

export const movieSummarySchema = movieSchema.omit({ overview: true });

export const movieDetailSchema = movieSchema.extend({
  qualityProfileId: optionalPositiveSchema,
  path: optionalTextSchema,
  movieFile: makeOptional(fileSchema),
});
export type MovieDetail = z.infer<typeof movieDetailSchema>;

export const calendarMovieSchema = movieSchema.extend({
  inCinemas: releaseDateSchema,
  digitalRelease: releaseDateSchema,
  physicalRelease: releaseDateSchema,
});
export type CalendarMovie = z.infer<typeof calendarMovieSchema>;

export const movieQueueRecordSchema = queueRecordSchema.extend({ movie: makeOptional(movieSummarySchema) });

export const movieImportRecordSchema = importRecordSchema.extend({ movie: makeOptional(movieSummarySchema) });
