import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { Columns } from '@/ui/components/layout/columns';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { AllServersCard } from './all-servers-card';
import { BlockingCard } from './blocking-card';
import { BlockingSkeleton, SummarySkeleton } from './dns-skeletons';
import { blockingStateQuery, breakdownQuery, getBlockingPollIntervalMs, statsQuery } from './queries';
import { QuerySummary } from './query-summary';
import { TopDomains } from './top-domains';

const STATS_POLL_INTERVAL_MS = 10_000;
const BREAKDOWN_POLL_INTERVAL_MS = 60_000;

export function DnsScreen(): ReactNode {
  return <CapabilityScreen capability="dnsBlocker" Content={DnsContent} />;
}

function DnsContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { refreshQueries } = useRefresh();

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        {switcher}
        <ServerDashboard service={service} />
      </ScrollScreen>
    </>
  );
}

/** Its parts load and fail independently: a credential may be allowed to read the statistics but not the settings. */
function ServerDashboard({ service }: Pick<CapabilityContentProps, 'service'>): ReactNode {
  const target = { service, parameters: {} };
  const stateResult = useServiceQuery(blockingStateQuery, target, { pollIntervalMs: getBlockingPollIntervalMs });
  const statsResult = useServiceQuery(statsQuery, target, { pollIntervalMs: STATS_POLL_INTERVAL_MS });
  const breakdownResult = useServiceQuery(breakdownQuery, target, { pollIntervalMs: BREAKDOWN_POLL_INTERVAL_MS });
  const results = [stateResult, statsResult, breakdownResult];

  if (statsResult.error && results.every(({ data }) => data === undefined)) {
    return <ServiceErrorMessage service={service} error={statsResult.error} />;
  }

  return (
    <>
      <ServiceBanner results={results} />
      <Columns
        widthRatio={1.4}
        primary={
          <>
            {stateResult.isLoading && <BlockingSkeleton />}
            {stateResult.data && <BlockingCard service={service} state={stateResult.data} />}
            <AllServersCard />
            {statsResult.isLoading && <SummarySkeleton />}
            {statsResult.data && <QuerySummary stats={statsResult.data} breakdownResult={breakdownResult} />}
          </>
        }
        secondary={
          <>
            {breakdownResult.isLoading && <ListSkeleton leading="none" rowCount={7} />}
            {breakdownResult.data && <TopDomains kind="blocked" domains={breakdownResult.data.topBlockedDomains} />}
            {breakdownResult.data && <TopDomains kind="allowed" domains={breakdownResult.data.topAllowedDomains} />}
          </>
        }
      />
    </>
  );
}
