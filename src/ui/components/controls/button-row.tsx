import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const MIN_BUTTON_WIDTH = 150;

/** Gives its buttons equal widths, and stacks them on a narrow screen or with large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button !== null && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * runtime.fontScale },
}));
