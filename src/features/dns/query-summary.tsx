import type { QueryBreakdown, QueryStats } from '@media-control/services/model/dns-blocker';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import { ChartCard } from '@/ui/components/charts/chart-card';
import { type Stat, StatGroup } from '@/ui/components/layout/stat-group';
import { KeyFigure } from '@/ui/components/status/key-figure';

import { ChartSkeleton } from './dns-skeletons';
import { QueryChart } from './query-chart';
import { getBlockedFraction, getPeriod } from './query-figures';

interface QuerySummaryProps {
  stats: QueryStats;
  breakdownResult: ServiceResult<QueryBreakdown>;
}

function listStats(
  { blockedCount, clientCount, blocklistDomainCount, averageResponseTimeMs }: QueryStats,
  { formatMessage, formatNumber }: I18n,
): Stat[] {
  return compact([
    { label: formatMessage('dns.queries.blocked'), value: formatNumber(blockedCount) },
    clientCount !== undefined && { label: formatMessage('dns.stats.clients'), value: formatNumber(clientCount) },
    blocklistDomainCount !== undefined && {
      label: formatMessage('dns.stats.blocklist'),
      value: formatNumber(blocklistDomainCount),
    },
    averageResponseTimeMs !== undefined && {
      label: formatMessage('dns.stats.responseTime'),
      value: formatMessage('serviceTest.latency', { latencyMs: Math.ceil(averageResponseTimeMs) }),
    },
  ]);
}

export function QuerySummary({ stats, breakdownResult }: QuerySummaryProps): ReactNode {
  const i18n = useI18n();
  const { formatMessage, formatPercent } = i18n;

  return (
    <>
      <ChartCard
        title={formatMessage('dns.queries.title')}
        detail={formatMessage('dns.queries.period', getPeriod(stats))}
      >
        {stats.queryCount > 0 && (
          <KeyFigure
            value={formatPercent(getBlockedFraction(stats))}
            unit={formatMessage('dns.queries.share', { count: stats.queryCount })}
          />
        )}
        {breakdownResult.isLoading && <ChartSkeleton />}
        {breakdownResult.data && <QueryChart history={breakdownResult.data.history} />}
      </ChartCard>
      <StatGroup stats={listStats(stats, i18n)} />
    </>
  );
}
