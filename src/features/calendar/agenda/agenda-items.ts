import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { groupBy } from 'es-toolkit';

import { getEntryDate, getEntryKey } from '../entries/merge-entries';

export type AgendaItem = { key: string } & (
  | { kind: 'day'; date: string; entryCount: number }
  | { kind: 'entry'; entry: ScheduledRelease; isFirst: boolean; isLast: boolean }
);

/** Flattens the days from `today` on into a header and its entries each. `entries` must be sorted by date. */
export function listAgendaItems(entries: ScheduledRelease[], today: string): AgendaItem[] {
  return Object.entries(groupBy(entries, getEntryDate))
    .filter(([date]) => date >= today)
    .flatMap(([date, dayEntries]): AgendaItem[] => [
      { kind: 'day', key: date, date, entryCount: dayEntries.length },
      ...dayEntries.map((entry, index): AgendaItem => ({
        kind: 'entry',
        key: getEntryKey(entry),
        entry,
        isFirst: index === 0,
        isLast: index === dayEntries.length - 1,
      })),
    ]);
}
