import type { DownloadItem, DownloadState } from '@media-control/services/model/download-client';
import { isQueueItemMatched, type QueueItem } from '@media-control/services/model/library-manager';
import { isDownloadFinished } from '@media-control/services/rules/download-progress';
import { isDownloadStalled, isQueueItemStalled } from '@media-control/services/rules/download-stall';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

import { type DownloadEntry, getEntryKey } from './download-entry';

export interface DownloadResults {
  clientResults: ServiceResult<DownloadItem[]>[];
  queueResults: ServiceResult<QueueItem[]>[];
}

/** The client decides until the transfer has finished, and the manager after that. */
function getJoinedState(download: DownloadItem, queueItem: QueueItem | undefined, readAtMs: number): DownloadState {
  if (!isDownloadFinished(download)) {
    return isDownloadStalled(download, readAtMs) ? 'stalled' : download.state;
  }
  if (!queueItem || queueItem.state === 'completed') {
    return download.state;
  }
  // A manager reports a finished transfer as running until it next polls the client.
  return queueItem.state === 'importBlocked' || queueItem.state === 'failed' ? queueItem.state : 'importing';
}

/** Managers that share a category list each other's downloads without a title, so an item with a title wins. */
function indexQueueItems(queueResults: ServiceResult<QueueItem[]>[]): Map<string | undefined, QueueItem> {
  const queueItems = queueResults.flatMap(({ data = [] }) => data);
  return new Map(
    sortBy(queueItems, [(item) => Number(isQueueItemMatched(item))]).map((item) => [item.downloadId, item]),
  );
}

function createManagerEntry(service: Service, queueItem: QueueItem, readAtMs: number): DownloadEntry {
  const { id, releaseName, sizeBytes, progress, etaSec, addedAtMs } = queueItem;
  const key = getEntryKey(service.id, id);
  const state = isQueueItemStalled(queueItem, readAtMs) ? 'stalled' : queueItem.state;
  return { key, service, queueItem, state, releaseName, sizeBytes, progress, etaSec, addedAtMs };
}

/** Returns an entry for each download of each client, then one for each queue item that no client has. */
export function joinDownloads({ clientResults, queueResults }: DownloadResults): DownloadEntry[] {
  const queueItemsByDownloadId = indexQueueItems(queueResults);

  // A stall is judged at the time of the read, so that the cached list of an offline client gains none.
  const clientEntries = clientResults.flatMap(({ service, data = [], updatedAtMs = 0 }) =>
    data.map((download): DownloadEntry => {
      const { id, title: releaseName, sizeBytes, progress, etaSec, addedAtMs } = download;
      const key = getEntryKey(service.id, id);
      const queueItem = queueItemsByDownloadId.get(id);
      const state = getJoinedState(download, queueItem, updatedAtMs);
      return { key, service, download, queueItem, state, releaseName, sizeBytes, progress, etaSec, addedAtMs };
    }),
  );
  // A client that is still loading may hold any of the remaining queue items.
  if (clientResults.some(({ isLoading }) => isLoading)) {
    return clientEntries;
  }

  const joinedItems = new Set(clientEntries.map(({ queueItem }) => queueItem));
  const managerEntries = queueResults.flatMap(({ service, data = [], updatedAtMs = 0 }) =>
    data
      .filter((item) => item.downloadId === undefined || queueItemsByDownloadId.get(item.downloadId) === item)
      .filter((item) => !joinedItems.has(item))
      .map((item) => createManagerEntry(service, item, updatedAtMs)),
  );
  return [...clientEntries, ...managerEntries];
}
