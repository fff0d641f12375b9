import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { DayDots, DayPosters } from './day-marks';

const CIRCLE_SIZE = 32;
// Seven columns leave no room for larger digits.
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  date: string;
  today: string;
  entries: ScheduledRelease[];
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ date, today, entries, isSelected, onPress }: DayCellProps): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();
  const isWide = useIsWide();
  const isToday = date === today;
  const unselectedColor = isToday ? 'accent' : 'text';
  const label = joinLabels([
    formatCalendarDate(date, 'weekdayDayMonthLong'),
    isToday ? formatMessage('calendar.today') : undefined,
    entries.length > 0 ? formatMessage('calendar.releaseCount', { count: entries.length }) : undefined,
  ]);

  return (
    <Pressable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.cell}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isToday ? 'headline' : 'bodyLarge'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {parseISO(date).getDate()}
        </Text>
      </View>
      {isWide ? <DayPosters entries={entries} /> : <DayDots entries={entries} today={today} />}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: {
    alignItems: 'center',
    gap: theme.spacing.xxs,
    paddingVertical: { compact: 3, wide: theme.spacing.sm },
    borderRadius: theme.radii.backdrop,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
  today: { backgroundColor: theme.tints.accent },
  selected: { backgroundColor: theme.colors.accent },
}));
