import type { DownloadItem, DownloadState, TorrentDetails } from '../../model/download-client';
import { parseTorrentFailure } from '../torrent/torrent-failure';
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

/** `activityDate` is unset until the first byte arrives, and a start does not renew it. */
function getLastProgressAtMs({ activityDate, startDate = 0, addedDate }: Torrent): number | undefined {
  const lastActivitySec = activityDate ?? addedDate;
  return lastActivitySec && Math.max(lastActivitySec, startDate) * 1000;
}

function getAvailability({ status, percentDone = 0, desiredAvailable = 0, sizeWhenDone }: Torrent): number | undefined {
  return status === STATUS.download && sizeWhenDone
    ? Math.min(percentDone + desiredAvailable / sizeWhenDone, 1)
    : undefined;
}

function mapTorrentDetails(torrent: Torrent): TorrentDetails {
  // Only the full peer list identifies seeds, so the peers that send data are counted instead.
  const { peersSendingToUs: seedCount = 0, peersConnected = seedCount } = torrent;
  return {
    seedCount,
    peerCount: peersConnected - seedCount,
    availability: getAvailability(torrent),
    ratio: torrent.uploadRatio,
    uploadSpeedBps: torrent.rateUpload ?? 0,
    isPrivate: torrent.isPrivate,
    trackerMessage: torrent.error === LOCAL_ERROR ? undefined : torrent.errorString,
  };
}

export function mapDownload(torrent: Torrent, serviceId: string): DownloadItem {
  const state = mapState(torrent);
  const isDownloading = state === 'downloading';
  const { metadataPercentComplete = 1 } = torrent;

  return {
    id: torrent.hashString.toLowerCase(),
    serviceId,
    title: torrent.name ?? torrent.hashString,
    protocol: 'torrent',
    sizeBytes: torrent.sizeWhenDone ?? 0,
    progress: Math.min(torrent.percentDone ?? 0, 1),
    speedBps: isDownloading ? (torrent.rateDownload ?? 0) : 0,
    etaSec: isDownloading ? torrent.eta : undefined,
    state,
    phase: isDownloading && metadataPercentComplete < 1 ? 'fetchingMetadata' : undefined,
    failure: state === 'failed' ? parseTorrentFailure(torrent.errorString) : undefined,
    category: torrent.labels?.[0],
    path: torrent.downloadDir,
    addedAtMs: torrent.addedDate && torrent.addedDate * 1000,
    completedAtMs: torrent.doneDate && torrent.doneDate * 1000,
    lastProgressAtMs: getLastProgressAtMs(torrent),
    torrent: mapTorrentDetails(torrent),
  };
}
