import { delay } from 'es-toolkit/promise/delay';

import { ServiceError } from '../../http/service-error';
import type { DownloadClient, DownloadState } from '../../model/download-client';
import { createListReconciler } from '../download-client/download-identity';
import type { Aria2Api } from './api';
import { getDownloadId, isListed, mapDownload, mapState } from './mapping';
import type { Task } from './schemas';

const STOP_POLL_INTERVAL_MS = 500;
const MAX_STOP_POLL_COUNT = 10;

function hasStopped({ status }: Task): boolean {
  return status === 'complete' || status === 'error' || status === 'removed';
}

export function createDownloadClient(api: Aria2Api, serviceId: string): DownloadClient {
  const reconcileList = createListReconciler();

  async function listTasks(): Promise<Task[]> {
    return (await api.listTasks()).filter(isListed);
  }

  async function getTask(downloadId: string): Promise<Task> {
    const task = (await listTasks()).find((candidate) => getDownloadId(candidate) === downloadId);
    if (!task) {
      throw new ServiceError('rejected', `No task has the downloadId "${downloadId}"`, { reason: 'notFound' });
    }
    return task;
  }

  /** A removed seed first notifies its trackers, and is then listed as complete until its result is removed too. */
  async function removeResultOnceStopped({ gid }: Task): Promise<void> {
    for (let pollCount = 0; pollCount < MAX_STOP_POLL_COUNT; pollCount += 1) {
      await delay(STOP_POLL_INTERVAL_MS);
      const task = (await api.listTasks()).find((candidate) => candidate.gid === gid);
      if (task && hasStopped(task)) {
        return api.runAction('removeDownloadResult', task);
      }
    }
  }

  // aria2's own pauseAll and unpauseAll would include the seeds.
  async function runActionInStates(action: 'pause' | 'unpause', states: DownloadState[]): Promise<void> {
    const tasks = (await listTasks()).filter((task) => states.includes(mapState(task)));
    for (const task of tasks) {
      await api.runAction(action, task);
    }
  }

  return {
    listDownloads: async () => reconcileList((await listTasks()).map((task) => mapDownload(task, serviceId))),
    getStatus: async () => ({ isPaused: false, speedLimitBps: await api.getSpeedLimitBps() }),
    async addDownload({ link }) {
      // aria2 accepts a duplicate, and fails it only when it starts.
      const tasks = await listTasks();
      if (tasks.some((task) => !hasStopped(task) && link.toLowerCase().includes(getDownloadId(task)))) {
        throw new ServiceError('rejected', 'link has the info hash of a task', { reason: 'alreadyAdded' });
      }
      await api.addUri(link);
    },
    pauseDownload: async ({ downloadId }) => api.runAction('pause', await getTask(downloadId)),
    resumeDownload: async ({ downloadId }) => api.runAction('unpause', await getTask(downloadId)),
    async removeDownload({ downloadId }) {
      const task = await getTask(downloadId);
      await api.runAction(hasStopped(task) ? 'removeDownloadResult' : 'remove', task);
      if (mapState(task) === 'seeding') {
        await removeResultOnceStopped(task);
      }
    },
    pauseAllDownloads: () => runActionInStates('pause', ['downloading', 'queued']),
    resumeAllDownloads: () => runActionInStates('unpause', ['paused']),
    setSpeedLimit: ({ speedLimitBps = 0 }) => api.setSpeedLimit(speedLimitBps),
  };
}
