import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Rows of equally wide cells. A child with `flexGrow` takes the height of its row. */
export function Grid({ columnCount, children }: GridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { gap: theme.spacing.md },
  row: { flexDirection: 'row', gap: theme.spacing.md },
  cell: { flex: 1 },
}));
