import type { QueryHistory } from '@media-control/services/model/dns-blocker';
import { millisecondsInDay } from 'date-fns/constants';
import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';

import { downsampleHistory } from './query-figures';

const MAX_COLUMN_COUNT = 50;
const AXIS_LABEL_COUNT = 4;
const PLOT_HEIGHT = 104;
const MIN_DATE_AXIS_DURATION_MS = 2 * millisecondsInDay;
const SERIES_NAMES = ['blocked', 'allowed'] as const;

/** Queries over time, as columns with the blocked part at the bottom. */
export function QueryChart({ history }: { history: QueryHistory }): ReactNode {
  const { formatMessage, formatDuration, formatDate, formatTime } = useI18n();
  const { buckets, bucketDurationMs } = downsampleHistory(history, MAX_COLUMN_COUNT);
  const peakCount = Math.max(0, ...buckets.map(({ queryCount }) => queryCount));

  if (peakCount === 0) {
    return <Text color="textSecondary">{formatMessage('dns.queries.empty')}</Text>;
  }

  const peakLabel = formatMessage('dns.chart.peak', {
    count: peakCount,
    duration: formatDuration(bucketDurationMs / 1000),
  });
  const hasDateAxis = buckets.length * bucketDurationMs >= MIN_DATE_AXIS_DURATION_MS;
  const axisSegments = chunk(
    buckets.map(({ startAtMs }) => startAtMs),
    Math.ceil(buckets.length / AXIS_LABEL_COUNT),
  ).map((startTimesMs) => ({
    startAtMs: Math.min(...startTimesMs),
    columnCount: startTimesMs.length,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels([formatMessage('dns.chart.label'), peakLabel])}
      style={styles.chart}
    >
      <View style={styles.plot}>
        {buckets.map(({ startAtMs, queryCount, blockedCount }) => (
          <View key={startAtMs} style={styles.column}>
            <View style={[styles.allowed, { height: ((queryCount - blockedCount) / peakCount) * PLOT_HEIGHT }]} />
            <View style={[styles.blocked, { height: (blockedCount / peakCount) * PLOT_HEIGHT }]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {axisSegments.map(({ startAtMs, columnCount }) => (
          <Text
            key={startAtMs}
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            style={{ flex: columnCount }}
          >
            {hasDateAxis ? formatDate(startAtMs, 'dayMonth') : formatTime(startAtMs)}
          </Text>
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES_NAMES.map((name) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, styles[name]]} />
            <Text variant="footnote" color="textSecondary">
              {formatMessage(`dns.queries.${name}`)}
            </Text>
          </View>
        ))}
        <Text variant="footnote" color="textSecondary">
          {peakLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { gap: theme.spacing.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.xxs, height: PLOT_HEIGHT },
  column: { flex: 1, overflow: 'hidden', borderRadius: 2 },
  blocked: { backgroundColor: theme.colors.accent },
  allowed: { backgroundColor: theme.colors.accent, opacity: 0.28 },
  axis: { flexDirection: 'row' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.lg,
    rowGap: theme.spacing.xs,
    paddingTop: theme.spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
}));
