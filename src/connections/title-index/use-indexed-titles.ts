import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '../runtime-context';
import { getIndexQueryKey } from './index-cache';
import type { IndexedTitle } from './indexed-title';
import { loadIndexedTitles } from './load-indexed-titles';
import { useIndexedServices } from './use-indexed-services';

const NO_TITLES: IndexedTitle[] = [];

/** Reads every stored title of the active profile. It contacts no service. */
export function useIndexedTitles(): { titles: IndexedTitle[]; isReading: boolean } {
  const { database } = useRuntime();
  const services = useIndexedServices();
  const isFocused = useIsFocused();

  const { data, isPending, isFetching } = useQuery({
    queryKey: getIndexQueryKey(services, 'indexedTitles'),
    queryFn: () => loadIndexedTitles(database, services),
    enabled: isFocused,
    staleTime: Infinity,
    // The result is too large to compare with the previous one, or to keep for a previous viewer.
    structuralSharing: false,
    gcTime: 0,
    throwOnError: true,
  });
  return { titles: data ?? NO_TITLES, isReading: isPending || isFetching };
}
