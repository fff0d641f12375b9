import { inRange, limitAsync } from 'es-toolkit';

import type { DownloadClient, DownloadItem } from '../../model/download-client';
import { parseInfoHash } from '../torrent/info-hash';
import type { TransmissionApi } from './api';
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

  return {
    // Each delta builds on the previous one, so calls run one at a time.
    listDownloads: limitAsync(refreshDownloads, 1),
    pauseDownload: async ({ downloadId }) => api.stopTorrent(parseInfoHash(downloadId)),
    resumeDownload: async ({ downloadId }) => api.startTorrent(parseInfoHash(downloadId)),
    removeDownload: async ({ downloadId, shouldDeleteFiles }) =>
      api.removeTorrent(parseInfoHash(downloadId), shouldDeleteFiles === true),
  };
}
