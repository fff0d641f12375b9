import type { AlertOf } from '@media-control/companion-protocol/alerts';
import { parseISO } from 'date-fns/parseISO';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';

export interface ReleaseDay {
  /** `YYYY-MM-DD` in the device's time zone. */
  date: string;
  releaseNames: string[];
}

interface PlanOptions {
  /** A date may occur several times. */
  days: ReleaseDay[];
  digestTime: string;
  /** The ids of the digests that have fired. A later `digestTime` must not repeat one. */
  firedIds: string[];
  nowMs: number;
}

/** One digest for each date whose `digestTime` is still ahead. */
export function planDigests({ days, digestTime, firedIds, nowMs }: PlanOptions): AlertOf<'digest'>[] {
  return Object.entries(groupBy(days, ({ date }) => date))
    .map(([date, sameDays]): AlertOf<'digest'> => ({
      id: `digest:${date}`,
      event: 'digest',
      title: date,
      releaseNames: uniq(sameDays.flatMap(({ releaseNames }) => releaseNames)),
      occurredAtMs: parseISO(`${date}T${digestTime}`).getTime(),
    }))
    .filter(({ id, occurredAtMs }) => occurredAtMs > nowMs && !firedIds.includes(id));
}
