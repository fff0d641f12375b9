import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { type ContainerEntry, countEntries } from '@/features/containers/container-entry';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { Text } from '@/ui/components/text';

export function UpdateSummary({ entries }: { entries: ContainerEntry[] }): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const { updateCount, totalCount } = countEntries(entries);
  const sortedEntries = sortBy(entries, [({ update }) => update === undefined]);

  return (
    <Card accessible style={styles.card}>
      <KeyFigure
        value={formatNumber(updateCount)}
        unit={formatMessage('companion.updates.total', { updateCount, totalCount })}
      />
      <SegmentBar tones={sortedEntries.map(({ update }) => (update ? 'accent' : 'neutral'))} />
      <Text variant="caption" color="textSecondary">
        {formatMessage('companion.updates.safety')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
