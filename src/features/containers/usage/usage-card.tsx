import type { Container } from '@media-control/services/model/container-host';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MISSING_FIGURE } from '@/i18n/missing-figure';
import { useI18n } from '@/i18n/use-i18n';
import { Sparkline } from '@/ui/components/charts/sparkline';
import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';

import { formatCpuPercent } from './format-cpu-percent';
import { useUsageSamples } from './usage-provider';

const CHART_HEIGHT = 36;
// Without headroom, a steady figure would look like a full gauge.
const AXIS_HEADROOM_FACTOR = 1.8;

interface UsageTrendProps {
  label: string;
  figure: string;
  limit?: string;
  values: number[];
}

function UsageTrend({ label, figure, limit, values }: UsageTrendProps): ReactNode {
  return (
    <View accessible style={styles.trend}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant="heading" isTabular>
          {figure}
        </Text>
        <Text variant="caption" color="textSecondary">
          {limit}
        </Text>
      </View>
      <Sparkline values={values} height={CHART_HEIGHT} axisMax={Math.max(0, ...values) * AXIS_HEADROOM_FACTOR} />
    </View>
  );
}

export function UsageCard({ container }: { container: Container }): ReactNode {
  const i18n = useI18n();
  const { formatMessage, formatMemory } = i18n;
  const samples = useUsageSamples(container);
  const latestSample = samples.at(-1);
  const limitBytes = latestSample?.memoryLimitBytes;

  return (
    <Card style={styles.card}>
      <UsageTrend
        label={formatMessage('containers.usage.cpu')}
        figure={formatCpuPercent(latestSample?.cpuPercent, i18n)}
        values={samples.flatMap(({ cpuPercent }) => cpuPercent ?? [])}
      />
      <UsageTrend
        label={formatMessage('containers.usage.memory')}
        figure={latestSample ? formatMemory(latestSample.memoryBytes) : MISSING_FIGURE}
        limit={limitBytes ? formatMessage('containers.usage.limit', { limit: formatMemory(limitBytes) }) : undefined}
        values={samples.map(({ memoryBytes }) => memoryBytes)}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', gap: theme.spacing.lg },
  trend: { flex: 1 },
  figure: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.spacing.xs,
    paddingBottom: theme.spacing.sm,
  },
}));
