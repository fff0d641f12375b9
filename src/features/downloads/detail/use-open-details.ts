import { useRouter } from 'expo-router';

import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';

/** Returns a function that shows an entry in the pane of the Downloads screen, or else in a sheet. */
export function useOpenDetails(): (entryKey: string) => void {
  const router = useRouter();
  const hasDetailPane = useHasDetailPane();

  return (entryKey) =>
    hasDetailPane
      ? router.setParams({ entryKey })
      : router.push({ pathname: '/downloads/details', params: { entryKey } });
}
