import type { Monitor } from '@media-control/services/model/uptime-monitor';
import { chunk } from 'es-toolkit/array/chunk';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { SkeletonHeading } from '@/ui/components/feedback/skeleton-parts';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { KeyFigure } from '@/ui/components/status/key-figure';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { ListScreen } from '@/ui/navigation/list-screen';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { listStatusTones, sortMonitors, summariseMonitors } from './describe-monitors';
import { MonitorRow } from './monitor-row';
import { MONITOR_POLL_INTERVAL_MS, monitorsQuery } from './queries';

const MIN_COLUMN_WIDTH = 360;

export function UptimeScreen(): ReactNode {
  return <CapabilityScreen capability="uptimeMonitor" Content={UptimeContent} />;
}

function UptimeContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const result = useServiceQuery(
    monitorsQuery,
    { service, parameters: {} },
    { pollIntervalMs: MONITOR_POLL_INTERVAL_MS },
  );
  const monitors = sortMonitors(result.data ?? []);

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      {monitors.length > 0 ? (
        <ListScreen
          items={chunk(monitors, columnCount)}
          getKey={(rowMonitors) => rowMonitors.map(({ id }) => id).join()}
          renderRow={(rowMonitors) => (
            <Grid columnCount={columnCount}>
              {rowMonitors.map((monitor) => (
                <MonitorRow key={monitor.id} monitor={monitor} />
              ))}
            </Grid>
          )}
          onRefresh={refreshQueries}
        >
          {switcher}
          <ServiceBanner results={[result]} />
          <UptimeSummary monitors={monitors} />
        </ListScreen>
      ) : (
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {switcher}
          <QueryView result={result} skeleton={<UptimeSkeleton columnCount={columnCount} />}>
            {() => (
              <StateMessage
                icon={HeartPulse}
                title={formatMessage('uptime.empty.title')}
                message={formatMessage('uptime.empty.message', { service: service.name })}
              />
            )}
          </QueryView>
        </ScrollScreen>
      )}
    </>
  );
}

function UptimeSummary({ monitors }: { monitors: Monitor[] }): ReactNode {
  const i18n = useI18n();
  const { value, unit } = summariseMonitors(monitors, i18n);
  const hasUptime = monitors.some(({ uptimeFraction }) => uptimeFraction !== undefined);

  return (
    <>
      <Card accessible style={styles.summary}>
        <KeyFigure value={value} unit={unit} />
        <SegmentBar tones={listStatusTones(monitors)} height={8} />
      </Card>
      <SectionHeader
        title={i18n.formatMessage('uptime.monitors')}
        detail={i18n.formatMessage(hasUptime ? 'uptime.legend.withUptime' : 'uptime.legend.responseOnly')}
      />
    </>
  );
}

function UptimeSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <ListSkeleton leading="tile" rowCount={5} columnCount={columnCount}>
      <Card style={styles.summary}>
        <SkeletonBlock width={104} height={34} radius="thumbnail" />
        <SkeletonBlock height={8} />
      </Card>
      <SkeletonHeading />
    </ListSkeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.md, marginBottom: theme.spacing.xs },
}));
