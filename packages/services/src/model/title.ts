import type { ImageReference } from './image';

export type MediaType = 'movie' | 'tv';

/** The ids by which one title is recognised across services. TMDB numbers films and series separately. */
export interface TitleIdentity {
  mediaType: MediaType;
  tmdbId?: number;
  tvdbId?: number;
  imdbId?: string;
}

/** A film or a series. */
export interface Title extends TitleIdentity {
  name: string;
  year?: number;
  overview?: string;
  tagline?: string;
  genres: string[];
  /** For a series, the length of one episode. */
  runtimeMinutes?: number;
  /** From 0 to 10. */
  rating?: number;
  certification?: string;
  poster?: ImageReference;
  backdrop?: ImageReference;
}

/** A title that a media server or a library manager holds under its own id. */
export interface StoredTitle extends Title {
  serviceId: string;
  itemId: string;
  addedAtMs?: number;
}

export const SPECIALS_SEASON_NUMBER = 0;

export interface EpisodeNumber {
  seasonNumber: number;
  episodeNumber: number;
}

export interface Credit {
  name: string;
  role: 'actor' | 'director';
  character?: string;
  portrait?: ImageReference;
}

export interface MediaFile {
  sizeBytes?: number;
  /** A manager's quality name, such as "Bluray-1080p", or a resolution, such as "1080p". */
  quality?: string;
  videoCodec?: string;
  audioCodec?: string;
  audioLanguages: string[];
  subtitleLanguages: string[];
}

/** In order of how reliably services store them. */
const KEY_ID_NAMES = { movie: ['tmdbId', 'imdbId'], tv: ['tvdbId', 'tmdbId', 'imdbId'] } as const;

/** One key for each of the title's external ids, the most widely reported id first. */
export function listExternalKeys(title: StoredTitle): string[] {
  return KEY_ID_NAMES[title.mediaType]
    .filter((idName) => title[idName] !== undefined)
    .map((idName) => `${title.mediaType}:${idName}:${title[idName]}`);
}

/** A key that the copies of a title share across services, for lists that are too long to compare in pairs. */
export function getTitleKey(title: StoredTitle): string {
  return listExternalKeys(title)[0] ?? `${title.serviceId}:${title.itemId}`;
}

/** Whether two records describe the same title. The first kind of id that both records have decides. */
export function isSameTitle(first: TitleIdentity, second: TitleIdentity): boolean {
  const sharedIdName = (['tmdbId', 'tvdbId', 'imdbId'] as const).find(
    (idName) => first[idName] !== undefined && second[idName] !== undefined,
  );
  return (
    first.mediaType === second.mediaType && sharedIdName !== undefined && first[sharedIdName] === second[sharedIdName]
  );
}
