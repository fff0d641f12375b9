import type { DownloadClientStatus } from '../../model/download-client';
import { BYTES_PER_KILOBYTE } from '../../parsing/byte-units';
import type { Session } from './schemas';

export const STATUS_FIELDS: (keyof Session)[] = [
  'speed-limit-down',
  'speed-limit-down-enabled',
  'alt-speed-down',
  'alt-speed-enabled',
  'download-dir-free-space',
];

export function mapStatus(session: Session): DownloadClientStatus {
  const normalLimit = session['speed-limit-down-enabled'] ? session['speed-limit-down'] : undefined;
  const activeLimit = session['alt-speed-enabled'] ? session['alt-speed-down'] : normalLimit;
  return {
    isPaused: false,
    speedLimitBps: activeLimit && activeLimit * BYTES_PER_KILOBYTE,
    freeBytes: session['download-dir-free-space'],
  };
}

/** While enabled, the alternative limit overrides the normal one, and it has no value for "unlimited". */
export function getSpeedLimitSettings(session: Session, speedLimitBps: number | undefined): Session {
  if (speedLimitBps === undefined) {
    return { 'speed-limit-down-enabled': false, 'alt-speed-enabled': false };
  }
  const limit = Math.round(speedLimitBps / BYTES_PER_KILOBYTE);
  return session['alt-speed-enabled']
    ? { 'alt-speed-down': limit }
    : { 'speed-limit-down': limit, 'speed-limit-down-enabled': true };
}
