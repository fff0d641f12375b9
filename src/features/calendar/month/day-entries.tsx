import type { ScheduledRelease } from '@media-control/services/model/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { FeedState } from '@/features/service-state/feed-state';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';

import { EntryList } from '../entries/entry-list';
import type { DateSelection } from './date-selection';

interface DayEntriesProps extends Omit<DateSelection, 'selectedDate'> {
  state: FeedState;
  entries: ScheduledRelease[];
  /** Offered on a day without entries. */
  nextReleaseDate?: string;
}

export function DayEntries({ state, entries, nextReleaseDate, today, onSelectDate }: DayEntriesProps): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();

  switch (state.kind) {
    case 'loading':
      return <ListSkeleton />;
    case 'failed':
      return <ServiceErrorMessage layout="notice" service={state.service} error={state.error} />;
    case 'loaded':
      return <EntryList entries={entries} today={today} />;
    default:
      return (
        <StateMessage
          layout="card"
          icon={CalendarDays}
          title={formatMessage('calendar.emptyDay.title')}
          message={formatMessage('calendar.empty.message')}
          action={
            nextReleaseDate === undefined
              ? undefined
              : {
                  label: formatMessage('calendar.nextRelease', {
                    date: formatCalendarDate(nextReleaseDate, 'dayMonth'),
                  }),
                  onPress: () => onSelectDate(nextReleaseDate),
                }
          }
        />
      );
  }
}
