import { union } from 'es-toolkit/array/union';

import type { IndexedTitle } from '@/connections/title-index/indexed-title';
import { normaliseSearchText } from '@/connections/title-index/search-text';

/** Returns the titles that contain every word of `query`, in their given order, except that an exact match is first. */
export function searchTitles<Item extends Pick<IndexedTitle, 'searchText'>>(titles: Item[], query: string): Item[] {
  const searchText = normaliseSearchText(query);
  if (searchText === '') {
    return titles;
  }

  // With the hyphen as a separator, "star-wars" finds "Star Wars" as well as "Star-Wars".
  const words = normaliseSearchText(query.replaceAll('-', ' ')).split(' ');
  let matches = titles;
  for (const word of words) {
    matches = matches.filter((title) => title.searchText.includes(word));
  }

  const exactMatches = matches.filter((title) => title.searchText === searchText);
  return exactMatches.length === 0 ? matches : union(exactMatches, matches);
}
