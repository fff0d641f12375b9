import type { FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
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
import { ListGroupCell } from '@/ui/components/lists/list-group-cell';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { getMonthRange } from '../dates';
import { DayHeader } from '../entries/day-header';
import { EntryRow } from '../entries/entry-row';
import { useCalendarEntries } from '../entries/use-calendar-entries';
import { KindFilterBanner } from '../kind-filter';
import { type AgendaItem, listAgendaItems } from './agenda-items';

const INITIAL_MONTH_COUNT = 2;

export function AgendaView({ today, viewPicker }: { today: string; viewPicker: ReactNode }): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();
  const { refreshQueries } = useRefresh();
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  useScrollToTop(listRef);
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const { results, entries } = useCalendarEntries(range(monthCount).map((offset) => getMonthRange(today, offset)));

  const items = listAgendaItems(entries, today);
  const state = selectFeedState(results, items.length);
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
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <AgendaCell item={item} today={today} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {viewPicker}
          {state.kind !== 'failed' && <ServiceBanner results={results} fallback={<KindFilterBanner />} />}
        </View>
      }
      ListFooterComponent={<AgendaFooter state={state} nextMonthAction={nextMonthAction} />}
    />
  );
}

function AgendaCell({ item, today }: { item: AgendaItem; today: string }): ReactNode {
  if (item.kind === 'day') {
    return <DayHeader date={item.date} today={today} entryCount={item.entryCount} />;
  }
  return (
    <View style={item.isLast && styles.lastCell}>
      <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
        <EntryRow entry={item.entry} today={today} />
      </ListGroupCell>
    </View>
  );
}

function AgendaFooter({ state, nextMonthAction }: { state: FeedState; nextMonthAction: ButtonAction }): ReactNode {
  const { formatMessage } = useI18n();

  switch (state.kind) {
    case 'loading':
      return <ListSkeleton rowCount={6} />;
    case 'failed':
      return <ServiceErrorMessage service={state.service} error={state.error} />;
    case 'loaded':
      return <Button {...nextMonthAction} variant="plain" />;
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
  lastCell: { paddingBottom: theme.spacing.md },
}));
