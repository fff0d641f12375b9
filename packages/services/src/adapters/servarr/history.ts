import { compact } from 'es-toolkit/array/compact';
import { orderBy } from 'es-toolkit/array/orderBy';

import type { HistoryEvent } from '../../model/library-manager';
import { getClientDownloadId, normaliseEpisodes } from './mapping';
import type { HistoryRecord } from './schemas';

const KIND_BY_EVENT_TYPE: Record<string, HistoryEvent['kind']> = {
  grabbed: 'grabbed',
  downloadFolderImported: 'imported',
  movieFolderImported: 'imported',
  seriesFolderImported: 'imported',
  downloadFailed: 'failed',
  movieFileDeleted: 'deleted',
  episodeFileDeleted: 'deleted',
  movieFileRenamed: 'renamed',
  episodeFileRenamed: 'renamed',
  downloadIgnored: 'ignored',
};

function mapHistoryEvent(record: HistoryRecord): HistoryEvent | undefined {
  const kind = KIND_BY_EVENT_TYPE[record.eventType];
  if (kind === undefined) {
    return undefined;
  }
  return {
    id: String(record.id),
    kind,
    occurredAtMs: record.date,
    quality: record.quality,
    indexerName: record.data?.indexer,
    // `downloadClient` is the product; `downloadClientName` is the name that the user gave it.
    downloadClientName: record.data?.downloadClientName ?? record.data?.downloadClient,
    downloadId: getClientDownloadId(record),
    episodes: record.episode ? [record.episode] : [],
  };
}

/**
 * Merges the events of one kind and download into the first of them. An event that adds no episode stays separate,
 * because it is another attempt at the same download.
 */
function mergePackEvents(events: HistoryEvent[]): HistoryEvent[] {
  const mergedEvents: HistoryEvent[] = [];
  const packEventsByKey = new Map<string, HistoryEvent>();
  for (const event of events) {
    const key = `${event.kind}:${event.downloadId ?? event.id}`;
    const packEvent = packEventsByKey.get(key);
    const episodes = normaliseEpisodes([...(packEvent?.episodes ?? []), ...event.episodes]);
    if (packEvent && episodes.length > packEvent.episodes.length) {
      packEvent.episodes = episodes;
    } else {
      const eventCopy = { ...event };
      packEventsByKey.set(key, eventCopy);
      mergedEvents.push(eventCopy);
    }
  }
  return mergedEvents;
}

export function mapHistoryEvents(records: HistoryRecord[]): HistoryEvent[] {
  // Timestamps have whole seconds, so the id orders the events within one second.
  const sortedRecords = orderBy(records, ['date', 'id'], ['desc', 'desc']);
  return mergePackEvents(compact(sortedRecords.map(mapHistoryEvent)));
}
