import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object/pick';

import type { IndexEntry } from '@/database/schema/index-entries';

import {
  type QueryOptions,
  type ServiceResult,
  useServiceQueries,
  useTargetQueries,
} from '../queries/use-service-query';
import { useRuntime } from '../runtime-context';
import { useServices } from '../use-services';
import { findTitleEntries, type TitleReference } from './find-title-entries';
import { getIndexQueryKey } from './index-cache';
import {
  type IndexRefresh,
  managerRefreshQuery,
  mediaServerRefreshQuery,
  newTitlesRefreshQuery,
} from './refresh-queries';
import { useIndexedServices } from './use-indexed-services';

export interface TitleEntries {
  /** Media servers first. Undefined until the stored index has been read. */
  entries: IndexEntry[] | undefined;
  /** One for each service that is being indexed. While one `isLoading`, the absence of its entry proves nothing. */
  refreshResults: ServiceResult<IndexRefresh>[];
}

/** A manager finds a title by its external ids, so a reference that has only its item id needs its entries. */
function useManagerRefresh({ serviceId, tmdbId, tvdbId }: TitleReference): ServiceResult<IndexRefresh>[] {
  const lacksExternalId = tmdbId === undefined && tvdbId === undefined;
  const targets = useServices('libraryManager')
    .filter(({ id }) => lacksExternalId && id === serviceId)
    .map((service) => ({ service, parameters: {} }));
  return useTargetQueries(managerRefreshQuery, targets);
}

/**
 * Finds a title on every service, and refreshes a media server's entries when they are missing or stale.
 * `pollIntervalMs` repeats only the small request for the newest titles, which suits waiting for an import.
 */
export function useTitleEntries(title: TitleReference, options?: QueryOptions): TitleEntries {
  const { database } = useRuntime();
  const services = useIndexedServices();
  const refreshResults = [...useServiceQueries(mediaServerRefreshQuery, {}), ...useManagerRefresh(title)];
  useServiceQueries(newTitlesRefreshQuery, {}, options);

  const reference = pick(title, ['mediaType', 'tmdbId', 'tvdbId', 'imdbId', 'serviceId', 'itemId']);
  const { data: entries } = useQuery({
    queryKey: getIndexQueryKey(services, 'titleEntries', reference),
    queryFn: () => findTitleEntries(database, services, reference),
    // A reference gains ids as services answer.
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    throwOnError: true,
  });
  return { entries, refreshResults };
}
