import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { inRange } from 'es-toolkit/math/inRange';
import { limitAsync } from 'es-toolkit/promise/limitAsync';

import type { DownloadClient, DownloadItem } from '../../model/download-client';
import { listPausedIds, listRunningIds } from '../download-client/download-selection';
import { parseInfoHash } from '../torrent/info-hash';
import type { TransmissionApi } from './api';
import { getSpeedLimitSettings, mapStatus, STATUS_FIELDS } from './session-settings';
import { applyDelta, applyFullList, type Snapshot } from './snapshot';

// "recently-active" covers 60 s on a clock that ticks once a second; the rest is a margin.
const DELTA_WINDOW_MS = 55_000;

interface SyncState {
  snapshot: Snapshot;
  sessionId: string;
  requestedAtMs: number;
}

function isWithinDeltaWindow({ requestedAtMs }: SyncState): boolean {
  return inRange(Date.now() - requestedAtMs, DELTA_WINDOW_MS);
}

export function createDownloadClient(api: TransmissionApi, serviceId: string): DownloadClient {
  let syncState: SyncState | undefined;

  async function fetchSyncState(previousState?: SyncState): Promise<SyncState> {
    const requestedAtMs = Date.now();

    if (previousState && isWithinDeltaWindow(previousState)) {
      const { sessionId, ...delta } = await api.getTorrents('recently-active');
      // A restart reassigns the numeric ids, and the app can be suspended while it waits for the response.
      if (sessionId === previousState.sessionId && isWithinDeltaWindow(previousState)) {
        return { snapshot: applyDelta(previousState.snapshot, delta, serviceId), sessionId, requestedAtMs };
      }
    }

    const { sessionId, ...fullList } = await api.getTorrents();
    return {
      snapshot: applyFullList(previousState?.snapshot ?? new Map(), fullList, serviceId),
      sessionId,
      requestedAtMs,
    };
  }

  async function refreshDownloads(): Promise<DownloadItem[]> {
    syncState = await fetchSyncState(syncState);
    return Array.from(syncState.snapshot.values());
  }

  // Each delta builds on the previous one, so calls run one at a time.
  const listDownloads = limitAsync(refreshDownloads, 1);

  return {
    listDownloads,
    getStatus: async () => mapStatus(await api.getSession(STATUS_FIELDS)),
    async addDownload({ link, category }) {
      const infoHash = await api.addTorrent(link);
      // torrent-add accepts labels only from version 4.
      if (category) {
        await api.setLabels(infoHash, [category]);
      }
    },
    pauseDownload: async ({ downloadId }) => api.runAction('stop', [parseInfoHash(downloadId)]),
    resumeDownload: async ({ downloadId }) => api.runAction('start', [parseInfoHash(downloadId)]),
    removeDownload: async ({ downloadId, shouldDeleteFiles }) =>
      api.removeTorrent(parseInfoHash(downloadId), shouldDeleteFiles === true),
    pauseAllDownloads: async () => api.runAction('stop', listRunningIds(await listDownloads())),
    resumeAllDownloads: async () => api.runAction('start', listPausedIds(await listDownloads())),
    setSpeedLimit: async ({ speedLimitBps }) =>
      api.setSession(getSpeedLimitSettings(await api.getSession(['alt-speed-enabled']), speedLimitBps)),
    // Transmission has no categories, so a torrent's first label serves as one.
    listCategories: async () => uniq(compact((await listDownloads()).map(({ category }) => category))),
    async setCategory({ downloadId, category }) {
      const infoHash = parseInfoHash(downloadId);
      const otherLabels = (await api.getLabels(infoHash)).slice(1);
      await api.setLabels(infoHash, uniq(compact([category, ...otherLabels])));
    },
    reannounceDownload: async ({ downloadId }) => api.runAction('reannounce', [parseInfoHash(downloadId)]),
    recheckDownload: async ({ downloadId }) => api.runAction('verify', [parseInfoHash(downloadId)]),
    // Starting a torrent clears its error.
    retryDownload: async ({ downloadId }) => api.runAction('start', [parseInfoHash(downloadId)]),
  };
}
