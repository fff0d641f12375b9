import { formatTimestamp } from '../http/date-formats';
import type { Resource } from '../http/responses';
import { serialiseFileFields, serialiseTitleFields } from '../servarr/common-resources';
import { getTitlePath } from '../state/library';
import { getPersonId } from '../state/names';
import { RELEASE_GROUP } from '../state/releases';
import type { StackState } from '../state/stack-state';
import {
  getMovieReleaseDates,
  getVoteCount,
  hasFile,
  isAnime,
  STUDIO_NAME,
  type StoredVideo,
  type Title,
} from '../state/title';

// The alternate titles bring a film to about 3.5 kB of JSON, as on a real server.
const ALTERNATE_TITLE_REGIONS = ['Brasil', 'Deutschland', 'España', 'France', 'Italia', 'Polska', '日本'];

export function serialiseMovie(state: StackState, title: Title): Resource {
  const video = title.videos.find(hasFile);
  const sizeOnDisk = video?.file.sizeBytes ?? 0;
  const { cinemaAtMs, digitalAtMs, discAtMs } = getMovieReleaseDates(title);
  const status = getMovieStatus(title, state.nowMs);
  const rating = { votes: getVoteCount(title), value: title.rating, type: 'user' };
  const percentRating = { votes: 0, value: Math.round(title.rating * 10), type: 'user' };
  return {
    ...serialiseTitleFields(title),
    originalTitle: title.name,
    titleSlug: String(title.tmdbId),
    alternateTitles: ALTERNATE_TITLE_REGIONS.map((region, index) => ({
      id: title.tmdbId * 10 + index,
      sourceType: 'tmdb',
      movieMetadataId: title.tmdbId,
      title: `${title.name} (${region})`,
    })),
    secondaryYearSourceId: 0,
    status,
    isAvailable: status === 'released',
    minimumAvailability: 'released',
    inCinemas: formatTimestamp(cinemaAtMs),
    digitalRelease: formatTimestamp(digitalAtMs),
    physicalRelease: formatTimestamp(discAtMs),
    releaseDate: formatTimestamp(digitalAtMs),
    website: `https://films.example.org/${title.slug}`,
    youTubeTrailerId: '',
    studio: STUDIO_NAME,
    keywords: isAnime(title) ? ['anime'] : [],
    popularity: title.rating,
    ratings: { imdb: rating, tmdb: rating, trakt: rating, metacritic: percentRating, rottenTomatoes: percentRating },
    folderName: title.libraryEntry && getTitlePath(title),
    hasFile: video !== undefined,
    movieFileId: video?.id ?? 0,
    movieFile: video && serialiseMovieFile(video),
    sizeOnDisk,
    statistics: { movieFileCount: video ? 1 : 0, sizeOnDisk, releaseGroups: video ? [RELEASE_GROUP] : [] },
  };
}

export function serialiseMovieFile(video: StoredVideo): Resource {
  return { ...serialiseFileFields(video), movieId: video.title.libraryEntry?.id, edition: '' };
}

export function serialiseCredits(title: Title): Resource[] {
  const credits = [
    ...title.cast.map(({ name, character }, order) => ({ type: 'cast', personName: name, character, order })),
    { type: 'crew', personName: title.director, department: 'Directing', job: 'Director', order: 0 },
  ];
  return credits.map((credit, index) => ({
    ...credit,
    id: title.tmdbId * 10 + index,
    personTmdbId: getPersonId(credit.personName),
    movieMetadataId: title.tmdbId,
    images: [],
  }));
}

function getMovieStatus(title: Title, nowMs: number): string {
  const { cinemaAtMs, digitalAtMs } = getMovieReleaseDates(title);
  if (digitalAtMs <= nowMs) {
    return 'released';
  }
  return cinemaAtMs <= nowMs ? 'inCinemas' : 'announced';
}
