import type { CalendarEntry } from '@media-control/services/model/library-manager';
import type { LibraryTitle, PlayableItem, PlaybackSession } from '@media-control/services/model/media-server';
import type { MediaRequest } from '@media-control/services/model/request-manager';
import { isSameTitle, type StoredTitle } from '@media-control/services/model/title';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { uniqWith } from 'es-toolkit/array/uniqWith';

import { toCalendarDate } from '@/features/calendar/dates';
import { getEntryDate, mergeCalendarEntries } from '@/features/calendar/entries/merge-entries';
import { interleaveLists } from '@/features/titles/interleave-lists';

import { getMediaType } from '../cards/playable-item';

function isSameStoredTitle(first: StoredTitle, second: StoredTitle): boolean {
  return isSameTitle(first, second) || (first.serviceId === second.serviceId && first.itemId === second.itemId);
}

// A playable item has no external ids, so items from different servers are compared by name.
function isSamePlayableTitle(first: PlayableItem, second: PlayableItem): boolean {
  return first.serviceId === second.serviceId
    ? first.titleItemId === second.titleItemId
    : first.titleName === second.titleName && getMediaType(first) === getMediaType(second);
}

export function mergeResumeItems(lists: PlayableItem[][]): PlayableItem[] {
  const items = orderBy(lists.flat(), [({ lastPlayedAtMs = 0 }) => lastPlayedAtMs], ['desc']);
  return uniqWith(items, isSamePlayableTitle);
}

/** A watch tracker repeats the sessions of its media server. The copy in the earlier list wins. */
export function mergeSessions(lists: PlaybackSession[][]): PlaybackSession[] {
  return uniqBy(lists.flat(), ({ id, item }) => `${id}/${item.itemId}`);
}

export function mergeNextUp(lists: PlayableItem[][]): PlayableItem[] {
  return uniqWith(interleaveLists(lists), isSamePlayableTitle);
}

export function mergeRecentlyAdded(lists: LibraryTitle[][]): LibraryTitle[] {
  const titles = orderBy(lists.flat(), [({ addedAtMs = 0 }) => addedAtMs], ['desc']);
  return uniqWith(titles, isSameStoredTitle);
}

export function mergeUnwatched(lists: LibraryTitle[][]): LibraryTitle[] {
  return uniqWith(interleaveLists(lists), isSameStoredTitle);
}

/** Returns the newest request for each title, newest first. */
export function mergeLatestRequests(lists: MediaRequest[][]): MediaRequest[] {
  return uniqWith(orderBy(lists.flat(), ['createdAtMs'], ['desc']), isSameTitle);
}

/** Returns each title's next release that has no file yet, from the day of `nowMs` on, soonest first. */
export function mergeComingSoon(lists: CalendarEntry[][], nowMs: number): CalendarEntry[] {
  const today = toCalendarDate(nowMs);
  const entries = mergeCalendarEntries(lists).filter((entry) => !entry.hasFile && getEntryDate(entry) >= today);
  return uniqWith(entries, (first, second) => isSameStoredTitle(first.title, second.title));
}
