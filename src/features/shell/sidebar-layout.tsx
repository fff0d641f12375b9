import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useIsWide } from '@/ui/theme/use-is-wide';

import { Sidebar } from './sidebar';

const FULL_SCREEN_PATHS = ['/player', '/photos/viewer'];

/** Shows the sidebar on a wide window. `children` keep their position in the tree, so a resize does not remount them. */
export function SidebarLayout({ isEnabled, children }: { isEnabled: boolean; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // On Android a full-screen modal covers only its own stack.
  const isFullScreen = FULL_SCREEN_PATHS.includes(usePathname());
  const hasSidebar = useIsWide() && isEnabled && !isFullScreen;

  return (
    <View
      style={[
        styles.window,
        !isFullScreen && { paddingLeft: hasSidebar ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      {hasSidebar && <Sidebar />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: theme.colors.background },
  screens: { flex: 1 },
}));
