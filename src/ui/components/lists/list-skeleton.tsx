import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '../feedback/skeleton';
import { Grid } from '../layout/grid';
import { ListGroup } from './list-group';

interface ListSkeletonProps {
  rowCount?: number;
  columnCount?: number;
  leading?: 'poster' | 'backdrop' | 'tile' | 'none';
  hasProgressBar?: boolean;
  /** The placeholders of what is above the rows. */
  children?: ReactNode;
}

export function ListSkeleton({
  rowCount = 3,
  columnCount = 1,
  leading = 'poster',
  hasProgressBar = false,
  children,
}: ListSkeletonProps): ReactNode {
  return (
    <Skeleton style={styles.blocks}>
      {children}
      <ListGroup>
        {range(rowCount).map((rowIndex) => (
          <Grid key={rowIndex} columnCount={columnCount}>
            {range(columnCount).map((columnIndex) => (
              <View key={columnIndex} style={styles.row}>
                {leading === 'poster' && <SkeletonBlock width={46} height={69} radius="thumbnail" />}
                {leading === 'backdrop' && <SkeletonBlock width={84} height={47} radius="backdrop" />}
                {leading === 'tile' && <SkeletonBlock width={34} height={34} radius="poster" />}
                <View style={styles.lines}>
                  <SkeletonBlock width={rowIndex % 2 === 0 ? '55%' : '75%'} height={14} />
                  <SkeletonBlock width="30%" height={10} />
                  {hasProgressBar && <SkeletonBlock height={4} />}
                </View>
              </View>
            ))}
          </Grid>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  blocks: { gap: theme.spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  lines: { flex: 1, gap: 10, paddingVertical: theme.spacing.xxs },
}));
