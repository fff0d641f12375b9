import { limitAsync } from 'es-toolkit/promise/limitAsync';

import { ServiceError } from '../../http/service-error';
import type { DownloadClient, DownloadItem } from '../../model/download-client';
import { listPausedIds, listRunningIds } from '../download-client/download-selection';
import { parseInfoHash } from '../torrent/info-hash';
import type { QbittorrentApi } from './api';
import type { LogEntry, MainData, ServerState } from './schemas';
import { applyMainData, type Snapshot } from './snapshot';

function hasNewError({ torrents = {} }: MainData): boolean {
  return Object.values(torrents).some((changedFields) => changedFields?.state === 'error');
}

export function createDownloadClient(api: QbittorrentApi, serviceId: string): DownloadClient {
  let snapshot: Snapshot = new Map();
  let serverState: ServerState = {};
  let warnings: LogEntry[] = [];
  let responseId = 0;

  async function refreshDownloads(): Promise<DownloadItem[]> {
    const mainData = await api.getMainData(responseId);
    if (hasNewError(mainData)) {
      // Only the log has the cause of an error. Without it, the list is still usable.
      warnings = [...warnings, ...(await api.listWarnings(warnings.at(-1)?.id).catch(() => []))];
    }
    snapshot = applyMainData(snapshot, mainData, serviceId, warnings);
    serverState = { ...serverState, ...mainData.server_state };
    responseId = mainData.rid;
    return Array.from(snapshot.values(), ({ download }) => download);
  }

  // Each delta builds on the previous one, so calls run one at a time.
  const listDownloads = limitAsync(refreshDownloads, 1);

  return {
    listDownloads,
    async getStatus() {
      await listDownloads();
      return { isPaused: false, speedLimitBps: serverState.dl_rate_limit, freeBytes: serverState.free_space_on_disk };
    },
    async addDownload(download) {
      if (!(await api.addTorrent(download))) {
        // qBittorrent gives the same answer for a duplicate and for an invalid link.
        const isDuplicate = (await listDownloads()).some(({ id }) => download.link.toLowerCase().includes(id));
        throw new ServiceError('rejected', 'torrents/add failed', { reason: isDuplicate ? 'alreadyAdded' : undefined });
      }
    },
    pauseDownload: async ({ downloadId }) => api.stopTorrents([parseInfoHash(downloadId)]),
    resumeDownload: async ({ downloadId }) => api.startTorrents([parseInfoHash(downloadId)]),
    removeDownload: async ({ downloadId, shouldDeleteFiles }) =>
      api.deleteTorrent(parseInfoHash(downloadId), shouldDeleteFiles === true),
    pauseAllDownloads: async () => api.stopTorrents(listRunningIds(await listDownloads())),
    resumeAllDownloads: async () => api.startTorrents(listPausedIds(await listDownloads())),
    setSpeedLimit: ({ speedLimitBps = 0 }) => api.setDownloadLimit(speedLimitBps),
    listCategories: () => api.listCategories(),
    setCategory: async ({ downloadId, category = '' }) => api.setCategory(parseInfoHash(downloadId), category),
    reannounceDownload: async ({ downloadId }) => api.reannounceTorrent(parseInfoHash(downloadId)),
    recheckDownload: async ({ downloadId }) => api.recheckTorrent(parseInfoHash(downloadId)),
    // Starting a torrent clears its error.
    retryDownload: async ({ downloadId }) => api.startTorrents([parseInfoHash(downloadId)]),
  };
}
