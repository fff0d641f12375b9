import type { DownloadItem } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';

export function createDownload(overrides: Partial<DownloadItem> = {}): DownloadItem {
  return {
    id: 'a1',
    serviceId: 'client-1',
    title: 'Ringfall.2021.1080p.BluRay.x264-GROUP',
    protocol: 'torrent',
    sizeBytes: 1000,
    progress: 0.4,
    speedBps: 0,
    state: 'downloading',
    ...overrides,
  };
}

export function createQueueItem(overrides: Partial<QueueItem> = {}): QueueItem {
  return {
    id: '1',
    serviceId: 'manager-1',
    downloadId: 'a1',
    releaseName: 'Ringfall.2021.1080p.BluRay.x264-GROUP',
    episodes: [],
    sizeBytes: 1000,
    progress: 0.4,
    state: 'downloading',
    problemMessages: [],
    ...overrides,
  };
}
