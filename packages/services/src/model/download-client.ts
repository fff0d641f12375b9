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

/** `direct` is a plain HTTP or FTP transfer. */
export type DownloadProtocol = 'torrent' | 'usenet' | 'direct';

/** Refines a state: `fetchingMetadata` belongs to `downloading`, and the others to `checking`. */
export type DownloadPhase = 'fetchingMetadata' | 'repairing' | 'unpacking' | 'moving';

export type DownloadFailureCause = 'missingFiles' | 'diskFull' | 'missingArticles' | 'passwordRequired' | 'unknown';

export interface DownloadFailure {
  cause: DownloadFailureCause;
  /** The client's error text, in the server's language. */
  message?: string;
}

export interface DownloadItem {
  /** A torrent's lower-case info hash, or the client's job id. */
  id: string;
  serviceId: string;
  /** The release name. */
  title: string;
  protocol: DownloadProtocol;
  sizeBytes: number;
  /** From 0 to 1. Unreliable in the state `failed`, for which some clients report 1. */
  progress: number;
  speedBps: number;
  etaSec?: number;
  state: DownloadState;
  phase?: DownloadPhase;
  /** Present exactly when `state` is `failed`. */
  failure?: DownloadFailure;
  category?: string;
  /** The directory on the server that holds the files. */
  path?: string;
  addedAtMs?: number;
  /** For a failed Usenet job, the time at which it failed. */
  completedAtMs?: number;
  /** The client's last-activity time. */
  lastProgressAtMs?: number;
  /** Present when the client leaves no choice, so that `removeDownload` does this whatever `shouldDeleteFiles` is. */
  filesOnRemoval?: 'kept' | 'deleted';
  /** The client has closed the job, so it refuses `resumeDownload` and `setCategory` for it. */
  isArchived?: boolean;
  /** Present exactly when `protocol` is `torrent`. */
  torrent?: TorrentDetails;
}

export interface TorrentDetails {
  /** Connected peers that have every piece. */
  seedCount?: number;
  /** Connected peers that are not seeds. */
  peerCount?: number;
  /** From 0 to 1: the share of the data that the client or a connected peer has. */
  availability?: number;
  ratio?: number;
  uploadSpeedBps: number;
  /** Absent when the client does not report it. */
  isPrivate?: boolean;
  /** A tracker's error or warning, which does not stop the transfer. */
  trackerMessage?: string;
}

export interface DownloadClientStatus {
  /** Whether a client-wide switch holds every download. Always false for a client that only pauses items. */
  isPaused: boolean;
  /** The download limit in effect. Absent when there is none. */
  speedLimitBps?: number;
  /** The free space of the default download directory. */
  freeBytes?: number;
}

export interface NewDownload {
  /** A magnet link, or an HTTP or HTTPS URL that the server fetches. */
  link: string;
  category?: string;
}

/** What only some clients can do. A `ServiceDefinition` lists its client's in `downloadFeatures`. */
export type DownloadFeature = 'magnetLinks' | 'deleteFiles' | 'categories' | 'reannounce' | 'recheck' | 'retry';

export interface DownloadClient {
  /** The queue and the history. An item that did not change since the previous call is the same object. */
  listDownloads(): Promise<DownloadItem[]>;
  /** Polled far less often than `listDownloads`, and must not transfer the list again. */
  getStatus(): Promise<DownloadClientStatus>;
  /** Rejects with the reason `alreadyAdded` when the client reports a duplicate. */
  addDownload(download: NewDownload): Promise<void>;
  pauseDownload(options: { downloadId: string }): Promise<void>;
  /** Also works during a client-wide pause, after which the other downloads are still paused. */
  resumeDownload(options: { downloadId: string }): Promise<void>;
  /** Files are kept unless `shouldDeleteFiles` is set, which needs the feature `deleteFiles`. See `filesOnRemoval`. */
  removeDownload(options: { downloadId: string; shouldDeleteFiles?: boolean }): Promise<void>;
  /** Pauses the unfinished downloads, which then have the state `paused`. Seeding continues. */
  pauseAllDownloads(): Promise<void>;
  /** Resumes every download whose state is `paused`. A completed torrent does not start to seed again. */
  resumeAllDownloads(): Promise<void>;
  /** Without `speedLimitBps`, removes the download limit. */
  setSpeedLimit(options: { speedLimitBps?: number }): Promise<void>;

  /** With the feature `categories`. */
  listCategories?(): Promise<string[]>;
  /** With the feature `categories`. Without `category`, clears it. */
  setCategory?(options: { downloadId: string; category?: string }): Promise<void>;
  /** With the feature `reannounce`. Asks a torrent's trackers for peers now. */
  reannounceDownload?(options: { downloadId: string }): Promise<void>;
  /** With the feature `recheck`. Verifies a torrent's data on disk. */
  recheckDownload?(options: { downloadId: string }): Promise<void>;
  /** With the feature `retry`. Starts a failed download again. */
  retryDownload?(options: { downloadId: string }): Promise<void>;
}
