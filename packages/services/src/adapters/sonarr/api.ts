import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { DateRange, LookupTitle, NewManagedTitle } from '../../model/library-manager';
import { SPECIALS_SEASON_NUMBER } from '../../model/title';
import { makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from '../servarr/api';
import { listPagedRecords } from '../servarr/paging';
import { type HistoryRecord, historyRecordSchema } from '../servarr/schemas';
import {
  type CalendarEpisode,
  calendarEpisodeSchema,
  type LookupSeries,
  lookupSeriesSchema,
  type SeriesDetail,
  seriesDetailSchema,
} from './schemas';

export async function findSeries(api: ServarrApi, tvdbId: number): Promise<SeriesDetail | undefined> {
  const [series] = await api.requestJson(makeRowList(seriesDetailSchema), { path: '/series', query: { tvdbId } });
  return series;
}

export function lookUpSeries(api: ServarrApi, term: string): Promise<LookupSeries[]> {
  return api.requestJson(makeRowList(lookupSeriesSchema), { path: '/series/lookup', query: { term } });
}

/** The unpaged `/history/series` embeds episodes only when it is limited to one season. */
export function listSeriesHistory(api: ServarrApi, itemId: string): Promise<HistoryRecord[]> {
  const query = { seriesIds: itemId, includeEpisode: true };
  return listPagedRecords(api, historyRecordSchema, { path: '/history', query });
}

export function listCalendarEpisodes(api: ServarrApi, { startDate, endDate }: DateRange): Promise<CalendarEpisode[]> {
  // `parseISO` reads a date without a time as midnight in the device's time zone.
  const start = parseISO(startDate).toISOString();
  const end = endOfDay(parseISO(endDate)).toISOString();
  const query = { start, end, includeSeries: true };
  return api.requestJson(makeRowList(calendarEpisodeSchema), { path: '/calendar', query });
}

/** Sonarr fetches the rest of the metadata before it answers. */
export function addSeries(api: ServarrApi, title: LookupTitle, options: NewManagedTitle): Promise<SeriesDetail> {
  const monitoredSeasonNumbers = options.seasons ?? title.seasonNumbers;
  const seasons = [SPECIALS_SEASON_NUMBER, ...title.seasonNumbers].map((seasonNumber) => ({
    seasonNumber,
    monitored: monitoredSeasonNumbers.includes(seasonNumber),
  }));

  return api.requestJson(seriesDetailSchema, {
    method: 'POST',
    path: '/series',
    timeoutMs: LONG_TIMEOUT_MS,
    json: {
      tvdbId: title.tvdbId,
      title: title.name,
      rootFolderPath: options.rootFolderPath,
      qualityProfileId: options.qualityProfileId,
      monitored: true,
      seasonFolder: true,
      seasons,
      tags: [],
      // `addOptions.monitor` is left out because it would override the flags in `seasons`.
      addOptions: { searchForMissingEpisodes: options.shouldSearch },
    },
  });
}

/** The editor changes only the given fields, whereas `PUT /series/{id}` resets those that the body omits. */
export async function editSeries(
  api: ServarrApi,
  itemId: string,
  changes: { monitored?: boolean; qualityProfileId?: number },
): Promise<void> {
  const json = { seriesIds: [Number(itemId)], ...changes };
  await api.sendRequest({ method: 'PUT', path: '/series/editor', json, requiresResponseBody: true });
}

export async function deleteSeries(api: ServarrApi, itemId: string, query: { deleteFiles: boolean }): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/series/${encodeURIComponent(itemId)}`, query });
}
