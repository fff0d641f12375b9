import type {
  CalendarEntry,
  DateRange,
  LookupTitle,
  ManagedTitle,
  ManagedTitleDetail,
} from '../../model/library-manager';
import type { StoredTitle, Title } from '../../model/title';
import type { ServarrApi } from '../servarr/api';
import { getPublicImage } from '../servarr/images';
import { mapLibraryFields, mapMediaFile, mapTitleFields } from '../servarr/mapping';
import type { CalendarMovie, LookupMovie, Movie, MovieDetail } from './schemas';

const RELEASE_DATE_FIELDS = [
  { kind: 'cinema', field: 'inCinemas' },
  { kind: 'digital', field: 'digitalRelease' },
  { kind: 'disc', field: 'physicalRelease' },
] as const;

/** `hasFile` is nullable and not set on every route. */
function hasMovieFile({ hasFile, movieFileId }: Movie): boolean {
  return hasFile ?? movieFileId > 0;
}

function getFileStatus(movie: Movie): ManagedTitle['fileStatus'] {
  if (hasMovieFile(movie)) {
    return 'complete';
  }
  return movie.isAvailable === false ? 'unreleased' : 'missing';
}

function mapTitle(movie: LookupMovie): Title {
  const rating = movie.ratings?.tmdb?.value ?? movie.ratings?.imdb?.value;
  return { ...mapTitleFields(movie), mediaType: 'movie', rating };
}

export function mapLookupTitle(movie: LookupMovie): LookupTitle {
  return {
    ...mapTitle(movie),
    poster: getPublicImage(movie, 'poster'),
    backdrop: getPublicImage(movie, 'fanart'),
    isAdded: movie.id !== undefined,
    seasonNumbers: [],
  };
}

export function mapStoredTitle(api: ServarrApi, movie: Movie): StoredTitle {
  return { ...mapTitle(movie), ...mapLibraryFields(api, movie) };
}

export function mapManagedTitle(api: ServarrApi, movie: Movie): ManagedTitle {
  return {
    ...mapStoredTitle(api, movie),
    isMonitored: movie.monitored,
    fileStatus: getFileStatus(movie),
    sizeBytes: movie.sizeOnDisk,
  };
}

export function mapTitleDetail(api: ServarrApi, movie: MovieDetail): ManagedTitleDetail {
  return {
    ...mapManagedTitle(api, movie),
    qualityProfileId: movie.qualityProfileId,
    path: movie.path,
    file: movie.movieFile && mapMediaFile(movie.movieFile),
    seasons: [],
  };
}

/** Radarr returns a film when any one of its dates is in range, so each date is checked again. */
export function mapCalendarEntries(api: ServarrApi, movie: CalendarMovie, range: DateRange): CalendarEntry[] {
  const title = mapStoredTitle(api, movie);
  return RELEASE_DATE_FIELDS.flatMap(({ kind, field }) => {
    const date = movie[field];
    if (date === undefined || date < range.startDate || date > range.endDate) {
      return [];
    }
    return { id: `${api.serviceId}:${kind}:${movie.id}`, kind, date, title, hasFile: hasMovieFile(movie) };
  });
}
