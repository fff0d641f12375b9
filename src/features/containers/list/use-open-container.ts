import { useRouter } from 'expo-router';

import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';

/** Returns a function that shows a container in the pane beside the list, or else on its own screen. */
export function useOpenContainer(serviceId: string, containerKey: string): () => void {
  const router = useRouter();
  const hasDetailPane = useHasDetailPane();

  return () =>
    hasDetailPane
      ? router.setParams({ containerKey })
      : router.push({ pathname: '/containers/details', params: { serviceId, containerKey } });
}
