import { compact } from 'es-toolkit/array/compact';
import { keyBy } from 'es-toolkit/array/keyBy';

import type { LibraryTitle } from '../../model/media-server';
import { EPISODES_PER_TITLE, selectNewestAdditions } from '../media-server/additions';
import type { ViewerClient } from './api';
import { createLibraryRequest, listItems, TITLE_FIELDS } from './item-queries';
import { mapTitle } from './mapping';
import { episodeSummarySchema, type TitleItem, titleItemSchema } from './schemas';

const NEWEST_FIRST_QUERY = { sortBy: 'DateCreated', sortOrder: 'Descending', enableTotalRecordCount: false };

async function listTitleItems(client: ViewerClient, itemIds: string[]): Promise<TitleItem[]> {
  // An empty `ids` parameter would filter nothing.
  if (itemIds.length === 0) {
    return [];
  }
  return listItems(client, titleItemSchema, createLibraryRequest({ ids: itemIds.join(','), fields: TITLE_FIELDS }));
}

/** Does not use /Items/Latest, which hides played items by default and omits the dates of grouped episodes. */
export async function listRecentlyAdded(
  serviceId: string,
  client: ViewerClient,
  limit: number,
): Promise<LibraryTitle[]> {
  const movieQuery = { ...NEWEST_FIRST_QUERY, includeItemTypes: 'Movie', fields: TITLE_FIELDS, limit };
  const episodeQuery = {
    ...NEWEST_FIRST_QUERY,
    includeItemTypes: 'Episode',
    fields: 'DateCreated',
    enableImages: false,
    enableUserData: false,
    limit: limit * EPISODES_PER_TITLE,
  };
  const [movies, episodes] = await Promise.all([
    listItems(client, titleItemSchema, createLibraryRequest(movieQuery)),
    listItems(client, episodeSummarySchema, createLibraryRequest(episodeQuery)),
  ]);

  const additions = selectNewestAdditions(
    [
      ...movies.map((movie) => ({ titleItemId: movie.Id, addedAtMs: movie.DateCreated })),
      ...episodes.map((episode) => ({ titleItemId: episode.SeriesId, addedAtMs: episode.DateCreated })),
    ],
    limit,
  );
  const movieIds = new Set(movies.map((movie) => movie.Id));
  const seriesIds = additions.map((addition) => addition.titleItemId).filter((itemId) => !movieIds.has(itemId));
  const series = await listTitleItems(client, seriesIds);

  const itemsById = keyBy([...movies, ...series], (item) => item.Id);
  return compact(
    additions.map(({ titleItemId, addedAtMs }) => {
      const item = itemsById[titleItemId];
      return item && { ...mapTitle(serviceId, item), addedAtMs };
    }),
  );
}
