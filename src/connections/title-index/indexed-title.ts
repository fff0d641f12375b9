import type { ImageReference } from '@media-control/services/model/image';
import type { ManagedTitle } from '@media-control/services/model/library-manager';
import type { StoredTitle, Title } from '@media-control/services/model/title';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import { invariant } from 'es-toolkit/util/invariant';

import type { IndexEntry } from '@/database/schema/index-entries';

import { findValue } from './find-value';

/** One title across all services. Every title stays in memory, so the record avoids what can be derived. */
export interface IndexedTitle extends Omit<IndexEntry, 'itemId' | 'imdbId' | 'poster'> {
  /** The id on `serviceId`. Kept only for a title without `tmdbId`. */
  itemId?: string;
  /** A string is the path of an image on `serviceId`. */
  poster?: string | ImageReference;
  serviceIds: string[];
  /** Undefined when no media server has the title. */
  isPlayed?: boolean;
  isMonitored: boolean;
  fileStatus: ManagedTitle['fileStatus'];
  /** The total on all library managers. */
  sizeBytes: number;
}

function mergeFileStatuses(entries: IndexEntry[]): IndexedTitle['fileStatus'] {
  // A media server reports no status, and lists only titles that have a file.
  const statuses = entries.map(({ fileStatus = 'complete' }) => fileStatus);
  const hasFile = statuses.includes('complete') || statuses.includes('partial');
  const lacksFile = statuses.includes('missing') || statuses.includes('partial');
  if (hasFile) {
    return lacksFile ? 'partial' : 'complete';
  }
  return lacksFile ? 'missing' : 'unreleased';
}

/** Where the entries disagree on a detail, the first one that has it wins. */
export function mergeEntries(entries: IndexEntry[], internList: (values: string[]) => string[]): IndexedTitle {
  const mainEntry = entries.find((entry) => entry.poster) ?? entries[0];
  invariant(mainEntry, 'entries must not be empty');
  const { serviceId, itemId, mediaType, name, poster } = mainEntry;
  const tmdbId = findValue(entries, 'tmdbId');

  return {
    serviceId,
    mediaType,
    name,
    tmdbId,
    tvdbId: findValue(entries, 'tvdbId'),
    itemId: tmdbId === undefined ? itemId : undefined,
    poster: poster?.kind === 'service' ? poster.path : poster,
    searchText: uniq([mainEntry, ...entries].map((entry) => entry.searchText)).join(' '),
    year: findValue(entries, 'year'),
    rating: findValue(entries, 'rating'),
    addedAtMs: findValue(entries, 'addedAtMs'),
    genres: internList(uniq(entries.flatMap((entry) => entry.genres))),
    serviceIds: internList(uniq(entries.map((entry) => entry.serviceId))),
    isPlayed: entries.some((entry) => entry.isPlayed) || findValue(entries, 'isPlayed'),
    isMonitored: entries.some((entry) => entry.isMonitored),
    fileStatus: mergeFileStatuses(entries),
    sizeBytes: sumBy(entries, (entry) => entry.sizeBytes ?? 0),
  };
}

export function getIndexedTitleKey({ mediaType, tmdbId, serviceId, itemId }: IndexedTitle): string {
  return (tmdbId === undefined ? [serviceId, itemId] : [mediaType, tmdbId]).join(':');
}

/** Converts to the data model, for a card or a link. */
export function expandIndexedTitle(indexedTitle: IndexedTitle): Title | StoredTitle {
  const { serviceId, itemId, poster } = indexedTitle;
  return {
    ...pick(indexedTitle, ['mediaType', 'tmdbId', 'tvdbId', 'name', 'year', 'genres', 'rating']),
    ...(itemId !== undefined && { serviceId, itemId }),
    poster: typeof poster === 'string' ? { kind: 'service', serviceId, path: poster } : poster,
  };
}
