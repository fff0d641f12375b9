import type {
  CalendarEntry,
  LookupTitle,
  ManagedEpisode,
  ManagedSeason,
  ManagedTitle,
  ManagedTitleDetail,
} from '../../model/library-manager';
import { SPECIALS_SEASON_NUMBER, type StoredTitle, type Title } from '../../model/title';
import type { ServarrApi } from '../servarr/api';
import { getPublicImage } from '../servarr/images';
import { mapLibraryFields, mapMediaFile, mapTitleFields } from '../servarr/mapping';
import type { CalendarEpisode, Episode, LookupSeries, Season, Series, SeriesDetail, SeriesMetadata } from './schemas';

function getFileStatus({ status, statistics }: Series): ManagedTitle['fileStatus'] {
  const { episodeCount, episodeFileCount } = statistics;
  if (episodeFileCount > 0) {
    return episodeFileCount < episodeCount ? 'partial' : 'complete';
  }
  // `episodeCount` is also 0 for a series that has aired but is not monitored.
  return status === 'upcoming' && episodeCount === 0 ? 'unreleased' : 'missing';
}

function mapTitle(series: SeriesMetadata): Title {
  return { ...mapTitleFields(series), mediaType: 'tv', tvdbId: series.tvdbId, rating: series.ratings?.value };
}

function mapSeason({ seasonNumber, monitored, statistics }: Season): ManagedSeason {
  return {
    seasonNumber,
    isMonitored: monitored,
    episodeCount: statistics.totalEpisodeCount,
    fileCount: statistics.episodeFileCount,
    sizeBytes: statistics.sizeOnDisk,
  };
}

export function mapLookupTitle(series: LookupSeries): LookupTitle {
  return {
    ...mapTitle(series),
    poster: getPublicImage(series, 'poster'),
    backdrop: getPublicImage(series, 'fanart'),
    isAdded: series.id !== undefined,
    seasonNumbers: series.seasons
      .map(({ seasonNumber }) => seasonNumber)
      .filter((seasonNumber) => seasonNumber !== SPECIALS_SEASON_NUMBER),
  };
}

export function mapStoredTitle(api: ServarrApi, series: Series): StoredTitle {
  return { ...mapTitle(series), ...mapLibraryFields(api, series) };
}

export function mapManagedTitle(api: ServarrApi, series: Series): ManagedTitle {
  return {
    ...mapStoredTitle(api, series),
    isMonitored: series.monitored,
    fileStatus: getFileStatus(series),
    sizeBytes: series.statistics.sizeOnDisk,
  };
}

export function mapTitleDetail(api: ServarrApi, series: SeriesDetail): ManagedTitleDetail {
  return {
    ...mapManagedTitle(api, series),
    qualityProfileId: series.qualityProfileId,
    path: series.path,
    seasons: series.seasons.map(mapSeason),
  };
}

export function mapEpisode(episode: Episode): ManagedEpisode {
  return {
    episodeId: String(episode.id),
    seasonNumber: episode.seasonNumber,
    episodeNumber: episode.episodeNumber,
    name: episode.title,
    overview: episode.overview,
    airsAtMs: episode.airDateUtc,
    isMonitored: episode.monitored,
    file: episode.episodeFile && mapMediaFile(episode.episodeFile),
  };
}

export function mapCalendarEntry(api: ServarrApi, episode: CalendarEpisode): CalendarEntry {
  return {
    id: `${api.serviceId}:episode:${episode.id}`,
    kind: 'episode',
    title: mapStoredTitle(api, episode.series),
    episode: { seasonNumber: episode.seasonNumber, episodeNumber: episode.episodeNumber, name: episode.title },
    airsAtMs: episode.airDateUtc,
    hasFile: episode.hasFile,
  };
}
