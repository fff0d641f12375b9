import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';

import { formatDay } from './describe-entry';

interface DayHeaderProps {
  date: string;
  today: string;
  entryCount: number;
}

export function DayHeader({ date, today, entryCount }: DayHeaderProps): ReactNode {
  const i18n = useI18n();

  return (
    <View style={styles.header}>
      <SectionHeader
        title={upperFirst(formatDay(date, { today, format: 'weekdayDayMonthLong' }, i18n))}
        detail={entryCount > 1 ? i18n.formatMessage('calendar.releaseCount', { count: entryCount }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingVertical: theme.spacing.sm },
}));
