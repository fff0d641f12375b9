import type { IndexedTitle } from '@/connections/title-index/indexed-title';
import type { LibrarySortOrder } from '@/database/settings';

// Media servers and library managers ignore the same articles by default.
const LEADING_ARTICLE_PATTERN = /^(?:the|an?) /;

const SORT_FIELDS = { recentlyAdded: 'addedAtMs', year: 'year', rating: 'rating', size: 'sizeBytes' } as const;

/** Compares the normalised text by code point: on Hermes, each `localeCompare` is a call into the platform. */
function sortByName(titles: IndexedTitle[]): IndexedTitle[] {
  return titles
    .map((title) => ({ title, key: title.searchText.replace(LEADING_ARTICLE_PATTERN, '') }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ title }) => title);
}

/** Names ascend. Every other order descends, and ends with the titles that lack the value. */
export function sortTitles(titles: IndexedTitle[], sortOrder: LibrarySortOrder): IndexedTitle[] {
  if (sortOrder === 'name') {
    return sortByName(titles);
  }
  const field = SORT_FIELDS[sortOrder];
  return [...titles].sort((first, second) => (second[field] ?? 0) - (first[field] ?? 0));
}
