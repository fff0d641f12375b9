import { inRange } from 'es-toolkit/math/inRange';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { NzbgetApi } from './api';
import type { Group, HistoryEntry } from './schemas';

const MAX_AGE_MS = 30_000;

interface HistoryCache {
  readHistory(groups: Group[]): Promise<HistoryEntry[]>;
  clear(): void;
}

/** The history has no paging and no deltas, so it is read again only when the queue's jobs change or it has expired. */
export function createHistoryCache(api: NzbgetApi): HistoryCache {
  let lastRead: { entries: HistoryEntry[]; queueIds: number[]; readAtMs: number } | undefined;

  return {
    async readHistory(groups) {
      const queueIds = groups.map(({ NZBID }) => NZBID);
      if (lastRead && isEqual(lastRead.queueIds, queueIds) && inRange(Date.now() - lastRead.readAtMs, MAX_AGE_MS)) {
        return lastRead.entries;
      }
      const entries = await api.listHistory();
      lastRead = { entries, queueIds, readAtMs: Date.now() };
      return entries;
    },
    clear() {
      lastRead = undefined;
    },
  };
}
