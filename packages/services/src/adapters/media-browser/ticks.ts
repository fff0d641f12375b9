const TICKS_PER_SECOND = 10_000_000;
const TICKS_PER_MINUTE = 60 * TICKS_PER_SECOND;

export function convertTicksToSeconds(ticks = 0): number {
  return Math.floor(ticks / TICKS_PER_SECOND);
}

export function convertTicksToMinutes(ticks: number): number {
  return Math.round(ticks / TICKS_PER_MINUTE);
}

export function convertSecondsToTicks(seconds: number): number {
  return Math.round(seconds * TICKS_PER_SECOND);
}
