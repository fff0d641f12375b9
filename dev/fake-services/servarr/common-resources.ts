import { millisecondsInMinute } from 'date-fns/constants';

import { formatTimeSpan, formatTimestamp } from '../http/date-formats';
import type { Resource } from '../http/responses';
import {
  getFilePath,
  getQualityProfile,
  getRelativeFilePath,
  getTitlePath,
  QUALITY_PROFILES,
  type QualityProfile,
} from '../state/library';
import { getSortName, normaliseName } from '../state/names';
import { RELEASE_GROUP } from '../state/releases';
import {
  getFrameWidth,
  getTmdbImagePath,
  type MediaType,
  type Resolution,
  type StoredVideo,
  type Title,
} from '../state/title';

export const INDEXER = { id: 1, name: 'Example Indexer' };

const QUALITY_IDS: Record<Resolution, number> = { 720: 5, 1080: 3, 2160: 18 };

const LANGUAGES_BY_CODE: Record<string, { id: number; name: string }> = {
  en: { id: 1, name: 'English' },
  fr: { id: 2, name: 'French' },
  es: { id: 3, name: 'Spanish' },
  de: { id: 4, name: 'German' },
  ja: { id: 8, name: 'Japanese' },
  ko: { id: 21, name: 'Korean' },
};

/** Returns the fields that films and series share. A lookup result outside the library has no `id` or `path`. */
export function serialiseTitleFields(title: Title): Resource {
  const entry = title.libraryEntry;
  return {
    id: entry?.id,
    title: title.name,
    sortTitle: getSortName(title.name),
    cleanTitle: normaliseName(title.name),
    year: title.year,
    tmdbId: title.tmdbId,
    imdbId: title.imdbId,
    overview: title.overview,
    originalLanguage: LANGUAGES_BY_CODE[title.originalLanguage],
    runtime: title.runtimeMinutes,
    certification: title.certification,
    genres: title.genres,
    images: [serialiseCover(title, 'poster'), serialiseCover(title, 'fanart')],
    remotePoster: entry ? undefined : getRemoteCoverUrl(title, 'poster'),
    monitored: entry?.isMonitored ?? false,
    qualityProfileId: entry?.qualityProfileId ?? 0,
    rootFolderPath: entry?.rootFolderPath,
    path: entry && getTitlePath(title),
    added: entry ? formatTimestamp(entry.addedAtMs) : '0001-01-01T00:00:00Z',
    tags: [],
  };
}

/** Returns the fields that movie files and episode files share. */
export function serialiseFileFields(video: StoredVideo): Resource {
  const { title, file } = video;
  return {
    ...serialiseQualityFields(title, file.resolution),
    id: video.id,
    relativePath: getRelativeFilePath(video),
    path: getFilePath(video),
    size: file.sizeBytes,
    dateAdded: formatTimestamp(file.addedAtMs),
    sceneName: file.releaseName,
    releaseGroup: RELEASE_GROUP,
    indexerFlags: 0,
    qualityCutoffNotMet: file.resolution < getQualityProfile(title.libraryEntry?.qualityProfileId).resolution,
    mediaInfo: {
      audioBitrate: 640_000,
      audioChannels: 5.1,
      audioCodec: 'EAC3',
      audioLanguages: 'eng',
      audioStreamCount: 1,
      videoBitDepth: 8,
      videoBitrate: 0,
      videoCodec: 'h264',
      videoFps: 23.976,
      videoDynamicRange: '',
      videoDynamicRangeType: '',
      resolution: `${getFrameWidth(file.resolution)}x${file.resolution}`,
      runTime: formatTimeSpan(title.runtimeMinutes * millisecondsInMinute),
      scanType: 'Progressive',
      subtitles: 'eng/fre',
    },
  };
}

/** Returns the fields that files, releases, queue records and history records share. */
export function serialiseQualityFields(title: Title, resolution: Resolution): Resource {
  return {
    quality: {
      quality: serialiseQuality(title.mediaType, resolution),
      revision: { version: 1, real: 0, isRepack: false },
    },
    languages: [LANGUAGES_BY_CODE[title.originalLanguage]],
    customFormats: [],
    customFormatScore: 0,
  };
}

export function serialiseQualityProfile(mediaType: MediaType, profile: QualityProfile): Resource {
  return {
    id: profile.id,
    name: profile.name,
    upgradeAllowed: true,
    cutoff: QUALITY_IDS[profile.resolution],
    items: QUALITY_PROFILES.map(({ resolution }) => ({
      quality: serialiseQuality(mediaType, resolution),
      items: [],
      allowed: resolution === profile.resolution,
    })),
    minFormatScore: 0,
    cutoffFormatScore: 0,
    formatItems: [],
  };
}

function serialiseQuality(mediaType: MediaType, resolution: Resolution): Resource {
  const source = mediaType === 'movie' ? 'webdl' : 'web';
  return { id: QUALITY_IDS[resolution], name: `WEBDL-${resolution}p`, source, resolution };
}

/** `url` is behind the web login on a real server; an API key opens only `/api/v3/mediacover`. */
function serialiseCover(title: Title, coverType: 'poster' | 'fanart'): Resource {
  const entry = title.libraryEntry;
  return {
    coverType,
    url: entry && `/MediaCover/${entry.id}/${coverType}.jpg?lastWrite=${entry.addedAtMs}`,
    remoteUrl: getRemoteCoverUrl(title, coverType),
  };
}

function getRemoteCoverUrl(title: Title, coverType: 'poster' | 'fanart'): string {
  return `https://image.tmdb.org/t/p/original${getTmdbImagePath(title, coverType === 'poster' ? 'poster' : 'backdrop')}`;
}
