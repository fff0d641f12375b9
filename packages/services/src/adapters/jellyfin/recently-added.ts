import { compact, keyBy, orderBy, uniqBy } from 'es-toolkit';

import type { LibraryTitle } from '../../model/media-server';
import type { ViewerClient } from './api';
import { createLibraryRequest, listItems, TITLE_FIELDS } from './item-queries';
import { mapTitle } from './mapping';
import { episodeSummarySchema, type TitleItem, titleItemSchema } from './schemas';

/** Episodes arrive a season at a time, so one title in the row takes this many episodes on average. */
const EPISODES_PER_TITLE = 10;

const NEWEST_FIRST_QUERY = { sortBy: 'DateCreated', sortOrder: 'Descending', enableTotalRecordCount: false };

/** The import of a film, or of one episode of a series. */
interface Addition {
  titleItemId: string;
  addedAtMs?: number;
}

/** Returns the newest addition of each title, newest first. */
export function selectNewestAdditions(additions: Addition[], limit: number): Addition[] {
  const sortedAdditions = orderBy(additions, [({ addedAtMs = 0 }) => addedAtMs], ['desc']);
  return uniqBy(sortedAdditions, (addition) => addition.titleItemId).slice(0, limit);
}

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
