import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';

import { type DiscoverTitle, mergeLookupResults } from '../discover-title';
import { catalogSearchQuery, managerSearchQuery } from '../queries';
import { type TitleList, useTitlePages } from '../use-title-pages';

function useManagerSearch(parameters: { query: string } | undefined): TitleList {
  const managers = useServices('libraryManager');
  const targets = parameters ? managers.map((service) => ({ service, parameters })) : [];
  const results = useTargetQueries(managerSearchQuery, targets);
  return { titles: mergeLookupResults(results.map(({ data = [] }) => data)), results };
}

/**
 * Searches the request manager or, without one, every library manager. An empty `query` reads nothing.
 * The titles of the previous query are kept until a service has titles for this one, or all have answered.
 */
export function useTitleSearch(query: string): TitleList {
  const hasRequestManager = useServices('requestManager').length > 0;
  const parameters = query === '' ? undefined : { query };
  const catalogList = useTitlePages(catalogSearchQuery, parameters);
  const managerList = useManagerSearch(hasRequestManager ? undefined : parameters);
  const list = hasRequestManager ? catalogList : managerList;

  const [titles, setTitles] = useState<DiscoverTitle[]>([]);
  const isAwaitingTitles = list.titles.length === 0 && list.results.some(({ isLoading }) => isLoading);
  if (!isAwaitingTitles && !isEqual(titles, list.titles)) {
    setTitles(list.titles);
  }
  return { ...list, titles };
}
