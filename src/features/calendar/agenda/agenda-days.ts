import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { groupBy } from 'es-toolkit/array/groupBy';

import { getEntryDate } from '../entries/merge-entries';

export interface AgendaDay {
  date: string;
  entries: ScheduledRelease[];
}

/** The days from `today` on that have an entry. `entries` must be sorted by date. */
export function listAgendaDays(entries: ScheduledRelease[], today: string): AgendaDay[] {
  return Object.entries(groupBy(entries, getEntryDate))
    .filter(([date]) => date >= today)
    .map(([date, dayEntries]) => ({ date, entries: dayEntries }));
}
