import { usePathname } from 'expo-router';

import { useSettings } from '@/connections/use-settings';
import { useIsWide } from '@/ui/theme/use-is-wide';

const FULL_SCREEN_PATHS = ['/player', '/photos/viewer'];

export function useIsFullScreen(): boolean {
  return FULL_SCREEN_PATHS.includes(usePathname());
}

export function useHasSidebar(): boolean {
  const hasProfile = useSettings().activeProfileId !== null;
  // On Android a full-screen modal covers only its own stack.
  const isFullScreen = useIsFullScreen();
  return useIsWide() && hasProfile && !isFullScreen;
}
