import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';

const CARD_COUNT = 4;

export function MachineSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <Skeleton>
      <Grid columnCount={columnCount}>
        {range(CARD_COUNT).map((index) => (
          <Card key={index} style={styles.card}>
            <View style={styles.header}>
              <SkeletonBlock width={40} height={40} radius="backdrop" />
              <View style={styles.titles}>
                <SkeletonBlock width="45%" height={14} />
                <SkeletonBlock width="65%" height={10} />
              </View>
            </View>
            <SkeletonBlock height={4} />
          </Card>
        ))}
      </Grid>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xxl },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  titles: { flex: 1, gap: theme.spacing.sm },
}));
