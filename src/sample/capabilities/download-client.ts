import type { DownloadClient, DownloadItem, DownloadState } from '@media-control/services/model/download-client';
import { isEqual } from 'es-toolkit';

import { requireValue } from '../errors';
import { activateDownload, deleteDownload } from '../pipeline/downloads';
import { getClientId, getEtaSec, isTransferring, listClientDownloads } from '../state/selectors';
import type { DownloadRecord, GetState, SampleState } from '../state/state';

/** Varies within 18% of the average speed. Two sine waves keep a speed chart from looking periodic. */
function getSpeedBps(download: DownloadRecord, nowMs: number): number {
  if (!isTransferring(download)) {
    return 0;
  }
  const ageSec = (nowMs - download.addedAtMs) / 1000;
  const variation = 0.12 * Math.sin(ageSec / 7) + 0.06 * Math.sin(ageSec / 1.3);
  return Math.round(download.averageSpeedBps * (1 + variation));
}

function getClientState({ status, completedAtMs }: DownloadRecord): DownloadState {
  if (completedAtMs !== undefined) {
    return status === 'paused' ? 'completed' : 'seeding';
  }
  return status === 'active' ? 'downloading' : status;
}

function toDownloadItem(download: DownloadRecord, nowMs: number): DownloadItem {
  return {
    id: download.id,
    serviceId: getClientId(download),
    title: download.release.name,
    sizeBytes: download.release.sizeBytes,
    progress: download.progress,
    speedBps: getSpeedBps(download, nowMs),
    etaSec: getEtaSec(download),
    state: getClientState(download),
    addedAtMs: download.addedAtMs,
    completedAtMs: download.completedAtMs,
    lastProgressAtMs: download.lastProgressAtMs,
  };
}

export function createDownloadClient(getState: GetState, clientId: string): DownloadClient {
  let latestItems: DownloadItem[] = [];

  function getDownload(state: SampleState, downloadId: string): DownloadRecord {
    const download = listClientDownloads(state, clientId).find(({ id }) => id === downloadId);
    return requireValue(download, `Download ${downloadId}`);
  }

  return {
    async listDownloads() {
      const state = getState();
      latestItems = listClientDownloads(state, clientId)
        .map((download) => toDownloadItem(download, state.nowMs))
        .map((item) => latestItems.find((previousItem) => isEqual(previousItem, item)) ?? item);
      return latestItems;
    },

    async pauseDownload({ downloadId }) {
      getDownload(getState(), downloadId).status = 'paused';
    },

    async resumeDownload({ downloadId }) {
      activateDownload(getDownload(getState(), downloadId));
    },

    // An import copies the files, so `shouldDeleteFiles` makes no difference to the library.
    async removeDownload({ downloadId }) {
      const state = getState();
      deleteDownload(state, getDownload(state, downloadId));
    },
  };
}
