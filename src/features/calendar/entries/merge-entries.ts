import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { getTitleKey } from '@media-control/services/model/title';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { toCalendarDate } from '../dates';

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function getEntryDate(entry: ScheduledRelease): string {
  return entry.kind === 'episode' ? toCalendarDate(entry.airsAtMs) : entry.date;
}

export function getEntryName(entry: ScheduledRelease): string {
  return entry.kind === 'album' ? entry.album.name : entry.title.name;
}

/** Equal for the same release on different instances. */
export function getEntryKey(entry: ScheduledRelease): string {
  if (entry.kind === 'album') {
    return [entry.kind, entry.album.artistName, entry.album.name, entry.date].join(':');
  }
  const release = entry.kind === 'episode' ? [entry.episode.seasonNumber, entry.episode.episodeNumber] : [entry.date];
  return [getTitleKey(entry.title), entry.kind, ...release].join(':');
}

/** Lists each release once, soonest first and a day's films before its episodes. A copy that has a file wins. */
export function mergeCalendarEntries<Entry extends ScheduledRelease>(lists: Entry[][]): Entry[] {
  const entriesWithFileFirst = partition(lists.flat(), ({ hasFile }) => hasFile).flat();
  // With the date as a sort criterion, every comparison would format two dates.
  const entriesByDate = groupBy(uniqBy(entriesWithFileFirst, getEntryKey), getEntryDate);
  return sortBy(Object.entries(entriesByDate), [([date]) => date]).flatMap(([, dayEntries]) =>
    sortBy(dayEntries, [
      (entry) => (entry.kind === 'episode' ? entry.airsAtMs : -Infinity),
      getEntryName,
      (entry) => (entry.kind === 'episode' ? entry.episode.episodeNumber : 0),
    ]),
  );
}
