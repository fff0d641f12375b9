import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { StatusDot } from '@/ui/components/status/status-dot';
import { Text } from '@/ui/components/text';

import { filterVolumes, sumSizeBytes, type VolumeEntry } from './volume-entry';

const SHARES = [
  { filter: 'inUse', tone: 'accent' },
  { filter: 'unused', tone: 'warning' },
] as const;

/** The total size, divided between the volumes that are in use and those that are not. */
export function VolumeSummary({ entries }: { entries: VolumeEntry[] }): ReactNode {
  const { formatMessage, formatBytes } = useI18n();
  const totalSizeBytes = sumSizeBytes(entries);
  const shares = SHARES.map((share) => ({
    ...share,
    sizeBytes: sumSizeBytes(filterVolumes(entries, share.filter)),
  })).filter(({ sizeBytes }) => sizeBytes > 0);

  return (
    <Card accessible style={styles.card}>
      <KeyFigure
        value={formatBytes(totalSizeBytes)}
        unit={formatMessage('companion.volumes.total', { count: entries.length })}
      />
      <View style={styles.bar}>
        {shares.map(({ filter, tone, sizeBytes }) => (
          <View key={filter} style={styles.share(tone, sizeBytes / totalSizeBytes)} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ filter, tone, sizeBytes }) => (
          <View key={filter} style={styles.legendItem}>
            <StatusDot tone={tone} />
            <Text variant="caption" color="textSecondary">
              {joinDetails([formatMessage(`companion.volumes.filter.${filter}`), formatBytes(sizeBytes)])}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const BAR_HEIGHT = 8;

const styles = StyleSheet.create((theme) => ({
  card: { gap: 10 },
  bar: { flexDirection: 'row', gap: theme.spacing.xxs, height: BAR_HEIGHT },
  share: (tone: 'accent' | 'warning', fraction: number) => ({
    flexGrow: fraction,
    flexBasis: BAR_HEIGHT,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[tone],
  }),
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
