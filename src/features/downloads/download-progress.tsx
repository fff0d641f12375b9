import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';
import { useNowMs } from '@/ui/use-now-ms';

import { describeSize, describeStatus, describeTransfer, STATE_TONES } from './entries/describe-entry';
import type { DownloadEntry } from './entries/download-entry';

/** An entry's progress bar, size, speed and status. */
export function DownloadProgress({ entry, hasSpeed = true }: { entry: DownloadEntry; hasSpeed?: boolean }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const { key, state, progress } = entry;
  // A failed download can report 100%, which a full bar would present as a success.
  const hasBar = state !== 'seeding' && state !== 'completed' && !(state === 'failed' && progress === 1);

  return (
    <View style={styles.progress}>
      {/* The key keeps a recycled row from animating from the previous entry's progress. */}
      {hasBar && (
        <ProgressBar
          key={key}
          label={i18n.formatMessage(`downloads.state.${state}`)}
          progress={progress}
          tone={STATE_TONES[state]}
        />
      )}
      <View style={styles.captions}>
        <Text variant="footnote" color="textSecondary" isTabular>
          {hasSpeed ? describeTransfer(entry, i18n) : describeSize(entry, i18n)}
        </Text>
        <Text variant="footnote" color="textSecondary" isTabular>
          {describeStatus(entry, nowMs, i18n)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { gap: 5 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: theme.spacing.sm },
}));
