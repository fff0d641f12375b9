import { millisecondsInDay } from 'date-fns/constants';

import type { QueryReader } from '../http/query-reader';

export type CalendarFilter = (occursAtMs: number, isMonitored: boolean) => boolean;

/** By default the calendar covers two days from the start of today, and only monitored entries. */
export function readCalendarFilter(query: QueryReader, nowMs: number): CalendarFilter {
  const todayMs = nowMs - (nowMs % millisecondsInDay);
  const startMs = new Date(query.getString('start') ?? todayMs).getTime();
  const endMs = new Date(query.getString('end') ?? todayMs + 2 * millisecondsInDay).getTime();
  const includesUnmonitored = query.getBoolean('unmonitored') ?? false;
  return (occursAtMs, isMonitored) =>
    (isMonitored || includesUnmonitored) && startMs <= occursAtMs && occursAtMs <= endMs;
}
