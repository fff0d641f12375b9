import type { HostSample } from '@media-control/services/model/host-monitor';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { ChartCard } from '@/ui/components/charts/chart-card';
import { LineChart } from '@/ui/components/charts/line-chart';
import { Text } from '@/ui/components/text';

import { type HostChart, roundUpAxisMax } from './host-charts';
import { listReadings } from './host-samples';

interface HostChartCardProps {
  chart: HostChart;
  samples: HostSample[];
  /** Replaces the peak value in the card's header. */
  detail?: string;
}

export function HostChartCard({ chart, samples, detail }: HostChartCardProps): ReactNode {
  const i18n = useI18n();
  const { formatMessage, formatTime } = i18n;
  const formatValue = (value: number): string => chart.formatValue(value, i18n);
  const series = chart.series.map((entry) => ({ ...entry, readings: listReadings(samples, entry.metric) }));
  const peakValue = Math.max(...series.flatMap(({ readings }) => readings.map(({ value }) => value)));
  const endMs = samples.at(-1)?.sampledAtMs ?? 0;
  const minuteCount = Math.max(1, Math.ceil((endMs - (samples[0]?.sampledAtMs ?? 0)) / millisecondsInMinute));
  const startMs = endMs - minuteCount * millisecondsInMinute;

  return (
    <ChartCard
      title={formatMessage(chart.titleId)}
      detail={detail ?? formatMessage('hostStats.peak', { value: formatValue(peakValue) })}
    >
      <View style={styles.figures}>
        {series.map(({ metric, color, labelId, readings }) => (
          <View key={metric} accessible style={styles.figure}>
            <Text variant={labelId ? 'heading' : 'title'} isTabular>
              {formatValue(readings.at(-1)?.value ?? 0)}
            </Text>
            {labelId && (
              <Text variant="captionStrong" color={color}>
                {formatMessage(labelId)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <LineChart
        series={series.map(({ color, readings }) => ({
          color,
          points: readings.map(({ timeMs, value }) => ({ position: (timeMs - startMs) / (endMs - startMs), value })),
        }))}
        maxValue={roundUpAxisMax(Math.max(peakValue, chart.minAxisMax))}
        formatValue={formatValue}
        startLabel={formatTime(startMs)}
        endLabel={formatTime(endMs)}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: theme.spacing.lg,
    minHeight: theme.typography.title.lineHeight,
    marginTop: -theme.spacing.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
}));
