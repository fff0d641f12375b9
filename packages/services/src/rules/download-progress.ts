import type { DownloadItem } from '../model/download-client';

/** What a client's download and a manager's queue item have in common. */
export type Transfer = Pick<DownloadItem, 'id' | 'state' | 'progress' | 'lastProgressAtMs'>;

/** What the stall rule has to remember about an unfinished download between two reads. */
export interface ProgressRecord {
  downloadId: string;
  progress: number;
  /** Null while the download is not running. */
  lastProgressAtMs: number | null;
}

export function isDownloadFinished({ state }: Transfer): boolean {
  return state === 'seeding' || state === 'completed';
}

function getLastProgressAtMs(download: Transfer, previousRecord: ProgressRecord | undefined, nowMs: number): number {
  if (!previousRecord) {
    return download.lastProgressAtMs ?? nowMs;
  }
  // The download has just started or resumed, and the client's last-activity time predates that.
  if (previousRecord.lastProgressAtMs === null) {
    return nowMs;
  }
  if (download.lastProgressAtMs !== undefined) {
    return Math.max(download.lastProgressAtMs, previousRecord.lastProgressAtMs);
  }
  return download.progress === previousRecord.progress ? previousRecord.lastProgressAtMs : nowMs;
}

export function createProgressRecord(
  download: Transfer,
  previousRecord: ProgressRecord | undefined,
  nowMs: number,
): ProgressRecord {
  return {
    downloadId: download.id,
    progress: download.progress,
    lastProgressAtMs: download.state === 'downloading' ? getLastProgressAtMs(download, previousRecord, nowMs) : null,
  };
}
