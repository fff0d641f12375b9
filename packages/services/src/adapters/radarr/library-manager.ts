import type { LibraryManager, LookupTitle } from '../../model/library-manager';
import type { TitleIdentity } from '../../model/title';
import { createAlertPublisher } from '../servarr/alert-publisher';
import type { ServarrApi } from '../servarr/api';
import { createDiagnostics } from '../servarr/diagnostics';
import { createDownloadOutcomeSource } from '../servarr/download-outcomes';
import { mapHistoryEvents } from '../servarr/history';
import { createSharedMethods, listUnpagedRows, searchReleases, startCommand } from '../servarr/library-manager';
import { formatLookupTerm, requireLookupTitle } from '../servarr/lookup';
import { createManualImporter } from '../servarr/manual-import';
import { listQueueItems } from '../servarr/queue';
import { addMovie, deleteMovie, editMovie, findMovie, listCalendarMovies, listMovieHistory, lookUpMovies } from './api';
import { mapCalendarEntries, mapLookupTitle, mapManagedTitle, mapStoredTitle, mapTitleDetail } from './mapping';
import { movieImportRecordSchema, movieQueueRecordSchema, movieSummarySchema } from './schemas';

async function lookUpTitle(api: ServarrApi, identity: TitleIdentity): Promise<LookupTitle | null> {
  const term = formatLookupTerm(identity, ['tmdb', 'imdb']);
  if (identity.mediaType !== 'movie' || term === undefined) {
    return null;
  }
  const [movie] = await lookUpMovies(api, term);
  return movie ? mapLookupTitle(movie) : null;
}

export function createRadarrLibraryManager(api: ServarrApi): LibraryManager {
  return {
    ...createSharedMethods(api),
    ...createDiagnostics(api),
    ...createAlertPublisher(api),
    ...createDownloadOutcomeSource(api, { includeMovie: true }),
    ...createManualImporter(api, {
      recordSchema: movieImportRecordSchema,
      getTitle: ({ movie }) => movie && mapStoredTitle(api, movie),
      getTargetFields: ({ itemId }) => ({ movieId: Number(itemId) }),
    }),

    listTitles: () =>
      listUnpagedRows(api, {
        // `excludeLocalCovers` spares the server a scan of its cover files; `images` is still returned.
        request: { path: '/movie', query: { excludeLocalCovers: true } },
        rowSchema: movieSummarySchema,
        mapRow: (movie) => mapManagedTitle(api, movie),
      }),

    async findTitle({ mediaType, tmdbId }) {
      if (mediaType !== 'movie' || tmdbId === undefined) {
        return null;
      }
      const movie = await findMovie(api, tmdbId);
      return movie ? mapTitleDetail(api, movie) : null;
    },

    listEpisodes: async () => [],

    listHistory: async ({ itemId }) => mapHistoryEvents(await listMovieHistory(api, itemId)),

    listQueueItems: () =>
      listQueueItems(api, {
        recordSchema: movieQueueRecordSchema,
        query: { includeMovie: true, includeUnknownMovieItems: true },
        getTitle: ({ movie }) => movie && mapStoredTitle(api, movie),
      }),

    async listCalendarEntries(range) {
      const movies = await listCalendarMovies(api, range);
      return movies.flatMap((movie) => mapCalendarEntries(api, movie, range));
    },

    async searchTitles({ query }) {
      const movies = await lookUpMovies(api, query);
      return movies.map(mapLookupTitle);
    },

    lookUpTitle: (identity) => lookUpTitle(api, identity),

    async addTitle(newTitle) {
      const title = requireLookupTitle(await lookUpTitle(api, newTitle));
      return mapTitleDetail(api, await addMovie(api, title, newTitle));
    },

    setMonitored: ({ part, isMonitored }) => editMovie(api, part.itemId, { monitored: isMonitored }),

    setQualityProfile: ({ itemId, qualityProfileId }) => editMovie(api, itemId, { qualityProfileId }),

    startAutomaticSearch: ({ itemId }) => startCommand(api, { name: 'MoviesSearch', movieIds: [Number(itemId)] }),

    listReleases: ({ itemId }) => searchReleases(api, { movieId: itemId }),

    deleteTitle: ({ itemId, shouldDeleteFiles = false }) =>
      deleteMovie(api, itemId, { deleteFiles: shouldDeleteFiles }),
  };
}
