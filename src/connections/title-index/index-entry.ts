import type { StoredTitle } from '@media-control/services/model/title';
import { normaliseSearchText } from '@media-control/services/text/normalise-search-text';

import type { IndexedState, IndexEntry } from '@/database/schema/index-entries';

/** A media server's or a library manager's title. */
export type IndexableTitle = StoredTitle & IndexedState;

/** The keys have a fixed order, because SQLite detects a change by comparing the JSON text. */
export function createIndexEntry(title: IndexableTitle): IndexEntry {
  return {
    serviceId: title.serviceId,
    itemId: title.itemId,
    mediaType: title.mediaType,
    tmdbId: title.tmdbId,
    tvdbId: title.tvdbId,
    imdbId: title.imdbId,
    name: title.name,
    searchText: normaliseSearchText(title.name),
    year: title.year,
    genres: title.genres,
    rating: title.rating,
    poster: title.poster,
    addedAtMs: title.addedAtMs,
    isPlayed: title.isPlayed,
    isMonitored: title.isMonitored,
    fileStatus: title.fileStatus,
    sizeBytes: title.sizeBytes,
  };
}
