import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "4:05" or "1:04:05" */
export function formatTimecode(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / secondsInHour);
  const minutes = Math.floor(totalSec / secondsInMinute) % minutesInHour;
  const seconds = padNumber(totalSec % secondsInMinute);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
