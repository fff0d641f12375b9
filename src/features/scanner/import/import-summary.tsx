import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import type { ImportRow, ImportStatus } from './import-rows';

type Phase = 'testing' | 'unresolved' | 'added' | 'found' | 'nothingNew';

/** The first phase that has a row is shown. */
const PHASES: { phase: Phase; statuses: ImportStatus[] }[] = [
  { phase: 'testing', statuses: ['testing'] },
  { phase: 'unresolved', statuses: ['needsSignIn', 'keyRefused', 'failed'] },
  { phase: 'added', statuses: ['added'] },
  { phase: 'found', statuses: ['selectable', 'noAddress'] },
];

function summariseRows(rows: ImportRow[]): { phase: Phase; count: number } {
  const summaries = PHASES.map(({ phase, statuses }) => ({
    phase,
    count: rows.filter(({ status }) => statuses.includes(status)).length,
  }));
  return summaries.find(({ count }) => count > 0) ?? { phase: 'nothingNew', count: 0 };
}

export function ImportSummary({ rows }: { rows: ImportRow[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { phase, count } = summariseRows(rows);

  return (
    <View accessible role="status" aria-live="polite" style={styles.summary}>
      <Text variant="title">{formatMessage(`discovery.${phase}.title`, { count })}</Text>
      <Text color="textSecondary">{formatMessage(`discovery.${phase}.message`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.xs, padding: theme.spacing.xs },
}));
