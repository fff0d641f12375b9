import { orderBy } from 'es-toolkit/array/orderBy';

import type { ImageReference } from '../../model/image';
import type { CatalogSeason, CatalogTitle, CatalogTitleDetail, MediaRequest } from '../../model/request-manager';
import type { Credit, MediaType } from '../../model/title';
import type { SeerrPerson, SeerrRequestWithMedia, SeerrTitle, SeerrTitleDetail } from './schemas';
import { type AvailabilityTable, getAvailability, getRequestStatus, getSeasonAvailability } from './statuses';

const TMDB_IMAGE_URL = 'https://image.tmdb.org/t/p';
const CERTIFICATION_COUNTRY = 'US';
const ACTOR_LIMIT = 20;

export interface MappingContext {
  serviceId: string;
  availabilities: AvailabilityTable;
}

function mapImage(path: string | undefined, size: 'w185' | 'w342' | 'w1280'): ImageReference | undefined {
  return path === undefined ? undefined : { kind: 'public', url: `${TMDB_IMAGE_URL}/${size}${path}` };
}

function mapCredit({ name, character, profilePath }: SeerrPerson, role: Credit['role']): Credit {
  return { name, role, character, portrait: mapImage(profilePath, 'w185') };
}

function mapCredits({ credits = { cast: [], crew: [] } }: SeerrTitleDetail): Credit[] {
  return [
    ...credits.crew.filter((person) => person.job === 'Director').map((person) => mapCredit(person, 'director')),
    ...credits.cast.slice(0, ACTOR_LIMIT).map((person) => mapCredit(person, 'actor')),
  ];
}

function getCertification({ releases, contentRatings }: SeerrTitleDetail): string | undefined {
  const movieReleases = releases?.results.find((result) => result.iso_3166_1 === CERTIFICATION_COUNTRY);
  const seriesRating = contentRatings?.results.find((result) => result.iso_3166_1 === CERTIFICATION_COUNTRY);
  return movieReleases?.release_dates[0]?.certification ?? seriesRating?.rating;
}

function mapSeasons({ availabilities }: MappingContext, { seasons, mediaInfo }: SeerrTitleDetail): CatalogSeason[] {
  return seasons
    .filter(({ seasonNumber, episodeCount }) => seasonNumber > 0 && episodeCount > 0)
    .map(({ seasonNumber, episodeCount }) => ({
      seasonNumber,
      episodeCount,
      availability: getSeasonAvailability(availabilities, mediaInfo, { seasonNumber, is4k: false }),
      availability4k: getSeasonAvailability(availabilities, mediaInfo, { seasonNumber, is4k: true }),
    }));
}

export function mapRequest({ serviceId }: MappingContext, request: SeerrRequestWithMedia): MediaRequest {
  const { requestedBy } = request;
  return {
    id: String(request.id),
    serviceId,
    mediaType: request.type,
    tmdbId: request.media.tmdbId,
    seasons: orderBy(request.seasons, ['seasonNumber'], ['asc']).map((season) => season.seasonNumber),
    is4k: request.is4k,
    status: getRequestStatus(request),
    requestedBy: requestedBy?.displayName ?? requestedBy?.username ?? '',
    requestedByUserId: String(requestedBy?.id ?? ''),
    createdAtMs: request.createdAt,
    serverId: request.serverId,
  };
}

function mapTitleRequests(
  context: MappingContext,
  type: MediaType,
  { id, mediaInfo }: SeerrTitleDetail,
): MediaRequest[] {
  if (!mediaInfo) {
    return [];
  }
  const media = { ...mediaInfo, tmdbId: id };
  return orderBy(mediaInfo.requests, ['createdAt', 'id'], ['desc']).map((request) =>
    mapRequest(context, { ...request, type, media }),
  );
}

export function mapTitle({ availabilities }: MappingContext, mediaType: MediaType, title: SeerrTitle): CatalogTitle {
  const releaseDate = title.releaseDate ?? title.firstAirDate;
  return {
    mediaType,
    tmdbId: title.id,
    name: title.title ?? title.name ?? '',
    year: releaseDate === undefined ? undefined : Number(releaseDate.slice(0, 4)),
    overview: title.overview,
    // List rows have no genre names.
    genres: [],
    rating: title.voteAverage,
    poster: mapImage(title.posterPath, 'w342'),
    backdrop: mapImage(title.backdropPath, 'w1280'),
    availability: getAvailability(availabilities, title.mediaInfo, { is4k: false }),
  };
}

export function mapTitleDetail(
  context: MappingContext,
  mediaType: MediaType,
  title: SeerrTitleDetail,
): CatalogTitleDetail {
  return {
    ...mapTitle(context, mediaType, title),
    tvdbId: title.externalIds?.tvdbId,
    imdbId: title.externalIds?.imdbId,
    tagline: title.tagline,
    genres: title.genres.map((genre) => genre.name),
    genreIds: title.genres.map((genre) => genre.id),
    keywordIds: title.keywords.map((keyword) => keyword.id),
    originalLanguage: title.originalLanguage,
    runtimeMinutes: title.runtime ?? title.episodeRunTime[0],
    certification: getCertification(title),
    credits: mapCredits(title),
    availability4k: getAvailability(context.availabilities, title.mediaInfo, { is4k: true }),
    seasons: mapSeasons(context, title),
    requests: mapTitleRequests(context, mediaType, title),
  };
}
