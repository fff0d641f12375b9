import type { QueueItem } from '../model/library-manager';
import type { Transfer } from './download-progress';

export const STALL_THRESHOLD_MS = 15 * 60_000;

export function isDownloadStalled({ state, progress, lastProgressAtMs }: Transfer, nowMs: number): boolean {
  const idleDurationMs = nowMs - (lastProgressAtMs ?? nowMs);
  return state === 'downloading' && progress < 1 && idleDurationMs >= STALL_THRESHOLD_MS;
}

/** A manager lists SABnzbd's waiting jobs as downloading, so an unstarted item counts only with a problem message. */
export function isQueueItemStalled(queueItem: QueueItem, nowMs: number): boolean {
  return (queueItem.progress > 0 || queueItem.problemMessages.length > 0) && isDownloadStalled(queueItem, nowMs);
}
