import type { QueryHistory, QueryStats } from '@media-control/services/model/dns-blocker';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

const HOURS_PER_DAY = 24;

export function getBlockedFraction({
  queryCount,
  blockedCount,
}: Pick<QueryStats, 'queryCount' | 'blockedCount'>): number {
  return queryCount > 0 ? blockedCount / queryCount : 0;
}

/** A period of several whole days is counted in days, and any other in hours. */
export function getPeriod({ periodHours }: Pick<QueryStats, 'periodHours'>): {
  unit: 'hours' | 'days';
  length: number;
} {
  const dayCount = periodHours / HOURS_PER_DAY;
  return dayCount > 1 && Number.isInteger(dayCount)
    ? { unit: 'days', length: dayCount }
    : { unit: 'hours', length: periodHours };
}

/** Sums adjacent buckets so that at most `maxBucketCount` remain. */
export function downsampleHistory({ buckets, bucketDurationMs }: QueryHistory, maxBucketCount: number): QueryHistory {
  const groupSize = Math.max(1, Math.ceil(buckets.length / maxBucketCount));
  return {
    bucketDurationMs: bucketDurationMs * groupSize,
    buckets: chunk(buckets, groupSize).map((group) => ({
      startAtMs: Math.min(...group.map(({ startAtMs }) => startAtMs)),
      queryCount: sumBy(group, ({ queryCount }) => queryCount),
      blockedCount: sumBy(group, ({ blockedCount }) => blockedCount),
    })),
  };
}
