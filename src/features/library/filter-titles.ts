import type { MediaType } from '@media-control/services/model/title';
import { uniq } from 'es-toolkit/array/uniq';

import type { IndexedTitle } from '@/connections/title-index/indexed-title';

/** A title must pass every filter that is set. */
export interface LibraryFilters {
  mediaType?: MediaType;
  isUnwatched?: boolean;
  isMissing?: boolean;
  isMonitored?: boolean;
  genre?: string;
  serviceId?: string;
}

export function hasActiveFilter(filters: LibraryFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function filterTitles(titles: IndexedTitle[], filters: LibraryFilters): IndexedTitle[] {
  const { mediaType, isUnwatched, isMissing, isMonitored, genre, serviceId } = filters;
  return titles.filter(
    (title) =>
      (!mediaType || title.mediaType === mediaType) &&
      (!isUnwatched || title.isPlayed === false) &&
      (!isMissing || title.fileStatus === 'missing' || title.fileStatus === 'partial') &&
      (!isMonitored || title.isMonitored) &&
      (!genre || title.genres.includes(genre)) &&
      (!serviceId || title.serviceIds.includes(serviceId)),
  );
}

export function listGenres(titles: IndexedTitle[]): string[] {
  return uniq(titles.flatMap(({ genres }) => genres));
}
