import type { HistoryEvent } from '@media-control/services/model/library-manager';
import type { MediaRequest } from '@media-control/services/model/request-manager';
import type { EpisodeNumber } from '@media-control/services/model/title';

import { hasAnyFile, type TitleRecords } from '../records/title-records';
import { findLastImport } from './history-selectors';

/** Newest first. */
export function listRequests({ catalogRecord }: TitleRecords): MediaRequest[] {
  return catalogRecord?.title.requests ?? [];
}

/** The approved request that a release of `episodes` belongs to. `episodes` is empty for a film. */
export function findApprovedRequest(records: TitleRecords, episodes: EpisodeNumber[]): MediaRequest | undefined {
  return listRequests(records).find(
    ({ status, seasons }) =>
      status === 'approved' && episodes.every(({ seasonNumber }) => seasons.includes(seasonNumber)),
  );
}

/** The request manager keeps a request approved until its next library scan, or until a season has aired in full. */
function hasFilesForRequest(records: TitleRecords, request: MediaRequest): boolean {
  const importTimesMs = [
    findLastImport(records)?.event.occurredAtMs,
    ...records.libraryRecords.map(({ title }) => title.addedAtMs),
  ];
  if (importTimesMs.some((importedAtMs = 0) => importedAtMs >= request.createdAtMs)) {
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

export function findUnfulfilledRequest(records: TitleRecords): MediaRequest | undefined {
  return listRequests(records).find(
    (request) => request.status === 'approved' && !hasFilesForRequest(records, request),
  );
}

/** The newest accepted request, unless an import before `grabEvent` had already fulfilled it. */
export function findFulfilledRequest(
  records: TitleRecords,
  history: HistoryEvent[] = [],
  grabEvent?: HistoryEvent,
): MediaRequest | undefined {
  const request = listRequests(records).find(({ status }) => status === 'approved' || status === 'available');
  const earlierImport = history.find(
    ({ kind, occurredAtMs }) => kind === 'imported' && occurredAtMs < (grabEvent?.occurredAtMs ?? 0),
  );
  return request && request.createdAtMs > (earlierImport?.occurredAtMs ?? 0) ? request : undefined;
}
