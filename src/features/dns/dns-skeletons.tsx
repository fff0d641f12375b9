import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';

const CHART_HEIGHT = 152;

export function BlockingSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton style={styles.blocks}>
        <View style={styles.row}>
          <SkeletonBlock width={44} height={44} radius="backdrop" />
          <SkeletonBlock width="50%" height={14} />
        </View>
        <SkeletonBlock width="20%" height={12} />
        <SkeletonBlock height={44} />
      </Skeleton>
    </Card>
  );
}

export function SummarySkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton style={styles.blocks}>
        <SkeletonBlock width="25%" height={14} />
        <SkeletonBlock width="55%" height={30} radius="thumbnail" />
        <SkeletonBlock height={CHART_HEIGHT} radius="backdrop" />
      </Skeleton>
    </Card>
  );
}

export function ChartSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={CHART_HEIGHT} radius="backdrop" />
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  blocks: { gap: theme.spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
}));
