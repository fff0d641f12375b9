import type { QueryReader } from '../http/query-reader';
import type { Resource } from '../http/responses';
import type { Release, StackState } from '../state/stack-state';
import type { LibraryTitle, MediaType, Resolution, Title, Video } from '../state/title';

/** What differs between Radarr and Sonarr in the routes that they share. */
export interface ServarrProduct {
  appName: string;
  version: string;
  apiKey: string;
  mediaType: MediaType;
  /** The noun in paths and parameters, as in `/history/movie?movieId=1`. */
  resourceName: 'movie' | 'series';
  serialiseTitle: (state: StackState, title: Title) => Resource;
  /** Returns the fields that link a queue or history record to `video`, with the resources that `query` includes. */
  serialiseVideoReference: (state: StackState, video: Video, query: QueryReader) => Resource;
  /** Returns the fields that match a manual-import candidate to `video`. */
  serialiseImportMapping: (state: StackState, video: Video) => Resource;
  /** Returns the product's own fields of a release. */
  serialiseReleaseMapping: (release: Release) => Resource;
  /** Returns the release in `resolution` for the film, season or episode that `query` names. */
  findRelease: (state: StackState, query: QueryReader, resolution: Resolution) => Release;
  /** Keyed by command name. Each returns what the command with that request body searches for. */
  searchCommands: Record<string, (state: StackState, body: unknown) => SearchTarget[]>;
}

interface SearchTarget {
  title: LibraryTitle;
  videos: Video[];
}
