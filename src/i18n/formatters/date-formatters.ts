import { memoize } from 'es-toolkit/function/memoize';

const DATE_FORMATS = {
  /** 9 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Saturday, 9 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Sat 9 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  weekdayDayMonthLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Saturday */
  weekday: { weekday: 'long' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

export interface DateSettings {
  languageTag: string;
  /** An IANA name. Defaults to the device's time zone. */
  timeZone?: string;
  /** Defaults to the convention of `languageTag`. */
  uses24HourClock?: boolean;
}

export interface DateFormatters {
  /** "20:00" */
  formatTime: (instantMs: number) => string;
  formatDate: (instantMs: number, format?: DateFormat) => string;
  /** Formats a `YYYY-MM-DD` date as the same day in every time zone. */
  formatCalendarDate: (calendarDate: string, format?: DateFormat) => string;
}

function has24HourConvention(languageTag: string): boolean {
  return new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12 !== true;
}

export function createDateFormatters({
  languageTag,
  timeZone,
  uses24HourClock = has24HourConvention(languageTag),
}: DateSettings): DateFormatters {
  const timeFormatter = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone,
  });
  // Hermes constructs an Intl.DateTimeFormat through the platform, which is too slow to repeat for each list row.
  const getLocalFormatter = memoize(
    (format: DateFormat) => new Intl.DateTimeFormat(languageTag, { ...DATE_FORMATS[format], timeZone }),
  );
  const getUtcFormatter = memoize(
    (format: DateFormat) => new Intl.DateTimeFormat(languageTag, { ...DATE_FORMATS[format], timeZone: 'UTC' }),
  );

  return {
    formatTime: (instantMs) => timeFormatter.format(instantMs),
    formatDate: (instantMs, format = 'medium') => getLocalFormatter(format).format(instantMs),
    formatCalendarDate: (calendarDate, format = 'medium') =>
      getUtcFormatter(format).format(new Date(`${calendarDate}T00:00:00Z`)),
  };
}
