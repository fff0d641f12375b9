import { isNotNil } from 'es-toolkit/predicate/isNotNil';

import type { DownloadClientStatus, DownloadItem, DownloadPhase, DownloadState } from '../../model/download-client';
import { BYTES_PER_GIBIBYTE, BYTES_PER_KIBIBYTE, BYTES_PER_MEBIBYTE } from '../../parsing/byte-units';
import { calculateEtaSec, calculateProgress } from '../download-client/transfer-figures';
import { parseJobFailure } from './job-failure';
import type { HistorySlot, Queue, QueueSlot } from './schemas';

export const DEFAULT_CATEGORY = '*';

// Any other status in the history is a step of post-processing.
const HISTORY_STATES: Record<string, DownloadState> = { Completed: 'completed', Failed: 'failed' };

const PHASES: Record<string, DownloadPhase> = {
  // The job is back in the queue for more repair blocks.
  Fetching: 'repairing',
  Repairing: 'repairing',
  Extracting: 'unpacking',
  Moving: 'moving',
};

export function mapCategory(category: string | undefined): string | undefined {
  return category === DEFAULT_CATEGORY || category === 'None' ? undefined : category;
}

function mapQueueState({ status, priority, labels }: QueueSlot, isQueuePaused: boolean): DownloadState {
  if (status === 'Paused') {
    // By default, SABnzbd pauses a job as soon as it finds an encrypted archive.
    return labels.includes('ENCRYPTED') ? 'failed' : 'paused';
  }
  if (status === 'Checking' || status === 'Fetching') {
    return 'checking';
  }
  if (isQueuePaused && priority !== 'Force') {
    return 'paused';
  }
  return status === 'Downloading' ? 'downloading' : 'queued';
}

export function mapQueue({ slots, paused, kbpersec = 0 }: Queue, serviceId: string): DownloadItem[] {
  // Every waiting job has the status "Downloading", but only the first receives data.
  const activeSlot = slots.find((slot) => mapQueueState(slot, paused) === 'downloading');

  return slots.map((slot) => {
    const reportedState = mapQueueState(slot, paused);
    const state = reportedState === 'downloading' && slot !== activeSlot ? 'queued' : reportedState;
    const { mb = 0, mbleft = mb } = slot;
    const speedBps = state === 'downloading' ? Math.round(kbpersec * BYTES_PER_KIBIBYTE) : 0;

    return {
      id: slot.nzo_id,
      serviceId,
      title: slot.filename ?? slot.nzo_id,
      protocol: 'usenet',
      sizeBytes: Math.round(mb * BYTES_PER_MEBIBYTE),
      progress: calculateProgress(mb - mbleft, mb),
      speedBps,
      etaSec: calculateEtaSec(mbleft * BYTES_PER_MEBIBYTE, speedBps),
      state,
      phase: PHASES[slot.status ?? ''],
      failure: state === 'failed' ? { cause: 'passwordRequired' } : undefined,
      category: mapCategory(slot.cat),
      addedAtMs: slot.time_added && slot.time_added * 1000,
    };
  });
}

export function mapHistorySlot(slot: HistorySlot, serviceId: string): DownloadItem {
  const { status = '', bytes = 0, downloaded = 0 } = slot;
  const state = HISTORY_STATES[status] ?? 'checking';
  const hasFailed = state === 'failed';

  return {
    id: slot.nzo_id,
    serviceId,
    title: slot.name ?? slot.nzo_id,
    protocol: 'usenet',
    sizeBytes: bytes,
    progress: hasFailed ? calculateProgress(downloaded, bytes) : 1,
    speedBps: 0,
    state,
    phase: PHASES[status],
    failure: hasFailed ? parseJobFailure(slot.fail_message) : undefined,
    category: mapCategory(slot.category),
    path: slot.storage ?? slot.path,
    addedAtMs: slot.time_added && slot.time_added * 1000,
    // During post-processing, `completed` is the current time.
    completedAtMs: state === 'checking' ? undefined : slot.completed && slot.completed * 1000,
    filesOnRemoval: hasFailed ? undefined : 'kept',
    isArchived: true,
  };
}

export function mapStatus({ paused, speedlimit_abs: limitBps, diskspace1, diskspace2 }: Queue): DownloadClientStatus {
  // A job needs room in both directories.
  const freeGibibytes = [diskspace1, diskspace2].filter(isNotNil);
  return {
    isPaused: paused,
    speedLimitBps: limitBps === 0 ? undefined : limitBps,
    freeBytes: freeGibibytes.length > 0 ? Math.round(Math.min(...freeGibibytes) * BYTES_PER_GIBIBYTE) : undefined,
  };
}
