import type { ScheduledRelease } from '@media-control/services/model/calendar';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { I18n } from '@/i18n/create-i18n';
import type { DateFormat } from '@/i18n/formatters/date-formatters';
import { joinDetails } from '@/i18n/join-details';

import { toCalendarDate } from '../dates';
import { getEntryDate } from './merge-entries';

/** Indexed by the number of days from today. */
const DAY_MESSAGE_IDS = ['calendar.today', 'calendar.tomorrow'] as const;

/** "Today", "Tomorrow", or `date` in `format`. */
export function formatDay(date: string, { today, format }: { today: string; format: DateFormat }, i18n: I18n): string {
  const messageId = DAY_MESSAGE_IDS[differenceInCalendarDays(parseISO(date), parseISO(today))];
  return messageId ? i18n.formatMessage(messageId) : i18n.formatCalendarDate(date, format);
}

/** "S2 E6 · Nightside", "Digital release" or an album's artist. */
export function formatRelease(entry: ScheduledRelease, i18n: I18n): string {
  if (entry.kind === 'album') {
    return entry.album.artistName ?? '';
  }
  if (entry.kind !== 'episode') {
    return i18n.formatMessage(`calendar.release.${entry.kind}`);
  }
  const { seasonNumber, episodeNumber, name } = entry.episode;
  return joinDetails([i18n.formatEpisodeNumber(seasonNumber, episodeNumber), name]);
}

/** "Today · S2 E6" or "11 Jan · Cinema" */
export function formatUpcomingDetails(entry: ScheduledRelease, nowMs: number, i18n: I18n): string {
  return joinDetails([
    formatDay(getEntryDate(entry), { today: toCalendarDate(nowMs), format: 'dayMonth' }, i18n),
    entry.kind === 'episode'
      ? i18n.formatEpisodeNumber(entry.episode.seasonNumber, entry.episode.episodeNumber)
      : i18n.formatMessage(`calendar.kind.${entry.kind}`),
  ]);
}

/** A cinema date brings no file, and a release of today may still be on its way. */
export function isEntryMissing(entry: ScheduledRelease, today: string): boolean {
  return !entry.hasFile && entry.kind !== 'cinema' && getEntryDate(entry) < today;
}
