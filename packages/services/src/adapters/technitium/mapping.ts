import { millisecondsInHour } from 'date-fns/constants';

import { type DomainCount, type QueryBreakdown, type QueryStats, TOP_DOMAIN_COUNT } from '../../model/dns-blocker';
import type { Dashboard } from './schemas';

const PERIOD_HOURS = 24;

export function mapQueryStats({ stats }: Dashboard): QueryStats {
  return {
    periodHours: PERIOD_HOURS,
    queryCount: stats.totalQueries,
    blockedCount: stats.totalBlocked,
    clientCount: stats.totalClients,
    blocklistDomainCount: stats.blockListZones,
  };
}

function mapTopDomains(entries: Dashboard['topDomains']): DomainCount[] {
  return entries.slice(0, TOP_DOMAIN_COUNT).map(({ name, hits }) => ({ domain: name, queryCount: hits }));
}

export function mapQueryBreakdown({
  mainChartData: { labels, datasets },
  topDomains,
  topBlockedDomains,
}: Dashboard): QueryBreakdown {
  const queryCounts = datasets.find(({ label }) => label === 'Total')?.data;
  const blockedCounts = datasets.find(({ label }) => label === 'Blocked')?.data;
  const buckets = labels.map((endAtMs, index) => ({
    startAtMs: endAtMs - millisecondsInHour,
    queryCount: queryCounts?.[index] ?? 0,
    blockedCount: blockedCounts?.[index] ?? 0,
  }));
  return {
    history: { bucketDurationMs: millisecondsInHour, buckets },
    topBlockedDomains: mapTopDomains(topBlockedDomains),
    topAllowedDomains: mapTopDomains(topDomains),
  };
}
