import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { without } from 'es-toolkit/array/without';

import type { DownloadClient, DownloadItem } from '../../model/download-client';
import { createListReconciler } from '../download-client/download-identity';
import { listPausedIds, listRunningIds } from '../download-client/download-selection';
import type { SabnzbdApi } from './api';
import { parseJobId } from './job-id';
import { DEFAULT_CATEGORY, mapCategory, mapHistorySlot, mapQueue, mapStatus } from './mapping';
import type { History, Queue } from './schemas';

// The ids are in the URL, and common proxies refuse a request line over 8 KiB.
const MAX_IDS_PER_REQUEST = 100;

export function createDownloadClient(api: SabnzbdApi, serviceId: string): DownloadClient {
  const reconcileList = createListReconciler();
  let history: History = { slots: [] };

  async function runQueueAction(name: 'pause' | 'resume', jobIds: string[]): Promise<void> {
    for (const batch of chunk(jobIds, MAX_IDS_PER_REQUEST)) {
      await api.runAction({ mode: 'queue', name, value: batch.join(',') });
    }
  }

  async function isInQueue(jobId: string): Promise<boolean> {
    return (await api.getQueue()).slots.some((slot) => slot.nzo_id === jobId);
  }

  /** The jobs in the states that they have once the client-wide pause is lifted. */
  function mapUnpausedQueue(queue: Queue): DownloadItem[] {
    return mapQueue({ ...queue, paused: false }, serviceId);
  }

  return {
    async listDownloads() {
      // Jobs move from the queue to the history, so this order of reads misses none.
      const queue = await api.getQueue();
      history = await api.getHistory(history);
      return reconcileList([
        ...mapQueue(queue, serviceId),
        ...history.slots.map((slot) => mapHistorySlot(slot, serviceId)),
      ]);
    },
    getStatus: async () => mapStatus(await api.getQueue(1)),
    addDownload: ({ link, category }) => api.runAction({ mode: 'addurl', name: link, cat: category }),
    pauseDownload: async ({ downloadId }) => runQueueAction('pause', [parseJobId(downloadId)]),
    async resumeDownload({ downloadId }) {
      await runQueueAction('resume', [parseJobId(downloadId)]);
      const queue = await api.getQueue();
      // The client-wide pause would still hold the job, so it becomes a pause of each other job.
      if (queue.paused) {
        await runQueueAction('pause', without(listRunningIds(mapUnpausedQueue(queue)), downloadId));
        await api.runAction({ mode: 'resume' });
      }
    },
    async removeDownload({ downloadId, shouldDeleteFiles }) {
      const jobId = parseJobId(downloadId);
      const mode = (await isInQueue(jobId)) ? 'queue' : 'history';
      await api.runAction({ mode, name: 'delete', value: jobId, del_files: shouldDeleteFiles === true ? 1 : 0 });
    },
    pauseAllDownloads: () => api.runAction({ mode: 'pause' }),
    async resumeAllDownloads() {
      await runQueueAction('resume', listPausedIds(mapUnpausedQueue(await api.getQueue())));
      await api.runAction({ mode: 'resume' });
    },
    // SABnzbd reads a value from 1 to 100 as a percentage, and a larger one as bytes per second.
    setSpeedLimit: ({ speedLimitBps }) =>
      api.runAction({ mode: 'config', name: 'speedlimit', value: speedLimitBps ? Math.max(speedLimitBps, 101) : 0 }),
    listCategories: async () => compact((await api.listCategories()).map(mapCategory)),
    setCategory: async ({ downloadId, category = DEFAULT_CATEGORY }) =>
      api.runAction({ mode: 'change_cat', value: parseJobId(downloadId), value2: category }),
    async retryDownload({ downloadId }) {
      const jobId = parseJobId(downloadId);
      // The only failed job in the queue is one that was paused for its encryption.
      return (await isInQueue(jobId))
        ? runQueueAction('resume', [jobId])
        : api.runAction({ mode: 'retry', value: jobId });
    },
  };
}
