import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const BROADCAST_UTC_OFFSET_MS = -5 * millisecondsInHour;

/** Formats as `2027-01-09T10:00:00Z`. */
export function formatTimestamp(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, 19)}Z`;
}

/** Formats as `2027-01-09T10:00:00.0000000Z`, with .NET's seven fractional digits. */
export function formatPreciseTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('Z', '0000Z');
}

/** Formats the UTC date as `2027-01-09`. */
export function formatDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Formats the date in the broadcaster's time zone. */
export function formatAirDate(epochMs: number): string {
  return formatDate(epochMs + BROADCAST_UTC_OFFSET_MS);
}

/** Formats as a .NET `TimeSpan`: `[d.]hh:mm:ss`. */
export function formatTimeSpan(durationMs: number): string {
  const dayCount = Math.floor(durationMs / millisecondsInDay);
  const time = new Date(durationMs).toISOString().slice(11, 19);
  return dayCount > 0 ? `${dayCount}.${time}` : time;
}
