import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { countStoredTitles, type TitleCounts } from '@/database/repositories/title-count-repository';

import { useRuntime } from '../runtime-context';
import { getIndexQueryKey } from './index-cache';
import { useIndexedServices } from './use-indexed-services';

const NO_COUNTS: TitleCounts = { movieCount: 0, seriesCount: 0, countsByGenre: new Map(), countsByYear: new Map() };

/** Counts the active profile's stored titles that have a file. It contacts no service. */
export function useTitleCounts(): { counts: TitleCounts; isReading: boolean } {
  const { database } = useRuntime();
  const services = useIndexedServices();
  const isFocused = useIsFocused();

  const { data, isPending, isFetching } = useQuery({
    queryKey: getIndexQueryKey(services, 'titleCounts'),
    queryFn: () => countStoredTitles(database, services),
    enabled: isFocused,
    staleTime: Infinity,
    // The sample profile is reset under the same ids, so a result must not outlive its screen.
    gcTime: 0,
    throwOnError: true,
  });
  return { counts: data ?? NO_COUNTS, isReading: isPending || isFetching };
}
