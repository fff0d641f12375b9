import { minBy } from 'es-toolkit';

import { getClientId, getRemainingTransferMs, isTransferring, listClientDownloads } from '../state/selectors';
import type { DownloadRecord, SampleState } from '../state/state';
import { activateDownload, completeTransfer, importDownload } from './downloads';
import { completeRequests } from './requests';
import { completeSearch } from './searches';

const SEARCH_DURATION_MS = 4_000;
const IMPORT_DURATION_MS = 7_000;

interface Transition {
  dueAtMs: number;
  apply: () => void;
}

function findDownloadTransition(state: SampleState, download: DownloadRecord): Transition | undefined {
  if (isTransferring(download)) {
    return { dueAtMs: state.nowMs + getRemainingTransferMs(download), apply: () => completeTransfer(state, download) };
  }
  if (download.completedAtMs !== undefined && download.isTracked && !download.fault) {
    return { dueAtMs: download.completedAtMs + IMPORT_DURATION_MS, apply: () => importDownload(state, download) };
  }
  if (download.status === 'queued' && !listClientDownloads(state, getClientId(download)).some(isTransferring)) {
    return { dueAtMs: state.nowMs, apply: () => activateDownload(download) };
  }
  return undefined;
}

function findNextTransition(state: SampleState): Transition | undefined {
  const searchTransitions = state.searches.map((search) => ({
    dueAtMs: search.startedAtMs + SEARCH_DURATION_MS,
    apply: () => completeSearch(state, search),
  }));
  const downloadTransitions = state.downloads.flatMap((download) => findDownloadTransition(state, download) ?? []);
  return minBy([...searchTransitions, ...downloadTransitions], (transition) => transition.dueAtMs);
}

function advanceProgress(state: SampleState, untilMs: number): void {
  const elapsedMs = Math.max(0, untilMs - state.nowMs);
  const elapsedSec = elapsedMs / 1000;
  state.nowMs += elapsedMs;
  for (const download of state.downloads.filter(isTransferring)) {
    const receivedBytes = download.averageSpeedBps * elapsedSec;
    download.progress = Math.min(1, download.progress + receivedBytes / download.release.sizeBytes);
    download.lastProgressAtMs = state.nowMs;
  }
  for (const session of state.sessions) {
    session.elapsedSec += elapsedSec;
  }
}

/**
 * Applies each transition up to `nowMs` at its own due time, so that the result does not depend on how often the
 * state is read. A `nowMs` in the state's past reverses nothing.
 */
export function advanceState(state: SampleState, nowMs: number): void {
  let transition = findNextTransition(state);
  while (transition && transition.dueAtMs <= nowMs) {
    advanceProgress(state, transition.dueAtMs);
    transition.apply();
    transition = findNextTransition(state);
  }
  advanceProgress(state, nowMs);
  completeRequests(state);
}
