import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

function makePage<Row>(rowSchema: z.ZodType<Row>): z.ZodType<{ data: Row[]; total: number }> {
  return z.object({ data: makeRowList(rowSchema), total: z.number().catch(0) });
}

const languageSchema = z.object({
  code2: z.string(),
  name: z.string(),
  forced: flagSchema,
  hi: flagSchema,
});
export type LanguageResource = z.infer<typeof languageSchema>;

const videoSchema = z.object({ missing_subtitles: makeOptionalList(languageSchema) });

export const statusSchema = z.object({ data: z.object({ bazarr_version: z.string() }) });

const movieSchema = videoSchema.extend({ radarrId: z.number(), title: z.string(), imdbId: optionalTextSchema });
export type MovieResource = z.infer<typeof movieSchema>;
export const moviePageSchema = makePage(movieSchema);

const seriesSchema = z.object({
  sonarrSeriesId: z.number(),
  title: z.string(),
  tvdbId: optionalPositiveSchema,
  imdbId: optionalTextSchema,
});
export type SeriesResource = z.infer<typeof seriesSchema>;
export const seriesPageSchema = makePage(seriesSchema);

const episodeSchema = videoSchema.extend({ sonarrEpisodeId: z.number(), season: z.number(), episode: z.number() });
export type EpisodeResource = z.infer<typeof episodeSchema>;
export const episodePageSchema = makePage(episodeSchema);

export const wantedEpisodePageSchema = makePage(
  videoSchema
    .extend({
      sonarrSeriesId: z.number(),
      sonarrEpisodeId: z.number(),
      seriesTitle: z.string(),
      episode_number: z.string().regex(/^\d+x\d+$/),
    })
    .transform((row) => {
      const [season = 0, episode = 0] = row.episode_number.split('x').map(Number);
      return { ...row, season, episode, series: { sonarrSeriesId: row.sonarrSeriesId, title: row.seriesTitle } };
    }),
);
