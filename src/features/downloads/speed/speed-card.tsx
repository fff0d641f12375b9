import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Sparkline } from '@/ui/components/charts/sparkline';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';

import { summariseTransfers, type TransferSummary } from '../entries/transfer-summary';
import type { DownloadEntries } from '../entries/use-download-entries';
import { appendSpeedSample, type SpeedSample } from './speed-history';
import { useClientStatuses } from './use-client-statuses';

const GRAPH_HEIGHT = 34;
// Without headroom, a steady speed would draw a filled box.
const AXIS_HEADROOM_FACTOR = 1.3;

function useSpeedHistory(sample: SpeedSample): number[] {
  const [samples, setSamples] = useState([sample]);
  if (sample.readAtMs !== samples.at(-1)?.readAtMs) {
    setSamples(appendSpeedSample(samples, sample));
  }
  return samples.map(({ speedBps }) => speedBps);
}

function describeSummary(summary: TransferSummary, { formatMessage, formatBytes }: I18n): string {
  const { downloadingCount, pausedCount, remainingBytes } = summary;
  if (downloadingCount > 0 || remainingBytes > 0) {
    return joinDetails([
      formatMessage('downloads.speed.activeCount', { count: downloadingCount }),
      formatMessage('downloads.speed.sizeLeft', { size: formatBytes(remainingBytes) }),
    ]);
  }
  return pausedCount > 0
    ? formatMessage('downloads.speed.pausedCount', { count: pausedCount })
    : formatMessage('downloads.idle');
}

/** The combined speed of the clients. It opens their speed limits. */
export function SpeedCard({ entries, clientResults }: Pick<DownloadEntries, 'entries' | 'clientResults'>): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const summary = summariseTransfers(entries);
  const readAtMs = Math.max(...clientResults.map(({ updatedAtMs = 0 }) => updatedAtMs));
  const speedHistory = useSpeedHistory({ readAtMs, speedBps: summary.speedBps });
  const isLimited = useClientStatuses().some(({ data }) => data?.speedLimitBps !== undefined);
  const limitColor = isLimited ? 'warning' : 'accent';
  const [amount, unit] = i18n.formatSpeed(summary.speedBps).split(/\s/);

  return (
    <Card isPadded={false}>
      <Pressable
        feedback="highlight"
        accessibilityHint={i18n.formatMessage('downloads.limit.title')}
        onPress={() => router.push('/downloads/speed-limit')}
        style={styles.card}
      >
        <View style={styles.figures}>
          <Text variant="title" isTabular style={styles.speed}>
            {amount}
            <Text color="textSecondary"> {unit}</Text>
          </Text>
          <View style={styles.graph}>
            <Sparkline
              values={speedHistory}
              height={GRAPH_HEIGHT}
              axisMax={Math.max(...speedHistory) * AXIS_HEADROOM_FACTOR}
            />
          </View>
        </View>
        <View style={styles.captions}>
          <Text variant="caption" color="textSecondary" isTabular>
            {describeSummary(summary, i18n)}
          </Text>
          <View style={styles.limit}>
            <Text variant="captionStrong" color={limitColor}>
              {i18n.formatMessage(isLimited ? 'downloads.limit.isOn' : 'downloads.limit.none')}
            </Text>
            <Icon icon={ChevronRight} size={14} color={limitColor} />
          </View>
        </View>
      </Pressable>
    </Card>
  );
}

// The width of "88.8 MB/s", so that the graph keeps its size as the figure changes.
const MIN_SPEED_WIDTH = 124;

const styles = StyleSheet.create((theme, runtime) => ({
  card: { gap: 6, paddingHorizontal: theme.spacing.lg, paddingVertical: 14 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg },
  speed: { minWidth: MIN_SPEED_WIDTH * runtime.fontScale },
  graph: { flex: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: theme.spacing.md },
  limit: { flexDirection: 'row', alignItems: 'center', marginRight: -theme.spacing.xs },
}));
