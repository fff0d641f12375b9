import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Places two buttons side by side, or stacks them when a label needs more than half of the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button !== null && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '47.5%' },
}));
