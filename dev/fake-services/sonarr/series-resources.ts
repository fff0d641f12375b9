import { sumBy } from 'es-toolkit/math/sumBy';

import { formatAirDate, formatTimestamp } from '../http/date-formats';
import type { QueryReader } from '../http/query-reader';
import type { Resource } from '../http/responses';
import { serialiseFileFields, serialiseTitleFields } from '../servarr/common-resources';
import { RELEASE_GROUP } from '../state/releases';
import type { StackState } from '../state/stack-state';
import {
  getVoteCount,
  hasFile,
  isAnime,
  hasUnreleasedVideo,
  listSeasonNumbers,
  listSeasonVideos,
  STUDIO_NAME,
  type StoredVideo,
  type Title,
  type Video,
} from '../state/title';

export function serialiseSeries({ nowMs }: StackState, title: Title): Resource {
  const seasons = listSeasonNumbers(title.videos).map((seasonNumber) => {
    const videos = listSeasonVideos(title, seasonNumber);
    return {
      seasonNumber,
      monitored: videos.some((video) => video.isMonitored),
      statistics: title.libraryEntry && { ...serialiseStatistics(videos, nowMs), ...serialiseAirings(videos, nowMs) },
    };
  });
  return {
    ...serialiseTitleFields(title),
    ...serialiseAirings(title.videos, nowMs),
    tvdbId: title.tvdbId,
    titleSlug: title.slug,
    alternateTitles: [],
    status: hasUnreleasedVideo(title, nowMs) ? 'continuing' : 'ended',
    ended: !hasUnreleasedVideo(title, nowMs),
    network: STUDIO_NAME,
    airTime: '21:00',
    firstAired: formatTimestamp(title.premieredAtMs),
    seriesType: isAnime(title) ? 'anime' : 'standard',
    seasonFolder: true,
    monitorNewItems: 'all',
    useSceneNumbering: false,
    ratings: { votes: getVoteCount(title), value: title.rating },
    seasons,
    statistics: { ...serialiseStatistics(title.libraryEntry ? title.videos : [], nowMs), seasonCount: seasons.length },
  };
}

export function serialiseEpisode(video: Video): Resource {
  const { title, episode } = video;
  return {
    id: video.id,
    seriesId: title.libraryEntry?.id,
    tvdbId: video.id,
    seasonNumber: episode?.seasonNumber,
    episodeNumber: episode?.episodeNumber,
    title: episode?.name,
    overview: title.overview,
    airDate: formatAirDate(video.releasedAtMs),
    airDateUtc: formatTimestamp(video.releasedAtMs),
    runtime: title.runtimeMinutes,
    monitored: video.isMonitored,
    hasFile: hasFile(video),
    episodeFileId: hasFile(video) ? video.id : 0,
    unverifiedSceneNumbering: false,
  };
}

/** Embeds the series and the file if `query` includes them. */
export function serialiseEpisodeWithIncludes(state: StackState, video: Video, query: QueryReader): Resource {
  return {
    ...serialiseEpisode(video),
    series: query.getBoolean('includeSeries') ? serialiseSeries(state, video.title) : undefined,
    episodeFile: query.getBoolean('includeEpisodeFile') && hasFile(video) ? serialiseEpisodeFile(video) : undefined,
  };
}

export function serialiseEpisodeFile(video: StoredVideo): Resource {
  return {
    ...serialiseFileFields(video),
    seriesId: video.title.libraryEntry?.id,
    seasonNumber: video.episode?.seasonNumber,
  };
}

function serialiseStatistics(videos: Video[], nowMs: number): Resource {
  const storedVideos = videos.filter(hasFile);
  // Sonarr counts an episode if it has a file, or is monitored and has aired.
  const episodeCount = videos.filter(
    (video) => (video.isMonitored && video.releasedAtMs <= nowMs) || hasFile(video),
  ).length;
  return {
    episodeFileCount: storedVideos.length,
    episodeCount,
    totalEpisodeCount: videos.length,
    sizeOnDisk: sumBy(storedVideos, ({ file }) => file.sizeBytes),
    releaseGroups: storedVideos.length > 0 ? [RELEASE_GROUP] : [],
    percentOfEpisodes: episodeCount === 0 ? 0 : (100 * storedVideos.length) / episodeCount,
  };
}

function serialiseAirings(videos: Video[], nowMs: number): Resource {
  const airingsMs = videos.filter((video) => video.isMonitored).map((video) => video.releasedAtMs);
  return {
    previousAiring: airingsMs
      .filter((airingMs) => airingMs <= nowMs)
      .map(formatTimestamp)
      .at(-1),
    nextAiring: airingsMs.filter((airingMs) => airingMs > nowMs).map(formatTimestamp)[0],
  };
}
