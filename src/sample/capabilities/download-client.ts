import type { DownloadClient, DownloadItem } from '@media-control/services/model/download-client';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { requireValue } from '../errors';
import { activateDownload, addLinkedTransfer, deleteTransfer } from '../pipeline/downloads';
import { DOWNLOAD_CATEGORIES, DOWNLOAD_FREE_BYTES } from '../scene/downloads';
import { listClientTransfers } from '../state/selectors';
import type { GetState, TransferRecord } from '../state/state';
import { toDownloadItem } from './download-client-mapping';

export function createDownloadClient(getState: GetState, clientId: string): DownloadClient {
  let latestItems: DownloadItem[] = [];

  function getTransfer(downloadId: string): TransferRecord {
    const transfer = listClientTransfers(getState(), clientId).find(({ id }) => id === downloadId);
    return requireValue(transfer, `Download ${downloadId}`);
  }

  function listUnfinishedTransfers(): TransferRecord[] {
    return listClientTransfers(getState(), clientId).filter(({ completedAtMs }) => completedAtMs === undefined);
  }

  return {
    async listDownloads() {
      const state = getState();
      latestItems = listClientTransfers(state, clientId)
        .map((transfer) => toDownloadItem(transfer, state.nowMs))
        .map((item) => latestItems.find((previousItem) => isEqual(previousItem, item)) ?? item);
      return latestItems;
    },

    async getStatus() {
      return { isPaused: false, speedLimitBps: getState().speedLimitsBps[clientId], freeBytes: DOWNLOAD_FREE_BYTES };
    },

    async addDownload(download) {
      addLinkedTransfer(getState(), clientId, download);
    },

    async pauseDownload({ downloadId }) {
      getTransfer(downloadId).status = 'paused';
    },

    async resumeDownload({ downloadId }) {
      activateDownload(getTransfer(downloadId));
    },

    // An import copies the files, so `shouldDeleteFiles` makes no difference to the library.
    async removeDownload({ downloadId }) {
      deleteTransfer(getState(), getTransfer(downloadId));
    },

    async pauseAllDownloads() {
      for (const transfer of listUnfinishedTransfers()) {
        transfer.status = 'paused';
      }
    },

    async resumeAllDownloads() {
      listUnfinishedTransfers()
        .filter(({ status }) => status === 'paused')
        .forEach(activateDownload);
    },

    async setSpeedLimit({ speedLimitBps }) {
      getState().speedLimitsBps[clientId] = speedLimitBps;
    },

    async listCategories() {
      return Object.values(DOWNLOAD_CATEGORIES);
    },

    async setCategory({ downloadId, category }) {
      getTransfer(downloadId).category = category;
    },

    // No sample swarm gains a seed, so this only checks `downloadId`.
    async reannounceDownload({ downloadId }) {
      getTransfer(downloadId);
    },

    async recheckDownload({ downloadId }) {
      const transfer = getTransfer(downloadId);
      if (transfer.fault === 'missingFiles') {
        transfer.fault = undefined;
      }
    },

    async retryDownload({ downloadId }) {
      activateDownload(getTransfer(downloadId));
    },
  };
}
