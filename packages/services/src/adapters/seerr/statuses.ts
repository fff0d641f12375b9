import type { Availability, RequestStatus } from '../../model/request-manager';
import type { MediaStatuses, SeerrMedia, SeerrRequest, SeerrRequestWithMedia } from './schemas';

/** Maps media status codes. Any other code, such as those for unknown and deleted media, is `notRequested`. */
export type AvailabilityTable = Partial<Record<number, Availability>>;

const MEDIA_STATUS_AVAILABLE = 5;

// In Overseerr, 6 means deleted. Jellyseerr and Seerr use 6 for their blocklist, and 7 for deleted.
export const OVERSEERR_AVAILABILITIES: AvailabilityTable = {
  2: 'pending',
  3: 'processing',
  4: 'partlyAvailable',
  [MEDIA_STATUS_AVAILABLE]: 'available',
};
export const SEERR_AVAILABILITIES: AvailabilityTable = { ...OVERSEERR_AVAILABILITIES, 6: 'blocklisted' };

const REQUEST_STATUSES: Partial<Record<number, RequestStatus>> = {
  1: 'pending',
  2: 'approved',
  3: 'declined',
  4: 'failed',
  5: 'available',
};

/** Seerr follows the 4K copy of a title separately from the regular one. */
interface Track {
  is4k: boolean;
}

function getStatusCode(statuses: MediaStatuses | undefined, { is4k }: Track): number {
  return (is4k ? statuses?.status4k : statuses?.status) ?? 0;
}

function findSeason(media: SeerrMedia | undefined, seasonNumber: number): MediaStatuses | undefined {
  return media?.seasons.find((season) => season.seasonNumber === seasonNumber);
}

/** Whether a request, or a season in it, makes Seerr refuse another request for the same season. A failed one does. */
function isOpen({ status }: { status: number }): boolean {
  return REQUEST_STATUSES[status] !== 'declined' && REQUEST_STATUSES[status] !== 'available';
}

export function getAvailability(
  table: AvailabilityTable,
  statuses: MediaStatuses | undefined,
  track: Track,
): Availability {
  return table[getStatusCode(statuses, track)] ?? 'notRequested';
}

/** A request does not change the status of its seasons; only a later scan does. */
export function getSeasonAvailability(
  table: AvailabilityTable,
  media: (SeerrMedia & { requests: SeerrRequest[] }) | undefined,
  { seasonNumber, is4k }: Track & { seasonNumber: number },
): Availability {
  if (getAvailability(table, media, { is4k }) === 'blocklisted') {
    return 'blocklisted';
  }
  const availability = getAvailability(table, findSeason(media, seasonNumber), { is4k });
  const openRequest = media?.requests
    .filter((request) => request.is4k === is4k && isOpen(request))
    .find((request) => request.seasons.some((season) => season.seasonNumber === seasonNumber && isOpen(season)));
  if (availability !== 'notRequested' || !openRequest) {
    return availability;
  }
  return REQUEST_STATUSES[openRequest.status] === 'pending' ? 'pending' : 'processing';
}

/** Judges by the requested seasons where the response has their statuses, and by the whole title otherwise. */
function isMediaAvailable({ media, seasons, is4k }: SeerrRequestWithMedia): boolean {
  const hasSeasonStatuses = media.seasons.length > 0 && seasons.length > 0;
  const requestedParts = hasSeasonStatuses
    ? seasons.map(({ seasonNumber }) => findSeason(media, seasonNumber))
    : [media];
  return requestedParts.every((statuses) => getStatusCode(statuses, { is4k }) === MEDIA_STATUS_AVAILABLE);
}

/** A request that was fulfilled before the server had status 5 (completed) is still stored as approved. */
export function getRequestStatus(request: SeerrRequestWithMedia): RequestStatus {
  const status = REQUEST_STATUSES[request.status] ?? 'approved';
  return status === 'approved' && isMediaAvailable(request) ? 'available' : status;
}
