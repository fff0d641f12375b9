import { union } from 'es-toolkit/array/union';
import { once } from 'es-toolkit/function/once';

import { normaliseSearchText } from './normalise-search-text';

interface SearchEntry {
  /** A result of `normaliseSearchText`. */
  searchText: string;
}

export type Search<Item> = (query: string) => Item[];

/** Returns the entries that contain every word of `query`, in their given order, except that an exact match is first. */
export function searchEntries<Entry extends SearchEntry>(entries: Entry[], query: string): Entry[] {
  const searchText = normaliseSearchText(query);
  if (searchText === '') {
    return entries;
  }

  // With the hyphen as a separator, "star-wars" finds "Star Wars" as well as "Star-Wars".
  const words = normaliseSearchText(query.replaceAll('-', ' ')).split(' ');
  let matches = entries;
  for (const word of words) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }

  const exactMatches = matches.filter((entry) => entry.searchText === searchText);
  return exactMatches.length === 0 ? matches : union(exactMatches, matches);
}

/**
 * `searchEntries` for items without a `searchText`. Their texts are normalised once, for the first non-empty query.
 * A component keeps the result with `useMemo`, because the React Compiler would create it again for each query.
 */
export function createSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const getEntries = once(() => items.map((item) => ({ item, searchText: normaliseSearchText(getText(item)) })));
  return (query) => (query === '' ? items : searchEntries(getEntries(), query).map(({ item }) => item));
}
