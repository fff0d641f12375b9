import { formatAirDate, formatDate } from '../http/date-formats';
import type { Resource } from '../http/responses';
import { getPersonId } from '../state/names';
import type { StackState } from '../state/stack-state';
import {
  getMovieReleaseDates,
  getTmdbImagePath,
  getVoteCount,
  isAnime,
  hasUnreleasedVideo,
  listSeasonNumbers,
  listSeasonVideos,
  STUDIO_NAME,
  type Title,
  type Video,
} from '../state/title';
import { listGenres } from './genres';
import { serialiseMediaInfo } from './request-resources';

const ANIME_KEYWORD = { id: 210_024, name: 'anime' };
const STUDIO = { id: 1, name: STUDIO_NAME, logoPath: null, originCountry: 'US' };
const RELEASE_TYPES = { cinema: 3, digital: 4, disc: 5 };

/** A row of a search or discover list. It has genre ids, and no keywords. */
export function serialiseTitleResult(state: StackState, title: Title): Resource {
  return {
    ...serialiseTitleFields(state, title),
    mediaType: title.mediaType,
    genreIds: listGenres([title]).map(({ id }) => id),
  };
}

export function serialisePersonResult(name: string): Resource {
  return { id: getPersonId(name), mediaType: 'person', name, profilePath: null, adult: false, knownFor: [] };
}

export function serialiseMovieDetails(state: StackState, title: Title): Resource {
  const { cinemaAtMs, digitalAtMs, discAtMs } = getMovieReleaseDates(title);
  const releaseDates = [
    { type: RELEASE_TYPES.cinema, dateMs: cinemaAtMs },
    { type: RELEASE_TYPES.digital, dateMs: digitalAtMs },
    { type: RELEASE_TYPES.disc, dateMs: discAtMs },
  ].map(({ type, dateMs }) => ({
    type,
    certification: title.certification,
    release_date: new Date(dateMs).toISOString(),
  }));
  return {
    ...serialiseDetailFields(state, title),
    imdbId: title.imdbId,
    runtime: title.runtimeMinutes,
    status: cinemaAtMs <= state.nowMs ? 'Released' : 'Post Production',
    releases: { results: [{ iso_3166_1: 'US', release_dates: releaseDates }] },
  };
}

export function serialiseSeriesDetails(state: StackState, title: Title): Resource {
  const seasonNumbers = listSeasonNumbers(title.videos);
  const nextVideo = title.videos.find((video) => video.releasedAtMs > state.nowMs);
  return {
    ...serialiseDetailFields(state, title),
    status: hasUnreleasedVideo(title, state.nowMs) ? 'Returning Series' : 'Ended',
    inProduction: hasUnreleasedVideo(title, state.nowMs),
    createdBy: [{ id: getPersonId(title.director), name: title.director }],
    networks: [STUDIO],
    contentRatings: { results: [{ iso_3166_1: 'US', rating: title.certification }] },
    episodeRunTime: [title.runtimeMinutes],
    numberOfEpisodes: title.videos.length,
    numberOfSeasons: seasonNumbers.length,
    nextEpisodeToAir: nextVideo && serialiseEpisode(nextVideo),
    seasons: seasonNumbers.map((seasonNumber) => serialiseSeason(title, seasonNumber)),
  };
}

export function serialiseSeasonDetails(title: Title, seasonNumber: number): Resource {
  return {
    ...serialiseSeason(title, seasonNumber),
    episodes: listSeasonVideos(title, seasonNumber).map(serialiseEpisode),
  };
}

function serialiseSeason(title: Title, seasonNumber: number): Resource {
  const airDates = listSeasonVideos(title, seasonNumber).map((video) => formatAirDate(video.releasedAtMs));
  return {
    id: title.tmdbId * 10 + seasonNumber,
    name: `Season ${seasonNumber}`,
    seasonNumber,
    airDate: airDates[0],
    episodeCount: airDates.length,
    overview: '',
    posterPath: getTmdbImagePath(title, 'poster'),
  };
}

function serialiseEpisode({ id, title, episode, releasedAtMs }: Video): Resource {
  return {
    ...episode,
    id,
    showId: title.tmdbId,
    airDate: formatAirDate(releasedAtMs),
    overview: title.overview,
    stillPath: getTmdbImagePath(title, 'backdrop'),
    voteAverage: title.rating,
  };
}

function serialiseDetailFields(state: StackState, title: Title): Resource {
  return {
    ...serialiseTitleFields(state, title),
    tagline: title.tagline,
    genres: listGenres([title]),
    keywords: isAnime(title) ? [ANIME_KEYWORD] : [],
    externalIds: { imdbId: title.imdbId, tvdbId: title.tvdbId },
    productionCompanies: [STUDIO],
    relatedVideos: [],
    watchProviders: [],
    credits: {
      cast: title.cast.map(({ name, character }, order) => ({
        id: getPersonId(name),
        name,
        character,
        order,
        profilePath: null,
      })),
      crew: [{ id: getPersonId(title.director), name: title.director, department: 'Directing', job: 'Director' }],
    },
  };
}

function serialiseTitleFields(state: StackState, title: Title): Resource {
  const { name } = title;
  const premiereDate = formatDate(title.premieredAtMs);
  return {
    ...(title.mediaType === 'movie'
      ? { title: name, originalTitle: name, releaseDate: premiereDate, adult: false, video: false }
      : { name, originalName: name, firstAirDate: premiereDate }),
    id: title.tmdbId,
    overview: title.overview,
    originalLanguage: title.originalLanguage,
    popularity: title.rating,
    voteAverage: title.rating,
    voteCount: getVoteCount(title),
    posterPath: getTmdbImagePath(title, 'poster'),
    backdropPath: getTmdbImagePath(title, 'backdrop'),
    mediaInfo: serialiseMediaInfo(state, title),
  };
}
