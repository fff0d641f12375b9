import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';

import type { ChartContent } from './chart-contents';

const BAR_WIDTHS = ['62%', '50%', '40%', '30%', '18%'] as const;
const COLUMN_HEIGHTS = [24, 44, 36, 64, 84, 72, 140, 112];

export function ChartSkeleton({ kind }: Pick<ChartContent, 'kind'>): ReactNode {
  if (kind === 'ranking') {
    return (
      <Skeleton style={styles.bars}>
        {BAR_WIDTHS.map((width) => (
          <View key={width} style={styles.bar}>
            <SkeletonBlock width="26%" height={12} />
            <SkeletonBlock width={width} height={12} />
          </View>
        ))}
      </Skeleton>
    );
  }
  return (
    <Skeleton style={styles.columns}>
      {COLUMN_HEIGHTS.map((height) => (
        <View key={height} style={styles.column}>
          <SkeletonBlock height={height} radius="thumbnail" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  bars: { gap: 18, paddingVertical: theme.spacing.xs },
  bar: { flexDirection: 'row', gap: theme.spacing.xl },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm },
  column: { flex: 1 },
}));
