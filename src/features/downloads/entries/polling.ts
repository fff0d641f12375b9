import type { DownloadItem, DownloadState } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import { getServiceDefinition } from '@media-control/services/registry';
import { isDownloadFinished } from '@media-control/services/rules/download-progress';
import { clamp } from 'es-toolkit/math/clamp';

import type { Service } from '@/database/schema/services';

/** Most clients answer with a small delta. A manager's queue embeds whole titles and has no delta. */
export const POLL_INTERVAL_MS = {
  client: 3_000,
  longestFullList: 15_000,
  failedClient: 30_000,
  clientStatus: 30_000,
  changingQueue: 8_000,
  emptyQueue: 30_000,
  stableQueue: 5 * 60_000,
};

/** About 100 kB of JSON. */
const FULL_LIST_ROWS_PER_INTERVAL = 200;
const TRANSIENT_STATES: DownloadState[] = ['queued', 'downloading', 'importing'];

/** A client without deltas is polled less often as its list grows. `downloads` is undefined after a failed read. */
export function getClientPollIntervalMs(
  downloads: DownloadItem[] | undefined,
  { type }: Pick<Service, 'type'>,
): number {
  if (!downloads) {
    return POLL_INTERVAL_MS.failedClient;
  }
  const { client, longestFullList } = POLL_INTERVAL_MS;
  return getServiceDefinition(type).sendsFullDownloadList
    ? clamp((downloads.length / FULL_LIST_ROWS_PER_INTERVAL) * client, client, longestFullList)
    : client;
}

/** A queue is polled often only while it has an item whose next change `downloads` would not show. */
export function getQueuePollIntervalMs(queueItems: QueueItem[], downloads: DownloadItem[]): number {
  if (queueItems.length === 0) {
    return POLL_INTERVAL_MS.emptyQueue;
  }
  const unfinishedIds = new Set(downloads.filter((download) => !isDownloadFinished(download)).map(({ id }) => id));
  const isChanging = queueItems.some(
    ({ downloadId, state }) =>
      downloadId !== undefined && !unfinishedIds.has(downloadId) && TRANSIENT_STATES.includes(state),
  );
  return isChanging ? POLL_INTERVAL_MS.changingQueue : POLL_INTERVAL_MS.stableQueue;
}

/** Changes when an unfinished download appears, disappears or changes its state, but not as it progresses. */
export function getActivitySignature(downloads: DownloadItem[]): string {
  return downloads
    .filter((download) => !isDownloadFinished(download))
    .map(({ id, state }) => `${id}=${state}`)
    .sort()
    .join();
}
