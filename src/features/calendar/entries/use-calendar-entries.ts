import type { ScheduledRelease } from '@media-control/services/model/calendar';
import type { DateRange } from '@media-control/services/model/library-manager';

import { calendarEntriesQuery } from '@/connections/queries/library-manager-queries';
import { albumCalendarQuery } from '@/connections/queries/music-manager-queries';
import type { ServiceQuery } from '@/connections/queries/service-query';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import { useSettings } from '@/connections/use-settings';

import { mergeCalendarEntries } from './merge-entries';

interface CalendarEntries {
  results: ServiceResult<ScheduledRelease[]>[];
  /** Without the kinds that the user has hidden. */
  entries: ScheduledRelease[];
}

function useMonthResults<Data>(query: ServiceQuery<DateRange, Data>, months: DateRange[]): ServiceResult<Data>[] {
  const services = useServices(query.capability);
  const targets = months.flatMap((parameters) => services.map((service) => ({ service, parameters })));
  return useTargetQueries(query, targets);
}

/** Reads whole months, so that both views share one cache whose keys do not change from day to day. */
export function useCalendarEntries(months: DateRange[]): CalendarEntries {
  const { hiddenCalendarKinds } = useSettings();
  const results: ServiceResult<ScheduledRelease[]>[] = [
    ...useMonthResults(calendarEntriesQuery, months),
    ...useMonthResults(albumCalendarQuery, months),
  ];
  const entries = mergeCalendarEntries(results.map(({ data = [] }) => data));

  return { results, entries: entries.filter(({ kind }) => !hiddenCalendarKinds.includes(kind)) };
}
