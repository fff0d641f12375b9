import { addDays } from 'date-fns/addDays';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';
import { toCalendarDate } from '@/features/calendar/dates';

const UPCOMING_DAY_COUNT = 30;

/** The date range is not a parameter, so the cache key is the same on every day. */
export const upcomingEntriesQuery = defineServiceQuery({
  name: 'upcomingEntries',
  capability: 'libraryManager',
  staleTimeMs: STALE_TIME_MS.long,
  isPersisted: true,
  read: (manager) => {
    const now = new Date();
    return manager.listCalendarEntries({
      startDate: toCalendarDate(now),
      endDate: toCalendarDate(addDays(now, UPCOMING_DAY_COUNT)),
    });
  },
});
