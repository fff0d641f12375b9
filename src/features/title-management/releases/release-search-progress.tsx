import { range } from 'es-toolkit/math/range';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ListRow } from '@/ui/components/lists/list-row';
import { MIN_COLUMN_WIDTH } from '@/ui/navigation/use-column-list-props';

const SLOW_SEARCH_THRESHOLD_MS = 15_000;
const SKELETON_ROW_COUNT = 5;

export function ReleaseSearchProgress({ serviceName }: { serviceName: string }): ReactNode {
  const { formatMessage } = useI18n();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const [phase, setPhase] = useState<'searching' | 'slow'>('searching');

  useEffect(() => {
    const timer = setTimeout(() => setPhase('slow'), SLOW_SEARCH_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      <Card role="status" aria-live="polite" isPadded={false}>
        <ListRow
          leading={<Spinner color="accent" />}
          title={formatMessage(`releases.${phase}.title`)}
          subtitle={formatMessage(`releases.${phase}.message`, { service: serviceName })}
        />
      </Card>
      <Skeleton>
        <Grid columnCount={columnCount}>
          {range(SKELETON_ROW_COUNT * columnCount).map((index) => (
            <Card key={index} style={styles.lines}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="85%" height={10} />
              <SkeletonBlock width="60%" height={10} />
            </Card>
          ))}
        </Grid>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.md },
  lines: { gap: theme.spacing.lg },
}));
