import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { Card } from '@/ui/components/layout/card';

export function FindingSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.blocks}>
      <SkeletonHeading />
      <Card style={styles.blocks}>
        <View style={styles.header}>
          <SkeletonBlock width={46} height={69} radius="thumbnail" />
          <SkeletonBlock width="45%" height={14} />
        </View>
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="90%" height={10} />
        <SkeletonBlock width="40%" height={10} />
        <SkeletonBlock height={44} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  blocks: { gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
}));
