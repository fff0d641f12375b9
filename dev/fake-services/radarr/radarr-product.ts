import { z } from 'zod';

import { requireFound } from '../http/responses';
import type { ServarrProduct } from '../servarr/servarr-product';
import { getLibraryTitle } from '../servarr/title-settings';
import { createVideoRelease } from '../state/releases';
import { serialiseMovie } from './movie-resources';

const moviesSearchSchema = z.object({ movieIds: z.array(z.int()) });

export const RADARR: ServarrProduct = {
  appName: 'Radarr',
  version: '7.1.0.10712',
  apiKey: 'radarr-api-key',
  mediaType: 'movie',
  resourceName: 'movie',
  serialiseTitle: serialiseMovie,

  serialiseVideoReference: (state, { title }, query) => ({
    movieId: title.libraryEntry?.id,
    movie: query.getBoolean('includeMovie') ? serialiseMovie(state, title) : undefined,
  }),

  serialiseImportMapping: (state, { title }) => ({ movie: serialiseMovie(state, title) }),

  serialiseReleaseMapping: ({ title }) => ({
    movieTitles: [title.name],
    mappedMovieId: title.libraryEntry?.id,
    tmdbId: title.tmdbId,
  }),

  findRelease: (state, query, resolution) => {
    const { videos } = getLibraryTitle(state, 'movie', query.getNumber('movieId'));
    return createVideoRelease(requireFound(videos[0]), resolution);
  },

  searchCommands: {
    MoviesSearch: (state, body) => {
      const titles = moviesSearchSchema.parse(body).movieIds.map((id) => getLibraryTitle(state, 'movie', id));
      return titles.map((title) => ({ title, videos: title.videos }));
    },
  },
};
