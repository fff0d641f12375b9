import { useRouter } from 'expo-router';

import { useScreenWidth } from '@/ui/navigation/navigation-metrics';

const MIN_SPLIT_WIDTH = 820;

/** Whether a download's details fit beside the list. */
export function useHasDetailPane(): boolean {
  return useScreenWidth() >= MIN_SPLIT_WIDTH;
}

/** Returns a function that shows an entry in the pane of the Downloads screen, or else in a sheet. */
export function useOpenDetails(): (entryKey: string) => void {
  const router = useRouter();
  const hasDetailPane = useHasDetailPane();

  return (entryKey) =>
    hasDetailPane
      ? router.setParams({ entryKey })
      : router.push({ pathname: '/downloads/details', params: { entryKey } });
}
