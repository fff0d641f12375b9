import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useRefresh } from '@/connections/queries/use-refresh';
import { selectFeedState } from '@/features/service-state/feed-state';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { Columns } from '@/ui/components/layout/columns';
import { playSelectionHaptic } from '@/ui/haptics';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { spacing } from '@/ui/theme/tokens';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { AgendaDaySection } from '../agenda/agenda-day-section';
import { listAgendaDays } from '../agenda/agenda-days';
import { getMonthRange } from '../dates';
import { DayHeader } from '../entries/day-header';
import { getEntryDate, mergeCalendarEntries } from '../entries/merge-entries';
import { useCalendarEntries } from '../entries/use-calendar-entries';
import { KindFilterBanner } from '../kind-filter';
import { DayEntries } from './day-entries';
import { MonthGrid } from './month-grid';

/** How many days with releases a wide screen lists below the selected day. */
const LATER_DAY_COUNT = 3;

export function MonthView({ today, viewPicker }: { today: string; viewPicker: ReactNode }): ReactNode {
  const { refreshQueries } = useRefresh();
  const isWide = useIsWide();
  const [selectedDate, setSelectedDate] = useState(today);
  const { results, entries } = useCalendarEntries([getMonthRange(selectedDate)]);
  const nextMonth = useCalendarEntries([getMonthRange(selectedDate, 1)]);

  const dayEntries = entries.filter((entry) => getEntryDate(entry) === selectedDate);
  const laterDays = listAgendaDays(mergeCalendarEntries([entries, nextMonth.entries]), selectedDate).filter(
    ({ date }) => date !== selectedDate,
  );
  const state = selectFeedState(results, dayEntries.length);

  function selectDate(date: string): void {
    playSelectionHaptic();
    setSelectedDate(date);
  }

  return (
    <ScrollScreen width="full" gap={spacing.sm} onRefresh={refreshQueries}>
      {viewPicker}
      {state.kind !== 'failed' && <ServiceBanner results={results} fallback={<KindFilterBanner />} />}
      <Columns
        widthRatio={1.4}
        primary={<MonthGrid entries={entries} today={today} selectedDate={selectedDate} onSelectDate={selectDate} />}
        secondary={
          <>
            <View>
              <DayHeader date={selectedDate} today={today} entryCount={dayEntries.length} />
              <DayEntries
                state={state}
                entries={dayEntries}
                nextReleaseDate={laterDays[0]?.date}
                today={today}
                onSelectDate={selectDate}
              />
            </View>
            {isWide &&
              laterDays
                .slice(0, LATER_DAY_COUNT)
                .map((day) => <AgendaDaySection key={day.date} day={day} today={today} />)}
          </>
        }
      />
    </ScrollScreen>
  );
}
