import { limitAsync } from 'es-toolkit';

import type { DownloadClient, DownloadItem } from '../../model/download-client';
import { parseInfoHash } from '../torrent/info-hash';
import type { QbittorrentApi } from './api';
import { applyMainData, type Snapshot } from './snapshot';

export function createDownloadClient(api: QbittorrentApi, serviceId: string): DownloadClient {
  let snapshot: Snapshot = new Map();
  let responseId = 0;

  async function refreshDownloads(): Promise<DownloadItem[]> {
    const mainData = await api.getMainData(responseId);
    snapshot = applyMainData(snapshot, mainData, serviceId);
    responseId = mainData.rid;
    return Array.from(snapshot.values(), ({ download }) => download);
  }

  return {
    // Each delta builds on the previous one, so calls run one at a time.
    listDownloads: limitAsync(refreshDownloads, 1),
    pauseDownload: async ({ downloadId }) => api.stopTorrent(parseInfoHash(downloadId)),
    resumeDownload: async ({ downloadId }) => api.startTorrent(parseInfoHash(downloadId)),
    removeDownload: async ({ downloadId, shouldDeleteFiles }) =>
      api.deleteTorrent(parseInfoHash(downloadId), shouldDeleteFiles === true),
  };
}
