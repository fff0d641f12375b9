import { millisecondsInDay } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array/uniq';

import type { MediaFormat } from './media-format';

export const STUDIO_NAME = 'Northlight';

export type MediaType = 'movie' | 'tv';

export type Resolution = 720 | 1080 | 2160;

export interface TitleMetadata {
  mediaType: MediaType;
  tmdbId: number;
  slug: string;
  /** The base name of the poster and backdrop files in `assets/sample`. */
  artworkSlug: string;
  name: string;
  year: number;
  genres: string[];
  originalLanguage: string;
  runtimeMinutes: number;
  certification: string;
  rating: number;
  tagline: string;
  overview: string;
  director: string;
  cast: { name: string; character: string }[];
}

/** A film or series that the metadata providers know, whether or not it is in the library. */
export interface Title extends TitleMetadata {
  /** Only series have one. */
  tvdbId?: number;
  imdbId: string;
  /** The cinema release of a film, or the first broadcast of a series. */
  premieredAtMs: number;
  /** One for a film; one per episode, in broadcast order, for a series. */
  videos: Video[];
  libraryEntry?: LibraryEntry;
}

/** The record of a title in Radarr or Sonarr. */
export interface LibraryEntry {
  id: number;
  isMonitored: boolean;
  qualityProfileId: number;
  rootFolderPath: string;
  addedAtMs: number;
}

export type LibraryTitle = Title & { libraryEntry: LibraryEntry };

/** The unit that is downloaded and played: a film or one episode. */
export interface Video {
  id: number;
  title: Title;
  episode?: { seasonNumber: number; episodeNumber: number; name: string };
  /** The digital release of a film, or the broadcast of an episode. Indexers have no release before it. */
  releasedAtMs: number;
  isMonitored: boolean;
  file?: VideoFile;
}

interface VideoFile {
  releaseName: string;
  resolution: Resolution;
  sizeBytes: number;
  addedAtMs: number;
  /** Defaults to `DEFAULT_MEDIA_FORMAT`. */
  format?: MediaFormat;
}

export type StoredVideo = Video & { file: VideoFile };

export function isInLibrary(title: Title): title is LibraryTitle {
  return title.libraryEntry !== undefined;
}

export function hasFile(video: Video): video is StoredVideo {
  return video.file !== undefined;
}

export function isAnime(title: Title): boolean {
  return title.originalLanguage === 'ja' && title.genres.includes('Animation');
}

export function hasUnreleasedVideo(title: Title, nowMs: number): boolean {
  return title.videos.some((video) => video.releasedAtMs > nowMs);
}

export function listSeasonNumbers(videos: Video[]): number[] {
  return uniq(videos.flatMap((video) => video.episode?.seasonNumber ?? []));
}

export function listSeasonVideos(title: Title, seasonNumber: number): Video[] {
  return title.videos.filter((video) => video.episode?.seasonNumber === seasonNumber);
}

export function getFrameWidth(resolution: Resolution): number {
  return (resolution * 16) / 9;
}

export function getTmdbImagePath(title: Title, imageKind: 'poster' | 'backdrop'): string {
  return `/sample-${imageKind}-${title.artworkSlug}.webp`;
}

export function getMovieReleaseDates({
  premieredAtMs,
}: Title): Record<'cinemaAtMs' | 'digitalAtMs' | 'discAtMs', number> {
  return {
    cinemaAtMs: premieredAtMs,
    digitalAtMs: premieredAtMs + 21 * millisecondsInDay,
    discAtMs: premieredAtMs + 35 * millisecondsInDay,
  };
}

export function getVoteCount(title: Title): number {
  return Math.round(title.rating * title.runtimeMinutes * 7);
}
