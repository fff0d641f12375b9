import type { PhotoStorage } from '@media-control/services/model/photo-library';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Card } from '@/ui/components/layout/card';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

/** Renders nothing after a failure, because a key may be allowed to read photos but not these figures. */
export function StorageCard({ result: { data, isLoading } }: { result: ServiceResult<PhotoStorage> }): ReactNode {
  const { formatMessage, formatBytes } = useI18n();

  if (!data) {
    return (
      isLoading && (
        <Skeleton>
          <SkeletonBlock width="100%" height={92} radius="card" />
        </Skeleton>
      )
    );
  }

  const { photoCount, videoCount, usedBytes, totalBytes } = data;
  const usage = formatMessage('photos.diskUsage', { used: formatBytes(usedBytes), total: formatBytes(totalBytes) });
  return (
    <Card style={styles.card}>
      <Text variant="headline">{formatMessage('photos.counts', { photoCount, videoCount })}</Text>
      <ProgressBar label={usage} progress={usedBytes / totalBytes} />
      <Text variant="caption" color="textSecondary">
        {usage}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.sm },
}));
