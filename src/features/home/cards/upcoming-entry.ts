import type { CalendarEntry } from '@media-control/services/model/library-manager';
import { differenceInCalendarDays, formatISO, parseISO } from 'date-fns';

import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';

/** Indexed by the number of days from today. */
const DAY_MESSAGE_IDS = ['home.upcoming.today', 'home.upcoming.tomorrow'] as const;

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function getEntryDate(entry: CalendarEntry): string {
  return entry.kind === 'episode' ? formatISO(entry.airsAtMs, { representation: 'date' }) : entry.date;
}

/** "Today · S2 E6" or "11 Jan · Cinema" */
export function formatUpcomingDetails(entry: CalendarEntry, nowMs: number, i18n: I18n): string {
  const date = getEntryDate(entry);
  const dayMessageId = DAY_MESSAGE_IDS[differenceInCalendarDays(parseISO(date), nowMs)];
  return joinDetails([
    dayMessageId ? i18n.formatMessage(dayMessageId) : i18n.formatCalendarDate(date, 'dayMonth'),
    entry.kind === 'episode'
      ? i18n.formatEpisodeNumber(entry.episode.seasonNumber, entry.episode.episodeNumber)
      : i18n.formatMessage(`home.upcoming.${entry.kind}`),
  ]);
}
