import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  optionalPositiveSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';
import { importRecordSchema } from '../servarr/manual-import';
import {
  countSchema,
  episodeNumberSchema,
  fileSchema,
  libraryEntrySchema,
  queueRecordSchema,
  titleSchema,
} from '../servarr/schemas';

const statisticsSchema = z
  .object({
    /** The episodes that have a file, or that have aired and are monitored. */
    episodeCount: countSchema,
    totalEpisodeCount: countSchema,
    episodeFileCount: countSchema,
    sizeOnDisk: countSchema,
  })
  .catch({ episodeCount: 0, totalEpisodeCount: 0, episodeFileCount: 0, sizeOnDisk: 0 });

const seasonSchema = z.object({ seasonNumber: z.number(), monitored: flagSchema, statistics: statisticsSchema });
export type Season = z.infer<typeof seasonSchema>;

const seriesMetadataSchema = titleSchema.extend({
  tvdbId: optionalPositiveSchema,
  ratings: makeOptional(z.object({ value: optionalPositiveSchema })),
});
export type SeriesMetadata = z.infer<typeof seriesMetadataSchema>;

/** A series from the metadata source. It has an `id` only when it is in the library. */
export const lookupSeriesSchema = seriesMetadataSchema.extend({
  id: optionalPositiveSchema,
  seasons: makeOptionalList(seasonSchema.pick({ seasonNumber: true })),
});
export type LookupSeries = z.infer<typeof lookupSeriesSchema>;

const seriesSchema = seriesMetadataSchema.extend({
  ...libraryEntrySchema.shape,
  status: optionalTextSchema,
  statistics: statisticsSchema,
});
export type Series = z.infer<typeof seriesSchema>;

export const seriesSummarySchema = seriesSchema.omit({ overview: true });

export const seriesDetailSchema = seriesSchema.extend({
  qualityProfileId: optionalPositiveSchema,
  path: optionalTextSchema,
  seasons: makeOptionalList(seasonSchema),
});
export type SeriesDetail = z.infer<typeof seriesDetailSchema>;

export const episodeSchema = episodeNumberSchema.extend({
  id: z.number(),
  title: z.string().catch(''),
  overview: optionalTextSchema,
  airDateUtc: makeOptional(timestampMsSchema),
  monitored: flagSchema,
  hasFile: flagSchema,
  episodeFile: makeOptional(fileSchema),
});
export type Episode = z.infer<typeof episodeSchema>;

export const calendarEpisodeSchema = episodeSchema.extend({ airDateUtc: timestampMsSchema, series: seriesSchema });
export type CalendarEpisode = z.infer<typeof calendarEpisodeSchema>;

export const seriesQueueRecordSchema = queueRecordSchema.extend({ series: makeOptional(seriesSummarySchema) });

export const seriesImportRecordSchema = importRecordSchema.extend({ series: makeOptional(seriesSummarySchema) });
