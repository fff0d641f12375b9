import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Separator } from './separator';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive cells look like a ListGroup. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactNode {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && (
        <View style={styles.separator}>
          <Separator />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { overflow: 'hidden', backgroundColor: theme.colors.surface },
  // Adds no height: FlashList ignores the one-point change when a row becomes, or stops being, the first.
  separator: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: theme.radii.card, borderTopRightRadius: theme.radii.card },
  last: { borderBottomLeftRadius: theme.radii.card, borderBottomRightRadius: theme.radii.card },
}));
