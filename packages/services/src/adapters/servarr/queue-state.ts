import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { clamp } from 'es-toolkit/math/clamp';

import type { DownloadState } from '../../model/download-client';
import type { QueueRecord } from './schemas';

/** `size` is 0 until a magnet link's metadata has arrived. */
export function getProgress({ size, sizeleft = size }: QueueRecord): number {
  return size === 0 ? 0 : clamp((size - sizeleft) / size, 0, 1);
}

/**
 * Only some causes set `importBlocked`. A wrong path or a rejected file leaves the state unchanged and sets
 * `trackedDownloadStatus`. A finished download that the client cannot hand over has status `warning` and an `errorMessage`.
 */
function isImportBlocked(record: QueueRecord): boolean {
  const { status, trackedDownloadState, trackedDownloadStatus, errorMessage } = record;
  const hasManagerProblem = status === 'completed' && trackedDownloadStatus !== 'ok';
  const hasClientProblem = status === 'warning' && errorMessage !== undefined && getProgress(record) === 1;
  return trackedDownloadState === 'importBlocked' || hasManagerProblem || hasClientProblem;
}

export function getDownloadState(record: QueueRecord): DownloadState {
  const { status, trackedDownloadState } = record;
  if (status === 'failed' || trackedDownloadState === 'failedPending' || trackedDownloadState === 'failed') {
    return 'failed';
  }
  // A running import still carries the warning of the previous attempt.
  if (trackedDownloadState === 'importing') {
    return 'importing';
  }
  if (isImportBlocked(record)) {
    return 'importBlocked';
  }
  if (trackedDownloadState === 'importPending') {
    return 'importing';
  }
  // A torrent has status `warning` as soon as it has no peers, which is not yet a stall.
  return status === 'warning' ? 'downloading' : status;
}

/** An entry with messages is titled by a file name. The title of an entry without messages is the summary. */
export function listProblemMessages({ statusMessages, errorMessage }: QueueRecord): string[] {
  const statusTexts = statusMessages.flatMap(({ title, messages }) => (messages.length > 0 ? messages : [title]));
  return uniq(compact([...statusTexts, errorMessage]));
}
