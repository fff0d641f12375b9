import type { DownloadState } from '@media-control/services/model/download-client';

import type { DownloadEntry } from './download-entry';

// qBittorrent reports the previous state for up to 1.5 s after it has accepted an action.
const REPORTING_DELAY_MS = 2_000;

/** The result that a write should have. It is shown until the service can report the actual one. */
export interface ExpectedChange {
  entryKeys: string[];
  state: DownloadState | 'removed';
}

/** `writtenAtMs` is undefined while the write is in progress. */
export function isWriteReported(writtenAtMs: number | undefined, readAtMs = 0): boolean {
  return writtenAtMs !== undefined && readAtMs >= writtenAtMs + REPORTING_DELAY_MS;
}

/** `changes` is oldest first, and the newest change of an entry wins. */
export function applyExpectedChanges(entries: DownloadEntry[], changes: ExpectedChange[]): DownloadEntry[] {
  const statesByKey = new Map(changes.flatMap(({ entryKeys, state }) => entryKeys.map((key) => [key, state] as const)));
  return entries.flatMap((entry) => {
    const state = statesByKey.get(entry.key);
    if (state === 'removed') {
      return [];
    }
    return state ? { ...entry, state } : entry;
  });
}
