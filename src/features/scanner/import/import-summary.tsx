import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { useLiveAnnouncement } from '@/ui/announcements';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';

import { type ImportRow, summariseRows } from './import-rows';

export function ImportSummary({ rows }: { rows: ImportRow[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { phase, count } = summariseRows(rows);
  const title = formatMessage(`discovery.${phase}.title`, { count });
  const message = formatMessage(`discovery.${phase}.message`);
  useLiveAnnouncement(joinLabels([title, message]));

  return (
    <View accessible role="status" aria-live="polite" style={styles.summary}>
      <Text variant="title">{title}</Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.xs, padding: theme.spacing.xs },
}));
