import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { Day } from 'date-fns';
import { groupBy } from 'es-toolkit';
import { useCalendars, Weekday } from 'expo-localization';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';

import { getMonthRange, isInRange, listWeeks } from '../dates';
import { getEntryDate } from '../entries/merge-entries';
import type { DateSelection } from './date-selection';
import { DayCell } from './day-cell';
import { MonthHeader } from './month-header';

/** The system numbers Sunday 1, and date-fns numbers it 0. */
function useFirstWeekday(): Day {
  const [{ firstWeekday }] = useCalendars();
  return ((firstWeekday ?? Weekday.MONDAY) - 1) as Day;
}

export function MonthGrid({ entries, ...selection }: DateSelection & { entries: ScheduledRelease[] }): ReactNode {
  const { formatCalendarDate } = useI18n();
  const { today, selectedDate, onSelectDate } = selection;
  const month = getMonthRange(selectedDate);
  const weeks = listWeeks(month, useFirstWeekday());
  const entriesByDate = groupBy(entries, getEntryDate);

  return (
    <Card isPadded={false} style={styles.card}>
      <MonthHeader {...selection} />
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="textSecondary" align="center" style={styles.column}>
            {formatCalendarDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={[styles.row, styles.week]}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {isInRange(date, month) && (
                <DayCell
                  date={date}
                  today={today}
                  entries={entriesByDate[date] ?? []}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingBottom: theme.spacing.sm },
  row: { flexDirection: 'row', paddingHorizontal: theme.spacing.sm },
  weekdays: { paddingBottom: { compact: 0, wide: theme.spacing.sm } },
  week: { borderTopWidth: { compact: 0, wide: 1 }, borderColor: theme.colors.separator },
  column: { flex: 1 },
}));
