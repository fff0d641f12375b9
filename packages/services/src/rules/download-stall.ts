import type { Transfer } from './download-progress';

export const STALL_THRESHOLD_MS = 15 * 60_000;

export function isDownloadStalled({ state, progress, lastProgressAtMs }: Transfer, nowMs: number): boolean {
  const idleDurationMs = nowMs - (lastProgressAtMs ?? nowMs);
  return state === 'downloading' && progress < 1 && idleDurationMs >= STALL_THRESHOLD_MS;
}
