import type { FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit/math/range';
import { useScrollToTop } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { type FeedState, selectFeedState } from '@/features/service-state/feed-state';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { Button, type ButtonAction } from '@/ui/components/controls/button';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { MIN_COLUMN_WIDTH } from '@/ui/navigation/use-column-list-props';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { getMonthRange } from '../dates';
import { useCalendarEntries } from '../entries/use-calendar-entries';
import { KindFilterBanner } from '../kind-filter';
import { AgendaDayRow } from './agenda-day-row';
import { AgendaDaySection } from './agenda-day-section';
import { type AgendaDay, listAgendaDays } from './agenda-days';

const INITIAL_MONTH_COUNT = 2;

export function AgendaView({ today, viewPicker }: { today: string; viewPicker: ReactNode }): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();
  const { refreshQueries } = useRefresh();
  const listRef = useRef<FlashListRef<AgendaDay>>(null);
  useScrollToTop(listRef);
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const Day = useColumnCount(MIN_COLUMN_WIDTH) > 1 ? AgendaDayRow : AgendaDaySection;
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const { results, entries } = useCalendarEntries(range(monthCount).map((offset) => getMonthRange(today, offset)));

  const days = listAgendaDays(entries, today);
  const state = selectFeedState(results, days.length);
  const nextMonthName = formatCalendarDate(getMonthRange(today, monthCount).startDate, 'monthYear');
  const nextMonthAction = {
    label: formatMessage('calendar.showMonth', { month: nextMonthName }),
    isLoading: results.some(({ isLoading }) => isLoading),
    onPress: () => setMonthCount(monthCount + 1),
  };

  return (
    <RecyclingList
      {...scrollProps}
      ref={listRef}
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item: day }) => (
        <View style={styles.day}>
          <Day day={day} today={today} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {viewPicker}
          {state.kind !== 'failed' && <ServiceBanner results={results} fallback={<KindFilterBanner />} />}
        </View>
      }
      ListEmptyComponent={<AgendaPlaceholder state={state} nextMonthAction={nextMonthAction} />}
      ListFooterComponent={days.length > 0 ? <Button {...nextMonthAction} variant="plain" /> : null}
    />
  );
}

function AgendaPlaceholder({ state, nextMonthAction }: { state: FeedState; nextMonthAction: ButtonAction }): ReactNode {
  const { formatMessage } = useI18n();

  switch (state.kind) {
    case 'loading':
      return <ListSkeleton rowCount={6} />;
    case 'failed':
      return <ServiceErrorMessage service={state.service} error={state.error} />;
    default:
      return (
        <StateMessage
          icon={CalendarDays}
          title={formatMessage('calendar.emptyAgenda.title')}
          message={formatMessage('calendar.empty.message')}
          action={nextMonthAction}
        />
      );
  }
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  day: { paddingBottom: theme.spacing.md },
}));
