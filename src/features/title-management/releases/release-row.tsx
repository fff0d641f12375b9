import type { Release } from '@media-control/services/model/library-manager';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';
import type { Tone } from '@/ui/theme/themes';

const MIN_RELIABLE_SEEDER_COUNT = 5;

interface ReleaseRowProps {
  release: Release;
  nowMs: number;
  control: ReactNode;
}

function getSeederTone(seederCount: number): Tone {
  if (seederCount === 0) {
    return 'danger';
  }
  return seederCount < MIN_RELIABLE_SEEDER_COUNT ? 'warning' : 'success';
}

export function ReleaseRow({ release, nowMs, control }: ReleaseRowProps): ReactNode {
  const { seederCount, publishedAtMs, customFormatScore } = release;
  const { formatMessage, formatBytes, formatAge } = useI18n();
  const details = joinDetails([
    release.indexerName,
    publishedAtMs === undefined ? undefined : formatAge(publishedAtMs, nowMs),
    release.languages.join(', '),
    customFormatScore === 0 ? undefined : formatMessage('releases.score', { score: customFormatScore }),
  ]);

  return (
    <View style={styles.row}>
      <View accessible style={styles.body}>
        <Text variant="headline">{joinDetails([release.quality, formatBytes(release.sizeBytes)])}</Text>
        <Text variant="caption" color="textSecondary">
          {release.name}
        </Text>
        <View style={styles.details}>
          {release.protocol === 'usenet' && <Badge label={formatMessage('releases.usenet')} />}
          {seederCount !== undefined && (
            <Badge
              label={formatMessage('releases.seederCount', { count: seederCount })}
              tone={getSeederTone(seederCount)}
            />
          )}
          <Text variant="footnote" color="textSecondary" style={styles.wrappedText}>
            {details}
          </Text>
        </View>
        {release.rejections.map((rejection, index) => (
          <View key={index} style={styles.rejection}>
            <Icon icon={TriangleAlert} size={16} color="warning" />
            <Text variant="caption" color="warning" style={styles.wrappedText}>
              {rejection}
            </Text>
          </View>
        ))}
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  body: { flex: 1, gap: theme.spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.xs,
    paddingTop: theme.spacing.xs,
  },
  rejection: { flexDirection: 'row', gap: 6, paddingTop: theme.spacing.xs },
  wrappedText: { flexShrink: 1 },
}));
