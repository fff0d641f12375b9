import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Release } from '../../model/library-manager';
import type { EpisodeNumber, MediaFile, StoredTitle, Title } from '../../model/title';
import type { ServarrApi } from './api';
import { getServiceImage } from './images';
import type { FileResource, LibraryEntryResource, ReleaseResource, TitleResource } from './schemas';

const INFO_HASH_PATTERN = /^[\dA-F]{40}$/;

export function mapTitleFields(resource: TitleResource): Omit<Title, 'mediaType'> {
  return {
    tmdbId: resource.tmdbId,
    imdbId: resource.imdbId,
    name: resource.title,
    year: resource.year,
    overview: resource.overview,
    genres: resource.genres,
    runtimeMinutes: resource.runtime,
    certification: resource.certification,
  };
}

export function mapLibraryFields(
  api: ServarrApi,
  resource: LibraryEntryResource,
): Pick<StoredTitle, 'serviceId' | 'itemId' | 'addedAtMs' | 'poster' | 'backdrop'> {
  return {
    serviceId: api.serviceId,
    itemId: String(resource.id),
    addedAtMs: resource.added,
    poster: getServiceImage(api, resource, 'poster'),
    backdrop: getServiceImage(api, resource, 'fanart'),
  };
}

/** `mediaInfo` has one language code per stream, joined by slashes: "eng/eng/fre". */
function parseLanguageCodes(text = ''): string[] {
  return uniq(compact(text.split('/').map((code) => code.trim())));
}

export function mapMediaFile({ size, quality, mediaInfo }: FileResource): MediaFile {
  return {
    sizeBytes: size,
    quality,
    videoCodec: mediaInfo?.videoCodec,
    audioCodec: mediaInfo?.audioCodec,
    audioLanguages: parseLanguageCodes(mediaInfo?.audioLanguages),
    subtitleLanguages: parseLanguageCodes(mediaInfo?.subtitles),
  };
}

export function mapRelease(release: ReleaseResource): Release {
  return {
    guid: release.guid,
    indexerId: release.indexerId,
    indexerName: release.indexer,
    name: release.title,
    protocol: release.protocol ?? (release.seeders === undefined ? 'usenet' : 'torrent'),
    quality: release.quality,
    languages: release.languages.map(({ name }) => name),
    sizeBytes: release.size,
    seederCount: release.seeders,
    publishedAtMs: release.publishDate,
    customFormatScore: release.customFormatScore,
    rejections: release.rejections,
  };
}

/** Managers write an info hash in upper case and clients in lower case. A Usenet job id is case-sensitive. */
export function getClientDownloadId(record: {
  downloadId?: string;
  protocol?: Release['protocol'];
}): string | undefined {
  const { downloadId, protocol } = record;
  if (downloadId === undefined) {
    return undefined;
  }
  const isTorrent = protocol === undefined ? INFO_HASH_PATTERN.test(downloadId) : protocol === 'torrent';
  return isTorrent ? downloadId.toLowerCase() : downloadId;
}

/** The inverse of `getClientDownloadId`. */
export function getManagerDownloadId(downloadId: string): string {
  const upperCaseId = downloadId.toUpperCase();
  return INFO_HASH_PATTERN.test(upperCaseId) ? upperCaseId : downloadId;
}

/** Returns each episode once, ordered by season and episode number. */
export function normaliseEpisodes(episodes: EpisodeNumber[]): EpisodeNumber[] {
  const distinctEpisodes = uniqBy(episodes, ({ seasonNumber, episodeNumber }) => `${seasonNumber}x${episodeNumber}`);
  return sortBy(distinctEpisodes, ['seasonNumber', 'episodeNumber']);
}
