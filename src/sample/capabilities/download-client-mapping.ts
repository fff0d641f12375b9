import type { DownloadItem, DownloadState, TorrentDetails } from '@media-control/services/model/download-client';
import { differenceInHours } from 'date-fns/differenceInHours';

import { getAverageSpeedBps, getEtaSec, isTransferring } from '../state/selectors';
import type { TransferRecord } from '../state/state';

const RATIO_AT_COMPLETION = 0.2;
const RATIO_PER_SEEDING_HOUR = 0.03;
const UPLOAD_SPEED_FRACTION = 0.06;

/** Varies within 18% of the average speed. Two sine waves keep a speed chart from looking periodic. */
function getSpeedBps(transfer: TransferRecord, nowMs: number): number {
  if (!isTransferring(transfer)) {
    return 0;
  }
  const ageSec = (nowMs - transfer.addedAtMs) / 1000;
  const variation = 0.12 * Math.sin(ageSec / 7) + 0.06 * Math.sin(ageSec / 1.3);
  return Math.floor(Math.min(getAverageSpeedBps(transfer) * (1 + variation), transfer.speedLimitBps ?? Infinity));
}

function getClientState({ status, fault, completedAtMs }: TransferRecord): DownloadState {
  if (fault === 'missingFiles') {
    return 'failed';
  }
  if (completedAtMs !== undefined) {
    return status === 'paused' ? 'completed' : 'seeding';
  }
  return status === 'active' ? 'downloading' : status;
}

function toTorrentDetails(transfer: TransferRecord, nowMs: number): TorrentDetails {
  const { release, fault, progress, completedAtMs = nowMs } = transfer;
  const seedCount = isTransferring(transfer) ? Math.ceil(release.seederCount / 4) : 0;
  return {
    seedCount,
    peerCount: Math.floor(seedCount / 3),
    availability: fault === 'noSeeders' ? progress : 1,
    ratio: progress * RATIO_AT_COMPLETION + differenceInHours(nowMs, completedAtMs) * RATIO_PER_SEEDING_HOUR,
    uploadSpeedBps: Math.round(getSpeedBps(transfer, nowMs) * UPLOAD_SPEED_FRACTION),
    isPrivate: false,
  };
}

export function toDownloadItem(transfer: TransferRecord, nowMs: number): DownloadItem {
  return {
    id: transfer.id,
    serviceId: transfer.clientId,
    title: transfer.release.name,
    protocol: 'torrent',
    sizeBytes: transfer.release.sizeBytes,
    progress: transfer.progress,
    speedBps: getSpeedBps(transfer, nowMs),
    etaSec: getEtaSec(transfer),
    state: getClientState(transfer),
    failure: transfer.fault === 'missingFiles' ? { cause: 'missingFiles' } : undefined,
    category: transfer.category,
    path: transfer.category ? `/downloads/complete/${transfer.category}` : '/downloads/complete',
    addedAtMs: transfer.addedAtMs,
    completedAtMs: transfer.completedAtMs,
    lastProgressAtMs: transfer.lastProgressAtMs,
    torrent: toTorrentDetails(transfer, nowMs),
  };
}
