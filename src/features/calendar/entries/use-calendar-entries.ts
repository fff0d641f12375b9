import type { CalendarEntry, DateRange } from '@media-control/services/model/library-manager';

import { calendarEntriesQuery } from '@/connections/queries/library-manager-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import { useSettings } from '@/connections/use-settings';

import { mergeCalendarEntries } from './merge-entries';

interface CalendarEntries {
  results: ServiceResult<CalendarEntry[]>[];
  /** Without the kinds that the user has hidden. */
  entries: CalendarEntry[];
}

/** Reads whole months, so that both views share one cache whose keys do not change from day to day. */
export function useCalendarEntries(months: DateRange[]): CalendarEntries {
  const services = useServices('libraryManager');
  const { hiddenCalendarKinds } = useSettings();
  const targets = months.flatMap((parameters) => services.map((service) => ({ service, parameters })));
  const results = useTargetQueries(calendarEntriesQuery, targets);
  const entries = mergeCalendarEntries(results.map(({ data = [] }) => data));

  return { results, entries: entries.filter(({ kind }) => !hiddenCalendarKinds.includes(kind)) };
}
