import type { PhotoStorage } from '@media-control/services/model/photo-library';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

/** Renders nothing after a failure, because a key may be allowed to read photos but not these figures. */
export function StorageSummary({ result: { data, isLoading } }: { result: ServiceResult<PhotoStorage> }): ReactNode {
  const { formatMessage, formatBytes } = useI18n();

  if (!data) {
    return (
      isLoading && (
        <Skeleton style={styles.summary}>
          <SkeletonBlock width="30%" height={18} />
          <SkeletonBlock height={4} />
        </Skeleton>
      )
    );
  }

  const { photoCount, videoCount, usedBytes, totalBytes } = data;
  const usage = formatMessage('photos.diskUsage', { used: formatBytes(usedBytes), total: formatBytes(totalBytes) });
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <Text variant="captionStrong">{formatMessage('photos.counts', { photoCount, videoCount })}</Text>
        <Text variant="caption" color="textSecondary">
          {usage}
        </Text>
      </View>
      <ProgressBar label={usage} progress={usedBytes / totalBytes} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.sm, padding: theme.spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: theme.spacing.md },
}));
