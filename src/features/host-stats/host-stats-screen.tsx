import { range } from 'es-toolkit/math/range';
import Activity from 'lucide-react-native/icons/activity';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { StatGroup } from '@/ui/components/layout/stat-group';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { describeMemory, listHostStats } from './describe-host';
import { HostChartCard } from './host-chart-card';
import { listHostCharts } from './host-charts';
import type { SampledHost } from './host-samples';
import { HOST_POLL_INTERVAL_MS, hostsQuery } from './queries';
import { useHostSamples } from './use-host-samples';

const MIN_CHART_WIDTH = 360;
const MAX_COLUMN_COUNT = 2;

export function HostStatsScreen(): ReactNode {
  return <CapabilityScreen capability="hostMonitor" Content={HostStatsContent} />;
}

function HostStatsContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const [selectedHostId, setSelectedHostId] = useState<string>();
  const result = useServiceQuery(hostsQuery, { service, parameters: {} }, { pollIntervalMs: HOST_POLL_INTERVAL_MS });
  const host = result.data?.find(({ id }) => id === selectedHostId) ?? result.data?.[0];

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        {switcher}
        <QueryView
          result={result}
          skeleton={<HostSkeleton />}
          empty={
            <StateMessage
              icon={Activity}
              title={formatMessage('hostStats.empty.title')}
              message={formatMessage('hostStats.empty.message', { service: service.name })}
            />
          }
        >
          {(hosts) => (
            <>
              <ServiceBanner results={[result]} />
              {hosts.length > 1 && (
                <ChipRow>
                  {hosts.map(({ id, name }) => (
                    <Chip key={id} label={name} isSelected={id === host?.id} onPress={() => setSelectedHostId(id)} />
                  ))}
                </ChipRow>
              )}
              {host && hosts.length === 1 && <SectionHeader size="large" title={host.name} />}
              {host && <HostDetails service={service} host={host} />}
            </>
          )}
        </QueryView>
      </ScrollScreen>
    </>
  );
}

function HostDetails({ service, host }: { service: Service; host: SampledHost }): ReactNode {
  const i18n = useI18n();
  const samples = useHostSamples(service, host);
  const stats = listHostStats(host, i18n);

  return (
    <>
      {stats.length > 0 && <StatGroup stats={stats} />}
      <ChartGrid>
        {listHostCharts(samples).map((chart) => (
          <HostChartCard
            key={chart.titleId}
            chart={chart}
            samples={samples}
            detail={chart.series[0].metric === 'memoryFraction' ? describeMemory(host, i18n) : undefined}
          />
        ))}
      </ChartGrid>
    </>
  );
}

function ChartGrid({ children }: { children: ReactNode }): ReactNode {
  const columnCount = Math.min(useColumnCount(MIN_CHART_WIDTH), MAX_COLUMN_COUNT);
  return <Grid columnCount={columnCount}>{children}</Grid>;
}

function HostSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonHeading />
      <Card>
        <SkeletonBlock width="60%" height={34} radius="thumbnail" />
      </Card>
      <ChartGrid>
        {range(4).map((index) => (
          <Card key={index} style={styles.skeletonCard}>
            <SkeletonBlock width="25%" height={14} />
            <SkeletonBlock width="35%" height={30} radius="thumbnail" />
            <SkeletonBlock height={140} radius="backdrop" />
          </Card>
        ))}
      </ChartGrid>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { gap: theme.spacing.md },
  skeletonCard: { gap: theme.spacing.lg },
}));
