import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { type ImportRow, summariseRows } from './import-rows';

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
