import {
  millisecondsInSecond,
  minutesInDay,
  minutesInHour,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
  secondsInMonth,
  secondsInYear,
} from 'date-fns/constants';

import type { FormatMessage, MessageId } from '../catalog';

export interface DurationFormatters {
  /** "2 h 19 min", "4 min" or "3 d 4 h". Never shows seconds. */
  formatDuration: (durationSec: number) => string;
  /** "21 min left" */
  formatTimeLeft: (durationSec: number) => string;
  /** "20 minutes ago" */
  formatAge: (instantMs: number, nowMs: number) => string;
}

interface DurationPart {
  messageId: MessageId;
  count: number;
}

const AGE_UNITS = [
  { messageId: 'units.yearsAgo', durationSec: secondsInYear },
  { messageId: 'units.monthsAgo', durationSec: secondsInMonth },
  { messageId: 'units.daysAgo', durationSec: secondsInDay },
  { messageId: 'units.hoursAgo', durationSec: secondsInHour },
  { messageId: 'units.minutesAgo', durationSec: secondsInMinute },
] as const;

/** Returns days and hours, or hours and minutes, without the parts that are zero. */
function splitDuration(durationSec: number): DurationPart[] {
  const totalMinutes = Math.round(durationSec / secondsInMinute);
  const days: DurationPart = { messageId: 'units.days', count: Math.floor(totalMinutes / minutesInDay) };
  const hours: DurationPart = {
    messageId: 'units.hours',
    count: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
  };
  const minutes: DurationPart = { messageId: 'units.minutes', count: totalMinutes % minutesInHour };
  const parts = days.count > 0 ? [days, hours] : [hours, minutes];
  return parts.filter(({ count }) => count > 0);
}

export function createDurationFormatters(formatMessage: FormatMessage): DurationFormatters {
  function formatDuration(durationSec: number): string {
    if (durationSec <= 0) {
      return formatMessage('units.minutes', { count: 0 });
    }
    if (durationSec < secondsInMinute) {
      return formatMessage('units.underOneMinute');
    }
    return splitDuration(durationSec)
      .map(({ messageId, count }) => formatMessage(messageId, { count }))
      .join(' ');
  }

  function formatTimeLeft(durationSec: number): string {
    return formatMessage('units.timeLeft', { duration: formatDuration(durationSec) });
  }

  function formatAge(instantMs: number, nowMs: number): string {
    const ageSec = (nowMs - instantMs) / millisecondsInSecond;
    const unit = AGE_UNITS.find(({ durationSec }) => ageSec >= durationSec);
    return unit
      ? formatMessage(unit.messageId, { count: Math.floor(ageSec / unit.durationSec) })
      : formatMessage('units.justNow');
  }

  return { formatDuration, formatTimeLeft, formatAge };
}
