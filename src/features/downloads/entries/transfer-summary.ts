import { sumBy } from 'es-toolkit/math/sumBy';

import type { DownloadEntry } from './download-entry';

export interface TransferSummary {
  speedBps: number;
  downloadingCount: number;
  pausedCount: number;
  /** What the running downloads have yet to receive. */
  remainingBytes: number;
}

/** Whether the download is unfinished and would progress without the user's help, given a source. */
export function isEntryRunning({ state }: DownloadEntry): boolean {
  return state === 'downloading' || state === 'stalled' || state === 'queued';
}

export function summariseTransfers(entries: DownloadEntry[]): TransferSummary {
  const downloadingEntries = entries.filter(({ state }) => state === 'downloading');
  return {
    speedBps: sumBy(downloadingEntries, ({ download }) => download?.speedBps ?? 0),
    downloadingCount: downloadingEntries.length,
    pausedCount: entries.filter(({ state }) => state === 'paused').length,
    remainingBytes: sumBy(entries.filter(isEntryRunning), ({ sizeBytes, progress }) => sizeBytes * (1 - progress)),
  };
}
