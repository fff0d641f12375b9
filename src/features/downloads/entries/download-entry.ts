import type { DownloadFeature, DownloadItem, DownloadState } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import { getServiceDefinition } from '@media-control/services/registry';

import type { Service } from '@/database/schema/services';

/** One download as its client and its manager see it. It has `download`, `queueItem` or both. */
export interface DownloadEntry {
  /** Unique among all services. */
  key: string;
  /** The client, or the manager when no connected client has the download. */
  service: Service;
  download?: DownloadItem;
  queueItem?: QueueItem;
  state: DownloadState;
  releaseName: string;
  sizeBytes: number;
  /** From 0 to 1. */
  progress: number;
  etaSec?: number;
  addedAtMs?: number;
}

/** The part of an entry that says what is being downloaded. */
export type EntryContent = Pick<DownloadEntry, 'releaseName' | 'download' | 'queueItem'>;

/** The id in the download client, also when only the manager reports the download. */
export function getDownloadId({ download, queueItem }: DownloadEntry): string | undefined {
  return download?.id ?? queueItem?.downloadId;
}

/** `itemId` is the id of a client's download, or of a manager's queue item. */
export function getEntryKey(serviceId: string, itemId: string): string {
  return `${serviceId}:${itemId}`;
}

export function hasDownloadFeature(service: Service, feature: DownloadFeature): boolean {
  return getServiceDefinition(service.type).downloadFeatures?.includes(feature) ?? false;
}
