import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { MIN_COLUMN_WIDTH } from '@/ui/navigation/use-column-list-props';

const ROW_COUNT = 5;
const CHIP_WIDTHS = [52, 100, 112];

export function RequestListSkeleton(): ReactNode {
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);

  return (
    <Skeleton style={styles.list}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={36} />
        ))}
      </View>
      <Grid columnCount={columnCount}>
        {range(ROW_COUNT * columnCount).map((index) => (
          <Card key={index} style={styles.card}>
            <SkeletonBlock width={52} height={78} radius="thumbnail" />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="35%" height={10} />
              <SkeletonBlock width="45%" height={10} />
            </View>
          </Card>
        ))}
      </Grid>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.spacing.md },
  chips: { flexDirection: 'row', gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  card: { flexDirection: 'row', gap: theme.spacing.md, padding: theme.spacing.md },
  lines: { flex: 1, justifyContent: 'space-around' },
}));
