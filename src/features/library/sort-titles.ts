import { padNumbers, sortByKey } from '@media-control/services/text/sort';

import type { IndexedTitle } from '@/connections/title-index/indexed-title';
import type { LibrarySortOrder } from '@/database/settings';

// Media servers and library managers ignore the same articles by default.
const LEADING_ARTICLE_PATTERN = /^(?:the|an?) /;

const SORT_FIELDS = { recentlyAdded: 'addedAtMs', year: 'year', rating: 'rating', size: 'sizeBytes' } as const;

/** Names ascend. Every other order descends, and ends with the titles that lack the value. */
export function sortTitles(titles: IndexedTitle[], sortOrder: LibrarySortOrder): IndexedTitle[] {
  if (sortOrder === 'name') {
    return sortByKey(titles, ({ searchText }) => padNumbers(searchText.replace(LEADING_ARTICLE_PATTERN, '')));
  }
  const field = SORT_FIELDS[sortOrder];
  return [...titles].sort((first, second) => (second[field] ?? 0) - (first[field] ?? 0));
}
