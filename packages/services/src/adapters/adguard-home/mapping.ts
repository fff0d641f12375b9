import { millisecondsInHour } from 'date-fns/constants';

import { type DomainCount, type QueryBreakdown, type QueryStats, TOP_DOMAIN_COUNT } from '../../model/dns-blocker';
import type { Stats } from './schemas';

const HOURS_PER_UNIT = { hours: 1, days: 24 };

export function mapQueryStats(stats: Stats): QueryStats {
  return {
    periodHours: stats.dns_queries.length * HOURS_PER_UNIT[stats.time_units],
    queryCount: stats.num_dns_queries,
    blockedCount: stats.num_blocked_filtering,
    averageResponseTimeMs: stats.avg_processing_time && stats.avg_processing_time * 1000,
  };
}

function mapTopDomains(entries: Record<string, number>[]): DomainCount[] {
  return entries
    .flatMap((entry) => Object.entries(entry))
    .slice(0, TOP_DOMAIN_COUNT)
    .map(([domain, queryCount]) => ({ domain, queryCount }));
}

export function mapQueryBreakdown(stats: Stats, nowMs: number): QueryBreakdown {
  const bucketDurationMs = HOURS_PER_UNIT[stats.time_units] * millisecondsInHour;
  const lastStartAtMs = Math.floor(nowMs / bucketDurationMs) * bucketDurationMs;
  const lastIndex = stats.dns_queries.length - 1;
  const buckets = stats.dns_queries.map((queryCount, index) => ({
    startAtMs: lastStartAtMs - (lastIndex - index) * bucketDurationMs,
    queryCount,
    blockedCount: stats.blocked_filtering[index] ?? 0,
  }));
  return {
    history: { bucketDurationMs, buckets },
    topBlockedDomains: mapTopDomains(stats.top_blocked_domains),
    topAllowedDomains: mapTopDomains(stats.top_queried_domains),
  };
}
