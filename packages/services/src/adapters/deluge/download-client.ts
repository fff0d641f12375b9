import { without } from 'es-toolkit/array/without';

import type { DownloadClient, DownloadItem } from '../../model/download-client';
import { createListReconciler } from '../download-client/download-identity';
import { listPausedIds, listRunningIds } from '../download-client/download-selection';
import { parseInfoHash } from '../torrent/info-hash';
import type { DelugeApi } from './api';
import { mapDownload } from './mapping';

export function createDownloadClient(api: DelugeApi, serviceId: string): DownloadClient {
  const reconcileList = createListReconciler();

  async function listDownloads(): Promise<DownloadItem[]> {
    const torrents = Object.entries(await api.getTorrents());
    const nowMs = Date.now();
    return reconcileList(
      torrents.flatMap(([infoHash, torrent]) => (torrent ? mapDownload(infoHash, torrent, serviceId, nowMs) : [])),
    );
  }

  async function applyCategory(infoHash: string, category = ''): Promise<void> {
    // The Label plugin stores names in lower case.
    const label = category.toLowerCase();
    if (label !== '' && !(await api.listLabels()).includes(label)) {
      await api.addLabel(label);
    }
    await api.setLabel(infoHash, label);
  }

  return {
    listDownloads,
    async getStatus() {
      const [isPaused, speedLimitBps, freeBytes] = await Promise.all([
        api.isSessionPaused(),
        api.getSpeedLimitBps(),
        api.getFreeBytes(),
      ]);
      return { isPaused, speedLimitBps, freeBytes };
    },
    async addDownload({ link, category }) {
      const infoHash = await api.addTorrent(link);
      if (category) {
        await applyCategory(infoHash, category);
      }
    },
    pauseDownload: async ({ downloadId }) => api.runAction('pause_torrents', [parseInfoHash(downloadId)]),
    async resumeDownload({ downloadId }) {
      const infoHash = parseInfoHash(downloadId);
      // The client-wide pause would still hold the torrent, so it becomes a pause of each other download.
      if (await api.isSessionPaused()) {
        await api.runAction('pause_torrents', without(listPausedIds(await listDownloads()), infoHash));
        await api.resumeSession();
      }
      await api.runAction('resume_torrents', [infoHash]);
    },
    removeDownload: async ({ downloadId, shouldDeleteFiles }) =>
      api.removeTorrent(parseInfoHash(downloadId), shouldDeleteFiles === true),
    // Pausing the session would also stop the seeds.
    pauseAllDownloads: async () => api.runAction('pause_torrents', listRunningIds(await listDownloads())),
    async resumeAllDownloads() {
      await api.resumeSession();
      await api.runAction('resume_torrents', listPausedIds(await listDownloads()));
    },
    setSpeedLimit: ({ speedLimitBps }) => api.setSpeedLimit(speedLimitBps),
    listCategories: () => api.listLabels(),
    setCategory: async ({ downloadId, category }) => applyCategory(parseInfoHash(downloadId), category),
    reannounceDownload: async ({ downloadId }) => api.runAction('force_reannounce', [parseInfoHash(downloadId)]),
    recheckDownload: async ({ downloadId }) => api.runAction('force_recheck', [parseInfoHash(downloadId)]),
    // Resuming a torrent clears its error.
    retryDownload: async ({ downloadId }) => api.runAction('resume_torrents', [parseInfoHash(downloadId)]),
  };
}
