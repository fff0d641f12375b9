import type { DownloadState } from '@media-control/services/model/download-client';
import type { HistoryEvent } from '@media-control/services/model/library-manager';
import type { MediaRequest } from '@media-control/services/model/request-manager';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { minBy } from 'es-toolkit/array/minBy';

import type { TitleDownload } from '../records/title-downloads';
import { hasAnyFile, type LibraryRecord, type ManagerRecord, type TitleRecords } from '../records/title-records';
import { findGrabEvent, findLastImport } from './history-selectors';
import { findApprovedRequest, findFulfilledRequest, findUnfulfilledRequest, listRequests } from './request-selectors';

/** How long a finished or refused request stays on the screen of a title that has files. */
const RECENT_DURATION_MS = millisecondsInDay;
/** A manager lists a grab in its queue only after it next polls the download client. */
const QUEUE_DELAY_MS = 5 * millisecondsInMinute;
/** A manager does not report the end of a search that found nothing. */
const SEARCH_DURATION_MS = millisecondsInMinute;

export type ProgressStatus =
  | 'awaitingApproval'
  | 'declined'
  | 'requestFailed'
  | 'approved'
  | 'unreleased'
  | 'searching'
  | 'queueUnknown'
  | 'queued'
  | 'downloading'
  | 'checking'
  | 'paused'
  | 'stalled'
  | 'downloadFailed'
  | 'importing'
  | 'importBlocked'
  | 'scanning'
  | 'ready';

/** Where the title is between a request and the library, with the records that show it. */
export interface TitleProgress {
  status: ProgressStatus;
  request?: MediaRequest;
  managerRecord?: ManagerRecord;
  grabEvent?: HistoryEvent;
  download?: TitleDownload;
  importEvent?: HistoryEvent;
  libraryRecord?: LibraryRecord;
}

/** While the queue loads, the title keeps the status that it had before its manager listed it. */
const SEARCH_STATUSES: Record<ManagerRecord['queueStatus'], ProgressStatus> = {
  loading: 'approved',
  loaded: 'searching',
  failed: 'queueUnknown',
};

/** Of several downloads, the timeline follows the one with the lowest `rank`. */
const DOWNLOAD_STATUSES: Record<DownloadState, { status: ProgressStatus; rank: number }> = {
  downloading: { status: 'downloading', rank: 0 },
  importing: { status: 'importing', rank: 1 },
  completed: { status: 'importing', rank: 1 },
  seeding: { status: 'importing', rank: 1 },
  checking: { status: 'checking', rank: 1 },
  importBlocked: { status: 'importBlocked', rank: 2 },
  stalled: { status: 'stalled', rank: 2 },
  queued: { status: 'queued', rank: 3 },
  paused: { status: 'paused', rank: 4 },
  failed: { status: 'downloadFailed', rank: 5 },
};

export function getDownloadStatus({ state }: TitleDownload): ProgressStatus {
  return DOWNLOAD_STATUSES[state].status;
}

function findDownloadProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const candidates = records.managerRecords.flatMap((managerRecord) =>
    managerRecord.downloads.map((download) => ({ managerRecord, download })),
  );
  const primary = minBy(candidates, ({ download }) => DOWNLOAD_STATUSES[download.state].rank);
  if (primary) {
    const grabEvent = findGrabEvent(primary.managerRecord, primary.download.downloadId);
    const request = findApprovedRequest(records, primary.download.episodes);
    return { ...primary, status: getDownloadStatus(primary.download), request, grabEvent };
  }

  const managerRecord = records.managerRecords.find(
    ({ history: [lastEvent] }) => lastEvent?.kind === 'grabbed' && nowMs - lastEvent.occurredAtMs < QUEUE_DELAY_MS,
  );
  const grabEvent = managerRecord?.history[0];
  return (
    grabEvent && {
      status: 'queued',
      request: findApprovedRequest(records, grabEvent.episodes),
      managerRecord,
      grabEvent,
    }
  );
}

function findApprovalProgress(records: TitleRecords): TitleProgress | undefined {
  const request = listRequests(records).find(({ status }) => status === 'pending');
  return request && { status: 'awaitingApproval', request };
}

function isSearchRunning({ searchStartedAtMs = 0, history: [lastEvent] }: ManagerRecord, nowMs: number): boolean {
  return nowMs - searchStartedAtMs < SEARCH_DURATION_MS && searchStartedAtMs > (lastEvent?.occurredAtMs ?? 0);
}

function findSearchProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const request = findUnfulfilledRequest(records);
  const monitoredRecords = records.managerRecords.filter(({ title }) => title.isMonitored);

  const searchingRecord =
    records.managerRecords.find((record) => isSearchRunning(record, nowMs)) ??
    monitoredRecords.find(
      ({ title }) => title.fileStatus === 'missing' || (title.fileStatus === 'partial' && request !== undefined),
    );
  if (searchingRecord) {
    return { status: SEARCH_STATUSES[searchingRecord.queueStatus], request, managerRecord: searchingRecord };
  }

  const unreleasedRecord = monitoredRecords.find(({ title }) => title.fileStatus === 'unreleased');
  if (unreleasedRecord) {
    return { status: 'unreleased', request, managerRecord: unreleasedRecord };
  }
  return request && { status: 'approved', request };
}

function containsImport({ episodes }: LibraryRecord, { episodes: [importedEpisode] }: HistoryEvent): boolean {
  if (!importedEpisode || !episodes) {
    return true;
  }
  return episodes.some(
    ({ episode }) =>
      episode?.seasonNumber === importedEpisode.seasonNumber && episode.episodeNumber === importedEpisode.episodeNumber,
  );
}

function findImportedProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const lastImport = findLastImport(records);
  if (lastImport && nowMs - lastImport.event.occurredAtMs < RECENT_DURATION_MS) {
    const { managerRecord, event: importEvent } = lastImport;
    const grabEvent = findGrabEvent(managerRecord, importEvent.downloadId);
    const request = findFulfilledRequest(records, managerRecord.history, grabEvent);
    const libraryRecord = records.libraryRecords.find((record) => containsImport(record, importEvent));
    const status = !libraryRecord && records.mediaServers.length > 0 ? 'scanning' : 'ready';
    return { status, request, managerRecord, grabEvent, importEvent, libraryRecord };
  }

  const request = findFulfilledRequest(records);
  const libraryRecord = records.libraryRecords.find(({ title }) => nowMs - (title.addedAtMs ?? 0) < RECENT_DURATION_MS);
  return request && libraryRecord && { status: 'ready', request, libraryRecord };
}

function findRefusalProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const [request] = listRequests(records);
  if (request?.status !== 'declined' && request?.status !== 'failed') {
    return undefined;
  }
  const isObsolete = hasAnyFile(records) && nowMs - request.createdAtMs >= RECENT_DURATION_MS;
  return isObsolete ? undefined : { status: request.status === 'declined' ? 'declined' : 'requestFailed', request };
}

/** Undefined when nothing is on its way and nothing has arrived within the last day. */
export function findTitleProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  return (
    findDownloadProgress(records, nowMs) ??
    findApprovalProgress(records) ??
    findSearchProgress(records, nowMs) ??
    findImportedProgress(records, nowMs) ??
    findRefusalProgress(records, nowMs)
  );
}
