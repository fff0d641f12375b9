import type { DownloadFailure, DownloadItem, DownloadState, TorrentDetails } from '../../model/download-client';
import { calculateEtaSec, calculateProgress } from '../download-client/transfer-figures';
import { parseTorrentFailure } from '../torrent/torrent-failure';
import type { Task } from './schemas';

const ERROR_CODES = { diskFull: 9, duplicateInfoHash: 12 };

/** Sonarr and Radarr identify a torrent by its info hash, which also outlasts the task that fetched its metadata. */
export function getDownloadId({ infoHash, gid }: Task): string {
  return infoHash?.toLowerCase() ?? gid;
}

/** False for the records that aria2 keeps of a removed task, a finished metadata task and a refused duplicate. */
export function isListed({ status, followedBy, errorCode }: Task): boolean {
  return status !== 'removed' && followedBy.length === 0 && errorCode !== ERROR_CODES.duplicateInfoHash;
}

export function mapState(task: Task): DownloadState {
  const { totalLength = 0, completedLength = 0 } = task;
  switch (task.status) {
    case 'error':
      return 'failed';
    case 'complete':
      return 'completed';
    case 'paused':
      return calculateProgress(completedLength, totalLength) === 1 ? 'completed' : 'paused';
    case 'active':
      if (task.verifiedLength !== undefined || task.verifyIntegrityPending) {
        return 'checking';
      }
      return task.seeder ? 'seeding' : 'downloading';
    default:
      return 'queued';
  }
}

/** A file has no path until its transfer starts. */
function getFileName({ files: [file] }: Task): string | undefined {
  const location = file?.path ?? file?.uris[0]?.uri.split(/[?#]/)[0];
  return location
    ?.replace(/^\[METADATA\]/, '')
    .split('/')
    .findLast((segment) => segment !== '');
}

function mapFailure({ errorCode, errorMessage: message }: Task): DownloadFailure {
  return errorCode === ERROR_CODES.diskFull ? { cause: 'diskFull', message } : parseTorrentFailure(message);
}

function mapTorrentDetails(task: Task): TorrentDetails {
  const { numSeeders = 0, connections = 0, uploadLength = 0, completedLength } = task;
  return {
    seedCount: numSeeders,
    peerCount: Math.max(connections - numSeeders, 0),
    ratio: completedLength ? uploadLength / completedLength : undefined,
    uploadSpeedBps: task.uploadSpeed ?? 0,
  };
}

export function mapDownload(task: Task, serviceId: string): DownloadItem {
  const { totalLength = 0, completedLength = 0 } = task;
  const id = getDownloadId(task);
  const state = mapState(task);
  const isTorrent = task.infoHash !== undefined;
  const speedBps = state === 'downloading' ? (task.downloadSpeed ?? 0) : 0;

  return {
    id,
    serviceId,
    title: task.bittorrent?.info?.name ?? getFileName(task) ?? id,
    protocol: isTorrent ? 'torrent' : 'direct',
    sizeBytes: totalLength,
    progress: state === 'completed' ? 1 : calculateProgress(completedLength, totalLength),
    speedBps,
    etaSec: calculateEtaSec(totalLength - completedLength, speedBps),
    state,
    phase: state === 'downloading' && isTorrent && !task.bittorrent?.info ? 'fetchingMetadata' : undefined,
    failure: state === 'failed' ? mapFailure(task) : undefined,
    path: task.dir,
    isArchived: task.status === 'complete',
    torrent: isTorrent ? mapTorrentDetails(task) : undefined,
  };
}
