import { parseISO } from 'date-fns/parseISO';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { formatDay } from '../entries/describe-entry';
import { EntryList } from '../entries/entry-list';
import type { AgendaDay } from './agenda-days';

const DATE_TILE_WIDTH = 92;

/** One day of a wide agenda: the date beside its entries. */
export function AgendaDayRow({ day: { date, entries }, today }: { day: AgendaDay; today: string }): ReactNode {
  const i18n = useI18n();
  const isToday = date === today;
  const captionColor = isToday ? 'onAccent' : 'textSecondary';

  return (
    <View style={styles.row}>
      <View accessible role="heading" style={[styles.dateTile, isToday && styles.today]}>
        <Text variant="footnoteStrong" color={captionColor}>
          {upperFirst(formatDay(date, { today, format: 'weekday' }, i18n))}
        </Text>
        <Text variant="title" color={isToday ? 'onAccent' : 'text'}>
          {parseISO(date).getDate()}
        </Text>
        <Text variant="footnote" color={captionColor}>
          {i18n.formatCalendarDate(date, 'month')}
        </Text>
      </View>
      <View style={styles.entries}>
        <EntryList entries={entries} today={today} hasOverview />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.md },
  dateTile: {
    width: DATE_TILE_WIDTH * runtime.fontScale,
    alignItems: 'center',
    // Makes the tile as tall as one entry.
    paddingVertical: 9,
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.surface,
  },
  today: { backgroundColor: theme.colors.accent },
  entries: { flex: 1 },
}));
