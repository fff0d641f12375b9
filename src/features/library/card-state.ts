import type { DownloadState } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import { isSameTitle } from '@media-control/services/model/title';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { IndexedTitle } from '@/connections/title-index/indexed-title';

/** When a title has several downloads, the first of these states that one of them has describes it. */
const QUEUE_STATES = [
  'downloading',
  'importing',
  'importBlocked',
  'failed',
  'stalled',
  'checking',
  'paused',
  'queued',
] as const satisfies DownloadState[];

export type CardStatus = (typeof QUEUE_STATES)[number] | 'missing' | 'noFile' | 'partial' | 'unreleased' | 'watched';

export interface CardState {
  status?: CardStatus;
  /** From 0 to 1, over all of the title's downloads. Absent before they start and after they end. */
  progress?: number;
}

function calculateProgress(queueItems: QueueItem[]): number | undefined {
  const totalBytes = sumBy(queueItems, ({ sizeBytes }) => sizeBytes);
  const completedBytes = sumBy(queueItems, ({ sizeBytes, progress }) => sizeBytes * progress);
  return completedBytes > 0 && completedBytes < totalBytes ? completedBytes / totalBytes : undefined;
}

/**
 * A card has room for one status: a download, else a lack of files, else the watch state.
 * A title on one of `failedManagerIds` may be downloading, so it is `noFile` instead of `missing`.
 */
export function getCardState(title: IndexedTitle, queueItems: QueueItem[], failedManagerIds: string[] = []): CardState {
  const ownItems = queueItems.filter((item) => item.title && isSameTitle(item.title, title));
  const queueState = QUEUE_STATES.find((state) => ownItems.some((item) => item.state === state));
  if (queueState) {
    return { status: queueState, progress: calculateProgress(ownItems) };
  }
  if (title.fileStatus === 'missing' && title.serviceIds.some((serviceId) => failedManagerIds.includes(serviceId))) {
    return { status: 'noFile' };
  }
  if (title.fileStatus !== 'complete') {
    return { status: title.fileStatus };
  }
  return title.isPlayed ? { status: 'watched' } : {};
}
