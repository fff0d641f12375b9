import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { Day } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useCalendars, Weekday } from 'expo-localization';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';
import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { screenInset, sizes } from '@/ui/theme/tokens';

import { getMonthRange, isInRange, listWeeks } from '../dates';
import { getEntryDate } from '../entries/merge-entries';
import type { DateSelection } from './date-selection';
import { DayCell } from './day-cell';
import { MonthHeader } from './month-header';

const ROW_PADDING = 6;
const MIN_CARD_WIDTH = daysInWeek * sizes.touchTarget + 2 * ROW_PADDING;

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
  // On the narrowest phones, the days reach the minimum touch target only without the screen's inset.
  const isFullBleed = useScreenWidth() < MIN_CARD_WIDTH + 2 * screenInset.compact;

  return (
    <Card isPadded={false} style={[styles.card, isFullBleed && styles.fullBleedCard]}>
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
  fullBleedCard: { marginHorizontal: -theme.screenInset.compact, borderRadius: 0 },
  row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING },
  weekdays: { paddingBottom: { compact: 0, wide: theme.spacing.sm } },
  week: { borderTopWidth: { compact: 0, wide: 1 }, borderColor: theme.colors.separator },
  column: { flex: 1 },
}));
