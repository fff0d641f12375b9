import type { DownloadClientStatus, DownloadFeature, DownloadItem } from '../../model/download-client';
import type { Indexer } from '../../model/indexer-manager';
import { isQueueItemMatched, type QueueItem } from '../../model/library-manager';
import type { ConfiguredClient, DiskSpace, HealthIssue } from '../../model/manager-maintenance';
import type { MediaType } from '../../model/title';

export interface ClientSnapshot {
  serviceId: string;
  serviceType?: string;
  features: readonly DownloadFeature[];
  downloads: DownloadItem[];
  /** When `downloads` was read. Every duration is measured up to this time. */
  readAtMs: number;
  status?: DownloadClientStatus;
}

export interface ManagerSnapshot {
  serviceId: string;
  mediaType?: MediaType;
  queueItems: QueueItem[];
  /** When `queueItems` was read. Without it, no queue item counts as stalled. */
  readAtMs?: number;
  healthIssues?: HealthIssue[];
  diskSpaces?: DiskSpace[];
  configuredClients?: ConfiguredClient[];
}

export interface IndexerManagerSnapshot {
  serviceId: string;
  indexers: Indexer[];
}

/** A service that could not be read is left out, and so is an optional field that could not be read. */
export interface StackSnapshot {
  clients: ClientSnapshot[];
  managers: ManagerSnapshot[];
  indexerManagers?: IndexerManagerSnapshot[];
}

export interface ClientDownload {
  client: ClientSnapshot;
  download: DownloadItem;
  /** Whether any download of `client` is receiving data. */
  isClientReceiving: boolean;
}

export interface TrackedDownload {
  manager: ManagerSnapshot;
  queueItem: QueueItem;
}

/** One download as its client, its manager or both report it. */
export interface DownloadContext extends Partial<ClientDownload>, Partial<TrackedDownload> {
  downloadId: string;
}

/** Managers that share a category list each other's downloads without a title, so an item with a title wins. */
function indexTrackedDownloads(managers: ManagerSnapshot[]): Map<string, TrackedDownload> {
  const trackedDownloads = new Map<string, TrackedDownload>();
  for (const manager of managers) {
    for (const queueItem of manager.queueItems) {
      const { downloadId } = queueItem;
      if (downloadId !== undefined && (isQueueItemMatched(queueItem) || !trackedDownloads.has(downloadId))) {
        trackedDownloads.set(downloadId, { manager, queueItem });
      }
    }
  }
  return trackedDownloads;
}

export function listDownloadContexts({ clients, managers }: StackSnapshot): DownloadContext[] {
  const trackedDownloads = indexTrackedDownloads(managers);
  const contexts: DownloadContext[] = [];
  for (const client of clients) {
    const isClientReceiving = client.downloads.some(({ state, speedBps }) => state === 'downloading' && speedBps > 0);
    for (const download of client.downloads) {
      const { manager, queueItem } = trackedDownloads.get(download.id) ?? {};
      contexts.push({ downloadId: download.id, client, download, isClientReceiving, manager, queueItem });
      trackedDownloads.delete(download.id);
    }
  }
  // No connected client has the remaining downloads.
  for (const [downloadId, trackedDownload] of trackedDownloads) {
    contexts.push({ downloadId, ...trackedDownload });
  }
  return contexts;
}
