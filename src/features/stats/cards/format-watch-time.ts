import { minutesInHour } from 'date-fns/constants';

import type { FormatMessage } from '@/i18n/catalog';

/** "412 h", or "35 min" below one hour. */
export function formatWatchTime(minutes: number, formatMessage: FormatMessage): string {
  return minutes < minutesInHour
    ? formatMessage('units.minutes', { count: Math.round(minutes) })
    : formatMessage('units.hours', { count: Math.round(minutes / minutesInHour) });
}
