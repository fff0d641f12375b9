import type { AlertOf } from '@media-control/companion-protocol/alerts';

import { redactUrls } from '../../http/redact-urls';
import type { DownloadOutcome } from '../../model/alerts';
import type { QueueItem } from '../../model/library-manager';
import type { MediaRequest } from '../../model/request-manager';

// An id depends only on the event, so a webhook, the companion's watcher and the app's own poll agree on it.

export type RequestSummary = Pick<
  MediaRequest,
  'id' | 'serviceId' | 'mediaType' | 'tmdbId' | 'status' | 'requestedBy' | 'createdAtMs'
>;

export function createDownloadAlert(serviceId: string, outcome: DownloadOutcome): AlertOf<'import' | 'failure'> {
  // The release name of a job whose NZB could not be fetched is its URL.
  const { kind, downloadKey, ...subject } = { ...outcome, title: redactUrls(outcome.title) };
  // A manager reports a torrent's hash in upper case, and its client in lower case.
  const id = `${kind}:${serviceId}:${downloadKey.toLowerCase()}`;
  return kind === 'imported'
    ? { ...subject, id, serviceId, event: 'import' }
    : { ...subject, id, serviceId, event: 'failure', cause: kind };
}

/** No webhook reports a failed download, and a blocked import never reaches the history. */
export function listQueueFailures(queueItems: QueueItem[], nowMs: number): DownloadOutcome[] {
  return queueItems.flatMap(({ state, downloadId, releaseName, title, album, episodes }) => {
    if (state !== 'failed' && state !== 'importBlocked') {
      return [];
    }
    return {
      kind: state === 'failed' ? 'downloadFailed' : state,
      downloadKey: downloadId ?? releaseName,
      title: (title ?? album)?.name ?? releaseName,
      media: title && { mediaType: title.mediaType, tmdbId: title.tmdbId, tvdbId: title.tvdbId },
      episodes,
      occurredAtMs: nowMs,
    };
  });
}

export function createRequestAlert(request: RequestSummary, title: string): AlertOf<'request'> {
  const { serviceId, mediaType, tmdbId, status, requestedBy, createdAtMs } = request;
  return {
    id: `request:${serviceId}:${request.id}`,
    event: 'request',
    serviceId,
    title,
    media: { mediaType, tmdbId },
    episodes: [],
    requestedBy,
    isPending: status === 'pending',
    occurredAtMs: createdAtMs,
  };
}
