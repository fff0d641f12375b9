import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Sidebar } from './sidebar';
import { useHasSidebar, useIsFullScreen } from './use-has-sidebar';

/** Shows the sidebar on a wide window. `children` keep their position in the tree, so a resize does not remount them. */
export function SidebarLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFullScreen = useIsFullScreen();
  const hasSidebar = useHasSidebar();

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
