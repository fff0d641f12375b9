import { sortBy } from 'es-toolkit/array/sortBy';

import type { LibraryManager, LookupTitle } from '../../model/library-manager';
import type { TitleIdentity } from '../../model/title';
import { createAlertPublisher } from '../servarr/alert-publisher';
import type { ServarrApi } from '../servarr/api';
import { createDiagnostics } from '../servarr/diagnostics';
import { createDownloadOutcomeSource } from '../servarr/download-outcomes';
import { mapHistoryEvents } from '../servarr/history';
import { createSharedMethods, listUnpagedRows } from '../servarr/library-manager';
import { formatLookupTerm, requireLookupTitle } from '../servarr/lookup';
import { createManualImporter } from '../servarr/manual-import';
import { listQueueItems } from '../servarr/queue';
import {
  addSeries,
  deleteSeries,
  editSeries,
  findSeries,
  listCalendarEpisodes,
  listSeriesHistory,
  lookUpSeries,
} from './api';
import {
  mapCalendarEntry,
  mapEpisode,
  mapLookupTitle,
  mapManagedTitle,
  mapStoredTitle,
  mapTitleDetail,
} from './mapping';
import { setPartMonitored } from './monitoring';
import { listPartReleases, startPartSearch } from './release-search';
import { episodeSchema, seriesImportRecordSchema, seriesQueueRecordSchema, seriesSummarySchema } from './schemas';

async function lookUpTitle(api: ServarrApi, identity: TitleIdentity): Promise<LookupTitle | null> {
  const term = formatLookupTerm(identity, ['tvdb', 'tmdb', 'imdb']);
  if (identity.mediaType !== 'tv' || term === undefined) {
    return null;
  }
  const [series] = await lookUpSeries(api, term);
  return series ? mapLookupTitle(series) : null;
}

export function createSonarrLibraryManager(api: ServarrApi): LibraryManager {
  return {
    ...createSharedMethods(api),
    ...createDiagnostics(api),
    ...createAlertPublisher(api),
    ...createDownloadOutcomeSource(api, { includeSeries: true, includeEpisode: true }),
    ...createManualImporter(api, {
      recordSchema: seriesImportRecordSchema,
      getTitle: ({ series }) => series && mapStoredTitle(api, series),
      getTargetFields: ({ itemId, episodeIds }) => ({ seriesId: Number(itemId), episodeIds: episodeIds.map(Number) }),
    }),

    listTitles: () =>
      listUnpagedRows(api, {
        request: { path: '/series' },
        rowSchema: seriesSummarySchema,
        mapRow: (series) => mapManagedTitle(api, series),
      }),

    async findTitle({ mediaType, tvdbId }) {
      if (mediaType !== 'tv' || tvdbId === undefined) {
        return null;
      }
      const series = await findSeries(api, tvdbId);
      return series ? mapTitleDetail(api, series) : null;
    },

    async listEpisodes({ itemId }) {
      const episodes = await listUnpagedRows(api, {
        request: { path: '/episode', query: { seriesId: itemId, includeEpisodeFile: true } },
        rowSchema: episodeSchema,
        mapRow: mapEpisode,
      });
      return sortBy(episodes, ['seasonNumber', 'episodeNumber']);
    },

    listHistory: async ({ itemId }) => mapHistoryEvents(await listSeriesHistory(api, itemId)),

    listQueueItems: () =>
      listQueueItems(api, {
        recordSchema: seriesQueueRecordSchema,
        query: { includeSeries: true, includeEpisode: true, includeUnknownSeriesItems: true },
        getTitle: ({ series }) => series && mapStoredTitle(api, series),
      }),

    async listCalendarEntries(range) {
      const episodes = await listCalendarEpisodes(api, range);
      return episodes.map((episode) => mapCalendarEntry(api, episode));
    },

    async searchTitles({ query }) {
      const seriesList = await lookUpSeries(api, query);
      return seriesList.map(mapLookupTitle);
    },

    lookUpTitle: (identity) => lookUpTitle(api, identity),

    async addTitle(newTitle) {
      const title = requireLookupTitle(await lookUpTitle(api, newTitle));
      return mapTitleDetail(api, await addSeries(api, title, newTitle));
    },

    setMonitored: ({ part, isMonitored }) => setPartMonitored(api, part, isMonitored),

    setQualityProfile: ({ itemId, qualityProfileId }) => editSeries(api, itemId, { qualityProfileId }),

    startAutomaticSearch: (part) => startPartSearch(api, part),

    listReleases: (part) => listPartReleases(api, part),

    deleteTitle: ({ itemId, shouldDeleteFiles = false }) =>
      deleteSeries(api, itemId, { deleteFiles: shouldDeleteFiles }),
  };
}
