import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const MIN_SIDE_COLUMN_WIDTH = 348;

/** The layout below the hero on a screen that has room for two columns. */
export function TitleColumns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  return (
    <View style={styles.columns}>
      <View style={styles.mainColumn}>{main}</View>
      <View style={styles.sideColumn}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  columns: {
    flexDirection: 'row',
    gap: theme.spacing.xxl,
    paddingTop: theme.spacing.sm,
    paddingHorizontal: theme.screenInset,
  },
  mainColumn: { flex: 3, gap: theme.spacing.md },
  sideColumn: { flex: 2, gap: theme.spacing.md, minWidth: MIN_SIDE_COLUMN_WIDTH },
}));
