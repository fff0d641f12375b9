import type { DownloadItem, DownloadState } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import { isDownloadStalled } from '@media-control/services/rules/download-stall';

/** A manager's queue item, with the more recent figures of its download client where that is connected. */
export interface TitleDownload extends QueueItem {
  speedBps?: number;
}

export interface ClientDownloads {
  clientName: string;
  downloads: DownloadItem[];
}

/** The client sees only a finished download in these states. */
const MANAGER_STATES: DownloadState[] = ['importing', 'importBlocked', 'failed'];

export function joinClientDownload(queueItem: QueueItem, clients: ClientDownloads[], nowMs: number): TitleDownload {
  for (const { clientName, downloads } of clients) {
    const download = downloads.find(({ id }) => id === queueItem.downloadId);
    if (download) {
      const { sizeBytes, progress, speedBps, etaSec } = download;
      const clientState = isDownloadStalled(download, nowMs) ? 'stalled' : download.state;
      const state = MANAGER_STATES.includes(queueItem.state) ? queueItem.state : clientState;
      return { ...queueItem, downloadClientName: clientName, state, sizeBytes, progress, speedBps, etaSec };
    }
  }
  return queueItem;
}
