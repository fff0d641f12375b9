import type { ReleaseFacts } from '@media-control/services/model/library-manager';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { translateLanguageName } from '@/i18n/formatters/format-language';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';
import type { ColorName } from '@/ui/theme/themes';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

const MIN_RELIABLE_SEEDER_COUNT = 5;

interface ReleaseRowProps {
  release: ReleaseFacts;
  /** Defaults to the quality. */
  heading?: string;
  nowMs: number;
  control: ReactNode;
}

function getSeederColor(seederCount: number): ColorName {
  if (seederCount === 0) {
    return 'danger';
  }
  return seederCount < MIN_RELIABLE_SEEDER_COUNT ? 'warning' : 'success';
}

export function ReleaseRow({ release, heading, nowMs, control }: ReleaseRowProps): ReactNode {
  const { seederCount, publishedAtMs, customFormatScore = 0, languages = [], rejections = [] } = release;
  const { formatMessage, formatBytes, formatAge, locale } = useI18n();
  const separator = useIsNarrow() ? '\n' : ' · ';
  const details = joinDetails([
    release.indexerName,
    publishedAtMs === undefined ? undefined : formatAge(publishedAtMs, nowMs),
  ]);
  const languagesAndScore = joinDetails([
    languages.map((language) => translateLanguageName(language, locale)).join(', '),
    customFormatScore === 0 ? undefined : formatMessage('releases.score', { score: customFormatScore }),
  ]);

  return (
    <View style={styles.row}>
      <View accessible style={styles.body}>
        <View style={styles.heading}>
          <Text variant="headline">{heading ?? release.quality ?? release.indexerName}</Text>
          <Badge label={formatBytes(release.sizeBytes)} />
        </View>
        <Text variant="footnote" color="textSecondary">
          {release.name}
        </Text>
        <Text variant="footnote" color="textSecondary">
          <Text variant="footnoteStrong" color={seederCount === undefined ? 'text' : getSeederColor(seederCount)}>
            {release.protocol === 'usenet'
              ? formatMessage('releases.usenet')
              : formatMessage('releases.seederCount', { count: seederCount ?? 0 })}
          </Text>
          {separator + details}
        </Text>
        {languagesAndScore !== '' && (
          <Text variant="footnote" color="textSecondary">
            {languagesAndScore}
          </Text>
        )}
        {rejections.map((rejection, index) => (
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
  body: { flex: 1, gap: theme.spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.sm },
  rejection: { flexDirection: 'row', gap: 6 },
  wrappedText: { flexShrink: 1 },
}));
