import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface SplitViewProps {
  /** A `DetailPane`. Without one, the list fills the screen. */
  pane: ReactNode;
  children: ReactNode;
}

/** The body of a screen that has a list beside its details. */
export function SplitView({ pane, children }: SplitViewProps): ReactNode {
  return (
    <View style={styles.columns}>
      <View style={styles.list}>{children}</View>
      {pane}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
});
