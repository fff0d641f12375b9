import type { DownloadItem, DownloadState } from '../../model/download-client';
import type { Torrent } from './schemas';

// Errors 1 and 2 come from a tracker and do not stop the transfer.
const LOCAL_ERROR = 3;

const STATUS = { stopped: 0, checkWait: 1, check: 2, download: 4, seedWait: 5, seed: 6 };

function mapState({ status, error, percentDone = 0 }: Torrent): DownloadState {
  // With missing files or a full disk, Transmission can report percentDone=1.
  if (error === LOCAL_ERROR) {
    return 'failed';
  }
  switch (status) {
    case STATUS.stopped:
      return percentDone >= 1 ? 'completed' : 'paused';
    case STATUS.checkWait:
    case STATUS.check:
      return 'checking';
    case STATUS.download:
      return 'downloading';
    case STATUS.seedWait:
    case STATUS.seed:
      return 'seeding';
    default:
      return 'queued';
  }
}

export function mapDownload(torrent: Torrent, serviceId: string): DownloadItem {
  const state = mapState(torrent);
  const isDownloading = state === 'downloading';
  // activityDate is unset until the first byte arrives.
  const lastActivitySec = torrent.activityDate ?? torrent.addedDate;

  return {
    id: torrent.hashString.toLowerCase(),
    serviceId,
    title: torrent.name ?? torrent.hashString,
    sizeBytes: torrent.sizeWhenDone ?? 0,
    progress: Math.min(torrent.percentDone ?? 0, 1),
    speedBps: isDownloading ? (torrent.rateDownload ?? 0) : 0,
    etaSec: isDownloading ? torrent.eta : undefined,
    state,
    addedAtMs: torrent.addedDate && torrent.addedDate * 1000,
    completedAtMs: torrent.doneDate && torrent.doneDate * 1000,
    lastProgressAtMs: lastActivitySec && lastActivitySec * 1000,
  };
}
