import type { LookupTitle } from '@media-control/services/model/library-manager';
import type { CatalogTitle, MediaRequest, Page, RequestStatus } from '@media-control/services/model/request-manager';
import type { Title, TitleIdentity } from '@media-control/services/model/title';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { TitleAvailability } from '@/features/requests/availability';
import { interleaveLists } from '@/features/titles/interleave-lists';

const AVAILABILITY_BY_OPEN_STATUS: Partial<Record<RequestStatus, TitleAvailability>> = {
  pending: 'pending',
  approved: 'processing',
};

export interface DiscoverTitle extends Title {
  availability: TitleAvailability;
}

/** Unique among the titles of one kind of service. Sonarr always reports a TVDB id, and the others a TMDB id. */
export function getDiscoverTitleKey({ mediaType, tmdbId, tvdbId }: TitleIdentity): string {
  return [mediaType, tvdbId ?? tmdbId].join('/');
}

/** TMDB reorders a list between requests, so a title can be on two pages. */
export function mergePages(pages: Page<CatalogTitle>[]): DiscoverTitle[] {
  return uniqBy(
    pages.flatMap(({ items }) => items),
    getDiscoverTitleKey,
  );
}

/** Gives each unrequested title the status of its open request in `requests`. As on the server, 4K is left out. */
export function applyOpenRequests(titles: DiscoverTitle[], requests: MediaRequest[]): DiscoverTitle[] {
  const availabilitiesByKey = new Map(
    requests
      .filter(({ is4k, status }) => !is4k && status in AVAILABILITY_BY_OPEN_STATUS)
      .map((request) => [getDiscoverTitleKey(request), AVAILABILITY_BY_OPEN_STATUS[request.status]]),
  );
  return titles.map((title) => {
    const availability = availabilitiesByKey.get(getDiscoverTitleKey(title));
    return availability && title.availability === 'notRequested' ? { ...title, availability } : title;
  });
}

/** Interleaves the managers' results, so that each one's best match is near the top, and lists each title once. */
export function mergeLookupResults(titleLists: LookupTitle[][]): DiscoverTitle[] {
  const titles = interleaveLists(titleLists);
  const addedKeys = new Set(titles.filter(({ isAdded }) => isAdded).map(getDiscoverTitleKey));

  return uniqBy(titles, getDiscoverTitleKey).map((title) => ({
    ...title,
    availability: addedKeys.has(getDiscoverTitleKey(title)) ? 'added' : 'notRequested',
  }));
}
