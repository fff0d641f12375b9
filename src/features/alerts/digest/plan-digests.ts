import type { AlertOf } from '@media-control/companion-protocol/alerts';
import { parseISO } from 'date-fns';
import { groupBy, uniq } from 'es-toolkit';

export interface DatedRelease {
  /** `YYYY-MM-DD` in the device's time zone. */
  date: string;
  name: string;
}

interface PlanOptions {
  releases: DatedRelease[];
  digestTime: string;
  /** The ids of the digests that have fired. A later `digestTime` must not repeat one. */
  firedIds: string[];
  nowMs: number;
}

/** One digest for each day that has a release and whose `digestTime` is still ahead. */
export function planDigests({ releases, digestTime, firedIds, nowMs }: PlanOptions): AlertOf<'digest'>[] {
  return Object.entries(groupBy(releases, ({ date }) => date))
    .map(([date, dayReleases]): AlertOf<'digest'> => ({
      id: `digest:${date}`,
      event: 'digest',
      title: date,
      releaseNames: uniq(dayReleases.map(({ name }) => name)),
      occurredAtMs: parseISO(`${date}T${digestTime}`).getTime(),
    }))
    .filter(({ id, occurredAtMs }) => occurredAtMs > nowMs && !firedIds.includes(id));
}
