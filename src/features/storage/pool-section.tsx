import type { Pool } from '@media-control/services/model/storage-host';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { Section } from '@/ui/components/layout/section';

import { sortPoolsBySize } from './describe-storage';
import { PoolCard } from './pool-card';

export function PoolSection({ result }: { result: ServiceResult<Pool[]> }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Section title={formatMessage('storage.pools')}>
      <QueryView result={result} errorLayout="notice" skeleton={<PoolSkeleton />}>
        {(pools) => (
          <View style={styles.cards}>
            {sortPoolsBySize(pools).map((pool) => (
              <PoolCard key={pool.id} pool={pool} />
            ))}
          </View>
        )}
      </QueryView>
    </Section>
  );
}

function PoolSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="30%" height={14} />
        <SkeletonBlock width="45%" height={28} radius="thumbnail" />
        <SkeletonBlock height={8} />
        <SkeletonBlock width="35%" height={10} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  cards: { gap: theme.spacing.md },
  skeleton: { gap: theme.spacing.lg },
}));
