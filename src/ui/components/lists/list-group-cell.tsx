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
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { overflow: 'hidden', backgroundColor: theme.colors.surface },
  first: { borderTopLeftRadius: theme.radii.card, borderTopRightRadius: theme.radii.card },
  last: { borderBottomLeftRadius: theme.radii.card, borderBottomRightRadius: theme.radii.card },
}));
