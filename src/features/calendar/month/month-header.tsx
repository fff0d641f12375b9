import { upperFirst } from 'es-toolkit/string/upperFirst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { TextButton } from '@/ui/components/controls/text-button';
import { Text } from '@/ui/components/text';

import { getMonthRange, isInRange } from '../dates';
import type { DateSelection } from './date-selection';

export function MonthHeader({ today, selectedDate, onSelectDate }: DateSelection): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();

  function changeMonth(monthOffset: number): void {
    const month = getMonthRange(selectedDate, monthOffset);
    onSelectDate(isInRange(today, month) ? today : month.startDate);
  }

  return (
    <View style={styles.header}>
      <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
        {upperFirst(formatCalendarDate(selectedDate, 'monthYear'))}
      </Text>
      {selectedDate !== today && (
        <TextButton label={formatMessage('calendar.today')} onPress={() => onSelectDate(today)} />
      )}
      <IconButton
        variant="plain"
        color="accent"
        icon={ChevronLeft}
        label={formatMessage('calendar.previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <IconButton
        variant="plain"
        color="accent"
        icon={ChevronRight}
        label={formatMessage('calendar.nextMonth')}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.xs, paddingLeft: theme.spacing.lg },
  title: { flex: 1 },
}));
