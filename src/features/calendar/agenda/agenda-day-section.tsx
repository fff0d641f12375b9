import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayHeader } from '../entries/day-header';
import { EntryList } from '../entries/entry-list';
import type { AgendaDay } from './agenda-days';

export function AgendaDaySection({ day: { date, entries }, today }: { day: AgendaDay; today: string }): ReactNode {
  return (
    <View>
      <DayHeader date={date} today={today} entryCount={entries.length} />
      <EntryList entries={entries} today={today} />
    </View>
  );
}
