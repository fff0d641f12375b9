/** Only a library manager reports `importing` and `importBlocked`; `stalled` comes from `isDownloadStalled`. */
export type DownloadState =
  | 'queued'
  | 'downloading'
  | 'stalled'
  | 'paused'
  | 'checking'
  | 'seeding'
  | 'completed'
  | 'importing'
  | 'importBlocked'
  | 'failed';

export interface DownloadItem {
  /** A torrent's lower-case info hash, or the client's job id. */
  id: string;
  serviceId: string;
  /** The release name. */
  title: string;
  sizeBytes: number;
  /** From 0 to 1. */
  progress: number;
  speedBps: number;
  etaSec?: number;
  state: DownloadState;
  addedAtMs?: number;
  completedAtMs?: number;
  /** The client's last-activity time. */
  lastProgressAtMs?: number;
}

export interface DownloadClient {
  /** An item that did not change since the previous call is the same object. */
  listDownloads(): Promise<DownloadItem[]>;
  pauseDownload(options: { downloadId: string }): Promise<void>;
  resumeDownload(options: { downloadId: string }): Promise<void>;
  /** Files are kept unless `shouldDeleteFiles` is set. */
  removeDownload(options: { downloadId: string; shouldDeleteFiles?: boolean }): Promise<void>;
}
