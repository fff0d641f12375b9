import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { STALE_TIME_MS } from '@/connections/queries/service-query';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { SkeletonChips, SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { RoomList } from './list/room-list';
import { useCardColumnCount } from './list/use-card-column-count';
import { homeSnapshotQuery } from './queries';

export function SmartHomeScreen(): ReactNode {
  return <CapabilityScreen capability="smartHome" Content={SmartHomeContent} />;
}

function SmartHomeContent(props: CapabilityContentProps): ReactNode {
  const { service, title, switcher } = props;
  // The snapshot is only the first paint: the stream replaces it.
  const result = useServiceQuery(homeSnapshotQuery, { service, parameters: {} }, { staleTimeMs: STALE_TIME_MS.long });

  if (result.data) {
    return <RoomList {...props} result={result} initialSnapshot={result.data} />;
  }
  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ScrollScreen width="full">
        {switcher}
        {result.error ? <ServiceErrorMessage service={service} error={result.error} /> : <RoomSkeleton />}
      </ScrollScreen>
    </>
  );
}

function RoomSkeleton(): ReactNode {
  const columnCount = useCardColumnCount();
  const wideCardCount = Math.ceil(columnCount / 2);

  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonChips />
      <SkeletonHeading />
      <Grid columnCount={wideCardCount}>
        {range(wideCardCount).map((index) => (
          <Card key={index} style={styles.skeleton}>
            <SkeletonBlock width={34} height={34} radius="poster" />
            <SkeletonBlock height={44} radius="backdrop" />
          </Card>
        ))}
      </Grid>
      <Grid columnCount={columnCount}>
        {range(2 * columnCount).map((index) => (
          <Card key={index} style={styles.skeleton}>
            <SkeletonBlock width={34} height={34} radius="poster" />
            <SkeletonBlock width="75%" height={14} />
            <SkeletonBlock width="30%" height={10} />
          </Card>
        ))}
      </Grid>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { gap: theme.spacing.md },
}));
