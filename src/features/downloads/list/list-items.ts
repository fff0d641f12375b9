import type { ServiceError } from '@media-control/services/http/service-error';
import type { DownloadState } from '@media-control/services/model/download-client';
import { getServiceDefinition } from '@media-control/services/registry';
import { maxBy } from 'es-toolkit/array/maxBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

import type { DownloadEntry } from '../entries/download-entry';
import { summariseTransfers } from '../entries/transfer-summary';
import type { DownloadEntries } from '../entries/use-download-entries';

export const DOWNLOAD_FILTERS = ['active', 'seeding', 'history'] as const;

export type DownloadFilter = (typeof DOWNLOAD_FILTERS)[number];

export type DownloadListItem = { key: string } & (
  | { kind: 'header'; service: Service; isLoading: boolean; speedBps: number; entryCount: number }
  | { kind: 'entry'; entry: DownloadEntry; isFirst: boolean; isLast: boolean }
  | { kind: 'historyLimit'; limit: number }
  | { kind: 'loading' }
  | { kind: 'error'; service: Service; error: ServiceError }
  | { kind: 'empty'; filter: DownloadFilter; lastFinishedEntry?: DownloadEntry }
);

/** These states follow the others, in this order. */
const WAITING_STATES: DownloadState[] = ['queued', 'paused'];

export function getEntryFilter({ state, download, queueItem }: DownloadEntry): DownloadFilter {
  // A failed torrent can still recover, whereas any other client has moved a failed job to its history.
  const isFinalFailure = state === 'failed' && !queueItem && download?.protocol !== 'torrent';
  if (state === 'completed' || isFinalFailure) {
    return 'history';
  }
  return state === 'seeding' ? 'seeding' : 'active';
}

function getFinishedAtMs({ download, addedAtMs = 0 }: DownloadEntry): number {
  return download?.completedAtMs ?? addedAtMs;
}

function sortEntries(entries: DownloadEntry[], filter: DownloadFilter): DownloadEntry[] {
  return filter === 'active'
    ? sortBy(entries, [({ state }) => WAITING_STATES.indexOf(state), ({ addedAtMs = 0 }) => -addedAtMs])
    : orderBy(entries, [getFinishedAtMs], ['desc']);
}

function createPlaceholder(
  { service, error, isLoading }: ServiceResult<unknown>,
  entries: DownloadEntry[],
  filter: DownloadFilter,
): DownloadListItem {
  const key = `placeholder:${service.id}`;
  if (error) {
    return { key, kind: 'error', service, error };
  }
  if (isLoading) {
    return { key, kind: 'loading' };
  }
  const finishedEntries = entries.filter(({ state }) => state === 'seeding' || state === 'completed');
  return { key, kind: 'empty', filter, lastFinishedEntry: maxBy(finishedEntries, getFinishedAtMs) };
}

/** Empty unless the client may hold finished downloads that it did not list. */
function createHistoryLimitNote(service: Service, entries: DownloadEntry[]): DownloadListItem[] {
  const { downloadHistoryLimit: limit = Infinity } = getServiceDefinition(service.type);
  const archivedCount = entries.filter(({ download }) => download?.isArchived).length;
  return archivedCount >= limit ? [{ key: `historyLimit:${service.id}`, kind: 'historyLimit', limit }] : [];
}

function createSection(
  result: ServiceResult<unknown>,
  allEntries: DownloadEntry[],
  filter: DownloadFilter,
): DownloadListItem[] {
  const { service, isLoading, error } = result;
  const entries = allEntries.filter((entry) => entry.service.id === service.id);
  const matchingEntries = entries.filter((entry) => getEntryFilter(entry) === filter);
  const entryCount = matchingEntries.length;
  const speedBps = error ? 0 : summariseTransfers(matchingEntries).speedBps;
  const rows = sortEntries(matchingEntries, filter).map((entry, index): DownloadListItem => ({
    key: entry.key,
    kind: 'entry',
    entry,
    isFirst: index === 0,
    isLast: index === entryCount - 1,
  }));

  return [
    { key: `header:${service.id}`, kind: 'header', service, isLoading, speedBps, entryCount },
    ...(entryCount > 0 ? rows : [createPlaceholder(result, entries, filter)]),
    ...(filter === 'history' ? createHistoryLimitNote(service, entries) : []),
  ];
}

/** A section for each client. A manager has one when it has rows of its own, or when no client is connected. */
export function createListItems(
  { entries, clientResults, queueResults }: DownloadEntries,
  filter: DownloadFilter,
): DownloadListItem[] {
  const clientSections = clientResults.map((result) => createSection(result, entries, filter));
  const managerSections = queueResults
    .map((result) => createSection(result, entries, filter))
    .filter((items) => clientResults.length === 0 || items.some(({ kind }) => kind === 'entry'));
  return [...clientSections, ...managerSections].flat();
}
