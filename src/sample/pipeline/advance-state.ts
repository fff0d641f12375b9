import { minBy } from 'es-toolkit/array/minBy';

import {
  getAverageSpeedBps,
  getRemainingTransferMs,
  isTransferring,
  listClientTransfers,
  listTransfers,
} from '../state/selectors';
import type { DownloadRecord, SampleState, TransferRecord } from '../state/state';
import { activateDownload, completeTransfer, importDownload } from './downloads';
import { completeRequests } from './requests';
import { completeSearch } from './searches';

const SEARCH_DURATION_MS = 4_000;
const IMPORT_DURATION_MS = 7_000;

interface Transition {
  dueAtMs: number;
  apply: () => void;
}

function findTransferTransition(state: SampleState, transfer: TransferRecord): Transition | undefined {
  if (isTransferring(transfer)) {
    return { dueAtMs: state.nowMs + getRemainingTransferMs(transfer), apply: () => completeTransfer(state, transfer) };
  }
  if (transfer.status === 'queued' && !listClientTransfers(state, transfer.clientId).some(isTransferring)) {
    return { dueAtMs: state.nowMs, apply: () => activateDownload(transfer) };
  }
  return undefined;
}

function findImportTransition(state: SampleState, download: DownloadRecord): Transition | undefined {
  if (download.completedAtMs !== undefined && download.isTracked && !download.fault) {
    return { dueAtMs: download.completedAtMs + IMPORT_DURATION_MS, apply: () => importDownload(state, download) };
  }
  return undefined;
}

function distributeSpeedLimits(state: SampleState): void {
  for (const [clientId, speedLimitBps] of Object.entries(state.speedLimitsBps)) {
    const transfers = listClientTransfers(state, clientId).filter(isTransferring);
    for (const transfer of transfers) {
      transfer.speedLimitBps = speedLimitBps && speedLimitBps / transfers.length;
    }
  }
}

function findNextTransition(state: SampleState): Transition | undefined {
  const searchTransitions = state.searches.map((search) => ({
    dueAtMs: search.startedAtMs + SEARCH_DURATION_MS,
    apply: () => completeSearch(state, search),
  }));
  const transferTransitions = listTransfers(state).flatMap((transfer) => findTransferTransition(state, transfer) ?? []);
  const importTransitions = state.downloads.flatMap((download) => findImportTransition(state, download) ?? []);
  return minBy(
    [...searchTransitions, ...transferTransitions, ...importTransitions],
    (transition) => transition.dueAtMs,
  );
}

function advanceProgress(state: SampleState, untilMs: number): void {
  const elapsedMs = Math.max(0, untilMs - state.nowMs);
  const elapsedSec = elapsedMs / 1000;
  state.nowMs += elapsedMs;
  for (const download of listTransfers(state).filter(isTransferring)) {
    const receivedBytes = getAverageSpeedBps(download) * elapsedSec;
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
  distributeSpeedLimits(state);
  let transition = findNextTransition(state);
  while (transition && transition.dueAtMs <= nowMs) {
    advanceProgress(state, transition.dueAtMs);
    transition.apply();
    distributeSpeedLimits(state);
    transition = findNextTransition(state);
  }
  advanceProgress(state, nowMs);
  completeRequests(state);
}
