import type { z } from '@media-control/tree-shaken/zod';
import { chunk } from 'es-toolkit/array/chunk';

import type { QueryParameters } from '../../http/query-string';
import type { WatchedTitle } from '../../model/media-server';
import type { ViewerClient } from './api';
import { listAllItems, TITLE_SUMMARY_FIELDS } from './item-queries';
import { mapWatchedTitle } from './mapping';
import { creditedTitleItemSchema, episodeSummarySchema, type Item } from './schemas';

const WATCHED_TITLE_FIELDS = `${TITLE_SUMMARY_FIELDS},People`;

// Keeps the request line near 4 kB. The default limit of Kestrel and nginx is 8 kB.
const IDS_PER_REQUEST = 100;

function getWatchedTicks({ RunTimeTicks, UserData }: Item): number {
  return (UserData?.Played ? RunTimeTicks : UserData?.PlaybackPositionTicks) ?? 0;
}

/** The server combines filters with AND, so the played and the unfinished items take one query each. */
async function listWatchedItems<Row extends { itemId: string }>(
  client: ViewerClient,
  rowSchema: z.ZodType<Row>,
  query: QueryParameters,
): Promise<Row[]> {
  const playedRows = await listAllItems(client, rowSchema, { ...query, filters: 'IsPlayed' });
  const unfinishedRows = await listAllItems(client, rowSchema, { ...query, filters: 'IsUnplayed,IsResumable' });
  return [...playedRows, ...unfinishedRows];
}

function listWatchedMovies(serviceId: string, client: ViewerClient): Promise<WatchedTitle[]> {
  const rowSchema = creditedTitleItemSchema.transform((movie) =>
    mapWatchedTitle(serviceId, movie, getWatchedTicks(movie)),
  );
  return listWatchedItems(client, rowSchema, { includeItemTypes: 'Movie', fields: WATCHED_TITLE_FIELDS });
}

async function sumWatchedTicksBySeriesId(client: ViewerClient): Promise<Map<string, number>> {
  const rowSchema = episodeSummarySchema.transform((episode) => ({
    itemId: episode.Id,
    seriesId: episode.SeriesId,
    watchedTicks: getWatchedTicks(episode),
  }));
  const episodes = await listWatchedItems(client, rowSchema, { includeItemTypes: 'Episode', enableImages: false });

  const ticksBySeriesId = new Map<string, number>();
  for (const { seriesId, watchedTicks } of episodes) {
    ticksBySeriesId.set(seriesId, (ticksBySeriesId.get(seriesId) ?? 0) + watchedTicks);
  }
  return ticksBySeriesId;
}

async function listWatchedSeries(serviceId: string, client: ViewerClient): Promise<WatchedTitle[]> {
  const ticksBySeriesId = await sumWatchedTicksBySeriesId(client);
  const rowSchema = creditedTitleItemSchema.transform((series) =>
    mapWatchedTitle(serviceId, series, ticksBySeriesId.get(series.Id) ?? 0),
  );

  const titles: WatchedTitle[] = [];
  for (const seriesIds of chunk([...ticksBySeriesId.keys()], IDS_PER_REQUEST)) {
    titles.push(...(await listAllItems(client, rowSchema, { ids: seriesIds.join(','), fields: WATCHED_TITLE_FIELDS })));
  }
  return titles;
}

export async function listWatchedTitles(serviceId: string, client: ViewerClient): Promise<WatchedTitle[]> {
  const [movies, series] = await Promise.all([
    listWatchedMovies(serviceId, client),
    listWatchedSeries(serviceId, client),
  ]);
  return [...movies, ...series];
}
