import { orderBy } from 'es-toolkit/array/orderBy';

import { matchesFilter, matchesListFilter, type QueryReader } from '../http/query-reader';
import { getSortName, matchesSearchTerm } from '../state/names';
import type { User } from '../state/stack-state';
import { formatId } from './ids';
import { getCreatedAtMs, getItemWatchState, getLastMediaAddedAtMs, type Item } from './items';

const SORT_KEYS: Record<string, (item: Item, user?: User) => string | number> = {
  SortName: (item) => getSortName(item.name),
  DateCreated: getCreatedAtMs,
  DateLastContentAdded: getLastMediaAddedAtMs,
  DatePlayed: (item, user) => getItemWatchState(user, item).lastPlayedAtMs,
  PremiereDate: ({ title }) => title.premieredAtMs,
  ProductionYear: ({ title }) => title.year,
  CommunityRating: ({ title }) => title.rating,
};

/** Jellyfin accepts a list as a comma-separated value or as a repeated parameter. */
export function readList(query: QueryReader, name: string): string[] {
  return query.getAll(name).flatMap((value) => value.split(','));
}

export function filterItems(items: Item[], query: QueryReader, user?: User): Item[] {
  const ids = readList(query, 'ids');
  const types = readList(query, 'includeItemTypes');
  const filters = readList(query, 'filters');
  const isPlayedFilter = query.getBoolean('isPlayed');
  const parentId = query.getString('parentId');
  const searchTerm = query.getString('searchTerm');

  return items.filter((item) => {
    const { isPlayed, progress } = getItemWatchState(user, item);
    const flags: Record<string, boolean> = {
      IsPlayed: isPlayed,
      IsUnplayed: !isPlayed,
      IsResumable: progress > 0,
      IsNotFolder: item.type !== 'Series',
    };
    return (
      matchesListFilter(ids, item.id) &&
      matchesListFilter(types, item.type) &&
      matchesFilter(isPlayedFilter, isPlayed) &&
      matchesFilter(parentId, item.type === 'Episode' ? formatId('series', item.title.tmdbId) : undefined) &&
      filters.every((filter) => flags[filter]) &&
      (searchTerm === undefined || matchesSearchTerm(item.name, searchTerm))
    );
  });
}

export function sortItems(items: Item[], query: QueryReader, user?: User): Item[] {
  const criteria = readList(query, 'sortBy').map((name) => (item: Item) => SORT_KEYS[name]?.(item, user));
  const orders = readList(query, 'sortOrder').map((order) => (order === 'Descending' ? 'desc' : 'asc'));
  return orderBy(items, criteria, orders.length > 0 ? orders : ['asc']);
}
