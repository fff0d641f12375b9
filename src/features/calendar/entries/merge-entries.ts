import type { CalendarEntry } from '@media-control/services/model/library-manager';
import { getTitleKey } from '@media-control/services/model/title';
import { sortBy, uniqBy } from 'es-toolkit';

import { toCalendarDate } from '../dates';

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function getEntryDate(entry: CalendarEntry): string {
  return entry.kind === 'episode' ? toCalendarDate(entry.airsAtMs) : entry.date;
}

/** Equal for the same release on different instances. */
export function getEntryKey(entry: CalendarEntry): string {
  const release = entry.kind === 'episode' ? [entry.episode.seasonNumber, entry.episode.episodeNumber] : [entry.date];
  return [getTitleKey(entry.title), entry.kind, ...release].join(':');
}

/** Lists each release once, soonest first and a day's films before its episodes. A copy that has a file wins. */
export function mergeCalendarEntries(lists: CalendarEntry[][]): CalendarEntry[] {
  const entriesWithFileFirst = sortBy(lists.flat(), [({ hasFile }) => !hasFile]);
  return sortBy(uniqBy(entriesWithFileFirst, getEntryKey), [
    getEntryDate,
    (entry) => (entry.kind === 'episode' ? entry.airsAtMs : -Infinity),
    ({ title }) => title.name,
    (entry) => (entry.kind === 'episode' ? entry.episode.episodeNumber : 0),
  ]);
}
