import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { DateRange, LookupTitle, NewManagedTitle } from '../../model/library-manager';
import { makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from '../servarr/api';
import { type HistoryRecord, historyRecordSchema } from '../servarr/schemas';
import {
  type CalendarMovie,
  calendarMovieSchema,
  type LookupMovie,
  lookupMovieSchema,
  type MovieDetail,
  movieDetailSchema,
} from './schemas';

export async function findMovie(api: ServarrApi, tmdbId: number): Promise<MovieDetail | undefined> {
  const [movie] = await api.requestJson(makeRowList(movieDetailSchema), { path: '/movie', query: { tmdbId } });
  return movie;
}

/** Unlike `/movie/lookup/tmdb`, this route tells whether a film is in the library. */
export function lookUpMovies(api: ServarrApi, term: string): Promise<LookupMovie[]> {
  return api.requestJson(makeRowList(lookupMovieSchema), { path: '/movie/lookup', query: { term } });
}

export function listMovieHistory(api: ServarrApi, itemId: string): Promise<HistoryRecord[]> {
  return api.requestJson(makeRowList(historyRecordSchema), { path: '/history/movie', query: { movieId: itemId } });
}

/** Release dates are stored as midnight UTC, so the bounds are in UTC whatever the device's time zone is. */
export function listCalendarMovies(api: ServarrApi, { startDate, endDate }: DateRange): Promise<CalendarMovie[]> {
  const query = { start: `${startDate}T00:00:00Z`, end: `${endDate}T23:59:59Z` };
  return api.requestJson(makeRowList(calendarMovieSchema), { path: '/calendar', query });
}

/** Radarr fetches the rest of the metadata before it answers. */
export function addMovie(api: ServarrApi, title: LookupTitle, options: NewManagedTitle): Promise<MovieDetail> {
  return api.requestJson(movieDetailSchema, {
    method: 'POST',
    path: '/movie',
    timeoutMs: LONG_TIMEOUT_MS,
    json: {
      tmdbId: title.tmdbId,
      title: title.name,
      rootFolderPath: options.rootFolderPath,
      qualityProfileId: options.qualityProfileId,
      monitored: true,
      minimumAvailability: 'released',
      tags: [],
      addOptions: { monitor: 'movieOnly', searchForMovie: options.shouldSearch },
    },
  });
}

/** The editor changes only the given fields, whereas `PUT /movie/{id}` resets those that the body omits. */
export async function editMovie(
  api: ServarrApi,
  itemId: string,
  changes: { monitored?: boolean; qualityProfileId?: number },
): Promise<void> {
  const json = { movieIds: [Number(itemId)], ...changes };
  await api.sendRequest({ method: 'PUT', path: '/movie/editor', json, requiresResponseBody: true });
}

export async function deleteMovie(api: ServarrApi, itemId: string, query: { deleteFiles: boolean }): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/movie/${encodeURIComponent(itemId)}`, query });
}
