import type { DownloadClient, DownloadState } from '@media-control/services/model/download-client';

import { type DownloadEntry, hasDownloadFeature } from '../entries/download-entry';
import { isEntryRunning } from '../entries/transfer-summary';

export const TRANSFER_ACTIONS = {
  pause: { methodName: 'pauseDownload', expectedState: 'paused' },
  resume: { methodName: 'resumeDownload', expectedState: 'downloading' },
  stopSeeding: { methodName: 'pauseDownload', expectedState: 'completed' },
  startSeeding: { methodName: 'resumeDownload', expectedState: 'seeding' },
  retry: { methodName: 'retryDownload', expectedState: 'queued' },
} as const satisfies Record<string, { methodName: keyof DownloadClient; expectedState: DownloadState }>;

export type TransferActionName = keyof typeof TRANSFER_ACTIONS;

/** The one action that starts or stops the entry's transfer. Without a connected client there is none. */
export function selectTransferAction(entry: DownloadEntry): TransferActionName | undefined {
  const { download, service, state } = entry;
  if (!download) {
    return undefined;
  }
  switch (state) {
    case 'paused':
      return 'resume';
    case 'seeding':
      return 'stopSeeding';
    case 'completed':
      return download.protocol === 'torrent' && !download.isArchived ? 'startSeeding' : undefined;
    case 'failed':
      return download.failure && hasDownloadFeature(service, 'retry') ? 'retry' : undefined;
    default:
      return isEntryRunning(entry) ? 'pause' : undefined;
  }
}
