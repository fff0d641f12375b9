import { z } from 'zod';

import type { ServarrProduct } from '../servarr/servarr-product';
import { getLibraryTitle } from '../servarr/title-settings';
import { listLibraryTitles } from '../state/library';
import { createSeasonRelease, createVideoRelease } from '../state/releases';
import { listSeasonNumbers, listSeasonVideos } from '../state/title';
import { getEpisode } from './episodes';
import { serialiseEpisode, serialiseSeries } from './series-resources';

const seriesSearchSchema = z.object({ seriesId: z.int() });
const seasonSearchSchema = seriesSearchSchema.extend({ seasonNumber: z.int() });
const episodeSearchSchema = z.object({ episodeIds: z.array(z.int()) });

export const SONARR: ServarrProduct = {
  appName: 'Sonarr',
  version: '4.0.20.3012',
  apiKey: 'sonarr-api-key',
  mediaType: 'tv',
  resourceName: 'series',
  serialiseTitle: serialiseSeries,

  serialiseVideoReference: (state, video, query) => ({
    seriesId: video.title.libraryEntry?.id,
    episodeId: video.id,
    series: query.getBoolean('includeSeries') ? serialiseSeries(state, video.title) : undefined,
    episode: query.getBoolean('includeEpisode') ? serialiseEpisode(video) : undefined,
  }),

  serialiseImportMapping: (state, video) => ({
    series: serialiseSeries(state, video.title),
    seasonNumber: video.episode?.seasonNumber,
    episodes: [serialiseEpisode(video)],
    releaseType: 'singleEpisode',
  }),

  serialiseReleaseMapping: ({ title, videos }) => ({
    seriesTitle: title.name,
    mappedSeriesId: title.libraryEntry?.id,
    tvdbId: title.tvdbId,
    fullSeason: videos.length > 1,
    seasonNumber: listSeasonNumbers(videos)[0],
    mappedEpisodeNumbers: videos.map(({ episode }) => episode?.episodeNumber),
  }),

  findRelease: (state, query, resolution) => {
    const episodeId = query.getNumber('episodeId');
    if (episodeId !== undefined) {
      return createVideoRelease(getEpisode(state, episodeId), resolution);
    }

    const title = getLibraryTitle(state, 'tv', query.getNumber('seriesId'));
    return createSeasonRelease(title, query.getNumber('seasonNumber') ?? 0, resolution);
  },

  searchCommands: {
    SeriesSearch: (state, body) => {
      const title = getLibraryTitle(state, 'tv', seriesSearchSchema.parse(body).seriesId);
      return [{ title, videos: title.videos.filter((video) => video.isMonitored) }];
    },
    SeasonSearch: (state, body) => {
      const { seriesId, seasonNumber } = seasonSearchSchema.parse(body);
      const title = getLibraryTitle(state, 'tv', seriesId);
      return [{ title, videos: listSeasonVideos(title, seasonNumber) }];
    },
    EpisodeSearch: (state, body) => {
      const { episodeIds } = episodeSearchSchema.parse(body);
      return listLibraryTitles(state, 'tv').map((title) => ({
        title,
        videos: title.videos.filter(({ id }) => episodeIds.includes(id)),
      }));
    },
  },
};
