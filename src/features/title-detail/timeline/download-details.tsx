import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatEpisodes } from '@/features/titles/format-episodes';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';
import type { Tone } from '@/ui/theme/themes';

import type { TitleDownload } from '../records/title-downloads';

export function DownloadDetails({ download, tone }: { download: TitleDownload; tone: Tone }): ReactNode {
  const { progress, sizeBytes, speedBps, etaSec } = download;
  const i18n = useI18n();
  const isActive = download.state === 'downloading';

  return (
    <>
      <ProgressBar label={i18n.formatMessage('timeline.downloadProgress')} progress={progress} tone={tone} />
      <View accessible style={styles.figures}>
        <Text variant="caption" color="textSecondary" isTabular style={styles.amount}>
          {joinDetails([
            formatEpisodes(download.episodes, i18n),
            sizeBytes > 0 ? i18n.formatByteProgress(sizeBytes * progress, sizeBytes) : undefined,
            isActive && speedBps !== undefined ? i18n.formatSpeed(speedBps) : undefined,
          ])}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {isActive && etaSec !== undefined ? i18n.formatTimeLeft(etaSec) : i18n.formatPercent(progress)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    paddingTop: theme.spacing.xxs,
  },
  amount: { flexShrink: 1 },
}));
