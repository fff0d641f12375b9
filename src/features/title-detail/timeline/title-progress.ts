import type { DownloadState } from '@media-control/services/model/download-client';
import type { HistoryEvent } from '@media-control/services/model/library-manager';
import type { MediaRequest } from '@media-control/services/model/request-manager';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { maxBy, minBy } from 'es-toolkit';

import type { TitleDownload } from '../records/title-downloads';
import { hasAnyFile, type LibraryRecord, type ManagerRecord, type TitleRecords } from '../records/title-records';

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

function listRequests({ catalogRecord }: TitleRecords): MediaRequest[] {
  return catalogRecord?.title.requests ?? [];
}

function findGrabEvent({ history }: ManagerRecord, downloadId: string | undefined): HistoryEvent | undefined {
  return history.find((event) => event.kind === 'grabbed' && event.downloadId === downloadId);
}

function findLastImport({ managerRecords }: TitleRecords) {
  const imports = managerRecords.flatMap((managerRecord) =>
    managerRecord.history.filter(({ kind }) => kind === 'imported').map((event) => ({ managerRecord, event })),
  );
  return maxBy(imports, ({ event }) => event.occurredAtMs);
}

/** The request manager keeps a request approved until its next library scan, or until a season has aired in full. */
function hasFilesForRequest(records: TitleRecords, request: MediaRequest): boolean {
  const arrivalTimesMs = [
    findLastImport(records)?.event.occurredAtMs,
    ...records.libraryRecords.map(({ title }) => title.addedAtMs),
  ];
  if (arrivalTimesMs.some((arrivedAtMs = 0) => arrivedAtMs >= request.createdAtMs)) {
    return true;
  }
  if (request.is4k) {
    return false;
  }
  const seasons = records.managerRecords.flatMap(({ title }) => title.seasons);
  return request.mediaType === 'movie'
    ? hasAnyFile(records)
    : seasons.some(({ seasonNumber, fileCount }) => request.seasons.includes(seasonNumber) && fileCount > 0);
}

function findDownloadProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const request = listRequests(records).find(({ status }) => status === 'approved');
  const candidates = records.managerRecords.flatMap((managerRecord) =>
    managerRecord.downloads.map((download) => ({ managerRecord, download })),
  );
  const followed = minBy(candidates, ({ download }) => DOWNLOAD_STATUSES[download.state].rank);
  if (followed) {
    const grabEvent = findGrabEvent(followed.managerRecord, followed.download.downloadId);
    return { ...followed, status: getDownloadStatus(followed.download), request, grabEvent };
  }

  const managerRecord = records.managerRecords.find(
    ({ history: [lastEvent] }) => lastEvent?.kind === 'grabbed' && nowMs - lastEvent.occurredAtMs < QUEUE_DELAY_MS,
  );
  return managerRecord && { status: 'queued', request, managerRecord, grabEvent: managerRecord.history[0] };
}

function findApprovalProgress(records: TitleRecords): TitleProgress | undefined {
  const request = listRequests(records).find(({ status }) => status === 'pending');
  return request && { status: 'awaitingApproval', request };
}

function isSearchRunning({ searchStartedAtMs = 0, history: [lastEvent] }: ManagerRecord, nowMs: number): boolean {
  return nowMs - searchStartedAtMs < SEARCH_DURATION_MS && searchStartedAtMs > (lastEvent?.occurredAtMs ?? 0);
}

function findSearchProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const request = listRequests(records).find(
    (candidate) => candidate.status === 'approved' && !hasFilesForRequest(records, candidate),
  );
  const monitoredRecords = records.managerRecords.filter(({ title }) => title.isMonitored);

  const searchingRecord =
    records.managerRecords.find((record) => isSearchRunning(record, nowMs)) ??
    monitoredRecords.find(
      ({ title }) => title.fileStatus === 'missing' || (title.fileStatus === 'partial' && request !== undefined),
    );
  if (searchingRecord) {
    return { status: 'searching', request, managerRecord: searchingRecord };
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

/** The newest accepted request, unless an import before `grabEvent` had already answered it. */
function findAnsweredRequest(records: TitleRecords, history: HistoryEvent[], grabEvent?: HistoryEvent) {
  const request = listRequests(records).find(({ status }) => status === 'approved' || status === 'available');
  const earlierImport = history.find(
    ({ kind, occurredAtMs }) => kind === 'imported' && occurredAtMs < (grabEvent?.occurredAtMs ?? 0),
  );
  return request && request.createdAtMs > (earlierImport?.occurredAtMs ?? 0) ? request : undefined;
}

function findArrivalProgress(records: TitleRecords, nowMs: number): TitleProgress | undefined {
  const lastImport = findLastImport(records);
  if (lastImport && nowMs - lastImport.event.occurredAtMs < RECENT_DURATION_MS) {
    const { managerRecord, event: importEvent } = lastImport;
    const grabEvent = findGrabEvent(managerRecord, importEvent.downloadId);
    const request = findAnsweredRequest(records, managerRecord.history, grabEvent);
    const libraryRecord = records.libraryRecords.find((record) => containsImport(record, importEvent));
    const status = !libraryRecord && records.mediaServers.length > 0 ? 'scanning' : 'ready';
    return { status, request, managerRecord, grabEvent, importEvent, libraryRecord };
  }

  const request = findAnsweredRequest(records, []);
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
    findArrivalProgress(records, nowMs) ??
    findRefusalProgress(records, nowMs)
  );
}
