import type {
  DownloadFailure,
  DownloadItem,
  DownloadPhase,
  DownloadState,
  TorrentDetails,
} from '../../model/download-client';
import { calculateProgress } from '../download-client/transfer-figures';
import { parseTorrentFailure } from '../torrent/torrent-failure';
import type { Torrent } from './schemas';

const MINUTE_MS = 60_000;
const TRACKER_PROBLEM_PATTERN = /^(Error|Warning): /;

function mapState({ state, is_finished: isFinished }: Torrent): DownloadState {
  switch (state ?? '') {
    case 'Error':
      return 'failed';
    case 'Allocating':
    case 'Checking':
    case 'Moving':
      return 'checking';
    case 'Downloading':
      return 'downloading';
    case 'Seeding':
      return 'seeding';
    case 'Paused':
      return isFinished ? 'completed' : 'paused';
    default:
      return isFinished ? 'seeding' : 'queued';
  }
}

function mapPhase({ state, total_size: totalBytes }: Torrent): DownloadPhase | undefined {
  if (state === 'Moving') {
    return 'moving';
  }
  return state === 'Downloading' && totalBytes === undefined ? 'fetchingMetadata' : undefined;
}

function mapFailure({ message }: Torrent): DownloadFailure {
  // libtorrent 2 writes through memory maps, where a full disk surfaces as EFAULT.
  return message === 'Bad address' ? { cause: 'diskFull', message } : parseTorrentFailure(message);
}

/** Deluge reports an age. The time is rounded up to the minute, so that it is the same in consecutive polls. */
function getLastProgressAtMs({ time_since_download: idleSec }: Torrent, nowMs: number): number | undefined {
  return idleSec === undefined ? undefined : Math.ceil((nowMs - idleSec * 1000) / MINUTE_MS) * MINUTE_MS;
}

function mapTorrentDetails(torrent: Torrent): TorrentDetails {
  return {
    seedCount: torrent.num_seeds,
    peerCount: torrent.num_peers,
    availability:
      torrent.state === 'Downloading'
        ? torrent.distributed_copies && Math.min(torrent.distributed_copies, 1)
        : undefined,
    ratio: torrent.ratio,
    uploadSpeedBps: torrent.upload_payload_rate ?? 0,
    isPrivate: torrent.private,
    trackerMessage: TRACKER_PROBLEM_PATTERN.test(torrent.tracker_status ?? '') ? torrent.tracker_status : undefined,
  };
}

export function mapDownload(infoHash: string, torrent: Torrent, serviceId: string, nowMs: number): DownloadItem {
  const state = mapState(torrent);
  const isDownloading = state === 'downloading';
  const { total_wanted: sizeBytes = 0, total_remaining: remainingBytes = sizeBytes } = torrent;

  return {
    id: infoHash.toLowerCase(),
    serviceId,
    title: torrent.name ?? infoHash,
    protocol: 'torrent',
    sizeBytes,
    // Deluge's own "progress" is 100 for every torrent that has an error.
    progress: calculateProgress(sizeBytes - remainingBytes, sizeBytes),
    speedBps: isDownloading ? (torrent.download_payload_rate ?? 0) : 0,
    // A seed's eta is the time until it reaches its ratio.
    etaSec: isDownloading ? torrent.eta : undefined,
    state,
    phase: mapPhase(torrent),
    failure: state === 'failed' ? mapFailure(torrent) : undefined,
    category: torrent.label,
    path: torrent.save_path,
    addedAtMs: torrent.time_added && torrent.time_added * 1000,
    completedAtMs: torrent.completed_time && torrent.completed_time * 1000,
    lastProgressAtMs: isDownloading ? getLastProgressAtMs(torrent, nowMs) : undefined,
    torrent: mapTorrentDetails(torrent),
  };
}
