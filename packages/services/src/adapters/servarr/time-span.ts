import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

const TIME_SPAN_PATTERN = /^(?:(\d+)\.)?(\d{2}):(\d{2}):(\d{2})(?:\.\d+)?$/;

/** Parses a .NET TimeSpan, `[d.]hh:mm:ss[.fffffff]`, into whole seconds. A negative or malformed one is undefined. */
export function parseTimeSpanSec(text = ''): number | undefined {
  const match = TIME_SPAN_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, days = '0', hours, minutes, seconds] = match;
  return (
    Number(days) * secondsInDay + Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds)
  );
}
