import type { DownloadItem } from '../../model/download-client';

/** The downloads that `pauseAllDownloads` acts on. */
export function listRunningIds(downloads: DownloadItem[]): string[] {
  return downloads.filter(({ state }) => state === 'downloading' || state === 'queued').map(({ id }) => id);
}

/** The downloads that `resumeAllDownloads` acts on. */
export function listPausedIds(downloads: DownloadItem[]): string[] {
  return downloads.filter(({ state }) => state === 'paused').map(({ id }) => id);
}
