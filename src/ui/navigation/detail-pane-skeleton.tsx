import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '../components/feedback/skeleton';
import { SkeletonBarChart } from '../components/feedback/skeleton-parts';
import { ListSkeleton } from '../components/lists/list-skeleton';
import { DetailPane } from './detail-pane';
import { useHasDetailPane } from './navigation-metrics';

/** The pane beside a loading list, where it fits. Screen readers get the state from the list's own skeleton. */
export function DetailPaneSkeleton({ layout = 'details' }: { layout?: 'details' | 'chart' }): ReactNode {
  const hasDetailPane = useHasDetailPane();

  return (
    hasDetailPane && (
      <DetailPane>
        <View aria-hidden style={styles.content}>
          {layout === 'details' ? (
            <ItemDetailsSkeleton />
          ) : (
            <Skeleton>
              <SkeletonBarChart />
            </Skeleton>
          )}
        </View>
      </DetailPane>
    )
  );
}

function ItemDetailsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton style={styles.titles}>
        <SkeletonBlock width="45%" height={28} radius="thumbnail" />
        <SkeletonBlock width="65%" height={10} />
      </Skeleton>
      <ListSkeleton leading="tile" rowCount={1} />
      <ListSkeleton leading="none" rowCount={1} hasProgressBar />
      <ListSkeleton leading="none" rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.md },
  titles: { gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
}));
