import type { Route } from '@/database/schema/services';

/** A number is a maximum bitrate in bits per second. */
export type Quality = 'auto' | 'original' | number;

export const BITRATE_OPTIONS_BPS = [20_000_000, 8_000_000, 4_000_000, 1_500_000];

/** Enough for 1080p, and within the upload speed of most home connections. */
export const REMOTE_BITRATE_BPS = 8_000_000;

/** Undefined stands for no limit. */
export function getMaxBitrateBps(quality: Quality, route: Route | undefined): number | undefined {
  if (typeof quality === 'number') {
    return quality;
  }
  return quality === 'auto' && route === 'remote' ? REMOTE_BITRATE_BPS : undefined;
}
