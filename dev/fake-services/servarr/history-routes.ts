import { sortBy } from 'es-toolkit/array/sortBy';
import { Hono } from 'hono';

import { matchesFilter, matchesListFilter, readQuery, type QueryReader } from '../http/query-reader';
import type { Resource } from '../http/responses';
import type { HistoryEvent, StackState } from '../state/stack-state';
import { getDownloadId, serialiseHistoryFields } from './activity-resources';
import { readPageRequest, serialisePage } from './paging';
import type { ServarrProduct } from './servarr-product';

const EVENT_TYPES_BY_NUMBER: Record<string, HistoryEvent['type']> = {
  1: 'grabbed',
  3: 'downloadFolderImported',
  4: 'downloadFailed',
};

export function createHistoryRoutes(state: StackState, product: ServarrProduct): Hono {
  const routes = new Hono();

  /** Returns the matching records, oldest first. */
  function listRecords(query: QueryReader, titleIds: number[], sinceMs = 0): Resource[] {
    const eventTypes = query.getAll('eventType').map((value) => EVENT_TYPES_BY_NUMBER[value] ?? value);
    const events = state.history.filter(
      ({ type, video, download, occurredAtMs }) =>
        occurredAtMs >= sinceMs &&
        video.title.mediaType === product.mediaType &&
        matchesListFilter(titleIds, video.title.libraryEntry?.id) &&
        matchesListFilter(eventTypes, type) &&
        matchesFilter(query.getNumber('seasonNumber'), video.episode?.seasonNumber) &&
        matchesFilter(query.getNumber('episodeId'), video.id) &&
        matchesFilter(query.getString('downloadId'), getDownloadId(download.torrent)),
    );
    return sortBy(events, ['occurredAtMs', 'id']).map((event) => ({
      ...product.serialiseVideoReference(state, event.video, query),
      ...serialiseHistoryFields(event),
    }));
  }

  routes.get('/', (context) => {
    const query = readQuery(context);
    const records = listRecords(query, query.getAll(`${product.resourceName}Ids`).map(Number));
    return context.json(serialisePage(records, readPageRequest(query, 'date')));
  });

  routes.get('/since', (context) => {
    const query = readQuery(context);
    return context.json(listRecords(query, [], Date.parse(query.getString('date') ?? '')));
  });

  routes.get(`/${product.resourceName}`, (context) => {
    const query = readQuery(context);
    return context.json(listRecords(query, [query.getNumber(`${product.resourceName}Id`) ?? 0]).reverse());
  });

  return routes;
}
