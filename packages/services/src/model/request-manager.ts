import type { AlertPublisher } from './alerts';
import type { QualityProfile } from './library-manager';
import type { Credit, MediaType, Title } from './title';

export type Availability = 'notRequested' | 'pending' | 'processing' | 'partlyAvailable' | 'available' | 'blocklisted';

export type RequestStatus = 'pending' | 'approved' | 'declined' | 'failed' | 'available';

export type DiscoverFeed = 'trending' | 'popularMovies' | 'popularSeries' | 'upcomingMovies';

export interface Page<Item> {
  items: Item[];
  /** Absent on the last page. */
  nextPageNumber?: number;
}

export interface CatalogOptions {
  /** From 1, which is the default. */
  pageNumber?: number;
  /** ISO 639-1 code of the language for names and overviews. */
  language?: string;
}

export interface TmdbReference {
  mediaType: MediaType;
  tmdbId: number;
}

export interface CatalogTitle extends Title {
  tmdbId: number;
  availability: Availability;
}

export interface CatalogSeason {
  seasonNumber: number;
  episodeCount: number;
  /** Takes open requests for the season into account. */
  availability: Availability;
  availability4k: Availability;
}

export interface CatalogTitleDetail extends CatalogTitle {
  availability4k: Availability;
  /** TMDB genre ids. */
  genreIds: number[];
  /** TMDB keyword ids. */
  keywordIds: number[];
  /** ISO 639-1 code. */
  originalLanguage?: string;
  credits: Credit[];
  /** The seasons that have episodes, without specials. Empty for a film. */
  seasons: CatalogSeason[];
  /** Newest first. */
  requests: MediaRequest[];
}

export interface MediaRequest extends TmdbReference {
  id: string;
  serviceId: string;
  seasons: number[];
  is4k: boolean;
  status: RequestStatus;
  requestedBy: string;
  requestedByUserId: string;
  createdAtMs: number;
  /** The `RequestTarget` that the request manager stored, which is not always the one that was asked for. */
  serverId?: number;
}

/** A library manager as the request manager knows it. */
export interface RequestTarget {
  /** The request manager's own number, from 0, counted separately for each media type. */
  serverId: number;
  name: string;
  is4k: boolean;
  isDefault: boolean;
  defaultProfileId?: number;
  /** Empty when the request manager cannot reach this server. */
  profiles: QualityProfile[];
}

export interface NewRequest extends TmdbReference {
  /** For a series, defaults to every season. */
  seasons?: number[];
  is4k?: boolean;
  serverId?: number;
  profileId?: number;
}

export interface RequestPermissions {
  userId: string;
  canRequest: Record<MediaType, boolean>;
  /** False also when the server has 4K requests switched off. */
  canRequest4k: Record<MediaType, boolean>;
  canSelectTarget: boolean;
  canManageRequests: boolean;
}

export interface RequestManager extends AlertPublisher {
  listFeedTitles(options: CatalogOptions & { feed: DiscoverFeed }): Promise<Page<CatalogTitle>>;
  searchTitles(options: CatalogOptions & { query: string }): Promise<Page<CatalogTitle>>;
  getTitle(reference: TmdbReference & { language?: string }): Promise<CatalogTitleDetail>;
  getPermissions(): Promise<RequestPermissions>;
  listRequestTargets(options: { mediaType: MediaType }): Promise<RequestTarget[]>;
  /** Newest first. Without `limit`, every request. */
  listRequests(options?: { limit?: number }): Promise<MediaRequest[]>;
  /** The requests that await this user's approval, so 0 without `canManageRequests`. */
  countPendingRequests(): Promise<number>;
  createRequest(request: NewRequest): Promise<MediaRequest>;
  approveRequest(options: { requestId: string }): Promise<void>;
  declineRequest(options: { requestId: string }): Promise<void>;
  cancelRequest(options: { requestId: string }): Promise<void>;
}
