import type {
  DownloadClientStatus,
  DownloadFailureCause,
  DownloadItem,
  DownloadPhase,
  DownloadState,
} from '../../model/download-client';
import { calculateEtaSec, calculateProgress } from '../download-client/transfer-figures';
import type { Group, HistoryEntry, Job, Status } from './schemas';

// A job of this priority also runs while the queue is paused.
const FORCE_PRIORITY = 900;

const TRANSFER_STATUSES = ['QUEUED', 'PAUSED', 'DOWNLOADING', 'FETCHING'];

const PHASES: Record<string, DownloadPhase> = { REPAIRING: 'repairing', UNPACKING: 'unpacking', MOVING: 'moving' };

const FAILURE_CAUSES: Record<string, DownloadFailureCause> = {
  'FAILURE/HEALTH': 'missingArticles',
  'FAILURE/PAR': 'missingArticles',
  'WARNING/HEALTH': 'missingArticles',
  'WARNING/PASSWORD': 'passwordRequired',
  'WARNING/SPACE': 'diskFull',
};

/** Joins the 32-bit halves of a size. A low half that was formatted as a signed number is read as unsigned. */
export function joinSize(high = 0, low = 0): number {
  return high * 2 ** 32 + (low >>> 0);
}

/** Sonarr and Radarr identify their jobs by a parameter named "drone". */
export function getDownloadId({ NZBID, Parameters }: Job): string {
  return Parameters.find(({ Name }) => Name === 'drone')?.Value ?? String(NZBID);
}

export function isPostProcessing(group: Group): boolean {
  return !TRANSFER_STATUSES.includes(group.Status);
}

function mapJob(job: Job, serviceId: string): Omit<DownloadItem, 'title' | 'state' | 'progress' | 'speedBps'> {
  return {
    id: getDownloadId(job),
    serviceId,
    protocol: 'usenet',
    sizeBytes: joinSize(job.FileSizeHi, job.FileSizeLo),
    category: job.Category,
    path: job.FinalDir ?? job.DestDir,
  };
}

function mapGroupState(group: Group, { DownloadPaused }: Status): DownloadState {
  if (isPostProcessing(group)) {
    return 'checking';
  }
  if (group.Status === 'PAUSED' || (DownloadPaused && (group.MaxPriority ?? 0) < FORCE_PRIORITY)) {
    return 'paused';
  }
  return group.Status === 'DOWNLOADING' ? 'downloading' : 'queued';
}

export function mapGroups(groups: Group[], status: Status, serviceId: string): DownloadItem[] {
  // NZBGet reports only the overall speed.
  const activeGroup = groups.find((group) => mapGroupState(group, status) === 'downloading');

  return groups.map((group) => {
    const job = mapJob(group, serviceId);
    const speedBps = group === activeGroup ? (status.DownloadRate ?? 0) : 0;
    const remainingBytes = joinSize(group.RemainingSizeHi, group.RemainingSizeLo);
    // The paused files of a running job are repair blocks, which are fetched only when needed.
    const pausedBytes = joinSize(group.PausedSizeHi, group.PausedSizeLo);

    return {
      ...job,
      title: group.NZBName ?? job.id,
      progress: isPostProcessing(group) ? 1 : calculateProgress(job.sizeBytes - remainingBytes, job.sizeBytes),
      speedBps,
      etaSec: calculateEtaSec(remainingBytes - pausedBytes, speedBps),
      state: mapGroupState(group, status),
      phase: PHASES[group.Status],
      filesOnRemoval: isPostProcessing(group) ? 'kept' : undefined,
    };
  });
}

/** NZBGet deletes the directory of an aborted or unusable job together with its history entry, and never any other. */
function isDeletedWithEntry({ DeleteStatus = 'NONE', ParStatus, UnpackStatus }: HistoryEntry): boolean {
  return (
    DeleteStatus !== 'NONE' || ParStatus === 'FAILURE' || UnpackStatus === 'FAILURE' || UnpackStatus === 'PASSWORD'
  );
}

/** Undefined for a job whose files are usable, which includes one where only a script failed. */
export function getFailureCause({ Status }: HistoryEntry): DownloadFailureCause | undefined {
  return Status.startsWith('SUCCESS/') || Status === 'WARNING/SCRIPT'
    ? undefined
    : (FAILURE_CAUSES[Status] ?? 'unknown');
}

function mapHistoryEntry(entry: HistoryEntry, serviceId: string): DownloadItem {
  const job = mapJob(entry, serviceId);
  const cause = getFailureCause(entry);

  return {
    ...job,
    title: entry.Name ?? job.id,
    progress: cause ? calculateProgress(joinSize(entry.DownloadedSizeHi, entry.DownloadedSizeLo), job.sizeBytes) : 1,
    speedBps: 0,
    state: cause ? 'failed' : 'completed',
    failure: cause && { cause, message: entry.Status },
    completedAtMs: entry.HistoryTime && entry.HistoryTime * 1000,
    filesOnRemoval: isDeletedWithEntry(entry) ? 'deleted' : 'kept',
  };
}

/** Leaves out the jobs that a user or the duplicate check removed. */
export function mapHistory(entries: HistoryEntry[], serviceId: string): DownloadItem[] {
  return entries
    .filter(({ Status }) => !Status.startsWith('DELETED/'))
    .map((entry) => mapHistoryEntry(entry, serviceId));
}

export function mapStatus({
  DownloadPaused,
  DownloadLimit,
  FreeDiskSpaceHi,
  FreeDiskSpaceLo,
}: Status): DownloadClientStatus {
  const freeBytes = joinSize(FreeDiskSpaceHi, FreeDiskSpaceLo);
  // For a directory that does not exist yet, the halves are those of -1.
  const isFreeSpaceKnown = FreeDiskSpaceLo !== undefined && freeBytes >= 0 && Number.isSafeInteger(freeBytes);
  return {
    isPaused: DownloadPaused,
    speedLimitBps: DownloadLimit,
    freeBytes: isFreeSpaceKnown ? freeBytes : undefined,
  };
}
