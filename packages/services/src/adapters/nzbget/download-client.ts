import { ServiceError } from '../../http/service-error';
import type { DownloadClient } from '../../model/download-client';
import { createListReconciler } from '../download-client/download-identity';
import type { EditCommand, NzbgetApi } from './api';
import { createHistoryCache } from './history-cache';
import { getDownloadId, getFailureCause, isPostProcessing, mapGroups, mapHistory, mapStatus } from './mapping';
import type { Group, HistoryEntry, Job } from './schemas';

function findJob<Row extends Job>(jobs: Row[], downloadId: string): Row | undefined {
  return jobs.find((job) => getDownloadId(job) === downloadId);
}

function getJob<Row extends Job>(jobs: Row[], downloadId: string): Row {
  const job = findJob(jobs, downloadId);
  if (!job) {
    throw new ServiceError('rejected', `No job has the downloadId "${downloadId}"`, { reason: 'notFound' });
  }
  return job;
}

function selectRemoveCommand(group: Group, shouldDeleteFiles: boolean): EditCommand {
  // Post-processing can only be cancelled, which moves the job to the history.
  if (isPostProcessing(group)) {
    return 'PostDelete';
  }
  return shouldDeleteFiles ? 'GroupDelete' : 'GroupParkDelete';
}

/** A new download discards the job's files, so a job that has all its data is only post-processed again. */
function selectRetryCommand(entry: HistoryEntry): EditCommand {
  return entry.Kind === 'URL' || getFailureCause(entry) === 'missingArticles' ? 'HistoryRedownload' : 'HistoryProcess';
}

export function createDownloadClient(api: NzbgetApi, serviceId: string): DownloadClient {
  const reconcileList = createListReconciler();
  const historyCache = createHistoryCache(api);

  async function editHistoryEntry(command: EditCommand, entry: HistoryEntry, argument?: string): Promise<void> {
    await api.editJobs(command, [entry], argument);
    historyCache.clear();
  }

  return {
    async listDownloads() {
      const [groups, status] = await Promise.all([api.listGroups(), api.getStatus()]);
      const history = await historyCache.readHistory(groups);
      return reconcileList([...mapGroups(groups, status, serviceId), ...mapHistory(history, serviceId)]);
    },
    getStatus: async () => mapStatus(await api.getStatus()),
    addDownload: (download) => api.appendUrl(download),
    pauseDownload: async ({ downloadId }) => api.editJobs('GroupPause', [getJob(await api.listGroups(), downloadId)]),
    async resumeDownload({ downloadId }) {
      const [groups, status] = await Promise.all([api.listGroups(), api.getStatus()]);
      const resumedGroup = getJob(groups, downloadId);
      await api.editJobs('GroupResume', [resumedGroup]);
      // The client-wide pause would still hold the job, so it becomes a pause of each other job.
      if (status.DownloadPaused) {
        const otherGroups = groups.filter((group) => group !== resumedGroup && !isPostProcessing(group));
        await api.editJobs('GroupPause', otherGroups);
        await api.resumeQueue();
      }
    },
    async removeDownload({ downloadId, shouldDeleteFiles }) {
      const group = findJob(await api.listGroups(), downloadId);
      return group
        ? api.editJobs(selectRemoveCommand(group, shouldDeleteFiles === true), [group])
        : editHistoryEntry('HistoryDelete', getJob(await api.listHistory(), downloadId));
    },
    pauseAllDownloads: () => api.pauseQueue(),
    async resumeAllDownloads() {
      const pausedGroups = (await api.listGroups()).filter(({ Status }) => Status === 'PAUSED');
      await api.editJobs('GroupResume', pausedGroups);
      await api.resumeQueue();
    },
    setSpeedLimit: ({ speedLimitBps = 0 }) => api.setRate(speedLimitBps),
    listCategories: () => api.listCategories(),
    async setCategory({ downloadId, category }) {
      const group = findJob(await api.listGroups(), downloadId);
      return group
        ? api.editJobs('GroupApplyCategory', [group], category)
        : editHistoryEntry('HistorySetCategory', getJob(await api.listHistory(), downloadId), category);
    },
    async retryDownload({ downloadId }) {
      const entry = getJob(await api.listHistory(), downloadId);
      await editHistoryEntry(selectRetryCommand(entry), entry);
    },
  };
}
