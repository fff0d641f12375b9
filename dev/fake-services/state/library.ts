import { allocateId, type StackState } from './stack-state';
import {
  isInLibrary,
  type LibraryEntry,
  type LibraryTitle,
  type MediaType,
  type Resolution,
  type StoredVideo,
  type Title,
  type Video,
} from './title';

export interface QualityProfile {
  id: number;
  name: string;
  resolution: Resolution;
}

export const DEFAULT_PROFILE: QualityProfile = { id: 4, name: 'HD-1080p', resolution: 1080 };
export const ULTRA_HD_PROFILE: QualityProfile = { id: 5, name: 'Ultra-HD', resolution: 2160 };
export const QUALITY_PROFILES: QualityProfile[] = [
  { id: 3, name: 'HD-720p', resolution: 720 },
  DEFAULT_PROFILE,
  ULTRA_HD_PROFILE,
];

export const ROOT_FOLDER_PATHS = {
  movie: { standard: '/data/media/movies', anime: '/data/media/anime-movies', ultraHd: '/data/media/movies-4k' },
  tv: { standard: '/data/media/tv', anime: '/data/media/anime', ultraHd: '/data/media/tv-4k' },
};

export const FREE_SPACE_BYTES = 3_420_000_000_000;

export type LibrarySettings = Partial<Omit<LibraryEntry, 'id'>>;

/** Adds `title` to Radarr or Sonarr, or updates its entry. An absent setting keeps its current or default value. */
export function saveLibraryEntry(state: StackState, title: Title, settings: LibrarySettings): LibraryTitle {
  const current = title.libraryEntry;
  const libraryEntry = {
    id: current?.id ?? allocateId(state, title.mediaType),
    isMonitored: settings.isMonitored ?? current?.isMonitored ?? true,
    qualityProfileId: settings.qualityProfileId ?? current?.qualityProfileId ?? DEFAULT_PROFILE.id,
    rootFolderPath: settings.rootFolderPath ?? getRootFolderPath(title),
    addedAtMs: settings.addedAtMs ?? current?.addedAtMs ?? state.nowMs,
  };
  return Object.assign(title, { libraryEntry });
}

/** Files stay in Jellyfin and torrents stay in qBittorrent. */
export function removeLibraryEntry(state: StackState, title: Title): void {
  title.libraryEntry = undefined;
  setVideosMonitored(title.videos, false);
  state.searches = state.searches.filter(({ release }) => release.title !== title);
  state.queue = state.queue.filter(({ release }) => release.title !== title);
  state.history = state.history.filter(({ video }) => video.title !== title);
}

export function deleteVideoFiles(videos: Video[]): void {
  for (const video of videos) {
    video.file = undefined;
  }
}

export function setVideosMonitored(videos: Video[], isMonitored: boolean): void {
  for (const video of videos) {
    video.isMonitored = isMonitored;
  }
}

export function listTitles(state: StackState, mediaType: MediaType): Title[] {
  return state.titles.filter((title) => title.mediaType === mediaType);
}

export function findTitle(state: StackState, mediaType: MediaType, tmdbId: number | undefined): Title | undefined {
  return listTitles(state, mediaType).find((title) => title.tmdbId === tmdbId);
}

export function listLibraryTitles(state: StackState, mediaType: MediaType): LibraryTitle[] {
  return listTitles(state, mediaType).filter(isInLibrary);
}

export function listRootFolders(mediaType: MediaType): { id: number; path: string; freeSpace: number }[] {
  return Object.values(ROOT_FOLDER_PATHS[mediaType]).map((path, index) => ({
    id: index + 1,
    path,
    freeSpace: FREE_SPACE_BYTES,
  }));
}

export function getQualityProfile(qualityProfileId: number | undefined): QualityProfile {
  return QUALITY_PROFILES.find(({ id }) => id === qualityProfileId) ?? DEFAULT_PROFILE;
}

export function getTitlePath(title: Title): string {
  return `${getRootFolderPath(title)}/${title.name} (${title.year})`;
}

export function getRelativeFilePath({ episode, file }: StoredVideo): string {
  return episode ? `Season ${episode.seasonNumber}/${file.releaseName}.mkv` : `${file.releaseName}.mkv`;
}

export function getFilePath(video: StoredVideo): string {
  return `${getTitlePath(video.title)}/${getRelativeFilePath(video)}`;
}

function getRootFolderPath(title: Title): string {
  return title.libraryEntry?.rootFolderPath ?? ROOT_FOLDER_PATHS[title.mediaType].standard;
}
