import { searchEntries } from '@media-control/services/text/search';
import { useDeferredValue, useMemo, useState } from 'react';

import type { IndexedTitle } from '@/connections/title-index/indexed-title';
import type { LibrarySortOrder } from '@/database/settings';

import { filterTitles, type LibraryFilters } from './filter-titles';
import { sortTitles } from './sort-titles';

export interface LibrarySelection {
  query: string;
  setQuery: (query: string) => void;
  filters: LibraryFilters;
  setFilters: (filters: LibraryFilters) => void;
  /** The number of titles that pass the filters, whatever the query. */
  filteredTitleCount: number;
  visibleTitles: IndexedTitle[];
}

export function useLibrarySelection(titles: IndexedTitle[], sortOrder: LibrarySortOrder): LibrarySelection {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<LibraryFilters>({});
  const deferredQuery = useDeferredValue(query);

  // The React Compiler would memoise the three steps as one, and every keystroke would sort the library again.
  const sortedTitles = useMemo(() => sortTitles(titles, sortOrder), [titles, sortOrder]);
  const filteredTitles = useMemo(() => filterTitles(sortedTitles, filters), [sortedTitles, filters]);
  const visibleTitles = useMemo(() => searchEntries(filteredTitles, deferredQuery), [filteredTitles, deferredQuery]);

  return { query, setQuery, filters, setFilters, filteredTitleCount: filteredTitles.length, visibleTitles };
}
