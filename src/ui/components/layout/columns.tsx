import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHasColumns } from './use-has-columns';

interface ColumnsProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** The width of `primary` as a multiple of the width of `secondary`. */
  widthRatio?: number;
}

/** Two columns where the screen has room for them; otherwise `secondary` is below `primary`. */
export function Columns({ primary, secondary, widthRatio = 1 }: ColumnsProps): ReactNode {
  const isSideBySide = useHasColumns();

  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      <View style={[styles.column, isSideBySide && { flex: widthRatio }]}>{primary}</View>
      <View style={[styles.column, isSideBySide && { flex: 1 }]}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.lg },
  column: { gap: theme.spacing.md },
}));
