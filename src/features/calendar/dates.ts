import type { DateRange } from '@media-control/services/model/library-manager';
import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk } from 'es-toolkit/array/chunk';

// Every date in this directory is `YYYY-MM-DD` in the device's time zone, so dates compare as strings.

export function toCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** The month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: string, monthOffset = 0): DateRange {
  const firstDay = addMonths(startOfMonth(parseISO(date)), monthOffset);
  return { startDate: toCalendarDate(firstDay), endDate: toCalendarDate(endOfMonth(firstDay)) };
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** The whole weeks that cover `range`. `weekStartsOn` is 0 for Sunday. */
export function listWeeks({ startDate, endDate }: DateRange, weekStartsOn: Day): string[][] {
  const days = eachDayOfInterval({
    start: startOfWeek(parseISO(startDate), { weekStartsOn }),
    end: endOfWeek(parseISO(endDate), { weekStartsOn }),
  });
  return chunk(days.map(toCalendarDate), daysInWeek);
}
